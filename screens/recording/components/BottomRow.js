import React from 'react';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../components';
import {MAP_CAPTION_HEIGHT} from '../../map/components/MapCaption';
import OfflineChip from './notices/OfflineChip';

/** A column of buttons at each side of the map, above its credits, and the offline banner between them. */
const BottomRow = ({left, right}) => (
    <View style={styles.row}>
        <View style={styles.buttons}>{left}</View>
        <View style={styles.chip}>
            <OfflineChip />
        </View>
        <View style={styles.buttons}>{right}</View>
    </View>
);

const styles = StyleSheet.create({
    row: {
        position: 'absolute',
        left: spacing.sm,
        right: spacing.sm,
        bottom: MAP_CAPTION_HEIGHT,
        flexDirection: 'row',
        alignItems: 'flex-end',
        gap: spacing.sm,
        pointerEvents: 'box-none'
    },
    buttons: {
        minWidth: sizes.touchTarget,
        gap: spacing.sm,
        pointerEvents: 'box-none'
    },
    chip: {flex: 1, pointerEvents: 'none'}
});

export default BottomRow;
