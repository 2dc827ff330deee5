import {createEmitter} from '../../utils/createEmitter';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {runSteps, runStepsSync} from '../../utils/runSteps';

const NO_PAINT = [];

/**
 * The paint of the open jobs. It is built on the first request, and kept up to
 * date, in time slices, only while a map subscribes to it.
 */
export function createPaintStore(getAccumulator) {
    const emitter = createEmitter();
    const queue = createSerialQueue();
    const paintByJobId = new Map();
    const queuedJobIds = new Set();
    const subscriptions = new Set();

    function discardPaint(jobId) {
        paintByJobId.delete(jobId);
        emitter.emit();
    }

    async function rebuildPaint(jobId) {
        queuedJobIds.delete(jobId);
        const previousPaint = paintByJobId.get(jobId);
        if (!previousPaint) {
            return;
        }
        const paint = await runSteps(getAccumulator(jobId).buildPaint());
        if (paintByJobId.get(jobId) === previousPaint) {
            paintByJobId.set(jobId, paint);
            emitter.emit();
        }
    }

    /** Call after adding points. The previous paint stays until the new one is ready. */
    function updatePaint(jobId) {
        if (subscriptions.size === 0 || !paintByJobId.has(jobId)) {
            discardPaint(jobId);
        } else if (!queuedJobIds.has(jobId)) {
            queuedJobIds.add(jobId);
            queue.enqueue(() => rebuildPaint(jobId));
        }
    }

    /** Returns the same array until the paint changes. */
    function getPaint(jobId) {
        const accumulator = getAccumulator(jobId);
        if (accumulator && !paintByJobId.has(jobId)) {
            paintByJobId.set(jobId, runStepsSync(accumulator.buildPaint()));
        }
        return paintByJobId.get(jobId) ?? NO_PAINT;
    }

    function subscribe(listener) {
        const unsubscribe = emitter.subscribe(listener);
        subscriptions.add(unsubscribe);
        return () => {
            subscriptions.delete(unsubscribe);
            unsubscribe();
        };
    }

    return {
        discardPaint,
        updatePaint,
        getPaint,
        subscribe,
        waitUntilIdle: queue.waitUntilIdle
    };
}
