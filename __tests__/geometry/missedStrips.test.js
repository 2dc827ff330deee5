import {
    generateCircleDrive,
    generateDrive,
    generateFieldDrive
} from '../../dev/drives';
import {
    coverDrives,
    expectWithin,
    listLayersAt,
    toPosition,
    toWaypoints
} from '../support/coverDrive';

const WIDTH_M = 10;
const EXACT_ACCURACY_M = 0.05;

const generateLine = (pairs, options) =>
    generateDrive(toWaypoints(pairs), {
        accuracyM: EXACT_ACCURACY_M,
        ...options
    });
const generatePass = (x, options) =>
    generateLine(
        [
            [x, 0],
            [x, 400]
        ],
        options
    );
const getMissedM2 = (...drives) =>
    coverDrives(WIDTH_M, ...drives).getTotals().missedM2;

describe.each([
    {headingDeg: 0},
    {headingDeg: 33},
    {headingDeg: 90},
    {headingDeg: 225, rateHz: 0.3},
    {headingDeg: 140, rateHz: 10, jitterM: 0.02},
    {headingDeg: 300, jitterM: 0.05}
])('two 400 m passes with %o', options => {
    test.each([
        [10, 0],
        [12, 800],
        [20, 4000],
        [40, 0]
    ])('%d m apart miss %d m²', (spacingM, expectedM2) => {
        const missedM2 = getMissedM2(
            generatePass(0, options),
            generatePass(spacingM, {...options, seed: 2})
        );
        expectWithin(missedM2, expectedM2, Math.max(1, expectedM2 * 0.03));
    });
});

test("a skipped pass is missed despite a phone's drift", () => {
    expectWithin(
        getMissedM2(
            generatePass(0, {noiseM: 0.5, accuracyM: 3}),
            generatePass(20, {noiseM: 0.5, accuracyM: 3, seed: 2})
        ),
        4000,
        200
    );
});

test.each([
    [0.25, 0],
    [0.35, 140],
    [14.5, 5800],
    [15.5, 0]
])('a gap %d m wide misses %d m²', (gapM, expectedM2) => {
    expectWithin(
        getMissedM2(generatePass(0), generatePass(WIDTH_M + gapM)),
        expectedM2,
        expectedM2 * 0.02
    );
});

test.each([
    [3.5, 4, 4, 0],
    [4.5, 4, 4, 1800],
    [3.5, 4, 1, 0],
    [3.5, 1, 4, 0],
    [0.5, null, null, 200]
])(
    'a gap %d m wide between passes with accuracies of %p and %p m misses %d m²',
    (gapM, firstAccuracyM, secondAccuracyM, expectedM2) => {
        expectWithin(
            getMissedM2(
                generatePass(0, {accuracyM: firstAccuracyM}),
                generatePass(WIDTH_M + gapM, {accuracyM: secondAccuracyM})
            ),
            expectedM2,
            expectedM2 * 0.02
        );
    }
);

test.each([1, 4, 27.43])(
    "a perfect drive at %d m with a phone's drift misses next to nothing",
    widthM => {
        const fixes = generateFieldDrive({
            widthM,
            passLengthM: 200,
            passCount: 8,
            noiseM: 1,
            accuracyM: 4
        });
        const {areaM2, missedM2} = coverDrives(widthM, fixes).getTotals();
        expect(missedM2).toBeLessThan(areaM2 * 0.005);
    }
);

test('a pass skipped in a U-turn is missed', () => {
    expectWithin(
        getMissedM2(
            generateFieldDrive({
                widthM: WIDTH_M,
                passCount: 5,
                skippedPassIndexes: [2]
            })
        ),
        4000,
        100
    );
});

test('a strip between curved passes is missed', () => {
    const laps = [100, 114].map(radiusM => generateCircleDrive({radiusM}));
    expectWithin(getMissedM2(...laps), 2 * Math.PI * 107 * 4, 50);
});

test('ground between the start of a pass and the headland is missed', () => {
    expectWithin(
        getMissedM2(
            generateLine([
                [-50, -9],
                [50, -9]
            ]),
            generatePass(0)
        ),
        40,
        1
    );
});

test('a gap that three passes enclose is missed', () => {
    const drives = [
        [
            [-30, 0],
            [70, 0]
        ],
        [
            [0, -30],
            [0, 70]
        ],
        [
            [60, -30],
            [-30, 60]
        ]
    ].map(pairs => generateLine(pairs));
    const legM = 30 - 10 - 5 * Math.SQRT2;
    expectWithin(getMissedM2(...drives), legM ** 2 / 2, 1);
});

describe.each([
    [
        'rectangular',
        [
            [0, 0],
            [200, 0],
            [200, 120],
            [0, 120],
            [0, 0]
        ]
    ],
    [
        'triangular',
        [
            [0, 0],
            [200, 0],
            [0, 150],
            [0, 0]
        ]
    ]
])('the inside of a %s first lap', (_, pairs) => {
    test.each([{}, {headingDeg: 25, noiseM: 1, accuracyM: 3}])(
        'is not missed, nor are its corners, with %o',
        options => {
            expect(getMissedM2(generateLine(pairs, options))).toBeLessThan(1);
        }
    );
});

test('the last undriven pass inside a lap is missed', () => {
    const lap = generateLine([
        [0, -4],
        [0, 404],
        [40, 404],
        [40, -4],
        [0, -4]
    ]);
    expectWithin(
        getMissedM2(lap, generatePass(10), generatePass(20)),
        3980,
        100
    );
});

describe('a missed strip', () => {
    const drives = [generatePass(0), generatePass(20)];

    test('is drawn in its own layer', () => {
        expect(
            listLayersAt(coverDrives(WIDTH_M, ...drives), toPosition(10, 203))
        ).toEqual(['missed']);
    });

    test('shrinks up to the last point as it is covered', () => {
        expectWithin(
            getMissedM2(
                ...drives,
                generateLine([
                    [10, 0],
                    [10, 101]
                ])
            ),
            2990,
            10
        );
    });

    test('disappears when it is covered', () => {
        const coverage = coverDrives(WIDTH_M, ...drives, generatePass(10));
        expect(coverage.getTotals().missedM2).toBeCloseTo(0);
        expect(coverage.getPaint().map(({layer}) => layer)).not.toContain(
            'missed'
        );
    });

    test('keeps the part that a pass leaves uncovered', () => {
        expectWithin(getMissedM2(...drives, generatePass(12)), 800, 10);
    });

    test('leaves nothing when GPS cannot resolve the remainder', () => {
        expect(
            getMissedM2(...drives, generatePass(12, {accuracyM: 4}))
        ).toBeCloseTo(0);
    });

    test('stays whole when a less accurate pass runs beside it on covered ground', () => {
        expectWithin(
            getMissedM2(...drives, generatePass(-1, {accuracyM: 4})),
            4000,
            20
        );
    });

    test('leaves nothing when the remainder is under 0.3 m', () => {
        expect(getMissedM2(...drives, generatePass(10.2))).toBeCloseTo(0);
    });
});
