import {deleteCheckpoint} from '../../database/coverage';
import {readJobBoundary} from '../../database/jobBoundaries';
import {requireJob, reviseJob, updateJobRow} from '../../database/jobs';
import {logError} from '../../utils/logError';
import {getReadingAreas} from '../../utils/record/tank';
import {runPointSteps, runSteps, scaleProgress} from '../../utils/runSteps';
import {formatIsoTime} from '../../utils/time';
import {createAccumulatorStorage} from './createAccumulatorStorage';
import {createOpenJobs} from './createOpenJobs';
import {assertComplete, createOutlineCache} from './createOutlineCache';
import {createShutoffEstimator} from './createShutoffEstimator';

const REBUILD_PROGRESS_SHARE = 0.7;

/**
 * The one owner of what is derived from a job's points: totals, paint, outline,
 * their caches, and whether their calculation has failed.
 *
 * @param {Function} options.runAfterFlush `(jobId, task)` runs `task` while
 *     every painted point of the job is in the database
 */
export function createCoverageService({
    database,
    clock,
    createCoverage,
    jobQueue,
    jobEvents,
    runAfterFlush
}) {
    const accumulatorStorage = createAccumulatorStorage({
        database,
        createCoverage
    });
    const {addStoredPoints, loadAccumulator, saveAccumulator} =
        accumulatorStorage;
    const outlineCache = createOutlineCache({
        database,
        accumulatorStorage,
        jobEvents
    });
    const openJobs = createOpenJobs();

    const hasFailed = jobId =>
        Boolean(openJobs.getAccumulator(jobId)?.hasFailed());

    async function loadAndCacheAccumulator(jobId, onProgress) {
        const accumulator = await loadAccumulator(jobId, {onProgress});
        const {status} = await requireJob(database, jobId);
        // A newer engine may give other totals, and a finished job keeps its own
        // until the user edits or continues it.
        if (status !== 'finished' && accumulator.hasUnsavedPoints()) {
            await saveAccumulator(accumulator, jobId).then(
                () => jobEvents.emit({type: 'saved', jobId}),
                error => logError(`Job ${jobId} was not checkpointed`, error)
            );
        }
        return accumulator;
    }

    /** The caller holds the job's `jobQueue` turn. */
    async function loadJob(jobId, {onProgress} = {}) {
        const accumulator =
            openJobs.getAccumulator(jobId) ??
            (await loadAndCacheAccumulator(jobId, onProgress));
        openJobs.setAccumulator(jobId, accumulator);
    }

    /** Adds the stored points, and returns the job's `tankLevel` with the areas at its reading. */
    async function addPointsAndMeasureLevel(accumulator, job, options) {
        if (!job.tankLevel) {
            await addStoredPoints(accumulator, job.id, options);
            return null;
        }
        await addStoredPoints(accumulator, job.id, {
            ...options,
            endPosition: job.tankLevel,
            onProgress: scaleProgress(options.onProgress, 0, 0.5)
        });
        const areas = getReadingAreas(accumulator.getTotals());
        await addStoredPoints(accumulator, job.id, {
            ...options,
            onProgress: scaleProgress(options.onProgress, 0.5, 1)
        });
        return {...job.tankLevel, ...areas};
    }

    /**
     * Derives the totals again from the points, as they will be after an edit,
     * and commits them together with that edit. Recording goes on meanwhile.
     * The caller holds the job's `jobQueue` turn.
     *
     * @param {object} job the Job with the edit applied
     * @param {Array|null} [options.boundary] replaces the job's stored boundary
     * @param {Function} [options.editPass] applies the edit to a pass row
     * @param {Function} [options.inTransaction] writes the edit
     */
    async function rebuildJob(
        job,
        {boundary, editPass, inTransaction, onProgress} = {}
    ) {
        const jobId = job.id;
        const accumulator = accumulatorStorage.createEmptyAccumulator({
            job,
            boundary:
                boundary === undefined
                    ? await readJobBoundary(database, jobId)
                    : boundary
        });
        const tankLevel = await addPointsAndMeasureLevel(accumulator, job, {
            editPass,
            onProgress: scaleProgress(onProgress, 0, REBUILD_PROGRESS_SHARE)
        });
        await runAfterFlush(jobId, async () => {
            await addStoredPoints(accumulator, jobId, {editPass});
            await saveAccumulator(accumulator, jobId, async connection => {
                await outlineCache.invalidateOutline(connection, jobId);
                await updateJobRow(connection, jobId, {tankLevel});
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

    /** Rebuilds after a geometry exception. The job stays flagged if that recurs. */
    const repairJob = (jobId, {onProgress} = {}) =>
        jobQueue.enqueue(jobId, async () => {
            const job = await requireJob(database, jobId);
            if (job.hasCoverageFailed || hasFailed(jobId)) {
                await rebuildJob(job, {
                    inTransaction: connection =>
                        reviseJob(connection, jobId, {
                            updatedAt: formatIsoTime(clock.getTime())
                        }),
                    onProgress
                });
            }
        });

    const attemptRepair = jobId =>
        repairJob(jobId).catch(error =>
            logError(`The coverage of job ${jobId} was not repaired`, error)
        );

    /** Call after a pass has closed. Never rejects. */
    async function refreshCaches(jobId, options) {
        if (hasFailed(jobId)) {
            await attemptRepair(jobId);
        }
        await outlineCache.refreshOutline(jobId, options);
    }

    /**
     * Keeps the job's coverage in memory, and returns the commands with which
     * the pass writer extends it until `releaseCoverage()`.
     */
    async function acquireLiveCoverage(jobId) {
        await loadJob(jobId);
        openJobs.pinJob(jobId);
        // A rebuild replaces the accumulator during a pass.
        const getAccumulator = () => openJobs.getAccumulator(jobId);
        let hasRequestedRepair = false;

        return {
            /** `endRowIndex` is the row after the last of `points`. */
            async addPoints(passRow, points, endRowIndex) {
                await runPointSteps(
                    getAccumulator().addPoints(passRow, points, endRowIndex),
                    points.length
                );
                openJobs.updatePaint(jobId);
            },
            /** Rebuilds at most once a pass, since the exception may recur. */
            repairIfFailed() {
                if (!hasRequestedRepair && hasFailed(jobId)) {
                    hasRequestedRepair = true;
                    attemptRepair(jobId);
                }
            },
            getBoom: () => getAccumulator().getBoom(),
            publishTotals: () => openJobs.publishTotals(jobId),
            publishResumePoint: () => openJobs.publishResumePoint(jobId),
            hasUnsavedPoints: () => getAccumulator().hasUnsavedPoints(),
            saveCheckpoint: inTransaction =>
                saveAccumulator(getAccumulator(), jobId, inTransaction),
            releaseCoverage: () => openJobs.pinJob(null)
        };
    }

    /**
     * Prepares the caches of a job whose points are about to be replaced. Call
     * `closeJob` after the commit.
     *
     * @returns {Promise<Function>} `(connection)`, for the replacing transaction
     */
    async function prepareImport({id: jobId, hasCoverageFailed}, outline) {
        const storeOutline = await outlineCache.prepareOutlineWrite(
            jobId,
            outline
        );
        return async connection => {
            await deleteCheckpoint(connection, jobId);
            await outlineCache.invalidateOutline(connection, jobId);
            if (!hasCoverageFailed) {
                await storeOutline(connection);
            }
        };
    }

    /** The MultiPolygon coordinates of the field's ground that the job has not covered. */
    async function getRemainingOutline(jobId, {onProgress} = {}) {
        const accumulator =
            openJobs.getAccumulator(jobId) ?? (await loadAccumulator(jobId));
        assertComplete(accumulator, jobId);
        return runSteps(accumulator.buildRemainingOutline(), {onProgress});
    }

    jobEvents.subscribe(({type, jobId}) => {
        if (type === 'deleted') {
            openJobs.closeJob(jobId);
        }
    });

    return {
        getState: openJobs.getState,
        subscribe: openJobs.subscribe,
        getPaint: openJobs.getPaint,
        subscribeToPaint: openJobs.subscribeToPaint,
        closeJob: openJobs.closeJob,
        getOutline: outlineCache.getOutline,
        invalidateOutline: outlineCache.invalidateOutline,
        initializeService: outlineCache.queueMissingOutlines,
        estimateShutoffSavingM2: createShutoffEstimator({
            database,
            accumulatorStorage
        }),
        getRemainingOutline,
        loadJob,
        rebuildJob,
        repairJob,
        refreshCaches,
        acquireLiveCoverage,
        prepareImport,

        /** 'open', 'covered' or 'outside', for a job that is open. */
        classifyGround: (jobId, position) =>
            openJobs.getAccumulator(jobId)?.classifyGround(position) ?? 'open',

        /** Loads the job's totals and paint for a map. */
        openJob: (jobId, options) =>
            jobQueue.enqueue(jobId, () => loadJob(jobId, options)),

        async waitUntilIdle() {
            await openJobs.waitUntilIdle();
            await jobQueue.waitUntilIdle();
            await outlineCache.waitUntilIdle();
        }
    };
}
