import React from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import useLayout from '../../../hooks/useLayout';
import {sizes, spacing} from '../../components';

const MAP_HEIGHT_RATIO = 0.33;

/**
 * A map with details beside it in landscape and below it in portrait, where
 * the map scrolls away with them unless `isMapPinned`.
 */
const MapLayout = ({map, isMapPinned = false, children}) => {
    const {isLandscape, height} = useLayout();
    const isMapScrolling = !isLandscape && !isMapPinned;
    const mapFrame = (
        <View
            style={
                isLandscape ? styles.fill : {height: height * MAP_HEIGHT_RATIO}
            }>
            {map}
        </View>
    );

    return (
        <View style={[styles.fill, isLandscape && styles.row]}>
            {!isMapScrolling && mapFrame}
            <ScrollView style={styles.fill} keyboardShouldPersistTaps="handled">
                {isMapScrolling && mapFrame}
                <View style={styles.details}>{children}</View>
            </ScrollView>
        </View>
    );
};

const styles = StyleSheet.create({
    fill: {flex: 1},
    row: {flexDirection: 'row'},
    details: {
        width: '100%',
        maxWidth: sizes.contentWidth,
        alignSelf: 'center',
        padding: spacing.lg,
        gap: spacing.md
    }
});

export default MapLayout;
