import React from 'react';
import {StyleSheet, View} from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import {palette, radii, spacing, tones} from './theme';

const BADGE_SIZE = 44;

/** An icon in a tinted circle beside a title and a description. */
const StatusLine = ({icon, tone, title, description}) => (
    <View accessible aria-live="polite" style={styles.row}>
        <View style={[styles.badge, {backgroundColor: tones[tone].background}]}>
            <Icon name={icon} color={tones[tone].foreground} />
        </View>
        <View style={styles.text}>
            <AppText variant="strong">{title}</AppText>
            <AppText variant="small" color={palette.secondaryText}>
                {description}
            </AppText>
        </View>
    </View>
);

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    badge: {
        width: BADGE_SIZE,
        height: BADGE_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill
    },
    text: {flex: 1}
});

export default StatusLine;
