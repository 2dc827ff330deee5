import jobs from './001_jobs';

// The schema version is the length of this list. Append; never edit an entry
// that has been released.
export const MIGRATIONS = [jobs];
