import {deleteAccountBackups, findBackup} from '../../database/backups';
import {assertFinished} from './assertFinished';
import {NO_CLOUD_COPY_PATCH} from './backupPatches';
import {createAutomaticUploads} from './createAutomaticUploads';
import {createBackupStore} from './createBackupStore';
import {createConflictResolver} from './createConflictResolver';
import {createJobUploader} from './createJobUploader';
import {createPendingActions} from './createPendingActions';
import {createRestorer} from './createRestorer';
import {createTaskTracker} from './createTaskTracker';
import {createUploadQueue} from './createUploadQueue';

/** Every operation binds the session that it starts in, and ends with that session. */
export function createBackupService(dependencies) {
    const {account, api, autoBackupSetting, connectivity, database, jobs} =
        dependencies;
    const {runInBackground, waitUntilIdle} = createTaskTracker();
    const store = createBackupStore({database});
    const context = {...dependencies, store};
    const pendingActions = createPendingActions(context);
    const restorer = createRestorer(context);
    const applyConflictChoice = createConflictResolver(context);
    const uploadQueue = createUploadQueue({
        store,
        uploadJob: createJobUploader({...context, pendingActions}),
        // The job may have been edited during its upload.
        onUploaded: handleJobChange
    });
    const automaticUploads = createAutomaticUploads({...context, uploadQueue});
    let observedSession = null;
    let unsubscribers = [];

    function runInSession(task) {
        const session = account.getSession();
        if (session) {
            runInBackground(task(session));
        }
    }

    function handleJobChange(jobId) {
        runInSession(session =>
            automaticUploads.uploadChangedJob(session, jobId)
        );
    }

    function synchronize() {
        if (connectivity.getState().isOnline) {
            runInSession(pendingActions.completeAllActions);
            runInSession(automaticUploads.uploadDueJobs);
        }
    }

    function handleAccountChange() {
        const session = account.getSession();
        if (session === observedSession) {
            return;
        }
        observedSession = session;
        store.clearActivity();
        if (session && session.userId !== autoBackupSetting.getUserId()) {
            runInBackground(automaticUploads.disableAutoBackup());
        }
        synchronize();
    }

    async function createShareLink(session, jobId) {
        const key = {userId: session.userId, jobId};
        // A link that was turned off must not come back as the new one.
        await pendingActions.completeAction(session, jobId);
        try {
            const {url} = await api.createShareLink(session, jobId);
            await store.saveBackup(key, {shareUrl: url});
            return url;
        } catch (error) {
            const knownUrl = (await findBackup(database, key))?.shareUrl;
            if (error.code === 'offline' && knownUrl) {
                return knownUrl;
            }
            if (error.code === 'notFound') {
                await store.saveBackup(key, NO_CLOUD_COPY_PATCH);
            }
            throw error;
        }
    }

    async function uploadJob(jobId) {
        const session = account.requireSession();
        assertFinished(await jobs.getJob(jobId), jobId);
        await uploadQueue.enqueueUpload(session, jobId, 'manual');
    }

    return {
        getState: store.getState,
        subscribe: store.subscribe,
        waitUntilIdle,
        uploadJob,
        restoreJobs: async () => restorer.restoreJobs(account.requireSession()),
        cancelRestore: restorer.cancelRestore,

        async initialize() {
            await store.refreshAll();
            unsubscribers = [
                account.subscribe(handleAccountChange),
                connectivity.subscribe(synchronize),
                jobs.subscribe(({jobId}) => handleJobChange(jobId))
            ];
            handleAccountChange();
        },

        /** The number of jobs that turning on auto backup would upload at once. */
        async countDueJobs() {
            const session = account.requireSession();
            return (await automaticUploads.listDueJobs(session)).length;
        },

        async setAutoBackup(isEnabled) {
            if (isEnabled) {
                autoBackupSetting.setUserId(account.requireSession().userId);
                synchronize();
            } else {
                await automaticUploads.disableAutoBackup();
            }
        },

        /** @param {'device'|'cloud'|'both'} choice */
        async resolveConflict(jobId, choice) {
            const session = account.requireSession();
            const dueJobId = await store.runExclusively(jobId, () =>
                applyConflictChoice(session, jobId, choice)
            );
            if (dueJobId) {
                // A failure is stored with the job, which shows it.
                runInBackground(
                    uploadQueue
                        .enqueueUpload(session, dueJobId, 'manual')
                        .catch(() => {})
                );
            }
        },

        /** Resolves to the URL of the read-only page of a job that has a cloud copy. */
        async shareJob(jobId) {
            const session = account.requireSession();
            return store.runExclusively(jobId, () =>
                createShareLink(session, jobId)
            );
        },

        /** Resolves once the revocation is stored; it is sent now or when there is a connection. */
        async revokeShareLink(jobId) {
            await pendingActions.queueRevocation(
                account.requireSession(),
                jobId
            );
            runInSession(pendingActions.completeAllActions);
        },

        /** Resolves once the local job is gone; the cloud follows now or when there is a connection. */
        async deleteJob(jobId, {shouldDeleteCloudCopy = false} = {}) {
            const deletingUserId = shouldDeleteCloudCopy
                ? account.requireSession().userId
                : null;
            await pendingActions.deleteJob(jobId, deletingUserId);
            runInSession(pendingActions.completeAllActions);
        },

        async retryPendingActions() {
            const error = await pendingActions.completeAllActions(
                account.requireSession()
            );
            if (error) {
                throw error;
            }
        },

        /** Forgets a deleted account. The jobs stay on the device. */
        async forgetAccount(userId) {
            await database.runTransaction(connection =>
                deleteAccountBackups(connection, userId)
            );
            await automaticUploads.disableAutoBackup();
        },

        dispose: () => unsubscribers.forEach(unsubscribe => unsubscribe())
    };
}
