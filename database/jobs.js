import {ApplicationError} from '../utils/ApplicationError';
import {JOB_DETAIL_MEMBERS, JOB_STATE_MEMBERS} from '../utils/entities';
import {createColumns, createTable, PLAIN_COLUMN} from './createTable';

const jobsTable = createTable('jobs', 'id', {
    ...createColumns(JOB_STATE_MEMBERS),
    ...createColumns(JOB_DETAIL_MEMBERS),
    searchText: PLAIN_COLUMN
});

const NEWEST_FIRST = 'ORDER BY created_at DESC, rowid DESC';
const NO_LIMIT = -1;

async function selectJobs(connection, clauses, parameters) {
    const {rows} = await connection.execute(
        `SELECT * FROM jobs ${clauses}`,
        parameters
    );
    return rows.map(row => {
        const {searchText, ...job} = jobsTable.decodeRow(row);
        return job;
    });
}

export const insertJob = jobsTable.insertRow;

/** Writes derived values, such as totals, which leave `revision` as it is. */
export const updateJobRow = jobsTable.updateRow;

/** Writes a change that a backup would carry, and raises `revision`. */
export async function reviseJob(connection, jobId, changes) {
    await jobsTable.updateRow(connection, jobId, changes);
    await connection.execute(
        'UPDATE jobs SET revision = revision + 1 WHERE id = ?',
        [jobId]
    );
}

export const deleteJobRow = (connection, jobId) =>
    connection.execute('DELETE FROM jobs WHERE id = ?', [jobId]);

export async function findJob(connection, jobId) {
    const [job] = await selectJobs(connection, 'WHERE id = ?', [jobId]);
    return job ?? null;
}

/** @throws {ApplicationError} 'jobNotFound' */
export async function requireJob(connection, jobId) {
    const job = await findJob(connection, jobId);
    if (!job) {
        throw new ApplicationError('jobNotFound', `No job has id ${jobId}`);
    }
    return job;
}

/** Lists the jobs whose search text contains every one of `searchTerms`. */
export function searchJobs(
    connection,
    {searchTerms = [], limit = NO_LIMIT, offset = 0}
) {
    const conditions = searchTerms.map(() => 'instr(search_text, ?) > 0');
    const where =
        conditions.length > 0 ? `WHERE ${conditions.join(' AND ')}` : '';
    return selectJobs(connection, `${where} ${NEWEST_FIRST} LIMIT ? OFFSET ?`, [
        ...searchTerms,
        limit,
        offset
    ]);
}

export const listRecordingJobs = connection =>
    selectJobs(connection, `WHERE status = 'recording'`);

/** Lists the jobs with a pass that starts at or after `from` and before `to`. */
export const listJobsWithPassInRange = (connection, {from, to}) =>
    selectJobs(
        connection,
        `WHERE id IN (
            SELECT job_id FROM passes WHERE started_at >= ? AND started_at < ?
        ) ${NEWEST_FIRST}`,
        [from, to]
    );

/** Sums the jobs created in `year`, each by its own local time. */
export async function sumJobsOfYear(connection, year) {
    const {rows} = await connection.execute(
        `SELECT count(*) AS jobCount,
            total(area_m2) AS areaM2,
            total(overlap_m2) AS overlapM2,
            max(id) FILTER (WHERE status = 'recording') AS recordingJobId,
            total(area_m2) FILTER (WHERE status = 'recording') AS recordingAreaM2,
            total(overlap_m2) FILTER (WHERE status = 'recording') AS recordingOverlapM2
        FROM jobs
        WHERE strftime('%Y', created_at, utc_offset_minutes || ' minutes') = ?`,
        [String(year)]
    );
    const {recordingJobId, recordingAreaM2, recordingOverlapM2, ...totals} =
        rows[0];
    // The share of a recording job, which a screen replaces by its live totals.
    const recordingJob = {
        id: recordingJobId,
        areaM2: recordingAreaM2,
        overlapM2: recordingOverlapM2
    };
    return {...totals, recordingJob};
}

export async function readRoadOfferDismissal(connection, jobId) {
    const {rows} = await connection.execute(
        'SELECT 1 FROM jobs WHERE id = ? AND is_road_offer_dismissed',
        [jobId]
    );
    return rows.length > 0;
}

export const saveRoadOfferDismissal = (connection, jobId) =>
    connection.execute(
        'UPDATE jobs SET is_road_offer_dismissed = 1 WHERE id = ?',
        [jobId]
    );
