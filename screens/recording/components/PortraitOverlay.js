import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import useLayout from '../../../hooks/useLayout';
import {palette, sizes, spacing} from '../../components';
import useIsCompact from '../../driving/useIsCompact';
import TopHud from './hud/TopHud';
import MapWindow from './MapWindow';

/**
 * The controls above and below the map. `onWindowChange` reports the part of the
 * map between them. A tall notice replaces the totals on a phone. On a small
 * phone any notice does, and the buttons keep to one row below it.
 */
const PortraitOverlay = ({job, slots, noticeSize, onWindowChange}) => {
    const insets = useSafeAreaInsets();
    const isCompact = useIsCompact();
    const {isTablet} = useLayout();
    const areTotalsHidden = isCompact
        ? noticeSize !== null
        : noticeSize === 'tall' && !isTablet;

    return (
        <View
            style={[
                styles.overlay,
                {paddingBottom: Math.max(insets.bottom, spacing.sm)}
            ]}>
            <View style={[styles.statusBar, {height: insets.top}]} />
            <View style={[styles.panels, styles.top]}>
                <TopHud job={job} hasTotals={!areTotalsHidden} />
                {slots.guidanceBar}
            </View>
            <MapWindow
                leftButtons={slots.toolsButton}
                rightButtons={slots.actionButtons}
                hasButtonRow={isCompact}
                onLayout={event => onWindowChange(event.nativeEvent.layout)}>
                {slots.notices}
            </MapWindow>
            <View style={styles.panels}>
                {slots.implementRow}
                {slots.recordButtons}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    overlay: {flex: 1, pointerEvents: 'box-none'},
    statusBar: {backgroundColor: palette.scrim},
    panels: {
        width: '100%',
        maxWidth: sizes.contentWidth,
        alignSelf: 'center',
        paddingHorizontal: spacing.sm,
        gap: spacing.xs,
        pointerEvents: 'box-none'
    },
    top: {paddingTop: spacing.xs}
});

export default PortraitOverlay;
