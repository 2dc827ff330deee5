import {FillRule, union} from 'clipper2-ts';
import {toSquareMeters} from '../coverage/units';
import {subtractRings, uniteRings} from '../polygons/clipping';
import {getArea, getRingArea} from '../polygons/rings';
import {createBoundaryPlane} from './boundaryPlane';

const MINIMUM_RING_AREA_M2 = 0.01;
const MINIMUM_BOUNDARY_AREA_M2 = 1;

/** All the ground that a ring encloses, in either direction and however often. */
export const fillRing = ring => union([ring], FillRule.NonZero);

/** The boundary of rings on `plane` that do not cross, without rings below the minimum area; empty when it has no area. */
export function toValidBoundary(rings, plane) {
    if (toSquareMeters(getArea(rings)) < MINIMUM_BOUNDARY_AREA_M2) {
        return [];
    }
    return plane.toBoundary(
        rings.filter(
            ring =>
                toSquareMeters(Math.abs(getRingArea(ring))) >=
                MINIMUM_RING_AREA_M2
        )
    );
}

/**
 * Makes a valid boundary of MultiPolygon coordinates whose rings may be open,
 * repeat positions, run either way, or cross themselves and each other.
 * Overlapping parts merge, and a hole that reaches the edge becomes a notch.
 *
 * @returns {Array} parts, the largest first; empty when no area is enclosed
 */
export function repairBoundary(polygons) {
    if (polygons.flat().every(ring => ring.length === 0)) {
        return [];
    }
    const plane = createBoundaryPlane(polygons);
    const parts = polygons.map(polygon => {
        const [exterior = [], ...holes] = polygon
            .map(plane.toRing)
            .map(fillRing);
        return holes.length > 0
            ? subtractRings(exterior, holes.flat())
            : exterior;
    });
    const rings = parts.length > 1 ? uniteRings(parts.flat()) : parts[0];
    return toValidBoundary(rings, plane);
}
