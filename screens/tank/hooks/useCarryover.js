import {createCrossJobQuery} from '../../../hooks/jobQueries';
import useQuery from '../../../hooks/useQuery';
import {convertAmount} from '../../../utils/record/amountUnits';

const CARRYOVER_QUERY = createCrossJobQuery(({tank}, jobId) =>
    tank.findCarryover(jobId)
);

/** The result of `findCarryover`, with the `level` that it gives `tank`: 0 for another mix. Or null. */
export default function useCarryover(job, tank) {
    const carryover = useQuery(CARRYOVER_QUERY, job.id).value;

    if (!carryover) {
        return null;
    }
    const amount = carryover.isSameMix
        ? convertAmount(carryover, tank.unit)
        : 0;
    return {...carryover, level: Math.min(tank.capacity, amount ?? 0)};
}
