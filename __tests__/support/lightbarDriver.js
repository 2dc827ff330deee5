import {DEFAULT_START_TIME} from '../../dev/drives';
import {createNormalGenerator} from '../../dev/drives/random';
import {moveAlong} from '../../geometry/polygons/vectors';
import {PLANE} from './guidance';

const STEP_M = 2;
const STEP_MS = 500;
// A turning radius of 5 m.
const MAXIMUM_TURN_DEG = 23;
const TURN_DEG_PER_METER = 5;
const DAMPING_DEG_PER_METER = 16;
// The integral term, which holds the steering angle in a long bend.
const INTEGRAL_GAIN_DEG_PER_METER = 0.4;
const GPS_JITTER_M = 0.03;
const GROUND_DISTURBANCE_DEG = 0.4;
const MAXIMUM_STEP_COUNT = 3000;

/** The distance as the lightbar displays it, positive to the right; null while it is blank. */
function readLightbar({blankReason, side, lightCount, distanceM}) {
    const displayedM = lightCount === 0 ? 0 : Math.round(distanceM * 10) / 10;
    if (blankReason) {
        return null;
    }
    return side === 'left' ? -displayedM : displayedM;
}

/**
 * The true points of one pass by a driver who turns only by what the lightbar shows and by how it
 * changes, until `isDone(position, stepCount)`. While it is blank, as in a corner, the driver turns right.
 */
export function driveByLightbar({
    getSteering,
    start,
    headingDeg,
    isDone,
    seed
}) {
    const getNormal = createNormalGenerator(seed);
    const points = [];
    let position = start;
    let heading = headingDeg;
    let previousM = null;
    let integralDeg = 0;

    while (points.length < MAXIMUM_STEP_COUNT) {
        const motion = {
            headingDeg: (heading + 720) % 360,
            speedMps: (1000 * STEP_M) / STEP_MS,
            accuracyM: 0.2
        };
        points.push({
            ...PLANE.unprojectPoint(position),
            ...motion,
            t: DEFAULT_START_TIME + points.length * STEP_MS,
            startsSegment: points.length === 0
        });
        if (isDone(position, points.length)) {
            break;
        }
        const measured = {
            x: position.x + GPS_JITTER_M * getNormal(),
            y: position.y + GPS_JITTER_M * getNormal()
        };
        const readingM = readLightbar(
            getSteering({...PLANE.unprojectPoint(measured), ...motion})
        );
        integralDeg += INTEGRAL_GAIN_DEG_PER_METER * (readingM ?? 0);
        const turnDeg =
            readingM === null
                ? MAXIMUM_TURN_DEG
                : integralDeg +
                  readingM * TURN_DEG_PER_METER +
                  (readingM - (previousM ?? readingM)) * DAMPING_DEG_PER_METER;
        previousM = readingM;
        heading +=
            Math.max(-MAXIMUM_TURN_DEG, Math.min(MAXIMUM_TURN_DEG, turnDeg)) +
            GROUND_DISTURBANCE_DEG * getNormal();
        const headingRad = (heading * Math.PI) / 180;
        position = moveAlong(
            position,
            {x: Math.sin(headingRad), y: Math.cos(headingRad)},
            STEP_M
        );
    }
    return points;
}
