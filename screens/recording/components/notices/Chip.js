import React from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon, palette, spacing} from '../../../components';
import OverlayPanel from '../OverlayPanel';
import OverlayText from '../OverlayText';

/** A short, passive notice over the map. */
const Chip = ({
    icon,
    title,
    detail,
    color = palette.inverseText,
    backgroundColor = palette.overlayPanel
}) => (
    <OverlayPanel
        accessible
        role="alert"
        style={[styles.chip, {backgroundColor}]}>
        <Icon name={icon} size={20} color={color} />
        <View style={styles.text}>
            <OverlayText variant="smallStrong" color={color}>
                {title}
            </OverlayText>
            {detail ? <OverlayText color={color}>{detail}</OverlayText> : null}
        </View>
    </OverlayPanel>
);

const styles = StyleSheet.create({
    chip: {
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs + 2,
        pointerEvents: 'none'
    },
    text: {flexShrink: 1}
});

export default Chip;
