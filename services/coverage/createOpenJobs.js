import {createObservable} from '../../utils/createObservable';
import {createPaintStore} from './createPaintStore';

const MAXIMUM_OPEN_JOB_COUNT = 3;

const omitKey = (object, key) =>
    Object.fromEntries(Object.entries(object).filter(([name]) => name !== key));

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
        subscribeToPaint: paintStore.subscribe,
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
