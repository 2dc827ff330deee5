import jobs from './001_jobs';
import backups from './002_backups';
import offlineAreas from './003_offline_areas';
import documents from './004_documents';
import coverageFailure from './005_coverage_failure';
import changeFeed from './006_change_feed';
import removedRanges from './007_removed_ranges';
import jobFields from './008_job_fields';
import workDates from './009_work_dates';
import boundaryDrive from './010_boundary_drive';
import jobImplements from './011_job_implements';
import enteredWork from './012_entered_work';
import shutoffAnswer from './013_shutoff_answer';
import jobLoads from './014_job_loads';
import sections from './015_sections';
import guidance from './016_guidance';
import draftUpdates from './017_draft_updates';

// The schema version is the length of this list. Append; never edit an entry
// that has been released.
export const MIGRATIONS = [
    jobs,
    backups,
    offlineAreas,
    documents,
    coverageFailure,
    changeFeed,
    removedRanges,
    jobFields,
    workDates,
    boundaryDrive,
    jobImplements,
    enteredWork,
    shutoffAnswer,
    jobLoads,
    sections,
    guidance,
    draftUpdates
];
