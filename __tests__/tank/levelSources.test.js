import {calculateLevelWithoutOutside, getTank} from '../../utils/record/tank';
import {createStripField} from '../support/fieldJobs';
import {createJobId} from '../support/recordingServices';
import {createProduct, SPRAYER_DETAILS} from '../support/tank';
import {launchTankJob} from '../support/tankJob';

let services, jobId, tank, getJob, getLevel, logLoad, recordStrips;

beforeEach(async () => {
    ({services, jobId, tank, getJob, getLevel, logLoad, recordStrips} =
        await launchTankJob());
});

// Of the 20 L that a strip takes, 5 L fall outside the field.
describe('with paint outside the field', () => {
    const setField = async () =>
        services.jobs.updateJob(
            jobId,
            {},
            {field: await createStripField(services)}
        );

    async function recordAroundLoad() {
        await recordStrips(0);
        await logLoad(100);
        await recordStrips(1);
    }

    test('the level falls by all that was painted since the load', async () => {
        await setField();

        await recordAroundLoad();

        expect(await getLevel()).toBe(80);
    });

    test('choosing the field afterwards leaves the level', async () => {
        await recordAroundLoad();

        await setField();

        expect(await getLevel()).toBe(80);
    });

    test('the level without it omits only the part since the load', async () => {
        await setField();

        await recordAroundLoad();

        const job = await getJob();
        expect(
            calculateLevelWithoutOutside(getTank(job), job.tankLevel, job)
        ).toBeCloseTo(85, 0);
    });
});

describe("the previous job's carryover", () => {
    const implementId = '00000000-0000-4000-8000-000000000001';

    const findCarryover = async details =>
        tank.findCarryover(
            await createJobId(services, {
                ...SPRAYER_DETAILS,
                implementId,
                ...details
            })
        );

    beforeEach(async () => {
        await services.jobs.updateJob(jobId, {implementId});
        await logLoad(100);
        await recordStrips(0);
        await services.recorder.finishJob(jobId);
    });

    test('is its calculated level', async () => {
        expect(await findCarryover()).toEqual({
            amount: expect.closeTo(80, 0),
            unit: 'L',
            jobName: 'North field',
            isSameMix: true
        });
    });

    test.each([
        ['left', 70, 70],
        ['used', 25, 75]
    ])('follows the amount %s', async (kind, amount, expected) => {
        await tank.setUsage(jobId, {kind, amount});

        expect((await findCarryover()).amount).toBeCloseTo(expected);
    });

    test('is null after the tank was emptied', async () => {
        await tank.setUsage(jobId, {kind: 'left', amount: 0});

        expect(await findCarryover()).toBeNull();
    });

    test('is of another mix when a rate differs', async () => {
        const products = [createProduct(3, 'L/ha', 'Glyphosate')];

        expect((await findCarryover({products})).isSameMix).toBe(false);
    });

    test('is null for another implement', async () => {
        expect(await findCarryover({implementId: null})).toBeNull();
    });
});
