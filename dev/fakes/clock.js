const DEFAULT_TIME = Date.parse('2026-05-12T14:00:00Z');
const DEFAULT_UTC_OFFSET_MINUTES = -300;

/** A clock that moves only when it is set. */
export function createFakeClock() {
    let time = DEFAULT_TIME;
    let monotonicTime = 0;
    let utcOffsetMinutes = DEFAULT_UTC_OFFSET_MINUTES;
    let offsetChange = null;

    return {
        getTime: () => time,
        getMonotonicTime: () => monotonicTime,
        getPressTime: () => monotonicTime,
        getUtcOffsetMinutes: (timeMs = time) =>
            offsetChange && timeMs >= offsetChange.timeMs
                ? offsetChange.utcOffsetMinutes
                : utcOffsetMinutes,
        setTime(value) {
            time = value;
        },
        advanceMonotonicTime(durationMs) {
            monotonicTime += durationMs;
        },
        setUtcOffsetMinutes(value) {
            utcOffsetMinutes = value;
        },
        /** A daylight-saving change, `{timeMs, utcOffsetMinutes}`. */
        setOffsetChange(change) {
            offsetChange = change;
        }
    };
}
