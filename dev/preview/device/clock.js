const OFFSET_KEY = 'clockOffsetMs';

/**
 * A running clock that can be set. Fast playback puts it ahead of real time;
 * the offset is stored, so that a reload does not move it backwards.
 */
export function createRunningClock(startTime) {
    let offsetMs = Number(
        sessionStorage.getItem(OFFSET_KEY) ??
            (startTime ?? Date.now()) - Date.now()
    );
    let monotonicOffsetMs = 0;
    window.addEventListener('pagehide', () =>
        sessionStorage.setItem(OFFSET_KEY, offsetMs)
    );

    return {
        getTime: () => Date.now() + offsetMs,
        getMonotonicTime: () => performance.now() + monotonicOffsetMs,
        getPressTime: nativeEvent => nativeEvent.timeStamp + monotonicOffsetMs,
        getUtcOffsetMinutes: (timeMs = Date.now() + offsetMs) =>
            -new Date(timeMs).getTimezoneOffset(),
        advanceMonotonicTime(durationMs) {
            monotonicOffsetMs += durationMs;
        },
        setTime(time) {
            offsetMs = time - Date.now();
        }
    };
}
