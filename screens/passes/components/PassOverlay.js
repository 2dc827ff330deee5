import React, {memo} from 'react';
import {Circle, G, Path, Text} from 'react-native-svg';

import {fontFamilies, palette} from '../../components';
import {buildLinePath} from '../../map/svgPaths';
import {buildLines, convertToSelection} from '../selection';

const MARKER_RADIUS = 11;
const MARKER_FONT_SIZE = 14;

const buildPath = (points, selections, project) =>
    selections
        .flatMap(selection => buildLines(points, selection))
        .map(line => buildLinePath(line, project))
        .join('');

const RemovedLines = memo(({points, removedRanges, project}) => {
    const path = buildPath(
        points,
        removedRanges.map(range => convertToSelection(range, points.length)),
        project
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

const HandleMarker = ({symbol, point, project}) => {
    const {x, y} = project([point.lon, point.lat]);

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
    project
}) => {
    const path = buildPath(points, [selection], project);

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
                    project={project}
                />
            )}
            {hasHandles && (
                <>
                    <HandleMarker
                        symbol="1"
                        point={points[selection.firstIndex]}
                        project={project}
                    />
                    <HandleMarker
                        symbol="2"
                        point={points[selection.lastIndex]}
                        project={project}
                    />
                </>
            )}
        </>
    );
};

export default PassOverlay;
