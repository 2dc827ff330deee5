/** A tap sooner than this after the previous one, and nearer than the radius, is the second of a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 600;
const DOUBLE_TAP_RADIUS_PT = 64;

const isSecondTap = (first, second) =>
    Math.abs(second.timeMs - first.timeMs) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_RADIUS_PT;

/**
 * Rejects the second tap of a double tap, whichever control receives it. The
 * exception is a control with `isRepeatable` that also received the first.
 */
export function createTapGuard(clock) {
    let lastTap = null;

    return {
        acceptTap({controlId, isRepeatable, nativeEvent}) {
            // A press from a screen reader or a keyboard has no position.
            const {pageX: x = 0, pageY: y = 0} = nativeEvent;
            const timeMs = clock.getPressTime(nativeEvent);
            const tap = {controlId, x, y, timeMs};
            const isRepetition =
                isRepeatable && lastTap?.controlId === controlId;
            if (lastTap && !isRepetition && isSecondTap(lastTap, tap)) {
                return false;
            }
            lastTap = tap;
            return true;
        }
    };
}
