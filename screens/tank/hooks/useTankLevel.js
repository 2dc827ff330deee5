import {useSelector} from 'react-redux';

import {selectLiveTotals} from '../../../reducers/coverage_reducer';
import {calculateLevel, getTank} from '../../../utils/record/tank';
import useIntervention from './useIntervention';

/**
 * The job's `tank`, and its `level` at the live `totals`. The level is null after an `intervention`,
 * and while `isPending`, before that is known. Null without a capacity and a rate.
 */
export default function useTankLevel(job) {
    const tank = getTank(job);
    const hasTank = tank !== null && tank.problem !== 'noRate';
    const totals =
        useSelector(state =>
            hasTank ? selectLiveTotals(state, job.id) : null
        ) ?? job;
    const {value: intervention, status} = useIntervention(job);

    if (!hasTank) {
        return null;
    }
    const isPending = job.tankLevel !== null && status !== 'ready';
    const level =
        tank.problem || intervention || isPending
            ? null
            : calculateLevel(tank, job.tankLevel, totals);
    return {tank, level, totals, intervention, isPending};
}
