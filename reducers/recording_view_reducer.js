import {createSlice} from '@reduxjs/toolkit';

const initialState = {pointAByJobId: {}};

// State of the Recording screen that outlasts the screen, but not the process.
const recordingViewSlice = createSlice({
    name: 'recordingView',
    initialState,
    reducers: {
        pointAChanged(state, {payload: {jobId, pointA}}) {
            state.pointAByJobId[jobId] = pointA;
        }
    }
});

export const {pointAChanged} = recordingViewSlice.actions;

export const selectPointA = (state, jobId) =>
    state.recordingView.pointAByJobId[jobId] ?? null;

export default recordingViewSlice.reducer;
