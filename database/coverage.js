const RECORD_PAGE_SIZE = 200;

/** @returns {Promise<{state, records}|null>} throws if the state is not JSON */
export async function readCheckpoint(connection, jobId) {
    const {rows} = await connection.execute(
        'SELECT state FROM checkpoints WHERE job_id = ?',
        [jobId]
    );
    if (rows.length === 0) {
        return null;
    }
    const {rows: records} = await connection.execute(
        'SELECT key, value FROM coverage_records WHERE job_id = ?',
        [jobId]
    );
    return {state: JSON.parse(rows[0].state), records};
}

/** Writes the state and the changed records; a null value deletes a record. */
export async function writeCheckpoint(connection, jobId, {state, records}) {
    await connection.execute(
        'INSERT OR REPLACE INTO checkpoints (job_id, state) VALUES (?, ?)',
        [jobId, JSON.stringify(state)]
    );
    for (let start = 0; start < records.length; start += RECORD_PAGE_SIZE) {
        const page = records.slice(start, start + RECORD_PAGE_SIZE);
        const deleted = page.filter(({value}) => value === null);
        const written = page.filter(({value}) => value !== null);
        if (deleted.length > 0) {
            await connection.execute(
                `DELETE FROM coverage_records
                WHERE job_id = ? AND key IN (${deleted.map(() => '?')})`,
                [jobId, ...deleted.map(({key}) => key)]
            );
        }
        if (written.length > 0) {
            await connection.execute(
                `INSERT OR REPLACE INTO coverage_records (job_id, key, value)
                VALUES ${written.map(() => '(?, ?, ?)')}`,
                written.flatMap(({key, value}) => [jobId, key, value])
            );
        }
    }
}

export async function deleteCheckpoint(connection, jobId) {
    await connection.execute('DELETE FROM checkpoints WHERE job_id = ?', [
        jobId
    ]);
    await connection.execute('DELETE FROM coverage_records WHERE job_id = ?', [
        jobId
    ]);
}

/** @returns {Promise<object|null>} throws if the cached outline is not JSON */
export async function readOutline(connection, jobId) {
    const {rows} = await connection.execute(
        'SELECT outline FROM outlines WHERE job_id = ?',
        [jobId]
    );
    return rows.length > 0 ? JSON.parse(rows[0].outline) : null;
}

export const writeOutline = (connection, jobId, outline) =>
    connection.execute(
        'INSERT OR REPLACE INTO outlines (job_id, outline) VALUES (?, ?)',
        [jobId, JSON.stringify(outline)]
    );

export const deleteOutline = (connection, jobId) =>
    connection.execute('DELETE FROM outlines WHERE job_id = ?', [jobId]);
