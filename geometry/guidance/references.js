import {getBoundsCenter} from '../boundary/boundaryPlane';
import {getRingArea} from '../polygons/rings';
import {linkSegments} from '../polygons/segmentIndex';
import {
    getCrossProduct,
    getDirection,
    getLength,
    getLineLength,
    getPositionAlongLine,
    moveAlong,
    subtractVectors
} from '../polygons/vectors';
import {toLatLon} from '../positions';
import {createProjection} from '../projection';
import {simplifyVertices} from '../simplify';
import {clipPath} from './clipPath';
import {buildPolylineReference} from './polylineReference';

/**
 * @typedef {object} Reference The shape from which a line's parallels are measured, in meters on a plane.
 * @property {Function} locatePoint `(point, {previous, marginM}) => Location`. The part of the shape
 *     that gave the `previous` Location is retained until another is nearer by `marginM`.
 * @property {Function} buildParallel `(offsetM, {circle, isVisible, location})`: steps that return its pieces
 * @property {number} maximumOffsetM no parallel lies farther to the right
 */

/**
 * @typedef {object} Location
 * @property {number} acrossM positive to the right of the shape
 * @property {{x: number, y: number}} tangent the direction of the parallel through the point
 * @property {boolean} isBeyondEnd
 * @property {boolean} [isRetained] another part of the shape is nearer
 */

const EXTENSION_M = 20000;
// A curve is extended along the chord of this much of its end.
const END_CHORD_M = 15;
const BOUNDARY_TOLERANCE_M = 0.05;
const CIRCLE_TOLERANCE_M = 0.03;
const VERTICES_PER_STEP = 1000;

/** The plane around `origin`, for `[lon, lat]` positions. */
export function createPlane(origin) {
    const {projectPosition, unprojectPoint} = createProjection(origin);
    return {
        projectPosition,
        unprojectPoint,
        toVertex: ([lon, lat]) => projectPosition({lat, lon}),
        toPosition(vertex) {
            const {lat, lon} = unprojectPoint(vertex);
            return [lon, lat];
        }
    };
}

/** The distance along the ray to the first edge of `vertices` that it crosses. */
export function findCrossingDistance(origin, direction, vertices) {
    let nearestM = Infinity;
    for (let index = 1; index < vertices.length; index += 1) {
        const offset = subtractVectors(vertices[index - 1], origin);
        const edge = subtractVectors(vertices[index], vertices[index - 1]);
        const determinant = getCrossProduct(direction, edge);
        const distanceM = getCrossProduct(offset, edge) / determinant;
        const edgeRatio = getCrossProduct(offset, direction) / determinant;
        if (distanceM > 0 && edgeRatio >= 0 && edgeRatio <= 1) {
            nearestM = Math.min(nearestM, distanceM);
        }
    }
    return nearestM;
}

/** Extends the start of a path. An extension that would cross the path ends halfway there. */
function extendStart(vertices) {
    const chordM = Math.min(END_CHORD_M, getLineLength(vertices.slice(0, 50)));
    const [start] = vertices;
    const direction = getDirection(
        getPositionAlongLine(vertices, chordM),
        start
    );
    // The last edge of a straight path lies on the ray's line, where the test is ill-conditioned.
    const crossingM =
        vertices.length > 3
            ? findCrossingDistance(start, direction, vertices.slice(1))
            : Infinity;
    const lengthM = Math.min(EXTENSION_M, crossingM / 2);
    return [moveAlong(start, direction, lengthM), ...vertices];
}

function buildPathReference(vertices) {
    const extendedVertices = extendStart(
        extendStart(vertices).reverse()
    ).reverse();
    return buildPolylineReference([linkSegments(extendedVertices)]);
}

/** A clockwise circle around the plane's origin. */
function createCircleReference(radiusM) {
    function locatePoint(point) {
        const angleRad = Math.atan2(point.y, point.x);
        return {
            acrossM: radiusM - getLength(point),
            tangent: {x: Math.sin(angleRad), y: -Math.cos(angleRad)},
            isBeyondEnd: false
        };
    }

    function buildParallel(offsetM, {circle, isVisible}) {
        const passRadiusM = radiusM - offsetM;
        const stepCount = Math.ceil(
            Math.PI * Math.sqrt(passRadiusM / (2 * CIRCLE_TOLERANCE_M))
        );
        const vertices = Array.from({length: stepCount + 1}, (_, index) => ({
            x: passRadiusM * Math.sin((2 * Math.PI * index) / stepCount),
            y: passRadiusM * Math.cos((2 * Math.PI * index) / stepCount)
        }));
        return clipPath(vertices, circle, isVisible);
    }

    return {locatePoint, buildParallel, maximumOffsetM: radiusM};
}

/** An open ring on `plane` that has the field to its right. */
export function projectRing(positions, plane, {isHole}) {
    const ring = positions.slice(0, -1).map(plane.toVertex);
    const isClockwise = getRingArea(ring) < 0;
    return isClockwise === isHole ? ring.reverse() : ring;
}

function* simplifyRing(ring) {
    const closedRing = [...ring, ring[0]];
    const vertices = [];
    for (let start = 0; start < ring.length; start += VERTICES_PER_STEP) {
        const run = closedRing.slice(start, start + VERTICES_PER_STEP + 1);
        vertices.push(
            ...simplifyVertices(run, BOUNDARY_TOLERANCE_M).slice(0, -1)
        );
        yield;
    }
    return vertices;
}

function* buildBoundaryReference(boundary, plane) {
    const paths = [];
    for (const polygon of boundary) {
        for (const [index, positions] of polygon.entries()) {
            const ring = projectRing(positions, plane, {isHole: index > 0});
            yield;
            const vertices = yield* simplifyRing(ring);
            if (vertices.length >= 3) {
                paths.push(linkSegments(vertices, {isClosed: true}));
            }
        }
    }
    return yield* buildPolylineReference(paths);
}

/** Steps that return the Reference of a GuidanceLine, with its `plane`. Boundary laps need the `boundary`. */
export function* buildReference({kind, positions}, boundary) {
    if (kind === 'boundary') {
        const plane = createPlane(getBoundsCenter(boundary));
        yield;
        return {...(yield* buildBoundaryReference(boundary, plane)), plane};
    }
    const plane = createPlane(toLatLon(positions[0]));
    const vertices = positions.map(plane.toVertex);
    yield;
    return kind === 'circle'
        ? {...createCircleReference(getLength(vertices[1])), plane}
        : {...(yield* buildPathReference(vertices)), plane};
}
