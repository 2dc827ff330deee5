import {wrapDegrees} from '../../geometry/ellipsoid';
import {getDistanceM} from '../../geometry/measure';

const MIN_REVERSAL_ANGLE_DEG = 135;
// Faster or farther than this, the machine has turned round on the spot.
const MAX_REVERSE_SPEED_MPS = 3;
const MAX_REVERSE_DISTANCE_M = 25;

/**
 * Distinguishes backing up from turning round, for the display. It cannot wait for later
 * fixes, as the coverage does.
 */
export function createReversalDetector() {
    let facingDeg = null;
    let lastForwardFix = null;

    /** Returns whether the machine is backing up at `fix`. */
    function addFix(fix) {
        if (fix.headingDeg === null) {
            return false;
        }
        const isReversing =
            facingDeg !== null &&
            Math.abs(wrapDegrees(fix.headingDeg - facingDeg)) >
                MIN_REVERSAL_ANGLE_DEG &&
            fix.speedMps <= MAX_REVERSE_SPEED_MPS &&
            getDistanceM(lastForwardFix, fix) <= MAX_REVERSE_DISTANCE_M;
        facingDeg = fix.headingDeg + (isReversing ? 180 : 0);
        lastForwardFix = isReversing ? lastForwardFix : fix;
        return isReversing;
    }

    return {addFix};
}
