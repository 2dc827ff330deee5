import React from 'react';
import {StyleSheet, View} from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';
import {palette, spacing} from './theme';

/**
 * A pressable row that starts with `icon` or `leading`.
 * With `isSelected` (true or false) it is one option of
 * several; otherwise it ends in `trailing`, a chevron by default.
 */
const ListRow = ({
    icon,
    leading,
    title,
    description,
    color,
    isSelected,
    trailing,
    onPress,
    ...touchableProps
}) => {
    const isOption = isSelected !== undefined;
    const optionIcon = isSelected ? 'check-circle' : 'circle-outline';
    const defaultTrailing = (
        <Icon
            name={isOption ? optionIcon : 'chevron-right'}
            color={isSelected ? palette.primary : palette.secondaryText}
        />
    );

    return (
        <Touchable
            role={isOption ? 'radio' : 'button'}
            aria-checked={isSelected}
            label={title}
            accessibilityHint={description ?? undefined}
            onPress={() => onPress()}
            style={[styles.row, isSelected && styles.selected]}
            {...touchableProps}>
            {icon ? (
                <Icon name={icon} color={color ?? palette.primary} />
            ) : null}
            {leading}
            <View style={styles.text}>
                <AppText variant="medium" color={color}>
                    {title}
                </AppText>
                {description ? (
                    <AppText variant="small" color={palette.secondaryText}>
                        {description}
                    </AppText>
                ) : null}
            </View>
            {trailing === undefined ? defaultTrailing : trailing}
        </Touchable>
    );
};

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.lg,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md
    },
    selected: {backgroundColor: palette.primaryTint},
    text: {flex: 1}
});

export default ListRow;
