import {createSlice} from '@reduxjs/toolkit';

// Mirrors the state of the location service, copied before the first screen.
const locationSlice = createSlice({
    name: 'location',
    initialState: {},
    reducers: {locationStateChanged: (state, action) => action.payload}
});

export const {locationStateChanged} = locationSlice.actions;

export const selectLocationPermission = state => state.location.permission;
export const selectFix = state => state.location.fix;
export const selectSignal = state => state.location.signal;

/** The latest fix, or null when it is stale. */
export const selectLiveFix = state =>
    ['good', 'weak'].includes(selectSignal(state)) ? selectFix(state) : null;

export const selectHasUsableSignal = state => selectSignal(state) === 'good';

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

/** False also until the permission has been read. */
export const selectHasLocationAccess = state =>
    selectLocationPermission(state) !== null &&
    selectLocationProblem(state) === null;

export default locationSlice.reducer;
