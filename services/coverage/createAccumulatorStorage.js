import {
    deleteCheckpoint,
    readCheckpoint,
    writeCheckpoint
} from '../../database/coverage';
import {readJobBoundary} from '../../database/jobBoundaries';
import {updateWorkDates} from '../../database/jobLists';
import {requireJob, updateJobRow} from '../../database/jobs';
import {listPassRows, updatePassRow} from '../../database/passes';
import {readPointPages} from '../../database/points';
import {hasOtherFormat} from '../../geometry/coverage/cacheStore';
import {logError} from '../../utils/logError';
import {createPointProgress} from '../../utils/passes';
import {runSteps, yieldToEventLoop} from '../../utils/runSteps';
import {createAccumulator} from './createAccumulator';

// Reading this many cache entries and verifying them are each a long task.
const LARGE_ENTRY_COUNT = 1000;
const UNKNOWN_AREAS = {areaM2: 0, overlapM2: 0, missedM2: 0, outsideM2: 0};

/**
 * Keeps a geometry exception from stopping the recording. After one, the
 * coverage continues from its last results, and `hasFailed()` signals callers
 * not to cache it.
 */
function guardCoverage(coverage, boundary) {
    let hasFailed = false;
    let totals = {areaM2: 0, overlapM2: 0, missedM2: 0};
    let paint = [];

    function reportFailure(error) {
        if (!hasFailed) {
            logError('A coverage operation failed', error);
        }
        hasFailed = true;
    }

    function runGuarded(operation, fallback) {
        try {
            return operation();
        } catch (error) {
            reportFailure(error);
            return fallback;
        }
    }

    return {
        addPoint: point => runGuarded(() => coverage.addPoint(point)),
        getTotals() {
            totals = runGuarded(coverage.getTotals, totals);
            return totals;
        },
        getPose: () => runGuarded(coverage.getPose, null),
        classifyGround: position =>
            runGuarded(() => coverage.classifyGround(position), 'open'),
        getBoom: () => runGuarded(coverage.getBoom, null),
        *buildPaint() {
            try {
                paint = yield* coverage.buildPaint();
            } catch (error) {
                reportFailure(error);
            }
            return paint;
        },
        takeChangedEntries: () => runGuarded(coverage.takeChangedEntries, []),
        *buildOutline() {
            const layers = yield* coverage.buildOutline();
            return boundary ? {...layers, boundary} : layers;
        },
        buildRemainingOutline: coverage.buildRemainingOutline,
        hasFailed: () => hasFailed
    };
}

/**
 * Loads and saves accumulators. A checkpoint names the last point that it
 * includes, so loading replays only the points after it.
 */
export function createAccumulatorStorage({database, createCoverage}) {
    const createEmptyAccumulator = ({job, boundary}) =>
        createAccumulator(
            guardCoverage(createCoverage({...job, boundary}), boundary)
        );

    /** Resolves to null for a checkpoint of another format, and rejects for a corrupt one. */
    async function restoreCheckpoint({state, cacheEntries}, {job, boundary}) {
        if (hasOtherFormat(cacheEntries)) {
            return null;
        }
        if (cacheEntries.length >= LARGE_ENTRY_COUNT) {
            await yieldToEventLoop();
        }
        const coverage = guardCoverage(
            createCoverage({...job, boundary, cacheEntries}),
            boundary
        );
        const accumulator = createAccumulator(coverage, state);
        if (
            JSON.stringify(accumulator.getTotals()) !==
            JSON.stringify(state.totals)
        ) {
            throw new Error('The restored totals differ from state.totals');
        }
        return accumulator;
    }

    /**
     * Adds the stored points that `accumulator` does not include yet.
     *
     * @param {Function} [options.editPass] applies an unsaved edit to a pass row
     * @param {{passIndex: number, rowIndex: number}} [options.endPosition] the point before which to stop
     */
    async function addStoredPoints(
        accumulator,
        jobId,
        {editPass = passRow => passRow, endPosition, onProgress} = {}
    ) {
        const passRows = (await listPassRows(database, jobId))
            .map(editPass)
            .filter(({index}) => index <= (endPosition?.passIndex ?? Infinity))
            .filter(passRow => accumulator.getNextRowIndex(passRow) !== null);
        const reportPoints = createPointProgress(passRows, onProgress);
        for (const passRow of passRows) {
            const firstRowIndex = accumulator.getNextRowIndex(passRow);
            await readPointPages(
                database,
                {
                    passKey: passRow.passKey,
                    firstRowIndex,
                    ...(passRow.index === endPosition?.passIndex && {
                        endRowIndex: endPosition.rowIndex
                    })
                },
                async (points, endRowIndex) => {
                    await runSteps(
                        accumulator.addPoints(passRow, points, endRowIndex)
                    );
                    reportPoints(points.length);
                }
            );
        }
    }

    async function loadAccumulator(jobId, {onProgress} = {}) {
        const reportCorruption = error => {
            logError(`The checkpoint of job ${jobId} is corrupt`, error);
            return null;
        };
        // One transaction, since an edit of the implement or the field replaces them together.
        const [job, boundary, checkpoint] = await database.runTransaction(
            async connection => [
                await requireJob(connection, jobId),
                await readJobBoundary(connection, jobId),
                await readCheckpoint(connection, jobId).catch(reportCorruption)
            ]
        );
        const settings = {job, boundary};
        const restoredAccumulator =
            checkpoint &&
            (await restoreCheckpoint(checkpoint, settings).catch(
                reportCorruption
            ));
        const accumulator =
            restoredAccumulator ?? createEmptyAccumulator(settings);
        await addStoredPoints(accumulator, jobId, {onProgress});
        return accumulator;
    }

    /**
     * Saves totals and checkpoint in one transaction with `inTransaction`. After
     * a geometry exception it saves no area and no checkpoint, and flags the job.
     */
    async function saveAccumulator(accumulator, jobId, inTransaction) {
        const changes = accumulator.getUnsavedChanges();
        const hasCoverageFailed = accumulator.hasFailed();
        const overrides = hasCoverageFailed ? UNKNOWN_AREAS : {};
        await database.runTransaction(async connection => {
            await updateJobRow(connection, jobId, {
                outsideM2: 0,
                ...changes.totals,
                ...overrides,
                hasCoverageFailed
            });
            for (const [passKey, passTotals] of changes.passTotals) {
                await updatePassRow(connection, passKey, {
                    ...passTotals,
                    ...overrides
                });
            }
            if (changes.isRebuilt || hasCoverageFailed) {
                await deleteCheckpoint(connection, jobId);
            }
            if (!hasCoverageFailed) {
                await writeCheckpoint(connection, jobId, changes);
            }
            await inTransaction?.(connection);
            await updateWorkDates(connection, jobId);
        });
        accumulator.markSaved();
    }

    return {
        createEmptyAccumulator,
        addStoredPoints,
        loadAccumulator,
        saveAccumulator
    };
}
