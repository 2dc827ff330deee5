import {
    countRows,
    createJobId,
    expectArea,
    generateStrip,
    launchTestServices,
    launchFinished,
    launchRecording,
    recordPasses,
    relaunchTestServices,
    STRIP_AREA_M2,
    STRIP_FIX_COUNT
} from '../support/recordingServices';
import {removeRange} from '../support/removeRange';

const LONG_STRIP = generateStrip(0, {lengthM: 6000});

async function createSnapshot(drives = [generateStrip(0), generateStrip(1)]) {
    const {jobs, jobId} = await launchFinished(drives);
    return jobs.readJobSnapshot(jobId);
}

test('a snapshot holds the points of excluded passes too', async () => {
    const {jobs, jobId} = await launchFinished([
        generateStrip(0),
        generateStrip(1)
    ]);
    const [pass] = await jobs.listPasses(jobId);
    await jobs.excludePass(jobId, pass.id, true);

    const snapshot = await jobs.readJobSnapshot(jobId);

    expect(snapshot.passes.map(({points}) => points.length)).toEqual([
        STRIP_FIX_COUNT,
        STRIP_FIX_COUNT
    ]);
    expect(snapshot.job.pointCount).toBe(STRIP_FIX_COUNT);
});

test('a snapshot is of one revision when the job changes during the read', async () => {
    const {jobs, coverage, jobId} = await launchFinished([LONG_STRIP]);
    const [pass] = await jobs.listPasses(jobId);
    let trim;
    const onProgress = () => {
        trim ??= removeRange(jobs, jobId, pass.id, 2);
    };

    const snapshot = await jobs.readJobSnapshot(jobId, {onProgress});
    await trim;

    const isTrimmed = snapshot.job.areaM2 < STRIP_AREA_M2;
    const trimmedOutline = JSON.stringify(await coverage.getOutline(jobId));
    expect(snapshot.passes[0].removedRanges.length > 0).toBe(isTrimmed);
    expect(JSON.stringify(snapshot.outline) === trimmedOutline).toBe(isTrimmed);
});

test('an imported job reads back as its original', async () => {
    const snapshot = await createSnapshot([LONG_STRIP, generateStrip(5)]);
    const {jobs} = await launchTestServices();

    await jobs.importJobSnapshot(snapshot);

    expect(await jobs.readJobSnapshot(snapshot.job.id)).toEqual({
        ...snapshot,
        job: {...snapshot.job, revision: 1}
    });
});

test('an imported job can be continued', async () => {
    const snapshot = await createSnapshot();
    const services = await launchTestServices();
    const {id} = await services.jobs.importJobSnapshot(snapshot);

    await recordPasses(services, id, [generateStrip(2)]);

    expectArea((await services.jobs.getJob(id)).areaM2, 3 * STRIP_AREA_M2);
});

test('an import does not overwrite a job unasked', async () => {
    const {jobs, jobId} = await launchFinished();

    await expect(
        jobs.importJobSnapshot(await jobs.readJobSnapshot(jobId))
    ).rejects.toMatchObject({code: 'jobExists'});
});

test('an import does not replace the recording job', async () => {
    const snapshot = await createSnapshot();
    const {jobs, jobId} = await launchRecording();

    await expect(
        jobs.importJobSnapshot(
            {...snapshot, job: {...snapshot.job, id: jobId}},
            {shouldReplace: true}
        )
    ).rejects.toMatchObject({code: 'jobIsRecording'});
});

test('a replaced job continues from the imported points', async () => {
    const services = await launchFinished();
    const {jobs, jobId} = services;
    const snapshot = await jobs.readJobSnapshot(jobId);
    await recordPasses(services, jobId, [generateStrip(1), generateStrip(2)]);

    await jobs.importJobSnapshot(snapshot, {shouldReplace: true});
    await recordPasses(services, jobId, [generateStrip(3)]);

    expectArea((await jobs.getJob(jobId)).areaM2, 2 * STRIP_AREA_M2);
});

test('a copy of a job gets its own pass ids', async () => {
    const {jobs, jobId} = await launchFinished();
    const snapshot = await jobs.readJobSnapshot(jobId);

    await jobs.importJobSnapshot({
        ...snapshot,
        job: {...snapshot.job, id: 'copy'}
    });

    const [copiedPass] = await jobs.listPasses('copy');
    expect(copiedPass.id).not.toBe(snapshot.passes[0].id);
});

test('a failed import leaves no points behind', async () => {
    const snapshot = await createSnapshot();
    const services = await launchTestServices();
    const inTransaction = () => Promise.reject(new Error('refused'));

    await expect(
        services.jobs.importJobSnapshot(snapshot, {inTransaction})
    ).rejects.toThrow('refused');
    expect(await countRows(services, 'points')).toBe(0);
});

test('process death after each write of an import leaves all or nothing', async () => {
    const snapshot = await createSnapshot();
    let isImported = false;
    for (let writeCount = 1; !isImported; writeCount++) {
        const original = await launchTestServices();
        await Promise.race([
            original.adapters.sqlDriver.killAfterWrites(writeCount),
            original.jobs.importJobSnapshot(snapshot)
        ]);

        const services = await relaunchTestServices(original);

        isImported = (await services.jobs.getJob(snapshot.job.id)) !== null;
        expect(await countRows(services, 'points')).toBe(
            isImported ? snapshot.job.pointCount : 0
        );
    }
});

test("a long import does not hold up another job's points", async () => {
    const snapshot = await createSnapshot([LONG_STRIP]);
    const services = await launchTestServices();
    const jobId = await createJobId(services);
    await services.recorder.startRecording(jobId);
    const fixes = generateStrip();
    let recordedPointCount;

    await services.jobs.importJobSnapshot(snapshot, {
        onProgress: () =>
            fixes.splice(0).forEach(services.adapters.geolocation.emitFix),
        async inTransaction(connection) {
            const rowCount = await countRows({database: connection}, 'points');
            recordedPointCount = rowCount - snapshot.job.pointCount;
        }
    });

    expect(recordedPointCount).toBe(STRIP_FIX_COUNT);
});
