import {createSerialQueue} from '../../utils/createSerialQueue';

/** Runs uploads one at a time, with at most one waiting or running for a job. */
export function createUploadQueue({store, uploadJob, onUploaded}) {
    const queue = createSerialQueue();
    const uploadsByJobId = new Map();

    async function runUpload(upload) {
        const {session, jobId, request, controller} = upload;
        const isCurrent = () => uploadsByJobId.get(jobId) === upload;
        const onProgress = progress =>
            isCurrent() && store.setUploadProgress(jobId, progress);
        store.setUploadProgress(jobId, 0);
        try {
            // The stored request makes the next launch retry after a failure or process death.
            await store.saveBackup(
                {userId: session.userId, jobId},
                {uploadRequest: request, errorCode: null}
            );
            await queue.enqueue(() =>
                store.runExclusively(jobId, () =>
                    uploadJob({
                        session,
                        jobId,
                        signal: controller.signal,
                        onProgress
                    })
                )
            );
        } finally {
            if (isCurrent()) {
                uploadsByJobId.delete(jobId);
                store.setUploadProgress(jobId, null);
            }
        }
        onUploaded(jobId);
    }

    return {
        /**
         * Settles as the job's upload does, which may be one that was already under way.
         *
         * @param {'manual'|'automatic'} request
         */
        enqueueUpload(session, jobId, request) {
            if (uploadsByJobId.get(jobId)?.session !== session) {
                const upload = {
                    session,
                    jobId,
                    request,
                    controller: new AbortController()
                };
                uploadsByJobId.set(jobId, upload);
                upload.result = runUpload(upload);
            }
            return uploadsByJobId.get(jobId).result;
        },

        cancelAutomaticUploads() {
            for (const {jobId, request, controller} of [
                ...uploadsByJobId.values()
            ]) {
                if (request === 'automatic') {
                    controller.abort();
                    uploadsByJobId.delete(jobId);
                    store.setUploadProgress(jobId, null);
                }
            }
        }
    };
}
