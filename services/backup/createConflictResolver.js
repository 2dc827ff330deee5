import {ApplicationError} from '../../utils/ApplicationError';
import {hasCloudCopy, hasNewerCloudVersion} from '../../utils/backupRules';
import {UPLOAD_REQUEST_PATCH} from '../sync/backupPatches';
import {assertFinished} from './assertFinished';

const omitPoints = ({points, ...pass}) => pass;

function assertRevision(jobId, revision, expectedRevision) {
    if (revision !== expectedRevision) {
        throw new ApplicationError(
            'conflict',
            `Job ${jobId} has cloud revision ${revision}, not ${expectedRevision}`
        );
    }
}

/** Compares this device's version of a job with another device's, and applies the user's choice. */
export function createConflictResolver({
    copyLocalVersion,
    downloader,
    jobs,
    requestQueue,
    store
}) {
    async function applyChoice(session, jobId, choice, comparedRevision) {
        const backup = store.getJobBackup(session, jobId);
        if (!hasCloudCopy(backup)) {
            throw new ApplicationError(
                'notFound',
                `Job ${jobId} has no cloud copy`
            );
        }
        if (!hasNewerCloudVersion(backup)) {
            return;
        }
        const cloudRevision = comparedRevision ?? backup.cloudRevision;
        assertRevision(jobId, backup.cloudRevision, cloudRevision);
        if (choice === 'device') {
            await store.updateBackup(session, jobId, () => ({
                ...UPLOAD_REQUEST_PATCH,
                baseRevision: cloudRevision,
                uploadedRevision: null
            }));
            return;
        }

        const job = await jobs.getJob(jobId);
        assertFinished(job, jobId);
        const download = await downloader.downloadJob(session, jobId);
        assertRevision(jobId, download.summary.revision, cloudRevision);
        // The copy is committed first, so that process death between the two writes loses nothing.
        if (choice === 'both') {
            await copyLocalVersion(session, jobId);
        }
        await downloader.saveDownload(session, download, {replacedJob: job});
    }

    return {
        /** Resolves to `{cloudRevision, device, cloud}`, each version as `{job, passes}`. */
        async readVersions(session, jobId) {
            const {summary, snapshot} = await downloader.downloadJob(
                session,
                jobId
            );
            return {
                cloudRevision: summary.revision,
                device: {
                    job: await jobs.readJobWithGuidance(jobId),
                    passes: await jobs.listPasses(jobId)
                },
                cloud: {
                    job: snapshot.job,
                    passes: snapshot.passes.map(omitPoints)
                }
            };
        },

        /**
         * Leaves an upload request on the job that the cloud then lacks, if any.
         *
         * @param {'device'|'cloud'|'both'} choice With 'both', the cloud version keeps the job's id and
         *     link, and this device's version becomes a new job.
         * @param {number} [comparedRevision] The cloud revision that the user compared; any other rejects.
         */
        resolveConflict: (session, jobId, choice, comparedRevision) =>
            requestQueue.enqueue(jobId, () =>
                applyChoice(session, jobId, choice, comparedRevision)
            )
    };
}
