import {calculateLevel, getTank} from '../../utils/record/tank';
import {createTestApplication} from '../support/createTestApplication';
import {readPdfPages} from '../support/readPdfPages';
import {recordJob} from '../support/recordJob';
import {recordTankJob, SPRAYER_DETAILS} from '../support/tank';
import {verifyAfterEachWrite} from '../support/verifyAfterEachWrite';

describe('the PDF', () => {
    let text;

    beforeAll(async () => {
        const application = await createTestApplication();
        const {id} = await recordTankJob(application);
        const path = await application.services.exports.exportJob(id, 'pdf');
        const {files} = application.adapters;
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
