import {getBoundsCenter} from '../boundary/boundaryPlane';
import {linkSegments} from '../polygons/segmentIndex';
import {getDistance, toHeadingDeg} from '../polygons/vectors';
import {simplifyOpenRing} from '../simplify';
import {MINIMUM_BASELINE_M} from './fitLine';
import {createPlane, projectRing} from './references';

// A driven boundary deviates this much along a straight fence.
const STRAIGHTNESS_TOLERANCE_M = 3;
const MAXIMUM_EDGE_COUNT = 16;

/** Simplification keeps the first vertex, so that must be a corner and not the middle of an edge. */
function startAtCorner(ring) {
    const distances = ring.map(vertex => getDistance(ring[0], vertex));
    const index = distances.indexOf(distances.reduce((a, b) => Math.max(a, b)));
    return [...ring.slice(index), ...ring.slice(0, index)];
}

/**
 * The longest straight outer edges of a boundary, longest first: `{positions, lengthM, outwardDeg}`.
 * The field lies to the right of the two `[lon, lat]` positions.
 */
export function listEdges(boundary) {
    const plane = createPlane(getBoundsCenter(boundary));
    return boundary
        .map(([exterior]) => projectRing(exterior, plane, {isHole: false}))
        .map(ring =>
            simplifyOpenRing(startAtCorner(ring), STRAIGHTNESS_TOLERANCE_M)
        )
        .flatMap(ring => linkSegments(ring, {isClosed: true}))
        .filter(({length}) => length >= MINIMUM_BASELINE_M)
        .sort((a, b) => b.length - a.length)
        .slice(0, MAXIMUM_EDGE_COUNT)
        .map(({start, end, direction, length}) => ({
            positions: [start, end].map(plane.toPosition),
            lengthM: length,
            outwardDeg: (toHeadingDeg(direction) + 270) % 360
        }));
}
