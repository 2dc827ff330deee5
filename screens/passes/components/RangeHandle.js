import React, {useRef} from 'react';
import {StyleSheet, View} from 'react-native';

import {clampNumber} from '../../../utils/clampNumber';
import {AppText, palette, radii, sizes, spacing} from '../../components';

export const THUMB_SIZE = 48;
const STEM_WIDTH = 4;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/**
 * One end of a range, from 0 to 1. Each handle has a whole row that takes its
 * touches, so a glove cannot catch the other, however close the two are.
 *
 * @param {number} props.travel how far the thumb can move, in points
 */
const RangeHandle = ({
    label,
    symbol,
    valueText,
    fraction,
    travel,
    isAboveTrack,
    isActive,
    onChange,
    onStep
}) => {
    const zeroPageXRef = useRef(0);
    const thumbLeft = fraction * travel;
    const isTextOnLeft = fraction > 0.5;
    const color = isActive ? palette.primary : palette.secondaryText;

    const handleMove = ({nativeEvent}) =>
        onChange(
            clampNumber(
                (nativeEvent.pageX - zeroPageXRef.current) / travel,
                0,
                1
            )
        );

    const handleGrant = event => {
        const {pageX, locationX} = event.nativeEvent;
        const isOnThumb =
            Math.abs(locationX - thumbLeft - THUMB_SIZE / 2) <=
            sizes.touchTarget / 2;
        // A touch on the thumb does not move it; one elsewhere moves it to the touch.
        // Once the finger leaves the view, only pageX stays meaningful.
        zeroPageXRef.current =
            pageX - (isOnThumb ? thumbLeft : locationX - THUMB_SIZE / 2);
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
            onStartShouldSetResponder={() => true}
            onResponderTerminationRequest={() => false}
            onResponderGrant={handleGrant}
            onResponderMove={handleMove}
            style={styles.row}>
            <View
                style={[
                    styles.stem,
                    isAboveTrack ? styles.stemDown : styles.stemUp,
                    {
                        left: thumbLeft + (THUMB_SIZE - STEM_WIDTH) / 2,
                        backgroundColor: color
                    }
                ]}
            />
            <View
                style={[
                    styles.thumb,
                    {left: thumbLeft, borderColor: color},
                    isActive && styles.activeThumb
                ]}>
                <AppText
                    variant="heading"
                    maxFontSizeMultiplier={1}
                    color={isActive ? palette.inverseText : color}>
                    {symbol}
                </AppText>
            </View>
            <AppText
                variant="medium"
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                color={color}
                style={[
                    styles.text,
                    isTextOnLeft
                        ? {right: travel - thumbLeft + THUMB_SIZE + spacing.sm}
                        : {left: thumbLeft + THUMB_SIZE + spacing.sm}
                ]}>
                {valueText}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    row: {
        height: sizes.touchTarget,
        justifyContent: 'center',
        pointerEvents: 'box-only'
    },
    stem: {position: 'absolute', width: STEM_WIDTH, height: '50%'},
    stemDown: {bottom: 0},
    stemUp: {top: 0},
    thumb: {
        position: 'absolute',
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        borderWidth: 3,
        backgroundColor: palette.card
    },
    activeThumb: {backgroundColor: palette.primary},
    text: {position: 'absolute'}
});

export default RangeHandle;
