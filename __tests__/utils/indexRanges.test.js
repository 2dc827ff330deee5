import {
    addRanges,
    clipRanges,
    containsIndex,
    countIndexes,
    subtractRanges
} from '../../utils/indexRanges';

const toRanges = (...pairs) =>
    pairs.map(([startIndex, endIndex]) => ({startIndex, endIndex}));

const RANGES = toRanges([2, 5], [8, 12]);

// prettier-ignore
test.each([
    [[0, 1], [[0, 1], [2, 5], [8, 12]]],
    [[6, 7], [[2, 5], [6, 7], [8, 12]]],
    [[5, 8], [[2, 12]]],
    [[3, 4], [[2, 5], [8, 12]]],
    [[0, 20], [[0, 20]]],
    [[6, 6], [[2, 5], [8, 12]]]
])('adding %j gives %j', (pair, expected) => {
    expect(addRanges(RANGES, toRanges(pair))).toEqual(toRanges(...expected));
});

// prettier-ignore
test.each([
    [[5, 8], [[2, 5], [8, 12]]],
    [[9, 10], [[2, 5], [8, 9], [10, 12]]],
    [[4, 9], [[2, 4], [9, 12]]],
    [[0, 20], []],
    [[3, 3], [[2, 5], [8, 12]]]
])('subtracting %j gives %j', (pair, expected) => {
    expect(subtractRanges(RANGES, toRanges(pair))).toEqual(toRanges(...expected));
});

test('clipping keeps the parts within the range', () => {
    expect(clipRanges(RANGES, {startIndex: 5, endIndex: 10})).toEqual(
        toRanges([8, 10])
    );
});

test('a range contains its start and not its end', () => {
    expect([1, 2, 4, 5].filter(index => containsIndex(RANGES, index))).toEqual([
        2, 4
    ]);
});

test('counting adds the lengths', () => {
    expect(countIndexes(RANGES)).toBe(7);
});
