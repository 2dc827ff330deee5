import fc from 'fast-check';

import {
    generateCircleDrive,
    generateDrive,
    generateFieldDrive,
    generateStraightDrive
} from '../../dev/drives';
import {createCoverage} from '../../geometry/coverage/createCoverage';
import {
    coverDrives,
    expectWithin,
    filterFixes,
    toWaypoints
} from '../support/coverDrive';
import {getGeodesicDestination} from '../support/geodesic';

const BOOM_M = 27.43;

const getTotals = (widthM, ...drives) =>
    coverDrives(widthM, ...drives).getTotals();

function expectTotals({areaM2, overlapM2}, expected, toleranceRatio) {
    expectWithin(areaM2, expected.areaM2, expected.areaM2 * toleranceRatio);
    expectWithin(
        overlapM2,
        expected.overlapM2 ?? 0,
        expected.areaM2 * toleranceRatio
    );
}

test('a job without points has no area', () => {
    expect(getTotals(10)).toEqual({areaM2: 0, overlapM2: 0, missedM2: 0});
});

test('1,452 ft at 30 ft is one acre', () => {
    expectTotals(
        getTotals(9.144, generateStraightDrive({lengthM: 442.57})),
        {areaM2: 4046.86},
        0.0005
    );
});

test('driving back over the same line adds overlap and no area', () => {
    const fixes = generateDrive(
        toWaypoints([
            [0, 0],
            [0, 400],
            [0, 0]
        ])
    );
    expectTotals(getTotals(10, fixes), {areaM2: 4000, overlapM2: 4000}, 0.001);
});

test('side overlap is counted once', () => {
    const secondPass = generateDrive(
        toWaypoints([
            [9, 400],
            [9, 0]
        ])
    );
    expectTotals(
        getTotals(10, generateStraightDrive({lengthM: 400}), secondPass),
        {areaM2: 7600, overlapM2: 400},
        0.001
    );
});

test('a curve adds no overlap', () => {
    expectTotals(
        getTotals(BOOM_M, generateCircleDrive({radiusM: 100})),
        {areaM2: 2 * Math.PI * 100 * BOOM_M},
        0.002
    );
});

test.each([
    ['a phone', BOOM_M, {speedMps: 5, noiseM: 1.5}, 0.01],
    ['a phone at low speed', 9.144, {speedMps: 2, noiseM: 2}, 0.04],
    ['a 10 Hz receiver', BOOM_M, {rateHz: 10, jitterM: 0.02}, 0.005],
    [
        'a 10 Hz receiver on the widest boom',
        60,
        {rateHz: 10, jitterM: 0.02},
        0.005
    ],
    [
        'a fix every 3 s on the narrowest implement',
        0.5,
        {rateHz: 0.3, headingDeg: 37},
        0.005
    ]
])(
    'a straight pass recorded by %s has its true area',
    (_, widthM, options, toleranceRatio) => {
        expectTotals(
            getTotals(
                widthM,
                generateStraightDrive({lengthM: 800, ...options})
            ),
            {areaM2: 800 * widthM},
            toleranceRatio
        );
    }
);

test.each([
    [0.5, 0.02],
    [1.5, 0.05],
    [1.5, 0.5],
    [1.5, null],
    [3, 0.05]
])(
    'the tight turns of a %d m implement with an accuracy of %p m are not cut',
    (widthM, accuracyM) => {
        const [passCount, passLengthM] = [10, 15];
        const fixes = generateFieldDrive({
            widthM,
            passCount,
            passLengthM,
            accuracyM,
            speedMps: 1.5,
            rateHz: 10
        });
        const turnLengthM = (Math.PI * widthM) / 2;
        const lengthM = passCount * passLengthM + (passCount - 1) * turnLengthM;
        expectTotals(
            getTotals(widthM, fixes),
            {areaM2: lengthM * widthM},
            0.015
        );
    }
);

test('jitter of the last point does not swing the boom', () => {
    const fixes = generateDrive(
        toWaypoints([
            [0, 0],
            [0, 100],
            [0.05, 100]
        ]),
        {rateHz: 10}
    );
    expectTotals(getTotals(60, fixes), {areaM2: 6000}, 0.001);
});

