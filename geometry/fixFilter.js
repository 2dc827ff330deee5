import {createMotionDetector, getImpliedSpeedMps} from './motionDetector';

export const MAX_ACCURACY_M = 30;
export const MAX_GAP_MS = 10000;
const MAX_SPEED_MPS = 25;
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

/** The speed from `previousFix` to `fix`, or Infinity when `fix` cannot directly follow it. */
function getContinuationSpeedMps(previousFix, fix) {
    if (
        !previousFix ||
        fix.t <= previousFix.t ||
        fix.t - previousFix.t >= MAX_GAP_MS
    ) {
        return Infinity;
    }
    const speedMps = getImpliedSpeedMps(previousFix, fix);
    return speedMps <= MAX_SPEED_MPS ? speedMps : Infinity;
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
        const lastCandidate = candidates[candidates.length - 1];
        if (fix.t === lastCandidate?.t) {
            return [];
        }
        const acceptedSpeedMps = getContinuationSpeedMps(lastAcceptedFix, fix);
        const candidateSpeedMps = getContinuationSpeedMps(lastCandidate, fix);
        if (acceptedSpeedMps < Infinity) {
            const hasPositionShifted =
                candidateSpeedMps < acceptedSpeedMps &&
                candidates[0].t > lastAcceptedFix.t;
            return hasPositionShifted
                ? extendCandidates(fix)
                : acceptFixes([fix]);
        }
        if (candidateSpeedMps < Infinity) {
            return extendCandidates(fix);
        }
        candidates = [fix];
        return [];
    }

    return {addFix};
}
