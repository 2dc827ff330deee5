import React from 'react';
import {StyleSheet, View} from 'react-native';

import AppText from './AppText';
import {palette, radii, spacing} from './theme';

/** `label` and a percentage over a bar. Pass `progress`, from 0 to 1, or a whole `percent`. */
const ProgressBar = ({
    label,
    progress,
    percent = Math.floor(progress * 100),
    color = palette.primary
}) => (
    <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.container}>
        <View style={styles.caption}>
            <AppText variant="smallStrong" style={styles.label}>
                {label}
            </AppText>
            <AppText
                variant="smallStrong"
                color={palette.secondaryText}>{`${percent}%`}</AppText>
        </View>
        <View style={styles.track}>
            <View
                style={[
                    styles.fill,
                    {width: `${percent}%`, backgroundColor: color}
                ]}
            />
        </View>
    </View>
);

const styles = StyleSheet.create({
    container: {gap: spacing.sm},
    caption: {flexDirection: 'row', gap: spacing.sm},
    label: {flex: 1},
    track: {
        height: spacing.sm,
        borderRadius: radii.pill,
        backgroundColor: palette.hairline,
        overflow: 'hidden'
    },
    fill: {height: '100%', borderRadius: radii.pill}
});

export default ProgressBar;
