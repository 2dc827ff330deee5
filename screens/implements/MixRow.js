import React from 'react';

import {formatMixSummary} from '../../utils/record/formatImplement';
import {ListRow} from '../components';

const MixRow = ({mix, ...rowProps}) => (
    <ListRow
        icon="flask-outline"
        title={mix.name}
        description={formatMixSummary(mix)}
        {...rowProps}
    />
);

export default MixRow;
