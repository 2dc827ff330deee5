const TIME_SLICE_MS = 20;

export const yieldToEventLoop = () =>
    new Promise(resolve => setTimeout(resolve, 0));

/**
 * Runs a generator to its return value without blocking the thread for much
 * longer than one time slice. The generator may yield its progress, 0 to 1.
 */
export async function runSteps(steps, {onProgress} = {}) {
    let sliceStartMs = performance.now();
    let step = steps.next();
    while (!step.done) {
        if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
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

/** For a loop that awaits: returns `endStep(progress)`, which yields to the event loop once a time slice. */
export function createTimeSlicer(onProgress) {
    let sliceStartMs = performance.now();
    return async progress => {
        if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
            onProgress?.(progress);
            await yieldToEventLoop();
            sliceStartMs = performance.now();
        }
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

/** Maps the progress of one phase, 0 to 1, to its range within the whole. */
export const scaleProgress = (onProgress, start, end) => progress =>
    onProgress?.(start + progress * (end - start));
