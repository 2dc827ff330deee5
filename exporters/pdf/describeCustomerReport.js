// The text of the customer report's summary.
import {t} from 'i18next';

import {formatArea, formatNumber} from '../../utils/format';
import {getCustomerName} from '../../utils/getCustomerName';
import {getAppliedAreaM2} from '../../utils/record/amounts';
import {
    formatLargerTotal,
    formatTotal,
    joinTexts
} from '../../utils/record/formatRecord';
import {sumProductAmounts} from '../../utils/record/productTotals';
import {getCustomerKey} from '../../utils/record/reportFilters';
import {compareNames, getNameKey} from '../../utils/search';
import {sumNumbers} from '../../utils/sumNumbers';
import {formatDate} from '../../utils/time';
import {createField, formatCoordinates, NO_VALUE} from './describeRecord';

const createColumn = (label, weight) => ({label, weight});
const createNumberColumn = (label, weight) => ({
    label,
    weight,
    isNumeric: true
});

const listDistinct = values => [...new Set(values)];
const sumCoveredM2 = seasonJobs =>
    sumNumbers(seasonJobs.map(({period}) => period.areaM2));
const sumAppliedM2 = seasonJobs =>
    sumNumbers(seasonJobs.map(({period}) => getAppliedAreaM2(period)));

const formatCovered = (seasonJobs, units) =>
    seasonJobs.every(({job}) => job.hasCoverageFailed)
        ? t('Not calculated')
        : formatArea(sumCoveredM2(seasonJobs), units);

function formatDates(firstDate, lastDate) {
    const [from, to] = [firstDate, lastDate].map(date => formatDate(date, 0));
    return from === to ? from : t('{{from}} to {{to}}', {from, to});
}

/** The jobs of each field, by name. Jobs without a field are grouped by their own name, and come last. */
function groupByField(seasonJobs) {
    const jobsByKey = new Map();
    for (const seasonJob of seasonJobs) {
        const {job} = seasonJob;
        const key =
            job.fieldId ?? `${getCustomerKey(job)}\n${getNameKey(job.name)}`;
        jobsByKey.set(key, [...(jobsByKey.get(key) ?? []), seasonJob]);
    }
    return [...jobsByKey.values()]
        .map(fieldJobs => {
            const {job, center} = fieldJobs.at(-1);
            return {
                job,
                center,
                field: job.field,
                name: (job.field ?? job).name,
                fieldJobs
            };
        })
        .sort((a, b) => !a.field - !b.field || compareNames(a.name, b.name));
}

/** "1234 / 5678 / 1" */
function formatFsaCell({fsaFarmNumber, fsaTractNumber, fsaFieldNumber}) {
    const numbers = [fsaFarmNumber, fsaTractNumber, fsaFieldNumber];
    return numbers.some(Boolean)
        ? numbers.map(number => number ?? NO_VALUE).join(' / ')
        : NO_VALUE;
}

/** The other names that a renamed field has in its records. */
function describeEarlierNames(fieldJobs, name) {
    const names = joinTexts(
        listDistinct(fieldJobs.map(({job}) => job.field?.recordedName)).filter(
            recordedName => recordedName !== name
        ),
        ', '
    );
    return names && t('Earlier name: {{names}}', {names});
}

function describeFields(groups, {units, hasSeveralCustomers}) {
    const seasonJobs = groups.flatMap(group => group.fieldJobs);
    const fieldM2 = sumNumbers(groups.map(({field}) => field?.areaM2 ?? 0));
    return {
        title: t('Fields'),
        columns: [
            createColumn(t('Field'), 166),
            createColumn(t('FSA farm / tract / field'), 96),
            createColumn(t('Latitude, longitude'), 96),
            createNumberColumn(t('Field area'), 56),
            createNumberColumn(t('Jobs'), 24),
            createNumberColumn(t('Area covered'), 60)
        ],
        rows: groups.map(({job, center, field, name, fieldJobs}) => [
            joinTexts(
                [
                    field ? name : t('{{name}} (no field)', {name}),
                    describeEarlierNames(fieldJobs, name),
                    hasSeveralCustomers && getCustomerName(job)
                ],
                '\n'
            ),
            formatFsaCell(field ?? {}),
            center ? formatCoordinates(center) : NO_VALUE,
            field ? formatArea(field.areaM2, units) : NO_VALUE,
            formatNumber(fieldJobs.length),
            formatCovered(fieldJobs, units)
        ]),
        totalRow: [
            t('Total'),
            '',
            '',
            fieldM2 > 0 ? formatArea(fieldM2, units) : NO_VALUE,
            formatNumber(seasonJobs.length),
            formatCovered(seasonJobs, units)
        ]
    };
}

function describeAmount(total) {
    if (total.unit === null) {
        return t('No rate entered');
    }
    const largerTotal = formatLargerTotal(total);
    return joinTexts(
        [formatTotal(total), largerTotal && `(${largerTotal})`],
        ' '
    );
}

function describeSource({unit, items}) {
    const sources = listDistinct(items.map(item => item.isUsed));
    if (unit === null) {
        return NO_VALUE;
    }
    if (sources.length > 1) {
        return t('Used and calculated');
    }
    return sources[0] ? t('Used') : t('Calculated');
}

