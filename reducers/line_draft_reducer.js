import {createSlice} from '@reduxjs/toolkit';

// Mirrors the state of the line draft service, copied before the first screen.
const lineDraftSlice = createSlice({
    name: 'lineDraft',
    initialState: {},
    reducers: {lineDraftStateChanged: (state, action) => action.payload}
});

export const {lineDraftStateChanged} = lineDraftSlice.actions;

/** The guidance line that is being driven from A to B in this job, or null. */
export const selectLineDraft = ({lineDraft: {draft}}, jobId) =>
    draft?.jobId === jobId ? draft : null;

export default lineDraftSlice.reducer;
