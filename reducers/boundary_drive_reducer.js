import {createSlice} from '@reduxjs/toolkit';

// Mirrors the state of the boundary drive service, copied before the first screen.
const boundaryDriveSlice = createSlice({
    name: 'boundaryDrive',
    initialState: {},
    reducers: {boundaryDriveStateChanged: (state, action) => action.payload}
});

export const {boundaryDriveStateChanged} = boundaryDriveSlice.actions;

/** The unfinished drive, recording or paused; or null. */
export const selectDrive = state => state.boundaryDrive.drive;
export const selectLapPreview = state => state.boundaryDrive.preview;
export const selectIsDriveRecording = state => state.boundaryDrive.isRecording;
export const selectDriveStorageError = state =>
    state.boundaryDrive.storageError;
export const selectDriveDropReason = state => state.boundaryDrive.dropReason;

export default boundaryDriveSlice.reducer;
