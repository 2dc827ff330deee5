import {wrapDegrees} from '../../geometry/ellipsoid';
import {locateImplement} from '../../geometry/implement/locateImplement';
import {getDistanceM} from '../../geometry/measure';
import {selectFix} from '../../reducers/location_reducer';
import {selectBoom} from '../../reducers/recording_reducer';

// Farther from the phone than any implement, it was left behind by fixes that do not paint.
const MAX_BOOM_DISTANCE_M = 60;

function selectCurrentBoom(state) {
    const boom = selectBoom(state);
    return boom && getDistanceM(boom, selectFix(state)) <= MAX_BOOM_DISTANCE_M
        ? boom
        : null;
}

/** The way the machine faces, which backing up does not change; or null. */
export function selectMachineHeadingDeg(state) {
    const {headingDeg = null, isReversing} = selectFix(state) ?? {};
    if (headingDeg === null) {
        return null;
    }
    const boom = selectCurrentBoom(state);
    // The fix reports a gear change first; the boom reports it for longer.
    const isFacingBack = boom
        ? (isReversing || boom.isReversing) &&
          Math.abs(wrapDegrees(headingDeg - boom.machineHeadingDeg)) > 90
        : isReversing;
    return isFacingBack ? (headingDeg + 180) % 360 : headingDeg;
}

/**
 * The phone's `{lat, lon}`, the machine's `headingDeg` and the `hitchAngleDeg` of
 * a trailer to it, which is known only while recording; null without a fix.
 */
export function selectPose(state) {
    const fix = selectFix(state);
    if (!fix) {
        return null;
    }
    const boom = selectCurrentBoom(state);
    return {
        lat: fix.lat,
        lon: fix.lon,
        headingDeg: selectMachineHeadingDeg(state),
        hitchAngleDeg: boom
            ? wrapDegrees(boom.headingDeg - boom.machineHeadingDeg)
            : 0
    };
}

/** The `{lat, lon, headingDeg}` of the center of `implement` for a pose of `selectPose`. */
export const locateImplementAtPose = (pose, implement) =>
    locateImplement(
        implement?.isTowed && pose.headingDeg !== null
            ? {...pose, headingDeg: pose.headingDeg + pose.hitchAngleDeg}
            : pose,
        implement
    );
