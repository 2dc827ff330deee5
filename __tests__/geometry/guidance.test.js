import {buildCourse} from '../../geometry/guidance/buildCourse';
import {createGuidance} from '../../geometry/guidance/createGuidance';
import {toPosition} from '../../geometry/positions';
import {runStepsSync} from '../../utils/runSteps';
import {createRectangleRing} from '../support/fields';
import {getGeodesicDestination} from '../support/geodesic';

const A = {lat: 42, lon: -93.5};

/** A guidance over a line from A, and fixes at a distance to its right. */
function createScenario({
    bearingDeg = 0,
    widthM = 10,
    shiftM = 0,
    boundary
} = {}) {
    const b = getGeodesicDestination(A, 300, bearingDeg);
    const line = {kind: 'straight', positions: [A, b].map(toPosition)};
    const guidance = createGuidance({
        course: runStepsSync(buildCourse(line, boundary)),
        job: {widthM},
        shiftM
    });
    const createFix = (rightM, overrides) => ({
        ...getGeodesicDestination(b, rightM, bearingDeg + 90),
        accuracyM: 1,
        headingDeg: bearingDeg,
        ...overrides
    });
    const steerAt = (rightM, overrides) =>
        guidance.getSteering(createFix(rightM, overrides));
    return {guidance, createFix, steerAt};
}

describe.each([0, 75, 180, 310])('on a line at %d degrees', bearingDeg => {
    const reverse = {headingDeg: (bearingDeg + 180) % 360};

    test.each([
        [22, 'left'],
        [18, 'right'],
        [-22, 'right']
    ])('toward B at %d m, steers %s', (rightM, side) => {
        expect(createScenario({bearingDeg}).steerAt(rightM)).toMatchObject({
            side,
            distanceM: expect.closeTo(2, 1)
        });
    });

    test.each([
        [22, 'right'],
        [18, 'left'],
        [-22, 'left']
    ])('toward A at %d m, steers %s', (rightM, side) => {
        expect(
            createScenario({bearingDeg}).steerAt(rightM, reverse)
        ).toMatchObject({side, distanceM: expect.closeTo(2, 1)});
    });
});

test('noise around the midpoint between two lines keeps the active line', () => {
    const {steerAt} = createScenario();

    const indexes = [4, 5.4, 4.6, 6.2, 4.9].map(
        rightM => steerAt(rightM).lineIndex
    );

    expect(indexes).toEqual([0, 0, 0, 0, 0]);
});

test('the next line becomes active well past the midpoint, and stays active', () => {
    const {steerAt} = createScenario();

    const indexes = [4, 7, 4.5].map(rightM => steerAt(rightM).lineIndex);

    expect(indexes).toEqual([0, 1, 1]);
});

test('a shifted line is steered to', () => {
    expect(createScenario({shiftM: 3}).steerAt(13).lightCount).toBe(0);
});

test('the side is unknown until there is a heading', () => {
    expect(createScenario().steerAt(2, {headingDeg: null}).side).toBeNull();
});

test('an unknown heading keeps the direction of travel', () => {
    const {steerAt} = createScenario();
    steerAt(2);

    expect(steerAt(2, {headingDeg: null}).side).toBe('left');
});

test.each([
    [40, null],
    [70, 'crossing'],
    [250, 'crossing']
])('at %d degrees to the lines, blankReason is %s', (headingDeg, expected) => {
    expect(createScenario().steerAt(0.3, {headingDeg}).blankReason).toBe(
        expected
    );
});

test.each([
    [0, 32, 2],
    [0, 27, -3],
    [0, -11, -1],
    [4, 7, 7]
])(
    'from a shift of %d m, a shift at %d m gives %d m',
    (shiftM, rightM, expectedM) => {
        const {guidance, steerAt} = createScenario({shiftM});

        expect(guidance.getShiftM(steerAt(rightM))).toBeCloseTo(expectedM, 2);
    }
);

test('more lights come on farther from the line', () => {
    const {steerAt} = createScenario();

    const counts = [0.1, 0.3, 0.6, 1.5, 3, 4.5].map(
        rightM => steerAt(rightM).lightCount
    );

    expect(counts).toEqual([0, 1, 2, 3, 4, 5]);
});

test('a narrow implement reaches the last light before the next line', () => {
    expect(createScenario({widthM: 3}).steerAt(1.45).lightCount).toBe(5);
});

test.each([
    [27, 5, true],
    [27, 6, false],
    [4, 3, false],
    [4, null, true]
])(
    'with width %d m and accuracy %s m, isAccurate is %s',
    (widthM, accuracyM, expected) => {
        const steering = createScenario({widthM}).steerAt(0, {accuracyM});

        expect(steering.isAccurate).toBe(expected);
    }
);

test('the same fix gives the same object', () => {
    const {guidance, createFix} = createScenario();
    const fix = createFix(1);

    expect(guidance.getSteering(fix)).toBe(guidance.getSteering(fix));
});

test.each([
    ['in a turn beyond the field', {widthM: 400}, 550, false],
    ['on the road beyond the field', {widthM: 400}, 700, true],
    ['at the far side of a large field', {widthM: 4000}, 3900, false],
    ['on a line set outside the field', {x: 1500, widthM: 400}, 20, false]
])('%s, what is far follows the boundary', (_, rectangle, rightM, isFar) => {
    const ring = createRectangleRing({...rectangle, heightM: 400, origin: A});
    const {steerAt} = createScenario({boundary: [[ring]]});

    expect(steerAt(rightM).blankReason === 'far').toBe(isFar);
});
