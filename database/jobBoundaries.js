import {createJsonColumn} from './createTable';

const boundaryColumn = createJsonColumn(null);

/** @returns {Promise<Array|null>} the job's own copy of its field's boundary */
export async function readJobBoundary(connection, jobId) {
    const {rows} = await connection.execute(
        'SELECT boundary FROM job_boundaries WHERE job_id = ?',
        [jobId]
    );
    return rows.length > 0 ? boundaryColumn.decode(rows[0].boundary) : null;
}

/** A `boundary` of null deletes the copy. */
export const writeJobBoundary = (connection, jobId, boundary) =>
    boundary
        ? connection.execute(
              'INSERT OR REPLACE INTO job_boundaries (job_id, boundary) VALUES (?, ?)',
              [jobId, boundaryColumn.encode(boundary)]
          )
        : connection.execute('DELETE FROM job_boundaries WHERE job_id = ?', [
              jobId
          ]);

const SAMPLE_RATIOS = [
    0.05, 0.15, 0.25, 0.35, 0.45, 0.55, 0.65, 0.75, 0.85, 0.95
];

/**
 * Samples the passes of the jobs that have no existing field, and returns the
 * samples within `bounds`. Each stands for `pointCount` points of its pass.
 *
 * @returns {Promise<Array>} `{jobId, lat, lon, pointIndex, pointCount, removedRanges}`
 */
export async function samplePointsWithoutField(
    connection,
    {west, south, east, north}
) {
    const {rows} = await connection.execute(
        `SELECT jobs.id AS jobId, lat, lon, point_index AS pointIndex,
            passes.point_count / CAST(? AS REAL) AS pointCount,
            removed_ranges AS removedRanges
        FROM jobs
        CROSS JOIN passes ON job_id = jobs.id AND NOT is_excluded
        CROSS JOIN json_each(?) AS ratio
        CROSS JOIN points ON points.pass_key = passes.pass_key
            AND point_index = CAST(passes.point_count * ratio.value AS INTEGER)
        WHERE NOT EXISTS (SELECT 1 FROM documents WHERE id = field_id)
            AND lat BETWEEN ? AND ?
            AND (lon BETWEEN ? AND ? OR lon + 360 <= ?)`,
        [
            SAMPLE_RATIOS.length,
            JSON.stringify(SAMPLE_RATIOS),
            south,
            north,
            west,
            east,
            east
        ]
    );
    return rows.map(row => ({
        ...row,
        removedRanges: JSON.parse(row.removedRanges)
    }));
}
