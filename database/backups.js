import {createJsonColumn, createTable, PLAIN_COLUMN} from './createTable';

/**
 * @typedef {object} Backup What this device knows about one job in one account.
 * @property {number|null} serverRevision The server revision that the local job builds on.
 * @property {number|null} uploadedRevision The local revision that the server holds.
 * @property {string|null} uploadedAt
 * @property {'manual'|'automatic'|null} uploadRequest Set until the upload succeeds.
 * @property {string|null} unconfirmedUploadId Set while the server may hold an upload whose
 *     response has not arrived.
 * @property {string|null} errorCode
 * @property {object|null} conflict The server's version, when it is not `serverRevision`.
 * @property {string|null} shareUrl
 */

const backupTable = createTable('job_backups', 'rowid', {
    userId: PLAIN_COLUMN,
    jobId: PLAIN_COLUMN,
    serverRevision: PLAIN_COLUMN,
    uploadedRevision: PLAIN_COLUMN,
    uploadedAt: PLAIN_COLUMN,
    uploadRequest: PLAIN_COLUMN,
    unconfirmedUploadId: PLAIN_COLUMN,
    errorCode: PLAIN_COLUMN,
    conflict: createJsonColumn(null),
    shareUrl: PLAIN_COLUMN
});

const SELECT_ACTIONS =
    'SELECT user_id AS userId, job_id AS jobId, job_name AS jobName, type FROM pending_cloud_actions';

/** The backups of all jobs in all accounts. */
export async function listAllBackups(connection) {
    const {rows} = await connection.execute('SELECT * FROM job_backups');
    return rows.map(backupTable.decodeRow);
}

/** The backups of one job in all accounts. */
export async function listJobBackups(connection, jobId) {
    const {rows} = await connection.execute(
        'SELECT * FROM job_backups WHERE job_id = ?',
        [jobId]
    );
    return rows.map(backupTable.decodeRow);
}

/** @returns {Promise<Backup|null>} */
export async function findBackup(connection, {userId, jobId}) {
    const backups = await listJobBackups(connection, jobId);
    return backups.find(backup => backup.userId === userId) ?? null;
}

/**
 * Creates or updates the row. Does nothing once the job is deleted, so that a late response leaves
 * no row behind. Call it within a transaction.
 */
export async function saveBackup(connection, {userId, jobId}, patch) {
    await connection.execute(
        'INSERT OR IGNORE INTO job_backups (user_id, job_id) SELECT ?, id FROM jobs WHERE id = ?',
        [userId, jobId]
    );
    const {rows} = await connection.execute(
        'SELECT rowid FROM job_backups WHERE user_id = ? AND job_id = ?',
        [userId, jobId]
    );
    if (rows.length > 0) {
        await backupTable.updateRow(connection, rows[0].rowid, patch);
    }
}

export const deleteJobBackups = (connection, jobId) =>
    connection.execute('DELETE FROM job_backups WHERE job_id = ?', [jobId]);

/** Marks a job as changed in every account, after its content has been replaced. */
export const clearUploadedRevisions = (connection, jobId) =>
    connection.execute(
        'UPDATE job_backups SET uploaded_revision = NULL WHERE job_id = ?',
        [jobId]
    );

export const clearAutomaticRequests = connection =>
    connection.execute(
        `UPDATE job_backups SET upload_request = NULL, error_code = NULL
         WHERE upload_request = 'automatic'`
    );

export async function deleteAccountBackups(connection, userId) {
    await connection.execute('DELETE FROM job_backups WHERE user_id = ?', [
        userId
    ]);
    await connection.execute(
        'DELETE FROM pending_cloud_actions WHERE user_id = ?',
        [userId]
    );
}

/**
 * Finished jobs that the account lacks or holds in an older version, newest first, as
 * `{jobId, uploadRequest, errorCode}`. A job in conflict waits for the user and is not listed.
 */
export async function listUploadCandidates(connection, userId) {
    const {rows} = await connection.execute(
        `SELECT jobs.id AS jobId, backup.upload_request AS uploadRequest, backup.error_code AS errorCode
         FROM jobs LEFT JOIN job_backups AS backup ON backup.job_id = jobs.id AND backup.user_id = ?
         WHERE jobs.status = 'finished' AND backup.conflict IS NULL
           AND (backup.uploaded_revision IS NOT jobs.revision OR backup.upload_request IS NOT NULL)
         ORDER BY jobs.created_at DESC`,
        [userId]
    );
    return rows;
}

export async function listLocalJobIds(connection) {
    const {rows} = await connection.execute('SELECT id FROM jobs');
    return rows.map(row => row.id);
}

/** The deletions and revocations of all accounts that the server has yet to confirm. */
export async function listPendingActions(connection) {
    const {rows} = await connection.execute(SELECT_ACTIONS);
    return rows;
}

export async function findPendingAction(connection, {userId, jobId}) {
    const {rows} = await connection.execute(
        `${SELECT_ACTIONS} WHERE user_id = ? AND job_id = ?`,
        [userId, jobId]
    );
    return rows[0] ?? null;
}

/** A deletion replaces a pending revocation, because it also ends the link. */
export const savePendingAction = (
    connection,
    {userId, jobId},
    {jobName, type}
) =>
    connection.execute(
        `INSERT INTO pending_cloud_actions (user_id, job_id, job_name, type) VALUES (?, ?, ?, ?)
         ON CONFLICT (user_id, job_id) DO UPDATE SET type = 'deletion'
         WHERE excluded.type = 'deletion'`,
        [userId, jobId, jobName, type]
    );

export const deletePendingAction = (connection, {userId, jobId}, type) =>
    connection.execute(
        'DELETE FROM pending_cloud_actions WHERE user_id = ? AND job_id = ? AND type = ?',
        [userId, jobId, type]
    );
