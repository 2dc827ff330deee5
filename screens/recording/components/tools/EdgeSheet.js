import React, {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';

import {listEdges} from '../../../../geometry/guidance/listEdges';
import {getBounds} from '../../../../geometry/measure';
import {fitCamera} from '../../../../geometry/mercator';
import {interpolateVectors} from '../../../../geometry/polygons/vectors';
import {toPosition} from '../../../../geometry/positions';
import useLayout from '../../../../hooks/useLayout';
import useUnits from '../../../../hooks/useUnits';
import useViewSize from '../../../../hooks/useViewSize';
import {selectFix} from '../../../../reducers/location_reducer';
import {getLengthQuantity, joinQuantity} from '../../../../utils/format';
import {getEdgeName} from '../../../../utils/lineKinds';
import {
    AppText,
    BottomSheet,
    ListRow,
    palette,
    radii,
    sizes,
    spacing,
    Touchable
} from '../../../components';
import {
    buildLinePath,
    buildRingsPath,
    createPixelProjection
} from '../../../map/svgPaths';

const MAP_HEIGHT = 300;
const LANDSCAPE_MAP_HEIGHT = 210;
const MARGIN = sizes.touchTarget + spacing.sm;
const BADGE_SIZE = 40;

const areOverlapping = (a, b) =>
    Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y)) < sizes.touchTarget;

/** An edge whose target would overlap that of a longer one gets none, and is only in the list. */
function layOutMap(boundary, edges, {width, height}) {
    const projectPosition = createPixelProjection(
        fitCamera(getBounds(boundary), {
            width: width - MARGIN,
            height: height - MARGIN,
            maximumZoom: 20
        })
    );
    const targets = [];
    edges.forEach((edge, index) => {
        const center = interpolateVectors(
            ...edge.positions.map(projectPosition),
            0.5
        );
        if (!targets.some(target => areOverlapping(target.center, center))) {
            targets.push({edge, index, center});
        }
    });
    return {
        projectPosition,
        targets,
        fieldPath: buildRingsPath(boundary.flat(), projectPosition),
        edgePath: edges
            .map(({positions}) => buildLinePath(positions, projectPosition))
            .join('')
    };
}

const EdgeNumber = ({index}) => (
    <View style={styles.badge}>
        <AppText variant="strong" maxFontSizeMultiplier={1}>
            {index + 1}
        </AppText>
    </View>
);

/** Picks a straight edge of `boundary`, on a north-up drawing or in a list. It is open while it is mounted. */
const EdgeSheet = ({boundary, onSelect, onClose}) => {
    const {t} = useTranslation();
    const units = useUnits();
    const {isLandscape, isTablet} = useLayout();
    const fix = selectFix(useStore().getState());
    const [size, handleLayout] = useViewSize();
    const edges = useMemo(() => listEdges(boundary), [boundary]);
    const map = useMemo(
        () => size && layOutMap(boundary, edges, size),
        [boundary, edges, size]
    );
    const machine = map && fix && map.projectPosition(toPosition(fix));
    const height = isLandscape && !isTablet ? LANDSCAPE_MAP_HEIGHT : MAP_HEIGHT;

    const handleSelect = ({positions}) => {
        onSelect({kind: 'straight', positions, isEdge: true});
        onClose();
    };

    const renderTarget = ({edge, index, center}) => (
        <Touchable
            key={index}
            label={t('Edge {{number}}', {number: index + 1})}
            onPress={() => handleSelect(edge)}
            style={[
                styles.target,
                {
                    left: (size.width - sizes.touchTarget) / 2 + center.x,
                    top: (size.height - sizes.touchTarget) / 2 + center.y
                }
            ]}>
            <EdgeNumber index={index} />
        </Touchable>
    );

    return (
        <BottomSheet
            isFlush
            isVisible
            title={t('Tap an edge')}
            onClose={onClose}>
            <View style={[styles.map, {height}]} onLayout={handleLayout}>
                {map && (
                    <Svg aria-hidden {...size}>
                        <G
                            transform={`translate(${size.width / 2} ${
                                size.height / 2
                            })`}>
                            <Path
                                d={map.fieldPath}
                                fill={palette.primary}
                                fillRule="evenodd"
                            />
                            <Path
                                d={map.edgePath}
                                stroke={palette.guidance}
                                strokeWidth={4}
                                strokeLinecap="round"
                            />
                            {machine && (
                                <Circle
                                    cx={machine.x}
                                    cy={machine.y}
                                    r={7}
                                    fill={palette.card}
                                    stroke={palette.text}
                                    strokeWidth={2}
                                />
                            )}
                        </G>
                    </Svg>
                )}
                {map?.targets.map(renderTarget)}
            </View>
            <AppText
                variant="small"
                color={palette.secondaryText}
                style={styles.hint}>
                {edges.length === 0
                    ? t(
                          'This field has no long, straight edge. Use laps of the boundary instead.'
                      )
                    : t(
                          'North is at the top. The first pass runs half a width inside the edge.'
                      )}
            </AppText>
            {edges.map((edge, index) => (
                <ListRow
                    key={index}
                    leading={<EdgeNumber index={index} />}
                    title={t(getEdgeName(edge.outwardDeg))}
                    description={joinQuantity(
                        getLengthQuantity(edge.lengthM, units)
                    )}
                    trailing={null}
                    onPress={() => handleSelect(edge)}
                />
            ))}
        </BottomSheet>
    );
};

const styles = StyleSheet.create({
    map: {
        marginHorizontal: spacing.lg,
        borderRadius: radii.md,
        backgroundColor: palette.text,
        overflow: 'hidden'
    },
    target: {
        position: 'absolute',
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center'
    },
    badge: {
        width: BADGE_SIZE,
        height: BADGE_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: palette.guidance
    },
    hint: {marginHorizontal: spacing.lg, marginVertical: spacing.sm}
});

export default EdgeSheet;
