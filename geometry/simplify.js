import {ramerDouglasPeuckerD} from 'clipper2-ts';

import {getDistance} from './polygons/vectors';

const TOLERANCE_PX = 0.2;
// Simplification is quadratic at worst, so long rings go through it in parts.
const MAXIMUM_RUN_LENGTH = 256;

function findFarthestIndex(vertices, startIndex) {
    const endIndex = Math.min(startIndex + MAXIMUM_RUN_LENGTH, vertices.length);
    let farthestIndex = startIndex + 1;
    let farthestDistance = 0;
    for (let index = startIndex + 1; index < endIndex; index += 1) {
        const distance = getDistance(vertices[startIndex], vertices[index]);
        if (distance > farthestDistance) {
            farthestIndex = index;
            farthestDistance = distance;
        }
    }
    return farthestIndex;
}

/**
 * Drops the `{x, y}` vertices within `tolerance` of the line: by default, in
 * pixels, those that no display or print would show.
 *
 * Each run ends at the vertex farthest from its start. Clipper2 measures from
 * the unbounded line through a run's ends, so it would otherwise drop a corner
 * of a closed ring and the tips of a thin strip.
 */
export function simplifyVertices(vertices, tolerance = TOLERANCE_PX) {
    const simplified = vertices.slice(0, 1);
    let startIndex = 0;
    while (startIndex < vertices.length - 1) {
        const endIndex = findFarthestIndex(vertices, startIndex);
        const run = vertices.slice(startIndex, endIndex + 1);
        simplified.push(...ramerDouglasPeuckerD(run, tolerance).slice(1));
        startIndex = endIndex;
    }
    return simplified;
}

/** The same for an open ring. */
export const simplifyOpenRing = (ring, tolerance) =>
    simplifyVertices([...ring, ring[0]], tolerance).slice(0, -1);
