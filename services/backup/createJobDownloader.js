import {updateJobBackup} from '../../database/backups';
import {ApplicationError} from '../../utils/ApplicationError';
import {
    FORMAT_VERSION,
    hasLocalChanges,
    hasNewerCloudVersion,
    hasNewerFormat
} from '../../utils/backupRules';
import {scaleProgress} from '../../utils/runSteps';
import {createCloudCopyPatch, createSyncedPatch} from '../sync/backupPatches';
import {decodeJobDocument, estimateDocumentBytes} from './jobDocument';

const DOWNLOAD_PROGRESS = 0.6;

/** Whether the cloud's newer version can replace the job without losing an edit. */
export const isJobUpdateDue = (backup, job) =>
    job.status === 'finished' &&
    hasNewerCloudVersion(backup) &&
    !hasNewerFormat(backup) &&
    !hasLocalChanges(backup, job);

/** Downloads cloud versions of jobs, and saves each in one transaction with its backup row. */
export function createJobDownloader({api, feed, jobs, requestQueue, store}) {
    /** Resolves to `{summary, snapshot}`. */
    async function downloadJob(session, jobId, {signal, onProgress} = {}) {
        const {pointCount} = store.getJobBackup(session, jobId);
        const document = await api
            .getJob(session, jobId, {
                signal,
                estimatedBytes: estimateDocumentBytes(pointCount),
                onProgress
            })
            .catch(async error => {
                if (error.code === 'notFound') {
                    await feed.readChanges(session, {signal});
                }
                throw error;
            });
        const {revision, formatVersion = 1, uploadedAt} = document;
        const summary = {revision, formatVersion, uploadedAt};
        if (revision !== store.getJobBackup(session, jobId).cloudRevision) {
            await store.updateBackup(session, jobId, backup =>
                createCloudCopyPatch(backup, summary)
            );
        }
        if (formatVersion > FORMAT_VERSION) {
            throw new ApplicationError(
                'appOutdated',
                `Job ${jobId} has formatVersion ${formatVersion}`
            );
        }
        return {summary, snapshot: decodeJobDocument(document)};
    }

    /** `replacedJob` is the local version that the download may replace, or null. */
    async function saveDownload(
        {userId},
        {summary, snapshot},
        {replacedJob = null, onProgress}
    ) {
        await jobs.importJobSnapshot(snapshot, {
            shouldReplace: replacedJob !== null,
            onProgress,
            async inTransaction(connection, {id, revision}) {
                // The import itself adds one revision; any other is an edit or a deletion made meanwhile.
                if (replacedJob && revision !== replacedJob.revision + 1) {
                    throw new ApplicationError(
                        'jobChanged',
                        `Job ${id} changed after revision ${replacedJob.revision}`
                    );
                }
                await updateJobBackup(connection, {userId, id}, backup =>
                    createSyncedPatch(backup, summary, revision)
                );
            }
        });
        await store.loadBackups([snapshot.job.id]);
    }

    return {
        downloadJob,
        saveDownload,

        restoreJob: (session, jobId, {signal, onProgress}) =>
            requestQueue.enqueue(jobId, async () => {
                const download = await downloadJob(session, jobId, {
                    signal,
                    onProgress: scaleProgress(onProgress, 0, DOWNLOAD_PROGRESS)
                });
                await saveDownload(session, download, {
                    onProgress: scaleProgress(onProgress, DOWNLOAD_PROGRESS, 1)
                });
            }),

        /** Replaces the job with the cloud's newer version, if it has one and no edit would be lost. */
        updateJob: (session, jobId) =>
            requestQueue.enqueue(jobId, async () => {
                const job = await jobs.getJob(jobId);
                const backup = store.getJobBackup(session, jobId);
                if (job && isJobUpdateDue(backup, job)) {
                    const download = await downloadJob(session, jobId);
                    await saveDownload(session, download, {replacedJob: job});
                }
            })
    };
}
