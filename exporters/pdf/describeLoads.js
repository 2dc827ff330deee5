import {t} from 'i18next';

import {formatZonedTime} from '../../utils/record/formatRecord';
import {
    formatActualRate,
    formatAmount,
    formatContents,
    formatLoadAmount,
    formatUsageSource,
    listLoadTitles
} from '../../utils/record/formatTank';
import {getContents} from '../../utils/record/tank';

function describeUsage(job, usage) {
    return {
        title: t('Amount used'),
        columns: [
            {label: t('Contents'), weight: 120},
            {label: t('Used'), weight: 70},
            {label: t('Calculated'), weight: 70},
            {label: t('Actual rate'), weight: 70},
            {label: t('Source'), weight: 160}
        ],
        rows: [
            [
                formatContents(job, getContents(job, usage.used.unit)),
                formatAmount(usage.used),
                formatAmount(usage.calculated),
                formatActualRate(usage.actualRate),
                formatUsageSource(usage)
            ]
        ]
    };
}

function describeLoadList(loads) {
    const titles = listLoadTitles(loads);
    return {
        title: t('Loads'),
        columns: [
            {label: t('Load'), weight: 120},
            {label: t('Time'), weight: 210},
            {label: t('Amount added'), weight: 160}
        ],
        rows: loads.map((load, index) => [
            titles[index],
            formatZonedTime(load.loadedAt, load.utcOffsetMinutes),
            formatLoadAmount(load)
        ])
    };
}

/** The tables of the amount used and of the loads; a job has each only if it has their data. */
export const describeLoads = (job, {usage}) =>
    [
        usage && describeUsage(job, usage),
        job.loads.length > 0 && describeLoadList(job.loads)
    ].filter(Boolean);
