import {generateCircleDrive} from '../../dev/drives';
import {locateImplement} from '../../geometry/implement/locateImplement';
import {getDistanceM} from '../../geometry/measure';
import {expectWithin, filterFixes, toPosition} from '../support/coverDrive';
import {
    coverPoints,
    createBox,
    generatePoints,
    generateShuttle
} from '../support/implementDrives';

const WIDTH_M = 4;
const MOUNTED = {rearOffsetM: 10, sideOffsetM: 5};
const TOWED = {rearOffsetM: 12, isTowed: true};
const EAST_SIDE = [[createBox(0, -100, 100, 500)]];

const coverWithImplement = (implement, points, boundary) =>
    coverPoints({widthM: WIDTH_M, implement, boundary}, points);

const expectPosition = (position, x, y) =>
    expect(getDistanceM(position, toPosition(x, y))).toBeLessThan(0.1);

test('a mounted implement paints behind and to the right of the antenna', () => {
    const coverage = coverWithImplement(MOUNTED, generateShuttle(0, 100), [
        [createBox(3, -10, 7, 90)]
    ]);

    expect(coverage.getTotals()).toMatchObject({
        areaM2: expect.closeTo(400, 0),
        outsideM2: expect.closeTo(0, 0)
    });
});

test('locateImplement agrees with the paint', () => {
    const points = generateShuttle(0, 100);

    expectPosition(locateImplement(points.at(-1), MOUNTED), 5, 90);
    expectPosition(coverWithImplement(MOUNTED, points).getBoom(), 5, 90);
});

test.each([0.5, 10])('a trailer tracks inside a circle at %d Hz', rateHz => {
    const points = filterFixes(
        generateCircleDrive({
            radiusM: 20,
            speedMps: 1.5,
            accuracyM: 0.1,
            rateHz
        })
    );

    const boom = coverWithImplement(TOWED, points).getBoom();

    expectWithin(
        getDistanceM(boom, toPosition(0, 0)),
        Math.sqrt(20 ** 2 - 12 ** 2),
        0.15
    );
});

test('a trailer keeps its angle across a pause in a turn', () => {
    const points = filterFixes(
        generateCircleDrive({
            radiusM: 20,
            lapCount: 0.5,
            speedMps: 2,
            accuracyM: 0.1
        })
    );
    const pausedPoints = points.map((point, index) =>
        index === points.length - 3 ? {...point, startsSegment: true} : point
    );

    const booms = [points, pausedPoints].map(list =>
        coverWithImplement(TOWED, list).getBoom()
    );

    expect(getDistanceM(...booms)).toBeLessThan(0.3);
});

test('a trailer starts straight behind after a long gap', () => {
    const points = [
        ...generateShuttle(0, 50),
        ...generatePoints([
            [30, 80],
            [34, 80]
        ])
    ];

    expectPosition(coverWithImplement(TOWED, points).getBoom(), 22, 80);
});

describe.each([
    ['mounted', MOUNTED],
    ['towed', {...MOUNTED, isTowed: true}]
])('a %s implement', (description, implement) => {
    test('stays behind while the machine backs up', () => {
        const boom = coverWithImplement(
            implement,
            generateShuttle(0, 100, 70)
        ).getBoom();

        expectPosition(boom, 5, 60);
        expect(boom.isReversing).toBe(true);
    });

    test.each([
        ['backing up', [0, 100, 40, 200], 200],
        ['a start in reverse', [20, 0, 200], 200]
    ])('stays on its side through %s', (drive, ys, lengthM) => {
        const totals = coverWithImplement(
            implement,
            generateShuttle(...ys),
            EAST_SIDE
        ).getTotals();

        expectWithin(totals.areaM2, lengthM * WIDTH_M, 5);
        expect(totals.outsideM2).toBe(0);
    });

    test('changes side for the whole way back after a turn on the spot', () => {
        const totals = coverWithImplement(
            implement,
            generateShuttle(0, 200, 0),
            EAST_SIDE
        ).getTotals();

        expectWithin(totals.outsideM2, 200 * WIDTH_M, 1);
    });

    test('paints the first step after a turn between two sparse fixes', () => {
        const points = generatePoints(
            [0, 200, 0].map(y => [0, y]),
            {speedMps: 4, rateHz: 0.2}
        );

        const {areaM2} = coverWithImplement(implement, points).getTotals();

        expectWithin(areaM2, 2 * 200 * WIDTH_M, 1);
    });
});

test("a phone's jitter does not swing a long implement into overlap", () => {
    const points = filterFixes(
        generatePoints(
            [
                [0, 0],
                [0, 400]
            ],
            {noiseM: 1, jitterM: 0.5, accuracyM: 4}
        ).map(fix => ({...fix, headingDeg: null}))
    );

    const {areaM2, overlapM2} = coverWithImplement(MOUNTED, points).getTotals();

    expectWithin(areaM2 + overlapM2, 400 * WIDTH_M, 32);
});

test.each([0.7, 1.9])(
    'backing up 30 m at %d m/s overlaps 60 m, to the tip of each reversal',
    speedMps => {
        const tipY = 99 * speedMps;
        const rearY = tipY - speedMps * Math.round(30 / speedMps);
        const points = generatePoints(
            [0, tipY, rearY, 300].map(y => [0, y]),
            {speedMps}
        );

        const {overlapM2} = coverPoints({widthM: 10}, points).getTotals();

        expectWithin(overlapM2, 2 * (tipY - rearY) * 10, 1);
    }
);

test.each([10, -4])(
    'a mounted implement %d m behind sweeps its width times the distance driven in a turn',
    rearOffsetM => {
        const points = filterFixes(
            generateCircleDrive({
                radiusM: 8,
                lapCount: 0.75,
                speedMps: 1,
                accuracyM: 0.1
            })
        );
        const expectedM2 = 0.75 * 2 * Math.PI * 8 * WIDTH_M;

        const {areaM2, overlapM2} = coverWithImplement(
            {rearOffsetM},
            points
        ).getTotals();

        expectWithin(areaM2 + overlapM2, expectedM2, 0.03 * expectedM2);
    }
);

test('a 60 m pass beside the one before is driven forward, however tight the turn', () => {
    const points = generatePoints([
        [0, 0],
        [0, 60],
        [-6, 0]
    ]);

    const boom = coverWithImplement(MOUNTED, points).getBoom();

    expect(boom.isReversing).toBe(false);
    expectPosition(boom, -9.98, 10.45);
});

test('backing up 70 m round a bend in the track keeps the implement behind', () => {
    const points = generatePoints([
        [0, 0],
        [0, 60],
        [10, 90],
        [0, 60],
        [0, 20]
    ]);

    expectPosition(coverWithImplement(MOUNTED, points).getBoom(), 5, 10);
});
