import {ApplicationError} from '../utils/ApplicationError';
import {toDegrees} from './ellipsoid';
import {getDistanceM} from './measure';
import {createProjection} from './projection';

/** Over a shorter baseline, GPS error turns the line by several degrees. */
export const MINIMUM_BASELINE_M = 30;
const VERTEX_SPACING_M = 250;

/** The line that a job stores. Throws when `a` and `b` are too close. */
export function createGuidanceLine(a, b) {
    const baselineM = getDistanceM(a, b);
    if (baselineM < MINIMUM_BASELINE_M) {
        throw new ApplicationError(
            'baselineTooShort',
            `a and b are ${baselineM} m apart; the minimum is ${MINIMUM_BASELINE_M} m`
        );
    }
    return {
        a: {lat: a.lat, lon: a.lon},
        b: {lat: b.lat, lon: b.lon},
        shiftM: 0
    };
}

/**
 * Coordinates relative to a guidance line: `alongM` from A toward B, and
 * `acrossM` to the right of that direction, measured from the shifted line.
 */
export function createGuidanceFrame({a, b, shiftM}) {
    const projection = createProjection(a);
    const end = projection.project(b);
    const bearingRad = Math.atan2(end.x, end.y);
    const east = Math.sin(bearingRad);
    const north = Math.cos(bearingRad);

    return {
        bearingDeg: toDegrees(bearingRad),
        project(position) {
            const {x, y} = projection.project(position);
            return {
                alongM: x * east + y * north,
                acrossM: x * north - y * east - shiftM
            };
        },
        unproject: ({alongM, acrossM}) =>
            projection.unproject({
                x: alongM * east + (acrossM + shiftM) * north,
                y: alongM * north - (acrossM + shiftM) * east
            })
    };
}

/** Moves all parallel lines sideways so that the nearest passes through `position`. */
export function shiftGuidanceLine(line, widthM, position) {
    const {acrossM} = createGuidanceFrame(line).project(position);
    const offsetM = acrossM - Math.round(acrossM / widthM) * widthM;
    return {...line, shiftM: line.shiftM + offsetM};
}

/** The `[lon, lat]` vertices of one parallel line; index 0 is the A-B line. */
export function buildParallelLine(line, {widthM, lineIndex, startM, endM}) {
    const frame = createGuidanceFrame(line);
    const segmentCount = Math.ceil((endM - startM) / VERTEX_SPACING_M);

    return Array.from({length: segmentCount + 1}, (_, index) => {
        const {lat, lon} = frame.unproject({
            alongM: startM + ((endM - startM) * index) / segmentCount,
            acrossM: lineIndex * widthM
        });
        return [lon, lat];
    });
}
