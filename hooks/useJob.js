import {JOB_QUERY} from './jobQueries';
import useQuery from './useQuery';

/** The stored job, kept current. `job` is null while loading and when it is absent. */
export default function useJob(jobId) {
    const {value, status, retry} = useQuery(JOB_QUERY, jobId);

    return {job: value, status, retry};
}
