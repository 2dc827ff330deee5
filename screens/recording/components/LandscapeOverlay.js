import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {sizes, spacing} from '../../components';
import BottomRow from './BottomRow';
import FollowButton from './controls/FollowButton';
import ZoomButtons from './controls/ZoomButtons';
import SideHud from './hud/SideHud';

const CONTROLS_WIDTH = 2 * sizes.touchTarget + spacing.sm;

/** The controls beside the map. `onWindowLayout` reports the part of the map between them. */
const LandscapeOverlay = ({
    job,
    status,
    camera,
    slots,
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
                {hasMapButtons && <BottomRow left={slots.guidanceButtons} />}
                <View style={styles.notices}>
                    {slots.guidanceBar}
                    {slots.notices}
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
                            {slots.styleButton}
                            <FollowButton camera={camera} />
                        </View>
                        <ZoomButtons isRow camera={camera} />
                    </View>
                )}
                {slots.recordButtons}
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
    controls: {
        width: CONTROLS_WIDTH,
        justifyContent: 'flex-end',
        pointerEvents: 'box-none'
    },
    mapButtons: {flex: 1, gap: spacing.sm, pointerEvents: 'box-none'},
    row: {flexDirection: 'row', gap: spacing.sm}
});

export default LandscapeOverlay;
