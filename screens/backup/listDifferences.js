import isEqual from 'fast-deep-equal';
import {t} from 'i18next';

import {JOB_DETAIL_MEMBERS, pickMembers} from '../../utils/entities';
import {formatArea, formatDistance} from '../../utils/format';
import {
    formatEquipment,
    formatHours,
    formatRate,
    formatWeather,
    formatZonedTime,
    joinTexts
} from '../../utils/record/formatRecord';

const describeProduct = product =>
    joinTexts(
        [
            product.name,
            formatRate(product.rate, product.rateUnit),
            product.registrationNumber,
            product.activeIngredient,
            product.reentryHours !== null && formatHours(product.reentryHours)
        ],
        ', '
    );

const describeReading = (reading, units) =>
    `${formatZonedTime(
        reading.observedAt,
        reading.utcOffsetMinutes
    )}: ${formatWeather(reading, units)}`;

const createTextRow = (label, member) => ({
    label,
    members: [member],
    describe: ({job}) => job[member]
});

// `members` are the details that a row accounts for.
const ROWS = [
    createTextRow('Name', 'name'),
    {
        label: 'Covered',
        describe: ({job}, units) => formatArea(job.areaM2, units)
    },
    {
        label: 'Distance',
        describe: ({job}, units) => formatDistance(job.distanceM, units)
    },
    {
        label: 'Passes counted',
        describe: ({passes}) =>
            t('{{counted}} of {{total}}', {
                counted: passes.filter(pass => !pass.isExcluded).length,
                total: passes.length
            })
    },
    {
        label: 'Implement',
        members: ['implementType', 'widthM', 'widthUnit'],
        describe: ({job}) => formatEquipment(job)
    },
    {
        label: 'Products',
        members: ['products'],
        describe: ({job}) => job.products.map(describeProduct).join('\n')
    },
    createTextRow('Crop', 'crop'),
    createTextRow('Target pest', 'targetPest'),
    {
        label: 'Spray volume',
        members: ['sprayVolume', 'sprayVolumeUnit'],
        describe: ({job}) => formatRate(job.sprayVolume, job.sprayVolumeUnit)
    },
    createTextRow('Customer', 'customer'),
    createTextRow('Operator', 'operator'),
    createTextRow('License number', 'licenseNumber'),
    {
        label: 'Weather',
        members: ['weatherReadings'],
        describe: ({job}, units) =>
            job.weatherReadings
                .map(reading => describeReading(reading, units))
                .join('\n')
    },
    createTextRow('Notes', 'notes')
];

/** Whether a detail differs that none of `listedRows` shows. */
function hasUnlistedDifference(listedRows, deviceJob, cloudJob) {
    const listedMembers = listedRows.flatMap(row => row.members ?? []);
    const device = pickMembers(deviceJob, JOB_DETAIL_MEMBERS);
    const cloud = pickMembers(cloudJob, JOB_DETAIL_MEMBERS);
    return Object.keys(JOB_DETAIL_MEMBERS).some(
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
    const rows = ROWS.map(({label, members, describe}) => ({
        label: t(label),
        members,
        deviceText: describe(device, units) || t('None'),
        cloudText: describe(cloud, units) || t('None')
    })).filter(row => row.deviceText !== row.cloudText);

    return {
        rows,
        hasOtherDifferences: hasUnlistedDifference(rows, device.job, cloud.job)
    };
}
