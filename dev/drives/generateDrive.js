import {toDegrees, toRadians} from '../../geometry/ellipsoid';
import {createProjection} from '../../geometry/projection';
import {createPositionNoise} from './noise';

export const DEFAULT_ORIGIN = {lat: 42.03, lon: -93.62};
export const DEFAULT_START_TIME = Date.UTC(2026, 4, 5, 15);
export const DEFAULT_SPEED_MPS = 4;
const LENGTH_TOLERANCE_M = 1e-6;

export function rotateClockwise({x, y}, degrees) {
    const angle = toRadians(degrees);
    return {
        x: x * Math.cos(angle) + y * Math.sin(angle),
        y: y * Math.cos(angle) - x * Math.sin(angle)
    };
}

/** Samples a polyline every `stepM` and at its end: `{x, y, headingDeg}`. */
function sampleWaypoints(waypoints, stepM) {
    const samples = [];
    let legStartM = 0;
    let headingDeg = 0;
    waypoints.slice(1).forEach((end, index) => {
        const start = waypoints[index];
        const [dx, dy] = [end.x - start.x, end.y - start.y];
        const lengthM = Math.hypot(dx, dy);
        headingDeg = (toDegrees(Math.atan2(dx, dy)) + 360) % 360;
        while (
            samples.length * stepM <
            legStartM + lengthM - LENGTH_TOLERANCE_M
        ) {
            const distanceM = samples.length * stepM;
            const ratio = (distanceM - legStartM) / lengthM;
            samples.push({
                x: start.x + dx * ratio,
                y: start.y + dy * ratio,
                headingDeg
            });
        }
        legStartM += lengthM;
    });
    return [...samples, {...waypoints[waypoints.length - 1], headingDeg}];
}

/**
 * The fixes of a drive along `waypoints` (meters east and north of `origin`), from the first to
 * exactly the last. `headingDeg` rotates the whole pattern clockwise about the origin.
 */
export function generateDrive(
    waypoints,
    {
        origin = DEFAULT_ORIGIN,
        startTime = DEFAULT_START_TIME,
        speedMps = DEFAULT_SPEED_MPS,
        rateHz = 1,
        headingDeg = 0,
        noiseM = 0,
        jitterM = 0,
        accuracyM = 3,
        seed = 1
    } = {}
) {
    const {unprojectPoint} = createProjection(origin);
    const getError = createPositionNoise({noiseM, jitterM, rateHz, seed});
    const rotatedWaypoints = waypoints.map(waypoint =>
        rotateClockwise(waypoint, headingDeg)
    );
    return sampleWaypoints(rotatedWaypoints, speedMps / rateHz).map(
        (sample, index) => {
            const error = getError();
            return {
                t: startTime + Math.round((index * 1000) / rateHz),
                ...unprojectPoint({
                    x: sample.x + error.x,
                    y: sample.y + error.y
                }),
                accuracyM,
                speedMps,
                headingDeg: sample.headingDeg
            };
        }
    );
}
