import React from 'react';
import {StyleSheet, View} from 'react-native';

import {palette, spacing} from '../components';

/**
 * The color of a paint layer. Paint is translucent, so it needs a light ground, except
 * `outside`, which on one is indistinguishable from `covered`.
 */
const LayerSwatch = ({layer}) => (
    <View style={[styles.ground, layer === 'outside' && styles.darkGround]}>
        <View style={[styles.swatch, {backgroundColor: palette[layer]}]} />
    </View>
);

const styles = StyleSheet.create({
    ground: {
        borderRadius: 3,
        backgroundColor: palette.overlaySecondaryText,
        overflow: 'hidden'
    },
    darkGround: {backgroundColor: palette.mapGround},
    swatch: {width: spacing.md, height: spacing.md}
});

export default LayerSwatch;
