import React from 'react';
import {StyleSheet} from 'react-native';

import {Icon, palette, spacing} from '../components';
import OverlayText from '../map/OverlayText';
import OverlayPanel from './OverlayPanel';

/** A short, passive notice over the map. */
const Chip = ({
    icon,
    title,
    color = palette.inverseText,
    backgroundColor = palette.overlayPanel
}) => (
    <OverlayPanel
        accessible
        role="alert"
        style={[styles.chip, {backgroundColor}]}>
        <Icon name={icon} size={20} color={color} />
        <OverlayText variant="smallStrong" color={color} style={styles.text}>
            {title}
        </OverlayText>
    </OverlayPanel>
);

const styles = StyleSheet.create({
    chip: {
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.sm + 2,
        paddingVertical: spacing.xs + 2,
        pointerEvents: 'none'
    },
    text: {flexShrink: 1}
});

export default Chip;
