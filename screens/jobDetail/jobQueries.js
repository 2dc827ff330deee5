// The reads that Job Detail and the Pass screen give to useJobQuery.

export const readOutline = (services, jobId, options) =>
    services.coverage.getOutline(jobId, options);

/** The job's passes, each with `isRecording`. */
export async function readPasses(services, jobId) {
    const passes = await services.passes.listPasses(jobId);
    const job = await services.jobs.getJob(jobId);

    return passes.map((pass, index) => ({
        ...pass,
        isRecording: job.status === 'recording' && index === passes.length - 1
    }));
}
