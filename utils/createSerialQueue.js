/** Runs asynchronous tasks one at a time, in order. */
export function createSerialQueue() {
    let tail = Promise.resolve();

    return {
        /** Resolves or rejects as `task` does; a rejection stops no later task. */
        enqueue(task) {
            const result = tail.then(task);
            tail = result.catch(() => {});
            return result;
        },
        /** Also waits for the tasks that are enqueued in the meantime. */
        async waitUntilIdle() {
            let awaitedTail;
            while (awaitedTail !== tail) {
                awaitedTail = tail;
                await awaitedTail;
            }
        }
    };
}
