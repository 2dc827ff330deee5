export const insertDraftUpdate = (connection, {jobId, kind}) =>
    connection.execute(
        'INSERT INTO pending_draft_updates (job_id, kind) VALUES (?, ?)',
        [jobId, kind]
    );

/** Resolves to the `{sequence, jobId, kind}` of each pending update, the oldest first. */
export async function listDraftUpdates(connection) {
    const {rows} = await connection.execute(
        'SELECT sequence, job_id AS jobId, kind FROM pending_draft_updates ORDER BY sequence'
    );
    return rows;
}

export const deleteDraftUpdate = (connection, sequence) =>
    connection.execute('DELETE FROM pending_draft_updates WHERE sequence = ?', [
        sequence
    ]);
