import {LINE_COPY_MEMBERS, pickMembers} from '../utils/entities';
import {createJsonColumn} from './createTable';

const LINE_COLUMN = createJsonColumn(null);

/** Resolves to the job's `{line, shiftM}`, or to null if it has made no choice. `line` is null for none. */
export async function findLineSelection(connection, jobId) {
    const {rows} = await connection.execute(
        'SELECT line, shift_m FROM line_selections WHERE job_id = ?',
        [jobId]
    );
    return rows.length === 0
        ? null
        : {line: LINE_COLUMN.decode(rows[0].line), shiftM: rows[0].shift_m};
}

export const saveLineSelection = (connection, jobId, {line, shiftM = 0}) =>
    connection.execute(
        `INSERT OR REPLACE INTO line_selections (job_id, line_id, line, shift_m)
         VALUES (?, ?, ?, ?)`,
        [jobId, line?.id ?? null, LINE_COLUMN.encode(line), shiftM]
    );

/** Resolves to `job` with its JobGuidance, if it has one. A job with a legacy `guidanceLine` stays as it was backed up. */
export async function attachGuidance(connection, job) {
    const {line, shiftM} = (await findLineSelection(connection, job.id)) ?? {};
    return line && !job.guidanceLine
        ? {
              ...job,
              guidance: {line: pickMembers(line, LINE_COPY_MEMBERS), shiftM}
          }
        : job;
}

/** Replaces the selection of an imported job with its `guidance`. */
export const importGuidance = (connection, {id, guidance}) =>
    guidance
        ? saveLineSelection(connection, id, guidance)
        : connection.execute('DELETE FROM line_selections WHERE job_id = ?', [
              id
          ]);

/** Resolves to that of `lineIds` which the newest job has selected, or to null. */
export async function findLastSelectedLineId(connection, lineIds) {
    const {rows} = await connection.execute(
        `SELECT line_id FROM line_selections JOIN jobs ON jobs.id = job_id
         WHERE line_id IN (SELECT value FROM json_each(?))
         ORDER BY created_at DESC, sequence DESC LIMIT 1`,
        [JSON.stringify(lineIds)]
    );
    return rows[0]?.line_id ?? null;
}

/** `{id, fieldId, createdAt, guidanceLine}` of the jobs whose A-B line has not been migrated, oldest first. */
export async function listJobsWithLegacyLine(connection) {
    const {rows} = await connection.execute(
        `SELECT id, field_id AS fieldId, created_at AS createdAt, guidance_line AS guidanceLine
         FROM jobs
         WHERE guidance_line IS NOT NULL AND id NOT IN (SELECT job_id FROM line_selections)
         ORDER BY created_at`
    );
    return rows.map(row => ({
        ...row,
        guidanceLine: LINE_COLUMN.decode(row.guidanceLine)
    }));
}

/** Resolves to the `{jobId, kind, lat, lon, accuracyM}` samples of the line being driven, from A on. */
export async function listDraftSamples(connection) {
    const {rows} = await connection.execute(
        `SELECT job_id AS jobId, kind, lat, lon, accuracy_m AS accuracyM
         FROM line_draft_samples ORDER BY sample_index`
    );
    return rows;
}

export const insertDraftSample = (connection, {jobId, kind}, sample) =>
    connection.execute(
        `INSERT INTO line_draft_samples (job_id, kind, lat, lon, accuracy_m)
         VALUES (?, ?, ?, ?, ?)`,
        [jobId, kind, sample.lat, sample.lon, sample.accuracyM]
    );

export const deleteDraftSamples = connection =>
    connection.execute('DELETE FROM line_draft_samples');
