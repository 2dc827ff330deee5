import React from 'react';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../components';
import {MAP_CAPTION_HEIGHT} from '../../map/MapCaption';

/**
 * The part of the map between the panels: `children` at its top and, above the
 * map's credits, a column of buttons at each side or, with `hasButtonRow`, one row.
 */
const MapWindow = ({
    leftButtons,
    rightButtons,
    hasButtonRow = false,
    noticesStyle,
    onLayout,
    children
}) => (
    <View testID="map-window" style={styles.window} onLayout={onLayout}>
        <View style={[styles.notices, noticesStyle]}>{children}</View>
        <View style={styles.bottomRow}>
            <View style={styles.buttons}>{leftButtons}</View>
            <View style={[styles.buttons, hasButtonRow && styles.buttonRow]}>
                {rightButtons}
            </View>
        </View>
    </View>
);

const styles = StyleSheet.create({
    window: {flex: 1, pointerEvents: 'box-none'},
    notices: {
        flex: 1,
        width: '100%',
        maxWidth: sizes.contentWidth,
        alignSelf: 'center',
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.xs,
        gap: spacing.xs,
        pointerEvents: 'box-none'
    },
    bottomRow: {
        position: 'absolute',
        width: '100%',
        maxWidth: sizes.contentWidth,
        alignSelf: 'center',
        paddingHorizontal: spacing.sm,
        bottom: MAP_CAPTION_HEIGHT,
        flexDirection: 'row',
        alignItems: 'flex-end',
        justifyContent: 'space-between',
        pointerEvents: 'box-none'
    },
    // The first button stays in the corner as the second comes and goes.
    buttons: {
        flexDirection: 'column-reverse',
        gap: spacing.sm,
        pointerEvents: 'box-none'
    },
    buttonRow: {flexDirection: 'row-reverse'}
});

export default MapWindow;
