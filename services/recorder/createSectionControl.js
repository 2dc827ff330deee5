import {
    findJob,
    readSectionStates,
    requireJob,
    saveSectionStates
} from '../../database/jobs';
import {ApplicationError} from '../../utils/ApplicationError';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {logError} from '../../utils/logError';
import {
    areValidStates,
    getSectionWidthsM,
    toPointSections
} from '../../utils/sections';

const RETRY_DELAY_MS = 2000;

/**
 * Holds the section states that the operator has set for each job whose coverage
 * is open, and publishes them as `sectionStatesByJobId`. Null means all on.
 */
export function createSectionControl({
    database,
    coverage,
    jobEvents,
    recorderState
}) {
    const queue = createSerialQueue();
    // Null while the job is being read.
    const jobsById = new Map();
    const unsavedJobIds = new Set();
    let retryTimer = null;

    const getStates = jobId =>
        recorderState.getState().sectionStatesByJobId[jobId];

    function publishStates(jobId, states) {
        const {sectionStatesByJobId} = recorderState.getState();
        recorderState.setState({
            sectionStatesByJobId: {...sectionStatesByJobId, [jobId]: states}
        });
    }

    async function readJob(jobId) {
        jobsById.set(jobId, await findJob(database, jobId));
        // Published states are newer than the stored ones after a failed write.
        if (getStates(jobId) === undefined) {
            publishStates(jobId, await readSectionStates(database, jobId));
        }
    }

    const loadJob = jobId => queue.enqueue(() => readJob(jobId));

    const refreshJob = jobId =>
        loadJob(jobId).catch(error =>
            logError(`The sections of job ${jobId} were not read`, error)
        );

    /** After a failure, it is retried until the database accepts the states. */
    async function saveStates() {
        clearTimeout(retryTimer);
        try {
            for (const jobId of unsavedJobIds) {
                await saveSectionStates(database, jobId, getStates(jobId));
                unsavedJobIds.delete(jobId);
            }
        } catch (error) {
            // The caller of setSections has received the first failure.
            retryTimer = setTimeout(
                () => queue.enqueue(saveStates).catch(() => {}),
                RETRY_DELAY_MS
            );
            throw error;
        }
    }

    /** The states apply from the next fix, also if storing them fails. */
    const setSections = (jobId, states) =>
        queue.enqueue(async () => {
            const job = await requireJob(database, jobId);
            const sectionCount = getSectionWidthsM(job).length;
            if (!areValidStates(states, sectionCount)) {
                throw new ApplicationError(
                    'invalidSections',
                    `states must be ${sectionCount} digits 0 or 1, not "${states}"`
                );
            }
            jobsById.set(jobId, job);
            publishStates(jobId, states.includes('0') ? states : null);
            unsavedJobIds.add(jobId);
            await saveStates();
        });

    coverage.subscribe(({totalsByJobId}) => {
        for (const jobId of Object.keys(totalsByJobId)) {
            if (!jobsById.has(jobId)) {
                jobsById.set(jobId, null);
                refreshJob(jobId);
            }
        }
    });
    jobEvents.subscribe(({type, jobId}) => {
        if (jobsById.has(jobId)) {
            if (type === 'finished' || type === 'deleted') {
                publishStates(jobId, null);
            }
            refreshJob(jobId);
        }
    });

    return {
        loadJob,
        setSections,
        waitUntilIdle: queue.waitUntilIdle,
        dispose: () => clearTimeout(retryTimer),

        /** The `sections` of a point recorded now. Call `loadJob` first. */
        getPointSections(jobId) {
            const job = jobsById.get(jobId);
            return job ? toPointSections(job, getStates(jobId)) : undefined;
        }
    };
}
