import fc from 'fast-check';

import {generateDrive, generateStraightDrive} from '../../dev/drives';
import {createCoverage} from '../../geometry/coverage/createCoverage';
import {runStepsSync} from '../../utils/runSteps';
import {
    expectWithin,
    filterFixes,
    listLayersAt,
    toPosition,
    toWaypoints
} from '../support/coverDrive';
import {getGeodesicAreaM2} from '../support/geodesic';

const WIDTH_M = 10;

const toRing = pairs =>
    [...pairs, pairs[0]].map(([x, y]) => {
        const {lon, lat} = toPosition(x, y);
        return [lon, lat];
    });
const toRectangle = (west, south, east, north) =>
    toRing([
        [west, south],
        [east, south],
        [east, north],
        [west, north]
    ]);
const generatePass = (x, options) =>
    generateDrive(
        toWaypoints([
            [x, 0],
            [x, 400]
        ]),
        options
    );
const getRemainingM2 = coverage =>
    getGeodesicAreaM2(runStepsSync(coverage.buildRemainingOutline()));

function coverField(boundary, drives, widthM = WIDTH_M) {
    const coverage = createCoverage({widthM, boundary});
    drives.flatMap(fixes => filterFixes(fixes)).forEach(coverage.addPoint);
    return coverage;
}

function expectTotals(coverage, expected) {
    const totals = coverage.getTotals();
    Object.entries(expected).forEach(([name, areaM2]) =>
        expectWithin(totals[name], areaM2, 5)
    );
}

describe('a pass with 2 m of the boom over the boundary', () => {
    const boundary = [[toRectangle(-3, -10, 97, 410)]];
    const coverage = coverField(boundary, [generatePass(0)]);

    test('counts only the ground inside', () => {
        expectTotals(coverage, {areaM2: 3200, overlapM2: 0, outsideM2: 800});
    });

    test('paints each side in its own layer', () => {
        expect(
            [-4, -2].map(x => listLayersAt(coverage, toPosition(x, 203)))
        ).toEqual([['outside'], ['covered']]);
    });

    test('has both sides in its outline', () => {
        const {covered, outside} = runStepsSync(coverage.buildOutline());
        expectWithin(getGeodesicAreaM2(covered), 3200, 8);
        expectWithin(getGeodesicAreaM2(outside), 800, 8);
    });

    test('adds overlap only inside when it is driven again', () => {
        const twice = coverField(boundary, [generatePass(0), generatePass(0)]);
        expectTotals(twice, {areaM2: 3200, overlapM2: 3200, outsideM2: 800});
        expect(listLayersAt(twice, toPosition(-4, 203))).toEqual(['outside']);
    });
});

test.each([
    ['counterclockwise', ring => ring],
    ['clockwise', ring => [...ring].reverse()]
])('a hole larger than a cell is outside, with %s rings', (_, orientRing) => {
    const rings = [
        toRectangle(-200, 0, 200, 400),
        toRectangle(-150, 50, 150, 350)
    ];
    expectTotals(coverField([rings.map(orientRing)], [generatePass(0)]), {
        areaM2: 1000,
        outsideM2: 3000
    });
});

test('the ground between two parts of a field is outside', () => {
    const boundary = [
        [toRectangle(-20, 0, 20, 100)],
        [toRectangle(-20, 250, 20, 400)]
    ];
    expectTotals(coverField(boundary, [generatePass(0)]), {
        areaM2: 2500,
        outsideM2: 1500
    });
});

test('a drive far from the field is all outside', () => {
    const fixes = generateStraightDrive({
        lengthM: 400,
        origin: {lat: 10, lon: 10}
    });
    expectTotals(coverField([[toRectangle(0, 0, 100, 100)]], [fixes]), {
        areaM2: 0,
        overlapM2: 0,
        outsideM2: 4000
    });
});

test('a field across the antimeridian is one area', () => {
    const ring = [
        [179.999, -0.001],
        [-179.999, -0.001],
        [-179.999, 0.001],
        [179.999, 0.001],
        [179.999, -0.001]
    ];
    const fixes = generateStraightDrive({
        lengthM: 400,
        headingDeg: 90,
        origin: {lat: 0, lon: 179.998}
    });
    expectTotals(coverField([[ring]], [fixes]), {
        areaM2: 2226,
        outsideM2: 1774
    });
});

