// The form value `enteredWork`, which is null for a job that is recorded.
import {t} from 'i18next';

import {getDateError} from '../../utils/dates';
import {formatArea, formatNumber} from '../../utils/format';
import {LIMITS} from '../../utils/limits';
import {parseNumber} from '../../utils/parseNumber';
import {resolveUtcOffsetMinutes} from '../../utils/record/days';
import {
    formatIsoTime,
    getLocalTime,
    parseLocalTime,
    splitLocalTime
} from '../../utils/time';
import {UNIT_SYSTEMS} from '../../utils/units';
import {getRangeError} from '../components/forms/textRules';
import {getAmbiguityError} from '../components/forms/rateRule';

const MINIMUM_AREA = 0.01;
// Official acres can exceed a drawn boundary somewhat; more than this is a typing error.
const MAXIMUM_FIELD_RATIO = 1.25;

/**
 * The values for a stored `enteredWork`, or for new work today when that is null. `start` and
 * `end` are `{hour, minute}`. `area` is null until one is typed, and `storedWork` or the field has it.
 */
export function toEnteredWorkValues(storedWork, clock) {
    // Its time zone is the one in which the times are chosen.
    const referenceDay = storedWork ?? {
        startedAt: formatIsoTime(clock.getTime()),
        utcOffsetMinutes: clock.getUtcOffsetMinutes()
    };
    const splitTime = time =>
        splitLocalTime(
            time,
            resolveUtcOffsetMinutes(time, referenceDay, clock)
        );
    const toTimeValue = time => {
        const {hour, minute} = time ? splitTime(time) : {hour: null, minute: 0};
        return {hour, minute};
    };
    return {
        date: splitTime(referenceDay.startedAt).date,
        start: toTimeValue(storedWork?.startedAt),
        end: toTimeValue(storedWork?.endedAt),
        area: null,
        storedAreaM2: storedWork?.areaM2 ?? null,
        referenceDay
    };
}

/** `{time, utcOffsetMinutes}` of a wall-clock time, in the offset that applied then. */
function resolveTime(wallTime, referenceDay, clock) {
    const parseAt = utcOffsetMinutes =>
        parseLocalTime({...wallTime, utcOffsetMinutes});
    const findOffset = estimate =>
        resolveUtcOffsetMinutes(parseAt(estimate), referenceDay, clock);
    // Twice, since the first estimate can lie on the other side of a daylight-saving change.
    const utcOffsetMinutes = findOffset(
        findOffset(referenceDay.utcOffsetMinutes)
    );
    return {time: parseAt(utcOffsetMinutes), utcOffsetMinutes};
}

const toMinuteOfDay = ({hour, minute}) => hour * 60 + minute;

export const isOvernight = ({start, end}) =>
    toMinuteOfDay(end) < toMinuteOfDay(start);

/** `{startedAt, endedAt, utcOffsetMinutes}`, or null while the date or a time is missing. An end before the start is on the next day. */
export function resolvePeriod(values, clock) {
    const {date, start, end, referenceDay} = values;
    if (start.hour === null || end.hour === null || getDateError(date)) {
        return null;
    }
    const endDate = getLocalTime(date, 0)
        .add(isOvernight(values) ? 1 : 0, 'day')
        .format('YYYY-MM-DD');
    const {time: startedAt, utcOffsetMinutes} = resolveTime(
        {date, ...start},
        referenceDay,
        clock
    );
    const {time: endedAt} = resolveTime(
        {date: endDate, ...end},
        referenceDay,
        clock
    );
    return {startedAt, endedAt, utcOffsetMinutes};
}

/** The typed area, else the stored one, else the field's; null without any. */
function resolveAreaM2({enteredWork: {area, storedAreaM2}, field, units}) {
    if (area === null) {
        return storedAreaM2 ?? field?.areaM2 ?? null;
    }
    const value = parseNumber(area);
    return value === null ? null : UNIT_SYSTEMS[units].area.toBase(value);
}

export function getAreaText(formValues) {
    const areaM2 = resolveAreaM2(formValues);
    const {fromBase} = UNIT_SYSTEMS[formValues.units].area;
    return (
        formValues.enteredWork.area ??
        (areaM2 === null
            ? ''
            : formatNumber(fromBase(areaM2)).replaceAll(',', ''))
    );
}

function getAreaError(formValues) {
    const {enteredWork, field, units} = formValues;
    const {fromBase, symbol} = UNIT_SYSTEMS[units].area;
    const areaM2 = resolveAreaM2(formValues);
    if (areaM2 === null) {
        return t('Enter the area that was worked');
    }
    const maximum = Math.floor(fromBase(LIMITS.enteredAreaM2));
    const textError =
        (units === 'hectares' && getAmbiguityError(enteredWork.area ?? '')) ||
        getRangeError(getAreaText(formValues), {
            minimum: MINIMUM_AREA,
            maximum,
            unit: symbol
        });
    if (!textError && field && areaM2 > MAXIMUM_FIELD_RATIO * field.areaM2) {
        return t(
            'The field has only {{area}}. Enter less, or change the field.',
            {
                area: formatArea(field.areaM2, units)
            }
        );
    }
    return textError;
}

function getTimeErrors(values, clock) {
    const period = resolvePeriod(values, clock);
    if (!period) {
        return {
            date: getDateError(values.date),
            start:
                values.start.hour === null && t('Choose when the work started'),
            end: values.end.hour === null && t('Choose when the work ended')
        };
    }
    const now = formatIsoTime(clock.getTime());
    if (period.startedAt > now) {
        return {
            start: t('This is in the future. Check the date and the time.')
        };
    }
    if (period.endedAt <= period.startedAt) {
        return {end: t('Choose an end after the start')};
    }
    return {
        end:
            period.endedAt > now &&
            t('This is in the future. Check the date and the time.')
    };
}

/** Formik errors for `formValues.enteredWork`. */
export function validateEnteredWork(formValues, clock) {
    const errors = formValues.enteredWork
        ? Object.entries({
              ...getTimeErrors(formValues.enteredWork, clock),
              area: getAreaError(formValues)
          }).filter(([, message]) => message)
        : [];
    return errors.length > 0 ? {enteredWork: Object.fromEntries(errors)} : {};
}

/** The job's member, or null when the form has none or its times are not chosen yet. */
export function toEnteredWork(formValues, clock) {
    const period =
        formValues.enteredWork && resolvePeriod(formValues.enteredWork, clock);
    return period ? {...period, areaM2: resolveAreaM2(formValues)} : null;
}

export const isWeatherDatedByWork = ({enteredWork, weather}) =>
    Boolean(enteredWork) && weather.baseline.length === 0;

/** The form's weather, where a new reading has the time at which the entered work started. */
export function getDatedWeather(formValues, clock) {
    const {weather} = formValues;
    const enteredWork = toEnteredWork(formValues, clock);
    if (!enteredWork || !isWeatherDatedByWork(formValues)) {
        return weather;
    }
    const {startedAt, utcOffsetMinutes} = enteredWork;
    return {...weather, time: {observedAt: startedAt, utcOffsetMinutes}};
}
