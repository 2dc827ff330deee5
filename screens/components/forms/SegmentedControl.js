import React from 'react';
import {StyleSheet, View} from 'react-native';

import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import {palette, radii, spacing} from '../theme';

/**
 * One choice of a few `options`, each `{value, label, icon?, description?}`.
 * `isAttached` draws it as the accessory of a TextField.
 */
const SegmentedControl = ({
    label,
    options,
    value,
    onChange,
    isAttached = false
}) => (
    <View
        role="radiogroup"
        aria-label={label}
        style={[styles.row, !isAttached && styles.spaced]}>
        {options.map(option => {
            const isSelected = option.value === value;
            const color = isSelected
                ? palette.inverseText
                : palette.secondaryText;

            return (
                <Touchable
                    key={option.value}
                    role="radio"
                    aria-checked={isSelected}
                    label={option.label}
                    onPress={() => onChange(option.value)}
                    style={[
                        styles.segment,
                        !isAttached && styles.tile,
                        isSelected && styles.selected
                    ]}>
                    {option.icon ? (
                        <Icon name={option.icon} color={color} />
                    ) : null}
                    <AppText
                        variant={option.icon ? 'smallStrong' : 'strong'}
                        color={color}
                        style={styles.text}>
                        {option.label}
                    </AppText>
                    {option.description ? (
                        <AppText
                            variant="small"
                            color={color}
                            style={styles.text}>
                            {option.description}
                        </AppText>
                    ) : null}
                </Touchable>
            );
        })}
    </View>
);

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignSelf: 'stretch'},
    spaced: {gap: spacing.sm},
    segment: {
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: spacing.md,
        backgroundColor: palette.neutralTint
    },
    tile: {
        flex: 1,
        paddingVertical: spacing.sm,
        paddingHorizontal: spacing.xs,
        borderRadius: radii.md
    },
    selected: {backgroundColor: palette.primary},
    text: {textAlign: 'center'}
});

export default SegmentedControl;
