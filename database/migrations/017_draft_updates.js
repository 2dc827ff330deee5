// A row is committed with each change of a draft's field, implement or mix, and deleted once
// the draft has copied that change.
export default [
    `CREATE TABLE pending_draft_updates (
        sequence INTEGER PRIMARY KEY AUTOINCREMENT,
        job_id TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
        kind TEXT NOT NULL
    )`
];
