import {requireJob} from '../../database/jobs';
import {logError} from '../../utils/logError';
import {scaleProgress} from '../../utils/runSteps';

const REBUILD_PROGRESS_SHARE = 0.7;

/** Opens and rebuilds a job's coverage. Callers hold the job's `jobQueue` turn. */
export function createCoverageUpdater({
    database,
    accumulatorStorage,
    outlineCache,
    openJobs,
    passWriter,
    jobEvents
}) {
    const {addStoredPoints, loadAccumulator, saveAccumulator} =
        accumulatorStorage;

    async function loadAndCacheAccumulator(jobId, onProgress) {
        const accumulator = await loadAccumulator(jobId, {onProgress});
        if (accumulator.hasUnsavedPoints()) {
            await saveAccumulator(accumulator, jobId).then(
                () => jobEvents.emit({type: 'saved', jobId}),
                error => logError(`Job ${jobId} was not checkpointed`, error)
            );
        }
        return accumulator;
    }

    async function openCoverage(jobId, {onProgress} = {}) {
        const accumulator =
            openJobs.getAccumulator(jobId) ??
            (await loadAndCacheAccumulator(jobId, onProgress));
        openJobs.setAccumulator(jobId, accumulator);
        return accumulator;
    }

    /**
     * Derives the totals again from the points, as they will be after an edit,
     * and commits them together with that edit. Recording goes on meanwhile.
     *
     * @param {Function} [options.editPass] applies the edit to a pass row
     * @param {Function} [options.inTransaction] writes the edit
     */
    async function rebuildCoverage(
        {id: jobId, widthM},
        {editPass, inTransaction, onProgress} = {}
    ) {
        const accumulator = accumulatorStorage.createEmptyAccumulator(widthM);
        await addStoredPoints(accumulator, jobId, {
            editPass,
            onProgress: scaleProgress(onProgress, 0, REBUILD_PROGRESS_SHARE)
        });
        await passWriter.runAfterFlush(jobId, async () => {
            await addStoredPoints(accumulator, jobId, {editPass});
            await saveAccumulator(accumulator, jobId, async connection => {
                await outlineCache.invalidateOutline(connection, jobId);
                await inTransaction?.(connection);
            });
            if (openJobs.getAccumulator(jobId)) {
                openJobs.setAccumulator(jobId, accumulator);
            }
        });
        jobEvents.emit({type: 'saved', jobId});
        await outlineCache.refreshOutline(jobId, {
            onProgress: scaleProgress(onProgress, REBUILD_PROGRESS_SHARE, 1)
        });
    }

    /** Rebuilds after a geometry exception. Never rejects. */
    async function repairCoverage(jobId) {
        if (!openJobs.getAccumulator(jobId)?.hasFailed()) {
            return;
        }
        try {
            await rebuildCoverage(await requireJob(database, jobId));
        } catch (error) {
            logError(`The coverage of job ${jobId} was not repaired`, error);
        }
    }

    return {openCoverage, rebuildCoverage, repairCoverage};
}
