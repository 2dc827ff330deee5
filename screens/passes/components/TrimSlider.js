import React, {useRef} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon, palette, radii, sizes, spacing} from '../../components';
import useViewSize from '../../map/hooks/useViewSize';

const THUMB_SIZE = 48;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** A slider from 0 to `maximum` whose whole track takes a touch; a system slider's thumb is too small for gloves. */
const TrimSlider = ({label, valueText, value, maximum, onChange, onStep}) => {
    const [size, handleLayout] = useViewSize();
    const leftPageXRef = useRef(0);
    const travel = Math.max((size?.width ?? 0) - THUMB_SIZE, 1);
    const thumbLeft = (value / Math.max(maximum, 1)) * travel;

    const handleMove = ({nativeEvent}) => {
        const fraction =
            (nativeEvent.pageX - leftPageXRef.current - THUMB_SIZE / 2) /
            travel;
        onChange(Math.round(Math.min(Math.max(fraction, 0), 1) * maximum));
    };

    const handleGrant = event => {
        // Once the finger leaves the view, only pageX stays meaningful.
        leftPageXRef.current =
            event.nativeEvent.pageX - event.nativeEvent.locationX;
        handleMove(event);
        // Keeps Android's ScrollView from taking over the drag.
        return true;
    };

    return (
        <View
            accessible
            role="slider"
            aria-label={label}
            aria-valuetext={valueText}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({nativeEvent}) =>
                onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
            }
            onLayout={handleLayout}
            onStartShouldSetResponder={() => true}
            onResponderTerminationRequest={() => false}
            onResponderGrant={handleGrant}
            onResponderMove={handleMove}
            style={styles.slider}>
            <View style={styles.track}>
                <View
                    style={[styles.fill, {width: thumbLeft + THUMB_SIZE / 2}]}
                />
            </View>
            <View style={[styles.thumb, {left: thumbLeft}]}>
                <Icon name="content-cut" color={palette.inverseText} />
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    slider: {
        height: sizes.touchTarget,
        justifyContent: 'center',
        pointerEvents: 'box-only'
    },
    track: {
        height: spacing.md,
        borderRadius: radii.pill,
        backgroundColor: palette.neutralTint,
        overflow: 'hidden'
    },
    fill: {height: '100%', backgroundColor: palette.guidance},
    thumb: {
        position: 'absolute',
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: palette.primary
    }
});

export default TrimSlider;
