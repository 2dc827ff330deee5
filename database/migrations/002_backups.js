// Neither table references jobs: a pending action outlives its job, and is derived from the job's
// backup rows in the transaction that deletes the job.
export default [
    `CREATE TABLE job_backups (
        user_id TEXT NOT NULL,
        job_id TEXT NOT NULL,
        server_revision INTEGER,
        uploaded_revision INTEGER,
        uploaded_at TEXT,
        upload_request TEXT CHECK (upload_request IN ('manual', 'automatic')),
        unconfirmed_upload_id TEXT,
        error_code TEXT,
        conflict TEXT,
        share_url TEXT,
        PRIMARY KEY (job_id, user_id)
    )`,
    `CREATE TABLE pending_cloud_actions (
        user_id TEXT NOT NULL,
        job_id TEXT NOT NULL,
        job_name TEXT NOT NULL,
        type TEXT NOT NULL CHECK (type IN ('deletion', 'revocation')),
        PRIMARY KEY (user_id, job_id)
    )`
];
