import {createTable, PLAIN_COLUMN} from './createTable';

const table = createTable('offline_areas', 'id', {
    id: PLAIN_COLUMN,
    centerLat: PLAIN_COLUMN,
    centerLon: PLAIN_COLUMN,
    radiusMi: PLAIN_COLUMN,
    zoomMin: PLAIN_COLUMN,
    zoomMax: PLAIN_COLUMN,
    tileCount: PLAIN_COLUMN,
    completedTileCount: PLAIN_COLUMN,
    bytes: PLAIN_COLUMN,
    state: PLAIN_COLUMN,
    errorCode: PLAIN_COLUMN,
    createdAt: PLAIN_COLUMN
});

export const insertOfflineArea = table.insertRow;
export const updateOfflineArea = table.updateRow;

/** Newest first. */
export async function listOfflineAreas(connection) {
    const {rows} = await connection.execute(
        'SELECT * FROM offline_areas ORDER BY rowid DESC'
    );
    return rows.map(table.decodeRow);
}

export const deleteOfflineArea = (connection, id) =>
    connection.execute('DELETE FROM offline_areas WHERE id = ?', [id]);
