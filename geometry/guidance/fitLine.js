import {ApplicationError} from '../../utils/ApplicationError';
import {clampNumber} from '../../utils/clampNumber';
import {sumNumbers} from '../../utils/sumNumbers';
import {toRadians} from '../ellipsoid';
import {getDistanceM} from '../measure';
import {
    addScaled,
    getCrossProduct,
    getDirection,
    getDistance,
    getDotProduct,
    getLeftNormal,
    getLength,
    getLineLength,
    moveAlong,
    scaleVector,
    subtractVectors,
    ZERO
} from '../polygons/vectors';
import {toPosition} from '../positions';
import {simplifyVertices} from '../simplify';
import {offsetStraightLine} from './firstPass';
import {createPlane, findCrossingDistance} from './references';
import {removeBacktracking, smoothPath} from './smoothPath';

/** Over a shorter baseline, GPS error turns the line by several degrees. */
export const MINIMUM_BASELINE_M = 30;
const ASSUMED_ACCURACY_M = 3;

// A curve is smoothed over this distance to each side, by the reported accuracy.
const SMOOTHING_ACCURACIES = 8;
const MINIMUM_SMOOTHING_M = 10;
const MAXIMUM_SMOOTHING_M = 30;
const MAXIMUM_CURVE_NOISE_M = 1.2;
const CURVE_TOLERANCE_M = 0.02;

const MINIMUM_ARC_RAD = toRadians(40);
const MAXIMUM_RADIUS_M = 2000;
const MAXIMUM_RADIUS_ERROR_M = 3.5;
const MINIMUM_ROUNDNESS_TOLERANCE_M = 1.5;
// The share of the reported accuracy that bends a track; the rest only moves it.
const BENDING_ERROR_ACCURACIES = 0.25;

const getMean = values => sumNumbers(values) / values.length;
const getMeanAccuracyM = samples =>
    getMean(samples.map(({accuracyM}) => accuracyM ?? ASSUMED_ACCURACY_M));

function requireBaseline(lengthM) {
    if (lengthM < MINIMUM_BASELINE_M) {
        throw new ApplicationError(
            'baselineTooShort',
            `The drive is ${lengthM} m long; the minimum is ${MINIMUM_BASELINE_M} m`
        );
    }
}

function fitStraightLine(samples, sideOffsetM) {
    const ends = [samples[0], samples.at(-1)];
    requireBaseline(getDistanceM(...ends));
    return offsetStraightLine(ends.map(toPosition), sideOffsetM);
}

function* requireNoCrossing(vertices) {
    for (let index = 3; index < vertices.length; index += 1) {
        const [start, end] = vertices.slice(index - 1, index + 1);
        const crossingM = findCrossingDistance(
            start,
            getDirection(start, end),
            vertices.slice(0, index - 1)
        );
        if (crossingM <= getDistance(start, end)) {
            throw new ApplicationError(
                'curveCrossesItself',
                `Edge ${index} of the curve crosses an earlier edge`
            );
        }
        yield;
    }
}

function* fitCurve(samples, sideOffsetM) {
    const plane = createPlane(samples[0]);
    const drivenVertices = removeBacktracking(
        samples.map(plane.projectPosition)
    );
    requireBaseline(getLineLength(drivenVertices));
    const radiusM = clampNumber(
        SMOOTHING_ACCURACIES * getMeanAccuracyM(samples),
        MINIMUM_SMOOTHING_M,
        MAXIMUM_SMOOTHING_M
    );
    const {poses, noiseM} = yield* smoothPath(drivenVertices, radiusM);
    if (noiseM > MAXIMUM_CURVE_NOISE_M) {
        throw new ApplicationError(
            'curveTooNoisy',
            `The positions scatter by ${noiseM} m; the limit is ${MAXIMUM_CURVE_NOISE_M} m`
        );
    }
    const implementVertices = poses.map(({point, tangent}) =>
        moveAlong(point, getLeftNormal(tangent), -sideOffsetM)
    );
    const vertices = simplifyVertices(
        removeBacktracking(implementVertices),
        CURVE_TOLERANCE_M
    );
    yield* requireNoCrossing(vertices);
    return vertices.map(plane.toPosition);
}

