import {
    clearAutomaticRequests,
    findBackup,
    listUploadCandidates
} from '../../database/backups';
import {isPermanentRefusal} from '../../utils/isPermanentRefusal';

/**
 * Starts the uploads that need no tap: every finished job while auto backup is on for the signed-in
 * account, and the retry of an upload that the user asked for in that account. A job that the server
 * refused is not retried until it changes.
 */
export function createAutomaticUploads({
    autoBackupSetting,
    database,
    jobs,
    store,
    uploadQueue
}) {
    const isEnabled = session =>
        autoBackupSetting.getUserId() === session.userId;

    // A failure is stored with the job, which shows it.
    const startUpload = (session, jobId, request) =>
        uploadQueue
            .enqueueUpload(session, jobId, request ?? 'automatic')
            .catch(() => {});

    const listDueJobs = async session =>
        (await listUploadCandidates(database, session.userId)).filter(
            ({errorCode}) => !isPermanentRefusal(errorCode)
        );

    return {
        listDueJobs,

        async uploadDueJobs(session) {
            const dueJobs = await listDueJobs(session);
            await Promise.all(
                dueJobs
                    .filter(
                        ({uploadRequest}) =>
                            uploadRequest === 'manual' || isEnabled(session)
                    )
                    .map(({jobId, uploadRequest}) =>
                        startUpload(session, jobId, uploadRequest)
                    )
            );
        },

        async uploadChangedJob(session, jobId) {
            if (!isEnabled(session)) {
                return;
            }
            const job = await jobs.getJob(jobId);
            const backup = await findBackup(database, {
                userId: session.userId,
                jobId
            });
            const isChanged =
                job?.status === 'finished' &&
                job.revision !== backup?.uploadedRevision;
            if (isChanged && !backup?.conflict && isEnabled(session)) {
                await startUpload(session, jobId, backup?.uploadRequest);
            }
        },

        async disableAutoBackup() {
            autoBackupSetting.setUserId(null);
            uploadQueue.cancelAutomaticUploads();
            await clearAutomaticRequests(database);
            await store.refreshAll();
        }
    };
}
