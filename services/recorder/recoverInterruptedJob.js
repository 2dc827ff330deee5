import {listRecordingJobs} from '../../database/jobs';
import {listPassRows} from '../../database/passes';

/**
 * Pauses the job that was recording when the process died, with totals up to
 * its last committed point. On a full disk the pass writer keeps retrying.
 *
 * @returns {Promise<string|null>} the id of that job
 */
export async function recoverInterruptedJob({
    database,
    coverageUpdater,
    passWriter
}) {
    const [job] = await listRecordingJobs(database);
    if (!job) {
        return null;
    }
    await coverageUpdater.openCoverage(job.id);
    const passRows = await listPassRows(database, job.id);
    passWriter.adoptPass(passRows[passRows.length - 1]);
    await passWriter.endPass('paused');
    return job.id;
}
