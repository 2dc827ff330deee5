import React from 'react';
import {StyleSheet, View} from 'react-native';

import {palette, radii, spacing} from './theme';

/** A flat white panel. `isFlush` removes the padding, for rows that bring their own. */
const Card = ({isFlush = false, style, children}) => (
    <View style={[styles.card, !isFlush && styles.padded, style]}>
        {children}
    </View>
);

const styles = StyleSheet.create({
    card: {
        backgroundColor: palette.card,
        borderRadius: radii.md,
        overflow: 'hidden'
    },
    padded: {padding: spacing.lg, gap: spacing.md}
});

export default Card;
