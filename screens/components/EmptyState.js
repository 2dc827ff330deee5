import React from 'react';
import {StyleSheet, View} from 'react-native';

import useLayout from '../../hooks/useLayout';
import AppText from './AppText';
import FieldIllustration from './FieldIllustration';
import {palette, sizes, spacing} from './theme';

/** An illustration with `icon` as its badge, a title, one hint and one action (`children`). */
const EmptyState = ({icon, title, hint, children}) => {
    const {isShort} = useLayout();

    return (
        <View style={[styles.container, isShort && styles.shortContainer]}>
            <FieldIllustration icon={icon} />
            <View style={styles.text}>
                <AppText
                    role="heading"
                    variant="heading"
                    style={styles.centered}>
                    {title}
                </AppText>
                <AppText color={palette.secondaryText} style={styles.centered}>
                    {hint}
                </AppText>
                {children ? (
                    <View style={styles.action}>{children}</View>
                ) : null}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xl,
        padding: spacing.lg
    },
    shortContainer: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignContent: 'center',
        paddingVertical: 0
    },
    text: {flexShrink: 1, gap: spacing.xs, maxWidth: sizes.dialogWidth},
    centered: {textAlign: 'center'},
    action: {marginTop: spacing.md}
});

export default EmptyState;
