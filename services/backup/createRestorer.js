import {listJobVersions} from '../../database/backups';
import {hasCloudCopy, hasNewerFormat} from '../../utils/backupRules';
import {logError} from '../../utils/logError';

// These would fail every remaining job as well.
const FATAL_ERROR_CODES = [
    'cancelled',
    'offline',
    'serverBusy',
    'sessionExpired',
    'storageFull'
];
const CONNECTION_ERROR_CODES = ['timeout', 'unreachable'];
const MAX_CONSECUTIVE_CONNECTION_ERRORS = 3;

const INITIAL_RESTORE = {
    isRunning: true,
    /** The jobs to download; null until the list has arrived. */
    totalCount: null,
    restoredCount: 0,
    /** `{id, kind}` for each. */
    restoredDocuments: [],
    skippedCount: 0,
    /** The jobs that a newer app uploaded. */
    newerFormatCount: 0,
    failedJobNames: [],
    currentIndex: 0,
    progress: 0,
    errorCode: null
};

/** Downloads the account's documents and the jobs that the device lacks. */
export function createRestorer({
    database,
    documentSync,
    downloader,
    feed,
    store
}) {
    let currentRun = null;

    function updateRestore(run, patch) {
        run.state = {...run.state, ...patch};
        store.setActivity(run.session, {restore: run.state});
    }

    /** The last uploaded job comes first. */
    async function listMissingJobs(run) {
        const localJobs = await listJobVersions(database);
        const localJobIds = new Set(localJobs.map(job => job.id));
        const cloudJobs = store
            .listAccountBackups(run.session)
            .filter(hasCloudCopy)
            .filter(backup => backup.pendingAction !== 'deletion');
        const absentJobs = cloudJobs.filter(({id}) => !localJobIds.has(id));
        const missingJobs = absentJobs
            .filter(backup => !hasNewerFormat(backup))
            .sort((a, b) => b.cloudRevision - a.cloudRevision);
        updateRestore(run, {
            totalCount: missingJobs.length,
            skippedCount: cloudJobs.length - absentJobs.length,
            newerFormatCount: absentJobs.length - missingJobs.length
        });
        return missingJobs;
    }

    function handleJobError(run, backup, error) {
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
            logError(`Restoring job ${backup.id} failed`, error);
            updateRestore(run, {
                failedJobNames: [...run.state.failedJobNames, backup.name]
            });
        }
    }

    async function restoreAccount(run) {
        const {session} = run;
        const {signal} = run.controller;
        await feed.readChanges(session, {signal});
        updateRestore(run, {
            restoredDocuments: await documentSync.restoreDocuments(session, {
                signal
            })
        });
        const missingJobs = await listMissingJobs(run);
        for (const [index, backup] of missingJobs.entries()) {
            const onProgress = jobProgress =>
                updateRestore(run, {
                    currentIndex: index,
                    progress: (index + jobProgress) / missingJobs.length
                });
            onProgress(0);
            try {
                await downloader.restoreJob(session, backup.id, {
                    signal,
                    onProgress
                });
                run.connectionErrorCount = 0;
                updateRestore(run, {
                    restoredCount: run.state.restoredCount + 1
                });
            } catch (error) {
                handleJobError(run, backup, error);
            }
        }
    }

    async function runRestore(run) {
        updateRestore(run, INITIAL_RESTORE);
        try {
            await restoreAccount(run);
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
