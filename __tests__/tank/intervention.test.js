import {summarizeUsage} from '../../utils/record/usage';
import {
    createJobId,
    generateStrip,
    recordPasses
} from '../support/recordingServices';
import {SPRAYER_DETAILS} from '../support/tank';
import {launchTankJob} from '../support/tankJob';

const implementId = '00000000-0000-4000-8000-000000000001';

let services, jobId, tank, getJob, getLevel, logLoad, otherJobId, stripCount;

const getTime = () => services.adapters.clock.getTime();
const advanceClock = () => services.adapters.clock.setTime(getTime() + 60000);

/** Records `count` strips of 20 L, each in the minute after the clock's time. */
async function recordStrips(id, count = 1) {
    for (let index = 0; index < count; index += 1) {
        advanceClock();
        const fixes = generateStrip(stripCount++, {startTime: getTime()});
        await recordPasses(services, id, [fixes]);
        advanceClock();
    }
}

const createOtherJob = details =>
    createJobId(services, {
        ...SPRAYER_DETAILS,
        name: 'Creek',
        implementId,
        ...details
    });

async function finishWithLeft(amount) {
    await services.recorder.finishJob(jobId);
    await tank.setUsage(jobId, {kind: 'left', amount});
}

const getUsedAmount = async () =>
    summarizeUsage(await getJob(), await services.jobs.listPasses(jobId)).used
        .amount;

// The job loads 100 L, and is paused with 80 L left.
beforeEach(async () => {
    ({services, jobId, tank, getJob, getLevel, logLoad} =
        await launchTankJob());
    await services.jobs.updateJob(jobId, {implementId});
    stripCount = 0;
    otherJobId = await createOtherJob();
    await logLoad(100);
    await recordStrips(jobId);
});

test('a job of another implement does not intervene', async () => {
    await recordStrips(await createOtherJob({implementId: null}));

    expect(await tank.findIntervention(jobId)).toBeNull();
});

test("work dated after the phone's clock does not intervene", async () => {
    const fixes = generateStrip(1, {startTime: getTime() + 3600000});

    await recordPasses(services, otherJobId, [fixes]);

    expect(await tank.findIntervention(jobId)).toBeNull();
});

test('a draft that is only loaded intervenes', async () => {
    await tank.logLoad(otherJobId, {amount: 20});

    expect(await tank.findIntervention(jobId)).toEqual({
        jobName: 'Creek',
        hasResumed: false
    });
});

test("another job's load ends the warning of an empty tank", async () => {
    await recordStrips(jobId, 4);
    await tank.waitUntilIdle();
    expect(tank.getState().warning).not.toBeNull();

    await tank.logLoad(otherJobId, {amount: 100});
    await tank.waitUntilIdle();

    expect(tank.getState().warning).toBeNull();
});

test('a copy of the job does not intervene', async () => {
    const snapshot = await services.jobs.readJobSnapshot(jobId);

    await services.jobs.importJobSnapshot({
        ...snapshot,
        job: {...snapshot.job, id: services.adapters.createId()}
    });

    expect(await tank.findIntervention(jobId)).toBeNull();
});

test('what an earlier job left, entered later, does not intervene', async () => {
    await recordStrips(otherJobId);
    await services.recorder.finishJob(otherJobId);
    await tank.setLevel(jobId, 60);
    advanceClock();

    await tank.setUsage(otherJobId, {kind: 'left', amount: 60});

    expect(await tank.findIntervention(jobId)).toBeNull();
});

describe('after another job has taken 20 L', () => {
    beforeEach(() => recordStrips(otherJobId));

    test('a load is refused', async () => {
        await expect(logLoad(10)).rejects.toMatchObject({
            code: 'levelOutdated'
        });
    });

    test('the outdated level raises no warning', async () => {
        await recordStrips(jobId, 4);
        await tank.waitUntilIdle();

        expect(tank.getState().warning).toBeNull();
    });

    test('deleting that job restores the warning', async () => {
        await recordStrips(jobId, 4);
        await services.recorder.startRecording(jobId);
        await tank.waitUntilIdle();

        await services.jobs.deleteJob(otherJobId);
        await tank.waitUntilIdle();

        expect(tank.getState().warning).toMatchObject({kind: 'empty'});
    });

    test('the outdated level is no carryover for a third job', async () => {
        await recordStrips(jobId);

        expect(await tank.findCarryover(await createOtherJob())).toBeNull();
    });

    test('a confirmed level is current', async () => {
        await tank.setLevel(jobId, 60);

        expect([await tank.findIntervention(jobId), await getLevel()]).toEqual([
            null,
            60
        ]);
    });

    test('a level confirmed before Resume keeps the 20 L out of the amount used', async () => {
        await tank.setLevel(jobId, 60);
        await recordStrips(jobId);

        await finishWithLeft(38);

        expect(await getUsedAmount()).toBeCloseTo(42, 0);
    });

    test('a level confirmed after more work than was loaded counts that work', async () => {
        await recordStrips(jobId, 5);
        await tank.setLevel(jobId, 10);

        await finishWithLeft(10);

        expect(await getUsedAmount()).toBeCloseTo(120, 0);
    });

    test('what is left is refused after a Resume without a confirmed level', async () => {
        await recordStrips(jobId);

        await expect(finishWithLeft(40)).rejects.toMatchObject({
            code: 'levelOutdated'
        });
    });

    test('what was left before it gives the amount used', async () => {
        await finishWithLeft(78);

        expect(await getUsedAmount()).toBe(22);
    });

    test("what was left before it does not outdate the other job's level", async () => {
        await tank.setLevel(otherJobId, 60);
        advanceClock();

        await finishWithLeft(78);

        expect(await tank.findIntervention(otherJobId)).toBeNull();
    });
});
