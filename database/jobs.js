import {ApplicationError} from '../utils/ApplicationError';
import {JOB_DETAIL_MEMBERS, JOB_STATE_MEMBERS} from '../utils/entities';
import {createColumns, createTable, PLAIN_COLUMN} from './createTable';

const jobsTable = createTable('jobs', 'id', {
    ...createColumns(JOB_STATE_MEMBERS),
    ...createColumns(JOB_DETAIL_MEMBERS),
    searchText: PLAIN_COLUMN
});

export function decodeJob(row) {
    const {searchText, ...job} = jobsTable.decodeRow(row);
    return job;
}

async function selectJobs(connection, clauses, parameters) {
    const {rows} = await connection.execute(
        `SELECT * FROM jobs ${clauses}`,
        parameters
    );
    return rows.map(decodeJob);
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

export const listRecordingJobs = connection =>
    selectJobs(connection, `WHERE status = 'recording'`);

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

export async function readSectionStates(connection, jobId) {
    const {rows} = await connection.execute(
        'SELECT section_states FROM jobs WHERE id = ?',
        [jobId]
    );
    return rows[0]?.section_states ?? null;
}

export const saveSectionStates = (connection, jobId, states) =>
    connection.execute('UPDATE jobs SET section_states = ? WHERE id = ?', [
        states,
        jobId
    ]);
