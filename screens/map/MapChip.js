import React from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText, palette, radii, spacing} from '../components';

/** A dark pill on a static map, for its legend, scale and north arrow. */
const MapChip = ({isStacked = false, style, children}) => (
    <View style={[styles.chip, isStacked && styles.stacked, style]}>
        {children}
    </View>
);

export const MapChipText = ({children}) => (
    <AppText
        variant="smallStrong"
        color={palette.inverseText}
        maxFontSizeMultiplier={1}>
        {children}
    </AppText>
);

const styles = StyleSheet.create({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.xs,
        borderRadius: radii.sm,
        backgroundColor: palette.overlayPanel
    },
    stacked: {flexDirection: 'column', alignItems: 'flex-start', gap: 0}
});

export default MapChip;
