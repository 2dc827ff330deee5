import {wrapDegrees} from './ellipsoid';
import {getBearingDeg, getDistanceM} from './measure';

// Long enough for a phone's jitter not to change the bearing.
const STEP_M = 10;
// A turn changes the bearing this much within five steps. A contour bends less.
const TURN_STEP_COUNT = 5;
const TURN_ANGLE_DEG = 60;
// A longer step is a pause or a GPS outage.
const MAXIMUM_STEP_M = 100;
// Anything shorter is a piece of a turn.
const MINIMUM_RUN_M = 40;
const RECENT_RUN_COUNT = 5;

/** Measures the runs across a field, from turn to turn, at a constant cost for each position. */
export function createRunMeter() {
    const runLengthsM = [];
    let anchor = null;
    let bearingsDeg = [];
    let lengthM = 0;

    function endRun() {
        if (lengthM >= MINIMUM_RUN_M) {
            runLengthsM.unshift(lengthM);
            runLengthsM.splice(RECENT_RUN_COUNT);
        }
    }

    function beginRun() {
        bearingsDeg = [];
        lengthM = 0;
    }

    function addPosition({lat, lon}) {
        const position = {lat, lon};
        anchor ??= position;
        const stepM = getDistanceM(anchor, position);
        if (stepM < STEP_M) {
            return;
        }
        const bearingDeg = getBearingDeg(anchor, position);
        anchor = position;
        if (stepM > MAXIMUM_STEP_M) {
            beginRun();
            return;
        }
        const isTurn = bearingsDeg.some(
            earlierDeg =>
                Math.abs(wrapDegrees(bearingDeg - earlierDeg)) > TURN_ANGLE_DEG
        );
        if (isTurn) {
            endRun();
            beginRun();
        }
        bearingsDeg = [...bearingsDeg, bearingDeg].slice(-TURN_STEP_COUNT);
        lengthM += stepM;
    }

    /** The median of the recent runs; null until one has ended. */
    function getMedianLengthM() {
        const sortedLengthsM = [...runLengthsM].sort((a, b) => a - b);
        return sortedLengthsM[Math.floor(sortedLengthsM.length / 2)] ?? null;
    }

    return {addPosition, getMedianLengthM, getCurrentLengthM: () => lengthM};
}
