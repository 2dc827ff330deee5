import React, {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';

import {Divider, ListRow, palette, radii} from '../../components';

/**
 * A choice within a dialog. `options` are `{value, icon, title, description}`. An answer that
 * destroys data is an option and not a button, so that the second tap of a double tap cannot give it.
 */
const OptionGroup = ({label, options, value, onChange}) => (
    <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map(({value: optionValue, ...rowProps}, index) => (
            <Fragment key={optionValue}>
                {index > 0 && <Divider />}
                <ListRow
                    isSelected={optionValue === value}
                    onPress={() => onChange(optionValue)}
                    {...rowProps}
                />
            </Fragment>
        ))}
    </View>
);

const styles = StyleSheet.create({
    group: {
        overflow: 'hidden',
        borderWidth: 1,
        borderColor: palette.hairline,
        borderRadius: radii.md
    }
});

export default OptionGroup;
