// The text of the PDF. A value of null becomes a blank to fill in.
import {t} from 'i18next';

import {wrapDegrees} from '../../geometry/ellipsoid';
import {formatArea, formatDuration} from '../../utils/format';
import {getAppliedAreaM2} from '../../utils/record/amounts';
import {formatShare, getFieldTotals} from '../../utils/record/fieldTotals';
import {formatShutoff} from '../../utils/record/formatImplement';
import {
    WEATHER_PHASE_LABELS,
    WEATHER_SOURCE_LABELS,
    formatEndTime,
    formatEquipment,
    formatFsaNumbers,
    formatHours,
    formatLargerTotal,
    formatRate,
    formatReentryNote,
    formatReentryTime,
    formatTemperature,
    formatTotal,
    formatWindSpeed,
    formatZonedTime,
    joinTexts
} from '../../utils/record/formatRecord';
import {formatActualRate} from '../../utils/record/formatTank';
import {summarizeJob} from '../../utils/record/summarizeJob';
import {formatDate, formatTime, formatUtcOffset} from '../../utils/time';
import {describeLoads} from './describeLoads';

const BLANK_PRODUCT_ROW_COUNT = 3;
const COORDINATE_DECIMAL_COUNT = 5;
export const NO_VALUE = '–';

export const createField = (label, value, weight = 1) => ({
    label,
    value,
    weight
});

/** The keys are translation keys, and the values relative widths. */
const createColumns = weightByLabel =>
    Object.entries(weightByLabel).map(([label, weight]) => ({
        label: t(label),
        weight
    }));

/** "80.00 ac (32.37 ha)" when `units` is 'acres'. */
function formatInBothUnits(formatValue, value, units) {
    const otherUnits = units === 'acres' ? 'hectares' : 'acres';
    return value === null
        ? null
        : `${formatValue(value, units)} (${formatValue(value, otherUnits)})`;
}

export function formatCoordinates({lat, lon}) {
    return [lat, wrapDegrees(lon)]
        .map(degrees => degrees.toFixed(COORDINATE_DECIMAL_COUNT))
        .join(', ');
}

function describeFigures(job, center, units) {
    const createAreaField = (label, areaM2) =>
        createField(label, formatInBothUnits(formatArea, areaM2, units));
    if (job.enteredWork) {
        return [
            createAreaField(t('Area, entered by hand'), job.areaM2),
            createField(
                t('Location (latitude, longitude)'),
                center ? formatCoordinates(center) : null
            )
        ];
    }
    return [
        createAreaField(t('Area covered'), job.areaM2),
        createAreaField(t('Overlap'), job.overlapM2),
        createAreaField(
            t('Applied area (covered plus overlap)'),
            getAppliedAreaM2(job)
        ),
        createAreaField(t('Missed strips'), job.missedM2),
        createField(
            t('Map center (latitude, longitude)'),
            center ? formatCoordinates(center) : NO_VALUE
        )
    ];
}

/** The job's farm field as one row of labelled values, or null without one. */
function describeFarmField(job, units) {
    const totals = getFieldTotals(job.field, job);
    const formatAreas = areaM2 => formatInBothUnits(formatArea, areaM2, units);
    if (!totals) {
        return null;
    }
    const fields = [
        createField(
            t('Field'),
            joinTexts([job.field.name, formatFsaNumbers(job.field)], ' · '),
            2
        ),
        createField(t('Field area'), formatAreas(totals.fieldM2))
    ];
    return job.enteredWork
        ? fields
        : [
              ...fields,
              createField(
                  t('Share covered'),
                  formatShare(totals.coveredShare),
                  0.6
              ),
              createField(
                  t('Outside, not counted'),
                  formatAreas(totals.outsideM2)
              )
          ];
}

function describeDays(days, units, isEntered) {
    return {
        title: t('Dates and times'),
        columns: createColumns({
            Date: 70,
            Start: 46,
            End: 58,
            'Time zone': 56,
            ...(isEntered
                ? {Duration: 42, 'Area entered': 198}
                : {Recorded: 42, 'Area covered': 104, Overlap: 94})
        }),
        rows: days.map(day => [
            formatDate(day.startedAt, day.utcOffsetMinutes),
            formatTime(day.startedAt, day.utcOffsetMinutes),
            formatEndTime(day),
            formatUtcOffset(day.utcOffsetMinutes),
            formatDuration(day.durationS),
            formatInBothUnits(formatArea, day.areaM2, units),
            ...(isEntered
                ? []
                : [formatInBothUnits(formatArea, day.overlapM2, units)])
        ])
    };
}

