const SAMPLE_SPACING_M = 10;

/** Few machines work faster than this, 22 mph. */
export const ROAD_SPEED_MPS = 10;

/**
 * @typedef {object} Sample the step from the previous sample to a point
 * @property {number} index the position among the samples of its pass
 * @property {number} pointIndex the position of the point in its pass
 * @property {number} x
 * @property {number} y
 * @property {number} lengthM 0 at the start of a segment
 * @property {{x: number, y: number}} direction a unit vector, or zero with `lengthM`
 * @property {number} speedMps
 * @property {number} distanceM the sum of `lengthM` over the pass so far
 * @property {number} fastDistanceM the part of `distanceM` driven at road speed
 * @property {number} fastDurationS the time that `fastDistanceM` took
 */

export const isFast = sample => sample.speedMps > ROAD_SPEED_MPS;

/**
 * Thins the points of one pass to a sample every 10 m or more, so that the fix
 * rate and stops make no difference. `addPoint` returns a Sample or null.
 *
 * @param {Function} projectPosition from `{lat, lon}` to `{x, y}` in meters
 */
export function createSampler(projectPosition) {
    let previous = null;
    let speeds = {sum: 0, count: 0};
    let pointIndex = -1;

    function getSpeedMps(lengthM, t) {
        if (speeds.count > 0) {
            return speeds.sum / speeds.count;
        }
        return lengthM > 0 && t > previous.t
            ? (lengthM * 1000) / (t - previous.t)
            : 0;
    }

    function createSample({x, y}, t, lengthM) {
        const speedMps = getSpeedMps(lengthM, t);
        const sample = {
            index: previous ? previous.index + 1 : 0,
            pointIndex,
            t,
            x,
            y,
            lengthM,
            direction: {
                x: lengthM && (x - previous.x) / lengthM,
                y: lengthM && (y - previous.y) / lengthM
            },
            speedMps,
            distanceM: (previous?.distanceM ?? 0) + lengthM,
            fastDistanceM: previous?.fastDistanceM ?? 0,
            fastDurationS: previous?.fastDurationS ?? 0
        };
        if (isFast(sample)) {
            sample.fastDistanceM += lengthM;
            sample.fastDurationS += lengthM / speedMps;
        }
        return sample;
    }

    function addPoint(point) {
        pointIndex += 1;
        const position = projectPosition(point);
        const isSegmentStart = point.startsSegment || previous === null;
        const lengthM = isSegmentStart
            ? 0
            : Math.hypot(position.x - previous.x, position.y - previous.y);
        if (point.speedMps !== null) {
            speeds.sum += point.speedMps;
            speeds.count += 1;
        }
        if (!isSegmentStart && lengthM < SAMPLE_SPACING_M) {
            return null;
        }
        previous = createSample(position, point.t, lengthM);
        speeds = {sum: 0, count: 0};
        return previous;
    }

    return {addPoint, getPointCount: () => pointIndex + 1};
}
