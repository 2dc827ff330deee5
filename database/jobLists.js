import {decodeJob} from './jobs';

const NO_LIMIT = -1;

// The passes that count as work, each with the local date on which its counted points start.
const WORK = `(
    SELECT job_id, area_m2, overlap_m2,
        coalesce(counted_started_at, started_at) AS started_at,
        date(
            coalesce(counted_started_at, started_at),
            utc_offset_minutes || ' minutes'
        ) AS date
    FROM passes WHERE NOT is_excluded AND duration_s > 0
) AS work`;

const ENTERED_START = `json_extract(entered_work, '$.startedAt')`;
const ENTERED_DATE = `date(
    ${ENTERED_START},
    json_extract(entered_work, '$.utcOffsetMinutes') || ' minutes'
)`;

// A job without work is dated by its creation. SORT_TIME is the expression of the index jobs_by_work.
const SORT_TIME = 'coalesce(worked_at, created_at)';
const CREATION_DATE = `date(created_at, utc_offset_minutes || ' minutes')`;
const FIRST_DATE = `coalesce(first_work_date, ${CREATION_DATE})`;
const LAST_DATE = `coalesce(last_work_date, ${CREATION_DATE})`;

// Rows from database version 3 still have the apostrophes that foldText removes.
const SEARCH_TEXT = `replace(replace(search_text, char(39), ''), char(8217), '')`;

const createSearchCondition = searchTerms =>
    searchTerms.map(() => `instr(${SEARCH_TEXT}, ?) > 0`).join(' AND ') ||
    'TRUE';

/** Call in each transaction that changes the times or totals of the job's passes, or its `enteredWork`. */
export const updateWorkDates = (connection, jobId) =>
    connection.execute(
        `UPDATE jobs SET (worked_at, first_work_date, last_work_date) = (
            SELECT coalesce(max(started_at), ${ENTERED_START}),
                coalesce(min(date), ${ENTERED_DATE}),
                coalesce(max(date), ${ENTERED_DATE})
            FROM ${WORK} WHERE job_id = jobs.id
        ) WHERE id = ?`,
        [jobId]
    );

/** Latest work first. Each job has `firstDate` and `lastDate`, local dates as 'YYYY-MM-DD'. */
async function selectDatedJobs(
    connection,
    {condition, parameters, limit = NO_LIMIT, offset = 0}
) {
    const {rows} = await connection.execute(
        `SELECT *, ${FIRST_DATE} AS firstDate, ${LAST_DATE} AS lastDate
        FROM jobs WHERE ${condition}
        ORDER BY ${SORT_TIME} DESC, rowid DESC LIMIT ? OFFSET ?`,
        [...parameters, limit, offset]
    );
    return rows.map(row => ({
        ...decodeJob(row),
        firstDate: row.firstDate,
        lastDate: row.lastDate
    }));
}

/** Lists the jobs whose search text contains every one of `searchTerms`. */
export const searchJobs = (connection, {searchTerms = [], limit, offset}) =>
    selectDatedJobs(connection, {
        condition: createSearchCondition(searchTerms),
        parameters: searchTerms,
        limit,
        offset
    });

export const listJobsById = (connection, jobIds) =>
    selectDatedJobs(connection, {
        condition: 'id IN (SELECT value FROM json_each(?))',
        parameters: [JSON.stringify(jobIds)]
    });

export const listDraftJobs = connection =>
    selectDatedJobs(connection, {
        condition: `status = 'draft'`,
        parameters: []
    });

/** The implement of the latest job whose implement still exists, or null. */
export async function findLastUsedImplementId(connection) {
    const [job] = await selectDatedJobs(connection, {
        condition: `implement_id IN (SELECT id FROM documents WHERE kind = 'implement')`,
        parameters: [],
        limit: 1
    });
    return job?.implementId ?? null;
}

/** The latest other job that was driven or loaded with the implement of `job`, or null. */
export async function findPreviousImplementJob(connection, {id, implementId}) {
    const [job] = await selectDatedJobs(connection, {
        condition: `implement_id = ? AND id != ?
            AND (status != 'draft' OR tank_level IS NOT NULL)`,
        parameters: [implementId, id],
        limit: 1
    });
    return job ?? null;
}

