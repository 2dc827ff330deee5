import {createSqlDriver} from '../../dev/fakes/sqlDriver';
import {
    countRows,
    createJobId,
    expectArea,
    generateStrip,
    getLiveTotals,
    launchTestServices,
    launchRecording,
    relaunchTestServices,
    suppressErrorLog,
    STRIP_AREA_M2,
    STRIP_FIX_COUNT
} from '../support/recordingServices';

const RETRY_DELAY_MS = 2000;

beforeEach(() => {
    suppressErrorLog();
    jest.useFakeTimers({advanceTimers: true, doNotFake: ['performance']});
});

/** Records a strip, of which only the first ten fixes fit on the disk. */
async function recordUntilFull() {
    const services = await launchRecording();
    const fixes = generateStrip();
    await services.deliverFixes(fixes.slice(0, 10));
    services.adapters.sqlDriver.setDiskFull(true);
    for (const fix of fixes.slice(10)) {
        await services.deliverFixes([fix]);
    }
    return services;
}

async function freeSpace({adapters, recorder}) {
    adapters.sqlDriver.setDiskFull(false);
    jest.advanceTimersByTime(RETRY_DELAY_MS);
    await recorder.waitUntilIdle();
}

test('a full disk is shown, with one vibration', async () => {
    const {recorder, adapters} = await recordUntilFull();

    expect(recorder.getState().storageError).toBe('storageFull');
    expect(adapters.vibration.count).toBe(1);
});

test('painting goes on while the disk is full', async () => {
    const services = await recordUntilFull();

    expectArea(getLiveTotals(services, services.jobId).areaM2, STRIP_AREA_M2);
});

test('the held points are written when space returns', async () => {
    const services = await recordUntilFull();

    await freeSpace(services);

    expect(await countRows(services, 'points')).toBe(STRIP_FIX_COUNT);
    expect(services.recorder.getState().storageError).toBeNull();
});

test.each([
    ['pauseRecording', 'paused'],
    ['finishJob', 'finished']
])(
    '%s stops painting at once and is written later',
    async (command, status) => {
        const services = await recordUntilFull();
        const {jobs, recorder, jobId} = services;

        await Promise.allSettled([recorder[command](jobId)]);
        await services.deliverFixes(generateStrip(1));
        await freeSpace(services);

        expect(await jobs.getJob(jobId)).toMatchObject({
            status,
            pointCount: STRIP_FIX_COUNT
        });
    }
);

test.each(['startRecording', 'finishJob'])(
    '%s is refused until the paused pass is written',
    async command => {
        const {recorder, jobId} = await recordUntilFull();
        await recorder.pauseRecording();

        await expect(recorder[command](jobId)).rejects.toMatchObject({
            code: 'storageFull'
        });
    }
);

test('the background service runs until the paused pass is written', async () => {
    const services = await recordUntilFull();
    const {backgroundService} = services.adapters;

    await services.recorder.pauseRecording();
    expect(backgroundService.notification).not.toBeNull();
    await freeSpace(services);
    expect(backgroundService.notification).toBeNull();
});

test('a refused width change keeps the held points', async () => {
    const services = await recordUntilFull();
    const {jobs, jobId} = services;

    await expect(jobs.updateJob(jobId, {widthM: 20})).rejects.toMatchObject({
        code: 'storageFull'
    });
    await freeSpace(services);

    expectArea((await jobs.getJob(jobId)).areaM2, STRIP_AREA_M2);
});

test('the app launches on a full disk and recovers the job later', async () => {
    const original = await recordUntilFull();
    original.dispose();
    const sqlDriver = await createSqlDriver({
        bytes: original.adapters.sqlDriver.exportBytes()
    });
    sqlDriver.setDiskFull(true);

    const services = await launchTestServices({sqlDriver});
    await freeSpace(services);

    expect(await services.jobs.getJob(original.jobId)).toMatchObject({
        status: 'paused',
        pointCount: 10
    });
});

test('another write failure is shown as writeFailed', async () => {
    const {recorder, adapters, deliverFixes} = await launchRecording();
    jest.spyOn(adapters.sqlDriver, 'execute').mockRejectedValue(
        new Error('disk I/O error')
    );

    await deliverFixes(generateStrip());

    expect(recorder.getState().storageError).toBe('writeFailed');
});

test('a pause that is written later gives the job a thumbnail', async () => {
    const services = await recordUntilFull();
    await services.recorder.pauseRecording();
    await services.recorder.waitUntilIdle();

    await freeSpace(services);

    expect((await services.jobs.getJob(services.jobId)).thumbnailPath).toMatch(
        /^M/
    );
});

describe('section states set on a full disk', () => {
    async function narrowBoomWhileFull() {
        const services = await launchTestServices();
        const jobId = await createJobId(services, {
            implement: {sectionWidthsM: [5, 5]}
        });
        await services.recorder.startRecording(jobId);
        services.adapters.sqlDriver.setDiskFull(true);
        await expect(
            services.recorder.setSections(jobId, '10')
        ).rejects.toMatchObject({code: 'storageFull'});
        return {...services, jobId};
    }

    test('apply to the paint', async () => {
        const services = await narrowBoomWhileFull();

        await services.deliverFixes(generateStrip());

        expectArea(
            getLiveTotals(services, services.jobId).areaM2,
            STRIP_AREA_M2 / 2
        );
    });

    test('survive process death once space has returned', async () => {
        const {jobId, ...services} = await narrowBoomWhileFull();
        await freeSpace(services);

        const {recorder} = await relaunchTestServices(services);
        await recorder.startRecording(jobId);

        expect(recorder.getState().sectionStatesByJobId[jobId]).toBe('10');
    });
});
