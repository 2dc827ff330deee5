import {generateFieldDrive} from '../../dev/drives';
import {createRunMeter} from '../../geometry/createRunMeter';
import {createStripField} from '../support/fieldJobs';
import {
    generateStrip,
    launchTestServices,
    relaunchTestServices,
    WIDTH_M
} from '../support/recordingServices';
import {SPRAYER_DETAILS} from '../support/tank';

// A run takes 20 L and 50 fixes, and a turn 1.6 L and 4 fixes.
const FIXES = generateFieldDrive({
    widthM: WIDTH_M,
    passLengthM: 200,
    passCount: 6
});
const FIX_COUNT_WITH_25_L = 188;
const FIX_COUNT_WITH_15_L = 213;

let services;
let jobId;

async function startJob({amount = 100, field} = {}) {
    ({id: jobId} = await services.jobs.createJob(
        {name: 'Burndown', widthM: WIDTH_M, ...SPRAYER_DETAILS},
        {field}
    ));
    if (amount) {
        await services.tank.logLoad(jobId, {amount});
    }
    await services.recorder.startRecording(jobId);
    await services.tank.waitUntilIdle();
}

async function driveFixes(startIndex, endIndex) {
    await services.deliverFixes(FIXES.slice(startIndex, endIndex));
    await services.tank.waitUntilIdle();
}

const getWarningKind = () => services.tank.getState().warning?.kind ?? null;

beforeEach(async () => {
    services = await launchTestServices();
});

test.each([
    [FIX_COUNT_WITH_25_L, null],
    [FIX_COUNT_WITH_15_L, 'low'],
    [260, 'empty']
])('after %d fixes the warning is %s', async (fixCount, expected) => {
    await startJob();

    await driveFixes(0, fixCount);

    expect(getWarningKind()).toBe(expected);
});

test('a low tank vibrates once, also across a Pause', async () => {
    await startJob();
    await driveFixes(0, FIX_COUNT_WITH_15_L);
    await services.recorder.pauseRecording();
    await services.recorder.startRecording(jobId);

    await driveFixes(FIX_COUNT_WITH_15_L, FIX_COUNT_WITH_15_L + 10);

    expect(services.adapters.vibration.count).toBe(1);
});

test('a refill ends the warning', async () => {
    await startJob();
    await driveFixes(0, FIX_COUNT_WITH_15_L);

    await services.tank.logLoad(jobId, {amount: 10});
    await services.tank.waitUntilIdle();

    expect(getWarningKind()).toBeNull();
});

test('the usual length is known again after process death', async () => {
    await startJob();
    await driveFixes(0, FIX_COUNT_WITH_15_L);
    services = await relaunchTestServices(services);

    await services.recorder.startRecording(jobId);
    await services.tank.waitUntilIdle();

    expect(getWarningKind()).toBe('low');
});

test('there is no warning without a logged load', async () => {
    await startJob({amount: 0});

    await driveFixes(0, 260);

    expect(getWarningKind()).toBeNull();
});

test.each([
    [16, null],
    [14, 'low']
])(
    'with %d L for a field that takes 15, the warning is %s',
    async (amount, expected) => {
        const field = await createStripField(services, {
            rectangle: {x: -WIDTH_M / 2, widthM: WIDTH_M}
        });
        await startJob({amount, field});

        await services.deliverFixes(generateStrip(0, {lengthM: 120}));
        await services.tank.waitUntilIdle();

        expect(getWarningKind()).toBe(expected);
    }
);

test.each([
    [3, 100],
    [10, 400],
    [36, 800]
])('runs %d m apart measure about %d m', (widthM, passLengthM) => {
    const meter = createRunMeter();

    generateFieldDrive({widthM, passLengthM, passCount: 5}).forEach(
        meter.addPosition
    );

    expect(meter.getMedianLengthM() / passLengthM).toBeCloseTo(1, 0.6);
});
