import {listJobVersions} from '../../database/backups';
import {
    isConnectionError,
    isJobUploadDue,
    isNonRetryableError,
    isUploadRejected
} from '../../utils/backupRules';
import {logError} from '../../utils/logError';
import {createScheduler} from '../sync/createScheduler';
import {isJobUpdateDue} from './createJobDownloader';

// These are outcomes that the job shows, and that the same request would meet again.
const OUTCOME_ERROR_CODES = [
    'cloudCopyDeleted',
    'conflict',
    'jobChanged',
    'jobIsRecording',
    'jobNotFound',
    'notFinished',
    'notFound'
];

const isRetryable = error =>
    !isNonRetryableError(error) && !OUTCOME_ERROR_CODES.includes(error.code);

/**
 * Does everything that needs no further tap: it reads the change feed, and then sends pending
 * actions, transfers documents, takes newer versions of unedited jobs and uploads due jobs.
 */
export function createSynchronizer({
    account,
    autoBackupSetting,
    database,
    documentSync,
    downloader,
    feed,
    jobs,
    pendingActions,
    store,
    uploadJob
}) {
    const scheduler = createScheduler({runTask: runSynchronization});
    // While it is false, a run costs one request and reads no job.
    let mayHaveWork = true;
    let isReadingFeed = false;
    let controller = null;

    const getUploadOptions = ({userId}) => ({
        userId,
        isAutoBackupOn: autoBackupSetting.getUserId() === userId
    });

    const isUploadDue = (session, job) =>
        isJobUploadDue(
            job,
            store.getJobBackups(job.id),
            getUploadOptions(session)
        ) && !isUploadRejected(store.getJobBackup(session, job.id), job);

    async function uploadIfDue(session, jobId, signal) {
        const job = await jobs.getJob(jobId);
        if (job && isUploadDue(session, job)) {
            await uploadJob(session, jobId, {signal});
        }
    }

    async function listTasks(session, signal) {
        const localJobs = await listJobVersions(database);
        const getBackup = job => store.getJobBackup(session, job.id);
        const hasFailed = job => Number(Boolean(getBackup(job)?.errorCode));
        const {isAutoBackupOn} = getUploadOptions(session);
        return [
            ...pendingActions
                .listJobIds(session)
                .map(jobId => () => pendingActions.sendAction(session, jobId)),
            () =>
                documentSync.transferDueDocuments(session, {
                    isAutoBackupOn,
                    signal
                }),
            // A job that failed before goes last, so that it cannot hold up the others.
            ...localJobs
                .filter(job => isUploadDue(session, job))
                .sort((a, b) => hasFailed(a) - hasFailed(b))
                .map(job => () => uploadIfDue(session, job.id, signal)),
            ...localJobs
                .filter(job => isJobUpdateDue(getBackup(job), job))
                .map(job => () => downloader.updateJob(session, job.id))
        ];
    }

    /** Rejects at a connection error; otherwise resolves to the first retryable error, or null. */
    async function runTasks(session, signal) {
        let firstError = null;
        for (const runTask of await listTasks(session, signal)) {
            try {
                await runTask();
            } catch (error) {
                if (isConnectionError(error)) {
                    throw error;
                }
                firstError ??= isRetryable(error) ? error : null;
            }
        }
        return firstError;
    }

    async function synchronizeSession(session) {
        controller = new AbortController();
        const {signal} = controller;
        isReadingFeed = true;
        await feed.readChanges(session).finally(() => {
            isReadingFeed = false;
        });
        if (!mayHaveWork) {
            return null;
        }
        mayHaveWork = false;
        return runTasks(session, signal);
    }

    async function runSynchronization() {
        const session = account.getSession();
        if (!session) {
            return null;
        }
        store.setActivity(session, {isSynchronizing: true});
        let syncErrorCode = null;
        const error = await synchronizeSession(session).catch(fatalError => {
            if (!['cancelled', 'offline'].includes(fatalError.code)) {
                syncErrorCode = fatalError.code ?? 'unknown';
            }
            return fatalError;
        });
        store.setActivity(session, {isSynchronizing: false, syncErrorCode});
        if (error && !error.code) {
            logError('Synchronization failed', error);
        }
        mayHaveWork ||= error !== null;
        return session.signal.aborted ? null : error;
    }

    return {
        isUploadDue,
        cancelRetries: scheduler.cancelRetries,
        waitUntilIdle: scheduler.waitUntilIdle,

        /** Reads the feed, and does more only if something has changed. */
        requestCheck: scheduler.requestRun,

        markWorkPending() {
            mayHaveWork = true;
        },

        handleCloudChange() {
            mayHaveWork = true;
            if (!isReadingFeed) {
                scheduler.requestRun();
            }
        },

        requestTransfers() {
            mayHaveWork = true;
            scheduler.requestRun();
        },

        /** For a tap: ignores the backoff, and rejects with the run's error. */
        async runTransfers() {
            mayHaveWork = true;
            const error = await scheduler.forceRun();
            if (error) {
                throw error;
            }
        },

        /** For a request outside a run that failed with `error`. */
        scheduleRetry(error) {
            mayHaveWork = true;
            if (account.getSession() && isRetryable(error)) {
                scheduler.scheduleRetry(error);
            }
        },

        cancelTransfers: () => controller?.abort()
    };
}
