import React from 'react';
import {StyleSheet} from 'react-native';

import Icon from '../Icon';
import ListRow from '../ListRow';
import {palette, spacing} from '../theme';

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
                style={styles.icon}
            />
        }
        {...rowProps}
    />
);

const styles = StyleSheet.create({
    // The glyph's empty margins would make the row taller than its neighbors.
    icon: {marginVertical: -spacing.sm}
});

export default SwitchRow;
