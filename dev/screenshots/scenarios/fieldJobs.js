import {
    callPreview,
    driveFixes,
    loadSampleJobs,
    navigate,
    pressButton,
    recordJob,
    setPermission
} from '../../browser';
import {generateFarmDrive} from '../../sampleJobs/farmDrive';
import {generateFields} from '../../sampleJobs/sampleFields';
import {FIELD_MARGIN_M, getFarmPosition} from '../../tiles/layout';

const toPosition = ([x, y]) => {
    const {lat, lon} = getFarmPosition({
        x: FIELD_MARGIN_M + x,
        y: FIELD_MARGIN_M + y
    });
    return [lon, lat];
};

/** The home parcel without one corner and a pond, so that the usual drive leaves it. */
const createBoundary = (cornerM = 140) => [
    [
        [
            [0, 0],
            [440, 0],
            [440, 440],
            [cornerM, 440],
            [0, 440 - cornerM]
        ],
        [
            [150, 110],
            [210, 100],
            [225, 160],
            [165, 180]
        ]
    ].map(ring => ring.map(toPosition))
];

const createField = page =>
    callPreview(page, 'services.fields.createField', {
        name: 'Home place',
        customer: 'Pine Farms',
        fsaFarmNumber: '1234',
        fsaTractNumber: '5678',
        fsaFieldNumber: '1',
        boundary: createBoundary()
    });

export async function recordFieldJob(page, options) {
    return recordJob(page, {
        field: await createField(page),
        details: {name: 'Burndown'},
        drive: {completedRatio: 0.7, skippedPassIndexes: [5], accuracyM: 1},
        ...options
    });
}

async function openJob(page, job) {
    await navigate(page, 'JobDetail', {jobId: job.id});
    await page.getByRole('button', {name: 'Edit'}).waitFor();
}

async function openNewJobInField(page) {
    await createField(page);
    await navigate(page, 'JobForm');
    await page.getByRole('button', {name: /^Field: /}).waitFor();
    await driveFixes(page, generateFarmDrive({}).slice(0, 10));
    await page.getByText('You are in this field').waitFor();
}

export default [
    {name: 'new-job', hasAllVariants: true, arrange: openNewJobInField},
    {
        name: 'new-job-without-location',
        async arrange(page) {
            await createField(page);
            await setPermission(page, {access: 'undetermined'});
            await navigate(page, 'JobForm');
            await page.getByText(/^Allow location to see/).waitFor();
        }
    },
    {
        name: 'new-job-with-paused-job',
        hasAllVariants: true,
        async arrange(page) {
            const {fieldId} = await recordFieldJob(page, {status: 'paused'});
            await navigate(page, 'JobForm', {fieldId});
            await page.getByText('Open the paused job here').waitFor();
        }
    },
    {
        name: 'choose-field',
        async arrange(page) {
            const fields = generateFields({count: 40}).filter(
                ({name}) => name !== 'Pivot 25'
            );
            await callPreview(page, 'services.fields.createFields', fields);
            await openNewJobInField(page);
            await pressButton(page, 'Field: Home place');
            await page.getByRole('radio', {name: 'No field'}).waitFor();
        }
    },
    {
        name: 'detail',
        hasAllVariants: true,
        arrange: async page => openJob(page, await recordFieldJob(page))
    },
    {
        name: 'not-started',
        arrange: async page =>
            openJob(page, await recordFieldJob(page, {passes: []}))
    },
    {
        name: 'boundary-changed',
        async arrange(page) {
            const job = await recordFieldJob(page);
            await callPreview(
                page,
                'services.fields.updateField',
                job.fieldId,
                {boundary: createBoundary(60)}
            );
            await openJob(page, job);
            await page
                .getByRole('button', {name: 'Use the new boundary'})
                .scrollIntoViewIfNeeded();
        }
    },
    {
        name: 'search-totals',
        async arrange(page) {
            await loadSampleJobs(page);
            await page
                .getByRole('textbox', {name: 'Search jobs'})
                .fill('farms');
            await page.getByText('Matching jobs').waitFor();
        }
    }
];
