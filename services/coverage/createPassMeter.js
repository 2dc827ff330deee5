import {createTrackMeter} from '../../geometry/trackMeter';
import {getCountedPoint} from '../../utils/passes';
import {formatIsoTime} from '../../utils/time';

const INITIAL_STATE = {
    pointCount: 0,
    countedPointCount: 0,
    durationMs: 0,
    startMs: null,
    endMs: null,
    countedStartMs: null,
    countedEndMs: null,
    lastPointMs: null
};

/**
 * Measures the times and the distance of one pass. Duration is the time within
 * segments: a GPS outage and a clock change both start a new segment, so
 * neither adds to it. `getState()` can be passed back as `initialState`.
 */
export function createPassMeter({removedRanges}, initialState = INITIAL_STATE) {
    const {track, ...state} = initialState;
    const trackMeter = createTrackMeter(track);

    const formatCountedTime = timeMs =>
        timeMs === null || removedRanges.length === 0
            ? null
            : formatIsoTime(timeMs);

    /** @returns the point as it counts, or null if it is removed */
    function addPoint(point) {
        const elapsedMs = point.startsSegment
            ? 0
            : Math.max(0, point.t - state.lastPointMs);
        state.startMs ??= point.t;
        // The end keeps advancing after the clock is set back.
        state.endMs = Math.max(point.t, (state.endMs ?? point.t) + elapsedMs);
        state.lastPointMs = point.t;

        const countedPoint = getCountedPoint(
            point,
            state.pointCount,
            removedRanges
        );
        state.pointCount += 1;
        if (countedPoint) {
            state.countedPointCount += 1;
            state.countedStartMs ??= state.endMs;
            state.countedEndMs = state.endMs;
            state.durationMs += countedPoint.startsSegment ? 0 : elapsedMs;
            trackMeter.addPoint(countedPoint);
        }
        return countedPoint;
    }

    /** The members of Pass that are derived without the coverage. */
    const getMeasures = () => ({
        ...(state.startMs !== null && {
            startedAt: formatIsoTime(state.startMs),
            endedAt: formatIsoTime(state.endMs)
        }),
        countedStartedAt: formatCountedTime(state.countedStartMs),
        countedEndedAt: formatCountedTime(state.countedEndMs),
        pointCount: state.pointCount,
        distanceM: trackMeter.getDistanceM(),
        durationS: state.durationMs / 1000
    });

    return {
        addPoint,
        getMeasures,
        getCountedPointCount: () => state.countedPointCount,
        getState: () => ({...state, track: trackMeter.getState()})
    };
}
