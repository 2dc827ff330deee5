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
import {removeRange} from '../support/removeRange';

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

test('a pass with its end removed counts up to there', async () => {
    const {jobs, jobId, first} = await launchWithTwoPasses();

    await removeRange(jobs, jobId, first.id, MIDDLE_INDEX);

    const [pass] = await jobs.listPasses(jobId);
    expect(pass).toMatchObject({
        durationS: 25,
        removedRanges: [{startIndex: MIDDLE_INDEX, endIndex: STRIP_FIX_COUNT}],
        countedEndedAt: '2026-05-05T15:00:25.000Z',
        endedAt: first.endedAt
    });
    expect(pass.distanceM).toBeCloseTo(STRIP_LENGTH_M / 2, 1);
    expectArea((await jobs.getJob(jobId)).areaM2, 1.5 * STRIP_AREA_M2);
});

test('a pass with its start removed counts from there', async () => {
    const {jobs, jobId, first} = await launchWithTwoPasses();

    await removeRange(jobs, jobId, first.id, 0, 10);

    expect((await jobs.listPasses(jobId))[0]).toMatchObject({
        durationS: 40,
        startedAt: first.startedAt,
        countedStartedAt: '2026-05-05T15:00:10.000Z'
    });
});

test('nothing is painted or measured across a removed range', async () => {
    const {jobs, jobId, first} = await launchWithTwoPasses();

    await removeRange(jobs, jobId, first.id, 11, 20);
    await removeRange(jobs, jobId, first.id, 31, 46);

    const [pass] = await jobs.listPasses(jobId);
    expect(pass.durationS).toBe(24);
    expect(pass.distanceM).toBeCloseTo(96, 0);
    expectArea(pass.areaM2, 960);
});

test('restoring the middle of a range leaves its two ends removed', async () => {
    const {jobs, jobId, first} = await launchWithTwoPasses();
    await removeRange(jobs, jobId, first.id, 10, 40);

    await jobs.restoreRanges(jobId, [
        {passId: first.id, range: {startIndex: 20, endIndex: 30}}
    ]);

    expect((await jobs.listPasses(jobId))[0].removedRanges).toEqual([
        {startIndex: 10, endIndex: 20},
        {startIndex: 30, endIndex: 40}
    ]);
});

test.each([
    [
        'an exclusion',
        (jobs, jobId, passId) => jobs.excludePass(jobId, passId, true),
        (jobs, jobId, passId) => jobs.excludePass(jobId, passId, false)
    ],
    [
        'a removal',
        (jobs, jobId, passId) => removeRange(jobs, jobId, passId, 10, 30),
        (jobs, jobId, passId) =>
            jobs.restoreRanges(jobId, [
                {passId, range: {startIndex: 10, endIndex: 30}}
            ])
    ]
])('undoing %s restores the job', async (_, applyEdit, undoEdit) => {
    const {jobs, jobId, first} = await launchWithTwoPasses();
    const snapshot = await jobs.readJobSnapshot(jobId);

    await applyEdit(jobs, jobId, first.id);
    await undoEdit(jobs, jobId, first.id);

    expect(await jobs.readJobSnapshot(jobId)).toEqual({
        ...snapshot,
        job: {...snapshot.job, revision: snapshot.job.revision + 2}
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
    await recorder.startRecording(jobId);
    await services.deliverFixes(fixes.splice(0, 20));

    await jobs.excludePass(jobId, first.id, true);
    await services.deliverFixes(fixes);

    expectArea(getLiveTotals(services, jobId).areaM2, 2 * STRIP_AREA_M2);
});

test('the resume point moves to the last counted point and survives a relaunch', async () => {
    const services = await launchWithTwoPasses();
    const {jobId, second} = services;
    await removeRange(services.jobs, jobId, second.id, MIDDLE_INDEX);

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
    await recorder.startRecording(jobId);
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

test.each([
    [-1, 5],
    [1.5, 5],
    [NaN, 5],
    [5, 5]
])('the range from %p to %p is refused', async (startIndex, endIndex) => {
    const {jobs, jobId, first} = await launchWithTwoPasses();

    await expect(
        removeRange(jobs, jobId, first.id, startIndex, endIndex)
    ).rejects.toMatchObject({code: 'invalidRange'});
});
