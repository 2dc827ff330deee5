import {getDestination} from '../../geometry/measure';
import {getMetersPerPixel} from '../../geometry/mercator';
import {palette} from '../components';
import {Z_INDEXES} from '../map/MapShapes';

// Symbols are polygons, since Apple Maps cannot rotate a marker. Their vertices
// are [right, ahead] in pixels.
const DIAMOND_VERTICES = [
    [0, 13],
    [13, 0],
    [0, -13],
    [-13, 0]
];
export const DOT_VERTICES = Array.from({length: 16}, (_, index) => [
    10 * Math.sin((index * Math.PI) / 8),
    10 * Math.cos((index * Math.PI) / 8)
]);

const toCoordinate = ({lat, lon}) => [lon, lat];

/** The coordinate `rightM` to the right of and `aheadM` ahead of a position. */
export function getOffsetCoordinate(position, rightM, aheadM) {
    const headingDeg = position.headingDeg ?? 0;
    const ahead = getDestination(position, aheadM, headingDeg);
    return toCoordinate(getDestination(ahead, rightM, headingDeg + 90));
}

export function buildSymbol({position, vertices, zoom, ...polygon}) {
    const metersPerPixel = getMetersPerPixel(position.lat, zoom);
    const ring = vertices.map(([rightPx, aheadPx]) =>
        getOffsetCoordinate(
            position,
            rightPx * metersPerPixel,
            aheadPx * metersPerPixel
        )
    );
    return {
        rings: [[...ring, ring[0]]],
        strokeColor: palette.text,
        strokeWidth: 2.5,
        ...polygon
    };
}

const paintShapes = new WeakMap();

/** The shape of a paint polygon: the same object for as long as the polygon is. */
export function getPaintShape(polygon) {
    if (!paintShapes.has(polygon)) {
        paintShapes.set(polygon, {
            id: `paint-${polygon.id}`,
            rings: polygon.rings,
            fillColor: palette[polygon.layer],
            zIndex: Z_INDEXES[polygon.layer]
        });
    }
    return paintShapes.get(polygon);
}

export const buildPointAMarker = (position, zoom) =>
    buildSymbol({
        id: 'point-a',
        position,
        vertices: DOT_VERTICES,
        zoom,
        fillColor: palette.guidance,
        zIndex: Z_INDEXES.symbols
    });

export const buildResumeMarker = (position, zoom) =>
    buildSymbol({
        id: 'resume-point',
        position,
        vertices: DIAMOND_VERTICES,
        zoom,
        fillColor: palette.goodSignal,
        zIndex: Z_INDEXES.symbols
    });

/** A dashed line from the vehicle to a marker, in the marker's color. */
export const buildLeaderLine = (pose, position, marker) => ({
    id: `${marker.id}-leader`,
    coordinates: [pose, position].map(toCoordinate),
    color: marker.fillColor,
    width: 3,
    isDashed: true,
    zIndex: Z_INDEXES.lines
});
