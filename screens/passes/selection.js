import {clipRanges, countIndexes} from '../../utils/indexRanges';
import {splitIntoSegments} from '../../utils/passes';

/**
 * @typedef {object} Selection the points at which the two handles are
 * @property {number} firstIndex
 * @property {number} lastIndex
 */

// Enough for the width of a screen, and few enough to redraw during a drag.
const MAXIMUM_DRAWN_POINT_COUNT = 2000;
// With a point between the handles, a selection always has something to remove.
const MINIMUM_HANDLE_SPACING = 2;

export const selectWholePass = pointCount => ({
    firstIndex: 0,
    lastIndex: pointCount - 1
});

export const isSelectable = pointCount => pointCount > MINIMUM_HANDLE_SPACING;

/** Moves `handle`, 'firstIndex' or 'lastIndex', to `index`. It stops short of the other handle. */
export function moveHandle(selection, handle, index) {
    const {firstIndex, lastIndex} = selection;
    return {
        ...selection,
        [handle]:
            handle === 'firstIndex'
                ? Math.min(index, lastIndex - MINIMUM_HANDLE_SPACING)
                : Math.max(index, firstIndex + MINIMUM_HANDLE_SPACING)
    };
}

/** The points to remove. The paint ends and resumes at the handles, so their points stay. */
export const convertToRange = ({firstIndex, lastIndex}, pointCount) => ({
    startIndex: firstIndex === 0 ? 0 : firstIndex + 1,
    endIndex: lastIndex === pointCount - 1 ? pointCount : lastIndex
});

/** The part of the drive that a removed range leaves unpainted. */
export const convertToSelection = ({startIndex, endIndex}, pointCount) => ({
    firstIndex: Math.min(Math.max(startIndex - 1, 0), pointCount - 1),
    lastIndex: Math.min(endIndex, pointCount - 1)
});

/** Whether `range` has points that count, and points that are removed. */
export function inspectRange(range, removedRanges) {
    const removedCount = countIndexes(clipRanges(removedRanges, range));
    return {
        canRemove: removedCount < countIndexes([range]),
        canRestore: removedCount > 0
    };
}

/** The index of the first point that is at least `offsetS` before or after `points[index]`. */
export function findIndexAtOffset(points, index, offsetS) {
    const direction = Math.sign(offsetS);
    let resultIndex = index;
    while (
        points[resultIndex + direction] &&
        Math.abs(points[resultIndex].t - points[index].t) <
            Math.abs(offsetS) * 1000
    ) {
        resultIndex += direction;
    }
    return resultIndex;
}

/** The `[lon, lat]` lines of a selection, thinned for drawing. */
export function buildLines(points, {firstIndex, lastIndex}) {
    const stride = Math.ceil(points.length / MAXIMUM_DRAWN_POINT_COUNT);

    return splitIntoSegments(points.slice(firstIndex, lastIndex + 1)).map(
        segment =>
            segment
                .filter(
                    (point, index) =>
                        index % stride === 0 || index === segment.length - 1
                )
                .map(point => [point.lon, point.lat])
    );
}
