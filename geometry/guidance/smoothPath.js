import {
    addScaled,
    getCrossProduct,
    getDirection,
    getDistance,
    getDotProduct,
    interpolateVectors,
    subtractVectors,
    ZERO
} from '../polygons/vectors';

const SAMPLE_SPACING_M = 2;
// Over a shorter chord, jitter decides which way is ahead.
const DIRECTION_BASELINE_M = 8;

/**
 * Drops the vertices of backing up, and of driving the same ground again. A reversal
 * longer than the path before it is the pass itself: the result then starts at the reversal.
 */
export function removeBacktracking(vertices) {
    const kept = vertices.slice(0, 1);
    let baseIndex = 0;
    let keptLengthM = 0;
    for (const vertex of vertices.slice(1)) {
        const last = kept.at(-1);
        while (
            baseIndex < kept.length - 2 &&
            getDistance(kept[baseIndex + 1], last) >= DIRECTION_BASELINE_M
        ) {
            baseIndex += 1;
        }
        const chord = subtractVectors(last, kept[baseIndex]);
        const isAhead =
            getDistance(kept[baseIndex], last) < DIRECTION_BASELINE_M ||
            getDotProduct(chord, subtractVectors(vertex, last)) > 0;
        const stepM = getDistance(last, vertex);
        if (!isAhead && stepM > keptLengthM) {
            return removeBacktracking(vertices.slice(vertices.indexOf(last)));
        }
        if (isAhead && stepM > 0) {
            kept.push(vertex);
            keptLengthM += stepM;
        }
    }
    return kept;
}

function resamplePath(vertices) {
    const points = [];
    let nextM = 0;
    for (let index = 1; index < vertices.length; index += 1) {
        const [start, end] = [vertices[index - 1], vertices[index]];
        const lengthM = getDistance(start, end);
        for (; nextM < lengthM; nextM += SAMPLE_SPACING_M) {
            points.push(interpolateVectors(start, end, nextM / lengthM));
        }
        nextM -= lengthM;
    }
    return points;
}

/** The value and the direction, at `index`, of the weighted least-squares parabola through the points around it. */
function fitParabola(points, index, radiusCount) {
    const moments = [0, 0, 0, 0, 0];
    const sums = [ZERO, ZERO, ZERO];
    const lastIndex = Math.min(points.length - 1, index + radiusCount);
    for (let i = Math.max(0, index - radiusCount); i <= lastIndex; i += 1) {
        const ratio = (i - index) / (radiusCount + 1);
        let term = 1 - ratio * ratio;
        for (let power = 0; power < moments.length; power += 1) {
            moments[power] += term;
            if (power < sums.length) {
                sums[power] = addScaled(sums[power], points[i], term);
            }
            term *= ratio;
        }
    }
    // The first two rows of the adjugate of the normal equations' matrix.
    const [m0, m1, m2, m3, m4] = moments;
    const valueRow = [m2 * m4 - m3 * m3, m2 * m3 - m1 * m4, m1 * m3 - m2 * m2];
    const slopeRow = [valueRow[1], m0 * m4 - m2 * m2, m1 * m2 - m0 * m3];
    const determinant = m0 * valueRow[0] + m1 * valueRow[1] + m2 * valueRow[2];
    const solveRow = row =>
        sums.reduce(
            (total, sum, power) =>
                addScaled(total, sum, row[power] / determinant),
            ZERO
        );
    return {
        point: solveRow(valueRow),
        tangent: getDirection(ZERO, solveRow(slopeRow))
    };
}

/**
 * Steps that smooth a path over `radiusM` to each side. A parabola keeps the
 * radius of a bend, which an average would shrink. Returns evenly spaced `poses`,
 * each `{point, tangent}`, and `noiseM`, the root mean square of what it removed sideways.
 */
export function* smoothPath(vertices, radiusM) {
    const points = resamplePath(vertices);
    const radiusCount = Math.round(radiusM / SAMPLE_SPACING_M);
    const poses = [];
    let squaredSum = 0;
    for (const [index, point] of points.entries()) {
        const pose = fitParabola(points, index, radiusCount);
        squaredSum +=
            getCrossProduct(pose.tangent, subtractVectors(point, pose.point)) **
            2;
        poses.push(pose);
        yield;
    }
    return {poses, noiseM: Math.sqrt(squaredSum / points.length)};
}
