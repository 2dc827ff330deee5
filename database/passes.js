import {
    BOOLEAN_COLUMN,
    createJsonColumn,
    createTable,
    PLAIN_COLUMN
} from './createTable';

// A pass row is a Pass plus `passKey` and `jobId`, which stay in the services.
const passesTable = createTable('passes', 'pass_key', {
    passKey: PLAIN_COLUMN,
    jobId: PLAIN_COLUMN,
    id: PLAIN_COLUMN,
    index: {...PLAIN_COLUMN, name: 'pass_index'},
    startedAt: PLAIN_COLUMN,
    endedAt: PLAIN_COLUMN,
    utcOffsetMinutes: PLAIN_COLUMN,
    isExcluded: BOOLEAN_COLUMN,
    removedRanges: createJsonColumn([]),
    countedStartedAt: PLAIN_COLUMN,
    countedEndedAt: PLAIN_COLUMN,
    pointCount: PLAIN_COLUMN,
    areaM2: PLAIN_COLUMN,
    overlapM2: PLAIN_COLUMN,
    distanceM: PLAIN_COLUMN,
    durationS: PLAIN_COLUMN
});

async function selectPassRows(connection, clauses, parameters) {
    const {rows} = await connection.execute(
        `SELECT * FROM passes ${clauses}`,
        parameters
    );
    return rows.map(passesTable.decodeRow);
}

export const convertRowToPass = ({passKey, jobId, ...pass}) => pass;

/** @returns {Promise<number>} the new row's passKey */
export async function insertPassRow(connection, passRow) {
    const {insertId} = await passesTable.insertRow(connection, passRow);
    return insertId;
}

export const updatePassRow = passesTable.updateRow;

export const listPassRows = (connection, jobId) =>
    selectPassRows(connection, 'WHERE job_id = ? ORDER BY pass_index', [jobId]);

export async function findPassRow(connection, passId) {
    const [passRow] = await selectPassRows(
        connection,
        'WHERE id = ? AND job_id IS NOT NULL',
        [passId]
    );
    return passRow ?? null;
}

export const deletePassIfEmpty = (connection, passKey) =>
    connection.execute(
        `DELETE FROM passes WHERE pass_key = ?
        AND NOT EXISTS (SELECT 1 FROM points WHERE pass_key = ?)`,
        [passKey, passKey]
    );

export const deletePassesOfJob = (connection, jobId) =>
    connection.execute('DELETE FROM passes WHERE job_id = ?', [jobId]);

/** Deletes the passes that an import wrote but did not attach to a job. */
export const deleteStagedPasses = connection =>
    connection.execute('DELETE FROM passes WHERE job_id IS NULL');
