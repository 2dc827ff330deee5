import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {LIGHTS_PER_SIDE} from '../../../../geometry/guidance/createGuidance';
import useLayout from '../../../../hooks/useLayout';
import useUnits from '../../../../hooks/useUnits';
import {joinQuantity} from '../../../../utils/format';
import {Icon, palette, radii, spacing} from '../../../components';
import FixedDigits from '../../../map/FixedDigits';
import OverlayText from '../../../map/OverlayText';
import {getSmallLengthQuantity} from '../../../../utils/getSmallLengthQuantity';
import {selectSteering} from '../../../driving/selectors';
import OverlayPanel from '../../../driving/OverlayPanel';

const LIGHT_INDEXES = [...Array(LIGHTS_PER_SIDE).keys()];
export const LIGHTBAR_HEIGHT = 62;
const FIGURE_FONT_SIZE = 36;
const FIGURE_HEIGHT = 40;
const FIGURE_WIDTH = 84;
const LIGHT_SIZE = 20;
const ARROW_SIZE = 24;
const TABLET_SCALE = 1.5;

// Translation keys.
const BLANK_REASONS = {
    far: 'Far from the lines',
    crossing: 'Crossing the lines',
    headingUnknown: 'Drive ahead to start steering'
};

/** Why the lightbar shows no steering, as a translation key, or null. */
function getBlankReason(steering, status) {
    if (status === 'paused' || status === 'finished') {
        return 'No steering while paused';
    }
    if (steering === null) {
        return 'No steering without GPS';
    }
    return BLANK_REASONS[steering.blankReason] ?? null;
}

function describeSteering(steering, distance, t) {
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

const ScaledText = ({fontSize, ...textProps}) => (
    <OverlayText
        variant="strong"
        maxFontSizeMultiplier={1}
        numberOfLines={1}
        style={{fontSize, lineHeight: 1.4 * fontSize}}
        {...textProps}
    />
);

/** The arrow and the lights of one side, from the center outward. */
const Lights = ({side, steering, color, scale}) => {
    const litCount = steering.side === side ? steering.lightCount : 0;

    return (
        <View style={[styles.lights, side === 'left' && styles.leftLights]}>
            <Icon
                name={`arrow-${side}-bold`}
                size={ARROW_SIZE * scale}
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
};

const Figure = ({distance, isOnLine, color, scale}) => {
    const {t} = useTranslation();

    return isOnLine ? (
        <ScaledText color={color} fontSize={22 * scale}>
            {t('On line')}
        </ScaledText>
    ) : (
        <>
            <FixedDigits
                text={distance.value}
                fontSize={FIGURE_FONT_SIZE * scale}
                color={color}
            />
            <View style={styles.unit}>
                <ScaledText color={color} fontSize={16 * scale}>
                    {distance.unit}
                </ScaledText>
            </View>
        </>
    );
};

/**
 * Lights come on toward the active line. It dims when the fix is too inaccurate to
 * steer by, and shows only the reason when the distance is invalid.
 */
const Lightbar = ({guidance, status}) => {
    const {t} = useTranslation();
    const units = useUnits();
    const scale = useLayout().isTablet ? TABLET_SCALE : 1;
    const latestSteering = useSelector(state =>
        selectSteering(state, guidance)
    );
    const blankReason = getBlankReason(latestSteering, status);
    const steering = blankReason ? null : latestSteering;
    const distance = getSmallLengthQuantity(steering?.distanceM ?? 0, units);
    const isOnLine = steering?.lightCount === 0;
    const activeColor = isOnLine ? palette.goodSignal : palette.guidance;
    const color = steering?.isAccurate ? activeColor : palette.overlayDimmed;
    const passLabel =
        guidance.line.kind === 'boundary'
            ? 'Lap {{number}}'
            : 'Pass {{number}}';
    const caption = steering
        ? t(passLabel, {number: steering.passNumber})
        : t(blankReason);

    return (
        <OverlayPanel
            accessible
            role="status"
            aria-live="off"
            aria-label={
                steering ? describeSteering(steering, distance, t) : caption
            }
            accessibilityHint={steering ? caption : undefined}
            style={[styles.panel, {height: LIGHTBAR_HEIGHT * scale}]}>
            {steering ? (
                <>
                    <Lights side="left" {...{steering, color, scale}} />
                    <View
                        style={[styles.center, {width: FIGURE_WIDTH * scale}]}>
                        <View
                            style={[
                                styles.figure,
                                {height: FIGURE_HEIGHT * scale}
                            ]}>
                            <Figure {...{distance, isOnLine, color, scale}} />
                        </View>
                        <ScaledText
                            variant="smallStrong"
                            color={palette.overlaySecondaryText}
                            fontSize={13 * scale}>
                            {caption}
                        </ScaledText>
                    </View>
                    <Lights side="right" {...{steering, color, scale}} />
                </>
            ) : (
                <ScaledText
                    color={palette.overlaySecondaryText}
                    fontSize={16 * scale}>
                    {caption}
                </ScaledText>
            )}
        </OverlayPanel>
    );
};

const styles = StyleSheet.create({
    panel: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: spacing.md,
        borderRadius: radii.lg,
        pointerEvents: 'none'
    },
    center: {alignItems: 'center'},
    lights: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.xs
    },
    leftLights: {flexDirection: 'row-reverse'},
    light: {
        flex: 1,
        aspectRatio: 1,
        borderRadius: radii.pill,
        backgroundColor: palette.overlayInactive
    },
    figure: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs
    },
    unit: {alignSelf: 'flex-end'}
});

export default Lightbar;
