/**
 * One row for each job that has work in a field, the earliest end first: `{jobId, fieldId,
 * implementType, status, endedAt, utcOffsetMinutes, intervals}`. `endedAt` ignores removed ranges,
 * and `intervals` has the `{reentryHours}` of each of the job's products.
 */
export async function listFieldWork(connection) {
    const {rows} = await connection.execute(
        `SELECT jobs.id AS jobId, field_id AS fieldId, implement_type AS implementType, jobs.status,
            max(ended_at) AS endedAt, passes.utc_offset_minutes AS utcOffsetMinutes,
            (SELECT json_group_array(json_object('reentryHours', json_extract(value, '$.reentryHours')))
                FROM json_each(products)) AS intervals
        FROM jobs JOIN passes ON passes.job_id = jobs.id
        WHERE field_id IS NOT NULL AND NOT is_excluded AND passes.point_count > 0
        GROUP BY jobs.id ORDER BY endedAt`
    );
    return rows.map(row => ({...row, intervals: JSON.parse(row.intervals)}));
}
