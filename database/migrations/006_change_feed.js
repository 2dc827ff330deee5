// One table replaces job_backups and pending_cloud_actions. It references neither jobs nor
// documents: a row also describes a cloud copy that is not on this device.
export default [
    `CREATE TABLE backups (
        user_id TEXT NOT NULL,
        id TEXT NOT NULL,
        kind TEXT NOT NULL,
        name TEXT,
        parent_id TEXT,
        base_revision INTEGER,
        uploaded_revision INTEGER,
        is_upload_requested INTEGER NOT NULL DEFAULT 0,
        unconfirmed_upload_id TEXT,
        pending_action TEXT CHECK (pending_action IN ('deletion', 'revocation')),
        is_deletion_rejected INTEGER NOT NULL DEFAULT 0,
        error_code TEXT,
        failed_revision INTEGER,
        conflict_copy TEXT,
        cloud_revision INTEGER,
        is_cloud_deleted INTEGER NOT NULL DEFAULT 0,
        format_version INTEGER,
        point_count INTEGER,
        uploaded_at TEXT,
        share_url TEXT,
        PRIMARY KEY (id, user_id)
    )`,
    `CREATE TABLE cloud_accounts (
        user_id TEXT PRIMARY KEY NOT NULL,
        email TEXT NOT NULL,
        feed_revision INTEGER NOT NULL DEFAULT 0,
        checked_at TEXT
    )`,

    `INSERT INTO backups (user_id, id, kind, name, base_revision, uploaded_revision,
        is_upload_requested, unconfirmed_upload_id, error_code, failed_revision, cloud_revision,
        uploaded_at, share_url)
    SELECT user_id, job_id, 'job', jobs.name, server_revision, uploaded_revision,
        upload_request IS 'manual', unconfirmed_upload_id, error_code, jobs.revision,
        CASE WHEN json_valid(conflict) THEN json_extract(conflict, '$.revision') ELSE server_revision END,
        uploaded_at, share_url
    FROM job_backups JOIN jobs ON jobs.id = job_id`,
    // Such a deletion has no base revision: its row of job_backups was deleted with the job.
    `INSERT INTO backups (user_id, id, kind, name, pending_action)
    SELECT user_id, job_id, 'job', job_name, type FROM pending_cloud_actions WHERE true
    ON CONFLICT (id, user_id) DO UPDATE SET pending_action = excluded.pending_action`,
    'DROP TABLE job_backups',
    'DROP TABLE pending_cloud_actions'
];
