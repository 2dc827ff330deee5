import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {palette, sizes, spacing} from '../../components';
import useIsCompact from '../hooks/useIsCompact';
import BottomRow from './BottomRow';
import FollowButton from './controls/FollowButton';
import ZoomButtons from './controls/ZoomButtons';
import StatusStrip from './hud/StatusStrip';
import TopHud from './hud/TopHud';

/** The controls over the map. `onWindowLayout` reports the part of the map between them. */
const PortraitOverlay = ({
    job,
    status,
    camera,
    slots,
    hasMapButtons,
    onWindowLayout
}) => {
    const isCompact = useIsCompact();
    const insets = useSafeAreaInsets();

    return (
        <View
            style={[
                styles.overlay,
                {paddingBottom: Math.max(insets.bottom, spacing.sm)}
            ]}>
            <View style={[styles.statusBar, {height: insets.top}]} />
            <View style={[styles.panels, styles.top]}>
                <TopHud jobId={job.id} />
                {slots.guidanceBar}
            </View>
            <View style={styles.window} onLayout={onWindowLayout}>
                {hasMapButtons && (
                    <BottomRow
                        left={
                            <>
                                {slots.guidanceButtons}
                                {slots.styleButton}
                            </>
                        }
                        right={
                            <>
                                {(!isCompact || !camera.isFollowing) && (
                                    <FollowButton camera={camera} />
                                )}
                                <ZoomButtons camera={camera} />
                            </>
                        }
                    />
                )}
                <View style={[styles.panels, styles.notices]}>
                    {slots.notices}
                </View>
            </View>
            <View style={styles.panels}>
                <StatusStrip job={job} status={status} />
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
        maxWidth: sizes.sheetWidth,
        alignSelf: 'center',
        paddingHorizontal: spacing.sm,
        gap: spacing.xs + 2,
        pointerEvents: 'box-none'
    },
    top: {paddingTop: spacing.xs + 2},
    window: {flex: 1, pointerEvents: 'box-none'},
    notices: {flex: 1, paddingVertical: spacing.xs + 2}
});

export default PortraitOverlay;
