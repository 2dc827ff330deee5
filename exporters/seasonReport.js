import {t} from 'i18next';

import {cleanText} from '../utils/cleanText';
import {IMPLEMENT_TYPES} from '../utils/implementTypes';
import {calculateTotal, getAppliedAreaM2} from '../utils/record/amounts';
import {
    findNearestDay,
    groupPassesByDay,
    mergePeriods,
    resolveUtcOffsetMinutes
} from '../utils/record/days';
import {getFieldTotals} from '../utils/record/fieldTotals';
import {
    WEATHER_PHASE_LABELS,
    WEATHER_SOURCE_LABELS,
    formatReentryNote,
    formatWeather,
    joinTexts
} from '../utils/record/formatRecord';
import {calculateReentryAt} from '../utils/record/summarizeJob';
import {formatUtcOffset, getLocalTime} from '../utils/time';
import {UNIT_SYSTEMS} from '../utils/units';
import {BYTE_ORDER_MARK, buildCsvLine} from './csv';
import {roundNumber} from './roundNumber';

// Spreadsheets read this notation as a date and time in every locale.
const formatCellTime = (time, {utcOffsetMinutes}) =>
    getLocalTime(time, utcOffsetMinutes).format('YYYY-MM-DD HH:mm');

const describeReading = (reading, units) =>
    `${t(WEATHER_PHASE_LABELS[reading.phase])} ${formatCellTime(
        reading.observedAt,
        reading
    )}: ${formatWeather(reading, units)} (${t(
        WEATHER_SOURCE_LABELS[reading.source]
    )})`;

/** "UTC-06:00, then UTC-05:00" when the clocks changed between the days. */
const describeTimeZones = (...days) =>
    [...new Set(days.map(day => formatUtcOffset(day.utcOffsetMinutes)))].join(
        t(', then ')
    );

const describeReentry = ({job, lastDay, reentry, hasLaterDays}) =>
    joinTexts(
        [
            formatReentryNote(job),
            reentry.utcOffsetMinutes !== lastDay.utcOffsetMinutes &&
                t('The clocks change before then, to {{zone}}.', {
                    zone: formatUtcOffset(reentry.utcOffsetMinutes)
                }),
            hasLaterDays &&
                t('The job has later days, with a later re-entry time.')
        ],
        ' '
    );

const toShareCell = (job, period) =>
    job.hasCoverageFailed
        ? t('Not calculated')
        : roundNumber(100 * getFieldTotals(job.field, period).coveredShare, 1);

