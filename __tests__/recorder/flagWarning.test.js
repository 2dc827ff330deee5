import {DEFAULT_ORIGIN, generateDrive} from '../../dev/drives';
import {createStripField} from '../support/fieldJobs';
import {getFarmPosition} from '../support/fields';
import {
    generateStrip,
    launchRecording,
    launchTestServices,
    WIDTH_M
} from '../support/recordingServices';

// 4 m a fix, north from (0, 0) to (0, 200).
const FIXES = generateStrip();
const getPosition = (x, y) => getFarmPosition(x, y, DEFAULT_ORIGIN);
const getWarning = ({recorder}) => recorder.getState().flagWarning;
const getVibrationCount = ({adapters}) => adapters.vibration.count;

async function addFlag(services, position) {
    const {flags, recorder, jobId} = services;
    const flag = await flags.createFlag({jobId, type: 'rock', ...position});
    await recorder.waitUntilIdle();
    return flag;
}

async function launchWithFlag(x = 0) {
    const services = await launchRecording();
    return {...services, flag: await addFlag(services, getPosition(x, 102))};
}

test.each([
    [0, 'center'],
    [-5, 'left'],
    [7, 'right']
])('a flag %d m to the right is announced at the %s', async (x, side) => {
    const services = await launchWithFlag(x);

    await services.deliverFixes(FIXES.slice(0, 16));

    expect(getWarning(services)).toMatchObject({
        flag: services.flag,
        distanceM: expect.closeTo(42),
        side
    });
});

test('a flag clear of the boom does not warn', async () => {
    const services = await launchWithFlag(WIDTH_M);

    await services.deliverFixes(FIXES);

    expect(getVibrationCount(services)).toBe(0);
});

test('an approach with a wandering heading vibrates once, and its warning ends', async () => {
    const services = await launchWithFlag();

    await services.deliverFixes(
        FIXES.map((fix, index) => ({...fix, headingDeg: index % 2 ? 25 : 1}))
    );

    expect(getVibrationCount(services)).toBe(1);
    expect(getWarning(services)).toBeNull();
});

test('the way back is another approach', async () => {
    const services = await launchWithFlag();

    await services.deliverFixes(
        generateDrive([
            {x: 0, y: 0},
            {x: 0, y: 200},
            {x: 4, y: 200},
            {x: 4, y: 0}
        ])
    );

    expect(getVibrationCount(services)).toBe(2);
});

test('the flag that was just dropped does not warn', async () => {
    const services = await launchRecording();
    await services.deliverFixes(FIXES.slice(0, 11));

    // GPS error can put it just ahead.
    await addFlag(services, getPosition(0, 46));
    await services.deliverFixes(FIXES.slice(11));

    expect(getVibrationCount(services)).toBe(0);
});

test('a dismissed warning stays away for the approach', async () => {
    const services = await launchWithFlag();
    await services.deliverFixes(FIXES.slice(0, 16));

    services.recorder.dismissFlagWarning(services.flag.id);
    await services.deliverFixes(FIXES.slice(16, 20));

    expect(getWarning(services)).toBeNull();
});

test('deleting the flag ends its warning', async () => {
    const services = await launchWithFlag();
    await services.deliverFixes(FIXES.slice(0, 16));

    await services.flags.deleteFlag(services.flag.id);
    await services.recorder.waitUntilIdle();

    expect(getWarning(services)).toBeNull();
});

test('Pause ends the warning', async () => {
    const services = await launchWithFlag();
    await services.deliverFixes(FIXES.slice(0, 16));

    await services.recorder.pauseRecording();

    expect(getWarning(services)).toBeNull();
});

test("a field's flag warns a later job, with the screen locked", async () => {
    const services = await launchTestServices();
    const field = await createStripField(services);
    await addFlag(services, {fieldId: field.id, ...getPosition(0, 102)});
    const job = await services.jobs.createJob(
        {name: 'Second pass', widthM: WIDTH_M},
        {field}
    );
    await services.recorder.startRecording(job.id);
    services.adapters.appState.setActive(false);

    await services.deliverFixes(FIXES);

    expect(getVibrationCount(services)).toBe(1);
});

describe('with an offset implement', () => {
    async function launchWithImplement(implement, x) {
        const services = await launchWithFlag(x);
        await services.jobs.updateJob(services.jobId, {implement});
        await services.recorder.waitUntilIdle();
        return services;
    }

    test.each([
        [14, 1],
        [0, 1],
        [-7, 0]
    ])(
        '10 m to the right, a flag %d m to the right gives %d warnings',
        async (x, expectedCount) => {
            const services = await launchWithImplement({sideOffsetM: 10}, x);

            await services.deliverFixes(FIXES);

            expect(getVibrationCount(services)).toBe(expectedCount);
        }
    );

    test('the warning lasts until the boom has passed', async () => {
        const services = await launchWithImplement({rearOffsetM: 10}, 5);

        await services.deliverFixes(FIXES.slice(0, 28));

        expect(getWarning(services).distanceM).toBeCloseTo(4);
    });
});
