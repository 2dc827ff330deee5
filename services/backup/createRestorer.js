import {
    findPendingAction,
    listLocalJobIds,
    saveBackup
} from '../../database/backups';
import {logError} from '../../utils/logError';
import {scaleProgress} from '../../utils/runSteps';
import {createSyncedPatch} from './backupPatches';
import {decodeJobDocument, estimateDocumentBytes} from './jobDocument';
import {reconcileBackups} from './reconcileBackups';

// These would fail every remaining job as well.
const FATAL_ERROR_CODES = [
    'cancelled',
    'offline',
    'sessionExpired',
    'storageFull'
];
const CONNECTION_ERROR_CODES = ['timeout', 'unreachable'];
const MAX_CONSECUTIVE_CONNECTION_ERRORS = 3;
const DOWNLOAD_PROGRESS = 0.6;

const INITIAL_RESTORE = {
    isRunning: true,
    /** The jobs to download; null until the list has arrived. */
    totalCount: null,
    restoredCount: 0,
    skippedCount: 0,
    failedJobNames: [],
    currentIndex: 0,
    progress: 0,
    errorCode: null
};

/** Downloads the account's jobs that the device lacks, each in a transaction of its own. */
export function createRestorer({api, database, jobs, store}) {
    let currentRun = null;

    function updateRestore(run, patch) {
        run.state = {...run.state, ...patch};
        if (!run.session.signal.aborted) {
            store.setRestore(run.state);
        }
    }

    async function listMissingJobs(run) {
        const {session, controller} = run;
        const {backupsByJobId} = store.getState();
        const localJobIds = new Set(await listLocalJobIds(database));
        const summaries = await api.listJobs(session, {
            signal: controller.signal
        });
        await reconcileBackups(store, {
            userId: session.userId,
            backupsByJobId,
            summaries
        });

        const missingJobs = [];
        for (const summary of summaries.filter(
            ({id}) => !localJobIds.has(id)
        )) {
            const action = await findPendingAction(database, {
                userId: session.userId,
                jobId: summary.id
            });
            if (action?.type !== 'deletion') {
                missingJobs.push(summary);
            }
        }
        updateRestore(run, {
            totalCount: missingJobs.length,
            skippedCount: summaries.filter(({id}) => localJobIds.has(id)).length
        });
        return missingJobs;
    }

    async function restoreJob(
        {session, controller},
        {id: jobId, pointCount, uploadedAt},
        onProgress
    ) {
        const document = await api.getJob(session, jobId, {
            signal: controller.signal,
            estimatedBytes: estimateDocumentBytes(pointCount),
            onProgress: scaleProgress(onProgress, 0, DOWNLOAD_PROGRESS)
        });
        await jobs.importJobSnapshot(decodeJobDocument(document), {
            onProgress: scaleProgress(onProgress, DOWNLOAD_PROGRESS, 1),
            inTransaction: (connection, job) =>
                saveBackup(
                    connection,
                    {userId: session.userId, jobId},
                    createSyncedPatch({...document, uploadedAt}, job.revision)
                )
        });
        await store.refreshJob(jobId);
    }

    function handleJobError(run, summary, error) {
        run.connectionErrorCount = CONNECTION_ERROR_CODES.includes(error.code)
            ? run.connectionErrorCount + 1
            : 0;
        if (
            FATAL_ERROR_CODES.includes(error.code) ||
            run.connectionErrorCount >= MAX_CONSECUTIVE_CONNECTION_ERRORS
        ) {
            throw error;
        }
        // A job that was deleted after the list arrived is not a failure.
        if (error.code !== 'notFound') {
            logError(`Restoring job ${summary.id} failed`, error);
            updateRestore(run, {
                failedJobNames: [...run.state.failedJobNames, summary.name]
            });
        }
    }

    async function restoreMissingJobs(run) {
        const missingJobs = await listMissingJobs(run);
        for (const [index, summary] of missingJobs.entries()) {
            const onProgress = jobProgress =>
                updateRestore(run, {
                    currentIndex: index,
                    progress: (index + jobProgress) / missingJobs.length
                });
            onProgress(0);
            try {
                await store.runExclusively(summary.id, () =>
                    restoreJob(run, summary, onProgress)
                );
                run.connectionErrorCount = 0;
                updateRestore(run, {
                    restoredCount: run.state.restoredCount + 1
                });
            } catch (error) {
                handleJobError(run, summary, error);
            }
        }
    }

    async function runRestore(run) {
        updateRestore(run, INITIAL_RESTORE);
        try {
            await restoreMissingJobs(run);
            updateRestore(run, {isRunning: false});
        } catch (error) {
            updateRestore(run, {
                isRunning: false,
                errorCode: error.code ?? 'unknown'
            });
        }
    }

    return {
        /** Never rejects: the outcome is in the state's `restore`. */
        restoreJobs(session) {
            if (
                currentRun?.session !== session ||
                !currentRun.state.isRunning
            ) {
                currentRun = {
                    session,
                    controller: new AbortController(),
                    connectionErrorCount: 0
                };
                currentRun.result = runRestore(currentRun);
            }
            return currentRun.result;
        },

        cancelRestore: () => currentRun?.controller.abort()
    };
}
