import React from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';
import {palette, radii, sizes, spacing} from './theme';

// Above this, "Boundary" breaks mid-word in a row of four tiles at 360 pt.
const MAXIMUM_FONT_SCALE = 1.15;

/** An icon over a label. Tiles share a row in equal widths. */
const ActionTile = ({icon, label, isPending = false, isDisabled, onPress}) => (
    <Touchable
        label={label}
        aria-busy={isPending}
        isDisabled={isDisabled}
        onPress={() => !isPending && onPress()}
        style={styles.tile}>
        {isPending ? (
            <ActivityIndicator
                aria-hidden
                color={palette.primary}
                style={styles.spinner}
            />
        ) : (
            <Icon name={icon} color={palette.primary} />
        )}
        <AppText
            variant="smallStrong"
            color={palette.primary}
            maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
            style={styles.label}>
            {label}
        </AppText>
    </Touchable>
);

const styles = StyleSheet.create({
    tile: {
        flex: 1,
        alignItems: 'center',
        gap: spacing.xs,
        paddingVertical: spacing.md,
        borderRadius: radii.md,
        backgroundColor: palette.card
    },
    spinner: {height: sizes.icon},
    label: {textAlign: 'center'}
});

export default ActionTile;
