import {createSlice} from '@reduxjs/toolkit';

const initialState = {
    recordingJobId: null,
    storageError: null,
    isRoadOfferVisible: false,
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
export const selectIsRoadOfferVisible = state =>
    state.recording.isRoadOfferVisible;
export const selectRecoveredJobId = state => state.recording.recoveredJobId;
export const selectNotices = state => state.recording.notices;

export default recordingSlice.reducer;
