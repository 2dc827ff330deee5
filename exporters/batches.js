const BATCH_SIZE = 500;

export const countItems = lists =>
    lists.reduce((sum, list) => sum + list.length, 0);

/** Returns a generator that yields an array in batches, and reports the share of `totalCount` items that have passed. */
export function createBatchSplitter(
    totalCount,
    onProgress,
    batchSize = BATCH_SIZE
) {
    let completedCount = 0;

    return function* splitIntoBatches(items) {
        for (let start = 0; start < items.length; start += batchSize) {
            const batch = items.slice(start, start + batchSize);
            yield batch;
            completedCount += batch.length;
            onProgress?.(completedCount / totalCount);
        }
    };
}
