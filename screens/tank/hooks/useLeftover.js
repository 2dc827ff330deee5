import {createJobQuery} from '../../../hooks/jobQueries';
import useQuery from '../../../hooks/useQuery';
import {convertAmount} from '../../../utils/record/amountUnits';

const LEFTOVER_QUERY = createJobQuery(({tank}, jobId) =>
    tank.findLeftover(jobId)
);

/** The result of `findLeftover`, with the `level` that it gives `tank`: 0 for another mix. Or null. */
export default function useLeftover(job, tank) {
    const leftover = useQuery(LEFTOVER_QUERY, job.id).value;

    if (!leftover) {
        return null;
    }
    const amount = leftover.isSameMix ? convertAmount(leftover, tank.unit) : 0;
    return {...leftover, level: Math.min(tank.capacity, amount ?? 0)};
}
