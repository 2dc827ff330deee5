// Rings are open arrays of integer {x, y}: exteriors counterclockwise, holes clockwise.
import {
    Clipper64,
    ClipType,
    EndType,
    FillRule,
    inflatePaths,
    JoinType
} from 'clipper2-ts';

function executeClipping(clipType, subjectRings, clipRings) {
    const clipper = new Clipper64();
    const solution = [];
    clipper.preserveCollinear = false;
    clipper.addSubject(subjectRings);
    clipper.addClip(clipRings);
    if (!clipper.execute(clipType, FillRule.Positive, solution)) {
        throw new Error(
            `Clipping failed: clipType ${clipType}, ${subjectRings.length} subject rings`
        );
    }
    return solution;
}

export const uniteRings = rings => executeClipping(ClipType.Union, rings, []);

export function subtractRings(rings, removedRings) {
    return rings.length === 0
        ? []
        : executeClipping(ClipType.Difference, rings, removedRings);
}

export function intersectRings(rings, otherRings) {
    return rings.length === 0 || otherRings.length === 0
        ? []
        : executeClipping(ClipType.Intersection, rings, otherRings);
}

/** The rectangles along `vertices`, joined by the triangle outside each joint, with flat ends. */
export function bufferLine(vertices, halfWidth) {
    return inflatePaths([vertices], halfWidth, JoinType.Bevel, EndType.Butt);
}

/**
 * Moves the edges outward by `distance`, or inward if it is negative. A corner stays sharp while its
 * tip moves at most `miterLimit` times as far.
 */
export const offsetRings = (rings, distance, miterLimit) =>
    inflatePaths(rings, distance, JoinType.Miter, EndType.Polygon, miterLimit);

export function shrinkRing(ring, distance) {
    return inflatePaths([ring], -distance, JoinType.Miter, EndType.Polygon);
}
