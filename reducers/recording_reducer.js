import {createSlice} from '@reduxjs/toolkit';

import {intersectStates, resolveStates} from '../utils/sections';

// Mirrors the state of the recorder, copied before the first screen.
const recordingSlice = createSlice({
    name: 'recording',
    initialState: {},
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

/** The implement's pose at the last point of the pass being recorded, or null. */
export const selectBoom = state => state.recording.boom;

/** The section states that the operator has set. */
export const selectManualSections = (state, job) =>
    resolveStates(job, state.recording.sectionStatesByJobId[job.id]);

/** The section states after automatic shut-off. */
export function selectAppliedSections(state, job) {
    const boom = selectRecordingJobId(state) === job.id && selectBoom(state);
    const shutoffStates = job.hasAutoShutoff ? boom?.shutoffSections : null;
    return intersectStates(
        selectManualSections(state, job),
        resolveStates(job, shutoffStates)
    );
}

export default recordingSlice.reducer;
