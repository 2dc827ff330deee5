import {createEmitter} from '../../utils/createEmitter';
import {createObservable} from '../../utils/createObservable';

const MAXIMUM_OPEN_JOB_COUNT = 3;
const NO_PAINT = [];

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
    const paintEmitter = createEmitter();
    // In order of opening. `paint` is null until it is next requested.
    const entries = new Map();
    let pinnedJobId = null;

    function publishMember(member, jobId, value) {
        observable.setState({
            [member]: {...observable.getState()[member], [jobId]: value}
        });
    }

    function publishTotals(jobId) {
        const {pointCount, ...totals} = entries
            .get(jobId)
            .accumulator.getTotals();
        publishMember('totalsByJobId', jobId, totals);
    }

    function publishResumePoint(jobId) {
        const resumePoint = entries.get(jobId).accumulator.getResumePoint();
        publishMember('resumePointByJobId', jobId, resumePoint);
    }

    function publishPaint(jobId) {
        entries.get(jobId).paint = null;
        paintEmitter.emit();
    }

    function closeJob(jobId) {
        if (entries.delete(jobId)) {
            const {totalsByJobId, resumePointByJobId} = observable.getState();
            observable.setState({
                totalsByJobId: omitKey(totalsByJobId, jobId),
                resumePointByJobId: omitKey(resumePointByJobId, jobId)
            });
            paintEmitter.emit();
        }
    }

    function setAccumulator(jobId, accumulator) {
        entries.delete(jobId);
        entries.set(jobId, {accumulator, paint: null});
        if (entries.size > MAXIMUM_OPEN_JOB_COUNT) {
            closeJob([...entries.keys()].find(id => id !== pinnedJobId));
        }
        publishTotals(jobId);
        publishPaint(jobId);
        // While recording, the resume point stays where the last pass ended.
        if (jobId !== pinnedJobId) {
            publishResumePoint(jobId);
        }
    }

    return {
        getState: observable.getState,
        subscribe: observable.subscribe,
        subscribeToPaint: paintEmitter.subscribe,
        getAccumulator: jobId => entries.get(jobId)?.accumulator ?? null,
        setAccumulator,
        closeJob,
        publishTotals,
        publishResumePoint,
        publishPaint,

        /** Keeps the recording job open; null releases it. */
        pinJob(jobId) {
            pinnedJobId = jobId;
        },

        /** Returns the same array until the paint changes. */
        getPaint(jobId) {
            const entry = entries.get(jobId);
            if (!entry) {
                return NO_PAINT;
            }
            entry.paint ??= entry.accumulator.getPaint();
            return entry.paint;
        }
    };
}
