export const clock = {
    getTime: () => Date.now(),
    // Subtracting from 0 avoids -0 in UTC.
    getUtcOffsetMinutes: () => 0 - new Date().getTimezoneOffset()
};
