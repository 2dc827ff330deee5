import {DEFAULT_ORIGIN} from '../../dev/drives';
import {buildCourse} from '../../geometry/guidance/buildCourse';
import {createGuidance} from '../../geometry/guidance/createGuidance';
import {createPlane} from '../../geometry/guidance/references';
import {runStepsSync} from '../../utils/runSteps';

/** Meters east and north of the origin of generated drives. */
export const PLANE = createPlane(DEFAULT_ORIGIN);

export const toPositions = points => points.map(PLANE.toPosition);

/** `count + 1` points, each `getPoint(ratio)` for a ratio from 0 to 1. */
export const samplePoints = (count, getPoint) =>
    Array.from({length: count + 1}, (_, index) => getPoint(index / count));

/** Clockwise from `startDeg`, a compass bearing from `center`. */
export const createArc = ({
    radiusM,
    startDeg = 0,
    sweptDeg,
    center = {x: 0, y: 0}
}) =>
    samplePoints(Math.ceil(Math.abs(sweptDeg) / 3), ratio => {
        const angleRad = ((startDeg + ratio * sweptDeg) * Math.PI) / 180;
        return {
            x: center.x + radiusM * Math.sin(angleRad),
            y: center.y + radiusM * Math.cos(angleRad)
        };
    });

/** Northbound, in waves of `amplitudeM` to each side. */
export const createContour = ({
    amplitudeM = 15,
    wavelengthM = 300,
    lengthM = 600
} = {}) =>
    samplePoints(lengthM / 4, ratio => ({
        x: amplitudeM * Math.sin((2 * Math.PI * ratio * lengthM) / wavelengthM),
        y: ratio * lengthM
    }));

/** A boundary of one polygon, from rings of `[x, y]`. */
export const createBoundary = (...rings) => [
    rings.map(ring => toPositions([...ring, ring[0]].map(([x, y]) => ({x, y}))))
];

export const NORTH_LINE = {
    kind: 'straight',
    positions: toPositions([
        {x: 0, y: 0},
        {x: 0, y: 300}
    ])
};

/** A guidance, with functions that take and return meters on PLANE. */
export function createTestGuidance(
    line,
    {widthM = 10, boundary, shiftM, ...implement} = {}
) {
    const guidance = createGuidance({
        course: runStepsSync(buildCourse(line, boundary)),
        job: {widthM, implement},
        shiftM
    });
    return {
        ...guidance,
        steerAt: (x, y, headingDeg, options) =>
            guidance.getSteering(
                {...PLANE.unprojectPoint({x, y}), headingDeg, accuracyM: 1},
                options
            ),
        drawLine: (steering, indexOffset = 0) =>
            runStepsSync(guidance.buildLine(steering, indexOffset)).map(piece =>
                piece.map(PLANE.toVertex)
            )
    };
}

/** Stops the clock of `runSteps` in this file's tests, so that lines are built without a timer, inside `act`. */
export function disableTimeSlices() {
    let nowSpy;
    beforeEach(() => {
        nowSpy = jest.spyOn(performance, 'now').mockReturnValue(0);
    });
    afterEach(() => nowSpy.mockRestore());
}
