import {createSerialQueue} from './createSerialQueue';

/** Runs tasks with the same key one at a time, and other keys concurrently. */
export function createKeyedQueue() {
    const queues = new Map();

    return {
        enqueue(key, task) {
            if (!queues.has(key)) {
                queues.set(key, createSerialQueue());
            }
            return queues.get(key).enqueue(task);
        },
        waitUntilIdle: () =>
            Promise.all(
                [...queues.values()].map(queue => queue.waitUntilIdle())
            )
    };
}
