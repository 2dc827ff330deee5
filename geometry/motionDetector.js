import {getDistanceM} from './measure';
import {createSpeedValidator} from './speedValidator';

export const MIN_SPEED_MPS = 0.3;
/** A parked phone reports occasional speeds up to this. */
const MAX_SPEED_NOISE_MPS = 1;
/** Without a reported speed, drift is told from driving by the displacement over this window. */
const WINDOW_MS = 10000;
const MIN_DISPLACEMENT_M = (MIN_SPEED_MPS * WINDOW_MS) / 1000;
/** A stop ends only this many accuracy radii away, since drift seldom goes so far. */
const STOP_RADIUS_FACTOR = 2.5;
const MAX_STOP_RADIUS_M = 20;

/** The speed that the positions and times of two fixes imply. */
export const getImpliedSpeedMps = (from, to) =>
    (getDistanceM(from, to) * 1000) / (to.t - from.t);

function isWithinStop(fix, stopFix) {
    const radiusM = Math.min(
        MAX_STOP_RADIUS_M,
        STOP_RADIUS_FACTOR * (fix.accuracyM ?? 0)
    );
    return stopFix !== null && getDistanceM(stopFix, fix) < radiusM;
}

/** Selects, from the plausible fixes of each segment, those of a moving machine. */
export function createMotionDetector() {
    const speedValidator = createSpeedValidator();
    const {hasKnownSpeed} = speedValidator;
    let recentFixes = [];
    let isWindowFull = false;
    let stopFix = null;
    let hasSegmentStarted = false;

    const isReportedStationary = fix =>
        hasKnownSpeed(fix) && fix.speedMps < MIN_SPEED_MPS;

    /** A speed that may be noise counts only when the window has no reported stop. */
    const isReportedMoving = ({speedMps}) =>
        speedMps >= MAX_SPEED_NOISE_MPS ||
        (speedMps >= MIN_SPEED_MPS && !recentFixes.some(isReportedStationary));

    function detectMotion(fix, derivedSpeedMps) {
        if (isReportedMoving(fix)) {
            return true;
        }
        const isDisplaced = recentFixes.some(
            recentFix => getDistanceM(recentFix, fix) >= MIN_DISPLACEMENT_M
        );
        if (!isDisplaced && isWindowFull) {
            stopFix ??= fix;
        }
        return (
            isDisplaced &&
            derivedSpeedMps >= MIN_SPEED_MPS &&
            !isReportedStationary(fix) &&
            !isWithinStop(fix, stopFix)
        );
    }

    function toPoint(fix, derivedSpeedMps, startsSegment) {
        return {
            ...fix,
            speedMps: hasKnownSpeed(fix) ? fix.speedMps : derivedSpeedMps,
            startsSegment
        };
    }

    /** The ground driven before the motion was certain belongs to the segment too. */
    function selectFirstPoints(fix, derivedSpeedMps) {
        const firstFix = recentFixes.find(
            recentFix => !isReportedStationary(recentFix)
        );
        return firstFix
            ? [
                  toPoint(firstFix, getImpliedSpeedMps(firstFix, fix), true),
                  toPoint(fix, derivedSpeedMps, false)
              ]
            : [toPoint(fix, derivedSpeedMps, true)];
    }

    function selectPoints(fix, previousFix) {
        const derivedSpeedMps = getImpliedSpeedMps(previousFix, fix);
        if (!detectMotion(fix, derivedSpeedMps)) {
            return [];
        }
        const points = hasSegmentStarted
            ? [toPoint(fix, derivedSpeedMps, false)]
            : selectFirstPoints(fix, derivedSpeedMps);
        hasSegmentStarted = true;
        stopFix = null;
        return points;
    }

    function startSegment() {
        recentFixes = [];
        isWindowFull = false;
        stopFix = null;
        hasSegmentStarted = false;
    }

    /** Returns the points to keep. Times must increase within a segment. */
    function addFix(fix) {
        speedValidator.addFix(fix);
        while (recentFixes.length > 1 && fix.t - recentFixes[0].t > WINDOW_MS) {
            recentFixes.shift();
            isWindowFull = true;
        }
        const previousFix = recentFixes[recentFixes.length - 1];
        const points = previousFix ? selectPoints(fix, previousFix) : [];
        recentFixes.push(fix);
        return points;
    }

    return {startSegment, addFix};
}
