import {ApplicationError} from '../../utils/ApplicationError';

// After a response that is not a tile.
const RETRY_DELAYS_MS = [1000, 2000, 4000];
// Every attempt at two rounds of four tiles, which takes 14 s: neither a few bad
// tiles nor a brief outage ends a download.
const MAXIMUM_CONSECUTIVE_FAILURES = 32;
// After no response, on a device that reports a connection.
const NO_RESPONSE_DELAY_MS = 3000;
const MAXIMUM_NO_RESPONSE_DURATION_MS = 600000;

/** Resolves when `signal` aborts, or when `beginWait(endWait)` calls back. `beginWait` returns its cleanup. */
const waitForCallback = (beginWait, signal) =>
    new Promise(resolve => {
        if (signal.aborted) {
            resolve();
            return;
        }
        const cleanUp = beginWait(endWait);
        function endWait() {
            cleanUp();
            signal.removeEventListener('abort', endWait);
            resolve();
        }
        signal.addEventListener('abort', endWait);
    });

/** The retry policy that the concurrent requests of one download share. */
export function createBackoff({signal, connectivity, onFailure}) {
    let consecutiveFailureCount = 0;
    let noResponseSinceMs = null;

    const waitForDelay = delayMs =>
        waitForCallback(endWait => {
            const timer = setTimeout(endWait, delayMs);
            return () => clearTimeout(timer);
        }, signal);

    async function waitForConnection(error) {
        if (!connectivity.getState().isOnline) {
            await waitForCallback(
                endWait =>
                    connectivity.subscribe(
                        ({isOnline}) => isOnline && endWait()
                    ),
                signal
            );
            noResponseSinceMs = null;
            return;
        }
        noResponseSinceMs ??= performance.now();
        if (
            performance.now() - noResponseSinceMs >=
            MAXIMUM_NO_RESPONSE_DURATION_MS
        ) {
            throw error;
        }
        await waitForDelay(NO_RESPONSE_DELAY_MS);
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
            noResponseSinceMs = null;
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
