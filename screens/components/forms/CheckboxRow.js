import React from 'react';

import ListRow from '../ListRow';

const CheckboxRow = ({value, onChange, ...rowProps}) => (
    <ListRow
        role="checkbox"
        aria-checked={value}
        icon={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        trailing={null}
        onPress={() => onChange(!value)}
        {...rowProps}
    />
);

export default CheckboxRow;
