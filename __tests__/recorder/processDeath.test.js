import {
    createJobId,
    countRows,
    generateStrip,
    launchTestServices,
    launchFinished,
    launchRecording,
    pickTotals,
    rebuildFromPoints,
    relaunchTestServices
} from '../support/recordingServices';
import {createSqlDriver} from '../../dev/fakes/sqlDriver';
import {removeRange} from '../support/removeRange';

const SHORT_STRIPS = [
    generateStrip(0, {lengthM: 28}),
    generateStrip(1, {x: 5, lengthM: 28})
];

/**
 * Runs `runSequence` again and again, killing the process after its first
 * write, its second, and so on, and calls `verify` after each relaunch.
 */
async function forEachProcessDeath({prepare, runSequence, verify}) {
    const {adapters, jobId} = await prepare();
    const bytes = adapters.sqlDriver.exportBytes();
    let wasKilled = true;
    for (let writeCount = 1; wasKilled; writeCount++) {
        const sqlDriver = await createSqlDriver({bytes});
        const original = await launchTestServices({sqlDriver});
        const progress = {};
        wasKilled = await Promise.race([
            sqlDriver.killAfterWrites(writeCount).then(() => true),
            runSequence(original, jobId, progress).then(() => false)
        ]);
        await verify(await relaunchTestServices(original), jobId, progress);
    }
}

async function expectTotalsOfStoredPoints(services, jobId) {
    const job = await services.jobs.getJob(jobId);
    const passes = await services.jobs.listPasses(jobId);
    await services.recorder.waitUntilIdle();
    const rebuilt = await rebuildFromPoints(services, jobId);
    expect(pickTotals(job)).toEqual(pickTotals(rebuilt.job));
    expect(passes).toEqual(rebuilt.passes);
}

async function recordPauseAndFinish(services, jobId, progress) {
    Object.assign(progress, {pointCount: 0, statuses: ['draft', 'paused']});
    for (const fixes of SHORT_STRIPS) {
        await services.recorder.pauseRecording();
        await services.recorder.startRecording(jobId);
        progress.statuses = ['paused'];
        for (const fix of fixes) {
            await services.deliverFixes([fix]);
            progress.pointCount = await countRows(services, 'points');
        }
    }
    progress.statuses = ['paused', 'finished'];
    await services.recorder.finishJob(jobId);
    progress.statuses = ['finished'];
}

test('death after each write of record, pause and finish loses nothing', () =>
    forEachProcessDeath({
        async prepare() {
            const services = await launchTestServices();
            return {...services, jobId: await createJobId(services)};
        },
        runSequence: recordPauseAndFinish,
        async verify(services, jobId, {pointCount, statuses}) {
            const job = await services.jobs.getJob(jobId);
            expect(statuses).toContain(job.status);
            expect(job.pointCount).toBeGreaterThanOrEqual(pointCount);
            expect(job.pointCount).toBe(await countRows(services, 'points'));
            await expectTotalsOfStoredPoints(services, jobId);
        }
    }));

test('death after each write of an edit leaves totals that match it', () =>
    forEachProcessDeath({
        prepare: () => launchFinished(SHORT_STRIPS),
        async runSequence({jobs}, jobId) {
            await jobs.updateJob(jobId, {widthM: 20});
            const [pass] = await jobs.listPasses(jobId);
            await removeRange(jobs, jobId, pass.id, 4);
        },
        verify: expectTotalsOfStoredPoints
    }));

test('the relaunch names the recovered job', async () => {
    const original = await launchRecording();
    await original.deliverFixes(generateStrip());

    const {recorder} = await relaunchTestServices(original);

    expect(recorder.getState()).toMatchObject({
        recoveredJobId: original.jobId,
        recordingJobId: null
    });
});

test('the recovered pass ends at its last point', async () => {
    const original = await launchRecording();
    await original.deliverFixes(generateStrip());

    const {jobs, adapters} = await relaunchTestServices(original);

    expect(await jobs.listPasses(original.jobId)).toMatchObject([
        {endedAt: '2026-05-05T15:00:50.000Z'}
    ]);
    expect(adapters.geolocation.getWatchCount()).toBe(0);
});

test('the recovered job gets a thumbnail without being opened', async () => {
    const original = await launchRecording();
    await original.deliverFixes(generateStrip());

    const {jobs, recorder} = await relaunchTestServices(original);
    await recorder.waitUntilIdle();

    expect((await jobs.getJob(original.jobId)).thumbnailPath).toMatch(/^M/);
});
