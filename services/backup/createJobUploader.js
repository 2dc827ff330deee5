import {findBackup} from '../../database/backups';
import {scaleProgress} from '../../utils/runSteps';
import {assertFinished} from './assertFinished';
import {createConflictPatch, createSyncedPatch} from './backupPatches';
import {encodeJobDocument} from './jobDocument';

const READ_PROGRESS = 0.2;

/** Performs one upload and records its outcome in the job's backup row. */
export function createJobUploader({
    api,
    createId,
    database,
    jobs,
    pendingActions,
    store
}) {
    // A conflict with this device's own `uploadId` is an earlier attempt whose response was lost.
    async function putJob(session, upload, options) {
        try {
            return await api.putJob(session, upload, options);
        } catch (error) {
            const current =
                error.code === 'conflict' ? error.body.current : null;
            if (current?.uploadId !== upload.uploadId) {
                throw error;
            }
            return api.putJob(
                session,
                {...upload, baseRevision: current.revision},
                options
            );
        }
    }

    async function transferJob({session, jobId, signal, onProgress}, backup) {
        const key = {userId: session.userId, jobId};
        api.assertCanSend({session, signal});
        // A link that the user turned off must end before it could show the new content.
        await pendingActions.completeAction(session, jobId);

        const record = await jobs.readJobSnapshot(jobId, {
            onProgress: scaleProgress(onProgress, 0, READ_PROGRESS)
        });
        assertFinished(record.job, jobId);
        const uploadId = backup.unconfirmedUploadId ?? createId();
        await store.saveBackup(key, {unconfirmedUploadId: uploadId});

        const summary = await putJob(
            session,
            {
                baseRevision: backup.serverRevision,
                uploadId,
                ...encodeJobDocument(record)
            },
            {signal, onProgress: scaleProgress(onProgress, READ_PROGRESS, 1)}
        );
        await store.saveBackup(
            key,
            createSyncedPatch(summary, record.job.revision)
        );
    }

    return async function uploadJob(upload) {
        const {session, jobId} = upload;
        const key = {userId: session.userId, jobId};
        try {
            assertFinished(await jobs.getJob(jobId), jobId);
            await transferJob(upload, await findBackup(database, key));
        } catch (error) {
            await store.saveBackup(
                key,
                error.code === 'conflict'
                    ? createConflictPatch(error.body.current)
                    : {errorCode: error.code ?? null}
            );
            throw error;
        }
    };
}
