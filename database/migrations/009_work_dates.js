// The dates of a job's work are stored, so that a page of the list reads no pass.
export default [
    'ALTER TABLE jobs ADD COLUMN worked_at TEXT',
    'ALTER TABLE jobs ADD COLUMN first_work_date TEXT',
    'ALTER TABLE jobs ADD COLUMN last_work_date TEXT',
    `UPDATE jobs SET (worked_at, first_work_date, last_work_date) = (
        SELECT max(started_at), min(date), max(date) FROM (
            SELECT coalesce(counted_started_at, started_at) AS started_at,
                date(
                    coalesce(counted_started_at, started_at),
                    utc_offset_minutes || ' minutes'
                ) AS date
            FROM passes
            WHERE job_id = jobs.id AND NOT is_excluded AND duration_s > 0
        )
    )`,
    'DROP INDEX jobs_by_created_at',
    'CREATE INDEX jobs_by_work ON jobs (coalesce(worked_at, created_at))',
    `CREATE INDEX recording_jobs ON jobs (status) WHERE status = 'recording'`
];
