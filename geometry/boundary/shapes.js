// A boundary that is being edited is a list of shapes, `{isHole, positions}` with an open ring of
// [lon, lat]. Each shape adds to, or cuts out of, the shapes before it.
import {clampNumber} from '../../utils/clampNumber';
import {toRadians, wrapDegrees} from '../ellipsoid';
import {getMetersPerPixel, TILE_SIZE_PX} from '../mercator';
import {subtractRings, uniteRings} from '../polygons/clipping';
import {getDistance, interpolateVectors} from '../polygons/vectors';
import {createBoundaryPlane} from './boundaryPlane';
import {fillRing, toValidBoundary} from './repairBoundary';

const METERS_PER_DEGREE = (getMetersPerPixel(0, 0) * TILE_SIZE_PX) / 360;
const ORIGIN = {x: 0, y: 0};

/** With `isCutOut`, the shapes cut the boundary's ground out of earlier shapes. */
export const convertToShapes = (boundary, {isCutOut = false} = {}) =>
    boundary.flatMap(polygon =>
        (isCutOut ? polygon.slice(0, 1) : polygon).map((ring, ringIndex) => ({
            isHole: isCutOut || ringIndex > 0,
            positions: ring.slice(0, -1)
        }))
    );

/** The valid boundary of shapes that may cross themselves and each other; `[]` without an area. */
export function combineShapes(shapes) {
    const areaShapes = shapes.filter(({positions}) => positions.length >= 3);
    if (areaShapes.length === 0) {
        return [];
    }
    const plane = createBoundaryPlane(areaShapes.map(shape => shape.positions));
    let rings = [];
    let pendingRings = [];
    areaShapes.forEach(({isHole, positions}, index) => {
        pendingRings.push(...fillRing(plane.toRing(positions)));
        // Consecutive shapes of one kind take one clipping operation.
        if (areaShapes[index + 1]?.isHole !== isHole) {
            rings = isHole
                ? subtractRings(rings, pendingRings)
                : uniteRings([...rings, ...pendingRings]);
            pendingRings = [];
        }
    });
    return toValidBoundary(rings, plane);
}

/** Meters from `center` on a sphere, which is exact enough to compare distances, and quick. */
function createLocalProjection(center) {
    const metersPerLonDegree =
        METERS_PER_DEGREE * Math.cos(toRadians(center.lat));
    return ([lon, lat]) => ({
        x: wrapDegrees(lon - center.lon) * metersPerLonDegree,
        y: (lat - center.lat) * METERS_PER_DEGREE
    });
}

/**
 * Up to `limit` of the `{shapeIndex, vertexIndex, position, distanceM}` within `radiusM` of `center`,
 * the nearest first, without those that lie within `spacingM` of a nearer one.
 */
export function listNearbyVertices(shapes, center, {radiusM, spacingM, limit}) {
    const projectPosition = createLocalProjection(center);
    const candidates = [];
    shapes.forEach(({positions}, shapeIndex) =>
        positions.forEach((position, vertexIndex) => {
            const offset = projectPosition(position);
            const distanceM = getDistance(ORIGIN, offset);
            if (distanceM <= radiusM) {
                candidates.push({
                    shapeIndex,
                    vertexIndex,
                    position,
                    offset,
                    distanceM
                });
            }
        })
    );
    const vertices = [];
    for (const candidate of candidates.sort(
        (a, b) => a.distanceM - b.distanceM
    )) {
        if (vertices.length === limit) {
            break;
        }
        // From the end, where a vertex that is too near is found soonest.
        if (
            !vertices.findLast(
                ({offset}) => getDistance(offset, candidate.offset) < spacingM
            )
        ) {
            vertices.push(candidate);
        }
    }
    return vertices;
}

/** Where a vertex at `center` goes to join the nearest edge: `{shapeIndex, vertexIndex}`, or null. */
export function findInsertionIndex(shapes, center) {
    const projectPosition = createLocalProjection(center);
    let nearest = null;
    let nearestScore = Infinity;
    shapes.forEach(({positions}, shapeIndex) =>
        positions.map(projectPosition).forEach((end, vertexIndex, ring) => {
            const start = ring.at(vertexIndex - 1);
            const length = getDistance(start, end);
            const along =
                (start.x * (start.x - end.x) + start.y * (start.y - end.y)) /
                length;
            // Beyond a corner both edges are equally near, so each is taken to end 1 cm short.
            const ratio = clampNumber(along, 0.01, length - 0.01) / length;
            const score = getDistance(
                ORIGIN,
                interpolateVectors(start, end, ratio)
            );
            if (score < nearestScore) {
                nearest = {shapeIndex, vertexIndex};
                nearestScore = score;
            }
        })
    );
    return nearest;
}
