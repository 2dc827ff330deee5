// field_id has no foreign key: a job keeps its copy of a deleted field.
export default [
    'ALTER TABLE jobs ADD COLUMN field_id TEXT',
    'ALTER TABLE jobs ADD COLUMN field TEXT',
    'ALTER TABLE jobs ADD COLUMN outside_m2 REAL NOT NULL DEFAULT 0',
    'CREATE INDEX jobs_by_field ON jobs (field_id)',
    // A table of its own, so that a list of jobs reads no boundary.
    `CREATE TABLE job_boundaries (
        job_id TEXT PRIMARY KEY NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
        boundary TEXT NOT NULL
    )`,
    'ALTER TABLE outlines ADD COLUMN outside TEXT'
];