/**
 * The first work or tank reading of another job with the implement of `job`, after `from`
 * and up to `to`, as `{jobName, usedAt}`; or null. A pass that `job` has too, as the copy
 * from a backup conflict does, is its own work.
 */
export async function findNextImplementUse(
    connection,
    {id, implementId},
    {from, to}
) {
    const {rows} = await connection.execute(
        `WITH others AS (
            SELECT id, name, entered_work, tank_level FROM jobs
            WHERE implement_id = ? AND id != ?
        )
        SELECT * FROM (
            SELECT name AS jobName, started_at AS usedAt
            FROM others JOIN passes ON job_id = others.id
            WHERE NOT is_excluded AND passes.duration_s > 0
                AND started_at NOT IN (SELECT started_at FROM passes WHERE job_id = ?)
            UNION ALL SELECT name, ${ENTERED_START} FROM others
            UNION ALL SELECT name, json_extract(tank_level, '$.readAt') FROM others
        ) WHERE usedAt > ? AND usedAt <= ? ORDER BY usedAt LIMIT 1`,
        [implementId, id, id, from, to]
    );
    return rows[0] ?? null;
}

export const listJobsByFieldId = (connection, fieldIds) =>
    selectDatedJobs(connection, {
        condition: 'field_id IN (SELECT value FROM json_each(?))',
        parameters: [JSON.stringify(fieldIds)]
    });

/** Lists the jobs whose entered work, or the counted points of a pass, start at or after `from` and before `to`. */
export const listJobsWithWorkInRange = (connection, {from, to}) =>
    selectDatedJobs(connection, {
        condition: `id IN (
            SELECT job_id FROM passes
            WHERE coalesce(counted_started_at, started_at) >= ?
                AND coalesce(counted_started_at, started_at) < ?
        ) OR (${ENTERED_START} >= ? AND ${ENTERED_START} < ?)`,
        parameters: [from, to, from, to]
    });

/**
 * Sums `rowsQuery`, which selects a job's `id`, `status` and `entered_work` with areas.
 * `recordingJob` has the stored totals of the recording job, to which a screen
 * compares its live ones; its `id` is null if no row belongs to that job.
 */
async function sumAreas(connection, rowsQuery, parameters) {
    const {rows} = await connection.execute(
        `SELECT count(DISTINCT id) AS jobCount,
            total(area_m2) AS areaM2,
            total(overlap_m2) AS overlapM2,
            total(area_m2) FILTER (WHERE entered_work IS NOT NULL) AS enteredM2,
            max(id) FILTER (WHERE status = 'recording') AS recordingJobId
        FROM (${rowsQuery})`,
        parameters
    );
    const {recordingJobId, ...totals} = rows[0];
    const {rows: recordingRows} = await connection.execute(
        `SELECT max(id) AS id, total(area_m2) AS areaM2, total(overlap_m2) AS overlapM2
        FROM jobs WHERE id = ?`,
        [recordingJobId]
    );
    return {...totals, recordingJob: recordingRows[0]};
}

export const sumSearchedJobs = (connection, searchTerms) =>
    sumAreas(
        connection,
        `SELECT id, status, entered_work, area_m2, overlap_m2
        FROM jobs WHERE ${createSearchCondition(searchTerms)}`,
        searchTerms
    );

/**
 * Sums the work of `year`. A job that spans New Year counts in both years, each
 * with its own passes; only the passes of such a job are read.
 */
export const sumJobsOfYear = (connection, year) =>
    sumAreas(
        connection,
        `WITH recent_jobs AS (
            SELECT id, status, entered_work, area_m2, overlap_m2,
                substr(${FIRST_DATE}, 1, 4) AS first_year,
                substr(${LAST_DATE}, 1, 4) AS last_year
            FROM jobs WHERE ${SORT_TIME} >= ?
        )
        SELECT id, status, entered_work, area_m2, overlap_m2 FROM recent_jobs
        WHERE first_year = last_year AND last_year = ?
        UNION ALL
        SELECT id, status, entered_work, work.area_m2, work.overlap_m2
        FROM recent_jobs CROSS JOIN ${WORK} ON job_id = id
        WHERE first_year < last_year AND substr(work.date, 1, 4) = ?`,
        // The local year begins at most a day before that of UTC.
        [`${year - 1}-12-31`, String(year), String(year)]
    );
