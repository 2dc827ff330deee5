export default [
    'ALTER TABLE jobs ADD COLUMN loads TEXT',
    'ALTER TABLE jobs ADD COLUMN tank_level TEXT',
    'ALTER TABLE jobs ADD COLUMN usage TEXT'
];
