// `line` is the job's own copy of its guidance line, or NULL when it has chosen none.
// The samples are those of the one line that is being driven from A to B.
export default [
    `CREATE TABLE line_selections (
        sequence INTEGER PRIMARY KEY AUTOINCREMENT,
        job_id TEXT NOT NULL UNIQUE REFERENCES jobs (id) ON DELETE CASCADE,
        line_id TEXT,
        line TEXT,
        shift_m REAL NOT NULL
    )`,
    `CREATE TABLE line_draft_samples (
        sample_index INTEGER PRIMARY KEY,
        job_id TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
        kind TEXT NOT NULL,
        lat REAL NOT NULL,
        lon REAL NOT NULL,
        accuracy_m REAL
    )`
];
