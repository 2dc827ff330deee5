import {toRadians} from '../ellipsoid';
import {
    addScaled,
    getDotProduct,
    getLength,
    scaleVector,
    subtractVectors,
    toHeadingDeg,
    ZERO
} from '../polygons/vectors';
import {getIntervalS, MIN_SPEED_MPS} from './fix';

/** The acceleration expected on a pass: a constant, plus that of a curve of this radius. */
const MIN_ACCELERATION_MPS2 = 0.01;
const CURVE_RADIUS_M = 100;
/** Errors that keep their direction over this time show a turn or a change of speed. */
const BIAS_TIME_CONSTANT_S = 1.5;
/** In standard deviations of the bias that jitter alone causes. */
const BIAS_THRESHOLD = 2.5;
const BIAS_GAIN = 0.3;
/** An estimate is never further from its fix than this many times the jitter. */
const MAX_CORRECTION_FACTOR = 5;
/** The reported velocity is used while it explains the recent displacement within this ratio. */
const MAX_MISMATCH_RATIO = 0.25;
const MISMATCH_JITTER_FACTOR = 3.5;
const MISMATCH_TIME_CONSTANT_S = 5;
/** And while fewer than this share of its headings differ sharply from the one before. */
const MAX_ERRATIC_RATIO = 0.3;
const ERRATIC_FIX_COUNT = 10;
/** Headings about 45 degrees or more apart differ sharply. */
const MIN_HEADING_COSINE = 0.7;

const toVelocity = (speedMps, headingDeg) => ({
    x: speedMps * Math.sin(toRadians(headingDeg)),
    y: speedMps * Math.cos(toRadians(headingDeg))
});

/**
 * An alpha-beta filter, the steady state of a constant-velocity Kalman filter, over positions in
 * meters. Its gain follows the jitter, so exact positions pass unchanged. Only the changes of the
 * reported velocity enter the prediction, so a constant error in it has no effect.
 */
export function createMotionModel(firstFix, firstPosition) {
    const hasInitialVelocity =
        firstFix.speedMps > 0 && firstFix.headingDeg !== null;
    let lastFix = firstFix;
    let lastMeasurement = firstPosition;
    let position = firstPosition;
    let velocity = hasInitialVelocity
        ? toVelocity(firstFix.speedMps, firstFix.headingDeg)
        : ZERO;
    let fixCount = 1;
    let bias = ZERO;
    let mismatch = ZERO;
    let recentDistanceM = 0;
    let erraticRatio = 0;
    let isReportReliable = true;

    /** The velocities that the last fix and `fix` report, or null without both headings. */
    function getReportedVelocities(fix) {
        const fixes = [lastFix, fix];
        const hasSpeeds =
            fixes.every(({speedMps}) => speedMps !== null) &&
            fixes.some(({speedMps}) => speedMps > 0);
        return fixes.every(({headingDeg}) => headingDeg !== null)
            ? fixes.map(({speedMps, headingDeg}) =>
                  toVelocity(
                      hasSpeeds ? speedMps : getLength(velocity),
                      headingDeg
                  )
              )
            : null;
    }

    function getVelocityChange(fix) {
        const reported = isReportReliable && getReportedVelocities(fix);
        return reported ? subtractVectors(reported[1], reported[0]) : ZERO;
    }

    const predictPosition = fix =>
        addScaled(
            position,
            addScaled(velocity, getVelocityChange(fix), 0.5),
            getIntervalS(lastFix, fix)
        );

    function checkReport(fix, measurement, jitterM) {
        const reported = getReportedVelocities(fix);
        if (!reported) {
            return;
        }
        const intervalS = getIntervalS(lastFix, fix);
        const decay = Math.exp(-intervalS / MISMATCH_TIME_CONSTANT_S);
        const step = subtractVectors(measurement, lastMeasurement);
        const reportedStep = scaleVector(addScaled(...reported), intervalS / 2);
        mismatch = addScaled(
            subtractVectors(step, reportedStep),
            mismatch,
            decay
        );
        recentDistanceM = recentDistanceM * decay + getLength(reportedStep);
        const isErratic =
            getLength(reported[1]) >= MIN_SPEED_MPS &&
            Math.cos(toRadians(fix.headingDeg - lastFix.headingDeg)) <
                MIN_HEADING_COSINE;
        erraticRatio += (Number(isErratic) - erraticRatio) / ERRATIC_FIX_COUNT;
        isReportReliable =
            erraticRatio < MAX_ERRATIC_RATIO &&
            getLength(mismatch) <=
                MAX_MISMATCH_RATIO * recentDistanceM +
                    MISMATCH_JITTER_FACTOR * jitterM;
    }

    /** The share of the innovation that corrects the position. */
    function updateGain(innovation, intervalS, jitterM) {
        const weight = 1 - Math.exp(-intervalS / BIAS_TIME_CONSTANT_S);
        bias = addScaled(scaleVector(bias, 1 - weight), innovation, weight);
        const biasNoiseM = jitterM * Math.sqrt(weight / (2 - weight));
        const excessM = Math.max(
            0,
            getLength(bias) - BIAS_THRESHOLD * biasNoiseM
        );
        const accelerationMps2 =
            MIN_ACCELERATION_MPS2 +
            getLength(velocity) ** 2 / CURVE_RADIUS_M +
            BIAS_GAIN * excessM;
        const trackingIndex = (accelerationMps2 * intervalS ** 2) / jitterM;
        const errorM = getLength(innovation);
        return Math.max(
            1 - Math.exp(-Math.sqrt(2 * trackingIndex)),
            // The gains of a mean, and of a least-squares line, over all fixes so far.
            hasInitialVelocity && isReportReliable
                ? 1 / fixCount
                : (4 * fixCount - 2) / (fixCount * (fixCount + 1)),
            errorM && 1 - (MAX_CORRECTION_FACTOR * jitterM) / errorM
        );
    }

    function addFix(fix, measurement, jitterM) {
        const intervalS = getIntervalS(lastFix, fix);
        fixCount += 1;
        checkReport(fix, measurement, jitterM);
        const prediction = predictPosition(fix);
        const innovation = subtractVectors(measurement, prediction);
        const alpha = updateGain(innovation, intervalS, jitterM);
        const beta = alpha ** 2 / (2 - alpha);
        position = addScaled(prediction, innovation, alpha);
        velocity = addScaled(
            addScaled(velocity, getVelocityChange(fix)),
            innovation,
            beta / intervalS
        );
        lastFix = fix;
        lastMeasurement = measurement;
    }

    /** The reported heading where the track confirms it, otherwise the track's own. */
    function getHeadingDeg() {
        const speedMps = getLength(velocity);
        const {headingDeg} = lastFix;
        const isConfirmed =
            headingDeg !== null &&
            isReportReliable &&
            (speedMps < MIN_SPEED_MPS ||
                getDotProduct(toVelocity(1, headingDeg), velocity) >=
                    MIN_HEADING_COSINE * speedMps);
        return isConfirmed ? headingDeg : toHeadingDeg(velocity);
    }

    return {
        addFix,
        /** How far `measurement` is from the position expected for `fix`. */
        getError: (fix, measurement) =>
            subtractVectors(measurement, predictPosition(fix)),
        /** How far the estimates have recently trailed the fixes. */
        getLagM: () => getLength(bias),
        hasVelocity: () => hasInitialVelocity || fixCount > 2,
        getEstimate: () => ({
            position,
            velocity,
            headingDeg: getHeadingDeg()
        })
    };
}
