import React from 'react';
import {StyleSheet, View} from 'react-native';

import {palette, spacing} from '../components';

/** The color of a paint layer. Paint is translucent, so it needs a light ground. */
const LayerSwatch = ({layer}) => (
    <View style={styles.ground}>
        <View style={[styles.swatch, {backgroundColor: palette[layer]}]} />
    </View>
);

const styles = StyleSheet.create({
    ground: {
        borderRadius: 3,
        backgroundColor: palette.overlaySecondaryText,
        overflow: 'hidden'
    },
    swatch: {width: spacing.md, height: spacing.md}
});

export default LayerSwatch;
