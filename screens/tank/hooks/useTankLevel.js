import {useSelector} from 'react-redux';

import {selectLiveTotals} from '../../../reducers/coverage_reducer';
import {calculateLevel, getTank} from '../../../utils/record/tank';

/** The job's `tank`, and its `level` at the live `totals`. Null without a capacity and a rate. */
export default function useTankLevel(job) {
    const tank = getTank(job);
    const hasTank = tank !== null && tank.problem !== 'noRate';
    const totals =
        useSelector(state =>
            hasTank ? selectLiveTotals(state, job.id) : null
        ) ?? job;

    if (!hasTank) {
        return null;
    }
    const level = tank.problem
        ? null
        : calculateLevel(tank, job.tankLevel, totals);
    return {tank, level, totals};
}
