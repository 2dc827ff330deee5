import {summarizeJob} from '../../utils/record/summarizeJob';
import {findUsageProblem} from '../../utils/record/usage';
import {launchTankJob} from '../support/tankJob';

let services, jobId, tank, getJob, getLevel, logLoad, recordStrips;

beforeEach(async () => {
    ({services, jobId, tank, getJob, getLevel, logLoad, recordStrips} =
        await launchTankJob());
});

async function finishWith(kind, amount) {
    await services.recorder.finishJob(jobId);
    await tank.setUsage(jobId, {kind, amount});
}

const readRecord = async () => [
    await getJob(),
    await services.jobs.listPasses(jobId)
];
const getSummary = async () => summarizeJob(...(await readRecord()));

describe('the amount used', () => {
    beforeEach(async () => {
        await logLoad(100);
        await recordStrips(0, 1);
    });

    test('is the loads less what is left', async () => {
        await finishWith('left', 56);

        expect((await getSummary()).usage).toMatchObject({
            used: {amount: 44, unit: 'L'},
            calculated: {amount: expect.closeTo(40, 0), unit: 'L'},
            actualRate: {rate: expect.closeTo(110, 0), rateUnit: 'L/ha'}
        });
    });

    test("gives each product's total", async () => {
        await finishWith('used', 50);

        expect((await getSummary()).productTotals).toEqual([
            {amount: expect.closeTo(1), unit: 'L'}
        ]);
    });

    test('follows a corrected load', async () => {
        await finishWith('left', 56);
        const [load] = (await getJob()).loads;

        await tank.saveLoad(jobId, {...load, amount: 95});

        expect((await getSummary()).usage.used.amount).toBe(39);
    });

    test('stays when the width is corrected', async () => {
        await finishWith('used', 44);

        await services.jobs.updateJob(jobId, {widthM: 20});

        expect((await getSummary()).usage.actualRate.rate).toBeCloseTo(55, 0);
    });

    test.each([
        ['continued', () => recordStrips(2)],
        [
            'contentsChanged',
            () => services.jobs.updateJob(jobId, {sprayVolume: null})
        ],
        [
            'loadsChanged',
            async () => tank.deleteLoad(jobId, (await getJob()).loads[0].id)
        ]
    ])('stops counting with the problem %s', async (expected, changeJob) => {
        await finishWith('left', 56);

        await changeJob();

        const record = await readRecord();
        expect([
            findUsageProblem(...record),
            summarizeJob(...record).usage
        ]).toEqual([expected, null]);
    });

    test('leaves the level at which Continue begins', async () => {
        await finishWith('left', 56);

        await recordStrips(2);

        expect(await getLevel()).toBe(36);
    });

    test('leaves out a carryover that was drained before Continue', async () => {
        await finishWith('left', 56);
        await tank.setLevel(jobId, 0);
        await logLoad(30);
        await recordStrips(2);

        await finishWith('left', 10);

        expect((await getSummary()).usage.used.amount).toBeCloseTo(64);
    });
});
