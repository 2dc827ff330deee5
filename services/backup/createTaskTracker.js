import {logError} from '../../utils/logError';

/** Runs work that no caller awaits, and tells when all of it has ended. */
export function createTaskTracker() {
    const tasks = new Set();

    return {
        runInBackground(promise) {
            const task = promise
                .catch(error => logError('A backup task failed', error))
                .finally(() => tasks.delete(task));
            tasks.add(task);
        },
        async waitUntilIdle() {
            while (tasks.size > 0) {
                await Promise.all(tasks);
            }
        }
    };
}
