export default [
    'ALTER TABLE jobs ADD COLUMN has_coverage_failed INTEGER NOT NULL DEFAULT 0'
];
