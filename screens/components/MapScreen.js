import React from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import useLayout from '../../hooks/useLayout';
import Screen from './Screen';
import {radii, sizes, spacing} from './theme';

const MAP_HEIGHT_RATIO = 0.33;

/**
 * A Screen with a map beside its content in landscape and above it in
 * portrait, where the map scrolls away with the content unless `isMapPinned`.
 */
const MapScreen = ({map, isMapPinned = false, children, ...screenProps}) => {
    const {isLandscape, height} = useLayout();
    const insets = useSafeAreaInsets();
    const sideMap = isLandscape && (
        <View
            style={[
                styles.sideMap,
                {marginBottom: Math.max(insets.bottom, spacing.sm)}
            ]}>
            {map}
        </View>
    );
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
    sideMap: {
        flex: 1,
        marginTop: spacing.lg,
        marginLeft: spacing.lg,
        borderRadius: radii.md,
        overflow: 'hidden'
    },
    content: {
        width: '100%',
        maxWidth: sizes.contentWidth,
        alignSelf: 'center',
        padding: spacing.lg,
        gap: spacing.md
    }
});

export default MapScreen;
