import {selectFix} from '../../reducers/location_reducer';
import {selectPose} from './poseSelectors';

// After a longer interval, the machine did not travel in a straight line.
const MAXIMUM_GLIDE_MS = 2000;

/**
 * Calls `listener(pose, durationMs)` for the current fix and each later one,
 * without rendering. A pose is that of `selectPose`, but keeps the last known
 * heading. `durationMs` is the interval since the previous fix, so that a glide
 * to this pose ends as the next one arrives, or 0 for a jump.
 */
export function subscribeToPose({store, clock}, listener) {
    let latestFix = null;
    let headingDeg = null;
    let arrivalTimeMs = -Infinity;

    const checkFix = () => {
        const fix = selectFix(store.getState());
        if (!fix || fix === latestFix) {
            return;
        }
        const timeMs = clock.getMonotonicTime();
        const intervalMs = timeMs - arrivalTimeMs;
        latestFix = fix;
        arrivalTimeMs = timeMs;
        const pose = selectPose(store.getState());
        headingDeg = pose.headingDeg ?? headingDeg;
        listener(
            {...pose, headingDeg},
            intervalMs <= MAXIMUM_GLIDE_MS ? intervalMs : 0
        );
    };
    checkFix();
    return store.subscribe(checkFix);
}
