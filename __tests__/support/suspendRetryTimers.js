import {FIRST_RETRY_DELAY_MS} from '../../services/sync/createScheduler';

/**
 * Discards every timer that is as long as the synchronization's retry delay, so that a slow
 * machine starts no request that the test did not cause. Returns the spy to restore.
 */
export function suspendRetryTimers() {
    const setRealTimeout = setTimeout;
    return jest
        .spyOn(global, 'setTimeout')
        .mockImplementation((callback, delayMs) =>
            delayMs >= FIRST_RETRY_DELAY_MS
                ? null
                : setRealTimeout(callback, delayMs)
        );
}
