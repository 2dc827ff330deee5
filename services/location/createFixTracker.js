import {
    MAX_GAP_MS,
    MAX_SPEED_MPS,
    MIN_SPEED_MPS
} from '../../geometry/filter/fix';
import {
    createSourceSelector,
    isFromLessAccurateSource
} from '../../geometry/filter/sourceSelector';
import {getBearingDeg, getDistanceM} from '../../geometry/measure';
import {createReversalDetector} from './createReversalDetector';
import {createSpeedValidator} from './createSpeedValidator';

// Shorter baselines would turn receiver jitter into speed and heading.
const SPEED_BASELINE_MS = 1000;
const HEADING_BASELINE_M = 2;

const getImpliedSpeedMps = (from, to) =>
    (getDistanceM(from, to) * 1000) / (to.t - from.t);

// The fixes of a burst are stamped closer together than they were measured.
const canFollow = (previousFix, fix) =>
    fix.t >= previousFix.t &&
    fix.t - previousFix.t < MAX_GAP_MS &&
    getDistanceM(previousFix, fix) <=
        MAX_SPEED_MPS * Math.max(1, (fix.t - previousFix.t) / 1000);

/**
 * Turns normalized fixes into the position to display: `addFix` returns the fix with
 * speed and heading filled in, and `isReversing` while the machine backs up; or null
 * for a single outlier, a late fix or a fix from the worse of two sources.
 */
export function createFixTracker() {
    const speedValidator = createSpeedValidator();
    const reversalDetector = createReversalDetector();
    const sourceSelector = createSourceSelector();
    let lastReportedFix = null;
    let hasTwoSources = false;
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
            speedMps,
            // A stopped receiver's heading drifts.
            headingDeg: isStopped ? lastFix?.headingDeg ?? null : headingDeg
        };
    }

    /** Until a better fix has followed a worse one, a drop in accuracy shows at once. */
    function isSelected(fix) {
        hasTwoSources ||=
            lastReportedFix !== null &&
            isFromLessAccurateSource(lastReportedFix, fix);
        lastReportedFix = fix;
        const selectedCount = sourceSelector.addFix(fix).length;
        hasTwoSources &&= selectedCount <= 1;
        return selectedCount > 0 || !hasTwoSources;
    }

    function addFix(fix) {
        if (!isSelected(fix)) {
            return null;
        }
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
        return reversalDetector.addFix(lastFix)
            ? {...lastFix, isReversing: true}
            : lastFix;
    }

    return {addFix};
}
