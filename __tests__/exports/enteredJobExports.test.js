import {createTestApplication} from '../support/createTestApplication';
import {createStripField} from '../support/fieldJobs';
import {enterJob} from '../support/jobRecord';
import {readPdfPages} from '../support/readPdfPages';

test('the record of an entered job is marked, and shows nothing of a drive', async () => {
    const {services, adapters} = await createTestApplication();
    const enteredJob = await enterJob(services, {
        field: await createStripField(services)
    });

    const [page] = await readPdfPages(
        await adapters.files.readFile(
            await services.exports.exportJob(enteredJob.id, 'pdf')
        )
    );

    expect(page).toMatch(
        /entered by hand, not measured.*10:00 PM May 7, 2026, 1:30 AM/
    );
    expect(page).not.toMatch(/Overlap|Missed|Outside|GPS/);
});

test.each(['kml', 'gpx', 'geojson', 'csv', 'shapefile', 'isoxml'])(
    'an entered job has nothing recorded for %s',
    async format => {
        const {services} = await createTestApplication();
        const {id} = await enterJob(services);

        await expect(
            services.exports.exportJob(id, format)
        ).rejects.toMatchObject({code: 'nothingRecorded'});
    }
);