describe('a skipped pass', () => {
    const drives = [generatePass(0), generatePass(20)];

    test('is missed only inside the boundary', () => {
        expectTotals(coverField([[toRectangle(-50, 100, 50, 300)]], drives), {
            missedM2: 2000
        });
    });

    test('is not missed over a waterway that leaves less than GPS can resolve', () => {
        const rings = [
            toRectangle(-50, -50, 50, 450),
            toRectangle(6, -20, 14, 420)
        ];
        expectTotals(coverField([rings], drives), {missedM2: 0});
    });
});

test('the whole field remains before the first point', () => {
    expectWithin(
        getRemainingM2(coverField([[toRectangle(0, 0, 800, 500)]], [])),
        400000,
        40
    );
});

test('nothing remains of a field that is all covered', () => {
    const boundary = [
        [
            toRing([
                [-3, 20],
                [12, 31],
                [9, 380],
                [-1, 350]
            ])
        ]
    ];
    const coverage = coverField(boundary, [generatePass(0), generatePass(9)]);
    expect(runStepsSync(coverage.buildRemainingOutline())).toEqual([]);
});

describe('the cache entries of a job in a field', () => {
    const boundary = [[toRectangle(-3, 50, 97, 410)]];
    const coverage = coverField(boundary, [generatePass(0)]);
    const cacheEntries = coverage.takeChangedEntries();

    test('restore its totals and paint', () => {
        const restored = createCoverage({
            widthM: WIDTH_M,
            boundary,
            cacheEntries
        });
        expect(restored.getTotals()).toEqual(coverage.getTotals());
        expect(restored.getPaint()).toEqual(coverage.getPaint());
    });

    test.each([
        ['no boundary', null],
        ['another boundary', [[toRectangle(-4, 50, 97, 410)]]]
    ])('are rejected with %s', (_, otherBoundary) => {
        expect(() =>
            createCoverage({
                widthM: WIDTH_M,
                boundary: otherBoundary,
                cacheEntries
            })
        ).toThrow('Invalid coverage cache entries');
    });
});

describe('any drive in any field', () => {
    const SETTINGS = {seed: 11, numRuns: 20};
    const coordinate = fc.integer({min: -120, max: 120});
    const toStarRing = radiiM =>
        toRing(
            radiiM.map((radiusM, index) => {
                const angle = (2 * Math.PI * index) / radiiM.length;
                return [radiusM * Math.cos(angle), radiusM * Math.sin(angle)];
            })
        );
    const createRingArbitrary = (min, max) =>
        fc
            .array(fc.integer({min, max}), {minLength: 6, maxLength: 40})
            .map(toStarRing);
    const job = fc.record({
        widthM: fc.constantFrom(1.5, 9.144, 27.43, 60),
        boundary: fc
            .tuple(createRingArbitrary(50, 130), createRingArbitrary(5, 40))
            .map(([exterior, hole]) => [[exterior, hole.reverse()]]),
        fixes: fc
            .uniqueArray(fc.record({x: coordinate, y: coordinate}), {
                minLength: 3,
                maxLength: 6,
                selector: ({x}) => Math.floor(x / 12)
            })
            .map(waypoints => generateDrive(waypoints, {noiseM: 1}))
    });

    test("has a covered and a remaining area that add up to the field's", () => {
        fc.assert(
            fc.property(job, ({widthM, boundary, fixes}) => {
                const coverage = coverField(boundary, [fixes], widthM);
                const fieldM2 = getGeodesicAreaM2(boundary);
                expectWithin(
                    coverage.getTotals().areaM2 + getRemainingM2(coverage),
                    fieldM2,
                    fieldM2 * 0.001
                );
            }),
            SETTINGS
        );
    });

    test('has a covered and an outside area that add up to the area without a boundary', () => {
        fc.assert(
            fc.property(job, ({widthM, boundary, fixes}) => {
                const {areaM2, outsideM2} = coverField(
                    boundary,
                    [fixes],
                    widthM
                ).getTotals();
                const expectedM2 = coverField(null, [fixes], widthM).getTotals()
                    .areaM2;
                expectWithin(
                    areaM2 + outsideM2,
                    expectedM2,
                    expectedM2 * 0.001
                );
            }),
            SETTINGS
        );
    });
});
