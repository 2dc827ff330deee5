import {findNextImplementUse} from '../../database/jobLists';
import {listPassRows} from '../../database/passes';
import {hasCountedPoints} from '../../utils/passes';
import {formatIsoTime} from '../../utils/time';

/**
 * @typedef {object} Intervention another job's use of the implement, which outdates a job's `tankLevel`
 * @property {string} jobName the first such job
 * @property {boolean} hasResumed the outdated job has recorded since
 */

/**
 * A use after the time of `clock` is ignored, since no reading could follow it.
 *
 * @returns {Promise<Intervention|null>} null while `job.tankLevel` is current, or without one
 */
export async function findIntervention(connection, job, clock) {
    const use =
        job.tankLevel &&
        (await findNextImplementUse(connection, job, {
            from: job.tankLevel.readAt,
            to: formatIsoTime(clock.getTime())
        }));
    if (!use) {
        return null;
    }
    const passRows = await listPassRows(connection, job.id);
    return {
        jobName: use.jobName,
        hasResumed: passRows.some(
            passRow =>
                hasCountedPoints(passRow) && passRow.startedAt > use.usedAt
        )
    };
}
