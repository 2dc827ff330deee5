/**
 * @typedef {object} IndexRange
 * @property {number} startIndex the first index in the range
 * @property {number} endIndex the first index after the range
 *
 * Every list of ranges here is sorted, and no two of its ranges touch.
 */

const isNotEmpty = ({startIndex, endIndex}) => startIndex < endIndex;

function addRange(ranges, range) {
    const before = ranges.filter(({endIndex}) => endIndex < range.startIndex);
    const after = ranges.filter(({startIndex}) => startIndex > range.endIndex);
    const merged = [
        range,
        ...ranges.slice(before.length, ranges.length - after.length)
    ];
    return [
        ...before,
        {
            startIndex: Math.min(...merged.map(({startIndex}) => startIndex)),
            endIndex: Math.max(...merged.map(({endIndex}) => endIndex))
        },
        ...after
    ];
}

const subtractRange = (ranges, range) =>
    ranges
        .flatMap(({startIndex, endIndex}) => [
            {startIndex, endIndex: Math.min(endIndex, range.startIndex)},
            {startIndex: Math.max(startIndex, range.endIndex), endIndex}
        ])
        .filter(isNotEmpty);

export const addRanges = (ranges, otherRanges) =>
    otherRanges.filter(isNotEmpty).reduce(addRange, ranges);

export const subtractRanges = (ranges, otherRanges) =>
    otherRanges.filter(isNotEmpty).reduce(subtractRange, ranges);

/** The parts of `ranges` that lie within `range`. */
export const clipRanges = (ranges, range) =>
    ranges
        .map(({startIndex, endIndex}) => ({
            startIndex: Math.max(startIndex, range.startIndex),
            endIndex: Math.min(endIndex, range.endIndex)
        }))
        .filter(isNotEmpty);

export const containsIndex = (ranges, index) =>
    ranges.some(
        ({startIndex, endIndex}) => index >= startIndex && index < endIndex
    );

export const countIndexes = ranges =>
    ranges.reduce((sum, range) => sum + range.endIndex - range.startIndex, 0);
