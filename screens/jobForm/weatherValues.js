// Form values for one weather observation, which is stored as one reading for
// each source: a forecast whose wind was corrected by hand is two readings.
import {t} from 'i18next';
import * as yup from 'yup';

import {getDateError} from '../../utils/dates';
import {formatNumber} from '../../utils/format';
import {LIMITS} from '../../utils/limits';
import {parseNumber} from '../../utils/parseNumber';
import {formatDateTime, formatIsoTime, parseLocalTime} from '../../utils/time';
import {UNIT_SYSTEMS} from '../../utils/units';
import {createTextRule, getRangeError} from '../components/forms/textRules';

export const WEATHER_MEMBERS = ['windMph', 'windDir', 'tempF'];

// How far a reading's time may be from the time at which its forecast is fetched.
const FORECAST_TOLERANCE_MS = 30 * 60000;

const NUMERIC_MEMBERS = {
    windMph: {scaleName: 'wind', minimum: 0, maximum: LIMITS.windMph},
    tempF: {
        scaleName: 'temperature',
        minimum: LIMITS.minimumTempF,
        maximum: LIMITS.maximumTempF
    }
};

export const getMemberScale = (member, units) =>
    UNIT_SYSTEMS[units][NUMERIC_MEMBERS[member].scaleName];

function formatMember(member, value, units) {
    if (value === null) {
        return '';
    }
    return member in NUMERIC_MEMBERS
        ? formatNumber(getMemberScale(member, units).fromBase(value), 1)
        : value;
}

function parseMember(member, text, units) {
    if (text.trim() === '') {
        return null;
    }
    return member in NUMERIC_MEMBERS
        ? getMemberScale(member, units).toBase(parseNumber(text))
        : text;
}

const findReadingWith = (readings, member) =>
    readings.find(reading => reading[member] !== null);

const getObservationKey = ({phase, observedAt}) => `${phase} ${observedAt}`;

const isSameObservation = (a, b) =>
    getObservationKey(a) === getObservationKey(b);

/** The readings that share the phase and time of `reading`; none when it is undefined. */
export const listObservationReadings = (readings, reading) =>
    reading ? readings.filter(other => isSameObservation(other, reading)) : [];

/** Keeps room for each observation to become two readings, and for the job form to add one. */
export function canAddObservation({weatherReadings}) {
    const observationCount = new Set(weatherReadings.map(getObservationKey))
        .size;
    return 2 * (observationCount + 2) <= LIMITS.weatherReadingCount;
}

/** `readings` with `replacements` in place of `observation`, or at the end when that is empty. */
export function replaceObservation(readings, observation, replacements) {
    const isReplaced = reading =>
        observation.some(other => isSameObservation(other, reading));
    const firstIndex = readings.findIndex(isReplaced);
    const result = readings.filter(reading => !isReplaced(reading));
    result.splice(
        firstIndex < 0 ? result.length : firstIndex,
        0,
        ...replacements
    );
    return result;
}

const pickTime = ({observedAt, utcOffsetMinutes}) => ({
    observedAt,
    utcOffsetMinutes
});

/**
 * Each member as text in `units`, and `baseline`: the readings that the text came from.
 * `time` is theirs or else `defaultTime`; null means the time of saving. `customTime`,
 * `{date, hour, minute, utcOffsetMinutes}`, overrides it unless null.
 */
export const toWeatherValues = (readings, units, defaultTime = null) => ({
    ...Object.fromEntries(
        WEATHER_MEMBERS.map(member => [
            member,
            formatMember(
                member,
                findReadingWith(readings, member)?.[member] ?? null,
                units
            )
        ])
    ),
    units,
    baseline: readings,
    time: readings.length > 0 ? pickTime(readings[0]) : defaultTime,
    customTime: null
});

/** Unchanged text keeps the exact value and the source of its baseline reading. */
function resolveMember(values, member) {
    const {baseline, units} = values;
    const reading = findReadingWith(baseline, member);
    return reading &&
        values[member] === formatMember(member, reading[member], units)
        ? {value: reading[member], source: reading.source}
        : {value: parseMember(member, values[member], units), source: 'typed'};
}

