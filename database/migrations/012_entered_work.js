export default ['ALTER TABLE jobs ADD COLUMN entered_work TEXT'];
