import {EndType, inflatePaths, JoinType} from 'clipper2-ts';

import {
    createBoundaryPlane,
    getBoundsCenter
} from '../../geometry/boundary/boundaryPlane';
import {toUnits, UNITS_PER_METER} from '../../geometry/coverage/units';
import {nestRings} from '../../geometry/polygons/nesting';
import {getRingArea} from '../../geometry/polygons/rings';
import {runStepsSync} from '../../utils/runSteps';
import {generateDrive} from './generateDrive';

// Distances from the boundary, in widths. Detours lie just outside the lap, so
// that no route starts on one of their edges.
const DETOUR_INSET = 0.49;
const LAP_INSET = 0.5;
const PASS_END_INSET = 0.9;
const PASS_SPACING = 0.99;
const MITER_LIMIT = 2;
const ARC_TOLERANCE = toUnits(0.1);

const getDistance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

const getPathLength = path =>
    path
        .slice(1)
        .reduce(
            (sum, vertex, index) => sum + getDistance(path[index], vertex),
            0
        );

const insetRings = (rings, distance) =>
    inflatePaths(
        rings,
        -distance,
        JoinType.Round,
        EndType.Polygon,
        MITER_LIMIT,
        ARC_TOLERANCE
    );

const rotateRing = (ring, index) => [
    ...ring.slice(index),
    ...ring.slice(0, index)
];

/** Where the segment from `start` to `end` crosses `rings`, in order along it. */
function findCrossings(start, end, rings) {
    const [dx, dy] = [end.x - start.x, end.y - start.y];
    const getSide = ({x, y}) => dx * (y - start.y) - dy * (x - start.x);
    return rings
        .flatMap(ring =>
            ring.flatMap((from, edgeIndex) => {
                const to = ring[(edgeIndex + 1) % ring.length];
                if (getSide(from) > 0 === getSide(to) > 0) {
                    return [];
                }
                const share = getSide(from) / (getSide(from) - getSide(to));
                const x = from.x + share * (to.x - from.x);
                const y = from.y + share * (to.y - from.y);
                const ratio =
                    ((x - start.x) * dx + (y - start.y) * dy) /
                    (dx * dx + dy * dy);
                return {x, y, ratio, ring, edgeIndex};
            })
        )
        .filter(({ratio}) => ratio >= 0 && ratio <= 1)
        .sort((a, b) => a.ratio - b.ratio);
}

/** The shorter way along a ring between two of its crossings. */
function followRing(entry, exit) {
    const {ring} = entry;
    const vertices = rotateRing(ring, entry.edgeIndex + 1);
    const count =
        (exit.edgeIndex - entry.edgeIndex + ring.length) % ring.length;
    const forward = [entry, ...vertices.slice(0, count), exit];
    const backward = [entry, ...vertices.slice(count).reverse(), exit];
    return getPathLength(forward) <= getPathLength(backward)
        ? forward
        : backward;
}

/**
 * The vertices between `start` and `end` that lead round holes and inside corners.
 * One of `unlappedHoles` first gets a whole lap, and is deleted from that set.
 */
function buildDetour(start, end, {rings, unlappedHoles}) {
    const crossings = findCrossings(start, end, rings);
    const vertices = [];
    for (let index = 0; index < crossings.length; index++) {
        const entry = crossings[index];
        index = crossings.findLastIndex(({ring}) => ring === entry.ring);
        if (unlappedHoles.delete(entry.ring)) {
            vertices.push(
                entry,
                ...rotateRing(entry.ring, entry.edgeIndex + 1)
            );
        }
        vertices.push(...followRing(entry, crossings[index]));
    }
    return vertices;
}

/** The ends of alternating north and south passes over `rings`, which are inset to the pass ends. */
function buildPassEnds(rings, width) {
    const xs = rings.flat().map(({x}) => x);
    const ys = rings.flat().map(({y}) => y);
    const [south, north] = [Math.min(...ys) - 1, Math.max(...ys) + 1];
    const west = Math.min(...xs);
    const span = Math.max(...xs) - west;
    const passCount = Math.ceil(span / (PASS_SPACING * width));

    return Array.from({length: passCount}, (_, index) => {
        const x = west + ((index + 0.5) * span) / passCount;
        const crossings = findCrossings({x, y: south}, {x, y: north}, rings);
        const ends = [crossings[0], crossings.at(-1)];
        return index % 2 === 0 ? ends : ends.reverse();
    }).flat();
}

/**
 * The fixes of a drive over a whole boundary: for each part, a lap along its
 * edge, then parallel passes that lead round its holes. None if the width does not fit.
 * The other options are those of `generateDrive`.
 */
export function generateBoundaryDrive({boundary, widthM, ...options}) {
    const width = toUnits(widthM);
    const {toRing} = createBoundaryPlane(boundary);
    const fieldRings = boundary.flatMap(polygon =>
        polygon.map((positions, index) => {
            const ring = toRing(positions);
            return getRingArea(ring) > 0 === (index === 0)
                ? ring
                : ring.reverse();
        })
    );
    const detourRings = insetRings(fieldRings, DETOUR_INSET * width);
    const obstacles = {
        rings: detourRings,
        unlappedHoles: new Set(
            detourRings.filter(ring => getRingArea(ring) < 0)
        )
    };
    const path = [];

    function driveTo(vertex) {
        if (path.length > 0) {
            path.push(...buildDetour(path.at(-1), vertex, obstacles));
        }
        path.push(vertex);
    }

    function driveLap(ring) {
        const distances = ring.map(vertex =>
            path.length > 0
                ? getDistance(path.at(-1), vertex)
                : vertex.x + vertex.y
        );
        const lap = rotateRing(ring, distances.indexOf(Math.min(...distances)));
        driveTo(lap[0]);
        path.push(...lap.slice(1), lap[0]);
    }

    const listParts = rings => runStepsSync(nestRings(rings));
    for (const part of listParts(insetRings(fieldRings, LAP_INSET * width))) {
        driveLap(part[0]);
        listParts(insetRings(part, (PASS_END_INSET - LAP_INSET) * width))
            .flatMap(rings => buildPassEnds(rings, width))
            .forEach(driveTo);
    }
    if (path.length === 0) {
        return [];
    }
    return generateDrive(
        path.map(({x, y}) => ({
            x: x / UNITS_PER_METER,
            y: y / UNITS_PER_METER
        })),
        {...options, origin: getBoundsCenter(boundary)}
    );
}
