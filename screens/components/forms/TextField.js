import React, {memo, useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';

import AppText from '../AppText';
import Icon from '../Icon';
import {
    MAXIMUM_FONT_SCALE,
    palette,
    radii,
    sizes,
    spacing,
    typography
} from '../theme';
import FormField from './FormField';

/**
 * A labeled TextInput; other props, `ref` included, go to the input. `suffix`
 * is text after the value, and `accessory` a control at the end of the box.
 */
const TextField = ({
    label,
    error,
    hint,
    icon,
    suffix,
    accessory,
    style,
    onFocus,
    onBlur,
    ...inputProps
}) => {
    const [isFocused, setIsFocused] = useState(false);

    const handleFocus = event => {
        setIsFocused(true);
        onFocus?.(event);
    };

    const handleBlur = event => {
        setIsFocused(false);
        onBlur?.(event);
    };

    return (
        <FormField label={label} error={error} hint={hint} style={style}>
            <View
                style={[
                    styles.box,
                    isFocused && styles.focused,
                    Boolean(error) && styles.invalid
                ]}>
                {icon ? (
                    <Icon
                        name={icon}
                        color={palette.secondaryText}
                        style={styles.icon}
                    />
                ) : null}
                <TextInput
                    aria-label={label}
                    placeholderTextColor={palette.secondaryText}
                    maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
                    disableFullscreenUI
                    // A multiline input that scrolls by itself stays behind the iOS keyboard.
                    scrollEnabled={false}
                    onFocus={handleFocus}
                    onBlur={handleBlur}
                    style={[
                        styles.input,
                        inputProps.multiline && styles.multiline
                    ]}
                    {...inputProps}
                />
                {suffix ? (
                    <AppText
                        color={palette.secondaryText}
                        style={styles.suffix}>
                        {suffix}
                    </AppText>
                ) : null}
                {accessory}
            </View>
        </FormField>
    );
};

const styles = StyleSheet.create({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        borderWidth: 1,
        borderColor: palette.inputBorder,
        borderRadius: radii.md,
        backgroundColor: palette.card,
        overflow: 'hidden'
    },
    focused: {
        borderColor: palette.primary,
        boxShadow: `0 0 0 1px ${palette.primary}`
    },
    invalid: {
        borderColor: palette.error,
        boxShadow: `0 0 0 1px ${palette.error}`
    },
    icon: {marginLeft: spacing.lg, marginRight: -spacing.xs},
    input: {
        flex: 1,
        minWidth: sizes.touchTarget,
        minHeight: sizes.touchTarget,
        paddingHorizontal: spacing.lg,
        fontFamily: typography.regular.fontFamily,
        fontSize: typography.regular.fontSize,
        color: palette.text,
        // The box draws the focus ring.
        outlineStyle: 'solid',
        outlineWidth: 0
    },
    multiline: {
        minHeight: 2 * sizes.touchTarget,
        paddingVertical: spacing.lg,
        textAlignVertical: 'top'
    },
    suffix: {marginRight: spacing.lg}
});

// A form renders on each keystroke; its other fields need not.
export default memo(TextField);
