// The record's values as text, for Job Detail and the PDF. An absent value gives null.
import {t} from 'i18next';

import {formatFixed, formatNumber} from '../format';
import {IMPLEMENT_TYPES} from '../implementTypes';
import {formatDateTime, formatTime, formatUtcOffset} from '../time';
import {UNIT_SYSTEMS} from '../units';
import {formatWidth} from '../width';
import {convertToLargerUnit} from './amounts';
import {getLocalDate, resolveUtcOffsetMinutes} from './days';

const RATE_DECIMAL_COUNT = 6;

/** Translation keys. */
export const WEATHER_PHASE_LABELS = {start: 'Start', end: 'End'};
export const WEATHER_SOURCE_LABELS = {typed: 'Typed in', forecast: 'Forecast'};

/** Joins the texts that are present. */
export const joinTexts = (texts, separator) =>
    texts.filter(Boolean).join(separator) || null;

/** "Pull-type sprayer · Spray · 90 ft" */
export const formatEquipment = job =>
    joinTexts(
        [
            job.implement?.name,
            t(IMPLEMENT_TYPES[job.implementType].label),
            formatWidth(job.widthM, job.widthUnit)
        ],
        ' · '
    );

/** "Farm 1234 · Tract 5678 · Field 1" */
export const formatFsaNumbers = field =>
    joinTexts(
        [
            field.fsaFarmNumber &&
                t('Farm {{number}}', {number: field.fsaFarmNumber}),
            field.fsaTractNumber &&
                t('Tract {{number}}', {number: field.fsaTractNumber}),
            field.fsaFieldNumber &&
                t('Field {{number}}', {number: field.fsaFieldNumber})
        ],
        ' · '
    );

/** "15 gal/ac" */
export const formatRate = (rate, rateUnit) =>
    rate === null
        ? null
        : joinTexts([formatNumber(rate, RATE_DECIMAL_COUNT), rateUnit], ' ');

/** "1,260 gal", "84.5 lb" or "0.125 pt" */
export function formatTotal(total) {
    if (total === null) {
        return null;
    }
    const integerDigitCount = String(Math.floor(total.amount)).length;
    const decimalCount = Math.max(0, 4 - integerDigitCount);
    return `${formatNumber(total.amount, decimalCount)} ${total.unit}`;
}

/** "22.0 gal" for 2,821 fl oz; null when `total` fills no larger unit. */
export function formatLargerTotal(total) {
    const largerTotal = total && convertToLargerUnit(total);
    if (!largerTotal) {
        return null;
    }
    const {amount, unit} = largerTotal;
    return `${formatFixed(amount, amount < 10 ? 2 : 1)} ${unit}`;
}

export const formatHours = hours =>
    hours === null ? null : t('{{hours}} h', {hours: formatNumber(hours)});

function formatMeasurement(baseValue, {fromBase, symbol}) {
    return baseValue === null
        ? null
        : `${formatNumber(fromBase(baseValue), 1)} ${symbol}`;
}

export const formatWindSpeed = (windMph, units) =>
    formatMeasurement(windMph, UNIT_SYSTEMS[units].wind);

export const formatTemperature = (tempF, units) =>
    formatMeasurement(tempF, UNIT_SYSTEMS[units].temperature);

/** "6 mph NW, 68 °F" */
export const formatWeather = ({windMph, windDir, tempF}, units) =>
    joinTexts(
        [
            joinTexts([formatWindSpeed(windMph, units), windDir], ' '),
            formatTemperature(tempF, units)
        ],
        ', '
    );

/** "May 14, 2027, 2:05 PM (UTC-05:00)" */
export const formatZonedTime = (time, utcOffsetMinutes) =>
    `${formatDateTime(time, utcOffsetMinutes)} (${formatUtcOffset(
        utcOffsetMinutes
    )})`;

export const formatReentryTime = ({reentryAt, days}, clock) =>
    reentryAt &&
    formatZonedTime(
        reentryAt,
        resolveUtcOffsetMinutes(reentryAt, days.at(-1), clock)
    );

/** What a reader must know about a re-entry time; it goes wherever that time does. */
export const formatIntervalNote = ({
    hasMissingInterval,
    hasUnfinishedJob,
    isEntered
}) =>
    joinTexts(
        [
            isEntered
                ? t(
                      'The longest interval entered, counted from the end of the work.'
                  )
                : t(
                      'The longest interval entered, counted from the last pass.'
                  ),
            hasMissingInterval &&
                t('Not every product has one: check the labels.'),
            hasUnfinishedJob && t('It moves later as you record more.')
        ],
        ' '
    );

export const formatReentryNote = ({products, status, enteredWork}) =>
    formatIntervalNote({
        isEntered: Boolean(enteredWork),
        hasMissingInterval: products.some(
            product => product.reentryHours === null
        ),
        hasUnfinishedJob: status !== 'finished'
    });

/** The time at which a day's work ended, with its date when that is past midnight. */
export const formatEndTime = ({date, endedAt, utcOffsetMinutes}) =>
    getLocalDate(endedAt, utcOffsetMinutes) === date
        ? formatTime(endedAt, utcOffsetMinutes)
        : formatDateTime(endedAt, utcOffsetMinutes);
