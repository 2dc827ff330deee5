import {readJobBoundary} from '../../database/jobBoundaries';
import {requireJob} from '../../database/jobs';
import {getAppliedAreaM2} from '../../utils/record/amounts';
import {getCoverageSettingsKey} from '../../utils/coverageSettings';

/**
 * Returns `estimateShutoffSavingM2(jobId)`: the area that automatic shut-off would
 * take from the job's applied area. It stores nothing. An estimate costs as much as
 * a recalculation, so it is kept until the job's totals or settings change.
 */
export function createShutoffEstimator({database, accumulatorStorage}) {
    const estimatesByJobId = new Map();

    async function calculateSavingM2(job) {
        const accumulator = accumulatorStorage.createEmptyAccumulator({
            job: {...job, hasAutoShutoff: true},
            boundary: await readJobBoundary(database, job.id)
        });
        await accumulatorStorage.addStoredPoints(accumulator, job.id);
        const savingM2 =
            getAppliedAreaM2(job) - getAppliedAreaM2(accumulator.getTotals());
        return accumulator.hasFailed() ? 0 : Math.max(0, savingM2);
    }

    return async function estimateShutoffSavingM2(jobId) {
        const job = await requireJob(database, jobId);
        if (job.hasAutoShutoff || job.hasCoverageFailed || job.enteredWork) {
            return 0;
        }
        const key = JSON.stringify([
            getCoverageSettingsKey(job),
            job.areaM2,
            job.overlapM2,
            job.pointCount
        ]);
        if (estimatesByJobId.get(jobId)?.key !== key) {
            const promise = calculateSavingM2(job).catch(error => {
                estimatesByJobId.delete(jobId);
                throw error;
            });
            estimatesByJobId.set(jobId, {key, promise});
        }
        return estimatesByJobId.get(jobId).promise;
    };
}
