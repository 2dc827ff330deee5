import {generateDrive} from '../../dev/drives';
import {createCoverage} from '../../geometry/coverage/createCoverage';
import {toPosition, toWaypoints} from './coverDrive';

/** The points of one segment through `[x, y]` pairs, 2 m apart, from an exact receiver. */
export const generatePoints = (pairs, options) =>
    generateDrive(toWaypoints(pairs), {
        speedMps: 2,
        accuracyM: 0.1,
        ...options
    }).map((fix, index) => ({...fix, startsSegment: index === 0}));

/** North along the y axis, turning back at each of `ys`. */
export const generateShuttle = (...ys) => generatePoints(ys.map(y => [0, y]));

export const createBox = (west, south, east, north) =>
    [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south]
    ].map(([x, y]) => {
        const {lon, lat} = toPosition(x, y);
        return [lon, lat];
    });

export const withSections = (points, states, widthsM) =>
    points.map(point => ({...point, sections: {states, widthsM}}));

export function coverPoints(job, points) {
    const coverage = createCoverage(job);
    points.forEach(coverage.addPoint);
    return coverage;
}
