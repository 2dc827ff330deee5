import React from 'react';

import Icon from '../Icon';
import ListRow from '../ListRow';
import {palette} from '../theme';

const SWITCH_SIZE = 52;

/** A setting that is on or off. The whole row is the target, for gloves. */
const SwitchRow = ({value, onChange, ...rowProps}) => (
    <ListRow
        role="switch"
        aria-checked={value}
        onPress={() => onChange(!value)}
        trailing={
            <Icon
                name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
                size={SWITCH_SIZE}
                color={value ? palette.primary : palette.secondaryText}
            />
        }
        {...rowProps}
    />
);

export default SwitchRow;
