import {POINT_PAGE_SIZE} from './points';

/** Resolves to the unfinished drive's `{fieldId, purpose}`, or to null. */
export async function findBoundaryDrive(connection) {
    const {rows} = await connection.execute(
        'SELECT field_id AS fieldId, purpose FROM boundary_drive'
    );
    return rows[0] ?? null;
}

export async function deleteBoundaryDrive(connection) {
    await connection.execute('DELETE FROM boundary_drive');
    await connection.execute('DELETE FROM boundary_drive_points');
}

export async function replaceBoundaryDrive(connection, {fieldId, purpose}) {
    await deleteBoundaryDrive(connection);
    await connection.execute(
        'INSERT INTO boundary_drive (id, field_id, purpose) VALUES (1, ?, ?)',
        [fieldId, purpose]
    );
}

/** Appends up to POINT_PAGE_SIZE points atomically. */
export const insertDrivePoints = (connection, points) =>
    connection.execute(
        `INSERT INTO boundary_drive_points (lat, lon) VALUES ${points.map(
            () => '(?, ?)'
        )}`,
        points.flatMap(({lat, lon}) => [lat, lon])
    );

/** Resolves to the next page of `{index, lat, lon}` after `afterIndex`; empty at the end. */
export async function listDrivePoints(connection, afterIndex) {
    const {rows} = await connection.execute(
        `SELECT point_index AS "index", lat, lon FROM boundary_drive_points
        WHERE point_index > ? ORDER BY point_index LIMIT ?`,
        [afterIndex, POINT_PAGE_SIZE]
    );
    return rows;
}
