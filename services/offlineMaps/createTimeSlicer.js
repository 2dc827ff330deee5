import {yieldToEventLoop} from '../../utils/runSteps';

const TIME_SLICE_MS = 8;

/**
 * Returns `yieldIfDue` for loops that await only settled promises, and so would
 * never give the event loop a turn. Concurrent loops share one time slice.
 */
export function createTimeSlicer() {
    let sliceStartMs = performance.now();
    let pendingYield = null;

    return function yieldIfDue() {
        if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
            pendingYield ??= yieldToEventLoop().then(() => {
                sliceStartMs = performance.now();
                pendingYield = null;
            });
        }
        return pendingYield;
    };
}
