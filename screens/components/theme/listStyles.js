import {StyleSheet} from 'react-native';

import {radii, sizes, spacing} from './metrics';
import {palette} from './palette';

export const listStyles = StyleSheet.create({
    // Centers an item of a full-width list, and separates it from the next.
    item: {
        width: '100%',
        maxWidth: sizes.contentWidth,
        alignSelf: 'center',
        paddingHorizontal: spacing.lg,
        paddingBottom: spacing.sm
    },
    // A card that starts with a thumbnail.
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        padding: spacing.md,
        borderRadius: radii.md,
        backgroundColor: palette.card
    }
});
