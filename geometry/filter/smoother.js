import {
    addScaled,
    getDotProduct,
    getLength,
    scaleVector,
    subtractVectors,
    ZERO
} from '../polygons/vectors';
import {createProjection} from '../projection';
import {getIntervalS} from './fix';
import {createJitterEstimator} from './jitterEstimator';
import {createMotionModel} from './motionModel';
import {isFromLessAccurateSource} from './sourceSelector';

/** A fix may be a jump if it misses its prediction by this, and by this many times the jitter. */
const MIN_JUMP_M = 1.5;
const JUMP_JITTER_FACTOR = 4;
/** Steering explains the error that this acceleration causes. */
const STEERING_ACCELERATION_MPS2 = 1;
/** A step this many times longer than the one before, in time or distance, is not predictable. */
const MAX_STEP_RATIO = 1.5;
/** A step this close to the line of travel may be mistimed by one interval, which paints no wrong ground. */
const MIN_ALIGNED_COSINE = 0.98;
/** A jump that lasts longer than this is a shift, and is blended in gradually. */
const MAX_JUMP_DURATION_MS = 6000;
const OFFSET_TIME_CONSTANT_S = 15;
const MAX_OFFSET_M = 25;
/** An error is no jump if the model's lag in a turn explains this share of it. */
const MAX_LAG_RATIO = 0.25;
/** Braking leaves an error within 45 degrees of straight behind. */
const MIN_BRAKING_COSINE = 0.7;
const BRAKING_STEP_RATIO = 0.7;
/** Keeps the filter's gain finite for exact positions. */
const MIN_JITTER_M = 1e-6;

/**
 * Removes jumps and jitter from the fixes of one segment. Each fix becomes one estimate: the fix
 * with a smoothed position, a checked `headingDeg`, `trackSpeedMps` and `jitterM`.
 *
 * Only a fix that misses its prediction is held, and only until the next one, which distinguishes a turn
 * (the error grows) from a jump (it stays or ends). A jump is subtracted from the following positions.
 */
