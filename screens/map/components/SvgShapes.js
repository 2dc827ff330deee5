import React, {createContext, memo, useContext} from 'react';
import {Path} from 'react-native-svg';

import {buildLinePath, buildRingsPath} from '../svgPaths';

const DASH_PATTERN = [10, 8];

/** The function from `[lon, lat]` to the coordinates of the enclosing SvgMap. */
export const ProjectionContext = createContext(null);

const SvgPolygon = memo(({shape}) => (
    <Path
        testID={shape.id}
        d={buildRingsPath(shape.rings, useContext(ProjectionContext))}
        fill={shape.fillColor}
        fillRule="evenodd"
        stroke={shape.strokeColor}
        strokeWidth={shape.strokeWidth}
        strokeLinejoin="round"
        vectorEffect="non-scaling-stroke"
    />
));

const SvgPolyline = memo(({shape}) => (
    <Path
        testID={shape.id}
        d={buildLinePath(shape.coordinates, useContext(ProjectionContext))}
        fill="none"
        stroke={shape.color}
        strokeWidth={shape.width}
        strokeDasharray={shape.isDashed ? DASH_PATTERN : undefined}
        vectorEffect="non-scaling-stroke"
    />
));

/** MapShapes on an SvgMap. `zIndex` orders the shapes within this group. */
const SvgShapes = ({polygons = [], polylines = []}) =>
    [...polygons, ...polylines]
        .sort((a, b) => a.zIndex - b.zIndex)
        .map(shape =>
            shape.rings ? (
                <SvgPolygon key={shape.id} shape={shape} />
            ) : (
                <SvgPolyline key={shape.id} shape={shape} />
            )
        );

export default SvgShapes;
