import {createSelector, createSlice} from '@reduxjs/toolkit';

import {
    belongsToOtherAccount,
    hasCloudCopy,
    hasLocalChanges,
    hasNewerCloudVersion,
    hasNewerFormat,
    isJobUploadDue,
    isUploadRejected
} from '../utils/backupRules';
import {selectIsAutoBackupOn, selectUserId} from './account_reducer';
import {selectIsOnline} from './connectivity_reducer';

// A mirror of the backup service's state, copied before the first screen. It has the backups of all accounts.
const backupSlice = createSlice({
    name: 'backup',
    initialState: {},
    reducers: {
        backupStateChanged: (state, action) => action.payload
    }
});

export const {backupStateChanged} = backupSlice.actions;

export const selectRestore = state => state.backup.restore;
const selectSyncErrorCode = state => state.backup.syncErrorCode;

/** When this device last read the signed-in account's changes to their end, or null. */
export const selectCheckedAt = state =>
    state.backup.accountsByUserId[selectUserId(state)]?.checkedAt ?? null;

export const selectUploadProgress = (state, jobId) =>
    state.backup.uploadProgressByJobId[jobId] ?? null;

const selectJobBackups = (state, jobId) =>
    state.backup.backupsByJobId[jobId] ?? [];

const selectAllBackups = createSelector(
    state => state.backup.backupsByJobId,
    backupsByJobId => Object.values(backupsByJobId).flat()
);

const selectAccountBackups = createSelector(
    [selectAllBackups, selectUserId],
    (backups, userId) => backups.filter(backup => backup.userId === userId)
);

/** The backups, in all accounts, with a deletion or the revocation of a known link still to send. */
export const selectPendingActions = createSelector(selectAllBackups, backups =>
    backups.filter(
        ({pendingAction, shareUrl}) =>
            pendingAction === 'deletion' || (pendingAction && shareUrl)
    )
);

export const selectRejectedDeletions = createSelector(
    selectAccountBackups,
    backups => backups.filter(backup => backup.isDeletionRejected)
);

export const selectLinkCount = state =>
    selectAccountBackups(state).filter(backup => backup.shareUrl).length;

/** The job's backup in the signed-in account, or null. */
export const selectBackup = (state, jobId) =>
    selectJobBackups(state, jobId).find(
        ({userId}) => userId === selectUserId(state)
    ) ?? null;

/** A cloud copy of the job in an account that is not signed in, a shared one first, or null. */
export function selectOtherAccountBackup(state, jobId) {
    const backups = selectJobBackups(state, jobId).filter(
        backup => backup.userId !== selectUserId(state) && hasCloudCopy(backup)
    );
    return backups.find(backup => backup.shareUrl) ?? backups[0] ?? null;
}

/** Why the due upload of `job` has not succeeded, or null. */
export function selectUploadErrorCode(state, job) {
    const backup = selectBackup(state, job.id);
    const isCurrentError = backup?.failedRevision === job.revision;
    return (isCurrentError && backup.errorCode) || selectSyncErrorCode(state);
}

function selectDueState(state, job) {
    if (isUploadRejected(selectBackup(state, job.id), job)) {
        return 'failed';
    }
    if (!selectIsOnline(state)) {
        return 'waiting';
    }
    return selectUploadErrorCode(state, job) ? 'failed' : 'queued';
}

/** @returns {string} A key of BACKUP_STATES in screens/backup/backupStates.js. */
export function selectBackupState(state, job) {
    const userId = selectUserId(state);
    const backups = selectJobBackups(state, job.id);
    const backup = selectBackup(state, job.id);
    const isAutoBackupOn = selectIsAutoBackupOn(state);
    if (!userId) {
        return backups.some(hasCloudCopy) ? 'signedOut' : 'local';
    }
    if (selectUploadProgress(state, job.id) !== null) {
        return 'uploading';
    }
    if (belongsToOtherAccount(backups, userId)) {
        return 'otherAccount';
    }
    if (hasNewerFormat(backup)) {
        return 'appOutdated';
    }
    if (hasNewerCloudVersion(backup)) {
        return hasLocalChanges(backup, job) ? 'conflict' : 'outdated';
    }
    if (isJobUploadDue(job, backups, {userId, isAutoBackupOn})) {
        return selectDueState(state, job);
    }
    if (!hasCloudCopy(backup)) {
        return backup?.isCloudDeleted ? 'cloudDeleted' : 'local';
    }
    return hasLocalChanges(backup, job) ? 'changed' : 'synced';
}

export default backupSlice.reducer;