/** Null when no job has a product. */
function describeProducts(seasonJobs, units) {
    const amounts = seasonJobs
        .filter(({job}) => !job.hasCoverageFailed)
        .flatMap(seasonJob =>
            seasonJob.job.products.map((product, index) => ({
                ...product,
                ...(seasonJob.productTotals[index] ?? {amount: 0, unit: null}),
                seasonJob
            }))
        );
    const rows = sumProductAmounts(amounts, units).map(total => {
        const {name, items} = total;
        const productJobs = listDistinct(items.map(item => item.seasonJob));
        return [
            name ?? t('Unnamed product'),
            joinTexts(
                listDistinct(items.map(item => item.registrationNumber)),
                ', '
            ) ?? NO_VALUE,
            String(productJobs.length),
            formatArea(sumAppliedM2(productJobs), units),
            describeAmount(total),
            describeSource(total)
        ];
    });
    const columns = [
        createColumn(t('Product'), 140),
        createColumn(t('Registration number'), 84),
        createNumberColumn(t('Jobs'), 24),
        createNumberColumn(t('Applied area'), 60),
        createNumberColumn(t('Total'), 116),
        createColumn(t('Source'), 58)
    ];
    return rows.length > 0 ? {title: t('Product totals'), columns, rows} : null;
}

const describeJobs = (seasonJobs, units) => ({
    title: t('Jobs'),
    columns: [
        createColumn(t('Record'), 28),
        createColumn(t('Date'), 64),
        createColumn(t('Job'), 124),
        createColumn(t('Products'), 160),
        createNumberColumn(t('Area covered'), 60),
        createColumn(t('Source'), 56)
    ],
    rows: seasonJobs.map(({job, days, period, isWholeJob, recordNumber}) => [
        recordNumber ? String(recordNumber) : NO_VALUE,
        formatDates(days[0].date, days.at(-1).date),
        joinTexts(
            [job.name, job.field?.name !== job.name && job.field?.name],
            '\n'
        ),
        joinTexts(
            job.products.map(product => product.name),
            '; '
        ) ?? NO_VALUE,
        formatCovered([{job, period}], units),
        joinTexts(
            [
                job.enteredWork ? t('Entered') : t('Measured'),
                !isWholeJob && t('Part of a job'),
                job.status !== 'finished' && t('Not finished')
            ],
            '\n'
        )
    ])
});

function listNotes(seasonJobs, units) {
    const enteredJobs = seasonJobs.filter(({job}) => job.enteredWork);
    return [
        t(
            'Area covered counts ground once for each job. Applied area adds the overlap. A calculated total is the rate times the applied area.'
        ),
        seasonJobs.some(({productTotals}) =>
            productTotals.some(total => total?.isUsed)
        ) && t('A used total comes from the amount that the operator entered.'),
        enteredJobs.length > 0 &&
            t(
                'Of the area covered, {{area}} was entered by hand, not measured.',
                {
                    area: formatArea(sumCoveredM2(enteredJobs), units)
                }
            ),
        seasonJobs.some(({isWholeJob}) => !isWholeJob) &&
            t(
                'For part of a job, the summary counts the days within these dates, and the record shows the whole job.'
            ),
        seasonJobs.some(({job}) => job.hasCoverageFailed) &&
            t(
                'A job whose area is not calculated has no record here, and is missing from the areas and product totals.'
            )
    ].filter(Boolean);
}

/** Each of `seasonJobs` also has its `recordNumber`, or null without a record. */
export function describeCustomerReport(seasonJobs, {from, to, units, fieldId}) {
    const {job: lastJob} = seasonJobs.at(-1);
    const hasSeveralCustomers =
        listDistinct(seasonJobs.map(({job}) => getCustomerKey(job))).length > 1;
    const groups = groupByField(seasonJobs);
    // The latest job may have the name without the address.
    const address = hasSeveralCustomers
        ? null
        : seasonJobs
              .findLast(({job}) => job.customer?.includes('\n'))
              ?.job.customer.split('\n')
              .slice(1)
              .map(line => line.trim());
    return {
        heading: t('Customer report'),
        title:
            joinTexts(
                [
                    !hasSeveralCustomers && getCustomerName(lastJob),
                    fieldId && lastJob.field.name
                ],
                ' · '
            ) ?? t('All jobs'),
        subtitle: joinTexts(
            [address && joinTexts(address, ', '), formatDates(from, to)],
            '\n'
        ),
        figures: [
            createField(t('Jobs'), formatNumber(seasonJobs.length)),
            createField(
                t('Fields'),
                formatNumber(groups.filter(group => group.field).length)
            ),
            createField(t('Area covered'), formatCovered(seasonJobs, units)),
            createField(
                t('Applied area'),
                formatArea(sumAppliedM2(seasonJobs), units)
            )
        ],
        notes: listNotes(seasonJobs, units).join(' '),
        tables: [
            describeProducts(seasonJobs, units),
            describeFields(groups, {units, hasSeveralCustomers}),
            describeJobs(seasonJobs, units)
        ].filter(Boolean)
    };
}
