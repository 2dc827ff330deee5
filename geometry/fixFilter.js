import {getDistanceM} from './measure';
import {
    createMotionDetector,
    getImpliedSpeedMps,
    MIN_SPEED_MPS
} from './motionDetector';

export const MAX_ACCURACY_M = 30;
export const MAX_GAP_MS = 10000;
const MAX_SPEED_MPS = 25;
/** Noise in positions and times explains a jump up to this long. */
const MAX_NOISE_JUMP_M = 5;
/** Allows for a higher speed between two fixes than at either of them. */
const REPORTED_SPEED_FACTOR = 2;
/** An outlier makes two excessive steps, out and back. More show that the reported speed is wrong. */
const MAX_OUTLIER_STEP_COUNT = 2;
/** Out-of-order fixes that continue for this long mean that the clock was set back. */
const CLOCK_CHANGE_CONFIRMATION_MS = 5000;

const toMeasurement = value =>
    Number.isFinite(value) && value >= 0 ? value : null;
const roundTo = (value, decimals) =>
    value === null ? null : Math.round(value * 10 ** decimals) / 10 ** decimals;

function normalizeFix(fix) {
    return {
        t: Math.round(fix.t),
        lat: fix.lat,
        lon: fix.lon,
        accuracyM: toMeasurement(fix.accuracyM),
        speedMps: toMeasurement(fix.speedMps),
        headingDeg: toMeasurement(fix.headingDeg)
    };
}

function roundPoint(point) {
    return {
        ...point,
        lat: roundTo(point.lat, 8),
        lon: roundTo(point.lon, 8),
        accuracyM: roundTo(point.accuracyM, 2),
        speedMps: roundTo(point.speedMps, 2),
        headingDeg:
            point.headingDeg === null
                ? null
                : roundTo(point.headingDeg % 360, 1) % 360
    };
}

/** Whether a fix has a finite time and a position on the earth. */
export function isValidFix({t, lat, lon}) {
    return (
        [t, lat, lon].every(Number.isFinite) &&
        Math.abs(lat) <= 90 &&
        Math.abs(lon) <= 180
    );
}

/** A source without a new position may repeat its last fix with a new time. */
const isRepeatOf = (previousFix, fix) =>
    fix.lat === previousFix?.lat &&
    fix.lon === previousFix.lon &&
    fix.speedMps === previousFix.speedMps &&
    fix.speedMps >= MIN_SPEED_MPS;

const isPossibleStep = (from, to) =>
    Boolean(from) &&
    to.t > from.t &&
    to.t - from.t < MAX_GAP_MS &&
    getImpliedSpeedMps(from, to) <= MAX_SPEED_MPS;

/** Whether a step is longer than its reported speeds and accuracies explain, if all are known. */
function exceedsReportedSpeed(from, to) {
    if (![from, to].every(fix => fix.speedMps > 0 && fix.accuracyM > 0)) {
        return false;
    }
    const speedMps =
        REPORTED_SPEED_FACTOR * Math.max(from.speedMps, to.speedMps);
    const toleranceM = Math.max(
        MAX_NOISE_JUMP_M,
        from.accuracyM + to.accuracyM
    );
    return (
        getDistanceM(from, to) >
        (speedMps * (to.t - from.t)) / 1000 + toleranceM
    );
}

/**
 * Turns the fixes of one pass into the points to store; `addFix` returns zero or more.
 *
 * A fix that cannot follow the last accepted one (the first fix, a jump, a gap, an earlier time) is
 * held as a candidate. If later fixes follow the candidate, it starts a new segment; if they follow
 * the last accepted fix, it was an outlier.
 */
export function createFixFilter() {
    const motionDetector = createMotionDetector();
    let lastAcceptedFix = null;
    let candidates = [];
    let lastFix = null;
    let excessiveStepCount = 0;

    function updateExcessiveStepCount(fix) {
        const isExcessive =
            isPossibleStep(lastFix, fix) && exceedsReportedSpeed(lastFix, fix);
        excessiveStepCount = isExcessive ? excessiveStepCount + 1 : 0;
    }

    const canFollow = (previousFix, fix) =>
        isPossibleStep(previousFix, fix) &&
        (excessiveStepCount > MAX_OUTLIER_STEP_COUNT ||
            !exceedsReportedSpeed(previousFix, fix));

    /** For a fix that can follow both `candidate` and the last accepted fix. */
    const confirmsShift = (candidate, fix) =>
        candidates[0].t > lastAcceptedFix.t &&
        getDistanceM(lastAcceptedFix, candidate) > MAX_NOISE_JUMP_M &&
        getImpliedSpeedMps(candidate, fix) <
            getImpliedSpeedMps(lastAcceptedFix, fix);

    function acceptFixes(fixes) {
        lastAcceptedFix = fixes[fixes.length - 1];
        candidates = [];
        return fixes.flatMap(motionDetector.addFix).map(roundPoint);
    }

    function extendCandidates(fix) {
        candidates.push(fix);
        const isInOrder = lastAcceptedFix === null || fix.t > lastAcceptedFix.t;
        if (
            !isInOrder &&
            fix.t - candidates[0].t < CLOCK_CHANGE_CONFIRMATION_MS
        ) {
            return [];
        }
        motionDetector.startSegment();
        return acceptFixes(candidates);
    }

    function addFix(reportedFix) {
        if (
            !isValidFix(reportedFix) ||
            reportedFix.accuracyM > MAX_ACCURACY_M
        ) {
            return [];
        }
        const fix = normalizeFix(reportedFix);
        const candidate = candidates[candidates.length - 1];
        if (fix.t === candidate?.t || isRepeatOf(lastFix, fix)) {
            return [];
        }
        updateExcessiveStepCount(fix);
        lastFix = fix;
        const followsCandidate = canFollow(candidate, fix);
        if (
            canFollow(lastAcceptedFix, fix) &&
            !(followsCandidate && confirmsShift(candidate, fix))
        ) {
            return acceptFixes([fix]);
        }
        if (followsCandidate) {
            return extendCandidates(fix);
        }
        candidates = [fix];
        return [];
    }

    return {addFix};
}
