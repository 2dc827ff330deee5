// Both are NULL while every section is on. The job's column holds the states
// that its next point will get, and stays on this device.
export default [
    'ALTER TABLE points ADD COLUMN sections TEXT',
    'ALTER TABLE jobs ADD COLUMN section_states TEXT'
];