/** The center of the algebraic least-squares circle; not finite for collinear points. */
function findCenter(points) {
    const mean = scaleVector(
        points.reduce((sum, point) => addScaled(sum, point), ZERO),
        1 / points.length
    );
    const offsets = points.map(point => subtractVectors(point, mean));
    const xx = getMean(offsets.map(({x}) => x * x));
    const xy = getMean(offsets.map(({x, y}) => x * y));
    const yy = getMean(offsets.map(({y}) => y * y));
    const xr = getMean(offsets.map(({x, y}) => x * (x * x + y * y)));
    const yr = getMean(offsets.map(({x, y}) => y * (x * x + y * y)));
    return addScaled(
        mean,
        {x: xr * yy - yr * xy, y: yr * xx - xr * xy},
        0.5 / (xx * yy - xy * xy)
    );
}

/** Positive counterclockwise. */
const getSweptAngleRad = radials =>
    radials
        .slice(1)
        .reduce(
            (sum, radial, index) =>
                sum +
                Math.atan2(
                    getCrossProduct(radials[index], radial),
                    getDotProduct(radials[index], radial)
                ),
            0
        );

function fitCircle(samples, sideOffsetM) {
    const plane = createPlane(samples[0]);
    const points = samples.map(plane.projectPosition);
    requireBaseline(getLineLength(points));
    const center = findCenter(points);
    const radials = points.map(point => subtractVectors(point, center));
    const radiusM = getMean(radials.map(getLength));
    const scatterM = Math.sqrt(
        getMean(radials.map(radial => (getLength(radial) - radiusM) ** 2))
    );
    const accuracyM = getMeanAccuracyM(samples);
    if (scatterM > Math.max(MINIMUM_ROUNDNESS_TOLERANCE_M, accuracyM)) {
        throw new ApplicationError(
            'arcNotRound',
            `The positions lie ${scatterM} m from a circle of radius ${radiusM} m`
        );
    }
    const sweptRad = getSweptAngleRad(radials);
    const arcRad = Math.min(Math.abs(sweptRad), 2 * Math.PI);
    // An error in the arc's height changes the radius by this much.
    const radiusErrorM =
        Math.max(scatterM, BENDING_ERROR_ACCURACIES * accuracyM) /
        (1 - Math.cos(arcRad / 2));
    const isDetermined =
        arcRad >= MINIMUM_ARC_RAD &&
        radiusM <= MAXIMUM_RADIUS_M &&
        radiusErrorM <= MAXIMUM_RADIUS_ERROR_M;
    if (!isDetermined) {
        throw new ApplicationError(
            'arcTooShort',
            `An arc of ${arcRad} rad gives a radius of ${radiusM} ± ${radiusErrorM} m`
        );
    }
    const passRadiusM = radiusM + Math.sign(sweptRad) * sideOffsetM;
    return [
        center,
        moveAlong(center, getDirection(center, points[0]), passRadiusM)
    ].map(plane.toPosition);
}

/**
 * Steps that return the `positions` of the line that an implement `sideOffsetM`
 * to the right has driven, from the antenna's `{lat, lon, accuracyM}` samples.
 *
 * @param {'straight'|'curve'|'circle'} kind
 * @throws {ApplicationError} 'baselineTooShort', 'curveTooNoisy',
 *     'curveCrossesItself', 'arcNotRound' or 'arcTooShort'
 */
export function* fitLine(kind, samples, sideOffsetM = 0) {
    if (kind === 'curve') {
        return yield* fitCurve(samples, sideOffsetM);
    }
    return kind === 'circle'
        ? fitCircle(samples, sideOffsetM)
        : fitStraightLine(samples, sideOffsetM);
}
