import {createSlice} from '@reduxjs/toolkit';

const MAXIMUM_WORK_SAMPLE_COUNT = 20;
const NO_WORK_SAMPLES = [];

const initialState = {
    overlapWarningByJobId: {},
    isPreviousJobVisibleByJobId: {},
    workSamplesByJobId: {}
};

// State of the Recording screen that persists after the screen unmounts, until the process exits.
const recordingViewSlice = createSlice({
    name: 'recordingView',
    initialState,
    reducers: {
        overlapWarningChanged(state, {payload: warning}) {
            state.overlapWarningByJobId[warning.jobId] = warning;
        },
        previousJobToggled({isPreviousJobVisibleByJobId}, {payload: jobId}) {
            isPreviousJobVisibleByJobId[jobId] =
                !isPreviousJobVisibleByJobId[jobId];
        },
        workSampleAdded(state, {payload: {jobId, ...sample}}) {
            const samples = state.workSamplesByJobId[jobId] ?? [];
            const last = samples.at(-1);
            // Totals from before an edit of the job do not compare with those after it.
            const isComparable =
                last?.settingsKey === sample.settingsKey &&
                last.durationS < sample.durationS;
            state.workSamplesByJobId[jobId] = isComparable
                ? [...samples, sample].slice(-MAXIMUM_WORK_SAMPLE_COUNT)
                : [sample];
        }
    }
});

export const {overlapWarningChanged, previousJobToggled, workSampleAdded} =
    recordingViewSlice.actions;

/** `{jobId, widthM, isDismissed}` once GPS has been too coarse for the job's current width, or null. */
export function selectOverlapWarning(state, {id, widthM}) {
    const warning = state.recordingView.overlapWarningByJobId[id];
    return warning?.widthM === widthM ? warning : null;
}

export const selectIsPreviousJobVisible = (state, jobId) =>
    state.recordingView.isPreviousJobVisibleByJobId[jobId] ?? false;

/** The job's recent totals `{areaM2, durationS}` with these coverage settings, oldest first. */
export function selectWorkSamples(state, jobId, settingsKey) {
    const samples = state.recordingView.workSamplesByJobId[jobId];
    return samples?.[0].settingsKey === settingsKey ? samples : NO_WORK_SAMPLES;
}

export default recordingViewSlice.reducer;
