import {t} from 'i18next';

import {wrapDegrees} from '../geometry/ellipsoid';
import {cleanText} from '../utils/cleanText';
import {formatArea} from '../utils/format';
import {IMPLEMENT_TYPES} from '../utils/implementTypes';
import {getAppliedAreaM2} from '../utils/record/amounts';
import {convertAmount} from '../utils/record/amountUnits';
import {findNearestDay, resolveUtcOffsetMinutes} from '../utils/record/days';
import {getFieldTotals} from '../utils/record/fieldTotals';
import {
    WEATHER_PHASE_LABELS,
    WEATHER_SOURCE_LABELS,
    formatReentryNote,
    formatWeather,
    joinTexts
} from '../utils/record/formatRecord';
import {listSumUnits} from '../utils/record/productTotals';
import {calculateReentryAt} from '../utils/record/summarizeJob';
import {formatUtcOffset, getLocalTime} from '../utils/time';
import {UNIT_SYSTEMS} from '../utils/units';
import {convertArea} from './areaProperties';
import {BYTE_ORDER_MARK, buildCsvLine} from './csv';
import {roundNumber} from './roundNumber';

const COORDINATE_DECIMAL_COUNT = 5;
const AMOUNT_DECIMAL_COUNT = 3;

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

/** A job's figures are on its first row only, so that a column's sum counts them once. */
const limitToFirstRow = getCell => row =>
    row.rowNumber === 1 ? getCell(row) : null;

const createSumColumn = sumUnit => [
    t('Total in {{unit}}', {unit: sumUnit}),
    ({total}) =>
        total &&
        roundNumber(convertAmount(total, sumUnit), AMOUNT_DECIMAL_COUNT)
];

/** Each column is `[heading, getCell(row)]`. */
function createColumns(units) {
    const {area, length} = UNIT_SYSTEMS[units];
    const toAreaCell = (job, areaM2) =>
        job.hasCoverageFailed
            ? t('Not calculated')
            : convertArea(areaM2, units);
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
            limitToFirstRow(({job, period}) => toAreaCell(job, period.areaM2))
        ],
        [
            t('Overlap ({{unit}})', {unit}),
            limitToFirstRow(({job, period}) =>
                job.enteredWork ? null : toAreaCell(job, period.overlapM2)
            )
        ],
        [
            t('Applied ({{unit}})', {unit}),
            limitToFirstRow(({job, period}) =>
                toAreaCell(job, getAppliedAreaM2(period))
            )
        ],
        [
            t('Area source'),
            ({job}) => (job.enteredWork ? t('Entered') : t('Measured'))
        ],
        [t('Field'), ({job}) => job.field?.name],
        [t('FSA farm'), ({job}) => job.field?.fsaFarmNumber],
        [t('FSA tract'), ({job}) => job.field?.fsaTractNumber],
        [t('FSA field'), ({job}) => job.field?.fsaFieldNumber],
        [
            t('Field area ({{unit}})', {unit}),
            limitToFirstRow(({job, isLastOfField}) =>
                isLastOfField ? convertArea(job.field.areaM2, units) : null
            )
        ],
        [
            t('Field size'),
            ({job}) => job.field && formatArea(job.field.areaM2, units)
        ],
        [
            t('Latitude'),
            ({center}) =>
                center && roundNumber(center.lat, COORDINATE_DECIMAL_COUNT)
        ],
        [
            t('Longitude'),
            ({center}) =>
                center &&
                roundNumber(wrapDegrees(center.lon), COORDINATE_DECIMAL_COUNT)
        ],
        [
            t('Share of the field covered (%)'),
            limitToFirstRow(
                ({job, period}) => job.field && toShareCell(job, period)
            )
        ],
        [
            t('Outside the field, whole job ({{unit}})', {unit}),
            limitToFirstRow(({job, hasFirstDay}) =>
                job.field && !job.enteredWork && hasFirstDay
                    ? toAreaCell(job, job.outsideM2)
                    : null
            )
        ],
        [t('Row of job'), ({rowNumber}) => rowNumber],
        [t('Product'), ({product}) => product?.name],
        [t('Registration number'), ({product}) => product?.registrationNumber],
        [t('Active ingredient'), ({product}) => product?.activeIngredient],
        [t('Rate'), ({product}) => product?.rate],
        [t('Rate unit'), ({product}) => product?.rateUnit],
        [
            t('Total'),
            ({job, product, total}) =>
                job.hasCoverageFailed && product?.rate
                    ? t('Not calculated')
                    : total && roundNumber(total.amount, AMOUNT_DECIMAL_COUNT)
        ],
        [t('Total unit'), ({total}) => total?.unit],
        [
            t('Total source'),
            ({total}) => total && (total.isUsed ? t('Used') : t('Calculated'))
        ],
        ...listSumUnits(units).map(createSumColumn),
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

/** A SeasonJob's rows: one for each product, or one when it has none. */
function listRows(seasonJob, clock) {
    const {job, allDays, days, productTotals} = seasonJob;
    const lastDay = days.at(-1);
    const readings = job.weatherReadings.filter(reading =>
        days.includes(findNearestDay(allDays, reading))
    );
    const reentryAt = calculateReentryAt(job.products, days);
    const reentry = reentryAt && {
        time: reentryAt,
        utcOffsetMinutes: resolveUtcOffsetMinutes(reentryAt, lastDay, clock)
    };
    const products = job.products.length > 0 ? job.products : [null];
    return products.map((product, index) => ({
        ...seasonJob,
        lastDay,
        readings,
        reentry,
        hasFirstDay: days[0] === allDays[0],
        hasLaterDays: lastDay !== allDays.at(-1),
        product,
        rowNumber: index + 1,
        total: productTotals[index]
    }));
}

/** Yields the CSV of `seasonJobs`, which are oldest first, in chunks. */
export function* streamSeasonReport(seasonJobs, {units, clock}) {
    const columns = createColumns(units);
    // A field's area counts once, and its latest job has the latest boundary.
    const lastJobByFieldId = new Map(
        seasonJobs.map(({job}) => [job.fieldId, job])
    );
    yield BYTE_ORDER_MARK;
    yield buildCsvLine(columns.map(([heading]) => heading));
    for (const seasonJob of seasonJobs) {
        const {job} = seasonJob;
        const isLastOfField =
            Boolean(job.field) && lastJobByFieldId.get(job.fieldId) === job;
        for (const row of listRows({...seasonJob, isLastOfField}, clock)) {
            yield buildCsvLine(
                columns.map(([, getCell]) => cleanText(getCell(row)))
            );
        }
    }
}
