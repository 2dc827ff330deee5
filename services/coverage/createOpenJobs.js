import {createEmitter} from '../../utils/createEmitter';
import {createObservable} from '../../utils/createObservable';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {runSteps, runStepsSync} from '../../utils/runSteps';

const NO_PAINT = [];

const MAXIMUM_OPEN_JOB_COUNT = 3;

const omitKey = (object, key) =>
    Object.fromEntries(Object.entries(object).filter(([name]) => name !== key));

/**
 * The paint of the open jobs. It is built on the first request, and kept up to
 * date, in time slices, only while a map subscribes to it.
 */
function createPaintStore(getAccumulator) {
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

    function subscribeToPaint(listener) {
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
        subscribeToPaint,
        waitUntilIdle: queue.waitUntilIdle
    };
}

/**
 * Holds the accumulators of the recording job and of the most recently opened
 * jobs, and publishes their totals, resume points and paint.
 */
export function createOpenJobs() {
    const observable = createObservable({
        totalsByJobId: {},
        resumePointByJobId: {}
    });
    // In order of opening.
    const accumulators = new Map();
    const getAccumulator = jobId => accumulators.get(jobId) ?? null;
    const paintStore = createPaintStore(getAccumulator);
    let pinnedJobId = null;

    function publishMember(member, jobId, value) {
        observable.setState({
            [member]: {...observable.getState()[member], [jobId]: value}
        });
    }

    function publishTotals(jobId) {
        const accumulator = getAccumulator(jobId);
        const {pointCount, ...totals} = accumulator.getTotals();
        publishMember('totalsByJobId', jobId, {
            ...totals,
            hasCoverageFailed: accumulator.hasFailed()
        });
    }

    function publishResumePoint(jobId) {
        const resumePoint = getAccumulator(jobId).getResumePoint();
        publishMember('resumePointByJobId', jobId, resumePoint);
    }

    function closeJob(jobId) {
        if (accumulators.delete(jobId)) {
            const {totalsByJobId, resumePointByJobId} = observable.getState();
            observable.setState({
                totalsByJobId: omitKey(totalsByJobId, jobId),
                resumePointByJobId: omitKey(resumePointByJobId, jobId)
            });
            paintStore.discardPaint(jobId);
        }
    }

    function setAccumulator(jobId, accumulator) {
        accumulators.delete(jobId);
        accumulators.set(jobId, accumulator);
        if (accumulators.size > MAXIMUM_OPEN_JOB_COUNT) {
            closeJob([...accumulators.keys()].find(id => id !== pinnedJobId));
        }
        publishTotals(jobId);
        paintStore.discardPaint(jobId);
        // While recording, the resume point stays where the last pass ended.
        if (jobId !== pinnedJobId) {
            publishResumePoint(jobId);
        }
    }

    return {
        getState: observable.getState,
        subscribe: observable.subscribe,
        subscribeToPaint: paintStore.subscribeToPaint,
        getPaint: paintStore.getPaint,
        getAccumulator,
        setAccumulator,
        closeJob,
        publishTotals,
        publishResumePoint,
        updatePaint: paintStore.updatePaint,
        waitUntilIdle: paintStore.waitUntilIdle,

        /** Keeps the recording job open; null releases it. */
        pinJob(jobId) {
            pinnedJobId = jobId;
        }
    };
}
