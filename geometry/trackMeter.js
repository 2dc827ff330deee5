import {clampNumber} from '../utils/clampNumber';
import {getDistanceM} from './measure';

/** Measuring between positions this far apart keeps a phone's jitter out of a length. */
export const COARSE_STEP_M = 2;
const FINE_STEP_M = 0.1;

/** The shortest step that is not mostly jitter. An exact receiver's is short enough for tight turns. */
export const getMinStepM = accuracyM =>
    clampNumber(accuracyM, FINE_STEP_M, COARSE_STEP_M);

const INITIAL_STATE = {measuredM: 0, remainderM: 0, anchor: null};

/**
 * Sums the distance driven along points, without the gaps between segments.
 * `getState()` is serializable; passing it back as `initialState` resumes the sum exactly.
 */
export function createTrackMeter(initialState = INITIAL_STATE) {
    let {measuredM, remainderM, anchor} = initialState;

    function addPoint({lat, lon, accuracyM, startsSegment}) {
        const isContinuous = anchor !== null && !startsSegment;
        if (isContinuous) {
            remainderM = getDistanceM(anchor, {lat, lon});
        }
        if (!isContinuous || remainderM >= getMinStepM(accuracyM ?? Infinity)) {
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
