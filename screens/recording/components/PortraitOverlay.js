import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {palette, sizes, spacing} from '../../components';
import {MAP_CAPTION_HEIGHT} from '../../map/components/MapCaption';
import useIsCompact from '../hooks/useIsCompact';
import FollowButton from './controls/FollowButton';
import GuidanceButtons from './controls/GuidanceButtons';
import RecordButtons from './controls/RecordButtons';
import StyleButton from './controls/StyleButton';
import ZoomButtons from './controls/ZoomButtons';
import StatusStrip from './hud/StatusStrip';
import TopHud from './hud/TopHud';
import OfflineChip from './notices/OfflineChip';

/** The controls over the map. `onWindowLayout` reports the part of the map between them. */
const PortraitOverlay = ({
    job,
    status,
    camera,
    commands,
    guidanceControls,
    panels,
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
                {panels.guidanceBar}
            </View>
            <View style={styles.window} onLayout={onWindowLayout}>
                {hasMapButtons && (
                    <View style={styles.controls}>
                        <View style={styles.buttons}>
                            <GuidanceButtons controls={guidanceControls} />
                            <StyleButton
                                camera={camera}
                                guidanceControls={guidanceControls}
                            />
                        </View>
                        <View style={styles.chip}>
                            <OfflineChip />
                        </View>
                        <View style={styles.buttons}>
                            {(!isCompact || !camera.isFollowing) && (
                                <FollowButton camera={camera} />
                            )}
                            <ZoomButtons camera={camera} />
                        </View>
                    </View>
                )}
                <View style={[styles.panels, styles.notices]}>
                    {panels.notices}
                </View>
            </View>
            <View style={styles.panels}>
                <StatusStrip job={job} status={status} />
                <RecordButtons status={status} commands={commands} />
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
    notices: {flex: 1, paddingVertical: spacing.xs + 2},
    controls: {
        position: 'absolute',
        left: spacing.sm,
        right: spacing.sm,
        bottom: MAP_CAPTION_HEIGHT,
        flexDirection: 'row',
        alignItems: 'flex-end',
        gap: spacing.sm,
        pointerEvents: 'box-none'
    },
    buttons: {gap: spacing.sm, pointerEvents: 'box-none'},
    chip: {flex: 1, pointerEvents: 'none'}
});

export default PortraitOverlay;
