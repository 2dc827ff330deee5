import {createUniformGenerator} from '../../dev/drives/random';
import {
    buildSegmentIndex,
    getSegmentDistance,
    linkSegments
} from '../../geometry/polygons/segmentIndex';
import {getDotProduct} from '../../geometry/polygons/vectors';
import {runStepsSync} from '../../utils/runSteps';
import {
    createArc,
    createContour,
    createTestGuidance,
    samplePoints,
    toPositions
} from '../support/guidance';

const createCurve = points => ({kind: 'curve', positions: toPositions(points)});
const getDistanceToPath = (points, point) =>
    Math.min(
        ...linkSegments(points).map(segment =>
            getSegmentDistance(segment, point)
        )
    );

test('the segment index finds what a full search finds', () => {
    const getUniform = createUniformGenerator(1);
    const points = createContour({amplitudeM: 60, wavelengthM: 150});
    const findNearestSegment = runStepsSync(
        buildSegmentIndex(linkSegments(points))
    );
    const queries = samplePoints(200, () => ({
        x: 1400 * getUniform() - 700,
        y: 800 * getUniform() - 100
    }));

    expect(
        queries.map(point =>
            getSegmentDistance(findNearestSegment(point), point)
        )
    ).toEqual(queries.map(point => getDistanceToPath(points, point)));
});

describe('a curve', () => {
    // North along x = 0, then back along x = 22.
    const HAIRPIN = createCurve([
        {x: 0, y: 0},
        ...createArc({
            center: {x: 11, y: 200},
            radiusM: 11,
            startDeg: 270,
            sweptDeg: 180
        }),
        {x: 22, y: 0}
    ]);
    const driveTowardOtherLeg = steerAt =>
        [9, 10.5, 12, 13].map((x, index) => steerAt(x, 100 + 4 * index, 0));

    test('is extended past its ends', () => {
        const arc = createArc({radiusM: 100, startDeg: 270, sweptDeg: 90});
        const {steerAt} = createTestGuidance(
            createCurve([...arc, {x: 30, y: 100}])
        );

        expect(steerAt(500, 82, 90)).toMatchObject({
            passNumber: 3,
            side: 'right',
            distanceM: expect.closeTo(2, 1)
        });
    });

    test('follows the leg of a hairpin that is being driven, though the other is nearer', () => {
        const steerings = driveTowardOtherLeg(
            createTestGuidance(HAIRPIN).steerAt
        );

        expect(
            steerings.map(({errorM}) => Math.round(errorM * 10) / 10)
        ).toEqual([-1, 0.5, 2, 3]);
    });

    test('draws that leg as the active line', () => {
        const {steerAt, drawLine} = createTestGuidance(HAIRPIN, {widthM: 12});

        const [piece] = drawLine(driveTowardOtherLeg(steerAt).at(-1));

        expect(getDistanceToPath(piece, {x: 12, y: 112})).toBeLessThan(0.05);
    });

    test('keeps its pass through a hairpin with a large side offset', () => {
        const {steerAt} = createTestGuidance(HAIRPIN, {
            widthM: 4,
            sideOffsetM: -8
        });
        const turn = createArc({
            center: {x: 11, y: 200},
            radiusM: 3,
            startDeg: 270,
            sweptDeg: 180
        });

        const steerings = [
            steerAt(8, 190, 0),
            ...turn.map(({x, y}, index) => steerAt(x, y, 3 * index)),
            steerAt(14, 190, 180)
        ];

        expect(steerings).toMatchObject(
            steerings.map(() => ({lineIndex: 0, lightCount: 0}))
        );
    });

    test('is not captured by an extension that would cross it', () => {
        const hook = createCurve([
            {x: 0, y: 0},
            ...createArc({
                center: {x: 80, y: 300},
                radiusM: 80,
                startDeg: 270,
                sweptDeg: 270
            }),
            {x: 60, y: 220}
        ]);

        expect(createTestGuidance(hook).steerAt(-20, 220, 0)).toMatchObject({
            lineIndex: -2,
            lightCount: 0,
            blankReason: null
        });
    });

    describe.each([30, 100, -490])(
        '%d m beside bends of 19 m radius',
        offsetM => {
            const points = createContour({
                amplitudeM: 30,
                wavelengthM: 150,
                lengthM: 1800
            });
            const {steerAt, drawLine} = createTestGuidance(createCurve(points));
            const steering = steerAt(offsetM, 900, 0);
            const pieces = drawLine(steering);

            test('the drawn line is one piece that never turns back', () => {
                const north = {x: 0, y: 1};

                expect(
                    pieces.map(piece =>
                        linkSegments(piece).every(
                            ({direction, length}) =>
                                length < 0.5 ||
                                getDotProduct(direction, north) > 0
                        )
                    )
                ).toEqual([true]);
            });

            test('the drawn line keeps its distance', () => {
                const expectedM = 10 * Math.abs(steering.lineIndex);
                const errorsM = pieces
                    .flat()
                    .map(point =>
                        Math.abs(getDistanceToPath(points, point) - expectedM)
                    );

                expect(Math.max(...errorsM)).toBeLessThan(0.1);
            });
        }
    );
});
