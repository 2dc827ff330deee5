import {getDistanceM} from '../../geometry/measure';

/** A parked receiver drifts less than this, plus its accuracy radius. */
const MAX_DRIFT_M = 30;

/**
 * Decides whether reported speeds are known. An unknown speed is negative on iOS and 0 on Android,
 * so 0 is known only after a positive speed, and only until the position has moved further than
 * drift explains, as after a switch to an external receiver that reports no speed.
 */
export function createSpeedValidator() {
    let isZeroKnown = false;
    let firstZeroFix = null;

    function addFix(fix) {
        if (fix.speedMps > 0) {
            isZeroKnown = true;
            firstZeroFix = null;
        } else if (fix.speedMps === 0 && isZeroKnown) {
            firstZeroFix ??= fix;
            isZeroKnown =
                getDistanceM(firstZeroFix, fix) <=
                MAX_DRIFT_M + (fix.accuracyM ?? 0);
        }
    }

    const hasKnownSpeed = ({speedMps}) =>
        speedMps > 0 || (speedMps === 0 && isZeroKnown);

    return {addFix, hasKnownSpeed};
}
