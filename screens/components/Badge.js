import React from 'react';
import {StyleSheet, View} from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import {radii, spacing, tones} from './theme';

const ICON_SIZE = 14;

const Badge = ({tone, icon, label}) => {
    const {background, foreground} = tones[tone];

    return (
        <View style={[styles.badge, {backgroundColor: background}]}>
            <Icon name={icon} size={ICON_SIZE} color={foreground} />
            <AppText
                variant="smallStrong"
                color={foreground}
                style={styles.label}>
                {label}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'flex-start',
        maxWidth: '100%',
        gap: spacing.xs,
        paddingLeft: spacing.sm,
        paddingRight: spacing.md,
        paddingVertical: spacing.xs / 2,
        borderRadius: radii.pill
    },
    label: {flexShrink: 1}
});

export default Badge;
