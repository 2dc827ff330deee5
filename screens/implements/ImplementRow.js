import React from 'react';

import {IMPLEMENT_TYPES} from '../../utils/implementTypes';
import {formatImplementSummary} from '../../utils/record/formatImplement';
import {ListRow} from '../components';

const ImplementRow = ({implement, ...rowProps}) => (
    <ListRow
        icon={IMPLEMENT_TYPES[implement.type].icon}
        title={implement.name}
        description={formatImplementSummary(implement)}
        {...rowProps}
    />
);

export default ImplementRow;
