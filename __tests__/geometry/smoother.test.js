import {
    generateDrive,
    generateFieldDrive,
    generateStraightDrive
} from '../../dev/drives';
import {createFixFilter} from '../../geometry/fixFilter';
import {getDestination, getDistanceM} from '../../geometry/measure';
import {
    coverDrives,
    expectWithin,
    filterFixes,
    moveEast,
    toWaypoints
} from '../support/coverDrive';
import {
    changeFixes,
    DRIVE,
    getAreaM2,
    withMembers
} from '../support/faultyDrives';

const REPORTS = [
    ['every measurement', {}],
    ['no heading', {headingDeg: null}],
    ['no speed', {speedMps: null}],
    ['positions only', {headingDeg: null, speedMps: null, accuracyM: null}],
    ['a stale heading', {headingDeg: 120}]
];
const CORNERS = toWaypoints([
    [0, 0],
    [0, 81],
    [40, 81],
    [40, 21.1],
    [40, 50]
]);

/** The largest distance between a point and the fix of the same time. */
function getMaxErrorM(points, fixes) {
    const fixesByTime = new Map(fixes.map(fix => [fix.t, fix]));
    return Math.max(
        ...points.map(point => getDistanceM(point, fixesByTime.get(point.t)))
    );
}

describe.each(REPORTS)('with %s', (_, members) => {
    test.each([
        [2, 1],
        [2, 10],
        [8, 1],
        [8, 10]
    ])(
        '0.7 m of jitter at %d m/s and %d Hz adds under 1%% of overlap',
        (speedMps, rateHz) => {
            const fixes = generateStraightDrive({
                lengthM: 400,
                speedMps,
                rateHz,
                jitterM: 0.7,
                accuracyM: 4
            });
            const totals = coverDrives(
                18,
                withMembers(fixes, members)
            ).getTotals();
            expectWithin(totals.areaM2, 7200, 108);
            expect(totals.overlapM2).toBeLessThan(72);
        }
    );

    test.each([1, 2, 5])(
        'jumps of 6 m that last %d s are not painted',
        durationS => {
            const fixes = changeFixes(20, 80, (fix, index) =>
                index % 10 < durationS ? moveEast(fix, 6) : fix
            );
            expectWithin(getAreaM2(withMembers(fixes, members)), 4000, 20);
        }
    );

    test.each([1, 10])(
        'exact corners and reversals at %d Hz stay exact',
        rateHz => {
            const fixes = withMembers(
                generateDrive(CORNERS, {rateHz, accuracyM: 0.05}),
                members
            );
            const points = filterFixes(fixes);
            expect(points.slice(-40 * rateHz).map(({t}) => t)).toEqual(
                fixes.slice(-40 * rateHz).map(({t}) => t)
            );
            expect(getMaxErrorM(points.slice(10 * rateHz), fixes)).toBeLessThan(
                0.02
            );
        }
    );

    test('the points of noisy headland turns stay near the true path', () => {
        const options = {
            widthM: 12,
            passLengthM: 100,
            passCount: 4,
            speedMps: 3
        };
        const fixes = generateFieldDrive({...options, jitterM: 0.5});
        expect(
            getMaxErrorM(
                filterFixes(withMembers(fixes, members)),
                generateFieldDrive(options)
            )
        ).toBeLessThan(3.5);
    });

    test('the heading of every point is the direction of travel', () => {
        const fixes = generateStraightDrive({lengthM: 200, headingDeg: 250});
        const points = filterFixes(withMembers(fixes, members));
        points.forEach(point => expectWithin(point.headingDeg, 250, 10));
    });
});

test('a lasting shift of 6 m is blended in', () => {
    const fixes = changeFixes(20, Infinity, fix => moveEast(fix, 6));
    expectWithin(getAreaM2(fixes), 4000, 5);
    expect(getMaxErrorM(filterFixes(fixes).slice(-1), fixes)).toBeLessThan(0.1);
});

test('the heading turns round with a reversal', () => {
    const fixes = withMembers(generateDrive(CORNERS), {headingDeg: null});
    const headings = filterFixes(fixes).map(({headingDeg}) => headingDeg);
    expect([headings.at(-12), headings.at(-2)]).toEqual([180, 0]);
});

test('each fix of a noisy pass becomes its point at once', () => {
    const {addFix} = createFixFilter();
    const fixes = generateStraightDrive({lengthM: 400, jitterM: 0.3});
    const lastTimes = fixes.map(fix => addFix(fix).at(-1)?.t);
    expect(lastTimes.slice(1)).toEqual(fixes.slice(1).map(({t}) => t));
});

test('a pass that ends on the first fix of a sharp turn keeps it', () => {
    const fixes = withMembers(generateDrive(CORNERS), {headingDeg: null}).slice(
        0,
        22
    );
    expect(getDistanceM(filterFixes(fixes).at(-1), fixes.at(-1))).toBeLessThan(
        0.01
    );
});

test('a point keeps the extra members of its fix', () => {
    const fixes = DRIVE.map((fix, index) => ({...fix, extra: index}));
    expect(filterFixes(fixes)[7]).toEqual({...filterFixes(DRIVE)[7], extra: 7});
});

test('a sideways jump with a short next step is not taken for braking', () => {
    const lagsM = {50: 0.5, 51: 2};
    const fixes = changeFixes(50, 52, (fix, index) =>
        moveEast({...fix, ...getDestination(fix, lagsM[index], 180)}, 9)
    );
    const {overlapM2} = coverDrives(
        10,
        withMembers(fixes, {speedMps: null, headingDeg: null})
    ).getTotals();
    expect(overlapM2).toBeLessThan(5);
});
