import {getDistanceM} from './measure';

/** Measuring between positions this far apart keeps receiver jitter out of the sum. */
const MIN_STEP_M = 2;

const INITIAL_STATE = {measuredM: 0, remainderM: 0, anchor: null};

/**
 * Sums the distance driven along points, without the gaps between segments.
 * `getState()` is serializable; passing it back as `initialState` resumes the sum exactly.
 */
export function createTrackMeter(initialState = INITIAL_STATE) {
    let {measuredM, remainderM, anchor} = initialState;

    function addPoint({lat, lon, startsSegment}) {
        const isContinuous = anchor !== null && !startsSegment;
        if (isContinuous) {
            remainderM = getDistanceM(anchor, {lat, lon});
        }
        if (!isContinuous || remainderM >= MIN_STEP_M) {
            measuredM += remainderM;
            remainderM = 0;
            anchor = {lat, lon};
        }
    }

    return {
        addPoint,
        getDistanceM: () => measuredM + remainderM,
        getState: () => ({measuredM, remainderM, anchor})
    };
}
