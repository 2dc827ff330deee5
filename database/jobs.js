import {ApplicationError} from '../utils/ApplicationError';
import {JOB_DETAIL_MEMBERS, JOB_STATE_MEMBERS} from '../utils/entities';
import {createColumns, createTable, PLAIN_COLUMN} from './createTable';

const jobsTable = createTable('jobs', 'id', {
    ...createColumns(JOB_STATE_MEMBERS),
    ...createColumns(JOB_DETAIL_MEMBERS),
    searchText: PLAIN_COLUMN
});

const NO_LIMIT = -1;

// The passes that count as work, each with the local date on which it started.
const WORK = `(
    SELECT job_id, started_at, area_m2, overlap_m2,
        date(started_at, utc_offset_minutes || ' minutes') AS date
    FROM passes WHERE NOT is_excluded AND duration_s > 0
) AS work`;

// A job without work is dated by its creation.
const CREATION_DATE = `date(created_at, utc_offset_minutes || ' minutes')`;

const aggregateWork = expression =>
    `(SELECT ${expression} FROM ${WORK} WHERE job_id = jobs.id)`;

const NEWEST_FIRST = `ORDER BY coalesce(${aggregateWork(
    'max(started_at)'
)}, created_at) DESC, rowid DESC`;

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

/** Lists the jobs whose search text contains every one of `searchTerms`, latest work first. */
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

/** `jobs`, each with `firstDate` and `lastDate`: the local dates of its work, as 'YYYY-MM-DD'. */
export async function addWorkDates(connection, jobs) {
    const {rows} = await connection.execute(
        `SELECT id,
            coalesce(${aggregateWork(
                'min(date)'
            )}, ${CREATION_DATE}) AS firstDate,
            coalesce(${aggregateWork(
                'max(date)'
            )}, ${CREATION_DATE}) AS lastDate
        FROM jobs WHERE id IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(jobs.map(job => job.id))]
    );
    const datesById = new Map(rows.map(row => [row.id, row]));
    // A job that was deleted since it was read has no row.
    return jobs
        .filter(job => datesById.has(job.id))
        .map(job => ({...job, ...datesById.get(job.id)}));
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

/** Sums the work of `year`; a job that spans New Year counts in both years, each with its own passes. */
export async function sumJobsOfYear(connection, year) {
    const {rows} = await connection.execute(
        `SELECT count(DISTINCT jobs.id) AS jobCount,
            total(work.area_m2) AS areaM2,
            total(work.overlap_m2) AS overlapM2,
            (SELECT json_object('id', max(id), 'areaM2', total(area_m2), 'overlapM2', total(overlap_m2))
                FROM jobs WHERE status = 'recording') AS recordingJob
        FROM jobs LEFT JOIN ${WORK} ON job_id = jobs.id
        WHERE substr(coalesce(work.date, ${CREATION_DATE}), 1, 4) = ?`,
        [String(year)]
    );
    // `recordingJob` has the stored totals of the job, to which a screen compares its live ones.
    return {...rows[0], recordingJob: JSON.parse(rows[0].recordingJob)};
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
