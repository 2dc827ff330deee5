import useJobQuery from './useJobQuery';

const readJob = (services, jobId) =>
    jobId ? services.jobs.getJob(jobId) : null;

/** The stored job, kept current. `job` is null while loading and when it is absent. */
export default function useJob(jobId) {
    const {value, status, retry} = useJobQuery(jobId, readJob);

    return {job: value, status, retry};
}
