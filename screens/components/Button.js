import React from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';
import {palette, radii, sizes, spacing} from './theme';

const VARIANTS = {
    primary: {background: palette.primary, foreground: palette.inverseText},
    outline: {
        background: palette.card,
        foreground: palette.primary,
        border: palette.primary
    },
    neutral: {background: palette.neutralTint, foreground: palette.text},
    plain: {background: palette.transparent, foreground: palette.primary},
    light: {background: palette.card, foreground: palette.text},
    warning: {background: palette.warning, foreground: palette.text},
    danger: {background: palette.error, foreground: palette.inverseText},
    overlay: {background: palette.overlayPanel, foreground: palette.inverseText}
};

const Button = ({
    label,
    icon,
    variant = 'primary',
    isLarge = false,
    isSmall = false,
    isPending = false,
    isDisabled = false,
    isRepeatable,
    onPress,
    style
}) => {
    const {background, foreground, border} = VARIANTS[variant];
    const labelVariant = isSmall ? 'smallStrong' : 'strong';

    return (
        <Touchable
            label={label}
            aria-busy={isPending}
            isDisabled={isDisabled}
            isRepeatable={isRepeatable}
            onPress={() => !isPending && onPress()}
            style={[
                styles.button,
                {
                    backgroundColor: background,
                    borderColor: border ?? palette.transparent
                },
                isLarge && styles.large,
                isSmall && styles.small,
                style
            ]}>
            {isPending && <ActivityIndicator aria-hidden color={foreground} />}
            {!isPending && icon ? (
                <Icon
                    name={icon}
                    color={foreground}
                    size={isLarge ? sizes.largeIcon : sizes.icon}
                />
            ) : null}
            <AppText
                variant={isLarge ? 'heading' : labelVariant}
                color={foreground}
                style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
        borderRadius: radii.md,
        borderWidth: 1.5
    },
    large: {minHeight: sizes.primaryTouchTarget},
    small: {gap: spacing.xs, paddingHorizontal: spacing.xs},
    label: {flexShrink: 1, textAlign: 'center'}
});

export default Button;
