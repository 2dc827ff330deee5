import {ApplicationError} from '../../utils/ApplicationError';
import {
    hasNewerCloudVersion,
    hasNewerFormat,
    isUnconfirmedCopy
} from '../../utils/backupRules';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {scaleProgress} from '../../utils/runSteps';
import {
    createCloudCopyPatch,
    createSyncedPatch,
    createTombstonePatch,
    getWriteBase,
    UPLOAD_REQUEST_PATCH
} from '../sync/backupPatches';
import {assertFinished} from './assertFinished';
import {encodeJobDocument} from './jobDocument';

const READ_PROGRESS = 0.2;

function createErrorPatch(backup, error, job) {
    if (error.code === 'cloudCopyDeleted') {
        return createTombstonePatch(backup, error.body.current);
    }
    if (error.body?.current) {
        return createCloudCopyPatch(backup, error.body.current);
    }
    return ['cancelled', 'offline'].includes(error.code)
        ? null
        : {errorCode: error.code ?? 'unknown', failedRevision: job.revision};
}

/** Uploads one job at a time, with at most one upload waiting or running for a job. */
export function createJobUploader({
    api,
    clock,
    createId,
    feed,
    jobs,
    pendingActions,
    requestQueue,
    store
}) {
    const queue = createSerialQueue();
    const uploadsByJobId = new Map();

    /** Stores the upload's id before it is sent, and resolves to its base revision and id. */
    async function prepareWrite({session, jobId, isTap}) {
        let write;
        await store.updateBackup(session, jobId, backup => {
            if (hasNewerFormat(backup)) {
                throw new ApplicationError(
                    'appOutdated',
                    `Job ${jobId} has formatVersion ${backup.formatVersion} in the cloud`
                );
            }
            if (backup.isCloudDeleted && !backup.isUploadRequested && !isTap) {
                throw new ApplicationError(
                    'cancelled',
                    `The cloud copy of job ${jobId} was deleted`
                );
            }
            write = {
                baseRevision: getWriteBase(backup),
                uploadId: backup.unconfirmedUploadId ?? createId()
            };
            return {unconfirmedUploadId: write.uploadId};
        });
        return write;
    }

    async function sendSnapshot(upload, snapshot) {
        const {session, jobId, signal, onProgress} = upload;
        const write = await prepareWrite(upload);
        // A deletion that was committed before the id was stored references no cloud copy.
        assertFinished(await jobs.getJob(jobId), jobId);
        const summary = await api.putJob(
            session,
            {...write, ...encodeJobDocument(snapshot, clock)},
            {signal, onProgress: scaleProgress(onProgress, READ_PROGRESS, 1)}
        );
        await store.updateBackup(session, jobId, backup =>
            createSyncedPatch(backup, summary, snapshot.job.revision)
        );
    }

    async function attemptUpload(upload) {
        const {session, jobId, signal, onProgress} = upload;
        const job = await jobs.getJob(jobId);
        assertFinished(job, jobId);
        try {
            api.assertCanSend({session, signal});
            if (isUnconfirmedCopy(store.getJobBackup(session, jobId))) {
                await feed.readChanges(session, {signal});
            }
            // A link that the user turned off must end before it could show the new content.
            await pendingActions.sendRevocation(session, jobId);
            const snapshot = await jobs.readJobSnapshot(jobId, {
                onProgress: scaleProgress(onProgress, 0, READ_PROGRESS)
            });
            assertFinished(snapshot.job, jobId);
            await sendSnapshot(upload, snapshot);
        } catch (error) {
            if (store.getJobBackup(session, jobId)) {
                await store.updateBackup(session, jobId, backup =>
                    createErrorPatch(backup, error, job)
                );
            }
            throw error;
        }
    }

    async function transferJob(upload) {
        const {session, jobId} = upload;
        try {
            await attemptUpload(upload);
        } catch (error) {
            // The first case is this device's earlier attempt, whose response was lost.
            const hasNewBase =
                (error.code === 'conflict' &&
                    !hasNewerCloudVersion(
                        store.getJobBackup(session, jobId)
                    )) ||
                (error.code === 'cloudCopyDeleted' && upload.isTap);
            if (!hasNewBase) {
                throw error;
            }
            await attemptUpload(upload);
        }
        if (!(await jobs.getJob(jobId))) {
            throw new ApplicationError(
                'jobNotFound',
                `Job ${jobId} was deleted during its upload`
            );
        }
    }

    async function runUpload(upload) {
        const {session, jobId} = upload;
        const isCurrent = () => uploadsByJobId.get(jobId) === upload;
        upload.onProgress = progress =>
            isCurrent() && store.setUploadProgress(jobId, progress);
        try {
            if (upload.isTap) {
                upload.onProgress(0);
                // The stored request is retried after a failure or process death.
                await store.updateBackup(
                    session,
                    jobId,
                    () => UPLOAD_REQUEST_PATCH
                );
            }
            await queue.enqueue(() =>
                requestQueue.enqueue(jobId, () => {
                    upload.onProgress(0);
                    return transferJob(upload);
                })
            );
        } finally {
            if (isCurrent()) {
                uploadsByJobId.delete(jobId);
                store.setUploadProgress(jobId, null);
            }
        }
    }

    /**
     * Settles as the job's upload does. A tap (`isTap`) joins only the upload of another tap, since an
     * automatic one can be cancelled and cannot bring back a deleted cloud copy.
     */
    return function uploadJob(session, jobId, {isTap = false, signal} = {}) {
        const current = uploadsByJobId.get(jobId);
        if (current?.session !== session || (isTap && !current.isTap)) {
            const upload = {session, jobId, isTap, signal};
            uploadsByJobId.set(jobId, upload);
            upload.result = runUpload(upload);
        }
        return uploadsByJobId.get(jobId).result;
    };
}
