import {
    expectArea,
    generateStrip,
    getLiveTotals,
    launchFinished,
    relaunchTestServices,
    STRIP_AREA_M2,
    STRIP_FIX_COUNT,
    STRIP_LENGTH_M,
    pickTotals
} from '../support/recordingServices';

const MIDDLE_INDEX = 26;

async function launchWithTwoPasses(secondDrive = generateStrip(1)) {
    const services = await launchFinished([generateStrip(0), secondDrive]);
    const [first, second] = await services.passes.listPasses(services.jobId);
    return {...services, first, second};
}

test('each pass carries what it added to the job', async () => {
    const {first, second} = await launchWithTwoPasses(generateStrip(1, {x: 5}));

    expectArea(first.areaM2, STRIP_AREA_M2);
    expectArea(second.areaM2, STRIP_AREA_M2 / 2);
    expectArea(second.overlapM2, STRIP_AREA_M2 / 2);
});

test('an excluded pass leaves the totals', async () => {
    const {jobs, passes, jobId, first, second} = await launchWithTwoPasses();

    await passes.excludePass(jobId, second.id, true);

    expect(await jobs.getJob(jobId)).toMatchObject({
        areaM2: first.areaM2,
        distanceM: first.distanceM,
        durationS: first.durationS,
        pointCount: first.pointCount
    });
});

test('an excluded pass keeps its points, distance and duration', async () => {
    const {passes, jobId, second} = await launchWithTwoPasses();

    await passes.excludePass(jobId, second.id, true);

    expect((await passes.listPasses(jobId))[1]).toEqual({
        ...second,
        isExcluded: true,
        areaM2: 0,
        overlapM2: 0
    });
    expect(await passes.readPassPoints(second.id)).toHaveLength(
        STRIP_FIX_COUNT
    );
});

test('a trimmed pass counts up to its trim', async () => {
    const {jobs, passes, jobId, first} = await launchWithTwoPasses();

    await passes.trimPass(jobId, first.id, MIDDLE_INDEX);

    const [pass] = await passes.listPasses(jobId);
    expect(pass).toMatchObject({
        durationS: 25,
        trimmedAt: '2026-05-05T15:00:25.000Z',
        endedAt: first.endedAt
    });
    expect(pass.distanceM).toBeCloseTo(STRIP_LENGTH_M / 2, 1);
    expectArea((await jobs.getJob(jobId)).areaM2, 1.5 * STRIP_AREA_M2);
});

test.each([
    ['excludePass', true, false],
    ['trimPass', MIDDLE_INDEX, null]
])('undoing %s restores the job', async (command, value, undoValue) => {
    const {jobs, passes, jobId, first} = await launchWithTwoPasses();
    const record = await jobs.readJobRecord(jobId);

    await passes[command](jobId, first.id, value);
    await passes[command](jobId, first.id, undoValue);

    expect(await jobs.readJobRecord(jobId)).toEqual({
        ...record,
        job: {...record.job, revision: record.job.revision + 2}
    });
});

test('a double tap on Exclude is one revision', async () => {
    const {jobs, passes, jobId, first} = await launchWithTwoPasses();
    const {revision} = await jobs.getJob(jobId);
    const excludeFirstPass = () => passes.excludePass(jobId, first.id, true);

    await Promise.all([excludeFirstPass(), excludeFirstPass()]);

    expect((await jobs.getJob(jobId)).revision).toBe(revision + 1);
});

test('excluding every pass leaves no totals, thumbnail or resume point', async () => {
    const {jobs, passes, recorder, jobId, first, second} =
        await launchWithTwoPasses();

    await passes.excludePass(jobId, first.id, true);
    await passes.excludePass(jobId, second.id, true);

    const job = await jobs.getJob(jobId);
    expect(Object.values(pickTotals(job))).toEqual([0, 0, 0, 0, 0, 0]);
    expect(job.thumbnailPath).toBeNull();
    expect(recorder.getState().resumePointByJobId[jobId]).toBeNull();
});

test('the live totals follow an edit while the job records', async () => {
    const services = await launchWithTwoPasses();
    const {passes, recorder, jobId, first} = services;
    const fixes = generateStrip(2);
    await recorder.start(jobId);
    await services.drive(fixes.splice(0, 20));

    await passes.excludePass(jobId, first.id, true);
    await services.drive(fixes);

    expectArea(getLiveTotals(services, jobId).areaM2, 2 * STRIP_AREA_M2);
});

test('the resume point moves to the trim and survives a relaunch', async () => {
    const services = await launchWithTwoPasses();
    const {jobId, second} = services;
    await services.passes.trimPass(jobId, second.id, MIDDLE_INDEX);

    const {recorder, passes} = await relaunchTestServices(services);
    await recorder.openJob(jobId);

    const {lat, lon} = (await passes.readPassPoints(second.id))[
        MIDDLE_INDEX - 1
    ];
    expect(recorder.getState().resumePointByJobId[jobId]).toMatchObject({
        lat,
        lon
    });
});

test('the pass being recorded cannot be edited', async () => {
    const {passes, recorder, jobId} = await launchWithTwoPasses();
    await recorder.start(jobId);
    const [, , openPass] = await passes.listPasses(jobId);

    await expect(
        passes.excludePass(jobId, openPass.id, true)
    ).rejects.toMatchObject({code: 'passIsRecording'});
});

test("another job's pass cannot be edited", async () => {
    const {passes, first} = await launchWithTwoPasses();

    await expect(
        passes.excludePass('other', first.id, true)
    ).rejects.toMatchObject({code: 'passNotFound'});
});

test.each([-1, 1.5, NaN])('trimIndex %p is refused', async trimIndex => {
    const {passes, jobId, first} = await launchWithTwoPasses();

    await expect(
        passes.trimPass(jobId, first.id, trimIndex)
    ).rejects.toMatchObject({code: 'invalidTrimIndex'});
});
