// Each write replaces the row, and AUTOINCREMENT never reuses a value, so a revision identifies one
// version of a document even after the document has been deleted and saved again.
export default [
    `CREATE TABLE documents (
        revision INTEGER PRIMARY KEY AUTOINCREMENT,
        id TEXT NOT NULL UNIQUE,
        kind TEXT NOT NULL,
        parent_id TEXT,
        content TEXT NOT NULL
    )`,
    'CREATE INDEX documents_by_kind ON documents (kind)',
    'CREATE INDEX documents_by_parent ON documents (parent_id)'
];
