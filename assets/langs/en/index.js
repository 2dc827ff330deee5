import backup from './backup.json';
import jobs from './jobs.json';
import offline from './offline.json';
import recording from './recording.json';
import records from './records.json';

// The English sentence is the key, so English needs only its singular forms.
export default {...backup, ...jobs, ...offline, ...recording, ...records};
