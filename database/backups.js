import {
    BOOLEAN_COLUMN,
    createJsonColumn,
    createTable,
    PLAIN_COLUMN
} from './createTable';

/**
 * @typedef {object} Backup This device's backup state for one job or document in one account. The row
 *     also records that the item belongs to that account.
 * @property {string} kind 'job', or the kind of a document.
 * @property {string|null} name The name of a job, which may not be on this device.
 * @property {string|null} parentId The field or job that a document belongs to.
 * @property {number|null} baseRevision The cloud revision that the local item, or its deletion, builds on.
 * @property {number|null} uploadedRevision The local revision that equals `baseRevision`.
 * @property {boolean} isUploadRequested Set from a tap until the upload succeeds.
 * @property {string|null} unconfirmedUploadId Set while the server may hold an upload whose
 *     response has not arrived.
 * @property {'deletion'|'revocation'|null} pendingAction Set until the server confirms it.
 * @property {boolean} isDeletionRejected The cloud copy stayed, since it was not at `baseRevision`.
 * @property {string|null} errorCode Why the upload of the local revision `failedRevision` failed.
 * @property {{id: string, revision: number}|null} conflictCopy The job that an unfinished
 *     "Keep both" has created.
 * @property {number|null} cloudRevision The newest known revision of the cloud copy or its tombstone.
 * @property {boolean} isCloudDeleted
 * @property {number|null} formatVersion The cloud copy's, as are `pointCount`, `uploadedAt` and `shareUrl`.
 */

const COLUMNS = {
    userId: PLAIN_COLUMN,
    id: PLAIN_COLUMN,
    kind: PLAIN_COLUMN,
    name: PLAIN_COLUMN,
    parentId: PLAIN_COLUMN,
    baseRevision: PLAIN_COLUMN,
    uploadedRevision: PLAIN_COLUMN,
    isUploadRequested: BOOLEAN_COLUMN,
    unconfirmedUploadId: PLAIN_COLUMN,
    pendingAction: PLAIN_COLUMN,
    isDeletionRejected: BOOLEAN_COLUMN,
    errorCode: PLAIN_COLUMN,
    failedRevision: PLAIN_COLUMN,
    conflictCopy: createJsonColumn(null),
    cloudRevision: PLAIN_COLUMN,
    isCloudDeleted: BOOLEAN_COLUMN,
    formatVersion: PLAIN_COLUMN,
    pointCount: PLAIN_COLUMN,
    uploadedAt: PLAIN_COLUMN,
    shareUrl: PLAIN_COLUMN
};
const backupTable = createTable('backups', 'id', COLUMNS);

const EMPTY_BACKUP = Object.fromEntries(
    Object.entries(COLUMNS).map(([member, {decode}]) => [member, decode(null)])
);
const ROWS_PER_STATEMENT = 200;

async function selectBackups(connection, condition, parameters) {
    const {rows} = await connection.execute(
        `SELECT * FROM backups WHERE ${condition}`,
        parameters
    );
    return rows.map(backupTable.decodeRow);
}

/** The backups of all jobs in all accounts. */
export const listJobBackups = connection =>
    selectBackups(connection, "kind = 'job'");

/** The backups of all documents in all accounts. */
export const listDocumentBackups = connection =>
    selectBackups(connection, "kind != 'job'");

export const listChildBackups = (connection, {userId, id}) =>
    selectBackups(connection, 'user_id = ? AND parent_id = ?', [userId, id]);

/** The backups of the items `ids` in all accounts. */
export const findBackups = (connection, ids) =>
    selectBackups(connection, 'id IN (SELECT value FROM json_each(?))', [
        JSON.stringify(ids)
    ]);

/**
 * Applies `createPatch(backup, item)` to the backup of each of `items`, which have `id` and `kind`.
 * A missing row is created, unless the patch is null. Call it within a transaction.
 */
