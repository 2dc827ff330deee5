import {getBoundsPaths, rectClip} from 'clipper2-ts';
import {toUnits} from '../coverage/units';
import {intersectRings, offsetRings, uniteRings} from '../polygons/clipping';
import {getRingArea, toBoxRing} from '../polygons/rings';
import {simplifyOpenRing} from '../simplify';
import {createBoundaryPlane} from './boundaryPlane';

const TOLERANCE = toUnits(0.25);
const MITER_LIMIT = 2;
const MAXIMUM_TILE_VERTEX_COUNT = 400;
const POSITIONS_PER_STEP = 1000;

const expandBox = ({left, top, right, bottom}, margin) => ({
    left: left - margin,
    top: top - margin,
    right: right + margin,
    bottom: bottom + margin
});

function splitBox(box) {
    const x = Math.round((box.left + box.right) / 2);
    const y = Math.round((box.top + box.bottom) / 2);
    return box.right - box.left > box.bottom - box.top
        ? [
              {...box, right: x},
              {...box, left: x}
          ]
        : [
              {...box, bottom: y},
              {...box, top: y}
          ];
}

const simplifyRings = rings =>
    uniteRings(rings.map(ring => simplifyOpenRing(ring, TOLERANCE)));

/** Exteriors counterclockwise and holes clockwise, without the holes too small to stay open. */
function* projectRings(polygons, toRing, radius) {
    const rings = [];
    for (const polygon of polygons) {
        for (const [ringIndex, positions] of polygon.entries()) {
            const ring = [];
            while (ring.length < positions.length) {
                const end = ring.length + POSITIONS_PER_STEP;
                ring.push(...toRing(positions.slice(ring.length, end)));
                yield 0;
            }
            const area = getRingArea(ring);
            const isExterior = ringIndex === 0;
            if (isExterior || Math.abs(area) > Math.PI * radius ** 2) {
                rings.push(area > 0 === isExterior ? ring : ring.reverse());
            }
        }
    }
    return rings;
}

/**
 * The morphological closing of `rings` within `box`. One offset of a whole job takes seconds, so the
 * box is halved until it holds few vertices. Yields progress from `start` to `start + share`.
 */
function* closeGaps(rings, box, {radius, start, share}) {
    // Nothing farther from the box affects the result inside it.
    const margin = Math.ceil(2 * MITER_LIMIT * radius);
    const nearbyRings = [];
    let vertexCount = 0;
    for (const ring of rings) {
        for (const piece of rectClip(expandBox(box, margin), [ring])) {
            nearbyRings.push(piece);
            vertexCount += piece.length;
        }
        yield start;
    }
    const size = Math.max(box.right - box.left, box.bottom - box.top);
    if (vertexCount <= MAXIMUM_TILE_VERTEX_COUNT || size <= margin) {
        const simplifiedRings = simplifyRings(nearbyRings);
        yield start;
        const grownRings = offsetRings(simplifiedRings, radius, MITER_LIMIT);
        yield start;
        return intersectRings(offsetRings(grownRings, -radius, MITER_LIMIT), [
            toBoxRing(box)
        ]);
    }
    const closedRings = [];
    for (const [index, half] of splitBox(box).entries()) {
        const options = {
            radius,
            start: start + (index * share) / 2,
            share: share / 2
        };
        closedRings.push(...(yield* closeGaps(nearbyRings, half, options)));
    }
    yield start + share;
    return uniteRings(closedRings);
}

/**
 * A generator for `runSteps` that returns the boundary of covered ground, given as MultiPolygon
 * coordinates. Gaps and holes narrower than `gapM` are closed; wider ones stay.
 */
export function* buildCoverageBoundary(polygons, gapM) {
    if (polygons.length === 0) {
        return [];
    }
    const radius = toUnits(gapM / 2);
    const {toRing, toBoundary} = createBoundaryPlane(polygons);
    const rings = yield* projectRings(polygons, toRing, radius);
    const closedRings = yield* closeGaps(rings, getBoundsPaths(rings), {
        radius,
        start: 0,
        share: 1
    });
    yield 1;
    return toBoundary(
        simplifyRings(closedRings).filter(
            ring => Math.abs(getRingArea(ring)) > radius ** 2
        )
    );
}
