import {deleteCloudAccount, updateBackups} from '../../database/backups';
import {hasLocalChanges} from '../../utils/backupRules';
import {createKeyedQueue} from '../../utils/createKeyedQueue';
import {UPLOAD_REQUEST_PATCH} from '../sync/backupPatches';
import {createChangeFeed} from '../sync/createChangeFeed';
import {createDocumentSync} from '../sync/createDocumentSync';
import {assertFinished} from './assertFinished';
import {createBackupStore} from './createBackupStore';
import {createConflictCopier} from './createConflictCopier';
import {createConflictResolver} from './createConflictResolver';
import {createJobDownloader} from './createJobDownloader';
import {createJobUploader} from './createJobUploader';
import {createPendingActions} from './createPendingActions';
import {createRestorer} from './createRestorer';
import {createShareLink} from './createShareLink';
import {createSynchronizer} from './createSynchronizer';
import {createSyncTriggers} from './createSyncTriggers';
import {summarizeBackup} from './summarizeBackup';

/** Every part receives the service's dependencies and the parts that it uses. */
function createParts(dependencies) {
    const store = createBackupStore(dependencies);
    // Orders the requests about one job, so that a deletion cannot precede an earlier upload.
    const requestQueue = createKeyedQueue();
    const feed = createChangeFeed({
        ...dependencies,
        store,
        onChange: () => synchronizer.handleCloudChange()
    });
    const common = {...dependencies, feed, requestQueue, store};
    const documentSync = createDocumentSync(common);
    const downloader = createJobDownloader(common);
    const pendingActions = createPendingActions(common);
    const uploadJob = createJobUploader({...common, pendingActions});
    const transfers = {documentSync, downloader, pendingActions, uploadJob};
    const synchronizer = createSynchronizer({...common, ...transfers});
    return {...common, ...transfers, synchronizer};
}

/** Every operation binds the session that it starts in, and ends with that session. */
export function createBackupService(dependencies) {
    const parts = createParts(dependencies);
    const {account, autoBackupSetting, database, jobs} = dependencies;
    const {documentSync, downloader, feed, pendingActions, store} = parts;
    const {synchronizer} = parts;
    const restorer = createRestorer(parts);
    const conflictResolver = createConflictResolver({
        ...parts,
        copyLocalVersion: createConflictCopier(parts)
    });
    const triggers = createSyncTriggers(parts);

    async function patchBackups({userId}, items, patch) {
        await database.runTransaction(connection =>
            updateBackups(connection, userId, items, () => patch)
        );
        await store.loadBackups(items.map(item => item.id));
    }

    async function transferJob(session, jobId) {
        try {
            await parts.uploadJob(session, jobId, {isTap: true});
        } catch (error) {
            const job = await jobs.getJob(jobId);
            const isUnedited =
                job &&
                !hasLocalChanges(store.getJobBackup(session, jobId), job);
            if (error.code !== 'conflict' || !isUnedited) {
                throw error;
            }
            await downloader.updateJob(session, jobId);
        }
    }

    async function uploadJob(jobId) {
        const session = account.requireSession();
        const job = await jobs.getJob(jobId);
        assertFinished(job, jobId);
        await documentSync.requestJobUploads(session, job);
        try {
            await transferJob(session, jobId);
        } catch (error) {
            synchronizer.scheduleRetry(error);
            throw error;
        }
        // The documents follow, and so does an edit made during the upload.
        synchronizer.requestTransfers();
    }

    /** Sends the job's pending action at once, since a synchronization may be busy with uploads. */
    function startAction(jobId) {
        const session = account.getSession();
        if (session) {
            triggers.runInBackground(
                pendingActions
                    .sendAction(session, jobId)
                    .then(
                        synchronizer.requestTransfers,
                        synchronizer.scheduleRetry
                    )
            );
        }
    }

    return {
        getState: store.getState,
        subscribe: store.subscribe,
        waitUntilIdle: triggers.waitUntilIdle,
        uploadJob,
        cancelRestore: restorer.cancelRestore,
        dispose: triggers.dispose,

        async initializeService() {
            await store.loadAll();
            triggers.subscribeToEvents();
        },

        /** Reads the change feed, so that the state may say which cloud copies and links exist. */
        checkCloud: async () => feed.readChanges(account.requireSession()),

        /** Does now whatever is waiting for a retry. */
        retryTransfers: synchronizer.runTransfers,

        getSummary: async () =>
            summarizeBackup(parts, account.requireSession()),

        restoreJobs: async () => restorer.restoreJobs(account.requireSession()),

        /** Uploads once what Auto backup would. */
        async backUpAll() {
            const session = account.requireSession();
            const {dueJobs, dueDocuments} = await summarizeBackup(
                parts,
                session
            );
            await patchBackups(
                session,
                [...dueJobs, ...dueDocuments],
                UPLOAD_REQUEST_PATCH
            );
            await synchronizer.runTransfers();
        },

        async setAutoBackup(isEnabled, {shouldIncludeOtherAccounts} = {}) {
            if (!isEnabled) {
                autoBackupSetting.setUserId(null);
                synchronizer.cancelTransfers();
            } else {
                const session = account.requireSession();
                if (shouldIncludeOtherAccounts) {
                    const {otherAccountJobs, otherAccountDocuments} =
                        await summarizeBackup(parts, session);
                    // A backup row makes an item this account's as well.
                    await patchBackups(
                        session,
                        [...otherAccountJobs, ...otherAccountDocuments],
                        {}
                    );
                }
                autoBackupSetting.setUserId(session.userId);
            }
            synchronizer.requestTransfers();
        },

        readVersions: async jobId =>
            conflictResolver.readVersions(account.requireSession(), jobId),

        async resolveConflict(jobId, choice, comparedRevision) {
            await conflictResolver.resolveConflict(
                account.requireSession(),
                jobId,
                choice,
                comparedRevision
            );
            synchronizer.requestTransfers();
        },

        /** Resolves to the URL of the read-only page of a job that has a cloud copy. */
        shareJob: async jobId =>
            createShareLink(parts, account.requireSession(), jobId),

        /** Resolves once the revocation is stored; it is sent now or when there is a connection. */
        async revokeShareLink(jobId) {
            await pendingActions.saveRevocation(
                account.requireSession(),
                jobId
            );
            startAction(jobId);
        },

        /** Resolves once the local job is deleted; the cloud follows now or when there is a connection. */
        async deleteJob(jobId, {shouldDeleteCloudCopy = false} = {}) {
            const deletingUserId = shouldDeleteCloudCopy
                ? account.requireSession().userId
                : null;
            await pendingActions.deleteJob(jobId, deletingUserId);
            startAction(jobId);
        },

        /** `backups` have `userId` and `id`. */
        async discardPendingActions(backups) {
            for (const backup of backups) {
                await store.updateBackup(backup, backup.id, () => ({
                    pendingAction: null
                }));
            }
        },

        dismissRejectedDeletion: async jobId =>
            store.updateBackup(account.requireSession(), jobId, () => ({
                isDeletionRejected: false
            })),

        /** Removes this device's backup state for a deleted account. Jobs and documents stay. */
        async deleteAccountState(userId) {
            if (autoBackupSetting.getUserId() === userId) {
                autoBackupSetting.setUserId(null);
            }
            await database.runTransaction(connection =>
                deleteCloudAccount(connection, userId)
            );
            await store.loadAll();
        }
    };
}
