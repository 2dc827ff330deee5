import {createConflictPatch, NO_CLOUD_COPY_PATCH} from './backupPatches';

/** The patch that brings `backup` in line with the server's `summary`, or null if they agree. */
function findPatch(backup, summary) {
    if (!summary) {
        return NO_CLOUD_COPY_PATCH;
    }
    const isOwnUpload =
        backup.unconfirmedUploadId !== null &&
        backup.unconfirmedUploadId === summary.uploadId;
    if (summary.revision !== backup.serverRevision && !isOwnUpload) {
        return createConflictPatch(summary);
    }
    return summary.shareUrl === backup.shareUrl
        ? null
        : {shareUrl: summary.shareUrl};
}

/**
 * Records the cloud copies that other devices have replaced, deleted, shared or stopped sharing.
 * `backupsByJobId` is the state from before `summaries` was requested; a row that has changed
 * since then is newer than its summary.
 */
export async function reconcileBackups(
    store,
    {userId, backupsByJobId, summaries}
) {
    const summariesById = new Map(
        summaries.map(summary => [summary.id, summary])
    );
    for (const [jobId, backups] of Object.entries(backupsByJobId)) {
        const backup = backups.find(candidate => candidate.userId === userId);
        const patch =
            backup?.serverRevision &&
            findPatch(backup, summariesById.get(jobId));
        if (patch && store.getState().backupsByJobId[jobId] === backups) {
            await store.saveBackup(backup, patch);
        }
    }
}
