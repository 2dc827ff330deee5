import React from 'react';

import {IMPLEMENT_TYPES} from '../../utils/implementTypes';
import {ShapeThumbnail} from '../components';

/** The shape of the covered ground, or the implement's icon before there is one. */
const JobThumbnail = ({job}) => (
    <ShapeThumbnail
        path={job.thumbnailPath}
        icon={IMPLEMENT_TYPES[job.implementType].icon}
    />
);

export default JobThumbnail;
