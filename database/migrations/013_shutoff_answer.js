export default [
    'ALTER TABLE jobs ADD COLUMN is_shutoff_answered INTEGER NOT NULL DEFAULT 0'
];
