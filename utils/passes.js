import {containsIndex, countIndexes} from './indexRanges';

/**
 * The point at `index` of a pass as it counts: null within a removed range, and
 * the start of a segment after one, so that nothing is painted across it.
 */
export function getCountedPoint(point, index, removedRanges) {
    if (containsIndex(removedRanges, index)) {
        return null;
    }
    return containsIndex(removedRanges, index - 1)
        ? {...point, startsSegment: true}
        : point;
}

/** Returns the points of a pass that are neither excluded nor removed. */
export function getCountedPoints({points, isExcluded, removedRanges}) {
    if (isExcluded) {
        return [];
    }
    return points
        .map((point, index) => getCountedPoint(point, index, removedRanges))
        .filter(Boolean);
}

export const hasCountedPoints = pass =>
    !pass.isExcluded && pass.pointCount > countIndexes(pass.removedRanges);

/** The times of the first and last point that are not removed. */
export const getCountedPeriod = pass => ({
    startedAt: pass.countedStartedAt ?? pass.startedAt,
    endedAt: pass.countedEndedAt ?? pass.endedAt
});

/** Converts a pass of a version 1 document, which could only be trimmed at its end. */
export function upgradePass({trimIndex, trimmedAt, ...pass}) {
    if (pass.removedRanges) {
        return pass;
    }
    const isTrimmed = trimIndex !== null && trimIndex < pass.pointCount;
    const hasCountedPeriod = isTrimmed && trimIndex > 0;
    return {
        ...pass,
        removedRanges: isTrimmed
            ? [{startIndex: trimIndex, endIndex: pass.pointCount}]
            : [],
        countedStartedAt: hasCountedPeriod ? pass.startedAt : null,
        countedEndedAt: hasCountedPeriod ? trimmedAt : null
    };
}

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
