import React, {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import {useTranslation} from 'react-i18next';

import {getBounds} from '../../geometry/measure';
import {fitCamera, getMetersPerPixel} from '../../geometry/mercator';
import {palette, spacing} from '../components';
import AerialBackdrop from './components/AerialBackdrop';
import CoverageLegend from './components/CoverageLegend';
import NorthArrow from './components/NorthArrow';
import ScaleBar from './components/ScaleBar';
import useViewSize from './hooks/useViewSize';
import {buildLinePath, buildRingsPath, createPixelProjection} from './svgPaths';

const LAYERS = ['covered', 'overlap', 'missed'];
const MAXIMUM_ZOOM = 18;
// The field stays out of the strips that hold the scale bar and the legend:
// above and below a wide field, or beside a tall one.
const ARRANGEMENTS = [
    {isStacked: false, marginX: spacing.lg, marginY: 44},
    {isStacked: true, marginX: 104, marginY: spacing.lg}
];
// On a narrower map, the legend's row would cover the imagery credit.
const LEGEND_BESIDE_CREDIT_WIDTH = 376;
const LEGEND_RAISE_PX = 16;
const NO_LINES = [];

const getLegendRaise = (isStacked, width) =>
    !isStacked && width < LEGEND_BESIDE_CREDIT_WIDTH ? LEGEND_RAISE_PX : 0;

/** The arrangement in which the field is largest, with its camera. */
function selectArrangement(bounds, {width, height}) {
    return ARRANGEMENTS.map(({isStacked, marginX, marginY}) => ({
        isStacked,
        camera: fitCamera(bounds, {
            width: Math.max(width - 2 * marginX, 1),
            height: Math.max(
                height - 2 * (marginY + getLegendRaise(isStacked, width)),
                1
            ),
            maximumZoom: MAXIMUM_ZOOM
        })
    })).reduce((best, other) =>
        other.camera.zoom > best.camera.zoom ? other : best
    );
}

function layOutMap(outline, lines, size) {
    const bounds = size && getBounds([outline.covered, lines]);
    if (!bounds) {
        return null;
    }
    const {camera, isStacked} = selectArrangement(bounds, size);
    const project = createPixelProjection(camera);
    const layers = LAYERS.filter(name => outline[name].length > 0).map(
        name => ({name, path: buildRingsPath(outline[name].flat(), project)})
    );
    const linePath = lines.map(line => buildLinePath(line, project)).join('');
    return {camera, isStacked, layers, linePath, project};
}

/**
 * A static, north-up map of a job's outline. `trackLines` are arrays of
 * `[lon, lat]`, drawn faintly and kept in view. `renderOverlay(project)` returns
 * SVG elements to draw on top. `style` must give the map a height.
 */
const CoverageSvg = ({
    outline,
    trackLines = NO_LINES,
    renderOverlay,
    style
}) => {
    const {t} = useTranslation();
    const [size, handleLayout] = useViewSize();
    const map = useMemo(
        () => layOutMap(outline, trackLines, size),
        [outline, trackLines, size]
    );

    return (
        <View
            accessible
            role="img"
            aria-label={t('Coverage map')}
            style={[styles.ground, style]}
            onLayout={handleLayout}>
            {map && (
                <>
                    <AerialBackdrop camera={map.camera} size={size} />
                    <Svg {...size} style={StyleSheet.absoluteFill}>
                        <G
                            transform={`translate(${size.width / 2} ${
                                size.height / 2
                            })`}
                            strokeLinejoin="round"
                            strokeLinecap="round">
                            {map.layers.map(({name, path}) => (
                                <Path
                                    key={name}
                                    testID={`${name}-layer`}
                                    d={path}
                                    fill={palette[name]}
                                    fillRule="evenodd"
                                    // A strip under a pixel wide must stay visible.
                                    stroke={
                                        name === 'overlap'
                                            ? 'none'
                                            : palette[name]
                                    }
                                    strokeWidth={0.75}
                                />
                            ))}
                            {map.linePath !== '' && (
                                <Path
                                    testID="track-lines"
                                    d={map.linePath}
                                    fill="none"
                                    stroke={palette.guidanceInactive}
                                    strokeWidth={1}
                                />
                            )}
                            {renderOverlay?.(map.project)}
                        </G>
                    </Svg>
                    <ScaleBar
                        metersPerPixel={getMetersPerPixel(
                            map.camera.lat,
                            map.camera.zoom
                        )}
                        isStacked={map.isStacked}
                        style={styles.scaleBar}
                    />
                    <NorthArrow style={styles.northArrow} />
                    <CoverageLegend
                        layers={map.layers.map(({name}) => name)}
                        isStacked={map.isStacked}
                        style={[
                            styles.legend,
                            {
                                marginBottom: getLegendRaise(
                                    map.isStacked,
                                    size.width
                                )
                            }
                        ]}
                    />
                </>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    ground: {backgroundColor: palette.mapGround, overflow: 'hidden'},
    scaleBar: {position: 'absolute', top: spacing.sm, left: spacing.sm},
    northArrow: {position: 'absolute', top: spacing.sm, right: spacing.sm},
    legend: {position: 'absolute', bottom: spacing.sm, left: spacing.sm}
});

export default memo(CoverageSvg);
