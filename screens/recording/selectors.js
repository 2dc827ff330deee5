import {
    selectFix,
    selectLocationPermission,
    selectSignal
} from '../../reducers/location_reducer';
import {selectLiveTotals} from '../../reducers/coverage_reducer';
import {getFieldTotals} from '../../utils/record/fieldTotals';

/** The latest fix, or null when it no longer says where the vehicle is. */
export const selectLiveFix = state =>
    ['good', 'weak'].includes(selectSignal(state)) ? selectFix(state) : null;

export const selectHasGoodSignal = state => selectSignal(state) === 'good';

export const selectTotal = (state, jobId, name) =>
    selectLiveTotals(state, jobId)?.[name] ?? 0;

/** A member of `getFieldTotals` for a job that has a field. */
export const selectFieldTotal = (state, job, name) =>
    getFieldTotals(job.field, selectLiveTotals(state, job.id) ?? job)[name];

export function selectSteering(state, guidance) {
    const fix = selectLiveFix(state);
    return fix && guidance.getSteering(fix);
}

/** Why recording cannot work: a key of LOCATION_PROBLEMS, or null. */
export function selectLocationProblem(state) {
    const permission = selectLocationPermission(state);
    if (permission === null) {
        return null;
    }
    if (['undetermined', 'denied'].includes(permission.access)) {
        return permission.access;
    }
    if (!permission.isLocationEnabled) {
        return 'disabled';
    }
    if (!permission.hasGpsProvider) {
        return 'gpsProviderMissing';
    }
    return permission.isPrecise ? null : 'approximate';
}
