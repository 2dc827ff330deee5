/**
 * Returns a function that takes each processed page's point count and reports
 * the progress through all of `passes`, 0 to 1.
 */
export function createPointProgress(passes, onProgress) {
    const totalCount = passes.reduce((sum, pass) => sum + pass.pointCount, 0);
    let processedCount = 0;

    return pointCount => {
        processedCount += pointCount;
        if (totalCount > 0) {
            onProgress?.(Math.min(1, processedCount / totalCount));
        }
    };
}
