import {expectWithin} from '../support/coverDrive';
import {
    coverPoints,
    createBox,
    generatePoints,
    generateShuttle,
    withSections
} from '../support/implementDrives';

const WIDTHS_M = [2, 3, 5];
const JOB = {widthM: 10, implement: {sectionWidthsM: WIDTHS_M}};
const EAST_SIDE = [[createBox(0, -100, 100, 500)]];
const STRIP = generateShuttle(0, 100);

const generateStrip = x =>
    generatePoints([
        [x, 0],
        [x, 100]
    ]);
const getTotals = (job, points) =>
    coverPoints({...JOB, ...job}, points).getTotals();

describe('sections switched by hand', () => {
    test.each([
        ['100', 0, 200],
        ['011', 500, 300],
        ['101', 500, 200],
        ['000', 0, 0]
    ])(
        '%s paints %d m² on the right and %d m² on the left',
        (states, areaM2, outsideM2) => {
            expect(
                getTotals(
                    {boundary: EAST_SIDE},
                    withSections(STRIP, states, WIDTHS_M)
                )
            ).toMatchObject({
                areaM2: expect.closeTo(areaM2, 0),
                outsideM2: expect.closeTo(outsideM2, 0),
                overlapM2: expect.closeTo(0, 0)
            });
        }
    );

    test('apply to the step that ends at their point', () => {
        const points = [
            ...STRIP.slice(0, 21),
            ...withSections(STRIP.slice(21), '100', WIDTHS_M)
        ];

        expectWithin(getTotals({}, points).areaM2, 40 * 10 + 60 * 2, 0.5);
    });

    test('keep their side while the machine backs up', () => {
        const points = withSections(
            generateShuttle(0, 100, 60),
            '001',
            WIDTHS_M
        );

        expect(getTotals({boundary: EAST_SIDE}, points).outsideM2).toBeCloseTo(
            0,
            0
        );
    });

    test.each([
        ['no sections', [], 200],
        ['another section count', [5, 5], 200],
        ['corrected widths', [4, 3, 3], 400]
    ])(
        'are applied to an implement with %s',
        (description, sectionWidthsM, expectedM2) => {
            const points = withSections(STRIP, '100', WIDTHS_M);

            expect(
                getTotals({implement: {sectionWidthsM}}, points).areaM2
            ).toBeCloseTo(expectedM2, 0);
        }
    );

    test.each([
        ['beside a pass', '011', 200],
        ['within the boom', '101', 300],
        ['toward open ground', '110', 0]
    ])(
        'leave missed ground only between paint: %s',
        (description, states, expectedM2) => {
            const points = [
                ...STRIP,
                ...withSections(generateStrip(10), states, WIDTHS_M)
            ];

            expectWithin(getTotals({}, points).missedM2, expectedM2, 5);
        }
    );
});

describe('automatic shut-off', () => {
    const coverWithShutoff = (job, points) =>
        coverPoints({...JOB, hasAutoShutoff: true, ...job}, points);

    test.each([
        [4.7, '001', 30],
        [5.2, '001', 0],
        [5.4, '011', 260],
        [8.3, '111', 170]
    ])(
        '%d m from a pass leaves %s on and %d m² of overlap',
        (x, expectedStates, expectedM2) => {
            const coverage = coverWithShutoff({}, [
                ...STRIP,
                ...generateStrip(x)
            ]);

            expect(coverage.getBoom().shutoffSections).toBe(expectedStates);
            expectWithin(coverage.getTotals().overlapM2, expectedM2, 2);
        }
    );

    test.each([
        [0.9, 1000],
        [1.1, 2000]
    ])(
        'treats an implement without sections as one: %d m from a pass, %d m² are applied',
        (x, expectedM2) => {
            const {areaM2, overlapM2} = coverWithShutoff({implement: null}, [
                ...STRIP,
                ...generateStrip(x)
            ]).getTotals();

            expectWithin(areaM2 + overlapM2, expectedM2, 2);
        }
    );

    test('paints nothing in a hole or beyond the boundary', () => {
        const boundary = [
            [createBox(-20, 0, 20, 80), createBox(-10, 20, 10, 40)]
        ];

        const totals = coverWithShutoff({boundary}, STRIP).getTotals();

        expectWithin(totals.areaM2, 600, 1);
        expectWithin(totals.outsideM2, 0, 2);
    });

    test('never switches on a section that is off by hand', () => {
        const points = withSections(STRIP, '100', WIDTHS_M);

        expect(coverWithShutoff({}, points).getTotals().areaM2).toBeCloseTo(
            200,
            0
        );
    });

    test('leaves a missed strip that it did not paint', () => {
        const points = [...STRIP, ...generateStrip(10.6), ...generateStrip(5)];

        const totals = coverWithShutoff({implement: null}, points).getTotals();

        expectWithin(totals.missedM2, 60, 2);
    });
});
