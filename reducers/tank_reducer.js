import {createSlice} from '@reduxjs/toolkit';

// Mirrors the state of the tank service, copied before the first screen.
const tankSlice = createSlice({
    name: 'tank',
    initialState: {},
    reducers: {tankStateChanged: (state, action) => action.payload}
});

export const {tankStateChanged} = tankSlice.actions;

export const selectTankWarning = ({tank: {warning}}, jobId) =>
    warning?.jobId === jobId ? warning : null;

export default tankSlice.reducer;