export async function updateBackups(connection, userId, items, createPatch) {
    for (let start = 0; start < items.length; start += ROWS_PER_STATEMENT) {
        const page = items.slice(start, start + ROWS_PER_STATEMENT);
        const storedBackups = await findBackups(
            connection,
            page.map(item => item.id)
        );
        const backupsById = new Map(
            storedBackups
                .filter(backup => backup.userId === userId)
                .map(backup => [backup.id, backup])
        );
        const changedBackups = page.flatMap(item => {
            const {id, kind} = item;
            const backup = backupsById.get(id) ?? {
                ...EMPTY_BACKUP,
                userId,
                id,
                kind
            };
            const patch = createPatch(backup, item);
            return patch ? [{...backup, ...patch}] : [];
        });
        if (changedBackups.length > 0) {
            await backupTable.replaceRows(connection, changedBackups);
        }
    }
}

export const updateJobBackup = (connection, {userId, id}, createPatch) =>
    updateBackups(connection, userId, [{id, kind: 'job'}], createPatch);

/** Gives the account the jobs and documents that belong to none. Resolves to their ids. */
export async function assignUnownedItems(connection, userId) {
    const {rows} = await connection.execute(
        `INSERT INTO backups (user_id, id, kind)
         SELECT ?, id, kind FROM (SELECT id, 'job' AS kind FROM jobs UNION ALL SELECT id, kind FROM documents)
         WHERE id NOT IN (SELECT id FROM backups)
         RETURNING id`,
        [userId]
    );
    return rows.map(row => row.id);
}

export const deleteBackup = (connection, {userId, id}) =>
    connection.execute('DELETE FROM backups WHERE id = ? AND user_id = ?', [
        id,
        userId
    ]);

/** Cloud copies that a release without the change feed recorded, and that no response has confirmed since. */
export const listUnconfirmedCopies = (connection, userId) =>
    selectBackups(
        connection,
        'user_id = ? AND cloud_revision IS NOT NULL AND NOT is_cloud_deleted AND format_version IS NULL',
        [userId]
    );

/** Resolves to the ids of the items that had the error. */
export async function clearUploadErrors(connection, userId, errorCode) {
    const {rows} = await connection.execute(
        'UPDATE backups SET error_code = NULL WHERE user_id = ? AND error_code = ? RETURNING id',
        [userId, errorCode]
    );
    return rows.map(row => row.id);
}

/** `{id, status, revision}` of every job on this device, newest first. */
export async function listJobVersions(connection) {
    const {rows} = await connection.execute(
        'SELECT id, status, revision FROM jobs ORDER BY created_at DESC'
    );
    return rows;
}

/** `{userId, email, feedRevision, checkedAt}` of every account that has signed in here. */
export async function listCloudAccounts(connection) {
    const {rows} = await connection.execute(
        `SELECT user_id AS userId, email, feed_revision AS feedRevision, checked_at AS checkedAt
         FROM cloud_accounts`
    );
    return rows;
}

export const insertCloudAccount = (connection, {userId, email}) =>
    connection.execute(
        'INSERT INTO cloud_accounts (user_id, email) VALUES (?, ?)',
        [userId, email]
    );

export const saveFeedCursor = (connection, {userId, feedRevision, checkedAt}) =>
    connection.execute(
        'UPDATE cloud_accounts SET feed_revision = ?, checked_at = ? WHERE user_id = ?',
        [feedRevision, checkedAt, userId]
    );

/** Clears what is known of the account's cloud copies, and marks every local item as changed. */
export async function resetCloudState(connection, userId) {
    await saveFeedCursor(connection, {
        userId,
        feedRevision: 0,
        checkedAt: null
    });
    await connection.execute(
        `UPDATE backups SET cloud_revision = NULL, is_cloud_deleted = 0, uploaded_revision = NULL,
            share_url = NULL
         WHERE user_id = ?`,
        [userId]
    );
}

export async function deleteCloudAccount(connection, userId) {
    await connection.execute('DELETE FROM backups WHERE user_id = ?', [userId]);
    await connection.execute('DELETE FROM cloud_accounts WHERE user_id = ?', [
        userId
    ]);
}
