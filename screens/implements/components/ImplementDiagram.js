import React from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect, Text} from 'react-native-svg';
import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';

import {
    formatRearOffset,
    formatSideOffset
} from '../../../utils/record/formatImplement';
import {joinTexts} from '../../../utils/record/formatRecord';
import {formatWidth} from '../../../utils/width';
import {palette, radii, typography} from '../../components';
import {calculateDiagramLayout, replaceInvalidLengths} from '../diagramLayout';
import {toImplementMembers} from '../implementValues';

const BOOM_HEIGHT = 12;
const SECTION_GAP = 3;
const HITCH_Y = 32;
const TRAILER_LENGTH = 38;
const DISTANCE_X = 48;
const TICK = 5;

const LABEL_PROPS = {
    fill: palette.secondaryText,
    fontFamily: typography.small.fontFamily,
    fontSize: typography.small.fontSize
};

const TRACTOR = (
    <G fill={palette.primary}>
        <Rect x={-11} y={-30} width={22} height={30} rx={5} />
        <Rect x={-15} y={-13} width={30} height={37} rx={6} />
        <Rect x={-20} y={-28} width={7} height={14} rx={3} />
        <Rect x={13} y={-28} width={7} height={14} rx={3} />
        <Rect x={-27} y={2} width={10} height={26} rx={3} />
        <Rect x={17} y={2} width={10} height={26} rx={3} />
        <Circle
            r={6}
            fill={palette.position}
            stroke={palette.card}
            strokeWidth={2}
        />
    </G>
);

function renderTrailer({centerX, boomY}) {
    const frontY = boomY - BOOM_HEIGHT / 2 - TRAILER_LENGTH - 2;
    return (
        <G fill={palette.primary}>
            <Path
                d={`M0 0V${HITCH_Y}L${centerX} ${frontY}`}
                fill="none"
                stroke={palette.primary}
                strokeWidth={3}
            />
            <Circle cy={HITCH_Y} r={4} />
            <Rect
                x={centerX - 16}
                y={frontY}
                width={32}
                height={TRAILER_LENGTH}
                rx={12}
                fillOpacity={0.55}
            />
            {[-24, 18].map(offsetX => (
                <Rect
                    key={offsetX}
                    x={centerX + offsetX}
                    y={frontY + 16}
                    width={6}
                    height={18}
                    rx={3}
                />
            ))}
        </G>
    );
}

const renderMount = ({centerX, boomY}) => (
    <Path
        d={`M-7 0V${boomY}H7V0M0 ${boomY}H${centerX}`}
        fill="none"
        stroke={palette.primary}
        strokeWidth={3}
        strokeLinecap="square"
    />
);

function renderSection({x, width}, index, {boomY}) {
    const gap = Math.min(SECTION_GAP, width / 4);
    return (
        <Rect
            key={index}
            x={x + gap / 2}
            y={boomY - BOOM_HEIGHT / 2}
            width={width - gap}
            height={BOOM_HEIGHT}
            rx={3}
            fill={palette.overlayProgress}
        />
    );
}

/** The implement in the editor's values, from above. */
const ImplementDiagram = ({style}) => {
    const {t} = useTranslation();
    const {values} = useFormikContext();
    const implement = replaceInvalidLengths(toImplementMembers(values));
    const layout = calculateDiagramLayout(implement);
    const {leftX, rightX, centerX, boomY, dimensionY, isAhead} = layout;
    const distanceText = formatRearOffset(implement);
    const widthText = joinTexts(
        [
            implement.widthM &&
                formatWidth(implement.widthM, implement.widthUnit),
            formatSideOffset(implement)
        ],
        ' · '
    );
    // The distance is dimensioned on the side that an offset trailer leaves free.
    const side = centerX > 0 ? -1 : 1;
    const distanceX = side * DISTANCE_X;

    return (
        <View
            accessible
            role="img"
            aria-label={t('Diagram: {{lengths}}', {
                lengths: joinTexts([widthText, distanceText], ' · ')
            })}
            style={[styles.card, style]}>
            <Svg width="100%" height="100%" viewBox={layout.viewBox}>
                {implement.isTowed
                    ? renderTrailer(layout)
                    : renderMount(layout)}
                {layout.sections.map((section, index) =>
                    renderSection(section, index, layout)
                )}
                {TRACTOR}
                <Path
                    d={`M${-side * 33} -14L${-side * 6} -3`}
                    stroke={palette.secondaryText}
                />
                <Text
                    x={-side * 36}
                    y={-12}
                    textAnchor={side > 0 ? 'end' : 'start'}
                    {...LABEL_PROPS}>
                    {t('Phone')}
                </Text>
                <Path
                    d={`M${leftX} ${dimensionY}H${rightX}m0 ${-TICK}v${
                        2 * TICK
                    }M${leftX} ${dimensionY - TICK}v${2 * TICK}`}
                    stroke={palette.secondaryText}
                />
                <Text
                    x={centerX / 2}
                    y={dimensionY + (isAhead ? -10 : 19)}
                    textAnchor="middle"
                    {...LABEL_PROPS}>
                    {widthText}
                </Text>
                {distanceText && (
                    <G>
                        <Path
                            d={`M${distanceX} 0V${boomY}m${-TICK} 0h${
                                2 * TICK
                            }M${distanceX - TICK} 0h${2 * TICK}`}
                            stroke={palette.secondaryText}
                        />
                        <Text
                            x={distanceX + side * 8}
                            y={boomY / 2 + 4}
                            textAnchor={side > 0 ? 'start' : 'end'}
                            {...LABEL_PROPS}>
                            {distanceText}
                        </Text>
                    </G>
                )}
            </Svg>
        </View>
    );
};

const styles = StyleSheet.create({
    card: {borderRadius: radii.md, backgroundColor: palette.card}
});

export default ImplementDiagram;
