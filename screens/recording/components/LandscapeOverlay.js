import React, {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import useLayout from '../../../hooks/useLayout';
import {sizes, spacing} from '../../components';
import SideHud from './hud/SideHud';
import MapWindow from './MapWindow';

const CONTROLS_WIDTH = 2 * sizes.touchTarget + spacing.sm;
// On a phone, wider panels would leave the map under 40% of the screen.
const SHORT_PANELS_WIDTH = 392;

/** The controls beside the map. `onWindowChange` reports the part of the map between them. */
const LandscapeOverlay = ({job, slots, onWindowChange}) => {
    const insets = useSafeAreaInsets();
    const {isShort} = useLayout();
    const [columnX, setColumnX] = useState(0);
    const [windowLayout, setWindowLayout] = useState(null);
    const panelsStyle = [styles.panels, isShort && styles.shortPanels];
    const padding = {
        paddingTop: insets.top + spacing.sm,
        paddingBottom: Math.max(insets.bottom, spacing.sm)
    };

    // A layout is relative to the parent, which here is the center column.
    useEffect(() => {
        if (windowLayout) {
            onWindowChange({...windowLayout, x: columnX});
        }
    }, [columnX, windowLayout, onWindowChange]);

    return (
        <View style={styles.overlay}>
            <SideHud job={job} />
            <View
                style={[styles.center, padding]}
                onLayout={event => setColumnX(event.nativeEvent.layout.x)}>
                <View style={panelsStyle}>{slots.guidanceBar}</View>
                <MapWindow
                    noticesStyle={isShort && styles.shortPanels}
                    onLayout={event =>
                        setWindowLayout(event.nativeEvent.layout)
                    }>
                    {slots.notices}
                </MapWindow>
                <View style={panelsStyle}>{slots.implementRow}</View>
            </View>
            <View
                style={[
                    styles.controls,
                    padding,
                    {marginRight: Math.max(insets.right, spacing.sm)}
                ]}>
                <View style={styles.mapButtons}>
                    {slots.toolsButton}
                    <View style={styles.actionButtons}>
                        {slots.actionButtons}
                    </View>
                </View>
                {slots.recordButtons}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    overlay: {flex: 1, flexDirection: 'row', pointerEvents: 'box-none'},
    center: {flex: 1, pointerEvents: 'box-none'},
    panels: {
        width: '100%',
        maxWidth: sizes.contentWidth,
        alignSelf: 'center',
        paddingHorizontal: spacing.sm,
        pointerEvents: 'box-none'
    },
    shortPanels: {maxWidth: SHORT_PANELS_WIDTH},
    controls: {
        width: CONTROLS_WIDTH,
        justifyContent: 'space-between',
        pointerEvents: 'box-none'
    },
    mapButtons: {
        flexDirection: 'row-reverse',
        alignItems: 'flex-start',
        gap: spacing.sm,
        pointerEvents: 'box-none'
    },
    actionButtons: {gap: spacing.sm, pointerEvents: 'box-none'}
});

export default LandscapeOverlay;
