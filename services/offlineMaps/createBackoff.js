import {ApplicationError} from '../../utils/ApplicationError';

// After a response that is not a tile.
const RETRY_DELAYS_MS = [1000, 2000, 4000];
// Every attempt at two rounds of four tiles, which takes 14 s: neither a few bad
// tiles nor a brief outage ends a download.
const MAXIMUM_CONSECUTIVE_FAILURES = 32;
// After no response, on a device that reports a connection.
const UNANSWERED_DELAY_MS = 3000;
const MAXIMUM_UNANSWERED_DURATION_MS = 600000;

/** Resolves when `signal` aborts, or when `start(finish)` calls back. `start` returns its cleanup. */
const waitForCallback = (start, signal) =>
    new Promise(resolve => {
        if (signal.aborted) {
            resolve();
            return;
        }
        const cleanUp = start(finish);
        function finish() {
            cleanUp();
            signal.removeEventListener('abort', finish);
            resolve();
        }
        signal.addEventListener('abort', finish);
    });

/** The retry policy that the concurrent requests of one download share. */
export function createBackoff({signal, connectivity, onFailure}) {
    let consecutiveFailureCount = 0;
    let unansweredSinceMs = null;

    const waitForDelay = delayMs =>
        waitForCallback(finish => {
            const timer = setTimeout(finish, delayMs);
            return () => clearTimeout(timer);
        }, signal);

    async function waitForConnection(error) {
        if (!connectivity.getState().isOnline) {
            await waitForCallback(
                finish =>
                    connectivity.subscribe(
                        ({isOnline}) => isOnline && finish()
                    ),
                signal
            );
            unansweredSinceMs = null;
            return;
        }
        unansweredSinceMs ??= performance.now();
        if (
            performance.now() - unansweredSinceMs >=
            MAXIMUM_UNANSWERED_DURATION_MS
        ) {
            throw error;
        }
        await waitForDelay(UNANSWERED_DELAY_MS);
    }

    function countFailure(error) {
        if (++consecutiveFailureCount >= MAXIMUM_CONSECUTIVE_FAILURES) {
            throw new ApplicationError(
                'requestFailed',
                `${consecutiveFailureCount} consecutive requests failed: ${error.message}`,
                {cause: error}
            );
        }
    }

    return {
        resetFailures() {
            consecutiveFailureCount = 0;
            unansweredSinceMs = null;
        },

        /**
         * Resolves to the result of `request`, or to null when every attempt
         * has failed or `signal` is aborted. A request that gets no response
         * uses up no attempt, and waits for as long as the device is offline.
         *
         * @throws {ApplicationError} 'requestFailed' when no request succeeds
         *     any more, 'offline' when none is answered any more
         */
        async runWithRetries(request) {
            const delaysMs = [...RETRY_DELAYS_MS];
            while (!signal.aborted) {
                try {
                    return await request();
                } catch (error) {
                    if (signal.aborted) {
                        break;
                    }
                    await onFailure();
                    if (error.code === 'offline') {
                        await waitForConnection(error);
                        continue;
                    }
                    countFailure(error);
                    if (delaysMs.length === 0) {
                        break;
                    }
                    await waitForDelay(delaysMs.shift());
                }
            }
            return null;
        }
    };
}
