export const FIRST_RETRY_DELAY_MS = 5000;
const MAXIMUM_RETRY_DELAY_MS = 15 * 60 * 1000;

/**
 * Runs `runTask` one run at a time, and again after a failure, with exponential backoff. Requests
 * made during a run share the next one. `runTask` resolves to its error, or to null.
 */
export function createScheduler({runTask}) {
    let currentRun = Promise.resolve(null);
    let nextRun = null;
    let failureCount = 0;
    let retryTimer = null;
    let retryAfterTimer = null;

    function scheduleRetry({code, retryAfterMs}) {
        // Reconnecting and signing in request a run themselves.
        if (['cancelled', 'offline', 'sessionExpired'].includes(code)) {
            return;
        }
        const backoffMs = FIRST_RETRY_DELAY_MS * 2 ** failureCount;
        failureCount += 1;
        clearTimeout(retryTimer);
        retryTimer = setTimeout(
            requestRun,
            Math.min(backoffMs, MAXIMUM_RETRY_DELAY_MS)
        );
        if (retryAfterMs) {
            clearTimeout(retryAfterTimer);
            retryAfterTimer = setTimeout(() => {
                retryAfterTimer = null;
                requestRun();
            }, retryAfterMs);
        }
    }

    async function executeRun() {
        clearTimeout(retryTimer);
        const error = await runTask();
        if (error) {
            scheduleRetry(error);
        } else {
            failureCount = 0;
        }
        return error;
    }

    function enqueueRun({isForced}) {
        if (!nextRun) {
            const run = {isForced};
            run.result = currentRun.then(() => {
                nextRun = null;
                return run.isForced || !retryAfterTimer ? executeRun() : null;
            });
            nextRun = run;
            currentRun = run.result;
        }
        nextRun.isForced ||= isForced;
        return nextRun.result;
    }

    /** Skipped while the server's Retry-After lasts; a run follows when that ends. */
    function requestRun() {
        enqueueRun({isForced: false});
    }

    return {
        requestRun,
        scheduleRetry,

        /** For a tap. Resolves to the error of a run that starts after the call, or to null. */
        forceRun: () => enqueueRun({isForced: true}),

        cancelRetries() {
            clearTimeout(retryTimer);
            clearTimeout(retryAfterTimer);
            retryAfterTimer = null;
            failureCount = 0;
        },

        async waitUntilIdle() {
            let awaitedRun;
            while (awaitedRun !== currentRun) {
                awaitedRun = currentRun;
                await awaitedRun;
            }
        }
    };
}
