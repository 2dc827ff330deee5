import {DEFAULT_START_TIME} from '../../dev/drives';
import {
    launchRecording,
    pickTotals,
    recordPasses,
    relaunchTestServices,
    WIDTH_M
} from '../support/recordingServices';
import {createStripField} from '../support/fieldJobs';
import {generateRoute, listFieldLegs} from '../support/roadDrives';

const WORK_LENGTH_M = 400;
const ROAD_LENGTH_M = 900;
const WORK_THEN_ROAD = [
    [0, 400, 5],
    [0, 1300, 15]
];
const ROAD_THEN_WORK = [
    [0, 900, 15],
    [0, 1300, 5]
];

async function recordRoute(legs) {
    const services = await launchRecording();
    await services.deliverFixes(generateRoute(legs));
    return services;
}

const getOffer = ({recorder}, jobId) =>
    recorder.getState().roadOfferByJobId[jobId];

/** Matches the area of a straight drive, within one sample at each end. */
const expectLength = (areaM2, expectedLengthM) =>
    expect(Math.abs(areaM2 / WIDTH_M - expectedLengthM)).toBeLessThan(20);

test('a road raises the offer with one vibration', async () => {
    const services = await recordRoute(WORK_THEN_ROAD);

    expect(getOffer(services, services.jobId)).toMatchObject({
        isOngoing: true,
        isDismissed: false
    });
    expect(services.adapters.vibration.count).toBe(1);
});

test('the offer names the area of the road', async () => {
    const services = await recordRoute(WORK_THEN_ROAD);

    expectLength(getOffer(services, services.jobId).areaM2, ROAD_LENGTH_M);
});

test("the offer for a fast field's first pass ends with its second", async () => {
    const services = await launchRecording();
    const fixes = generateRoute(
        listFieldLegs({
            passCount: 2,
            speedMps: 11,
            spacingM: WIDTH_M,
            lengthM: 600
        })
    );
    await services.deliverFixes(fixes.splice(0, 50));
    expect(getOffer(services, services.jobId)).not.toBeNull();

    await services.deliverFixes(fixes);

    expect(getOffer(services, services.jobId)).toBeNull();
});

test('accepting on the road pauses and removes it, once for a double tap', async () => {
    const {jobs, recorder, jobId} = await recordRoute(WORK_THEN_ROAD);

    await Promise.all([recorder.removeRoad(jobId), recorder.removeRoad(jobId)]);

    const job = await jobs.getJob(jobId);
    expect(job.status).toBe('paused');
    expectLength(job.areaM2, WORK_LENGTH_M);
    expectLength(recorder.getState().roadRemoval.areaM2, ROAD_LENGTH_M);
});

test('accepting back at work removes the road and goes on recording', async () => {
    const {jobs, recorder, deliverFixes, jobId} = await launchRecording();
    const fixes = generateRoute(ROAD_THEN_WORK);
    await deliverFixes(fixes.splice(0, 100));

    await recorder.removeRoad(jobId);
    await deliverFixes(fixes);
    await recorder.finishJob(jobId);

    expectLength((await jobs.getJob(jobId)).areaM2, WORK_LENGTH_M);
    expect(await jobs.listPasses(jobId)).toHaveLength(1);
});

test('a removal from the open pass survives process death', async () => {
    const original = await recordRoute(ROAD_THEN_WORK);
    await original.recorder.removeRoad(original.jobId);

    const {jobs} = await relaunchTestServices(original);

    expectLength((await jobs.getJob(original.jobId)).areaM2, WORK_LENGTH_M);
});

test('the offer ends with the removal', async () => {
    const services = await recordRoute(WORK_THEN_ROAD);

    await services.recorder.removeRoad(services.jobId);
    await services.recorder.waitUntilIdle();

    expect(getOffer(services, services.jobId)).toBeNull();
});

test('the offer survives Pause', async () => {
    const services = await recordRoute(WORK_THEN_ROAD);

    await services.recorder.pauseRecording();
    await services.recorder.waitUntilIdle();

    expect(getOffer(services, services.jobId)).toMatchObject({
        isOngoing: false
    });
});

test('the offer survives a restart', async () => {
    const original = await recordRoute(WORK_THEN_ROAD);
    await original.recorder.pauseRecording();

    const services = await relaunchTestServices(original);
    await services.coverage.openJob(original.jobId);
    await services.recorder.waitUntilIdle();

    expectLength(getOffer(services, original.jobId).areaM2, ROAD_LENGTH_M);
});

test('Finish removes the roads of every pass', async () => {
    const services = await recordRoute(WORK_THEN_ROAD);
    const {jobs, recorder, jobId} = services;
    await recorder.pauseRecording();
    await recordPasses(services, jobId, [
        generateRoute(
            [
                [0, 2900, 15],
                [0, 3300, 5]
            ],
            {start: [0, 2000], startTime: DEFAULT_START_TIME + 600000}
        )
    ]);

    await recorder.finishJob(jobId, {shouldRemoveRoad: true});

    const job = await jobs.getJob(jobId);
    expect(job.status).toBe('finished');
    expectLength(job.areaM2, 2 * WORK_LENGTH_M);
});

test('Undo restores the totals, and leaves an earlier edit as it was', async () => {
    const {jobs, recorder, jobId} = await recordRoute(WORK_THEN_ROAD);
    await recorder.pauseRecording();
    const [{id: passId}] = await jobs.listPasses(jobId);
    await jobs.removeRanges(jobId, [
        {passId, range: {startIndex: 70, endIndex: 100}}
    ]);
    const expectedTotals = pickTotals(await jobs.getJob(jobId));
    await recorder.removeRoad(jobId);

    await recorder.undoRoadRemoval();

    expect(pickTotals(await jobs.getJob(jobId))).toEqual(expectedTotals);
});

test('declining is remembered after a relaunch', async () => {
    const original = await recordRoute(WORK_THEN_ROAD);
    await original.recorder.dismissRoadOffer(original.jobId);

    const services = await relaunchTestServices(original);
    await services.recorder.waitUntilIdle();

    expect(getOffer(services, original.jobId)).toMatchObject({
        isDismissed: true
    });
});

test('the offer follows a change of the width', async () => {
    const services = await recordRoute(WORK_THEN_ROAD);
    const {jobs, recorder, jobId} = services;
    await recorder.pauseRecording();

    await jobs.updateJob(jobId, {widthM: 2 * WIDTH_M});
    await recorder.waitUntilIdle();

    expectLength(getOffer(services, jobId).areaM2 / 2, ROAD_LENGTH_M);
});

test('in a field, the offer counts only the road inside the boundary', async () => {
    const services = await recordRoute(WORK_THEN_ROAD);
    const field = await createStripField(services, {rectangle: {heightM: 600}});

    await services.jobs.setJobField(services.jobId, field);
    await services.recorder.waitUntilIdle();

    const {areaM2, outsideM2} = getOffer(services, services.jobId);
    expectLength(areaM2, 200);
    expectLength(outsideM2, ROAD_LENGTH_M - 200);
});
