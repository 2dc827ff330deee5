import {createCrossJobQuery} from '../../../hooks/jobQueries';
import useQuery from '../../../hooks/useQuery';

const INTERVENTION_QUERY = createCrossJobQuery(({tank}, jobId) =>
    tank.findIntervention(jobId)
);

/** The use of the implement by another job that outdates the level of `job`, as a `useQuery` result. */
export default function useIntervention(job) {
    return useQuery(INTERVENTION_QUERY, job.id);
}
