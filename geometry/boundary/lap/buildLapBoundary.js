import {toUnits} from '../../coverage/units';
import {offsetRings, uniteRings} from '../../polygons/clipping';
import {getRingArea, toExterior} from '../../polygons/rings';
import {simplifyOpenRing} from '../../simplify';
import {createBoundaryPlane} from '../boundaryPlane';
import {restoreCorners} from './restoreCorners';

const TRACK_TOLERANCE = toUnits(0.2);
const EDGE_TOLERANCE = toUnits(0.05);
/** Ground between tracks that are less than twice this apart was driven there and back. */
const SPUR_HALF_WIDTH = toUnits(2);
const MITER_LIMIT = 3;

/**
 * A generator for `runSteps` that returns the boundary `offsetM` to the `side` ('left' or 'right') of
 * a lap of `[lon, lat]` positions, closed by a straight line; `[]` if it encloses nothing.
 *
 * The enclosed ground is offset, not each position, so the side stays right through a reversal.
 */
export function* buildLapBoundary(positions, {side, offsetM}) {
    if (positions.length < 3) {
        return [];
    }
    const {toRing, toBoundary} = createBoundaryPlane(positions);
    const vertices = toRing(positions);
    yield;
    const track = simplifyOpenRing(vertices, TRACK_TOLERANCE);
    const outerSide = getRingArea(track) > 0 ? 'right' : 'left';
    const offset = toUnits(side === outerSide ? offsetM : -offsetM);

    // A loop against the lap's direction has a negative winding number, and is dropped.
    let rings = uniteRings([toExterior(track)]);
    yield;
    // Shrinking removes the spurs that lead out, and growing those that lead in.
    rings = offsetRings(rings, -SPUR_HALF_WIDTH, MITER_LIMIT);
    yield;
    rings = offsetRings(rings, 2 * SPUR_HALF_WIDTH, MITER_LIMIT);
    yield;
    rings = rings.map(restoreCorners);
    yield;
    rings = offsetRings(rings, offset - SPUR_HALF_WIDTH, MITER_LIMIT);
    yield;
    return toBoundary(
        rings
            .map(ring => simplifyOpenRing(ring, EDGE_TOLERANCE))
            .filter(ring => ring.length >= 3)
    );
}
