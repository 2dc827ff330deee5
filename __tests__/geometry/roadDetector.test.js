import {generateCircleDrive} from '../../dev/drives';
import {getDistanceM} from '../../geometry/measure';
import {createRoadDetector} from '../../geometry/road/createRoadDetector';
import {createSampleGrid} from '../../geometry/road/createSampleGrid';
import {createSampler} from '../../geometry/road/createSampler';
import {createProjection} from '../../geometry/projection';
import {generateRoute, listFieldLegs} from '../support/roadDrives';

const WIDTH_M = 18;
// One sample at each end of a road.
const TOLERANCE_M = 30;

const listField = options => listFieldLegs({spacingM: WIDTH_M, ...options});

/** The roads of a job with one pass for each of `drives`. */
function detectRoads(drives, {widthM = WIDTH_M, pass} = {}) {
    const detector = createRoadDetector({widthM});
    drives.forEach((points, id) =>
        points.forEach(point => detector.addPoint(id, point))
    );
    return detector.listRoads(
        drives.map((_, id) => ({
            id,
            isExcluded: false,
            removedRanges: [],
            ...pass
        }))
    );
}

/** The length of the steps that removing `range` leaves unpainted. */
function measureRange(points, {startIndex, endIndex}) {
    const steps = points.slice(Math.max(startIndex - 1, 0), endIndex + 1);
    return steps
        .slice(1)
        .reduce(
            (sum, point, index) => sum + getDistanceM(steps[index], point),
            0
        );
}

function expectRoadLengths(points, expectedLengthsM, options) {
    const roads = detectRoads([points], options);
    const toleranceM = options?.toleranceM ?? TOLERANCE_M;
    expect(
        roads.map(({range}, index) => {
            const lengthM = measureRange(options?.exactPoints ?? points, range);
            const expectedM = expectedLengthsM[index];
            return Math.abs(lengthM - expectedM) <= toleranceM
                ? expectedM
                : lengthM;
        })
    ).toEqual(expectedLengthsM);
}

// prettier-ignore
const ROUTES = [
    ['a road with a slow corner', [[0, 400, 5], [0, 740, 13], [12, 752, 4], [812, 752, 13]], [1157]],
    ['a road, then work', [[0, 800, 13], [0, 1350, 5]], [800]],
    ['a road, then a little work', [[0, 800, 13], [0, 900, 5]], [800]],
    ['a road between two fields', [...listField({passCount: 3, speedMps: 5}), [36, 1400, 14], ...listField({passCount: 3, speedMps: 5, x: 36, y: 1400})], [1000]],
    ['one pass between two roads', [[0, 600, 13], [0, 1000, 5], [0, 1800, 13]], [600, 800]],
    ['a small field between two roads', [[0, 600, 13], ...listField({passCount: 3, speedMps: 9, lengthM: 120, y: 600}), [36, 1520, 13]], [600, 800]],
    ['stop signs every 300 m', [[0, 400, 5], ...[700, 1000, 1300].flatMap(y => [[0, y - 20, 13], [0, y, 2]]), [0, 1600, 13]], [1200]],
    ['a village', [[0, 600, 11.5], [0, 1300, 8.5], [0, 1900, 11.5]], [1900]],
    ['there and back on one road', [[0, 400, 5], [0, 1400, 13], [4, 1400, 2], [4, 400, 13]], [2004]],
    ["a road along the field's edge", [...listField({passCount: 2, speedMps: 5}), [38, 0, 4], [38, 1400, 13]], [1400]],
    ["a road along the field's edge, then the field", [[0, 1400, 13], [20, 1400, 4], [20, 1000, 5], [38, 1000, 5], [38, 1400, 5]], [1400]],
    ['a fast field, then a road', [...listField({passCount: 9, speedMps: 10.5, lengthM: 600}), [144, 2100, 14]], [1500]],
    ['a road, then a fast field', [[0, 1000, 14], ...listField({passCount: 2, speedMps: 11, lengthM: 600, y: 1000})], [1000]],
    ['a fast last pass, then a faster road', [[0, 500, 5], [18, 500, 5], [18, 0, 11], [18, -1000, 15]], [1000]],
    ['a fast field', listField({passCount: 6, speedMps: 11, lengthM: 800}), []],
    ['a fast field with every other pass skipped', listField({passCount: 4, speedMps: 11, lengthM: 800, spacingM: 36}), []],
    ["the start of a fast field's second pass", [[0, 800, 11], [18, 800, 11], [18, 680, 11]], []],
    ['a fast pass after a slow one', [[0, 500, 5], [18, 500, 5], [18, 0, 12]], []],
    ['a fast pass before a slow one', [[0, 500, 12], [18, 500, 5], [18, 0, 5]], []],
    ['25 s at road speed', [[0, 400, 5], [0, 775, 15]], []],
    ['a long pass just below road speed', [[0, 3000, 9.5]], []]
];

