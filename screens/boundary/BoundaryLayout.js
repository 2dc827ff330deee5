import React from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useNavigation} from '@react-navigation/native';

import useLayout from '../../hooks/useLayout';
import {palette, sizes, spacing} from '../components';
import ScreenHeader from '../components/ScreenHeader';
import {MAP_CAPTION_HEIGHT} from '../map/MapCaption';

const SIDE_PANEL_WIDTH = 330;

/**
 * A map between `summary` and the controls (`children`), which lie beside it in landscape. No panel
 * and no safe area overlaps the map, so its center is the camera's on both platforms.
 */
const BoundaryLayout = ({
    title,
    summary,
    map,
    notices,
    leftButtons,
    rightButtons,
    children
}) => {
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const {isLandscape} = useLayout();
    const bodyInsets = {
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: insets.bottom
    };

    return (
        <View style={styles.screen}>
            <ScreenHeader title={title} onBack={navigation.goBack} />
            <View style={[styles.fill, bodyInsets, isLandscape && styles.row]}>
                {!isLandscape && <View style={styles.panel}>{summary}</View>}
                <View style={styles.fill}>
                    {map}
                    <View style={[styles.buttons, styles.left]}>
                        {leftButtons}
                    </View>
                    <View style={[styles.buttons, styles.right]}>
                        {rightButtons}
                    </View>
                    <View style={styles.notices}>{notices}</View>
                </View>
                <ScrollView
                    style={[styles.controls, isLandscape && styles.side]}
                    contentContainerStyle={[
                        styles.panel,
                        styles.controlsContent
                    ]}>
                    {isLandscape && (
                        <View style={styles.sideSummary}>{summary}</View>
                    )}
                    {children}
                </ScrollView>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    screen: {flex: 1, backgroundColor: palette.text},
    fill: {flex: 1},
    row: {flexDirection: 'row'},
    panel: {
        width: '100%',
        maxWidth: sizes.contentWidth,
        alignSelf: 'center',
        padding: spacing.sm,
        gap: spacing.sm
    },
    controls: {flexGrow: 0, flexShrink: 0},
    controlsContent: {flexGrow: 1},
    side: {width: SIDE_PANEL_WIDTH},
    sideSummary: {flexGrow: 1},
    buttons: {
        position: 'absolute',
        bottom: MAP_CAPTION_HEIGHT,
        gap: spacing.sm,
        pointerEvents: 'box-none'
    },
    left: {left: spacing.sm},
    right: {right: spacing.sm},
    notices: {
        position: 'absolute',
        inset: spacing.sm,
        gap: spacing.xs,
        pointerEvents: 'box-none'
    }
});

export default BoundaryLayout;
