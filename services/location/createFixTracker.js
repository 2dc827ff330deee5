import {MAX_GAP_MS} from '../../geometry/fixFilter';
import {getBearingDeg, getDistanceM} from '../../geometry/measure';
import {getImpliedSpeedMps, MIN_SPEED_MPS} from '../../geometry/motionDetector';
import {createSpeedValidator} from '../../geometry/speedValidator';

// Above any road speed: the arrow also follows a drive that does not paint.
const MAX_PLAUSIBLE_SPEED_MPS = 60;
// Shorter baselines would turn receiver jitter into speed and heading.
const SPEED_BASELINE_MS = 1000;
const HEADING_BASELINE_M = 2;

const canFollow = (previousFix, fix) =>
    fix.t > previousFix.t &&
    fix.t - previousFix.t < MAX_GAP_MS &&
    getImpliedSpeedMps(previousFix, fix) <= MAX_PLAUSIBLE_SPEED_MPS;

/**
 * Turns valid fixes into the position to display: `addFix` returns the fix with
 * speed and heading filled in, or null for a lone outlier or a late fix.
 */
export function createFixTracker() {
    const speedValidator = createSpeedValidator();
    let hasReportedHeading = false;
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

    /** Android reports an unknown heading as 0, as it does an unknown speed. */
    function readHeading(fix) {
        hasReportedHeading ||= fix.headingDeg > 0;
        const isZeroKnown =
            hasReportedHeading && speedValidator.hasKnownSpeed(fix);
        return fix.headingDeg > 0 || (fix.headingDeg === 0 && isZeroKnown)
            ? fix.headingDeg
            : derivedHeadingDeg;
    }

    function completeFix(fix) {
        speedValidator.addFix(fix);
        const speedMps = speedValidator.hasKnownSpeed(fix)
            ? fix.speedMps
            : derivedSpeedMps;
        const headingDeg = readHeading(fix);
        const isStopped = speedMps !== null && speedMps < MIN_SPEED_MPS;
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
