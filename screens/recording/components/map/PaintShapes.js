import React, {memo, useSyncExternalStore} from 'react';

import useServices from '../../../../hooks/useServices';
import MapShapes from '../../../map/MapShapes';
import {getPaintShape} from '../../shapes';

const PaintShapes = ({jobId}) => {
    const {recorder} = useServices();
    const paint = useSyncExternalStore(recorder.subscribeToPaint, () =>
        recorder.getPaint(jobId)
    );

    return <MapShapes polygons={paint.map(getPaintShape)} />;
};

export default memo(PaintShapes);
