import {getCountedPeriod, hasCountedPoints} from '../passes';
import {getLocalTime} from '../time';

/** "2027-05-14" at the given UTC offset. */
export const getLocalDate = (time, utcOffsetMinutes) =>
    getLocalTime(time, utcOffsetMinutes).format('YYYY-MM-DD');

/**
 * The UTC offset of the wall clock at `time`, where the work of `day` was done.
 * A day stores no time zone, so this device's stands in for it if their offsets
 * agreed on that day. Otherwise a daylight-saving change cannot be known.
 */
export function resolveUtcOffsetMinutes(time, day, clock) {
    const isDeviceTimeZone =
        clock.getUtcOffsetMinutes(Date.parse(day.startedAt)) ===
        day.utcOffsetMinutes;
    return isDeviceTimeZone
        ? clock.getUtcOffsetMinutes(Date.parse(time))
        : day.utcOffsetMinutes;
}

function toDay(pass) {
    const {startedAt, endedAt} = getCountedPeriod(pass);
    return {
        date: getLocalDate(startedAt, pass.utcOffsetMinutes),
        startedAt,
        endedAt,
        utcOffsetMinutes: pass.utcOffsetMinutes,
        areaM2: pass.areaM2,
        overlapM2: pass.overlapM2,
        durationS: pass.durationS
    };
}

/** One period with the earliest start, the latest end and the summed totals of `periods`. */
export const mergePeriods = periods =>
    periods.reduce((merged, period) => ({
        ...(period.startedAt < merged.startedAt ? period : merged),
        endedAt:
            period.endedAt > merged.endedAt ? period.endedAt : merged.endedAt,
        areaM2: merged.areaM2 + period.areaM2,
        overlapM2: merged.overlapM2 + period.overlapM2,
        durationS: merged.durationS + period.durationS
    }));

/**
 * Times and totals for each local date, oldest first. A pass that runs past
 * midnight belongs to the date on which it started.
 */
export function groupPassesByDay(passes) {
    const daysByDate = new Map();
    for (const day of passes.filter(hasCountedPoints).map(toDay)) {
        const sameDay = daysByDate.get(day.date);
        daysByDate.set(day.date, sameDay ? mergePeriods([sameDay, day]) : day);
    }
    return [...daysByDate.keys()].sort().map(date => daysByDate.get(date));
}

/** The one day of a job that was entered without a drive. */
export const getEnteredDay = enteredWork =>
    toDay({
        ...enteredWork,
        overlapM2: 0,
        durationS:
            (Date.parse(enteredWork.endedAt) -
                Date.parse(enteredWork.startedAt)) /
            1000
    });

/** The days of a job's work, whether it was recorded or entered. */
export const listWorkDays = (job, passes) =>
    job.enteredWork
        ? [getEnteredDay(job.enteredWork)]
        : groupPassesByDay(passes);

/** The day that a weather reading belongs to. It can precede the work, or follow it past midnight. */
export function findNearestDay(days, {observedAt}) {
    const timeMs = Date.parse(observedAt);
    const getDistanceMs = day =>
        Math.max(
            0,
            Date.parse(day.startedAt) - timeMs,
            timeMs - Date.parse(day.endedAt)
        );
    return days.reduce((nearest, day) =>
        getDistanceMs(day) < getDistanceMs(nearest) ? day : nearest
    );
}
