import {ApplicationError} from '../../utils/ApplicationError';

/** Backup covers finished jobs only. `job` is null when `jobId` has been deleted. */
export function assertFinished(job, jobId) {
    if (!job) {
        throw new ApplicationError(
            'jobNotFound',
            `Job ${jobId} does not exist`
        );
    }
    if (job.status !== 'finished') {
        throw new ApplicationError(
            'notFinished',
            `Job ${jobId} has status ${job.status}`
        );
    }
}
