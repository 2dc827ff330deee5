import React from 'react';
import {StyleSheet, View} from 'react-native';

import {palette, radii} from '../components';

/** A dark panel over the map. */
const OverlayPanel = ({style, ...viewProps}) => (
    <View style={[styles.panel, style]} {...viewProps} />
);

const styles = StyleSheet.create({
    panel: {borderRadius: radii.md, backgroundColor: palette.overlayPanel}
});

export default OverlayPanel;