export function createSmoother(firstFix) {
    const {projectPosition, unprojectPoint} = createProjection(firstFix);
    let jitterEstimator = createJitterEstimator(firstFix.accuracyM);
    let model = null;
    let lastFix = null;
    let lastIntervalS = Infinity;
    let offset = ZERO;
    let jumpStartMs = 0;
    let lastResidual = ZERO;
    let bufferedFix = null;

    const getJitterM = fix =>
        Math.max(MIN_JITTER_M, jitterEstimator.getJitterM(fix.accuracyM));

    const getError = fix =>
        model.getError(fix, subtractVectors(fix.position, offset));

    function isMistimed(fix) {
        const {position, velocity} = model.getEstimate();
        const step = subtractVectors(
            subtractVectors(fix.position, offset),
            position
        );
        const expectedM = getLength(velocity) * getIntervalS(lastFix, fix);
        return (
            getLength(getError(fix)) <= MAX_STEP_RATIO * expectedM &&
            getDotProduct(step, velocity) >
                MIN_ALIGNED_COSINE * getLength(step) * getLength(velocity)
        );
    }

    function isOutlierCandidate(fix) {
        const intervalS = getIntervalS(lastFix, fix);
        const error = getError(fix);
        const toleranceM =
            Math.max(MIN_JUMP_M, JUMP_JITTER_FACTOR * getJitterM(fix)) +
            (STEERING_ACCELERATION_MPS2 * intervalS ** 2) / 2;
        return (
            model.hasVelocity() &&
            !isMistimed(fix) &&
            !isFromLessAccurateSource(lastFix, fix) &&
            intervalS <= MAX_STEP_RATIO * lastIntervalS &&
            // An error that has built up over several fixes is the model's lag.
            [error, subtractVectors(error, lastResidual)].every(
                vector => getLength(vector) > toleranceM
            )
        );
    }

    /** A jump has ended when the uncorrected position is clearly the better one. */
    function updateOffset(fix) {
        const hasReturned =
            getLength(model.getError(fix, fix.position)) <
            getLength(getError(fix)) / 2;
        if (hasReturned || isFromLessAccurateSource(lastFix, fix)) {
            offset = ZERO;
        } else if (fix.measuredMs - jumpStartMs > MAX_JUMP_DURATION_MS) {
            const decay = Math.exp(
                -getIntervalS(lastFix, fix) / OFFSET_TIME_CONSTANT_S
            );
            offset = scaleVector(offset, decay);
        }
    }

    function toEstimate(fix) {
        const {position, velocity, headingDeg} = model.getEstimate();
        return {
            ...fix,
            ...unprojectPoint(position),
            headingDeg,
            trackSpeedMps: getLength(velocity),
            jitterM: getJitterM(fix)
        };
    }

    /** `error` is that of an outlier, which is replaced by the predicted position. */
    function estimateFix(fix, error = ZERO) {
        if (
            isFromLessAccurateSource(lastFix, fix) ||
            isFromLessAccurateSource(fix, lastFix)
        ) {
            jitterEstimator = createJitterEstimator(fix.accuracyM);
        }
        const measurement = subtractVectors(
            subtractVectors(fix.position, offset),
            error
        );
        jitterEstimator.addPosition(
            subtractVectors(fix.position, offset),
            fix.measuredMs / 1000
        );
        model.addFix(fix, measurement, getJitterM(fix));
        lastResidual = subtractVectors(
            measurement,
            model.getEstimate().position
        );
        lastIntervalS = getIntervalS(lastFix, fix);
        lastFix = fix;
        return toEstimate(fix);
    }

    /** Without a reported speed, hard braking looks like a jump backward, except for the next step. */
    function isBraking(fix, nextFix) {
        const {velocity} = model.getEstimate();
        const error = getError(fix);
        const step = subtractVectors(nextFix.position, fix.position);
        const expectedStep = scaleVector(velocity, getIntervalS(fix, nextFix));
        return (
            !fix.speedMps &&
            -getDotProduct(error, velocity) >
                MIN_BRAKING_COSINE * getLength(error) * getLength(velocity) &&
            getLength(expectedStep) > MIN_JUMP_M &&
            getDotProduct(step, expectedStep) <
                BRAKING_STEP_RATIO * getLength(expectedStep) ** 2
        );
    }

    function resolveOutlierCandidate(fix, nextFix) {
        const error = getError(fix);
        const nextError = getError(nextFix);
        const toleranceM = getLength(error) / 2;
        // One jump can lead into another, after which `offset` no longer applies.
        const uncorrectedError = model.getError(nextFix, nextFix.position);
        const isOutlier =
            Math.min(getLength(nextError), getLength(uncorrectedError)) <
                toleranceM || getDotProduct(error, nextError) < 0;
        if (isOutlier) {
            return estimateFix(fix, error);
        }
        const sum = addScaled(offset, error);
        if (
            getLength(subtractVectors(nextError, error)) < toleranceM &&
            getLength(sum) <= MAX_OFFSET_M &&
            model.getLagM() < MAX_LAG_RATIO * getLength(error) &&
            !isBraking(fix, nextFix)
        ) {
            if (getLength(offset) < MIN_JUMP_M) {
                jumpStartMs = fix.measuredMs;
            }
            offset = sum;
        }
        return estimateFix(fix);
    }

    function addFix(reportedFix) {
        const fix = {...reportedFix, position: projectPosition(reportedFix)};
        if (!model) {
            model = createMotionModel(fix, fix.position);
            lastFix = fix;
            return [toEstimate(fix)];
        }
        const estimates = bufferedFix
            ? [resolveOutlierCandidate(bufferedFix, fix)]
            : [];
        updateOffset(fix);
        bufferedFix = isOutlierCandidate(fix) ? fix : null;
        return bufferedFix ? estimates : [...estimates, estimateFix(fix)];
    }

    /** At the end of a segment, a held fix is a jump if its step is too long for any turn. */
    function flushFixes() {
        if (!bufferedFix) {
            return [];
        }
        const stepM = getLength(
            subtractVectors(bufferedFix.position, lastFix.position)
        );
        const expectedM =
            getLength(model.getEstimate().velocity) *
            getIntervalS(lastFix, bufferedFix);
        const isJump = stepM > MAX_STEP_RATIO * expectedM;
        return [
            estimateFix(bufferedFix, isJump ? getError(bufferedFix) : ZERO)
        ];
    }

    return {addFix, flushFixes};
}
