import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/**
 * The wall-clock time at a stored UTC offset, as a Day.js object for
 * formatting. It does not depend on this device's time zone.
 */
export const getLocalTime = (time, utcOffsetMinutes) =>
    dayjs.utc(time).add(utcOffsetMinutes, 'minute');

/** "May 14, 2027" */
export const formatDate = (time, utcOffsetMinutes) =>
    getLocalTime(time, utcOffsetMinutes).format('MMM D, YYYY');

/** "May 14", or "May 14, 2026" when that is not the year of `nowMs`. */
export function formatRecentDate(time, utcOffsetMinutes, nowMs) {
    const localTime = getLocalTime(time, utcOffsetMinutes);
    return localTime.year() === getLocalTime(nowMs, utcOffsetMinutes).year()
        ? localTime.format('MMM D')
        : formatDate(time, utcOffsetMinutes);
}

/** "2:05 PM" */
export const formatTime = (time, utcOffsetMinutes) =>
    getLocalTime(time, utcOffsetMinutes).format('h:mm A');

/** "May 14, 2027, 2:05 PM" */
export const formatDateTime = (time, utcOffsetMinutes) =>
    `${formatDate(time, utcOffsetMinutes)}, ${formatTime(
        time,
        utcOffsetMinutes
    )}`;

/** "UTC-05:00" */
export function formatUtcOffset(utcOffsetMinutes) {
    const sign = utcOffsetMinutes < 0 ? '-' : '+';
    return `UTC${sign}${getLocalTime(0, Math.abs(utcOffsetMinutes)).format(
        'HH:mm'
    )}`;
}

/** The ISO UTC string in which times are stored. */
export const formatIsoTime = timeMs => new Date(timeMs).toISOString();

/** The wall-clock parts of `time`, as `{date, hour, minute, utcOffsetMinutes}`. */
export function splitLocalTime(time, utcOffsetMinutes) {
    const localTime = getLocalTime(time, utcOffsetMinutes);
    return {
        date: localTime.format('YYYY-MM-DD'),
        hour: localTime.hour(),
        minute: localTime.minute(),
        utcOffsetMinutes
    };
}

/** The inverse of `splitLocalTime`, as an ISO UTC string. */
export const parseLocalTime = ({date, hour, minute, utcOffsetMinutes}) =>
    dayjs
        .utc(date)
        .hour(hour)
        .minute(minute)
        .subtract(utcOffsetMinutes, 'minute')
        .toISOString();
