import {generateDrive, generateStraightDrive} from '../../dev/drives';
import {createPositionNoise} from '../../dev/drives/noise';
import {createProjection} from '../../geometry/projection';
import {
    coverDrives,
    expectWithin,
    filterFixes,
    moveEast,
    toPosition,
    toWaypoints
} from '../support/coverDrive';

const HOUR_MS = 3600000;
const DRIVE = generateStraightDrive({lengthM: 400});

const getAreaM2 = fixes => coverDrives(10, fixes).getTotals().areaM2;
const countSegments = fixes =>
    filterFixes(fixes).filter(point => point.startsSegment).length;
const changeFixes = (start, end, changeFix) =>
    DRIVE.map((fix, index) =>
        index >= start && index < end ? changeFix(fix) : fix
    );
const withSpeed = (fixes, speedMps) => fixes.map(fix => ({...fix, speedMps}));
const joinDrives = (...drives) =>
    drives.flat().map((fix, index) => ({...fix, t: DRIVE[0].t + index * 1000}));

/** Ten minutes of a phone's drift around `fix`. */
function generateStop(fix, seed) {
    const getError = createPositionNoise({
        noiseM: 1.5,
        jitterM: 0.1,
        rateHz: 1,
        seed
    });
    const {unproject} = createProjection(fix);
    return Array.from({length: 600}, () => ({
        ...fix,
        ...unproject(getError()),
        speedMps: 0
    }));
}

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
    expect(filterFixes(fixes)[1]).toMatchObject({
        lat: 42.03003601,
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

describe('speed', () => {
    test.each([-1, 0, null])(
        'a speed of %p is derived from the positions',
        speedMps => {
            expect(filterFixes(withSpeed(DRIVE, speedMps))).toEqual(
                filterFixes(DRIVE)
            );
        }
    );

    test('a reported stop keeps no point and does not end the segment', () => {
        const fixes = joinDrives(
            DRIVE.slice(0, 50),
            generateStop(DRIVE[49], 1),
            DRIVE.slice(50)
        );
        expect(filterFixes(fixes).map(({lat}) => lat)).toEqual(
            filterFixes(DRIVE).map(({lat}) => lat)
        );
        expect(countSegments(fixes)).toBe(1);
    });

    test.each([1, 2, 3])(
        'drift during a stop with unknown speed adds under 2%% (seed %d)',
        seed => {
            const fixes = joinDrives(
                DRIVE.slice(0, 50),
                generateStop(DRIVE[49], seed),
                DRIVE.slice(50)
            );
            const {areaM2, overlapM2} = coverDrives(
                10,
                withSpeed(fixes, null)
            ).getTotals();
            expectWithin(areaM2, 4000, 80);
            expect(overlapM2).toBeLessThan(80);
        }
    );

    test.each([1, 2, 3])(
        'a parked machine with unknown speed paints nothing (seed %d)',
        seed => {
            expect(
                getAreaM2(
                    withSpeed(joinDrives(generateStop(DRIVE[0], seed)), null)
                )
            ).toBe(0);
        }
    );

    test.each([0.4, 1])(
        'driving at %d m/s with unknown speed loses no ground',
        speedMps => {
            const fixes = generateStraightDrive({
                lengthM: 100,
                speedMps,
                rateHz: 5,
                jitterM: 0.01
            });
            expectWithin(getAreaM2(withSpeed(fixes, null)), 1000, 5);
        }
    );

    test('ground crept over between two stretches of driving is painted', () => {
        const creep = generateDrive(
            toWaypoints([
                [0, 196],
                [0, 200]
            ]),
            {speedMps: 0.1}
        );
        expectWithin(
            getAreaM2(
                withSpeed(
                    joinDrives(DRIVE.slice(0, 50), creep, DRIVE.slice(51)),
                    null
                )
            ),
            4000,
            5
        );
    });

    test('a reversal with unknown speed keeps its far end', () => {
        const fixes = generateDrive(
            toWaypoints([
                [0, 0],
                [0, 100],
                [0, 50]
            ]),
            {speedMps: 1}
        );
        const farthestLat = Math.max(
            ...filterFixes(withSpeed(fixes, null)).map(({lat}) => lat)
        );
        expect(farthestLat).toBeCloseTo(toPosition(0, 100).lat, 7);
    });
});
