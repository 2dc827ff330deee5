// The ids have no foreign key: a job keeps its copy of a deleted implement or mix.
export default [
    'ALTER TABLE jobs ADD COLUMN implement_id TEXT',
    'ALTER TABLE jobs ADD COLUMN implement TEXT',
    'ALTER TABLE jobs ADD COLUMN has_auto_shutoff INTEGER NOT NULL DEFAULT 0',
    'ALTER TABLE jobs ADD COLUMN mix_id TEXT'
];
