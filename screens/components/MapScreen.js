import React from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import useLayout from '../../hooks/useLayout';
import Screen from './Screen';
import SideMap from './SideMap';
import {sizes, spacing} from './theme';

const MAP_HEIGHT_RATIO = 0.33;

/**
 * A Screen with a map beside its content in landscape and above it in
 * portrait, where the map scrolls away with the content unless `isMapPinned`.
 */
const MapScreen = ({map, isMapPinned = false, children, ...screenProps}) => {
    const {isLandscape, height} = useLayout();
    const sideMap = isLandscape && <SideMap>{map}</SideMap>;
    const topMap = !isLandscape && (
        <View style={{height: height * MAP_HEIGHT_RATIO}}>{map}</View>
    );

    return (
        <Screen isScrollable={false} sidePane={sideMap} {...screenProps}>
            {isMapPinned && topMap}
            <ScrollView keyboardShouldPersistTaps="handled">
                {!isMapPinned && topMap}
                <View style={styles.content}>{children}</View>
            </ScrollView>
        </Screen>
    );
};

const styles = StyleSheet.create({
    content: {
        width: '100%',
        maxWidth: sizes.contentWidth,
        alignSelf: 'center',
        padding: spacing.lg,
        gap: spacing.md
    }
});

export default MapScreen;
