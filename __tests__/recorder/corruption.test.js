import {
    expectArea,
    generateStrip,
    getLiveTotals,
    launchFinished,
    launchRecording,
    relaunchTestServices,
    suppressErrorLog
} from '../support/recordingServices';

beforeEach(() => {
    suppressErrorLog();
});

async function relaunchCorrupted(sql) {
    const original = await launchFinished([generateStrip(0), generateStrip(1)]);
    const record = await original.jobs.readJobSnapshot(original.jobId);
    await original.database.execute(sql);
    return {
        ...(await relaunchTestServices(original)),
        jobId: original.jobId,
        record
    };
}

test.each(['[[', '{}', '[[[["x",1]]]]'])(
    'an outline with the cached layer %s is rebuilt',
    async text => {
        const {coverage, jobId, record} = await relaunchCorrupted(
            `UPDATE outlines SET covered = '${text}'`
        );

        expect(await coverage.getOutline(jobId)).toEqual(record.outline);
    }
);

test.each([
    `UPDATE coverage_records SET value = 'x' WHERE rowid = (SELECT max(rowid) FROM coverage_records)`,
    'DELETE FROM coverage_records WHERE rowid = (SELECT min(rowid) FROM coverage_records)',
    'DELETE FROM coverage_records',
    `UPDATE checkpoints SET state = 'x'`,
    `UPDATE checkpoints SET state = '{}'`
])('the job opens with its totals after %s', async sql => {
    const services = await relaunchCorrupted(sql);

    await services.coverage.openJob(services.jobId);

    expect(services.record.job).toMatchObject(
        getLiveTotals(services, services.jobId)
    );
});

test('a checkpoint of an older format is rebuilt without a logged error', async () => {
    const errorLog = suppressErrorLog().mockClear();
    const services = await relaunchCorrupted(
        `UPDATE coverage_records SET value = '{"version":1,"widthM":10,"checksum":0}' WHERE key = 'manifest'`
    );

    await services.coverage.openJob(services.jobId);

    expect(services.record.job).toMatchObject(
        getLiveTotals(services, services.jobId)
    );
    expect(errorLog).not.toHaveBeenCalled();
});

test.each([`lat = 'x'`, 'lon = 999', 't = 1e300'])(
    'a point row with %s is skipped',
    async assignment => {
        const {jobs, jobId, record} = await relaunchCorrupted(
            `UPDATE points SET ${assignment} WHERE pass_key = 1 AND point_index = 20`
        );

        const {passes} = await jobs.readJobSnapshot(jobId);

        expect(passes[0].points).toEqual(
            record.passes[0].points.filter((_, index) => index !== 20)
        );
    }
);

test('a corrupt first point does not join its pass to the previous one', async () => {
    const {jobs, jobId} = await relaunchCorrupted(
        `UPDATE points SET lat = 'x' WHERE pass_key = 2 AND point_index = 0`
    );

    const job = await jobs.updateJob(jobId, {widthM: 20});

    expectArea(job.areaM2, 20 * (200 + 196));
});

test('corrupt products do not hide the job from the list', async () => {
    const {jobs, jobId} = await relaunchCorrupted(
        `UPDATE jobs SET products = '[{'`
    );

    expect(await jobs.listJobs()).toMatchObject([{id: jobId, products: []}]);
});

test('a width edit during an outline build is not taken for corruption', async () => {
    const {jobs, coverage, deliverFixes, jobId} = await launchRecording();
    await deliverFixes(generateStrip());

    for (let delayCount = 0; delayCount < 10; delayCount += 1) {
        const edit = jobs.updateJob(jobId, {widthM: 11 + delayCount});
        // Each statement lets the edit advance by one of its own.
        for (let count = 0; count < delayCount; count += 1) {
            await jobs.getJob(jobId);
        }
        await Promise.all([edit, coverage.getOutline(jobId)]);
    }

    expect(console.warn).not.toHaveBeenCalled();
});

test('opening a finished job without a checkpoint keeps its stored totals', async () => {
    const {coverage, jobs, database, jobId} = await relaunchCorrupted(
        'DELETE FROM checkpoints'
    );
    await database.execute('UPDATE jobs SET area_m2 = 1234');

    await coverage.openJob(jobId);

    expect((await jobs.getJob(jobId)).areaM2).toBe(1234);
});
