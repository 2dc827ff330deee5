import {estimateTimeLeftS} from '../../screens/recording/workRate';

const WORK = [30, 1200];

/** The running totals of intervals of `[durationS, areaM2]`. */
const accumulateIntervals = intervals =>
    intervals.reduce(
        (samples, [durationS, areaM2]) => [
            ...samples,
            {
                durationS: samples.at(-1).durationS + durationS,
                areaM2: samples.at(-1).areaM2 + areaM2
            }
        ],
        [{durationS: 500, areaM2: 9000}]
    );

test.each([
    ['steady work', [WORK, WORK], 1000],
    ['a turn', [WORK, [30, 400]], 1500],
    ['a long stop', [WORK, [1200, 1200], WORK], 1000],
    ['a drive outside the field', [WORK, WORK, [300, 0]], 1000],
    ['under a minute', [WORK], null],
    ['no new ground', [[90, 0]], null],
    ['no interval', [], null]
])('the time for 4 ha after %s', (_, intervals, expectedS) => {
    expect(estimateTimeLeftS(accumulateIntervals(intervals), 40000)).toEqual(
        expectedS && expect.closeTo(expectedS)
    );
});
