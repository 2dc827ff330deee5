const DEFAULT_TIME = Date.parse('2026-05-12T14:00:00Z');
const DEFAULT_UTC_OFFSET_MINUTES = -300;

/** A clock that moves only when it is set. */
export function createFakeClock() {
    let time = DEFAULT_TIME;
    let utcOffsetMinutes = DEFAULT_UTC_OFFSET_MINUTES;

    return {
        getTime: () => time,
        getUtcOffsetMinutes: () => utcOffsetMinutes,
        setTime(value) {
            time = value;
        },
        setUtcOffsetMinutes(value) {
            utcOffsetMinutes = value;
        }
    };
}
