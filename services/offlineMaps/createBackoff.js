import {ApplicationError} from '../../utils/ApplicationError';

const RETRY_DELAYS_MS = [1000, 2000, 4000];
// Every attempt at four tiles, and the first at four more: a few bad tiles
// alone do not end a download.
const MAXIMUM_CONSECUTIVE_FAILURES = 20;

const waitForDelay = (delayMs, signal) =>
    new Promise(resolve => {
        const finish = () => {
            clearTimeout(timer);
            signal.removeEventListener('abort', finish);
            resolve();
        };
        const timer = setTimeout(finish, delayMs);
        signal.addEventListener('abort', finish);
    });

/** The retry policy that the concurrent requests of one download share. */
export function createBackoff({signal, onFailure}) {
    let consecutiveFailureCount = 0;

    async function recordFailure(error) {
        consecutiveFailureCount += 1;
        await onFailure();
        if (consecutiveFailureCount >= MAXIMUM_CONSECUTIVE_FAILURES) {
            throw new ApplicationError(
                'requestFailed',
                `${consecutiveFailureCount} consecutive requests failed: ${error.message}`,
                {cause: error}
            );
        }
    }

    return {
        resetFailureCount() {
            consecutiveFailureCount = 0;
        },

        /**
         * Resolves to the result of `request`, or to null when every attempt
         * has failed or `signal` is aborted.
         *
         * @throws {ApplicationError} 'requestFailed', when no request succeeds any more
         */
        async runWithRetries(request) {
            for (const delayMs of [0, ...RETRY_DELAYS_MS]) {
                if (delayMs > 0 && !signal.aborted) {
                    await waitForDelay(delayMs, signal);
                }
                if (signal.aborted) {
                    break;
                }
                try {
                    return await request();
                } catch (error) {
                    if (!signal.aborted) {
                        await recordFailure(error);
                    }
                }
            }
            return null;
        }
    };
}
