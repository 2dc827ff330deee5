import {getDistanceM} from '../measure';
import {getIntervalS, getMeanSpeedMps, MAX_GAP_MS} from './fix';

/** A higher speed counts only when the reported speed confirms it. */
const MAX_UNCONFIRMED_SPEED_MPS = 25;
/** A jump up to this long is left to the smoother. */
const MAX_NOISE_JUMP_M = 20;
/** No step may be longer than this in under a second, whatever the reported speed. */
const MAX_SUBSECOND_STEP_M = 50;
/** Allows for a higher speed between two fixes than at either of them. */
const REPORTED_SPEED_FACTOR = 1.25;
/** An outlier makes two excessive steps, out and back. More show that the reported speed is wrong. */
const MAX_OUTLIER_STEP_COUNT = 2;
/** Out-of-order fixes that continue for this long mean that the clock was set back. */
const CLOCK_CHANGE_CONFIRMATION_MS = 5000;

/** The longest step that the reported speeds explain, or null if one is unknown. */
function getReportedReachM(from, to) {
    const speedMps = Math.max(from.speedMps, to.speedMps);
    return from.speedMps > 0 && to.speedMps > 0
        ? REPORTED_SPEED_FACTOR * speedMps * getIntervalS(from, to) +
              MAX_NOISE_JUMP_M
        : null;
}

/** @returns {'time'|'sparse'|'jump'|null} why `to` cannot follow `from` */
function findStepFault(from, to, isSpeedReliable) {
    const intervalS = getIntervalS(from, to);
    if (to.t < from.t || intervalS <= 0) {
        return 'time';
    }
    if (to.t - from.t >= MAX_GAP_MS) {
        return 'sparse';
    }
    const reachM =
        (isSpeedReliable ? getReportedReachM(from, to) : null) ??
        Math.max(MAX_UNCONFIRMED_SPEED_MPS * intervalS, MAX_NOISE_JUMP_M);
    const limitM = to.t - from.t < 1000 ? MAX_SUBSECOND_STEP_M : Infinity;
    return getDistanceM(from, to) > Math.min(reachM, limitM) ? 'jump' : null;
}

/**
 * Drops the fixes that no machine could have reached, and adds `startsSegment` to the others.
 *
 * A fix that cannot follow the last accepted one (the first fix, a jump, a gap, an earlier time) is
 * held as a candidate. If later fixes follow the candidate, it starts a new segment; if they follow
 * the last accepted fix, it was an outlier.
 */
export function createSegmenter() {
    let lastAcceptedFix = null;
    let candidates = [];
    let lastFix = null;
    let excessiveStepCount = 0;
    let fault = null;

    const findFault = (from, to) =>
        findStepFault(from, to, excessiveStepCount <= MAX_OUTLIER_STEP_COUNT);
    const canFollow = (from, to) => Boolean(from) && !findFault(from, to);

    function measureStep(from, to) {
        const isExcessive =
            findStepFault(from, to, true) && !findStepFault(from, to, false);
        excessiveStepCount = isExcessive ? excessiveStepCount + 1 : 0;
        fault = findFault(from, to) ?? fault;
    }

    /** For a fix that can follow both `candidate` and the last accepted fix. */
    const confirmsShift = (candidate, fix) =>
        candidates[0].t > lastAcceptedFix.t &&
        getMeanSpeedMps(candidate, fix) < getMeanSpeedMps(lastAcceptedFix, fix);

    function acceptFixes(fixes, startsSegment) {
        lastAcceptedFix = fixes.at(-1);
        candidates = [];
        fault = null;
        return fixes.map((fix, index) => ({
            ...fix,
            startsSegment: startsSegment && index === 0
        }));
    }

    function extendCandidates(fix) {
        candidates.push(fix);
        const isConfirmed =
            lastAcceptedFix === null ||
            fix.t > lastAcceptedFix.t ||
            fix.t - candidates[0].t >= CLOCK_CHANGE_CONFIRMATION_MS;
        return isConfirmed ? acceptFixes(candidates, true) : [];
    }

    function addFix(fix) {
        if (lastFix) {
            measureStep(lastFix, fix);
        }
        lastFix = fix;
        const candidate = candidates.at(-1);
        const followsCandidate = canFollow(candidate, fix);
        if (
            canFollow(lastAcceptedFix, fix) &&
            !(followsCandidate && confirmsShift(candidate, fix))
        ) {
            return acceptFixes([fix], false);
        }
        if (followsCandidate) {
            return extendCandidates(fix);
        }
        candidates = [fix];
        return [];
    }

    return {
        addFix,
        /** Why the last fix was not accepted, or null. */
        getFault: () => fault
    };
}
