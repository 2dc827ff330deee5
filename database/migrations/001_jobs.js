export default [
    `CREATE TABLE jobs (
        id TEXT PRIMARY KEY NOT NULL,
        status TEXT NOT NULL
            CHECK (status IN ('draft', 'recording', 'paused', 'finished')),
        revision INTEGER NOT NULL,
        created_at TEXT NOT NULL,
        updated_at TEXT NOT NULL,
        finished_at TEXT,
        utc_offset_minutes INTEGER NOT NULL,
        area_m2 REAL NOT NULL DEFAULT 0,
        overlap_m2 REAL NOT NULL DEFAULT 0,
        missed_m2 REAL NOT NULL DEFAULT 0,
        distance_m REAL NOT NULL DEFAULT 0,
        duration_s REAL NOT NULL DEFAULT 0,
        point_count INTEGER NOT NULL DEFAULT 0,
        is_road_offer_dismissed INTEGER NOT NULL DEFAULT 0,
        name TEXT NOT NULL,
        implement_type TEXT NOT NULL,
        width_m REAL NOT NULL,
        width_unit TEXT NOT NULL,
        search_text TEXT NOT NULL,
        crop TEXT,
        operator TEXT,
        license_number TEXT,
        customer TEXT,
        target_pest TEXT,
        spray_volume REAL,
        spray_volume_unit TEXT,
        products TEXT NOT NULL,
        weather_readings TEXT NOT NULL,
        guidance_line TEXT,
        notes TEXT,
        thumbnail_path TEXT
    )`,
    'CREATE INDEX jobs_by_created_at ON jobs (created_at)',

    // job_id is NULL while an import is staging the pass. Points refer to the
    // integer pass_key, which is 35 bytes a row shorter than the id.
    `CREATE TABLE passes (
        pass_key INTEGER PRIMARY KEY AUTOINCREMENT,
        id TEXT NOT NULL,
        job_id TEXT REFERENCES jobs (id) ON DELETE CASCADE,
        pass_index INTEGER NOT NULL,
        started_at TEXT NOT NULL,
        ended_at TEXT NOT NULL,
        utc_offset_minutes INTEGER NOT NULL,
        is_excluded INTEGER NOT NULL DEFAULT 0,
        trim_index INTEGER,
        trimmed_at TEXT,
        point_count INTEGER NOT NULL DEFAULT 0,
        area_m2 REAL NOT NULL DEFAULT 0,
        overlap_m2 REAL NOT NULL DEFAULT 0,
        distance_m REAL NOT NULL DEFAULT 0,
        duration_s REAL NOT NULL DEFAULT 0
    )`,
    'CREATE UNIQUE INDEX passes_by_job ON passes (job_id, pass_index)',
    'CREATE UNIQUE INDEX passes_by_id ON passes (id) WHERE job_id IS NOT NULL',

    `CREATE TABLE points (
        pass_key INTEGER NOT NULL
            REFERENCES passes (pass_key) ON DELETE CASCADE,
        point_index INTEGER NOT NULL,
        t INTEGER NOT NULL,
        lat REAL NOT NULL,
        lon REAL NOT NULL,
        accuracy_m REAL,
        speed_mps REAL,
        heading_deg REAL,
        starts_segment INTEGER NOT NULL,
        PRIMARY KEY (pass_key, point_index)
    ) WITHOUT ROWID`,

    // The remaining tables are caches, which can be rebuilt from the points.
    `CREATE TABLE checkpoints (
        job_id TEXT PRIMARY KEY NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
        state TEXT NOT NULL
    )`,
    `CREATE TABLE coverage_records (
        job_id TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
        key TEXT NOT NULL,
        value TEXT NOT NULL,
        PRIMARY KEY (job_id, key)
    )`,
    `CREATE TABLE outlines (
        job_id TEXT PRIMARY KEY NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
        covered TEXT NOT NULL,
        overlap TEXT NOT NULL,
        missed TEXT NOT NULL
    )`
];
