import {createTrackMeter} from '../../geometry/trackMeter';
import {formatIsoTime} from '../../utils/time';

const INITIAL_STATE = {
    pointCount: 0,
    untrimmedPointCount: 0,
    durationMs: 0,
    startMs: null,
    endMs: null,
    untrimmedEndMs: null,
    lastPointMs: null
};

const formatOptionalTime = timeMs =>
    timeMs === null ? null : formatIsoTime(timeMs);

/**
 * Measures the times and the distance of one pass. Duration is the time within
 * segments: a GPS outage and a clock change both start a new segment, so
 * neither adds to it. `getState()` can be passed back as `initialState`.
 */
export function createPassMeter({trimIndex}, initialState = INITIAL_STATE) {
    const {track, ...state} = initialState;
    const trackMeter = createTrackMeter(track);

    /** @returns {boolean} whether the point lies before the trim */
    function addPoint(point) {
        const elapsedMs = point.startsSegment
            ? 0
            : Math.max(0, point.t - state.lastPointMs);
        state.startMs ??= point.t;
        // The end keeps advancing after the clock is set back.
        state.endMs = Math.max(point.t, (state.endMs ?? point.t) + elapsedMs);
        state.lastPointMs = point.t;

        const isUntrimmed = trimIndex === null || state.pointCount < trimIndex;
        state.pointCount += 1;
        if (isUntrimmed) {
            state.untrimmedPointCount += 1;
            state.untrimmedEndMs = state.endMs;
            state.durationMs += elapsedMs;
            trackMeter.addPoint(point);
        }
        return isUntrimmed;
    }

    /** The members of Pass that are derived without the coverage. */
    const getMeasures = () => ({
        ...(state.startMs !== null && {
            startedAt: formatIsoTime(state.startMs),
            endedAt: formatIsoTime(state.endMs)
        }),
        trimmedAt:
            trimIndex === null
                ? null
                : formatOptionalTime(state.untrimmedEndMs),
        pointCount: state.pointCount,
        distanceM: trackMeter.getDistanceM(),
        durationS: state.durationMs / 1000
    });

    return {
        addPoint,
        getMeasures,
        getUntrimmedPointCount: () => state.untrimmedPointCount,
        getState: () => ({...state, track: trackMeter.getState()})
    };
}
