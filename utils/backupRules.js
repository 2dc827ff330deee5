// Rules that the backup service and the screens share. `backup` is a Backup of
// database/backups.js, or null; `item` is the local job or document, with its `revision`.

/** The format of every job and document that this app uploads, and the newest that it can read. */
export const FORMAT_VERSION = 2;

const NON_RETRYABLE_ERROR_CODES = [
    'appOutdated',
    'quotaExceeded',
    'rejected',
    'tooLarge'
];

// These would fail the requests for every other item as well.
const CONNECTION_ERROR_CODES = [
    'cancelled',
    'offline',
    'rateLimited',
    'serverBusy',
    'sessionExpired',
    'timeout',
    'unreachable'
];

export const isConnectionError = ({code}) =>
    CONNECTION_ERROR_CODES.includes(code);

/** Whether the server would answer the same upload with the same error again. */
export const isNonRetryableError = ({code}) =>
    NON_RETRYABLE_ERROR_CODES.includes(code);

export const hasCloudCopy = backup =>
    Boolean(backup?.cloudRevision) && !backup.isCloudDeleted;

/** A job's cloud copy that release 1.0.0 recorded, and that no response has described since. */
export const isUnconfirmedCopy = backup =>
    hasCloudCopy(backup) &&
    backup.kind === 'job' &&
    backup.formatVersion === null;

/** Also true while the response to an upload is outstanding. */
export const mayHaveCloudCopy = backup =>
    hasCloudCopy(backup) || Boolean(backup?.unconfirmedUploadId);

/** Whether the cloud holds a version that the local item does not build on. */
export const hasNewerCloudVersion = backup =>
    hasCloudCopy(backup) && backup.cloudRevision !== backup.baseRevision;

/** Whether a newer app wrote the cloud copy, so that this one would drop members. */
export const hasNewerFormat = backup =>
    hasCloudCopy(backup) && backup.formatVersion > FORMAT_VERSION;

export const hasLocalChanges = (backup, item) =>
    item.revision !== backup?.uploadedRevision;

export const isBackedUp = (backup, item) =>
    hasCloudCopy(backup) && !hasLocalChanges(backup, item);

/** Whether the item's current revision was rejected, and waits for an edit or a tap. */
export const isUploadRejected = (backup, item) =>
    backup?.failedRevision === item.revision &&
    isNonRetryableError({code: backup.errorCode});

/** `backups` are those of one item in all accounts. */
export const belongsToOtherAccount = (backups, userId) =>
    backups.length > 0 && backups.every(backup => backup.userId !== userId);

/**
 * Whether the job is to be uploaded to the account `userId` without a further tap. A cloud copy that
 * was deleted, and a job of another account, need a tap on Upload.
 */
export function isJobUploadDue(job, backups, {userId, isAutoBackupOn}) {
    const backup = backups.find(candidate => candidate.userId === userId);
    if (job.status !== 'finished' || hasNewerCloudVersion(backup)) {
        return false;
    }
    const isAutomatic =
        isAutoBackupOn &&
        hasLocalChanges(backup, job) &&
        !backup?.isCloudDeleted &&
        !belongsToOtherAccount(backups, userId);
    return Boolean(backup?.isUploadRequested) || isAutomatic;
}
