import {palette} from '../components';
import {Z_INDEXES} from '../map/MapShapes';
import {buildSymbol} from '../driving/shapes';

// A pennant on a pole whose foot is the flag's position, as [right, up] in pixels.
const FLAG_VERTICES = [
    [-1, 0],
    [-1, 32],
    [22, 23],
    [1, 15],
    [1, 0]
];

/** A line for each part and each hole. */
export const buildBoundaryLines = boundary =>
    boundary.flat().map((coordinates, index) => ({
        id: `boundary-${index}`,
        coordinates,
        color: palette.boundary,
        width: 3,
        zIndex: Z_INDEXES.lines
    }));

/** MultiPolygon `coordinates` beneath the paint, in the color `palette[layer]`. */
export const buildUnderlayPolygons = (coordinates, layer) =>
    coordinates.map((rings, index) => ({
        id: `${layer}-${index}`,
        rings,
        fillColor: palette[layer],
        zIndex: Z_INDEXES.beneathPaint
    }));

/** It stands upright on a map that has `headingDeg` at its top. */
export const buildFlagMarker = ({id, lat, lon}, {zoom, headingDeg}) =>
    buildSymbol({
        id: `flag-${id}`,
        position: {lat, lon, headingDeg},
        vertices: FLAG_VERTICES,
        zoom,
        fillColor: palette.error,
        strokeColor: palette.inverseText,
        strokeWidth: 2,
        zIndex: Z_INDEXES.symbols
    });
