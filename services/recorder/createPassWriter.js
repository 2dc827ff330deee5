import {insertPoints, POINT_PAGE_SIZE} from '../../database/points';
import {createEmitter} from '../../utils/createEmitter';
import {createObservable} from '../../utils/createObservable';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {logError} from '../../utils/logError';
import {yieldToEventLoop} from '../../utils/runSteps';

// These two follow fix times, since timers can stop while the screen is locked.
const TOTALS_INTERVAL_MS = 1000;
const CHECKPOINT_INTERVAL_MS = 5000;
const RETRY_DELAY_MS = 2000;

// The absolute value keeps updates coming after the clock is set back.
const hasElapsed = (intervalMs, sinceMs, timeMs) =>
    Math.abs(timeMs - sinceMs) >= intervalMs;

/** Holds the points of the open pass until the database has accepted them. */
function createPointBuffer(database, passKey) {
    const newPoints = [];
    const unsavedPoints = [];
    let savedCount = 0;

    return {
        addPoints: points => newPoints.push(...points),

        /** Returns the points added since the last call, and queues their write. */
        takeNewPoints() {
            const points = newPoints.splice(0);
            points.forEach(point => unsavedPoints.push(point));
            return {points, endRowIndex: savedCount + unsavedPoints.length};
        },

        /** After a failure, the next call writes the same points again. */
        async savePoints() {
            while (unsavedPoints.length > 0) {
                const page = unsavedPoints.slice(0, POINT_PAGE_SIZE);
                await insertPoints(database, passKey, savedCount, page);
                unsavedPoints.splice(0, page.length);
                savedCount += page.length;
                if (unsavedPoints.length > 0) {
                    await yieldToEventLoop();
                }
            }
        }
    };
}

/**
 * Writes the open pass: its points as they arrive, a checkpoint every 5 s and
 * finally its closing status. Whatever the database refuses stays in memory and
 * is retried. Points and status changes share one queue of short tasks.
 */
export function createPassWriter({database, coverage, statusWriter}) {
    const observable = createObservable({storageError: null});
    const boomEmitter = createEmitter();
    const queue = createSerialQueue();
    let openPass = null;
    let isFlushQueued = false;
    let retryTimer = null;

    function setOpenPass(passRow, liveCoverage) {
        openPass = {
            row: passRow,
            liveCoverage,
            buffer: createPointBuffer(database, passRow.passKey),
            closingStatus: null,
            fixTimeMs: 0,
            totalsTimeMs: 0,
            checkpointTimeMs: 0
        };
    }

    function clearOpenPass() {
        openPass.liveCoverage.releaseCoverage();
        openPass = null;
    }

    async function paintPoints(pass, {points, endRowIndex}) {
        if (points.length > 0) {
            await pass.liveCoverage.addPoints(pass.row, points, endRowIndex);
            pass.hasUnpublishedTotals = true;
            boomEmitter.emit(pass.liveCoverage.getBoom());
        }
        const isDue =
            pass.closingStatus !== null ||
            hasElapsed(TOTALS_INTERVAL_MS, pass.totalsTimeMs, pass.fixTimeMs);
        if (isDue && pass.hasUnpublishedTotals) {
            pass.liveCoverage.publishTotals();
            pass.totalsTimeMs = pass.fixTimeMs;
            pass.hasUnpublishedTotals = false;
        }
    }

    async function saveCheckpointIfDue(pass) {
        const {liveCoverage, checkpointTimeMs, fixTimeMs} = pass;
        if (
            liveCoverage.hasUnsavedPoints() &&
            hasElapsed(CHECKPOINT_INTERVAL_MS, checkpointTimeMs, fixTimeMs)
        ) {
            await liveCoverage.saveCheckpoint();
            pass.checkpointTimeMs = fixTimeMs;
        }
    }

    async function writePass(pass) {
        // Read together with the points: once it is set, no more points come.
        const {closingStatus, liveCoverage} = pass;
        const newPoints = pass.buffer.takeNewPoints();
        try {
            await pass.buffer.savePoints();
        } finally {
            await paintPoints(pass, newPoints);
            if (closingStatus) {
                liveCoverage.publishResumePoint();
            }
        }
        if (closingStatus) {
            await statusWriter.closePass(pass.row, liveCoverage, closingStatus);
            clearOpenPass();
            if (observable.getState().storageError) {
                // This was a retry: the command's own refresh came too early.
                coverage.refreshCaches(pass.row.jobId);
            }
        } else {
            await saveCheckpointIfDue(pass);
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

    async function flushOpenPass() {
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

    async function flushIfOpen(jobId) {
        if (openPass?.row.jobId === jobId) {
            await flushOpenPass();
        }
    }

    // flushOpenPass has already published the failure as storageError.
    const enqueueFlush = task => queue.enqueue(task).catch(() => {});

    function queueFlush() {
        if (!isFlushQueued) {
            isFlushQueued = true;
            enqueueFlush(() => {
                isFlushQueued = false;
                return flushOpenPass();
            });
        }
    }

    function discardPass() {
        clearTimeout(retryTimer);
        clearOpenPass();
        observable.setState({storageError: null});
    }

    return {
        getState: observable.getState,
        subscribe: observable.subscribe,
        /** The listener receives the coverage's boom after each painted point. */
        subscribeToBoom: boomEmitter.subscribe,
        waitUntilIdle: queue.waitUntilIdle,
        dispose: () => clearTimeout(retryTimer),
        isPassOpen: passId => openPass?.row.id === passId,

        /** Rejects if the previous pass still cannot be written. */
        beginPass: jobId =>
            queue.enqueue(async () => {
                await flushOpenPass();
                const liveCoverage = await coverage.acquireLiveCoverage(jobId);
                try {
                    const result = await statusWriter.openPass(jobId);
                    setOpenPass(result.passRow, liveCoverage);
                    return result;
                } catch (error) {
                    liveCoverage.releaseCoverage();
                    throw error;
                }
            }),

        /** Reopens the pass that a terminated process left open. */
        async restoreOpenPass(passRow) {
            setOpenPass(
                passRow,
                await coverage.acquireLiveCoverage(passRow.jobId)
            );
        },

        addPoints(points, fixTimeMs) {
            openPass.buffer.addPoints(points);
            openPass.liveCoverage.repairIfFailed();
            openPass.fixTimeMs = fixTimeMs;
            queueFlush();
        },

        /** Resolves after the first attempt, even if that has to be retried. */
        endPass(status) {
            openPass.closingStatus = status;
            return enqueueFlush(flushOpenPass);
        },

        /** Rejects if the job has points that still cannot be written. */
        flushJob: jobId => queue.enqueue(() => flushIfOpen(jobId)),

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
                await flushIfOpen(jobId);
                return task();
            })
    };
}
