import {createSlice} from '@reduxjs/toolkit';

const initialState = {permission: null, fix: null, signal: 'waiting'};

// Mirrors the state of the location service.
const locationSlice = createSlice({
    name: 'location',
    initialState,
    reducers: {locationStateChanged: (state, action) => action.payload}
});

export const {locationStateChanged} = locationSlice.actions;

export const selectLocationPermission = state => state.location.permission;
export const selectFix = state => state.location.fix;
export const selectSignal = state => state.location.signal;

export default locationSlice.reducer;
