import {logError} from '../../utils/logError';

/** Starts a synchronization at launch, sign-in, foreground and reconnection, and after a local change. */
export function createSyncTriggers({
    account,
    appState,
    autoBackupSetting,
    connectivity,
    documents,
    documentSync,
    jobs,
    store,
    synchronizer
}) {
    const tasks = new Set();
    let observedSession = null;
    let unsubscribers = [];

    function runInBackground(promise) {
        const task = promise
            .catch(error => logError('A backup task failed', error))
            .finally(() => tasks.delete(task));
        tasks.add(task);
    }

    const createSessionListener = handleEvent => event => {
        const session = account.getSession();
        if (session) {
            runInBackground(handleEvent(session, event));
        }
    };

    function handleAccountChange() {
        const session = account.getSession();
        if (session === observedSession) {
            return;
        }
        observedSession = session;
        store.clearActivity();
        synchronizer.cancelRetries();
        if (session && session.userId !== autoBackupSetting.getUserId()) {
            autoBackupSetting.setUserId(null);
        }
        if (session) {
            // Work from before the sign-in, or from release 1.0.0, must not go to the next account.
            runInBackground(store.assignUnownedItems(session));
        }
        synchronizer.requestTransfers();
    }

    async function handleJobChange(session, {jobId}) {
        const job = await jobs.getJob(jobId);
        if (!job || session.signal.aborted) {
            return;
        }
        // A job that is made or changed while an account is signed in belongs to that account.
        if (store.getJobBackups(jobId).length === 0) {
            await store.updateBackup(session, jobId, () => ({}));
        }
        if (synchronizer.isUploadDue(session, job)) {
            synchronizer.requestTransfers();
        }
    }

    async function handleDocumentChanges(session, changes) {
        await documentSync.recordLocalChanges(session, changes);
        if (session.userId === autoBackupSetting.getUserId()) {
            synchronizer.requestTransfers();
        } else {
            synchronizer.markWorkPending();
        }
    }

    return {
        runInBackground,

        subscribeToEvents() {
            unsubscribers = [
                account.subscribe(handleAccountChange),
                appState.subscribe(
                    isActive => isActive && synchronizer.requestCheck()
                ),
                connectivity.subscribe(
                    ({isOnline}) => isOnline && synchronizer.requestCheck()
                ),
                jobs.subscribe(createSessionListener(handleJobChange)),
                documents.subscribe(
                    createSessionListener(handleDocumentChanges)
                )
            ];
            handleAccountChange();
        },

        async waitUntilIdle() {
            do {
                await Promise.all(tasks);
                await synchronizer.waitUntilIdle();
            } while (tasks.size > 0);
        },

        dispose() {
            unsubscribers.forEach(unsubscribe => unsubscribe());
            synchronizer.cancelRetries();
        }
    };
}
