import {createSlice} from '@reduxjs/toolkit';

const initialState = {pointAByJobId: {}, overlapWarningByJobId: {}};

// State of the Recording screen that outlasts the screen, but not the process.
const recordingViewSlice = createSlice({
    name: 'recordingView',
    initialState,
    reducers: {
        pointAChanged(state, {payload: {jobId, pointA}}) {
            state.pointAByJobId[jobId] = pointA;
        },
        overlapWarningChanged(state, {payload: warning}) {
            state.overlapWarningByJobId[warning.jobId] = warning;
        }
    }
});

export const {overlapWarningChanged, pointAChanged} =
    recordingViewSlice.actions;

export const selectPointA = (state, jobId) =>
    state.recordingView.pointAByJobId[jobId] ?? null;

/** `{jobId, widthM, isDismissed}` once GPS has been too coarse for the job's current width, or null. */
export function selectOverlapWarning(state, {id, widthM}) {
    const warning = state.recordingView.overlapWarningByJobId[id];
    return warning?.widthM === widthM ? warning : null;
}

export default recordingViewSlice.reducer;
