import {
    callPreview,
    chooseOption,
    createJob,
    loadSampleFields,
    enterJob,
    navigate,
    pressButton,
    pressControl,
    recordJob
} from '../../browser';

async function openExportSheet(page, job) {
    await navigate(page, 'JobDetail', {jobId: job.id});
    await pressButton(page, 'Export');
}

async function openSeasonReport(page) {
    await enterJob(page);
    await pressButton(page, 'Menu');
    await pressButton(page, 'Season report');
}

async function openFieldsMenu(page) {
    await loadSampleFields(page);
    await pressControl(page.getByRole('tab', {name: 'Fields'}));
    await page.getByText('Home place').first().waitFor();
    await pressButton(page, 'Menu');
}

export default [
    {
        name: 'formats',
        hasAllVariants: true,
        arrange: async page => openExportSheet(page, await recordJob(page))
    },
    {
        name: 'nothing-recorded',
        arrange: async page => openExportSheet(page, await createJob(page))
    },
    {
        name: 'entered-by-hand',
        async arrange(page) {
            const job = await callPreview(page, 'services.jobs.createJob', {
                name: 'North quarter',
                widthM: 10,
                enteredWork: {
                    startedAt: '2026-05-05T15:00:00.000Z',
                    endedAt: '2026-05-05T17:00:00.000Z',
                    utcOffsetMinutes: -300,
                    areaM2: 320000
                }
            });
            await openExportSheet(page, job);
            await page.getByText('no track for the other formats').waitFor();
        }
    },
    {
        name: 'exporting',
        async arrange(page) {
            await openExportSheet(page, await recordJob(page));
            await page.evaluate(() => {
                window.swathline.adapters.files.appendFile = () =>
                    new Promise(() => {});
            });
            await pressButton(page, 'GPX');
        }
    },
    {
        name: 'storage-full',
        async arrange(page) {
            await openExportSheet(page, await recordJob(page));
            await callPreview(page, 'adapters.files.setFreeBytes', 0);
            await pressButton(page, 'Record (PDF)');
            await page.getByText('out of storage').waitFor();
        }
    },
    {
        name: 'field',
        hasAllVariants: true,
        async arrange(page) {
            const field = (await loadSampleFields(page))['Home place'];
            await navigate(page, 'Field', {fieldId: field.id});
            await pressButton(page, 'Export');
        }
    },
    {name: 'fields-menu', arrange: openFieldsMenu},
    {
        name: 'all-fields-storage-full',
        async arrange(page) {
            await openFieldsMenu(page);
            await pressButton(page, 'Export all fields');
            await callPreview(page, 'adapters.files.setFreeBytes', 0);
            await pressButton(page, 'Shapefile');
            await page.getByText('out of storage').waitFor();
        }
    },
    {name: 'season-report', hasAllVariants: true, arrange: openSeasonReport},
    {
        name: 'season-report-dates',
        hasAllVariants: true,
        async arrange(page) {
            await openSeasonReport(page);
            await chooseOption(page, 'Dates', 'Choose dates');
        }
    },
    {
        name: 'season-report-preparing',
        async arrange(page) {
            await openSeasonReport(page);
            await page.evaluate(() => {
                window.swathline.adapters.files.readFontFile = () =>
                    new Promise(() => {});
            });
            await pressControl(page.getByRole('radio', {name: 'Customer PDF'}));
            await pressButton(page, 'Export report');
        }
    },
    {
        name: 'season-report-no-jobs',
        async arrange(page) {
            await openSeasonReport(page);
            await chooseOption(page, 'Dates', 'Last year');
            await pressButton(page, 'Export report');
        }
    }
];
