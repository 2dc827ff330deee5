import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {palette, sizes, spacing} from '../../components';
import useIsCompact from '../../driving/useIsCompact';
import ImplementRow from './hud/ImplementRow';
import TopHud from './hud/TopHud';
import MapWindow from './MapWindow';

/**
 * The controls above and below the map. `onWindowChange` reports the part of the
 * map between them. On a small phone, a notice's panel takes its room from the
 * totals, and the buttons keep to one row below it.
 */
const PortraitOverlay = ({
    job,
    status,
    slots,
    hasNoticePanel,
    onWindowChange
}) => {
    const insets = useSafeAreaInsets();
    const isCompact = useIsCompact();

    return (
        <View
            style={[
                styles.overlay,
                {paddingBottom: Math.max(insets.bottom, spacing.sm)}
            ]}>
            <View style={[styles.statusBar, {height: insets.top}]} />
            <View style={[styles.panels, styles.top]}>
                <TopHud job={job} hasTotals={!(isCompact && hasNoticePanel)} />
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
                <ImplementRow job={job} status={status}>
                    {slots.tankTile}
                </ImplementRow>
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
        gap: spacing.xs + 2,
        pointerEvents: 'box-none'
    },
    top: {paddingTop: spacing.xs + 2}
});

export default PortraitOverlay;