describe.each(ROUTES)('%s', (_, legs, expectedLengthsM) => {
    test('with an exact receiver', () => {
        expectRoadLengths(generateRoute(legs), expectedLengthsM);
    });

    test('with noise at 5 Hz', () => {
        expectRoadLengths(
            generateRoute(legs, {rateHz: 5, noiseM: 1, jitterM: 0.3}),
            expectedLengthsM,
            {exactPoints: generateRoute(legs, {rateHz: 5}), toleranceM: 45}
        );
    });

    test('with no reported speed', () => {
        expectRoadLengths(
            generateRoute(legs).map(point => ({...point, speedMps: null})),
            expectedLengthsM,
            {toleranceM: 45}
        );
    });
});

test('accelerating and braking belong to the road', () => {
    const ramp = [6, 7, 8, 9];
    const points = generateRoute([
        [0, 400, 4],
        ...ramp.map((speedMps, index) => [0, 410 + 10 * index, speedMps]),
        [0, 1440, 13],
        ...ramp.map((_, index) => [0, 1450 + 10 * index, ramp.at(-1 - index)]),
        [0, 1880, 4]
    ]);

    expectRoadLengths(points, [1080]);
});

test('a road continues through a GPS gap', () => {
    const points = generateRoute([[0, 1300, 13]]);
    points.splice(20, 60);
    points[20].startsSegment = true;

    expect(detectRoads([points])).toMatchObject([
        {range: {startIndex: 0, endIndex: points.length}}
    ]);
});

test('a fast field with a fix every 5 s is work', () => {
    const legs = listField({passCount: 4, speedMps: 11, lengthM: 800});

    expectRoadLengths(generateRoute(legs, {rateHz: 0.2}), []);
});

test('maneuvers in the yard at the end of a road belong to it', () => {
    const maneuvers = [2, 4, 6, 4, 2, 4, 6, 2].map((speedMps, index) => [
        0,
        1012 + 12 * index,
        speedMps
    ]);

    expectRoadLengths(generateRoute([[0, 1000, 13], ...maneuvers]), [1096]);
});

test('the lanes of a road are not passes of a narrow implement', () => {
    const legs = listField({passCount: 2, speedMps: 13, spacingM: 4});

    expectRoadLengths(generateRoute(legs), [804], {widthM: 4});
});

test('a fast field of a narrow implement is work', () => {
    const legs = listField({passCount: 6, speedMps: 11, spacingM: 4});

    expectRoadLengths(generateRoute(legs), [], {widthM: 4});
});

test('a run beside the paint of another pass is work', () => {
    const drives = [0, WIDTH_M].map(x =>
        generateRoute([[x, 800, 11]], {start: [x, 0]})
    );

    expect(detectRoads(drives)).toEqual([]);
});

test('the area of a road that is driven both ways counts once', () => {
    const legs = listField({passCount: 2, speedMps: 13, spacingM: 3});

    const [{areaM2}] = detectRoads([generateRoute(legs)]);

    expect(areaM2 / (400 * (WIDTH_M + 3))).toBeCloseTo(1, 1);
});

test.each([
    [{isExcluded: true}, []],
    [{removedRanges: [{startIndex: 2, endIndex: 101}]}, []],
    [
        {removedRanges: [{startIndex: 0, endIndex: 50}]},
        [{startIndex: 50, endIndex: 101}]
    ]
])('a pass with %j has the roads %j', (pass, expectedRanges) => {
    const roads = detectRoads([generateRoute([[0, 1300, 13]])], {pass});

    expect(roads.map(road => road.range)).toEqual(expectedRanges);
});

test('a search finds no more samples on lap 200 than on lap 50', () => {
    const points = generateCircleDrive({radiusM: 100, speedMps: 11});
    const sampler = createSampler(createProjection(points[0]).projectPosition);
    const grid = createSampleGrid(40);
    const matchCounts = Array.from({length: 200}, () =>
        points.map(sampler.addPoint).reduce((count, sample) => {
            const matches = sample ? grid.findParallelSamples(sample) : [];
            if (sample) {
                grid.addSample(sample);
            }
            return count + matches.length;
        }, 0)
    );

    expect(matchCounts[199]).toBeLessThanOrEqual(1.1 * matchCounts[49]);
});
