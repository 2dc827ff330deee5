import {createSlice} from '@reduxjs/toolkit';

// Mirrors the state of the coverage service, copied before the first screen.
const coverageSlice = createSlice({
    name: 'coverage',
    initialState: {},
    reducers: {coverageStateChanged: (state, action) => action.payload}
});

export const {coverageStateChanged} = coverageSlice.actions;

export const selectLiveTotals = (state, jobId) =>
    state.coverage.totalsByJobId[jobId] ?? null;
export const selectResumePoint = (state, jobId) =>
    state.coverage.resumePointByJobId[jobId] ?? null;

export default coverageSlice.reducer;
