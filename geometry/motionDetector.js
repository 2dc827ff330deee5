import {getDistanceM} from './measure';

const MIN_SPEED_MPS = 0.3;
/** Without a reported speed, drift is told from driving by the displacement over this window. */
const WINDOW_MS = 10000;
const MIN_DISPLACEMENT_M = (MIN_SPEED_MPS * WINDOW_MS) / 1000;

/** The speed that the positions and times of two fixes imply. */
export const getImpliedSpeedMps = (from, to) =>
    (getDistanceM(from, to) * 1000) / (to.t - from.t);

/** Selects, from the plausible fixes of each segment, those of a moving machine. */
export function createMotionDetector() {
    let hasReportedMotion = false;
    let recentFixes = [];
    let hasSegmentStarted = false;

    // Android reports 0 for an unknown speed, so 0 counts only after a positive speed.
    const hasKnownSpeed = fix =>
        fix.speedMps > 0 || (fix.speedMps === 0 && hasReportedMotion);
    const isReportedStationary = fix =>
        hasKnownSpeed(fix) && fix.speedMps < MIN_SPEED_MPS;
    const hasLeftRecentPositions = fix =>
        recentFixes.some(
            recentFix => getDistanceM(recentFix, fix) >= MIN_DISPLACEMENT_M
        );

    function toPoint(fix, derivedSpeedMps, startsSegment) {
        return {
            ...fix,
            speedMps: hasKnownSpeed(fix) ? fix.speedMps : derivedSpeedMps,
            startsSegment
        };
    }

    function selectPoints(fix, previousFix) {
        const derivedSpeedMps = getImpliedSpeedMps(previousFix, fix);
        const isMoving = hasKnownSpeed(fix)
            ? !isReportedStationary(fix)
            : derivedSpeedMps >= MIN_SPEED_MPS && hasLeftRecentPositions(fix);
        if (!isMoving) {
            return [];
        }
        if (hasSegmentStarted) {
            return [toPoint(fix, derivedSpeedMps, false)];
        }
        hasSegmentStarted = true;
        // The ground driven before the motion was certain belongs to the segment.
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

    function startSegment() {
        recentFixes = [];
        hasSegmentStarted = false;
    }

    /** Returns the points to keep. Times must increase within a segment. */
    function addFix(fix) {
        hasReportedMotion ||= fix.speedMps > 0;
        while (recentFixes.length > 1 && fix.t - recentFixes[0].t > WINDOW_MS) {
            recentFixes.shift();
        }
        const previousFix = recentFixes[recentFixes.length - 1];
        const points = previousFix ? selectPoints(fix, previousFix) : [];
        recentFixes.push(fix);
        return points;
    }

    return {startSegment, addFix};
}
