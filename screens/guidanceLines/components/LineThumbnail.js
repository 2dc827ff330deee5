import React, {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';

import {
    getBounds,
    getDestination,
    getDistanceM
} from '../../../geometry/measure';
import {fitCamera} from '../../../geometry/mercator';
import {toLatLon, toPosition} from '../../../geometry/positions';
import {palette, radii, spacing} from '../../components';
import {
    buildLinePath,
    buildRingsPath,
    createPixelProjection
} from '../../map/svgPaths';

const SIZE = 56;
const CIRCLE_EDGE_COUNT = 24;

function listPaths({kind, positions}, rings) {
    if (kind === 'circle') {
        const [center, point] = positions.map(toLatLon);
        const radiusM = getDistanceM(center, point);
        const getVertex = (_, index) =>
            toPosition(
                getDestination(
                    center,
                    radiusM,
                    (360 * index) / CIRCLE_EDGE_COUNT
                )
            );
        return [Array.from({length: CIRCLE_EDGE_COUNT + 1}, getVertex)];
    }
    return kind === 'boundary' ? rings : [positions];
}

const LineThumbnail = ({line, outline}) => {
    const rings = outline?.flat() ?? [];
    const paths = listPaths(line, rings);
    const bounds = getBounds([rings, paths]);
    const side = SIZE - spacing.md;
    const projectPosition =
        bounds &&
        createPixelProjection(
            fitCamera(bounds, {width: side, height: side, maximumZoom: 20})
        );

    return (
        <View aria-hidden style={styles.tile}>
            {projectPosition && (
                <Svg width={SIZE} height={SIZE}>
                    <G transform={`translate(${SIZE / 2} ${SIZE / 2})`}>
                        <Path
                            d={buildRingsPath(rings, projectPosition)}
                            fill={palette.primary}
                            fillRule="evenodd"
                        />
                        <Path
                            d={paths
                                .map(path =>
                                    buildLinePath(path, projectPosition)
                                )
                                .join('')}
                            fill="none"
                            stroke={palette.guidance}
                            strokeWidth={2.5}
                            strokeLinecap="round"
                            strokeLinejoin="round"
                        />
                    </G>
                </Svg>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    tile: {
        width: SIZE,
        height: SIZE,
        borderRadius: radii.sm,
        backgroundColor: palette.text
    }
});

export default memo(LineThumbnail);
