import {getFirstPass} from '../../geometry/guidance/firstPass';
import {listEdges} from '../../geometry/guidance/listEdges';
import {getLength} from '../../geometry/polygons/vectors';
import {
    createBoundary,
    createTestGuidance,
    NORTH_LINE,
    PLANE,
    samplePoints,
    toPositions
} from '../support/guidance';

const SQUARE = [
    [0, 0],
    [200, 0],
    [200, 200],
    [0, 200]
];
const POND = [
    [80, 80],
    [120, 80],
    [120, 120],
    [80, 120]
];
const LAPS = {kind: 'boundary', positions: []};

describe('the implement', () => {
    test('passes are the width minus the planned overlap apart', () => {
        const {steerAt} = createTestGuidance(NORTH_LINE, {
            plannedOverlapM: 0.5
        });

        expect(steerAt(38, 0, 0)).toMatchObject({passNumber: 5, lightCount: 0});
    });

    test.each([
        ['north', 12, 0, {}],
        ['south', 28, 180, {}],
        ['backing south', 12, 180, {isReversing: true}]
    ])(
        '8 m to the right is on pass 3 when driving %s at %d m',
        (_, x, headingDeg, options) => {
            const {steerAt} = createTestGuidance(NORTH_LINE, {sideOffsetM: 8});

            expect(steerAt(x, 0, headingDeg, options)).toMatchObject({
                passNumber: 3,
                lightCount: 0
            });
        }
    );

    test('with a side offset there is no steering before the heading is known', () => {
        const {steerAt} = createTestGuidance(NORTH_LINE, {sideOffsetM: 8});

        expect(steerAt(0, 0, null).blankReason).toBe('headingUnknown');
    });
});

describe('a circle', () => {
    const CIRCLE = {
        kind: 'circle',
        positions: toPositions([
            {x: 0, y: 0},
            {x: 0, y: 104}
        ])
    };

    test.each([
        [180, 'right'],
        [0, 'left']
    ])('2 m outside a pass at heading %d, steers %s', (headingDeg, side) => {
        expect(
            createTestGuidance(CIRCLE).steerAt(86, 0, headingDeg)
        ).toMatchObject({
            passNumber: 3,
            side,
            distanceM: expect.closeTo(2, 2)
        });
    });

    test('has no pass beyond its center', () => {
        const {steerAt, drawLine} = createTestGuidance(CIRCLE);
        const steering = steerAt(1, 0, 0);

        expect(getLength(drawLine(steering)[0][0])).toBeCloseTo(4, 1);
        expect(drawLine(steering, 1)).toEqual([]);
    });
});

describe('boundary laps', () => {
    const boundary = createBoundary(SQUARE, POND);

    test.each([
        ['inside the edge', 5, 100, 1],
        ['round a hole', 75, 100, 1],
        ['inside the first lap', 14, 100, 2]
    ])('run %s', (_, x, y, passNumber) => {
        const {steerAt} = createTestGuidance(LAPS, {
            boundary,
            plannedOverlapM: 1
        });

        expect(steerAt(x, y, 0)).toMatchObject({passNumber, lightCount: 0});
    });

    test('lead back in from outside the field', () => {
        expect(
            createTestGuidance(LAPS, {boundary}).steerAt(-8, 100, 0)
        ).toMatchObject({
            passNumber: 1,
            side: 'right',
            distanceM: expect.closeTo(13, 1)
        });
    });

    test('are drawn round the edge and the hole, and never outside', () => {
        const {steerAt, drawLine} = createTestGuidance(LAPS, {boundary});
        const steering = steerAt(5, 100, 0);

        expect(
            [0, -1].map(offset => drawLine(steering, offset).length)
        ).toEqual([2, 0]);
    });
});

describe('a straight line in a field', () => {
    test('is drawn only inside it', () => {
        const {steerAt, drawLine} = createTestGuidance(NORTH_LINE, {
            boundary: createBoundary(SQUARE, POND)
        });

        const pieces = drawLine(steerAt(100, 20, 0));

        expect(
            pieces.map(piece => piece.map(({y}) => Math.round(y) + 0))
        ).toEqual([
            [0, 80],
            [120, 200]
        ]);
    });

    test.each([6, 24])(
        'along an edge puts a %d m implement half a width inside',
        widthM => {
            const boundary = createBoundary(SQUARE);
            const {positions} = listEdges(boundary).find(
                ({outwardDeg}) => Math.round(outwardDeg) === 90
            );
            const line = {kind: 'straight', positions, isEdge: true};

            const {steerAt} = createTestGuidance(line, {boundary, widthM});

            expect(steerAt(200 - widthM / 2, 50, 0)).toMatchObject({
                passNumber: 1,
                lightCount: 0
            });
            expect(
                PLANE.toVertex(getFirstPass(line, widthM).positions[0]).x
            ).toBeCloseTo(200 - widthM / 2, 1);
        }
    );

    test('a fence that was driven with a wobble is one edge', () => {
        const fence = samplePoints(40, ratio => [
            400 * ratio,
            Math.sin(40 * ratio)
        ]);
        const ring = [
            ...fence.slice(20),
            [400, 100],
            [0, 100],
            ...fence.slice(0, 20)
        ];

        const edges = listEdges(createBoundary(ring));

        expect(edges.map(({lengthM}) => Math.round(lengthM / 10))).toEqual([
            40, 40, 10, 10
        ]);
    });
});
