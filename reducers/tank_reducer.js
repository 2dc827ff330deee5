import {createSlice} from '@reduxjs/toolkit';

// Mirrors the state of the tank service.
const tankSlice = createSlice({
    name: 'tank',
    initialState: {warning: null},
    reducers: {tankStateChanged: (state, action) => action.payload}
});

export const {tankStateChanged} = tankSlice.actions;

export const selectTankWarning = ({tank: {warning}}, jobId) =>
    warning?.jobId === jobId ? warning : null;

export default tankSlice.reducer;
