// The times that a typed observation can be given, each `{observedAt, utcOffsetMinutes}`.
import {getLocalDate} from '../../utils/record/days';
import {getDayObservationTime} from '../jobForm/weatherValues';

const getObservationDate = ({observedAt, utcOffsetMinutes}) =>
    getLocalDate(observedAt, utcOffsetMinutes);

/** The starts or ends of the days that have no reading of `phase` yet, oldest first. */
export function listUnobservedTimes(job, days, phase) {
    const observedDates = job.weatherReadings
        .filter(reading => reading.phase === phase)
        .map(getObservationDate);
    return days
        .map(day => getDayObservationTime(day, phase))
        .filter(time => !observedDates.includes(getObservationDate(time)));
}

/**
 * The first unobserved start of a finished job, or the unobserved end of a stopped job's last day.
 * Otherwise null, the present: work is going on, is about to resume, or has its reading.
 */
export function selectDefaultTime(job, days, phase) {
    const candidateDays = {
        start: job.status === 'finished' ? days : [],
        end: job.status === 'recording' ? [] : days.slice(-1)
    }[phase];
    return listUnobservedTimes(job, candidateDays, phase)[0] ?? null;
}
