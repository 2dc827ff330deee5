import {MAX_GAP_MS} from '../../geometry/fixFilter';
import {getBearingDeg, getDistanceM} from '../../geometry/measure';
import {getImpliedSpeedMps} from '../../geometry/motionDetector';

// Above any road speed: the arrow also follows a drive that does not paint.
const MAX_PLAUSIBLE_SPEED_MPS = 60;
const MIN_MOVING_SPEED_MPS = 0.3;
// Shorter baselines would turn receiver jitter into speed and heading.
const SPEED_BASELINE_MS = 1000;
const HEADING_BASELINE_M = 2;

const canFollow = (previousFix, fix) =>
    fix.t > previousFix.t &&
    fix.t - previousFix.t < MAX_GAP_MS &&
    getImpliedSpeedMps(previousFix, fix) <= MAX_PLAUSIBLE_SPEED_MPS;

/**
 * Returns a function that gives a reported value, or null when it is unknown.
 * iOS reports unknown as negative and Android as 0, so 0 is trusted only once
 * the source has reported a positive value.
 */
function createReportReader() {
    let hasReportedPositive = false;
    return value => {
        hasReportedPositive ||= value > 0;
        return value > 0 || (value === 0 && hasReportedPositive) ? value : null;
    };
}

/**
 * Turns valid fixes into the position to display: `addFix` returns the fix with
 * speed and heading filled in, or null for a lone outlier or a late fix.
 */
export function createFixTracker() {
    const readSpeed = createReportReader();
    const readHeading = createReportReader();
    let lastFix = null;
    let wasOutlier = false;
    let speedAnchor = null;
    let headingAnchor = null;
    let derivedSpeedMps = null;
    let derivedHeadingDeg = null;

    function deriveMotion(fix) {
        if (fix.t - speedAnchor.t >= SPEED_BASELINE_MS) {
            derivedSpeedMps = getImpliedSpeedMps(speedAnchor, fix);
            speedAnchor = fix;
        }
        if (getDistanceM(headingAnchor, fix) >= HEADING_BASELINE_M) {
            derivedHeadingDeg = getBearingDeg(headingAnchor, fix);
            headingAnchor = fix;
        }
    }

    function completeFix(fix) {
        const speedMps = readSpeed(fix.speedMps) ?? derivedSpeedMps;
        const headingDeg = readHeading(fix.headingDeg) ?? derivedHeadingDeg;
        const isStopped = speedMps !== null && speedMps < MIN_MOVING_SPEED_MPS;
        return {
            ...fix,
            accuracyM: fix.accuracyM >= 0 ? fix.accuracyM : null,
            speedMps,
            // A stopped receiver's heading wanders.
            headingDeg: isStopped ? lastFix?.headingDeg ?? null : headingDeg
        };
    }

    function addFix(fix) {
        if (lastFix && canFollow(lastFix, fix)) {
            deriveMotion(fix);
        } else if (lastFix && !wasOutlier && fix.t - lastFix.t < MAX_GAP_MS) {
            wasOutlier = true;
            return null;
        } else {
            speedAnchor = fix;
            headingAnchor = fix;
            derivedSpeedMps = null;
        }
        wasOutlier = false;
        lastFix = completeFix(fix);
        return lastFix;
    }

    return {addFix};
}