export const hasForecastValue = values =>
    WEATHER_MEMBERS.some(
        member => resolveMember(values, member).source === 'forecast'
    );

export const getCurrentObservationTime = clock => ({
    observedAt: formatIsoTime(clock.getTime()),
    utcOffsetMinutes: clock.getUtcOffsetMinutes()
});

/** The time at which the work of `day` started or ended. */
export const getDayObservationTime = (day, phase) => ({
    observedAt: phase === 'start' ? day.startedAt : day.endedAt,
    utcOffsetMinutes: day.utcOffsetMinutes
});

/** The chosen time as `{observedAt, utcOffsetMinutes}`. */
export const resolveObservationTime = ({time, customTime}, clock) =>
    customTime
        ? {
              observedAt: parseLocalTime(customTime),
              utcOffsetMinutes: customTime.utcOffsetMinutes
          }
        : time ?? getCurrentObservationTime(clock);

const isWithinForecastTolerance = ({observedAt}, timeMs) =>
    Math.abs(Date.parse(observedAt) - timeMs) <= FORECAST_TOLERANCE_MS;

/** A forecast describes the present, and never replaces a stored measurement at its own time. */
export function canFillForecast(values, clock) {
    const time = resolveObservationTime(values, clock);
    const isPresent = values.time === null && values.customTime === null;
    const isMeasured = values.baseline.some(({source}) => source === 'typed');
    return (
        isPresent ||
        (!isMeasured && isWithinForecastTolerance(time, clock.getTime()))
    );
}

function getTimeError(values, {phase, clock, readings, observation}) {
    const dateError = values.customTime && getDateError(values.customTime.date);
    if (dateError) {
        return dateError;
    }
    const time = resolveObservationTime(values, clock);
    const timeMs = Date.parse(time.observedAt);
    if (values.customTime && timeMs > clock.getTime()) {
        return t('Choose a time that is not in the future');
    }
    const [forecast] = values.baseline;
    if (
        hasForecastValue(values) &&
        !isWithinForecastTolerance(forecast, timeMs)
    ) {
        return t(
            'The forecast is for {{time}}. Type over its values to use another time.',
            {
                time: formatDateTime(
                    forecast.observedAt,
                    forecast.utcOffsetMinutes
                )
            }
        );
    }
    const otherReadings = replaceObservation(readings, observation, []);
    return otherReadings.some(other =>
        isSameObservation(other, {phase, ...time})
    )
        ? t('This job already has a reading at that time')
        : undefined;
}

/**
 * Formik errors for the time of `values`. `context.readings` are the job's, and
 * `context.observation` those of them that `values` replaces.
 */
export function validateObservationTime(values, context) {
    const time = getTimeError(values, context);
    return time ? {weather: {time}} : {};
}

/** No reading for blank values. */
export function toWeatherReadings(values, {phase, clock}) {
    const {observedAt, utcOffsetMinutes} = resolveObservationTime(
        values,
        clock
    );
    const readingsBySource = {};
    for (const member of WEATHER_MEMBERS) {
        const {value, source} = resolveMember(values, member);
        if (value !== null) {
            readingsBySource[source] ??= {
                phase,
                observedAt,
                utcOffsetMinutes,
                source,
                windMph: null,
                windDir: null,
                tempF: null
            };
            readingsBySource[source][member] = value;
        }
    }
    return Object.values(readingsBySource);
}

const createMemberRule = member =>
    createTextRule((text, {units}) => {
        const {minimum, maximum} = NUMERIC_MEMBERS[member];
        const {fromBase, symbol} = getMemberScale(member, units);
        // Rounded inward, so that the converted value is within the limits.
        return getRangeError(text, {
            minimum: Math.ceil(fromBase(minimum)),
            maximum: Math.floor(fromBase(maximum)),
            unit: symbol
        });
    });

export const weatherSchema = yup.object({
    windMph: createMemberRule('windMph'),
    tempF: createMemberRule('tempF')
});
