// The files in the tile directory are the record of which tiles are saved; the
// counts here are for display. A row stays 'deleting' until its files are deleted.
export default [
    `CREATE TABLE offline_areas (
        id TEXT PRIMARY KEY,
        center_lat REAL NOT NULL,
        center_lon REAL NOT NULL,
        radius_mi INTEGER NOT NULL,
        zoom_min INTEGER NOT NULL,
        zoom_max INTEGER NOT NULL,
        tile_count INTEGER NOT NULL,
        completed_tile_count INTEGER NOT NULL,
        bytes INTEGER NOT NULL,
        state TEXT NOT NULL
            CHECK (state IN ('downloading', 'ready', 'failed', 'cancelled', 'deleting')),
        error_code TEXT,
        created_at TEXT NOT NULL
    )`
];
