import {selectFix} from '../../reducers/location_reducer';

// After a longer interval, the machine did not travel in a straight line.
const MAXIMUM_GLIDE_MS = 2000;

/**
 * Calls `listener(pose, durationMs)` for the current fix and each later one,
 * without rendering. A pose is `{lat, lon, headingDeg}`; it keeps the last known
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
        headingDeg = fix.headingDeg ?? headingDeg;
        listener(
            {lat: fix.lat, lon: fix.lon, headingDeg},
            intervalMs <= MAXIMUM_GLIDE_MS ? intervalMs : 0
        );
    };
    checkFix();
    return store.subscribe(checkFix);
}
