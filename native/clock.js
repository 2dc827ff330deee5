export const clock = {
    getTime: () => Date.now(),
    // For intervals: unaffected by a change of the phone's date or time.
    getMonotonicTime: () => performance.now(),
    // When the finger lifted, however late a busy thread handles it. A press
    // from a screen reader has no timestamp.
    getPressTime: nativeEvent => nativeEvent.timestamp ?? performance.now(),
    // Subtracting from 0 avoids -0 in UTC.
    getUtcOffsetMinutes: (timeMs = Date.now()) =>
        0 - new Date(timeMs).getTimezoneOffset()
};
