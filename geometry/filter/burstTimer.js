import {clampNumber} from '../../utils/clampNumber';
import {getDistanceM} from '../measure';
import {MAX_GAP_MS, MIN_SPEED_MPS} from './fix';

/** Fixes closer in time than this belong to one burst. */
const MAX_BURST_STEP_MS = 60;
/** A longer run of such fixes comes from a receiver with a high rate. */
const MAX_BURST_DURATION_MS = 500;
/** Times stay suspect for this long after a burst. */
const BURST_MEMORY_MS = 5000;
const MAX_BURST_COUNT = 30;
const DEFAULT_INTERVAL_MS = 1000;

/**
 * Adds `measuredMs` to each fix: a time whose differences are those between the measurements. It
 * follows `t`, except that fixes stamped on arrival in bursts are spaced at their mean interval.
 */
export function createBurstTimer() {
    let previousFix = null;
    let fixIndex = 0;
    let burstStarts = [];
    let lastBurstMs = -Infinity;

    function estimateIntervalMs(fix) {
        const [first, last] = [burstStarts[0], burstStarts.at(-1)];
        if (first !== last) {
            return (last.t - first.t) / (last.fixIndex - first.fixIndex);
        }
        const travelMs =
            fix.speedMps >= MIN_SPEED_MPS
                ? (1000 * getDistanceM(previousFix, fix)) / fix.speedMps
                : Infinity;
        return clampNumber(travelMs, 1, DEFAULT_INTERVAL_MS);
    }

    function getIntervalMs(fix) {
        const stepMs = fix.t - (previousFix?.t ?? 0);
        if (!previousFix || stepMs < 0 || stepMs >= MAX_GAP_MS) {
            burstStarts = [{t: fix.t, fixIndex}];
            lastBurstMs = -Infinity;
            return stepMs;
        }
        if (stepMs >= MAX_BURST_STEP_MS) {
            burstStarts = [...burstStarts, {t: fix.t, fixIndex}].slice(
                -MAX_BURST_COUNT
            );
        } else {
            const isBurst =
                fix.t - burstStarts.at(-1).t < MAX_BURST_DURATION_MS;
            lastBurstMs = isBurst ? fix.t : -Infinity;
        }
        return previousFix.t - lastBurstMs < BURST_MEMORY_MS
            ? estimateIntervalMs(fix)
            : stepMs;
    }

    function addFix(fix) {
        const measuredMs = (previousFix?.measuredMs ?? 0) + getIntervalMs(fix);
        fixIndex += 1;
        previousFix = {...fix, measuredMs};
        return previousFix;
    }

    return {addFix};
}
