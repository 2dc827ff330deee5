// The queries about one job, for useQuery. Their argument is the job's id.

/** A query that is read again after each change to its job. */
export const createJobQuery = read => ({
    read,
    subscribe: ({jobs}, jobId, listener) =>
        jobs.subscribe(event => {
            // A screen that shows a deleted job is about to close.
            if (event.jobId === jobId && event.type !== 'deleted') {
                listener();
            }
        })
});

/** A query whose value also depends on other jobs, which a synchronization can change at any time. */
export const createCrossJobQuery = read => ({
    read,
    subscribe: ({jobs}, jobId, listener) =>
        jobs.subscribe(event => {
            if (event.jobId !== jobId || event.type !== 'deleted') {
                listener();
            }
        })
});

export const JOB_QUERY = createJobQuery(({jobs}, jobId) =>
    jobId ? jobs.getJob(jobId) : null
);

/** The job's own copy of its field's boundary, or null. */
export const BOUNDARY_QUERY = createJobQuery(({jobs}, jobId) =>
    jobs.getJobBoundary(jobId)
);

export const OUTLINE_QUERY = createJobQuery(({coverage}, jobId, options) =>
    coverage.getOutline(jobId, options)
);

/** The job's passes, each with `isRecording`. */
export const PASSES_QUERY = createJobQuery(async ({jobs}, jobId) => {
    const passes = await jobs.listPasses(jobId);
    const job = await jobs.getJob(jobId);

    return passes.map((pass, index) => ({
        ...pass,
        isRecording: job.status === 'recording' && index === passes.length - 1
    }));
});

/** Loads the job's live totals and paint, which then have their own subscriptions. */
export const OPEN_COVERAGE_QUERY = {
    read: ({coverage}, jobId, options) => coverage.openJob(jobId, options)
};
