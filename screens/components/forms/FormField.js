import React from 'react';
import {StyleSheet, View} from 'react-native';

import AppText from '../AppText';
import Icon from '../Icon';
import {palette, spacing} from '../theme';

const ERROR_ICON_SIZE = 18;

/** A label over a control, with its error or hint below. */
const FormField = ({label, error, hint, style, children}) => (
    <View style={[styles.field, style]}>
        {label ? <AppText variant="medium">{label}</AppText> : null}
        {children}
        {error ? (
            <View accessible role="alert" style={styles.error}>
                <Icon
                    name="alert-circle"
                    size={ERROR_ICON_SIZE}
                    color={palette.error}
                />
                <AppText
                    variant="smallStrong"
                    color={palette.error}
                    style={styles.errorText}>
                    {error}
                </AppText>
            </View>
        ) : null}
        {!error && hint ? (
            <AppText variant="small" color={palette.secondaryText}>
                {hint}
            </AppText>
        ) : null}
    </View>
);

const styles = StyleSheet.create({
    field: {gap: spacing.xs},
    error: {flexDirection: 'row', gap: spacing.xs},
    errorText: {flex: 1}
});

export default FormField;