test.each([
    ['at 64.8 N', {lat: 64.8, lon: -147.7}, 1600],
    ['across the antimeridian', {lat: -16.8, lon: 179.995}, 1600],
    ['far from the first point', {lat: 46, lon: 9}, 46000]
])('an eastbound geodesic %s has its true area', (_, origin, lengthM) => {
    const fixes = generateStraightDrive({lengthM, speedMps: 20}).map(
        (fix, index) => ({
            ...fix,
            ...getGeodesicDestination(origin, index * 20, 90)
        })
    );
    expectTotals(getTotals(12, fixes), {areaM2: lengthM * 12}, 0.0005);
});

test('a job continued on another continent has its true area', () => {
    const drives = [
        {lat: 0, lon: 0},
        {lat: 42, lon: -93}
    ].map(origin => generateStraightDrive({lengthM: 400, origin}));
    expectTotals(getTotals(10, ...drives), {areaM2: 8000}, 0.0005);
});

test('reading totals and paint along the way does not change them', () => {
    const fixes = generateFieldDrive({
        widthM: 10,
        passLengthM: 80,
        passCount: 4,
        noiseM: 1.5
    });
    const coverage = createCoverage({widthM: 10});
    for (const point of filterFixes(fixes)) {
        coverage.addPoint(point);
        coverage.getTotals();
        coverage.getPaint();
    }
    expect(coverage.getTotals()).toEqual(getTotals(10, fixes));
});

describe('any drive', () => {
    const SETTINGS = {seed: 7, numRuns: 20};
    const coordinate = fc.integer({min: 0, max: 120});
    const drive = fc.record({
        widthM: fc.constantFrom(0.5, 3, 9.144, BOOM_M, 60),
        waypoints: fc.uniqueArray(fc.record({x: coordinate, y: coordinate}), {
            minLength: 3,
            maxLength: 6,
            selector: ({x}) => Math.floor(x / 12)
        }),
        speedMps: fc.constantFrom(1.5, 4.5, 7),
        rateHz: fc.constantFrom(0.3, 1, 10),
        seed: fc.integer({min: 1, max: 1000})
    });
    const generateFixes = ({waypoints, ...options}, overrides) =>
        generateDrive(waypoints, {...options, ...overrides});

    test('has an overlap and a missed area of at least 0', () => {
        fc.assert(
            fc.property(drive, input => {
                const {overlapM2, missedM2} = getTotals(
                    input.widthM,
                    generateFixes(input, {noiseM: 2})
                );
                expect(Math.min(overlapM2, missedM2)).toBeGreaterThanOrEqual(0);
            }),
            SETTINGS
        );
    });

    test('keeps its totals when rotated', () => {
        fc.assert(
            fc.property(
                drive,
                fc.integer({min: 1, max: 359}),
                (input, headingDeg) => {
                    expectTotals(
                        getTotals(
                            input.widthM,
                            generateFixes(input, {headingDeg})
                        ),
                        getTotals(input.widthM, generateFixes(input)),
                        0.005
                    );
                }
            ),
            SETTINGS
        );
    });

    test('keeps its totals when relocated', () => {
        const origins = fc.record({
            lat: fc.integer({min: -75, max: 75}),
            lon: fc.constantFrom(-120, 0, 179.9995)
        });
        fc.assert(
            fc.property(drive, origins, (input, origin) => {
                expectTotals(
                    getTotals(input.widthM, generateFixes(input, {origin})),
                    getTotals(input.widthM, generateFixes(input)),
                    0.005
                );
            }),
            SETTINGS
        );
    });

    test('keeps its area when driven twice and gains overlap', () => {
        fc.assert(
            fc.property(drive, input => {
                const fixes = generateFixes(input, {noiseM: 1});
                const once = getTotals(input.widthM, fixes);
                const twice = getTotals(input.widthM, fixes, fixes);
                expectWithin(twice.areaM2, once.areaM2, once.areaM2 * 0.005);
                expect(twice.overlapM2).toBeGreaterThan(once.overlapM2);
            }),
            SETTINGS
        );
    });
});
