import {createJobQuery} from '../../hooks/jobQueries';
import {getAppliedAreaM2} from '../../utils/record/amounts';

const MINIMUM_SAVING_RATIO = 0.03;
// Nine tenths of what automatic shut-off takes is overlap, so below this no estimate is needed.
const MINIMUM_OVERLAP_RATIO = 0.02;

export const isOfferCandidate = job =>
    job?.status === 'finished' &&
    !job.hasAutoShutoff &&
    !job.isShutoffAnswered &&
    job.overlapM2 > MINIMUM_OVERLAP_RATIO * getAppliedAreaM2(job);

/** The area that automatic shut-off would take from the job, or null when that is not to be offered. */
export const SHUTOFF_OFFER_QUERY = createJobQuery(
    async ({jobs, coverage}, jobId) => {
        const job = jobId && (await jobs.getJob(jobId));
        if (!isOfferCandidate(job)) {
            return null;
        }
        // A missing outline is built first, so that the map does not wait for the estimate.
        await coverage.getOutline(jobId);
        const savingM2 = await coverage.estimateShutoffSavingM2(jobId);
        return savingM2 > MINIMUM_SAVING_RATIO * getAppliedAreaM2(job)
            ? savingM2
            : null;
    }
);
