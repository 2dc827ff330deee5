import {toRadians} from './ellipsoid';
import {createGuidanceFrame} from './guidanceLine';

// The active line changes only this far past the midpoint between two lines.
const LINE_HYSTERESIS_WIDTHS = 0.15;
// Within about 15 degrees of crossing the lines, the direction stays as it was.
const MINIMUM_ALIGNMENT = 0.25;
// Beyond this angle to the lines, the distance to the nearest one is no guide.
const CROSSING_ANGLE_DEG = 45;
// Farther from the baseline than the diagonal of a square mile, with a margin.
const FAR_DISTANCE_M = 3000;
// Beyond a field's extent: room for a turn, and for a boundary that is drawn short.
const FIELD_MARGIN_M = 200;
const MAXIMUM_ACCURACY_M = 5;
const MAXIMUM_ACCURACY_WIDTHS = 0.5;

// The offset at which each light comes on. Narrow implements scale them down.
const LIGHT_THRESHOLDS_M = [0.15, 0.5, 1, 2, 4];
const FULL_SCALE_WIDTH_M = 9;
export const LIGHTS_PER_SIDE = LIGHT_THRESHOLDS_M.length;

function selectLineIndex(offsetWidths, previousIndex) {
    const isNearPreviousLine =
        previousIndex !== null &&
        Math.abs(offsetWidths - previousIndex) < 0.5 + LINE_HYSTERESIS_WIDTHS;
    // Adding 0 turns -0 into 0.
    return isNearPreviousLine ? previousIndex : Math.round(offsetWidths) + 0;
}

/** 1 when driving from A toward B, -1 for the reverse, null while unknown. */
function selectDirection(alignment, previousDirection) {
    return alignment === null || Math.abs(alignment) < MINIMUM_ALIGNMENT
        ? previousDirection
        : Math.sign(alignment);
}

function countLights(distanceM, widthM) {
    const scale = Math.min(1, widthM / FULL_SCALE_WIDTH_M);
    return LIGHT_THRESHOLDS_M.filter(
        thresholdM => distanceM >= thresholdM * scale
    ).length;
}

const isAccurateEnough = ({accuracyM}, widthM) =>
    accuracyM === null ||
    accuracyM <= Math.min(MAXIMUM_ACCURACY_M, widthM * MAXIMUM_ACCURACY_WIDTHS);

/** Returns the distance from an `{alongM, acrossM}` to the rectangle around `positions` in `frame`. */
function createExtentMeasure(frame, positions) {
    const points = positions.map(frame.project);
    const [along, across] = ['alongM', 'acrossM'].map(axis =>
        points.reduce(
            ({minimum, maximum}, point) => ({
                minimum: Math.min(minimum, point[axis]),
                maximum: Math.max(maximum, point[axis])
            }),
            {minimum: Infinity, maximum: -Infinity}
        )
    );
    const getExcessM = (valueM, {minimum, maximum}) =>
        Math.max(0, minimum - valueM, valueM - maximum);
    return ({alongM, acrossM}) =>
        Math.hypot(getExcessM(alongM, along), getExcessM(acrossM, across));
}

/** `boundary` decides only if `line` was set in it, since a job can name the wrong field. */
function createFarPredicate(frame, line, boundary) {
    if (boundary) {
        const measureFromFieldM = createExtentMeasure(
            frame,
            boundary.flat(2).map(([lon, lat]) => ({lat, lon}))
        );
        const isFarFromField = point =>
            measureFromFieldM(point) > FIELD_MARGIN_M;
        if (![line.a, line.b].map(frame.project).some(isFarFromField)) {
            return isFarFromField;
        }
    }
    const measureFromBaselineM = createExtentMeasure(frame, [line.a, line.b]);
    return point => measureFromBaselineM(point) > FAR_DISTANCE_M;
}

/**
 * Follows a drive along the parallel lines of `line`, `widthM` apart, in the
 * field with `boundary` if there is one.
 *
 * `getSteering(fix)` returns `{lineIndex, passNumber, alongM, distanceM, side,
 * lightCount, isAccurate, isCrossing, isFar}`. `passNumber` counts outward from
 * 1 on the A-B line. `side` is the way to steer, 'left' or 'right', and null
 * until the direction of travel is known. `lightCount` is 0 on the line.
 * Repeating a call with the same fix returns the same object.
 */
export function createGuidance({line, widthM, boundary = null}) {
    const frame = createGuidanceFrame(line);
    const isFar = createFarPredicate(frame, line, boundary);
    let lineIndex = null;
    let direction = null;
    let latest = null;

    function computeSteering(fix) {
        const {alongM, acrossM} = frame.project(fix);
        lineIndex = selectLineIndex(acrossM / widthM, lineIndex);
        const alignment =
            fix.headingDeg === null
                ? null
                : Math.cos(toRadians(fix.headingDeg - frame.bearingDeg));
        direction = selectDirection(alignment, direction);
        const correctionM = lineIndex * widthM - acrossM;
        const side = correctionM * direction > 0 ? 'right' : 'left';

        return {
            lineIndex,
            passNumber: Math.abs(lineIndex) + 1,
            alongM,
            distanceM: Math.abs(correctionM),
            side: direction === null ? null : side,
            lightCount: countLights(Math.abs(correctionM), widthM),
            isAccurate: isAccurateEnough(fix, widthM),
            isCrossing:
                alignment !== null &&
                Math.abs(alignment) < Math.cos(toRadians(CROSSING_ANGLE_DEG)),
            isFar: isFar({alongM, acrossM})
        };
    }

    return {
        line,
        widthM,
        getSteering(fix) {
            if (latest?.fix !== fix) {
                latest = {fix, steering: computeSteering(fix)};
            }
            return latest.steering;
        }
    };
}
