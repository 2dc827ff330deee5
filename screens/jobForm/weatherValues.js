// Form values for one weather observation, which is stored as one reading for
// each source: a forecast whose wind was corrected by hand is two readings.
import * as yup from 'yup';

import {formatNumber} from '../../utils/format';
import {LIMITS} from '../../utils/limits';
import {parseNumber} from '../../utils/parseNumber';
import {formatIsoTime} from '../../utils/time';
import {UNIT_SYSTEMS} from '../../utils/units';
import {createTextRule, getRangeError} from './fieldRules';

export const WEATHER_MEMBERS = ['windMph', 'windDir', 'tempF'];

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

/** Each member as text in `units`, and `baseline`: the readings that the text came from. */
export const toWeatherValues = (readings, units) => ({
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
    baseline: readings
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

/** No reading for blank values. A forecast or a corrected observation keeps its own time. */
export function toWeatherReadings(values, {phase, time}) {
    const {observedAt, utcOffsetMinutes} = values.baseline[0] ?? time;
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
