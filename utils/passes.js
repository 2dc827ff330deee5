/** Returns the points of a pass that are neither excluded nor trimmed. */
export function getCountedPoints({points, isExcluded, trimIndex}) {
    if (isExcluded) {
        return [];
    }
    return trimIndex === null ? points : points.slice(0, trimIndex);
}

export const hasCountedPoints = pass =>
    !pass.isExcluded && (pass.trimIndex ?? pass.pointCount) > 0;

/** The times of the first and last point that are not removed. */
export const getCountedPeriod = pass => ({
    startedAt: pass.startedAt,
    endedAt: pass.trimmedAt ?? pass.endedAt
});

/** Splits points into the continuous lines between gaps. */
export function splitIntoSegments(points) {
    const segments = [];
    for (const point of points) {
        if (point.startsSegment || segments.length === 0) {
            segments.push([]);
        }
        segments[segments.length - 1].push(point);
    }
    return segments;
}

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
