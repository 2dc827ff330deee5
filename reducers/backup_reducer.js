import {createSlice} from '@reduxjs/toolkit';

import {selectUserId} from './account_reducer';

// A mirror of the backup service's state. Backups and pending actions are those of all accounts.
const initialState = {
    backupsByJobId: {},
    pendingActions: [],
    uploadProgressByJobId: {},
    restore: null
};

const backupSlice = createSlice({
    name: 'backup',
    initialState,
    reducers: {
        backupStateChanged: (state, action) => action.payload
    }
});

export const {backupStateChanged} = backupSlice.actions;

export const selectRestore = state => state.backup.restore;
export const selectPendingActions = state => state.backup.pendingActions;

export const selectUploadProgress = (state, jobId) =>
    state.backup.uploadProgressByJobId[jobId] ?? null;

/** The job's backup in the signed-in account, or null. */
export const selectBackup = (state, jobId) =>
    state.backup.backupsByJobId[jobId]?.find(
        ({userId}) => userId === selectUserId(state)
    ) ?? null;

/** A cloud copy of the job in an account that is not signed in, a shared one first, or null. */
export function selectOtherAccountBackup(state, jobId) {
    const backups = (state.backup.backupsByJobId[jobId] ?? []).filter(
        ({userId, serverRevision}) =>
            userId !== selectUserId(state) && serverRevision !== null
    );
    return backups.find(backup => backup.shareUrl) ?? backups[0] ?? null;
}

export const selectIsRevocationPending = (state, jobId) =>
    selectPendingActions(state).some(
        action =>
            action.jobId === jobId && action.userId === selectUserId(state)
    );

/** @returns {'local'|'uploading'|'conflict'|'failed'|'changed'|'synced'} */
export function selectBackupState(state, job) {
    const backup = selectBackup(state, job.id);
    if (selectUploadProgress(state, job.id) !== null) {
        return 'uploading';
    }
    if (backup?.conflict) {
        return 'conflict';
    }
    const isFinished = job.status === 'finished';
    if (backup?.uploadRequest && isFinished) {
        return 'failed';
    }
    if (!backup?.serverRevision) {
        return 'local';
    }
    return isFinished && backup.uploadedRevision === job.revision
        ? 'synced'
        : 'changed';
}

export default backupSlice.reducer;
