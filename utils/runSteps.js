const TIME_SLICE_MS = 20;
const MAX_UNSLICED_POINT_COUNT = 20;

export const yieldToEventLoop = () =>
    new Promise(resolve => setTimeout(resolve, 0));

/**
 * Runs a generator to its return value without blocking the thread for much
 * longer than one time slice. The generator may yield its progress, 0 to 1.
 */
export async function runSteps(
    steps,
    {onProgress, sliceMs = TIME_SLICE_MS} = {}
) {
    let sliceStartMs = performance.now();
    let step = steps.next();
    while (!step.done) {
        if (performance.now() - sliceStartMs >= sliceMs) {
            if (step.value !== undefined) {
                onProgress?.(step.value);
            }
            await yieldToEventLoop();
            sliceStartMs = performance.now();
        }
        step = steps.next();
    }
    return step.value;
}

/**
 * For loops that await only settled promises: returns `endStep(progress)`, which
 * yields to the event loop once a time slice. Concurrent loops share the slice.
 */
export function createTimeSlicer({onProgress, sliceMs = TIME_SLICE_MS} = {}) {
    let sliceStartMs = performance.now();
    let pendingYield = null;

    return function endStep(progress) {
        if (!pendingYield && performance.now() - sliceStartMs >= sliceMs) {
            onProgress?.(progress);
            pendingYield = yieldToEventLoop().then(() => {
                sliceStartMs = performance.now();
                pendingYield = null;
            });
        }
        return pendingYield;
    };
}

/** Runs a generator to its return value at once. */
export function runStepsSync(steps) {
    let step = steps.next();
    while (!step.done) {
        step = steps.next();
    }
    return step.value;
}

/**
 * Runs steps that add `pointCount` points. Time slices need timers, which can
 * stop while the screen is locked, so only a backlog gets them.
 */
export const runPointSteps = (steps, pointCount) =>
    pointCount > MAX_UNSLICED_POINT_COUNT
        ? runSteps(steps)
        : runStepsSync(steps);

/** Maps the progress of one phase, 0 to 1, to its range within the whole. */
export const scaleProgress = (onProgress, start, end) => progress =>
    onProgress?.(start + progress * (end - start));
