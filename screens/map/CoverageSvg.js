import React, {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import {useTranslation} from 'react-i18next';

import {fitCamera, getMetersPerPixel} from '../../geometry/mercator';
import {getOutlineBounds} from '../../geometry/outlineBounds';
import useViewSize from '../../hooks/useViewSize';
import {palette, spacing} from '../components';
import AerialBackdrop from './AerialBackdrop';
import CoverageLegend from './components/CoverageLegend';
import NorthArrow from './components/NorthArrow';
import ScaleBar from './ScaleBar';
import {buildLinePath, buildRingsPath, createPixelProjection} from './svgPaths';

// A strip under a pixel wide must stay visible.
const STROKED_LAYERS = ['covered', 'missed'];
const MAXIMUM_ZOOM = 18;
// The field stays out of the strips that hold the scale bar and the legend:
// above and below a wide field, or beside a tall one.
const ARRANGEMENTS = [
    {isStacked: false, marginX: spacing.lg, marginY: 44},
    {isStacked: true, marginX: 104, marginY: spacing.lg}
];
// On a narrower map, or with a field's layers, the legend's row would cover the imagery credit.
const LEGEND_BESIDE_CREDIT_WIDTH = 376;
const LEGEND_OFFSET_PX = 16;
// On a narrower map, the legend's row with a field's layers takes a second line.
const FIELD_LEGEND_WIDTH = 400;
const LEGEND_LINE_HEIGHT = 20;
// On a lower map, the legend would cover the scale bar.
const MINIMUM_SCALE_BAR_HEIGHT = 168;
const NO_LINES = [];

const getLegendOffset = (isStacked, width, hasBoundary) =>
    !isStacked && (hasBoundary || width < LEGEND_BESIDE_CREDIT_WIDTH)
        ? LEGEND_OFFSET_PX
        : 0;

/** The arrangement in which the field is largest, with its camera. */
function selectArrangement(bounds, {width, height}, hasBoundary) {
    return ARRANGEMENTS.map(({isStacked, marginX, marginY}) => {
        const legendOffset = getLegendOffset(isStacked, width, hasBoundary);
        const isWrapped =
            !isStacked && hasBoundary && width < FIELD_LEGEND_WIDTH;
        const legendMargin =
            legendOffset + (isWrapped ? LEGEND_LINE_HEIGHT : 0);
        const camera = fitCamera(bounds, {
            width: Math.max(width - 2 * marginX, 1),
            height: Math.max(height - 2 * (marginY + legendMargin), 1),
            maximumZoom: MAXIMUM_ZOOM
        });
        return {isStacked, legendOffset, camera};
    }).reduce((best, other) =>
        other.camera.zoom > best.camera.zoom ? other : best
    );
}

/** `{layers, boundaryPath}`; the layers that are not empty, bottom first. */
function buildLayers(outline, projectPosition) {
    const buildPath = name =>
        buildRingsPath((outline[name] ?? []).flat(), projectPosition);
    const boundaryPath = buildPath('boundary');
    const covered = buildPath('covered');
    const layers = Object.entries({
        // Under the even-odd rule, the covered ground is a hole in the field.
        remaining: boundaryPath && boundaryPath + covered,
        outside: buildPath('outside'),
        covered,
        overlap: buildPath('overlap'),
        missed: buildPath('missed')
    })
        .filter(([, path]) => path !== '')
        .map(([name, path]) => ({name, path}));
    return {layers, boundaryPath};
}

function layOutMap(outline, lines, size) {
    const bounds = size && getOutlineBounds(outline, lines);
    if (!bounds) {
        return null;
    }
    const arrangement = selectArrangement(
        bounds,
        size,
        Boolean(outline.boundary)
    );
    const projectPosition = createPixelProjection(arrangement.camera);
    const linePath = lines
        .map(line => buildLinePath(line, projectPosition))
        .join('');
    return {
        ...arrangement,
        ...buildLayers(outline, projectPosition),
        linePath,
        projectPosition
    };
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
                                    stroke={
                                        STROKED_LAYERS.includes(name)
                                            ? palette[name]
                                            : 'none'
                                    }
                                    strokeWidth={0.75}
                                />
                            ))}
                            {map.boundaryPath !== '' && (
                                <Path
                                    testID="boundary"
                                    d={map.boundaryPath}
                                    fill="none"
                                    stroke={palette.boundary}
                                    strokeWidth={1.5}
                                />
                            )}
                            {map.linePath !== '' && (
                                <Path
                                    testID="track-lines"
                                    d={map.linePath}
                                    fill="none"
                                    stroke={palette.guidanceInactive}
                                    strokeWidth={1}
                                />
                            )}
                            {renderOverlay?.(map.projectPosition)}
                        </G>
                    </Svg>
                    {size.height >= MINIMUM_SCALE_BAR_HEIGHT && (
                        <ScaleBar
                            metersPerPixel={getMetersPerPixel(
                                map.camera.lat,
                                map.camera.zoom
                            )}
                            isStacked={map.isStacked}
                            style={styles.scaleBar}
                        />
                    )}
                    <NorthArrow style={styles.northArrow} />
                    <CoverageLegend
                        layers={map.layers.map(({name}) => name)}
                        isStacked={map.isStacked}
                        style={[
                            styles.legend,
                            {
                                marginBottom: map.legendOffset,
                                maxWidth: size.width - 2 * spacing.sm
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
    legend: {
        position: 'absolute',
        bottom: spacing.sm,
        left: spacing.sm,
        flexWrap: 'wrap',
        rowGap: 0
    }
});

export default memo(CoverageSvg);
