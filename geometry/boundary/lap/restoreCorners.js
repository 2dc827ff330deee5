import {toUnits} from '../../coverage/units';
import {toRadians} from '../../ellipsoid';
import {
    getCrossProduct,
    getDirection,
    getDistance,
    getDotProduct,
    moveAlong,
    roundVertex,
    subtractVectors
} from '../../polygons/vectors';

/** A machine makes its turn within this distance of a vertex. */
const TURN_RADIUS = toUnits(15);
const MAXIMUM_SIDE_DEVIATION = toUnits(1.25);
const MINIMUM_TURN_COSINE = Math.cos(toRadians(140));
const MAXIMUM_TURN_COSINE = Math.cos(toRadians(50));
const MAXIMUM_BEND_COSINE = Math.cos(toRadians(30));

/**
 * Follows the ring from `centerIndex` by `step` (1 or -1) until it is `radius` away.
 *
 * @returns `{x, y, innerCount}` with the number of vertices passed, or null if the ring is too small
 */
function findExit(ring, centerIndex, step, radius) {
    const center = ring[centerIndex];
    let inner = center;
    for (let count = 1; count < ring.length; count += 1) {
        const outer = ring.at((centerIndex + step * count) % ring.length);
        if (getDistance(center, outer) >= radius) {
            const direction = getDirection(inner, outer);
            const toCenter = subtractVectors(center, inner);
            const distance =
                getDotProduct(direction, toCenter) +
                Math.sqrt(
                    radius ** 2 - getCrossProduct(direction, toCenter) ** 2
                );
            return {
                ...moveAlong(inner, direction, distance),
                innerCount: count - 1
            };
        }
        inner = outer;
    }
    return null;
}

/** The direction toward the turn of the side that ends at `exit`, or null unless it is straight. */
function findSideDirection(ring, centerIndex, step, exit) {
    const middle = findExit(ring, centerIndex, step, 2 * TURN_RADIUS);
    const far = findExit(ring, centerIndex, step, 3 * TURN_RADIUS);
    if (!far) {
        return null;
    }
    const direction = getDirection(far, exit);
    const deviation = getCrossProduct(direction, subtractVectors(middle, far));
    return Math.abs(deviation) <= MAXIMUM_SIDE_DEVIATION ? direction : null;
}

/** The intersection of the two straight sides around the vertex at `index`, or null. */
function findCorner(ring, index) {
    const center = ring[index];
    const before = findExit(ring, index, -1, TURN_RADIUS);
    const after = findExit(ring, index, 1, TURN_RADIUS);
    const isBent =
        before &&
        getDotProduct(
            getDirection(before, center),
            getDirection(center, after)
        ) < MAXIMUM_BEND_COSINE;
    const first = isBent && findSideDirection(ring, index, -1, before);
    const second = first && findSideDirection(ring, index, 1, after);
    if (!second) {
        return null;
    }
    const turnCosine = -getDotProduct(first, second);
    if (turnCosine < MINIMUM_TURN_COSINE || turnCosine > MAXIMUM_TURN_COSINE) {
        return null;
    }
    const tip = moveAlong(
        before,
        first,
        getCrossProduct(subtractVectors(after, before), second) /
            getCrossProduct(first, second)
    );
    const distance = getDistance(center, tip);
    return distance < TURN_RADIUS
        ? {index, center, before, tip, after, distance}
        : null;
}

/** Replaces each turn between two straight sides, rounded or with a reversal, by their corner. */
export function restoreCorners(ring) {
    const candidates = ring
        .map((_, index) => findCorner(ring, index))
        .filter(Boolean)
        .sort((a, b) => a.distance - b.distance);
    const replacements = ring.map(vertex => [vertex]);
    const centers = [];
    for (const {index, center, before, tip, after} of candidates) {
        if (
            centers.some(other => getDistance(other, center) < 2 * TURN_RADIUS)
        ) {
            continue;
        }
        centers.push(center);
        for (
            let step = -before.innerCount;
            step <= after.innerCount;
            step += 1
        ) {
            replacements[(index + step + ring.length) % ring.length] = [];
        }
        replacements[index] = [before, tip, after].map(roundVertex);
    }
    return replacements.flat();
}
