import {calculateLevel, getTank} from '../../utils/record/tank';
import {createTestApplication} from '../support/createTestApplication';
import {readPdfPages} from '../support/readPdfPages';
import {recordJob} from '../support/recordJob';
import {recordTankJob, SPRAYER_DETAILS} from '../support/tank';
import {verifyAfterEachWrite} from '../support/verifyAfterEachWrite';

async function exportTankJob(format) {
    const application = await createTestApplication();
    const {id} = await recordTankJob(application);
    const path = await application.services.exports.exportJob(id, format);
    return {files: application.adapters.files, path};
}

describe('the PDF', () => {
    let text;

    beforeAll(async () => {
        const {files, path} = await exportTankJob('pdf');
        text = (await readPdfPages(await files.readFile(path))).join(' ');
    });

    test.each([
        /2 L\/ha Actual 2.2 L\/ha Used 0.88 L Calculated 0.8 L/,
        /44 L 40 L 110 L\/ha 100 L loaded, less 56 L left over/,
        /In the tank at the start .+ 10 L Load 1 .+ 90 L/
    ])('reads %s', pattern => {
        expect(text).toMatch(pattern);
    });
});

test('GeoJSON keeps the used total apart from the calculated one', async () => {
    const {files, path} = await exportTankJob('geojson');

    expect(await files.readText(path)).toMatch(
        /"calculated_total": ?0.8,\s*"used_total": ?0.88/
    );
});

test('process death during a refill or a width edit leaves a level that agrees with the loads', () =>
    verifyAfterEachWrite({
        async arrange() {
            const application = await createTestApplication();
            const {id} = await recordJob(application, {
                ...SPRAYER_DETAILS,
                status: 'paused'
            });
            return {application, id};
        },
        async act({application: {services}, id}) {
            await services.tank.logLoad(id, {amount: 70});
            await services.jobs.updateJob(id, {widthM: 5});
        },
        async verify({application, id}) {
            const job = await application.services.jobs.getJob(id);
            expect(calculateLevel(getTank(job), job.tankLevel, job)).toBe(
                job.loads.at(-1)?.amount ?? null
            );
        }
    }));
