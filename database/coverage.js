const ENTRY_PAGE_SIZE = 200;

/** @returns {Promise<{state, cacheEntries}|null>} throws if the state is not JSON */
export async function readCheckpoint(connection, jobId) {
    const {rows} = await connection.execute(
        'SELECT state FROM checkpoints WHERE job_id = ?',
        [jobId]
    );
    if (rows.length === 0) {
        return null;
    }
    const {rows: cacheEntries} = await connection.execute(
        'SELECT key, value FROM coverage_records WHERE job_id = ?',
        [jobId]
    );
    return {state: JSON.parse(rows[0].state), cacheEntries};
}

/** Writes the state and the cache entries that changed since the last write. */
export async function writeCheckpoint(
    connection,
    jobId,
    {state, cacheEntries}
) {
    await connection.execute(
        'INSERT OR REPLACE INTO checkpoints (job_id, state) VALUES (?, ?)',
        [jobId, JSON.stringify(state)]
    );
    for (let start = 0; start < cacheEntries.length; start += ENTRY_PAGE_SIZE) {
        const page = cacheEntries.slice(start, start + ENTRY_PAGE_SIZE);
        await connection.execute(
            `INSERT OR REPLACE INTO coverage_records (job_id, key, value)
            VALUES ${page.map(() => '(?, ?, ?)')}`,
            page.flatMap(({key, value}) => [jobId, key, value])
        );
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

/** @returns {Promise<object|null>} each member of the Outline as JSON text, or null if it is absent */
export async function readOutline(connection, jobId) {
    const {rows} = await connection.execute(
        `SELECT covered, overlap, missed, outside, boundary
        FROM outlines LEFT JOIN job_boundaries USING (job_id) WHERE job_id = ?`,
        [jobId]
    );
    return rows[0] ?? null;
}

export const writeOutline = (
    connection,
    jobId,
    {covered, overlap, missed, outside = null}
) =>
    connection.execute(
        `INSERT OR REPLACE INTO outlines (job_id, covered, overlap, missed, outside)
        VALUES (?, ?, ?, ?, ?)`,
        [jobId, covered, overlap, missed, outside]
    );

export const deleteOutline = (connection, jobId) =>
    connection.execute('DELETE FROM outlines WHERE job_id = ?', [jobId]);

export async function listJobIdsWithoutOutline(connection) {
    const {rows} = await connection.execute(
        `SELECT id FROM jobs
        WHERE (point_count > 0 OR thumbnail_path IS NOT NULL)
        AND id NOT IN (SELECT job_id FROM outlines)`
    );
    return rows.map(row => row.id);
}
