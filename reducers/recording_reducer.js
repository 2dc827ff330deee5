import {createSlice} from '@reduxjs/toolkit';

const initialState = {
    recordingJobId: null,
    storageError: null,
    dropReason: null,
    roadOfferByJobId: {},
    roadRemoval: null,
    flagWarning: null,
    recoveredJobId: null,
    notices: []
};

// Mirrors the state of the recorder.
const recordingSlice = createSlice({
    name: 'recording',
    initialState,
    reducers: {recordingStateChanged: (state, action) => action.payload}
});

export const {recordingStateChanged} = recordingSlice.actions;

export const selectRecordingJobId = state => state.recording.recordingJobId;
export const selectStorageError = state => state.recording.storageError;
/** Undefined while the job's points are being examined; null if it has no road travel. */
export const selectRoadOffer = (state, jobId) =>
    state.recording.roadOfferByJobId[jobId];
export const selectRoadRemoval = state => state.recording.roadRemoval;
export const selectFlagWarning = state => state.recording.flagWarning;
export const selectDropReason = state => state.recording.dropReason;
export const selectRecoveredJobId = state => state.recording.recoveredJobId;
export const selectNotices = state => state.recording.notices;

export default recordingSlice.reducer;
