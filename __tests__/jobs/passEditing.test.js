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
    const [first, second] = await services.jobs.listPasses(services.jobId);
    return {...services, first, second};
}

test('each pass carries what it added to the job', async () => {
    const {first, second} = await launchWithTwoPasses(generateStrip(1, {x: 5}));

    expectArea(first.areaM2, STRIP_AREA_M2);
    expectArea(second.areaM2, STRIP_AREA_M2 / 2);
    expectArea(second.overlapM2, STRIP_AREA_M2 / 2);
});

test('an excluded pass leaves the totals', async () => {
    const {jobs, jobId, first, second} = await launchWithTwoPasses();

    await jobs.excludePass(jobId, second.id, true);

    expect(await jobs.getJob(jobId)).toMatchObject({
        areaM2: first.areaM2,
        distanceM: first.distanceM,
        durationS: first.durationS,
        pointCount: first.pointCount
    });
});

test('an excluded pass keeps its points, distance and duration', async () => {
    const {jobs, jobId, second} = await launchWithTwoPasses();

    await jobs.excludePass(jobId, second.id, true);

    expect((await jobs.listPasses(jobId))[1]).toEqual({
        ...second,
        isExcluded: true,
        areaM2: 0,
        overlapM2: 0
    });
    expect(await jobs.readPassPoints(second.id)).toHaveLength(STRIP_FIX_COUNT);
});

test('a trimmed pass counts up to its trim', async () => {
    const {jobs, jobId, first} = await launchWithTwoPasses();

    await jobs.trimPass(jobId, first.id, MIDDLE_INDEX);

    const [pass] = await jobs.listPasses(jobId);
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
    const {jobs, jobId, first} = await launchWithTwoPasses();
    const record = await jobs.readJobSnapshot(jobId);

    await jobs[command](jobId, first.id, value);
    await jobs[command](jobId, first.id, undoValue);

    expect(await jobs.readJobSnapshot(jobId)).toEqual({
        ...record,
        job: {...record.job, revision: record.job.revision + 2}
    });
});

test('a double tap on Exclude is one revision', async () => {
    const {jobs, jobId, first} = await launchWithTwoPasses();
    const {revision} = await jobs.getJob(jobId);
    const excludeFirstPass = () => jobs.excludePass(jobId, first.id, true);

    await Promise.all([excludeFirstPass(), excludeFirstPass()]);

    expect((await jobs.getJob(jobId)).revision).toBe(revision + 1);
});

test('excluding every pass leaves no totals, thumbnail or resume point', async () => {
    const {jobs, coverage, jobId, first, second} = await launchWithTwoPasses();

    await jobs.excludePass(jobId, first.id, true);
    await jobs.excludePass(jobId, second.id, true);

    const job = await jobs.getJob(jobId);
    expect(Object.values(pickTotals(job))).toEqual([0, 0, 0, 0, 0, 0]);
    expect(job.thumbnailPath).toBeNull();
    expect(coverage.getState().resumePointByJobId[jobId]).toBeNull();
});

test('the live totals follow an edit while the job records', async () => {
    const services = await launchWithTwoPasses();
    const {jobs, recorder, jobId, first} = services;
    const fixes = generateStrip(2);
    await recorder.start(jobId);
    await services.drive(fixes.splice(0, 20));

    await jobs.excludePass(jobId, first.id, true);
    await services.drive(fixes);

    expectArea(getLiveTotals(services, jobId).areaM2, 2 * STRIP_AREA_M2);
});

test('the resume point moves to the trim and survives a relaunch', async () => {
    const services = await launchWithTwoPasses();
    const {jobId, second} = services;
    await services.jobs.trimPass(jobId, second.id, MIDDLE_INDEX);

    const {coverage, jobs} = await relaunchTestServices(services);
    await coverage.openJob(jobId);

    const {lat, lon} = (await jobs.readPassPoints(second.id))[MIDDLE_INDEX - 1];
    expect(coverage.getState().resumePointByJobId[jobId]).toMatchObject({
        lat,
        lon
    });
});

test('the pass being recorded cannot be edited', async () => {
    const {jobs, recorder, jobId} = await launchWithTwoPasses();
    await recorder.start(jobId);
    const [, , openPass] = await jobs.listPasses(jobId);

    await expect(
        jobs.excludePass(jobId, openPass.id, true)
    ).rejects.toMatchObject({code: 'passIsRecording'});
});

test("another job's pass cannot be edited", async () => {
    const {jobs, first} = await launchWithTwoPasses();

    await expect(
        jobs.excludePass('other', first.id, true)
    ).rejects.toMatchObject({code: 'passNotFound'});
});

test.each([-1, 1.5, NaN])('trimIndex %p is refused', async trimIndex => {
    const {jobs, jobId, first} = await launchWithTwoPasses();

    await expect(
        jobs.trimPass(jobId, first.id, trimIndex)
    ).rejects.toMatchObject({code: 'invalidTrimIndex'});
});
