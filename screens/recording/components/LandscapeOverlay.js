import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {sizes, spacing} from '../../components';
import {MAP_CAPTION_HEIGHT} from '../../map/components/MapCaption';
import FollowButton from './controls/FollowButton';
import GuidanceButtons from './controls/GuidanceButtons';
import RecordButtons from './controls/RecordButtons';
import StyleButton from './controls/StyleButton';
import ZoomButtons from './controls/ZoomButtons';
import SideHud from './hud/SideHud';
import OfflineChip from './notices/OfflineChip';

const CONTROLS_WIDTH = 2 * sizes.touchTarget + spacing.sm;

/** The controls beside the map. `onWindowLayout` reports the part of the map between them. */
const LandscapeOverlay = ({
    job,
    status,
    camera,
    commands,
    guidanceControls,
    panels,
    hasMapButtons,
    onWindowLayout
}) => {
    const insets = useSafeAreaInsets();
    const margins = {
        marginTop: insets.top + spacing.sm,
        marginBottom: Math.max(insets.bottom, spacing.sm)
    };

    return (
        <View style={styles.overlay}>
            <SideHud job={job} status={status} />
            <View style={[styles.window, margins]} onLayout={onWindowLayout}>
                {hasMapButtons && (
                    <View style={styles.bottom}>
                        <GuidanceButtons controls={guidanceControls} />
                        <View style={styles.chip}>
                            <OfflineChip />
                        </View>
                    </View>
                )}
                <View style={styles.notices}>
                    {panels.guidanceBar}
                    {panels.notices}
                </View>
            </View>
            <View
                style={[
                    styles.controls,
                    margins,
                    {marginRight: Math.max(insets.right, spacing.sm)}
                ]}>
                {hasMapButtons && (
                    <View style={styles.mapButtons}>
                        <View style={styles.row}>
                            <StyleButton
                                camera={camera}
                                guidanceControls={guidanceControls}
                            />
                            <FollowButton camera={camera} />
                        </View>
                        <ZoomButtons isRow camera={camera} />
                    </View>
                )}
                <RecordButtons isColumn status={status} commands={commands} />
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    overlay: {flex: 1, flexDirection: 'row', pointerEvents: 'box-none'},
    window: {flex: 1, pointerEvents: 'box-none'},
    notices: {
        flex: 1,
        width: '100%',
        maxWidth: sizes.dialogWidth,
        alignSelf: 'center',
        paddingHorizontal: spacing.sm,
        gap: spacing.xs + 2,
        pointerEvents: 'box-none'
    },
    bottom: {
        position: 'absolute',
        left: spacing.sm,
        right: spacing.sm,
        bottom: MAP_CAPTION_HEIGHT,
        flexDirection: 'row',
        alignItems: 'flex-end',
        gap: spacing.sm,
        pointerEvents: 'box-none'
    },
    chip: {
        flex: 1,
        marginRight: sizes.touchTarget + spacing.sm,
        pointerEvents: 'none'
    },
    controls: {
        width: CONTROLS_WIDTH,
        justifyContent: 'flex-end',
        pointerEvents: 'box-none'
    },
    mapButtons: {flex: 1, gap: spacing.sm, pointerEvents: 'box-none'},
    row: {flexDirection: 'row', gap: spacing.sm}
});

export default LandscapeOverlay;
