import {getBearingDeg, getDistanceM} from '../measure';
import {getMeanSpeedMps, MIN_SPEED_MPS} from './fix';

/** A parked phone reports, and drifts at, speeds up to this. */
const MAX_SPEED_NOISE_MPS = 1;
/** Without a reported speed, drift is distinguished from driving by the displacement over this window. */
const WINDOW_MS = 10000;
const MIN_DISPLACEMENT_M = (MIN_SPEED_MPS * WINDOW_MS) / 1000;
/** Drift does not cover this distance within half the window. */
const DEPARTURE_M = 5;
/** A slower departure ends a stop only this many accuracy radii away. */
const STOP_RADIUS_FACTOR = 2.5;
const MAX_STOP_RADIUS_M = 20;
const DEFAULT_ACCURACY_M = 3;
/** A slow step counts once it is this many times the jitter. */
const MIN_STEP_FACTOR = 4;
/** A departure gains distance in each of these intervals, by this share of its mean gain. */
const PROGRESS_INTERVAL_MS = 900;
const PROGRESS_INTERVAL_COUNT = 5;
const MIN_PROGRESS_RATIO = 0.3;
const MIN_CREEP_M = 1;
const BRAKING_MS = 3000;
const BRAKING_SPEED_RATIO = 0.2;
/** A shorter stop may be a three-point turn, which stays within the stop's radius. */
const MAX_MANEUVER_MS = 20000;
const MAX_TRAIL_MS = (1000 * MAX_STOP_RADIUS_M) / MIN_SPEED_MPS;

const getStopRadiusM = ({accuracyM, jitterM}) =>
    Math.min(
        MAX_STOP_RADIUS_M,
        STOP_RADIUS_FACTOR * ((accuracyM ?? DEFAULT_ACCURACY_M) + jitterM)
    );

/** Android reports an unknown speed as 0, so only a positive speed shows a stop by itself. */
const isReportedSlow = ({speedMps}) => speedMps > 0 && speedMps < MIN_SPEED_MPS;

/**
 * Selects, from the estimates of one segment, those of a moving machine. The segment begins as a
 * stop. When a stop ends, the trail that led out of it is returned too.
 */
