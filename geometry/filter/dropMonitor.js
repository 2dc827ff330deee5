import {getDistanceM} from '../measure';
import {MAX_GAP_MS, MIN_SPEED_MPS} from './fix';

/** Stands for the interval of a fix that repeats the previous time. */
const REPEAT_INTERVAL_MS = 1000;

/**
 * Reports why the fixes of a moving machine have been dropped for 10 s.
 *
 * @typedef {'accuracy'|'frozen'|'jump'|'slow'|'sparse'|'time'} DropReason
 */
export function createDropMonitor() {
    let lastFix = null;
    let lastReason = null;
    let durationMs = 0;

    /** @param {DropReason|null} reason null unless `fix` was dropped */
    function addFix(fix, reason) {
        if (reason && lastReason) {
            const intervalMs =
                Math.abs(fix.t - lastFix.t) || REPEAT_INTERVAL_MS;
            const speedMps =
                fix.speedMps ||
                (1000 * getDistanceM(lastFix, fix)) / intervalMs;
            const isMoving = reason === 'slow' || speedMps >= MIN_SPEED_MPS;
            durationMs += isMoving ? intervalMs : 0;
        } else {
            durationMs = 0;
        }
        lastFix = fix;
        lastReason = reason;
    }

    return {
        addFix,
        /** @returns {DropReason|null} */
        getReason: () => (durationMs >= MAX_GAP_MS ? lastReason : null)
    };
}
