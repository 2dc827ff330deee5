// At most one boundary is being driven. `field_id` may name a field that was since deleted.
export default [
    `CREATE TABLE boundary_drive (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        field_id TEXT,
        purpose TEXT NOT NULL
    )`,
    `CREATE TABLE boundary_drive_points (
        point_index INTEGER PRIMARY KEY,
        lat REAL NOT NULL,
        lon REAL NOT NULL
    )`
];