export function createMotionDetector() {
    const trail = [];
    let lastSelected = null;
    let stopPosition = null;
    let lastReportedStopMs = -Infinity;

    /** The previous fix always counts, since fixes can be further apart than `durationMs`. */
    const hasMoved = (fix, distanceM, durationMs) =>
        trail.some(
            earlier =>
                (fix.measuredMs - earlier.measuredMs <= durationMs ||
                    earlier === trail.at(-1)) &&
                getDistanceM(earlier, fix) >= distanceM
        );
    const isDisplaced = fix => hasMoved(fix, MIN_DISPLACEMENT_M, WINDOW_MS);
    const isOutsideStop = fix =>
        getDistanceM(stopPosition, fix) >= getStopRadiusM(fix);

    /** A speed that may be noise counts only when the window has no reported stop. */
    const isReportedMoving = ({speedMps, measuredMs}) =>
        speedMps >= MAX_SPEED_NOISE_MPS ||
        (speedMps >= MIN_SPEED_MPS &&
            measuredMs - lastReportedStopMs > WINDOW_MS);

    const findEarlierFix = (fix, durationMs) =>
        trail.findLast(
            ({measuredMs}) => fix.measuredMs - measuredMs >= durationMs
        ) ?? trail[0];

    function hasSteadyProgress(fix) {
        const gainsM = [];
        let later = fix;
        while (gainsM.length < PROGRESS_INTERVAL_COUNT) {
            const earlier = findEarlierFix(later, PROGRESS_INTERVAL_MS);
            gainsM.push(
                getDistanceM(stopPosition, later) -
                    getDistanceM(stopPosition, earlier)
            );
            later = earlier;
        }
        const meanGainM = gainsM.reduce((a, b) => a + b) / gainsM.length;
        return (
            meanGainM >= (MIN_SPEED_MPS * PROGRESS_INTERVAL_MS) / 1000 &&
            Math.min(...gainsM) >= MIN_PROGRESS_RATIO * meanGainM
        );
    }

    /** A jump of a parked phone covers its distance in one step, and is back within the window. */
    const mayBeJump = (fix, distanceM) =>
        fix.measuredMs - stopPosition.measuredMs > WINDOW_MS &&
        !hasSteadyProgress(fix) &&
        trail.some(
            earlier =>
                fix.measuredMs - earlier.measuredMs <= WINDOW_MS &&
                getDistanceM(stopPosition, earlier) < distanceM
        );

    function hasDeparted(fix) {
        const radiusM = Math.max(MIN_DISPLACEMENT_M, getStopRadiusM(fix));
        return [
            [DEPARTURE_M + MIN_STEP_FACTOR * fix.jitterM, WINDOW_MS / 2],
            [radiusM, (1000 * radiusM) / MIN_SPEED_MPS]
        ].some(
            ([distanceM, durationMs]) =>
                getDistanceM(stopPosition, fix) >= distanceM &&
                hasMoved(fix, distanceM, durationMs) &&
                !mayBeJump(fix, distanceM)
        );
    }

    /** After braking, a stop shows long before the window has passed. */
    function hasBraked(fix) {
        const [recentSpeedMps, windowSpeedMps] = [BRAKING_MS, WINDOW_MS].map(
            durationMs => getMeanSpeedMps(findEarlierFix(fix, durationMs), fix)
        );
        return (
            recentSpeedMps < MAX_SPEED_NOISE_MPS &&
            recentSpeedMps < BRAKING_SPEED_RATIO * windowSpeedMps
        );
    }

    const hasAdvanced = fix =>
        fix.trackSpeedMps >= MAX_SPEED_NOISE_MPS + fix.jitterM ||
        (getMeanSpeedMps(trail.at(-1), fix) >= MIN_SPEED_MPS &&
            getDistanceM(lastSelected, fix) >= MIN_STEP_FACTOR * fix.jitterM);

    /** Whether the step from `earlier` to `later` is too long for jitter and too fast for drift. */
    function isDrivenStep(earlier, later) {
        const jitterM = Math.min(earlier.jitterM, later.jitterM);
        const isResolved =
            earlier.startsSegment ||
            getDistanceM(earlier, later) >= MIN_STEP_FACTOR * jitterM;
        return isResolved && getMeanSpeedMps(earlier, later) >= MIN_SPEED_MPS;
    }

    const isStepFromStop = (earlier, later) =>
        getDistanceM(stopPosition, earlier) < getDistanceM(stopPosition, later);

    /** The trail out of the stop, up to `fix`. The smoother has no velocity yet where it begins. */
    function findDeparture(fix) {
        const departure = [fix];
        const startMs = Math.max(
            lastSelected?.measuredMs ?? -Infinity,
            fix.speedMps > 0 ? lastReportedStopMs : -Infinity
        );
        const unselected = trail.filter(({measuredMs}) => measuredMs > startMs);
        const isManeuver =
            !fix.speedMps && fix.measuredMs - startMs <= MAX_MANEUVER_MS;
        for (const earlier of unselected.reverse()) {
            const [later] = departure;
            if (
                isDrivenStep(earlier, later) &&
                (isManeuver || isStepFromStop(earlier, later))
            ) {
                departure.unshift({
                    ...earlier,
                    trackSpeedMps: getMeanSpeedMps(earlier, later),
                    headingDeg: getBearingDeg(earlier, later)
                });
            }
        }
        return departure;
    }

    function selectEstimates(fix) {
        const hasReachedZeroSpeed =
            fix.speedMps === 0 && trail.at(-1).speedMps > 0;
        if (isReportedSlow(fix) || hasReachedZeroSpeed) {
            stopPosition ??= lastSelected;
            return [];
        }
        if (stopPosition) {
            if (!isReportedMoving(fix) && !hasDeparted(fix)) {
                return [];
            }
            const departure = findDeparture(fix);
            stopPosition = null;
            return departure;
        }
        if (isReportedMoving(fix)) {
            return [fix];
        }
        if (!isDisplaced(fix) || hasBraked(fix)) {
            stopPosition = lastSelected;
            return [];
        }
        return hasAdvanced(fix) ? [fix] : [];
    }

    function markSelected(estimates) {
        const selected = estimates.map((estimate, index) => ({
            ...estimate,
            startsSegment: lastSelected === null && index === 0
        }));
        lastSelected = selected.at(-1) ?? lastSelected;
        return selected;
    }

    function addFix(fix) {
        if (fix.speedMps !== null && fix.speedMps < MIN_SPEED_MPS) {
            lastReportedStopMs = fix.measuredMs;
        }
        if (trail.length === 0) {
            stopPosition = fix;
        }
        const selected = trail.length > 0 ? selectEstimates(fix) : [];
        trail.push(fix);
        while (fix.measuredMs - trail[0].measuredMs > MAX_TRAIL_MS) {
            trail.shift();
        }
        return markSelected(selected);
    }

    /** The last meters of a slow drive, which were not yet distinguished from drift. */
    function flushFixes() {
        const fix = trail.pop();
        const isPending =
            fix?.measuredMs > lastSelected?.measuredMs &&
            !isReportedSlow(fix) &&
            fix.trackSpeedMps >= MIN_SPEED_MPS &&
            isDisplaced(fix);
        if (!isPending) {
            return [];
        }
        return markSelected(stopPosition ? findDeparture(fix) : [fix]);
    }

    /** Whether the machine is leaving the stop, too slowly to count as moving. */
    function isCreeping() {
        const fix = trail.at(-1);
        return (
            stopPosition !== null &&
            isOutsideStop(fix) &&
            hasMoved(fix, MIN_CREEP_M, WINDOW_MS)
        );
    }

    return {addFix, flushFixes, isCreeping};
}