/** Each column is `[heading, getCell(row)]`. */
function createColumns(units) {
    const {area, length} = UNIT_SYSTEMS[units];
    const toAreaCell = (job, areaM2) =>
        job.hasCoverageFailed
            ? t('Not calculated')
            : roundNumber(area.fromBase(areaM2));
    const unit = area.symbol;
    return [
        [t('Job'), ({job}) => job.name],
        [t('Start'), ({period}) => formatCellTime(period.startedAt, period)],
        [
            t('End'),
            ({period, lastDay}) => formatCellTime(period.endedAt, lastDay)
        ],
        [
            t('Time zone'),
            ({period, lastDay}) => describeTimeZones(period, lastDay)
        ],
        [t('Customer'), ({job}) => job.customer],
        [t('Crop'), ({job}) => job.crop],
        [t('Target pest'), ({job}) => job.targetPest],
        [
            t('Implement'),
            ({job}) => t(IMPLEMENT_TYPES[job.implementType].label)
        ],
        [
            t('Width ({{unit}})', {unit: length.symbol}),
            ({job}) => roundNumber(length.fromBase(job.widthM))
        ],
        [
            t('Covered ({{unit}})', {unit}),
            ({job, period}) => toAreaCell(job, period.areaM2)
        ],
        [
            t('Overlap ({{unit}})', {unit}),
            ({job, period}) => toAreaCell(job, period.overlapM2)
        ],
        [
            t('Applied ({{unit}})', {unit}),
            ({job, period}) => toAreaCell(job, getAppliedAreaM2(period))
        ],
        [t('Field'), ({job}) => job.field?.name],
        [t('FSA farm'), ({job}) => job.field?.fsaFarmNumber],
        [t('FSA tract'), ({job}) => job.field?.fsaTractNumber],
        [t('FSA field'), ({job}) => job.field?.fsaFieldNumber],
        [
            t('Field area ({{unit}})', {unit}),
            ({job}) => job.field && roundNumber(area.fromBase(job.field.areaM2))
        ],
        [
            t('Share of the field covered (%)'),
            ({job, period}) => job.field && toShareCell(job, period)
        ],
        [
            t('Outside the field, whole job ({{unit}})', {unit}),
            ({job}) => job.field && toAreaCell(job, job.outsideM2)
        ],
        [t('Row of job'), ({rowNumber}) => rowNumber],
        [t('Product'), ({product}) => product?.name],
        [t('Registration number'), ({product}) => product?.registrationNumber],
        [t('Active ingredient'), ({product}) => product?.activeIngredient],
        [t('Rate'), ({product}) => product?.rate],
        [t('Rate unit'), ({product}) => product?.rateUnit],
        [
            t('Calculated total'),
            ({job, total}) =>
                total &&
                (job.hasCoverageFailed
                    ? t('Not calculated')
                    : roundNumber(total.amount, 3))
        ],
        [t('Total unit'), ({total}) => total?.unit],
        [
            t('Restricted-entry interval (h)'),
            ({product}) => product?.reentryHours
        ],
        [
            t('Re-entry allowed'),
            ({reentry}) => reentry && formatCellTime(reentry.time, reentry)
        ],
        [t('Re-entry note'), row => row.reentry && describeReentry(row)],
        [t('Spray volume'), ({job}) => job.sprayVolume],
        [t('Spray volume unit'), ({job}) => job.sprayVolumeUnit],
        [t('Operator'), ({job}) => job.operator],
        [t('License number'), ({job}) => job.licenseNumber],
        [
            t('Weather'),
            ({readings}) =>
                readings
                    .map(reading => describeReading(reading, units))
                    .join('; ')
        ],
        [t('Notes'), ({job}) => job.notes],
        [
            t('Finished'),
            ({job}) => (job.status === 'finished' ? t('Yes') : t('No'))
        ],
        [
            t('Whole job in range'),
            ({isWholeJob}) => (isWholeJob ? t('Yes') : t('No'))
        ],
        [t('Job ID'), ({job}) => job.id]
    ];
}

/**
 * A job's rows in the report: one for each product, or one when it has none.
 * Only the days from `from` to `to` (local dates, inclusive) count, so the
 * reports of adjacent ranges add up.
 */
export function listSeasonRows({job, passes}, {from, to}, clock) {
    const days = groupPassesByDay(passes);
    const daysInRange = days.filter(({date}) => date >= from && date <= to);
    if (daysInRange.length === 0) {
        return [];
    }
    const period = mergePeriods(daysInRange);
    const lastDay = daysInRange.at(-1);
    const readings = job.weatherReadings.filter(reading =>
        daysInRange.includes(findNearestDay(days, reading))
    );
    const reentryAt = calculateReentryAt(job.products, daysInRange);
    const reentry = reentryAt && {
        time: reentryAt,
        utcOffsetMinutes: resolveUtcOffsetMinutes(reentryAt, lastDay, clock)
    };
    const products = job.products.length > 0 ? job.products : [null];
    return products.map((product, index) => ({
        job,
        period,
        lastDay,
        readings,
        reentry,
        hasLaterDays: lastDay !== days.at(-1),
        product,
        rowNumber: index + 1,
        total: product && calculateTotal(product, getAppliedAreaM2(period)),
        isWholeJob: daysInRange.length === days.length
    }));
}

const compareStartTimes = (a, b) =>
    Date.parse(a.period.startedAt) - Date.parse(b.period.startedAt);

/** Yields the CSV of rows from `listSeasonRows` in chunks, oldest job first. */
export function* streamSeasonReport(rows, units) {
    const columns = createColumns(units);
    yield BYTE_ORDER_MARK;
    yield buildCsvLine(columns.map(([heading]) => heading));
    for (const row of [...rows].sort(compareStartTimes)) {
        yield buildCsvLine(
            columns.map(([, getCell]) => cleanText(getCell(row)))
        );
    }
}
