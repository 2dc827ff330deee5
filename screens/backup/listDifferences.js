import isEqual from 'fast-deep-equal';
import {t} from 'i18next';

import {
    JOB_DETAIL_MEMBERS,
    JOB_STATE_MEMBERS,
    pickMembers
} from '../../utils/entities';
import {formatArea, formatDistance} from '../../utils/format';
import {getJobImplement} from '../../utils/implement';
import {listImplementDetails} from '../../utils/record/formatImplement';
import {
    formatEquipment,
    formatHours,
    formatRate,
    formatWeather,
    formatZonedTime,
    joinTexts
} from '../../utils/record/formatRecord';
import {formatAmount, formatLoadAmount} from '../../utils/record/formatTank';

const COMPARED_MEMBERS = {
    ...JOB_DETAIL_MEMBERS,
    field: JOB_STATE_MEMBERS.field,
    loads: JOB_STATE_MEMBERS.loads,
    usage: JOB_STATE_MEMBERS.usage,
    guidanceLine: JOB_STATE_MEMBERS.guidanceLine,
    guidance: {defaultValue: null}
};

const describeRate = product => formatRate(product.rate, product.rateUnit);

const PRODUCT_DETAILS = {
    '{{name}}: rate': describeRate,
    '{{name}}: registration number': product => product.registrationNumber,
    '{{name}}: active ingredient': product => product.activeIngredient,
    '{{name}}: restricted entry': ({reentryHours}) =>
        reentryHours !== null && formatHours(reentryHours)
};

/** One row for a product that was added, removed or replaced; otherwise one for each of its details. */
function createProductRows(deviceProducts, cloudProducts) {
    const count = Math.max(deviceProducts.length, cloudProducts.length);
    const createRows = (_, index) => {
        const createRow = (label, describeProduct) => ({
            label,
            members: ['products', 'mixId'],
            describeVersion: ({job}) =>
                job.products[index] && describeProduct(job.products[index])
        });
        const title = t('Product {{number}}', {number: index + 1});
        const name = deviceProducts[index]?.name;
        if (name !== cloudProducts[index]?.name) {
            return [
                createRow(title, product =>
                    joinTexts([product.name, describeRate(product)], '\n')
                )
            ];
        }
        return Object.entries(PRODUCT_DETAILS).map(([label, describeDetail]) =>
            createRow(t(label, {name: name ?? title}), describeDetail)
        );
    };
    return Array.from({length: count}, createRows).flat();
}

const describeReading = (reading, units) =>
    `${formatZonedTime(
        reading.observedAt,
        reading.utcOffsetMinutes
    )}: ${formatWeather(reading, units)}`;

const describeLoad = load =>
    `${formatZonedTime(
        load.loadedAt,
        load.utcOffsetMinutes
    )}: ${formatLoadAmount(load)}`;

const createTextRow = (label, member) => ({
    label,
    members: [member],
    describeVersion: ({job}) => job[member]
});

// `members` are the details that a row accounts for.
const ROWS = [
    createTextRow('Name', 'name'),
    {
        label: 'Field',
        members: ['field'],
        describeVersion: ({job: {field}}, units) =>
            field && `${field.name}\n${formatArea(field.areaM2, units)}`
    },
    {
        label: 'Covered',
        describeVersion: ({job}, units) => formatArea(job.areaM2, units)
    },
    {
        label: 'Entered by hand',
        members: ['enteredWork'],
        describeVersion: ({job: {enteredWork: work}}, units) =>
            work &&
            `${t('{{from}} to {{to}}', {
                from: formatZonedTime(work.startedAt, work.utcOffsetMinutes),
                to: formatZonedTime(work.endedAt, work.utcOffsetMinutes)
            })}\n${formatArea(work.areaM2, units)}`
    },
    {
        label: 'Distance',
        describeVersion: ({job}, units) =>
            !job.enteredWork && formatDistance(job.distanceM, units)
    },
    {
        label: 'Passes counted',
        describeVersion: ({passes}) =>
            t('{{counted}} of {{total}}', {
                counted: passes.filter(pass => !pass.isExcluded).length,
                total: passes.length
            })
    },
    {
        label: 'Implement',
        members: ['implementType', 'widthM', 'widthUnit'],
        describeVersion: ({job}) => formatEquipment(job)
    },
    {
        label: 'Implement’s measurements',
        members: ['implement', 'implementId'],
        describeVersion: ({job}) =>
            job.implement &&
            listImplementDetails(getJobImplement(job))
                .filter(({value}) => value)
                .map(({label, value}) => `${label}: ${value}`)
                .join('\n')
    },
    {
        label: 'Off over covered ground',
        members: ['hasAutoShutoff', 'isShutoffAnswered'],
        describeVersion: ({job}) => {
            if (job.hasAutoShutoff) {
                return t('Yes');
            }
            return job.isShutoffAnswered ? t('No') : t('Not answered');
        }
    },
    {
        label: 'Guidance line',
        members: ['guidance'],
        describeVersion: ({job}) => job.guidance?.line.name
    },
    createTextRow('Crop', 'crop'),
    createTextRow('Target pest', 'targetPest'),
    {
        label: 'Spray volume',
        members: ['sprayVolume', 'sprayVolumeUnit'],
        describeVersion: ({job}) =>
            formatRate(job.sprayVolume, job.sprayVolumeUnit)
    },
    {
        label: 'Loads',
        members: ['loads'],
        describeVersion: ({job}) => job.loads?.map(describeLoad).join('\n')
    },
    {
        label: 'Amount used',
        members: ['usage'],
        describeVersion: ({job: {usage}}) =>
            usage &&
            t(usage.kind === 'left' ? '{{amount}} left' : '{{amount}} used', {
                amount: formatAmount(usage)
            })
    },
    createTextRow('Customer', 'customer'),
    createTextRow('Operator', 'operator'),
    createTextRow('License number', 'licenseNumber'),
    {
        label: 'Weather',
        members: ['weatherReadings'],
        describeVersion: ({job}, units) =>
            job.weatherReadings
                .map(reading => describeReading(reading, units))
                .join('\n')
    },
    createTextRow('Notes', 'notes')
];

/** Whether a detail differs that none of `listedRows` shows. */
function hasUnlistedDifference(listedRows, deviceJob, cloudJob) {
    const listedMembers = listedRows.flatMap(row => row.members ?? []);
    const device = pickMembers(deviceJob, COMPARED_MEMBERS);
    const cloud = pickMembers(cloudJob, COMPARED_MEMBERS);
    return Object.keys(COMPARED_MEMBERS).some(
        member =>
            !listedMembers.includes(member) &&
            !isEqual(device[member], cloud[member])
    );
}

/**
 * Compares two versions of a job, each `{job, passes}`.
 *
 * @returns `{rows, hasOtherDifferences}`, where a row is `{label, deviceText, cloudText}`
 */
export function listDifferences({device, cloud}, units) {
    const allRows = [
        ...ROWS.map(row => ({...row, label: t(row.label)})),
        ...createProductRows(device.job.products, cloud.job.products)
    ];
    const rows = allRows
        .map(({label, members, describeVersion}) => ({
            label,
            members,
            deviceText: describeVersion(device, units) || t('None'),
            cloudText: describeVersion(cloud, units) || t('None')
        }))
        .filter(row => row.deviceText !== row.cloudText);

    return {
        rows,
        hasOtherDifferences: hasUnlistedDifference(rows, device.job, cloud.job)
    };
}
