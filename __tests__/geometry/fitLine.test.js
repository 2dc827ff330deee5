import {generateDrive} from '../../dev/drives';
import {fitLine} from '../../geometry/guidance/fitLine';
import {
    getSegmentDistance,
    linkSegments
} from '../../geometry/polygons/segmentIndex';
import {getDistance, getLength} from '../../geometry/polygons/vectors';
import {runStepsSync} from '../../utils/runSteps';
import {createArc, createContour, PLANE} from '../support/guidance';

const fitDrive = (kind, waypoints, {sideOffsetM, ...options} = {}) =>
    runStepsSync(
        fitLine(kind, generateDrive(waypoints, options), sideOffsetM)
    ).map(PLANE.toVertex);

function getLargestErrorM(points, expectedPoints) {
    const segments = linkSegments(expectedPoints);
    return Math.max(
        ...points.map(point =>
            Math.min(
                ...segments.map(segment => getSegmentDistance(segment, point))
            )
        )
    );
}

const createNorthPath = (...ys) => ys.map(y => ({x: 0, y}));

test.each(['straight', 'curve'])(
    'a %s line lies where the implement drove',
    kind => {
        const points = fitDrive(kind, createNorthPath(0, 100), {
            sideOffsetM: 3
        });

        expect(points.map(({x}) => x)).toEqual([
            expect.closeTo(3, 2),
            expect.closeTo(3, 2)
        ]);
    }
);

test('an exact curve keeps its shape, also in a hairpin', () => {
    const hairpin = [
        {x: 0, y: 0},
        ...createArc({
            center: {x: 12, y: 60},
            radiusM: 12,
            startDeg: 270,
            sweptDeg: 180
        }),
        {x: 24, y: 0}
    ];

    expect(
        getLargestErrorM(
            fitDrive('curve', hairpin, {accuracyM: 0.5, speedMps: 2}),
            hairpin
        )
    ).toBeLessThan(0.15);
});

test.each([1, 2, 3])(
    'a curve with 0.7 m of jitter is smoothed to within 1 m (seed %d)',
    seed => {
        const contour = createContour();

        const points = fitDrive('curve', contour, {
            jitterM: 0.7,
            accuracyM: 4,
            seed
        });

        const inner = points.filter(({y}) => y > 15 && y < 585);
        expect(getLargestErrorM(inner, contour)).toBeLessThan(1);
    }
);

test('backing up leaves no kink in a curve', () => {
    const points = fitDrive('curve', createNorthPath(0, 60, 40, 120));

    expect(points.map(({y}) => Math.round(y / 5) + 0)).toEqual([0, 24]);
});

test('a curve starts at the reversal when the machine backs up after A', () => {
    const points = fitDrive('curve', createNorthPath(20, 0, 200));

    expect(points.map(({y}) => Math.round(y / 5) + 0)).toEqual([0, 40]);
});

test.each([
    [120, 198],
    [-120, 202]
])(
    'an arc of %d degrees gives the center, and the radius of the implement',
    (sweptDeg, radiusM) => {
        const [center, point] = fitDrive(
            'circle',
            createArc({radiusM: 200, sweptDeg}),
            {jitterM: 0.5, sideOffsetM: 2}
        );

        expect(getLength(center)).toBeLessThan(1);
        expect(getDistance(center, point)).toBeCloseTo(radiusM, 0);
    }
);

test.each([
    ['baselineTooShort', 'straight', createNorthPath(0, 29), {}],
    ['baselineTooShort', 'curve', createNorthPath(0, 20), {}],
    ['curveTooNoisy', 'curve', createContour(), {jitterM: 4}],
    [
        'curveCrossesItself',
        'curve',
        [
            {x: 0, y: 0},
            ...createArc({
                center: {x: 20, y: 60},
                radiusM: 20,
                startDeg: 270,
                sweptDeg: 270
            }),
            {x: -40, y: 40}
        ],
        {}
    ],
    [
        'arcTooShort',
        'circle',
        createArc({radiusM: 300, sweptDeg: 20}),
        {accuracyM: 0.1}
    ],
    [
        'arcTooShort',
        'circle',
        createArc({radiusM: 300, sweptDeg: 60}),
        {accuracyM: 5}
    ],
    ['arcTooShort', 'circle', createNorthPath(0, 200), {}],
    ['arcNotRound', 'circle', createContour(), {}]
])('refuses with %s for a %s line', (code, kind, waypoints, options) => {
    expect(() => fitDrive(kind, waypoints, options)).toThrow(
        expect.objectContaining({code})
    );
});
