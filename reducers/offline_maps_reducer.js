import {createSlice} from '@reduxjs/toolkit';

// Mirrors the state of the offline maps service, copied before the first screen.
const offlineMapsSlice = createSlice({
    name: 'offlineMaps',
    initialState: {},
    reducers: {
        offlineMapsStateChanged: (state, action) => action.payload
    }
});

export const {offlineMapsStateChanged} = offlineMapsSlice.actions;

export const selectOfflineAreas = state => state.offlineMaps.areas;
export const selectFreeBytes = state => state.offlineMaps.freeBytes;
export const selectIsDownloadRetrying = state => state.offlineMaps.isRetrying;
export const selectIsTileServiceReachable = state =>
    state.offlineMaps.isServiceReachable;
export const selectDownloadingAreaId = state =>
    selectOfflineAreas(state).find(area => area.state === 'downloading')?.id ??
    null;

export default offlineMapsSlice.reducer;
