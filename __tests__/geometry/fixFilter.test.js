import {generateStraightDrive} from '../../dev/drives';
import {expectWithin, filterFixes, moveEast} from '../support/coverDrive';
import {
    changeFixes,
    countSegments,
    DRIVE,
    getAreaM2,
    joinDrives
} from '../support/faultyDrives';

const HOUR_MS = 3600000;

test('a clean drive is kept whole, as one segment', () => {
    expect(
        filterFixes(DRIVE).map(({t, startsSegment}) => [t, startsSegment])
    ).toEqual(DRIVE.map(({t}, index) => [t, index === 0]));
});

test('points are rounded for storage', () => {
    const fixes = DRIVE.map(fix => ({
        ...fix,
        accuracyM: 3.14159,
        speedMps: 4.0051,
        headingDeg: 359.97
    }));
    expect(filterFixes(fixes).at(-1)).toMatchObject({
        lat: Number(DRIVE.at(-1).lat.toFixed(8)),
        accuracyM: 3.14,
        speedMps: 4.01,
        headingDeg: 0
    });
});

describe('positions', () => {
    test('an outlier is dropped without ending the segment', () => {
        const fixes = changeFixes(50, 51, fix => moveEast(fix, 200));
        expect(filterFixes(fixes)).toEqual(
            filterFixes(DRIVE).filter((_, index) => index !== 50)
        );
    });

    test.each([35, 120, 50000])(
        'a lasting shift of %d m is not painted',
        shiftM => {
            expectWithin(
                getAreaM2(
                    changeFixes(50, Infinity, fix => moveEast(fix, shiftM))
                ),
                3960,
                2
            );
        }
    );

    test('a stale first fix neither stays nor locks out the rest', () => {
        const staleFix = {...moveEast(DRIVE[0], 2000), t: DRIVE[0].t - 1000};
        expect(filterFixes([staleFix, ...DRIVE])).toEqual(filterFixes(DRIVE));
    });

    test('a stale first fix is not joined to a position that its speed cannot reach', () => {
        const staleFix = {...moveEast(DRIVE[0], 100), t: DRIVE[0].t - 8000};
        expect(filterFixes([staleFix, ...DRIVE])).toEqual(filterFixes(DRIVE));
    });

    test('a stale first fix that is repeated with new times does not stay', () => {
        const staleFixes = Array(3).fill(moveEast(DRIVE[0], 2000));
        expect(filterFixes(joinDrives(staleFixes, DRIVE))).toHaveLength(
            DRIVE.length
        );
    });

    test.each([50, DRIVE.length - 1])(
        'an outlier of 20 m at index %d is not painted',
        index => {
            const fixes = changeFixes(index, index + 1, fix =>
                moveEast(fix, 20)
            );
            expectWithin(getAreaM2(fixes), 4000, 2);
        }
    );

    test('an outlier as the second fix is not painted', () => {
        expectWithin(
            getAreaM2(changeFixes(1, 2, fix => moveEast(fix, 20))),
            3960,
            42
        );
    });

    test('a burst of scattered outliers is dropped', () => {
        const fixes = changeFixes(50, 55, (fix, index) =>
            moveEast(fix, index % 2 === 0 ? 100 : -100)
        );
        expectWithin(getAreaM2(fixes), 4000, 2);
    });

    test('a shift during 6 s without a fix is not painted', () => {
        const fixes = changeFixes(50, Infinity, fix =>
            moveEast(fix, 100)
        ).filter((_, index) => index < 45 || index >= 50);
        expectWithin(getAreaM2(fixes), 3760, 2);
    });

    test('a position that freezes for 8 s while driving leaves no gap', () => {
        const fixes = changeFixes(50, 58, fix => ({
            ...fix,
            lat: DRIVE[49].lat
        }));
        expectWithin(getAreaM2(fixes), 4000, 2);
    });

    test('a source that always reports too low a speed loses at most two steps', () => {
        const fixes = generateStraightDrive({lengthM: 600, speedMps: 15}).map(
            fix => ({...fix, speedMps: 1})
        );
        expectWithin(getAreaM2(fixes), 5850, 152);
    });

    test('jitter of 0.5 m at 10 Hz does not end the segment', () => {
        expect(
            countSegments(
                generateStraightDrive({lengthM: 400, rateHz: 10, jitterM: 0.5})
            )
        ).toBe(1);
    });

    test.each([
        {lat: NaN},
        {lon: Infinity},
        {lat: 91},
        {lon: null},
        {t: undefined}
    ])('a fix with %o is dropped', damage => {
        expect(
            filterFixes(changeFixes(50, 51, fix => ({...fix, ...damage})))
        ).toHaveLength(DRIVE.length - 1);
    });
});

describe('gaps', () => {
    test('nothing is painted across 20 s without a fix', () => {
        expectWithin(
            getAreaM2(DRIVE.filter((_, index) => index <= 40 || index >= 60)),
            3200,
            2
        );
    });

    test('9 s without a fix is painted', () => {
        expectWithin(
            getAreaM2(DRIVE.filter((_, index) => index <= 40 || index >= 49)),
            4000,
            2
        );
    });

    test('fixes with an accuracy worse than 30 m make a gap', () => {
        expectWithin(
            getAreaM2(changeFixes(41, 60, fix => ({...fix, accuracyM: 45}))),
            3200,
            2
        );
    });

    test('an unknown accuracy drops nothing', () => {
        expect(
            filterFixes(DRIVE.map(fix => ({...fix, accuracyM: null})))
        ).toHaveLength(DRIVE.length);
    });

    test('one fix every 20 s keeps nothing', () => {
        expect(
            filterFixes(DRIVE.filter((_, index) => index % 20 === 0))
        ).toEqual([]);
    });
});

describe('time', () => {
    test('repeated and late fixes are dropped', () => {
        const fixes = [
            ...DRIVE.slice(0, 50),
            DRIVE[49],
            ...DRIVE.slice(40, 43),
            ...DRIVE.slice(50)
        ];
        expect(filterFixes(fixes)).toEqual(filterFixes(DRIVE));
    });

    test('10 Hz fixes that are timed on arrival, in pairs, stay one segment', () => {
        const fixes = generateStraightDrive({lengthM: 400, rateHz: 10}).map(
            (fix, index) => ({...fix, t: fix.t + (index % 2) * 95})
        );
        expect(countSegments(fixes)).toBe(1);
    });

    test('one fix from the future does not lock out the rest', () => {
        expectWithin(
            getAreaM2(
                changeFixes(50, 51, fix => ({...fix, t: fix.t + HOUR_MS}))
            ),
            4000,
            2
        );
    });

    test.each([-HOUR_MS, -30000, -8000, -2000, -1000, 3000, HOUR_MS])(
        'a clock change of %d ms loses at most two steps',
        changeMs => {
            expectWithin(
                getAreaM2(
                    changeFixes(50, Infinity, fix => ({
                        ...fix,
                        t: fix.t + changeMs
                    }))
                ),
                3960,
                42
            );
        }
    );

    test('a clock set back starts a segment, so that time rises within each', () => {
        expect(
            countSegments(
                changeFixes(50, Infinity, fix => ({...fix, t: fix.t - HOUR_MS}))
            )
        ).toBe(2);
    });
});
