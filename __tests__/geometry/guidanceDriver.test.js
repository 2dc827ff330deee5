import {generateDrive} from '../../dev/drives';
import {createCoverage} from '../../geometry/coverage/createCoverage';
import {fitLine} from '../../geometry/guidance/fitLine';
import {offsetRings} from '../../geometry/polygons/clipping';
import {getArea} from '../../geometry/polygons/rings';
import {getDistance} from '../../geometry/polygons/vectors';
import {runStepsSync} from '../../utils/runSteps';
import {
    createArc,
    createBoundary,
    createContour,
    createTestGuidance,
    NORTH_LINE
} from '../support/guidance';
import {driveByLightbar} from '../support/lightbarDriver';

const WIDTH_M = 12;
const PASS_INDEXES = [0, 1, 2, 3, 4, 5];
const FIELD_LENGTH_M = 600;
// Each pass begins off its line and at an angle to it, as after a turn.
const ENTRY_ERROR_M = 1;
const ENTRY_ERROR_DEG = 3;
const IRREGULAR_FIELD = [
    [0, 0],
    [0, 300],
    [-40, 420],
    [30, 560],
    [220, 640],
    [400, 610],
    [560, 660],
    [700, 540],
    [730, 330],
    [640, 190],
    [620, 20],
    [380, -90],
    [90, -80]
];

const getEntryErrorM = index => (index % 3 === 0 ? 1 : -1) * ENTRY_ERROR_M;

/** The line that the app makes of a first pass, driven with a phone's jitter. */
const recordLine = (kind, waypoints) => ({
    kind,
    positions: runStepsSync(
        fitLine(kind, generateDrive(waypoints, {jitterM: 0.3}))
    )
});

/** Passes back and forth. The turns lie outside the boundary, so they do not count. */
function createPassScenario(line, westEdge) {
    const getEdge = offsetM => westEdge.map(({x, y}) => [x + offsetM, y]);
    const ring = [
        ...getEdge(0),
        ...getEdge(WIDTH_M * (PASS_INDEXES.length - 1)).reverse()
    ];
    const toRing = ring.map(([x, y]) => ({x, y})).reverse();
    return {
        line,
        boundary: createBoundary(ring),
        expectedM2: getArea([toRing]),
        passes: PASS_INDEXES.map(index => {
            const isNorthbound = index % 2 === 0;
            const {x, y} = westEdge.at(isNorthbound ? 0 : -1);
            return {
                start: {
                    x: x + index * WIDTH_M + getEntryErrorM(index),
                    y: y + (isNorthbound ? -10 : 10)
                },
                headingDeg: isNorthbound ? 0 : 180,
                isDone: position =>
                    Math.abs(position.y - FIELD_LENGTH_M / 2) >
                    FIELD_LENGTH_M / 2 + 12
            };
        })
    };
}

const createLap = start => ({
    start,
    headingDeg: 0,
    isDone: (position, stepCount) =>
        stepCount > 50 &&
        position.y >= start.y &&
        getDistance(position, start) < WIDTH_M
});

function createContourScenario() {
    // Its ends point north, where the passes begin.
    const contour = createContour({amplitudeM: 20, lengthM: 900})
        .filter(({y}) => y >= 75 && y <= 675)
        .map(({x, y}) => ({x, y: y - 75}));
    return createPassScenario(recordLine('curve', contour), contour);
}

function createPivotScenario() {
    const outerRadiusM = 150 + WIDTH_M / 2;
    const innerRadiusM = outerRadiusM - PASS_INDEXES.length * WIDTH_M;
    const createRing = radiusM =>
        createArc({radiusM, sweptDeg: 357}).map(({x, y}) => [x, y]);
    return {
        line: recordLine('circle', createArc({radiusM: 150, sweptDeg: 120})),
        boundary: createBoundary(
            createRing(outerRadiusM).reverse(),
            createRing(innerRadiusM)
        ),
        expectedM2: Math.PI * (outerRadiusM ** 2 - innerRadiusM ** 2),
        passes: PASS_INDEXES.map(index =>
            createLap({x: index * WIDTH_M - 150 + getEntryErrorM(index), y: 0})
        )
    };
}

function createLapsScenario() {
    const ring = [...IRREGULAR_FIELD].reverse();
    const ringMm = ring.map(([x, y]) => ({x: 1000 * x, y: 1000 * y}));
    const innerRingsMm = offsetRings([ringMm], -2000 * WIDTH_M, 2);
    return {
        line: {kind: 'boundary', positions: []},
        boundary: createBoundary(ring),
        expectedM2: (getArea([ringMm]) - getArea(innerRingsMm)) / 1e6,
        passes: [0, 1].map(index =>
            createLap({
                x: (index + 0.5) * WIDTH_M + getEntryErrorM(index),
                y: 100
            })
        )
    };
}

/** Counterclockwise, so that the pond is on the driver's left. */
function createPondScenario() {
    const pondRadiusM = 60;
    const createRing = radiusM =>
        createArc({radiusM, sweptDeg: 357}).map(({x, y}) => [x, y]);
    return {
        line: {kind: 'boundary', positions: []},
        boundary: createBoundary(
            createRing(300).reverse(),
            createRing(pondRadiusM)
        ),
        expectedM2:
            Math.PI * ((pondRadiusM + 2 * WIDTH_M) ** 2 - pondRadiusM ** 2),
        passes: [0, 1].map(index =>
            createLap({x: pondRadiusM + (index + 0.5) * WIDTH_M, y: 0})
        )
    };
}

/** The shares of the ground to cover that are missed and overlapped. */
function coverField({line, boundary, expectedM2, passes}, createLightbar) {
    const coverage = createCoverage({widthM: WIDTH_M, boundary});
    const getSteering = createLightbar(line, boundary);
    passes.forEach((pass, seed) =>
        driveByLightbar({
            ...pass,
            headingDeg: pass.headingDeg + ENTRY_ERROR_DEG,
            getSteering,
            seed
        }).forEach(point => coverage.addPoint(point))
    );
    const {areaM2, overlapM2, missedM2} = coverage.getTotals();
    return {
        missedShare: Math.max(missedM2, expectedM2 - areaM2) / expectedM2,
        overlapShare: overlapM2 / expectedM2
    };
}

const createLightbar = (line, boundary) =>
    createTestGuidance(line, {widthM: WIDTH_M, boundary}).getSteering;
const createStraightScenario = () =>
    createPassScenario(NORTH_LINE, createContour({amplitudeM: 0}));

describe.each([
    ['a straight field', createStraightScenario],
    ['a contour field', createContourScenario],
    ['a pivot', createPivotScenario],
    ['two boundary laps of an irregular field', createLapsScenario],
    ['two laps round a pond', createPondScenario]
])('a driver who sees only the lightbar, in %s,', (_, createScenario) => {
    let shares;

    beforeAll(() => {
        shares = coverField(createScenario(), createLightbar);
    });

    test('misses under 1%', () => {
        expect(shares.missedShare).toBeLessThan(0.01);
    });

    test('overlaps under 2%', () => {
        expect(shares.overlapShare).toBeLessThan(0.02);
    });
});

test('the same driver fails those limits with a lightbar that always reads 0', () => {
    const {missedShare} = coverField(createStraightScenario(), () => () => ({
        lightCount: 0
    }));

    expect(missedShare).toBeGreaterThan(0.05);
});
