import {createSlice} from '@reduxjs/toolkit';

const offlineMapsSlice = createSlice({
    name: 'offlineMaps',
    initialState: {areas: []},
    reducers: {
        offlineMapsStateChanged: (state, action) => action.payload
    }
});

export const {offlineMapsStateChanged} = offlineMapsSlice.actions;

export const selectOfflineAreas = state => state.offlineMaps.areas;

export default offlineMapsSlice.reducer;
