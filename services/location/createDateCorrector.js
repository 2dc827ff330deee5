/** No time zone mistake or cached fix explains a larger difference from the device clock. */
const MAX_CLOCK_DIFFERENCE_MS = 30 * 24 * 3600 * 1000;

/**
 * Moves the fixes of a receiver with a wrong date, as after a GPS week rollover, to the device's
 * date. One offset serves them all, so that their intervals stay the receiver's own.
 */
export function createDateCorrector(clock) {
    let offsetMs = 0;

    const isCurrent = timeMs =>
        Math.abs(timeMs - clock.getTime()) <= MAX_CLOCK_DIFFERENCE_MS;

    function correctFix(fix) {
        if (isCurrent(fix.t)) {
            return fix;
        }
        if (!isCurrent(fix.t + offsetMs)) {
            offsetMs = clock.getTime() - fix.t;
        }
        return {...fix, t: fix.t + offsetMs};
    }

    return {correctFix};
}
