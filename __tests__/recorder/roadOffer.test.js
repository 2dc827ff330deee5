import {generateDrive} from '../../dev/drives';
import {
    expectArea,
    generateStrip,
    launchRecording,
    relaunchTestServices,
    STRIP_AREA_M2,
    STRIP_FIX_COUNT
} from '../support/recordingServices';

/** Drives north through `legs` of `[speedMps, durationS]`, at 1 Hz. */
function generateLegs(legs) {
    const fixes = generateStrip();
    let y = 200;
    for (const [speedMps, durationS] of legs) {
        const endY = y + speedMps * durationS;
        const startTime = fixes[fixes.length - 1].t;
        fixes.push(
            ...generateDrive(
                [
                    {x: 0, y},
                    {x: 0, y: endY}
                ],
                {speedMps, startTime}
            ).slice(1)
        );
        y = endY;
    }
    return fixes;
}

/** Records one strip of field work followed by `legs`. */
async function recordLegs(...legs) {
    const services = await launchRecording();
    await services.drive(generateLegs(legs));
    return services;
}

const isOfferVisible = ({recorder}) => recorder.getState().isRoadOfferVisible;

test('30 s above 10 m/s raises the offer with one vibration', async () => {
    const services = await recordLegs([15, 60]);

    expect(isOfferVisible(services)).toBe(true);
    expect(services.adapters.vibration.count).toBe(1);
});

test.each([
    ['25 s at road speed', [[15, 25]]],
    ['fast field work', [[9.5, 60]]],
    [
        'two short bursts',
        [
            [15, 20],
            [5, 5],
            [15, 20]
        ]
    ]
])('%s raises no offer', async (_, legs) => {
    expect(isOfferVisible(await recordLegs(...legs))).toBe(false);
});

test('the offer is withdrawn once field work has resumed', async () => {
    expect(isOfferVisible(await recordLegs([15, 60], [4, 130]))).toBe(false);
});

test('accepting pauses and removes the stretch, junctions included', async () => {
    const {jobs, recorder, jobId} = await recordLegs(
        [15, 40],
        [3, 10],
        [15, 40]
    );

    await Promise.all([
        recorder.removeRoadStretch(),
        recorder.removeRoadStretch()
    ]);

    const job = await jobs.getJob(jobId);
    expect(job).toMatchObject({status: 'paused', pointCount: STRIP_FIX_COUNT});
    expectArea(job.areaM2, STRIP_AREA_M2);
});

test('declining silences the offer for the job, also after a relaunch', async () => {
    const original = await recordLegs([15, 40]);
    await original.recorder.dismissRoadOffer();
    const services = await relaunchTestServices(original);
    await services.recorder.start(original.jobId);

    await services.drive(generateLegs([[15, 60]]));

    expect(isOfferVisible(original)).toBe(false);
    expect(isOfferVisible(services)).toBe(false);
});