function describeTotal(total) {
    const largerTotal = formatLargerTotal(total);
    return joinTexts(
        [formatTotal(total), largerTotal && `(${largerTotal})`],
        '\n'
    );
}

/** The cells of the rate and the total: used beside calculated, with a `productUsage`. */
function describeAmounts({rate, rateUnit}, total, productUsage) {
    const rateText = formatRate(rate, rateUnit);
    if (!productUsage) {
        return [rateText, describeTotal(total)];
    }
    const actualRate = formatActualRate({
        rate: productUsage.actualRate,
        rateUnit
    });
    return [
        `${rateText}\n${t('Actual {{rate}}', {rate: actualRate})}`,
        `${t('Used {{total}}', {total: describeTotal(total)})}\n${t(
            'Calculated {{total}}',
            {total: formatTotal(productUsage.calculated)}
        )}`
    ];
}

function describeProducts(products, {productTotals, usage}) {
    const columns = createColumns({
        Product: 108,
        'Registration number': 80,
        'Active ingredient': 94,
        ...(usage
            ? {Rate: 104, 'Total (calculated, unless used)': 128}
            : {Rate: 70, 'Total (calculated)': 74}),
        'Restricted entry': 64
    });
    const rows = products.map((product, index) => [
        product.name,
        product.registrationNumber,
        product.activeIngredient,
        ...describeAmounts(
            product,
            productTotals[index],
            usage?.products[index]
        ),
        formatHours(product.reentryHours)
    ]);
    const blankRows = Array(BLANK_PRODUCT_ROW_COUNT).fill(
        columns.map(() => null)
    );
    return {
        title: t('Products'),
        columns,
        rows: rows.length > 0 ? rows : blankRows
    };
}

function describeWeather(readings, units) {
    const rows = readings.map(reading => [
        t(WEATHER_PHASE_LABELS[reading.phase]),
        formatZonedTime(reading.observedAt, reading.utcOffsetMinutes),
        formatInBothUnits(formatWindSpeed, reading.windMph, units),
        reading.windDir,
        formatInBothUnits(formatTemperature, reading.tempF, units),
        t(WEATHER_SOURCE_LABELS[reading.source])
    ]);
    const listBlankRows = phase =>
        readings.some(reading => reading.phase === phase)
            ? []
            : [[t(WEATHER_PHASE_LABELS[phase]), null, null, null, null, null]];
    return {
        title: t('Weather'),
        columns: createColumns({
            Reading: 34,
            Time: 164,
            'Wind speed': 100,
            'Wind from': 42,
            Temperature: 82,
            Source: 48
        }),
        rows: [...listBlankRows('start'), ...rows, ...listBlankRows('end')]
    };
}

/** `center` is the middle of the coverage, or null. */
export function describeRecord({job, passes}, {center, clock, units}) {
    const summary = summarizeJob(job, passes);
    return {
        heading: joinTexts(
            [
                t('Application record'),
                job.status !== 'finished' && t('job not finished'),
                job.enteredWork && t('entered by hand, not measured')
            ],
            ' · '
        ),
        title: job.name,
        hasMap: !job.enteredWork,
        figures: describeFigures(job, center, units),
        farmField: describeFarmField(job, units),
        siteFields: [
            // A row cannot continue on the next page, so its line count is kept low.
            createField(
                t('Customer name and address'),
                job.customer?.replace(/,?\s*\n\s*/g, ', ') ?? null,
                2
            ),
            createField(t('Crop or site'), job.crop),
            createField(t('Target pest'), job.targetPest)
        ],
        days: describeDays(summary.days, units, Boolean(job.enteredWork)),
        products: describeProducts(job.products, summary),
        loadTables: describeLoads(job, summary),
        applicationFields: [
            createField(
                t('Re-entry allowed from'),
                formatReentryTime(summary, clock),
                2
            ),
            createField(
                t('Spray volume'),
                formatRate(job.sprayVolume, job.sprayVolumeUnit)
            ),
            createField(t('Equipment'), formatEquipment(job), 2)
        ],
        shutoffFields: formatShutoff(job) && [
            createField(t('Automatic shut-off'), formatShutoff(job))
        ],
        reentryNote:
            summary.reentryAt &&
            t('Re-entry: {{note}}', {note: formatReentryNote(job)}),
        weather: describeWeather(job.weatherReadings, units),
        notes: job.notes,
        signatureFields: [
            createField(t('Applicator'), job.operator, 3),
            createField(t('License number'), job.licenseNumber, 2),
            createField(t('Signature'), null, 4),
            createField(t('Date signed'), null, 2)
        ]
    };
}
