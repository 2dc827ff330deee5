import {
    deleteBackup,
    findBackups,
    listChildBackups,
    updateBackups,
    updateJobBackup
} from '../../database/backups';
import {
    deleteDocumentRows,
    listDocumentIdsWithChildren
} from '../../database/documents';
import {mayHaveCloudCopy} from '../../utils/backupRules';
import {createCloudCopyPatch} from '../sync/backupPatches';

// A base revision that matches no cloud copy.
const NO_REVISION = 0;
const CHILD_DELETION_PATCH = {
    pendingAction: 'deletion',
    isUploadRequested: true
};

function ignoreNotFound(error) {
    if (error.code !== 'notFound') {
        throw error;
    }
}

/** The patch for the backup of a job that is being deleted from this device. */
function createDeletionPatch(backup, job, shouldDeleteCloudCopy) {
    const patch = {
        name: job.name,
        uploadedRevision: null,
        isUploadRequested: false,
        errorCode: null
    };
    // The revocation also ends a link that is not known here yet.
    return shouldDeleteCloudCopy
        ? {
              ...patch,
              pendingAction: 'deletion',
              baseRevision: backup.cloudRevision ?? NO_REVISION
          }
        : {...patch, pendingAction: 'revocation'};
}

/**
 * Cloud deletions and link revocations of jobs. Each is stored with its account before it is sent,
 * and stays stored until the server confirms it.
 */
export function createPendingActions({
    api,
    database,
    feed,
    jobs,
    requestQueue,
    store
}) {
    const getAction = (session, jobId) =>
        store.getJobBackup(session, jobId)?.pendingAction;

    /** Sends the job's revocation, if one is pending. The caller holds the job's turn in `requestQueue`. */
    async function sendRevocation(session, jobId) {
        if (getAction(session, jobId) !== 'revocation') {
            return;
        }
        await feed.runBetweenReads(async () => {
            await api.revokeShareLink(session, jobId).catch(ignoreNotFound);
            await store.updateBackup(session, jobId, ({pendingAction}) => ({
                shareUrl: null,
                pendingAction: pendingAction === 'deletion' ? 'deletion' : null
            }));
        });
    }

    async function confirmDeletion(connection, key) {
        await updateJobBackup(connection, key, () => ({
            pendingAction: null,
            unconfirmedUploadId: null,
            isCloudDeleted: true,
            shareUrl: null
        }));
        // The job's flags and lines follow it.
        await updateBackups(
            connection,
            key.userId,
            await listChildBackups(connection, key),
            () => CHILD_DELETION_PATCH
        );
    }

    async function sendDeletion(session, jobId) {
        const {userId, baseRevision} = store.getJobBackup(session, jobId);
        try {
            // Release 1.0.0 stored no base with a deletion, so its copy may be a newer one and stays.
            await api
                .deleteJob(session, jobId, baseRevision ?? NO_REVISION)
                .catch(ignoreNotFound);
        } catch (error) {
            if (error.code !== 'conflict') {
                throw error;
            }
            const {current} = error.body;
            await store.updateBackup(session, jobId, backup => {
                const patch = createCloudCopyPatch(backup, current);
                // This device's own unconfirmed upload raises the base, and the deletion is sent again.
                return patch?.baseRevision === current.revision
                    ? patch
                    : {
                          ...patch,
                          pendingAction: 'revocation',
                          isDeletionRejected: true
                      };
            });
            return;
        }
        await database.runTransaction(connection =>
            confirmDeletion(connection, {userId, id: jobId})
        );
        await store.loadBackups([jobId]);
    }

    const sendAction = (session, jobId) =>
        requestQueue.enqueue(jobId, async () => {
            while (getAction(session, jobId) === 'deletion') {
                await feed.runBetweenReads(() => sendDeletion(session, jobId));
            }
            await sendRevocation(session, jobId);
        });

    /** Auto backup uploads flags and lines before their job, so an account can hold them without it. */
    async function deleteChildren(connection, jobId, jobBackups) {
        const childIds = await listDocumentIdsWithChildren(connection, [jobId]);
        await deleteDocumentRows(connection, childIds);
        const userIdsWithJob = jobBackups
            .filter(mayHaveCloudCopy)
            .map(backup => backup.userId);
        for (const backup of await findBackups(connection, childIds)) {
            if (
                mayHaveCloudCopy(backup) &&
                !userIdsWithJob.includes(backup.userId)
            ) {
                await updateBackups(
                    connection,
                    backup.userId,
                    [backup],
                    () => CHILD_DELETION_PATCH
                );
            }
        }
    }

    async function saveJobDeletion(connection, job, deletingUserId) {
        const backups = await findBackups(connection, [job.id]);
        for (const backup of backups) {
            const shouldDeleteCloudCopy = backup.userId === deletingUserId;
            if (mayHaveCloudCopy(backup)) {
                await updateJobBackup(connection, backup, () =>
                    createDeletionPatch(backup, job, shouldDeleteCloudCopy)
                );
            } else {
                await deleteBackup(connection, backup);
            }
        }
        await deleteChildren(connection, job.id, backups);
    }

    return {
        sendAction,
        sendRevocation,

        listJobIds: session =>
            store
                .listAccountBackups(session)
                .filter(backup => backup.pendingAction)
                .map(backup => backup.id),

        saveRevocation: (session, jobId) =>
            store.updateBackup(session, jobId, ({pendingAction}) => ({
                pendingAction: pendingAction ?? 'revocation'
            })),

        /**
         * Deletes the local job with its flags and lines. The same transaction stores the revocation of
         * its links in every account, and the deletion of its copy in the account `deletingUserId`, if any.
         */
        async deleteJob(jobId, deletingUserId) {
            const job = await jobs.getJob(jobId);
            if (job) {
                await jobs.deleteJob(jobId, {
                    inTransaction: connection =>
                        saveJobDeletion(connection, job, deletingUserId)
                });
                await store.loadBackups([jobId]);
            }
        }
    };
}
