/**
 * One row for each job that has work in a field, the earliest end first: `{jobId, fieldId,
 * implementType, status, enteredWork, endedAt, utcOffsetMinutes, intervals}`. `endedAt` ignores removed
 * ranges, and `intervals` has the `{reentryHours}` of each of the job's products.
 */
export async function listFieldWork(connection) {
    const {rows} = await connection.execute(
        `SELECT jobs.id AS jobId, field_id AS fieldId, implement_type AS implementType, jobs.status,
            entered_work AS enteredWork,
            coalesce(max(ended_at), json_extract(entered_work, '$.endedAt')) AS endedAt,
            coalesce(passes.utc_offset_minutes, json_extract(entered_work, '$.utcOffsetMinutes'))
                AS utcOffsetMinutes,
            (SELECT json_group_array(json_object('reentryHours', json_extract(value, '$.reentryHours')))
                FROM json_each(products)) AS intervals
        FROM jobs LEFT JOIN passes ON passes.job_id = jobs.id
        WHERE field_id IS NOT NULL
            AND (entered_work IS NOT NULL OR (NOT is_excluded AND passes.point_count > 0))
        GROUP BY jobs.id ORDER BY endedAt`
    );
    return rows.map(row => ({
        ...row,
        enteredWork: JSON.parse(row.enteredWork),
        intervals: JSON.parse(row.intervals)
    }));
}
