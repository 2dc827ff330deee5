import {
    deleteJobBackups,
    deletePendingAction,
    findPendingAction,
    listJobBackups,
    saveBackup,
    savePendingAction
} from '../../database/backups';
import {NO_CLOUD_COPY_PATCH} from './backupPatches';

/**
 * Cloud deletions and link revocations. Each is stored with its account before it is sent, and
 * stays stored until the server confirms it.
 */
export function createPendingActions({api, database, jobs, store}) {
    /** Sends the job's pending action, if it has one. The caller runs exclusively for the job. */
    async function completeAction(session, jobId) {
        const key = {userId: session.userId, jobId};
        const action = await findPendingAction(database, key);
        if (!action) {
            return;
        }
        const isDeletion = action.type === 'deletion';
        try {
            await (isDeletion
                ? api.deleteJob(session, jobId)
                : api.revokeShareLink(session, jobId));
        } catch (error) {
            if (error.code !== 'notFound') {
                throw error;
            }
        }
        await store.updateJob(jobId, async connection => {
            await deletePendingAction(connection, key, action.type);
            await saveBackup(
                connection,
                key,
                isDeletion ? NO_CLOUD_COPY_PATCH : {shareUrl: null}
            );
        });
    }

    async function queueDeletionActions(connection, job, deletingUserId) {
        for (const backup of await listJobBackups(connection, job.id)) {
            if (backup.shareUrl) {
                await savePendingAction(connection, backup, {
                    jobName: job.name,
                    type: 'revocation'
                });
            }
        }
        if (deletingUserId) {
            await savePendingAction(
                connection,
                {userId: deletingUserId, jobId: job.id},
                {jobName: job.name, type: 'deletion'}
            );
        }
        await deleteJobBackups(connection, job.id);
    }

    return {
        completeAction,

        /** Resolves, when every action has been tried, to the first error or null. */
        async completeAllActions(session) {
            let firstError = null;
            for (const {userId, jobId} of store.getState().pendingActions) {
                if (userId === session.userId) {
                    const error = await store
                        .runExclusively(jobId, () =>
                            completeAction(session, jobId)
                        )
                        .catch(actionError => actionError);
                    firstError = firstError ?? error ?? null;
                }
            }
            return firstError;
        },

        async queueRevocation(session, jobId) {
            const job = await jobs.getJob(jobId);
            await store.updateJob(jobId, connection =>
                savePendingAction(
                    connection,
                    {userId: session.userId, jobId},
                    {jobName: job.name, type: 'revocation'}
                )
            );
        },

        /**
         * Deletes the local job and, in the same transaction, queues the revocation of its links in
         * every account and the deletion of its cloud copy in the account `deletingUserId`, if any.
         */
        async deleteJob(jobId, deletingUserId) {
            const job = await jobs.getJob(jobId);
            if (job) {
                await jobs.deleteJob(jobId, {
                    inTransaction: connection =>
                        queueDeletionActions(connection, job, deletingUserId)
                });
                await store.refreshJob(jobId);
            }
        }
    };
}
