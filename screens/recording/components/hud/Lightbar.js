import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {LIGHTS_PER_SIDE} from '../../../../geometry/guidance';
import useLayout from '../../../../hooks/useLayout';
import useUnits from '../../../../hooks/useUnits';
import {joinQuantity} from '../../../../utils/format';
import {Icon, palette, radii, spacing} from '../../../components';
import {getSmallLengthQuantity} from '../../quantities';
import {selectSteering} from '../../selectors';
import OverlayPanel from '../OverlayPanel';
import OverlayText from '../OverlayText';
import FixedDigits from './FixedDigits';

const LIGHT_INDEXES = [...Array(LIGHTS_PER_SIDE).keys()];
export const LIGHTBAR_HEIGHT = 40;
const FONT_SIZE = 22;
const UNIT_FONT_SIZE = 16;
const LIGHT_SIZE = 18;
const DISTANCE_WIDTH = 64;
const TABLET_SCALE = 1.6;

function describeSteering(steering, distance, t) {
    if (steering === null) {
        return t('No steering without GPS');
    }
    const values = {distance: joinQuantity(distance)};
    if (steering.lightCount === 0) {
        return t('On line');
    }
    if (steering.side === null) {
        return t('{{distance}} off the line', values);
    }
    return steering.side === 'left'
        ? t('Steer left {{distance}}', values)
        : t('Steer right {{distance}}', values);
}

/** The lights and the arrow of one side, from the center outward. */
const Lights = ({side, litCount, color, scale}) => (
    <View style={[styles.lights, side === 'left' && styles.leftLights]}>
        <Icon
            name={side === 'left' ? 'arrow-left-bold' : 'arrow-right-bold'}
            size={FONT_SIZE * scale}
            color={litCount > 0 ? color : palette.transparent}
        />
        {LIGHT_INDEXES.map(index => (
            <View
                key={index}
                style={[
                    styles.light,
                    {maxWidth: LIGHT_SIZE * scale},
                    index < litCount && {backgroundColor: color}
                ]}
            />
        ))}
    </View>
);

/** Lights come on toward the active line. It dims when the fix is too poor to steer by. */
const Lightbar = ({guidance}) => {
    const {t} = useTranslation();
    const steering = useSelector(state => selectSteering(state, guidance));
    const distance = getSmallLengthQuantity(
        steering?.distanceM ?? 0,
        useUnits()
    );
    const scale = useLayout().isTablet ? TABLET_SCALE : 1;
    const isOnLine = steering?.lightCount === 0;
    const isDimmed = !steering?.isAccurate;
    const activeColor = isOnLine ? palette.goodSignal : palette.guidance;
    const color = isDimmed ? palette.overlayDimmed : activeColor;
    const description = describeSteering(steering, distance, t);
    const getLitCount = side =>
        steering?.side === side ? steering.lightCount : 0;

    return (
        <OverlayPanel
            accessible
            role="status"
            aria-live="off"
            aria-label={description}
            style={[styles.panel, {height: LIGHTBAR_HEIGHT * scale}]}>
            <Lights
                scale={scale}
                side="left"
                litCount={getLitCount('left')}
                color={color}
            />
            <View style={[styles.distance, {width: DISTANCE_WIDTH * scale}]}>
                {!isOnLine && (
                    <FixedDigits
                        text={steering ? distance.value : '–'}
                        fontSize={FONT_SIZE * scale}
                        color={color}
                    />
                )}
                <OverlayText
                    variant="strong"
                    color={color}
                    maxFontSizeMultiplier={1}
                    style={{
                        fontSize: UNIT_FONT_SIZE * scale,
                        lineHeight: 1.5 * UNIT_FONT_SIZE * scale
                    }}>
                    {isOnLine ? description : distance.unit}
                </OverlayText>
            </View>
            <Lights
                scale={scale}
                side="right"
                litCount={getLitCount('right')}
                color={color}
            />
        </OverlayPanel>
    );
};

const styles = StyleSheet.create({
    panel: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: spacing.md,
        pointerEvents: 'none'
    },
    lights: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: 2
    },
    leftLights: {flexDirection: 'row-reverse'},
    light: {
        flex: 1,

        aspectRatio: 1,
        borderRadius: radii.pill,
        backgroundColor: palette.overlayInactive
    },
    distance: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs
    }
});

export default Lightbar;
