import {createObservable} from '../../utils/createObservable';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {logError} from '../../utils/logError';
import {runSteps, runStepsSync} from '../../utils/runSteps';
import {createPointBuffer} from './createPointBuffer';

// These two follow fix times, since timers can stop while the screen is locked.
const TOTALS_INTERVAL_MS = 1000;
const CHECKPOINT_INTERVAL_MS = 5000;
const RETRY_DELAY_MS = 2000;
// Time slices need timers, so only a backlog of more points than this gets them.
const MAX_UNSLICED_POINT_COUNT = 20;

// The absolute value keeps updates coming after the clock is set back.
const hasElapsed = (intervalMs, sinceMs, timeMs) =>
    Math.abs(timeMs - sinceMs) >= intervalMs;

/**
 * Writes the open pass: its points as they arrive, a checkpoint every 5 s and
 * finally its closing status. Whatever the database refuses stays in memory and
 * is retried. Points and status changes share one queue of short tasks.
 */
export function createPassWriter({
    database,
    accumulatorStorage,
    statusWriter,
    outlineCache,
    openJobs
}) {
    const observable = createObservable({storageError: null});
    const queue = createSerialQueue();
    let openPass = null;
    let isFlushQueued = false;
    let retryTimer = null;

    function setOpenPass(passRow) {
        openPass = passRow && {
            row: passRow,
            buffer: createPointBuffer(database, passRow.passKey),
            closingStatus: null,
            fixTimeMs: 0,
            totalsTimeMs: 0,
            checkpointTimeMs: 0
        };
        openJobs.pinJob(passRow?.jobId ?? null);
    }

    async function paintPoints(pass, accumulator, {points, endRowIndex}) {
        const {jobId} = pass.row;
        if (points.length > 0) {
            const runAddition =
                points.length > MAX_UNSLICED_POINT_COUNT
                    ? runSteps
                    : runStepsSync;
            await runAddition(
                accumulator.addPoints(pass.row, points, endRowIndex)
            );
            openJobs.publishPaint(jobId);
            pass.hasUnpublishedTotals = true;
        }
        const isDue =
            pass.closingStatus !== null ||
            hasElapsed(TOTALS_INTERVAL_MS, pass.totalsTimeMs, pass.fixTimeMs);
        if (isDue && pass.hasUnpublishedTotals) {
            openJobs.publishTotals(jobId);
            pass.totalsTimeMs = pass.fixTimeMs;
            pass.hasUnpublishedTotals = false;
        }
    }

    async function saveCheckpointIfDue(pass, accumulator) {
        const {checkpointTimeMs, fixTimeMs} = pass;
        if (
            accumulator.hasUnsavedPoints() &&
            hasElapsed(CHECKPOINT_INTERVAL_MS, checkpointTimeMs, fixTimeMs)
        ) {
            await accumulatorStorage.saveAccumulator(
                accumulator,
                pass.row.jobId
            );
            pass.checkpointTimeMs = fixTimeMs;
        }
    }

    async function writePass(pass) {
        // Read together with the points: once it is set, no more points come.
        const {closingStatus} = pass;
        const newPoints = pass.buffer.takeNewPoints();
        const accumulator = openJobs.getAccumulator(pass.row.jobId);
        try {
            await pass.buffer.savePoints();
        } finally {
            await paintPoints(pass, accumulator, newPoints);
            if (closingStatus) {
                openJobs.publishResumePoint(pass.row.jobId);
            }
        }
        if (closingStatus) {
            await statusWriter.closePass(pass.row, accumulator, closingStatus);
            setOpenPass(null);
            if (observable.getState().storageError) {
                // This was a retry: the command's own refresh came too early.
                outlineCache.refreshOutline(pass.row.jobId);
            }
        } else {
            await saveCheckpointIfDue(pass, accumulator);
        }
    }

    function reportFailure(error) {
        if (!observable.getState().storageError) {
            logError('Writing the open pass failed', error);
        }
        observable.setState({
            storageError:
                error.code === 'storageFull' ? 'storageFull' : 'writeFailed'
        });
        retryTimer = setTimeout(queueFlush, RETRY_DELAY_MS);
    }

    async function flush() {
        clearTimeout(retryTimer);
        try {
            if (openPass) {
                await writePass(openPass);
            }
            observable.setState({storageError: null});
        } catch (error) {
            reportFailure(error);
            throw error;
        }
    }

    // flush has already published the failure as storageError.
    const enqueueFlush = task => queue.enqueue(task).catch(() => {});

    function queueFlush() {
        if (!isFlushQueued) {
            isFlushQueued = true;
            enqueueFlush(() => {
                isFlushQueued = false;
                return flush();
            });
        }
    }

    function discardPass() {
        clearTimeout(retryTimer);
        setOpenPass(null);
        observable.setState({storageError: null});
    }

    return {
        getState: observable.getState,
        subscribe: observable.subscribe,
        waitUntilIdle: queue.waitUntilIdle,
        dispose: () => clearTimeout(retryTimer),
        isPassOpen: passId => openPass?.row.id === passId,

        /** Rejects if the previous pass still cannot be written. */
        beginPass: (jobId, accumulator) =>
            queue.enqueue(async () => {
                await flush();
                const result = await statusWriter.openPass(jobId);
                openJobs.setAccumulator(jobId, accumulator);
                setOpenPass(result.passRow);
                return result;
            }),

        /** Takes over the pass that a dead process left open. */
        adoptPass: setOpenPass,

        addPoints(points, fixTimeMs) {
            openPass.buffer.addPoints(points);
            openPass.fixTimeMs = fixTimeMs;
            queueFlush();
        },

        /** Resolves after the first attempt, even if that has to be retried. */
        endPass(status) {
            openPass.closingStatus = status;
            return enqueueFlush(flush);
        },

        /** Drops what is unwritten. Call it from `runBetweenWrites`. */
        discardJob(jobId) {
            if (openPass?.row.jobId === jobId) {
                discardPass();
            }
        },

        /** Runs a short task while no point is being written or painted. */
        runBetweenWrites: queue.enqueue,

        /** The same, once every painted point of the job is in the database. */
        runAfterFlush: (jobId, task) =>
            queue.enqueue(async () => {
                if (openPass?.row.jobId === jobId) {
                    await flush();
                }
                return task();
            })
    };
}
