import React, {memo} from 'react';
import {Circle, G, Path, Text} from 'react-native-svg';

import {fontFamilies, palette} from '../../components';
import {buildLinePath} from '../../map/svgPaths';
import {buildLines, convertToSelection} from '../selection';

const MARKER_RADIUS = 11;
const MARKER_FONT_SIZE = 14;

const buildPath = (points, selections, projectPosition) =>
    selections
        .flatMap(selection => buildLines(points, selection))
        .map(line => buildLinePath(line, projectPosition))
        .join('');

const RemovedLines = memo(({points, removedRanges, projectPosition}) => {
    const path = buildPath(
        points,
        removedRanges.map(range => convertToSelection(range, points.length)),
        projectPosition
    );

    return (
        <G
            testID="removed-lines"
            fill="none"
            strokeWidth={3}
            strokeLinecap="butt">
            <Path d={path} stroke={palette.inverseText} />
            <Path d={path} stroke={palette.error} strokeDasharray={[6, 3]} />
        </G>
    );
});

const HandleMarker = ({symbol, point, projectPosition}) => {
    const {x, y} = projectPosition([point.lon, point.lat]);

    return (
        <G>
            <Circle
                cx={x}
                cy={y}
                r={MARKER_RADIUS}
                fill={palette.primary}
                stroke={palette.inverseText}
                strokeWidth={2}
            />
            <Text
                x={x}
                y={y + MARKER_FONT_SIZE * 0.35}
                textAnchor="middle"
                fontFamily={fontFamilies.semiBold}
                fontSize={MARKER_FONT_SIZE}
                fill={palette.inverseText}>
                {symbol}
            </Text>
        </G>
    );
};

/** The selected part of a pass and its removed parts, for CoverageSvg's `renderOverlay`. */
const PassOverlay = ({
    points,
    removedRanges,
    selection,
    hasHandles,
    projectPosition
}) => {
    const path = buildPath(points, [selection], projectPosition);

    return (
        <>
            <G testID="selected-lines" fill="none">
                <Path d={path} stroke={palette.scrim} strokeWidth={5} />
                <Path d={path} stroke={palette.guidance} strokeWidth={3} />
            </G>
            {removedRanges.length > 0 && (
                <RemovedLines
                    points={points}
                    removedRanges={removedRanges}
                    projectPosition={projectPosition}
                />
            )}
            {hasHandles && (
                <>
                    <HandleMarker
                        symbol="1"
                        point={points[selection.firstIndex]}
                        projectPosition={projectPosition}
                    />
                    <HandleMarker
                        symbol="2"
                        point={points[selection.lastIndex]}
                        projectPosition={projectPosition}
                    />
                </>
            )}
        </>
    );
};

export default PassOverlay;
