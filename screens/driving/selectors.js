import {selectLiveFix} from '../../reducers/location_reducer';
import {selectLiveTotals} from '../../reducers/coverage_reducer';
import {selectBoom} from '../../reducers/recording_reducer';
import {getFieldTotals} from '../../utils/record/fieldTotals';
import {getAppliedAreaM2} from '../../utils/record/amounts';

export const selectTotal = (state, jobId, name) =>
    selectLiveTotals(state, jobId)?.[name] ?? 0;

/** A member of `getFieldTotals` for a job that has a field. */
export const selectFieldTotal = (state, job, name) =>
    getFieldTotals(job.field, selectLiveTotals(state, job.id) ?? job)[name];

export function selectSteering(state, guidance) {
    const fix = selectLiveFix(state);
    return (
        fix &&
        guidance.getSteering(fix, {isReversing: selectBoom(state)?.isReversing})
    );
}

export const selectAppliedM2 = (state, jobId) =>
    getAppliedAreaM2({
        areaM2: selectTotal(state, jobId, 'areaM2'),
        overlapM2: selectTotal(state, jobId, 'overlapM2')
    });
