import {isUnconfirmedCopy} from '../../utils/backupRules';

// Patches for a Backup of database/backups.js. Responses can arrive in any order, so one that is
// older than `cloudRevision` changes nothing.

const isStale = (backup, revision) =>
    revision !== null && revision < (backup.cloudRevision ?? 0);

/** Release 1.0.0 recorded no format, and restored a job of a later one without its new members. */
const isIncompleteRestore = (backup, summary) =>
    isUnconfirmedCopy(backup) &&
    backup.pendingAction !== 'deletion' &&
    summary.formatVersion > 1;

/** The cloud holds the version that `summary` describes. Members that it lacks stay as they are. */
export function createCloudCopyPatch(backup, summary) {
    if (isStale(backup, summary.revision)) {
        return null;
    }
    const patch = {
        cloudRevision: summary.revision,
        isCloudDeleted: false,
        formatVersion: summary.formatVersion ?? backup.formatVersion,
        name: summary.name ?? backup.name,
        pointCount: summary.pointCount ?? backup.pointCount,
        uploadedAt: summary.uploadedAt ?? backup.uploadedAt
    };
    const isOwnUpload =
        backup.unconfirmedUploadId !== null &&
        backup.unconfirmedUploadId === summary.uploadId;
    if (isOwnUpload) {
        // The response was lost, so the local revision that the cloud holds is unknown.
        return {
            ...patch,
            baseRevision: summary.revision,
            uploadedRevision: null
        };
    }
    return isIncompleteRestore(backup, summary)
        ? {...patch, baseRevision: null}
        : patch;
}

/** The cloud copy is deleted. `revision` is its tombstone's, or null when it left none. */
export function createTombstonePatch(backup, {revision}) {
    const isKnown = backup.isCloudDeleted && backup.cloudRevision === revision;
    if (isKnown || isStale(backup, revision)) {
        return null;
    }
    const patch = {
        cloudRevision: revision,
        isCloudDeleted: true,
        unconfirmedUploadId: null,
        isDeletionRejected: false,
        shareUrl: null
    };
    // The job is now the only copy, and a tap from before the deletion must not undo it.
    return backup.kind === 'job'
        ? {...patch, uploadedRevision: null, isUploadRequested: false}
        : patch;
}

/** The local revision `localRevision` equals the cloud version that `summary` describes. */
export const createSyncedPatch = (backup, summary, localRevision) => ({
    ...createCloudCopyPatch(backup, summary),
    baseRevision: summary.revision,
    uploadedRevision: localRevision,
    isUploadRequested: false,
    unconfirmedUploadId: null,
    isDeletionRejected: false,
    errorCode: null,
    conflictCopy: null
});

export const UPLOAD_REQUEST_PATCH = {isUploadRequested: true, errorCode: null};

/** The revision that a write names. Naming a tombstone's brings the item back. */
export const getWriteBase = backup =>
    backup.isCloudDeleted || backup.cloudRevision === null
        ? backup.cloudRevision
        : backup.baseRevision;
