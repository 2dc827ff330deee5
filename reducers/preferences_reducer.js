import {createSlice} from '@reduxjs/toolkit';

import {METERS_PER_FOOT, UNIT_SYSTEMS} from '../utils/units';

const initialState = {
    units: 'acres',
    defaultWidthM: 60 * METERS_PER_FOOT,
    defaultWidthUnit: 'ft',
    // The `{side, offsetM}` of the last boundary drive.
    boundaryEdge: null,
    mapStyle: 'satellite',
    isHeadingUp: true,
    isSoundOn: true,
    isBackgroundOfferDismissed: false,
    autoBackupUserId: null,
    hasSeenWarnings: false
};

/** By the version of the stored preferences that each one produces. */
export const PREFERENCE_MIGRATIONS = {
    // Version 1 left the initial width in feet when hectares were chosen.
    2: state =>
        state.units === 'hectares' &&
        state.defaultWidthM === initialState.defaultWidthM
            ? {...state, defaultWidthUnit: 'm'}
            : state
};

const preferencesSlice = createSlice({
    name: 'preferences',
    initialState,
    reducers: {
        preferencesChanged(state, {payload}) {
            if (payload.units && payload.units !== state.units) {
                state.defaultWidthUnit =
                    UNIT_SYSTEMS[payload.units].length.symbol;
            }
            Object.assign(state, payload);
        }
    }
});

export const {preferencesChanged} = preferencesSlice.actions;

export const selectPreferences = state => state.preferences;
export const selectUnits = state => state.preferences.units;

export default preferencesSlice.reducer;
