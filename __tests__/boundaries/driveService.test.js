import {getBoundaryAreaM2} from '../../geometry/boundary/measureBoundary';
import {EDGE, FIELD_M2, generatePath, LAP_PATH} from '../support/boundaryDrive';
import {createTestField} from '../support/fields';
import {
    countRows,
    createJobId,
    expectArea,
    launchTestServices,
    relaunchTestServices,
    suppressErrorLog
} from '../support/recordingServices';

const RETRY_DELAY_MS = 2000;
const LAP = generatePath(LAP_PATH);
const HALF_COUNT = 150;

async function launchDrive(getTarget) {
    const services = await launchTestServices();
    await services.boundaryDrive.startDrive(await getTarget?.(services));
    await services.deliverFixes([]);
    return services;
}

const launchFieldDrive = purpose =>
    launchDrive(async services => ({
        fieldId: (await createTestField(services)).id,
        purpose
    }));

async function finishDrive({boundaryDrive}) {
    await boundaryDrive.pauseDrive();
    const result = await boundaryDrive.buildBoundary(EDGE);
    return {...result, areaM2: getBoundaryAreaM2(result.boundary)};
}

test('a lap goes on with the screen locked, under the background service', async () => {
    const services = await launchDrive();
    const {appState, backgroundService} = services.adapters;

    appState.setActive(false);
    await services.deliverFixes(LAP);

    expect(backgroundService.notification.title).toBe(
        'Recording a new field’s boundary'
    );
    expectArea((await finishDrive(services)).areaM2, FIELD_M2);
});

test('Pause releases the location and the background service', async () => {
    const {boundaryDrive, adapters, deliverFixes} = await launchDrive();

    await boundaryDrive.pauseDrive();
    await deliverFixes([]);

    expect(adapters.geolocation.getWatchCount()).toBe(0);
    expect(adapters.backgroundService.notification).toBeNull();
});

test('a second Start records nothing twice', async () => {
    const services = await launchDrive();

    await services.boundaryDrive.startDrive();
    await services.deliverFixes(LAP);
    await services.boundaryDrive.pauseDrive();

    expect(
        await countRows(services, 'boundary_drive_points')
    ).toBeLessThanOrEqual(LAP.length);
});

test('after process death the drive is paused', async () => {
    const firstServices = await launchFieldDrive('whole');
    await firstServices.deliverFixes(LAP.slice(0, HALF_COUNT));

    const services = await relaunchTestServices(firstServices);

    expect(services.boundaryDrive.getState()).toMatchObject({
        drive: {fieldName: 'Home 80'},
        isRecording: false
    });
});

test('after process death the drive can be completed', async () => {
    const firstServices = await launchFieldDrive('whole');
    await firstServices.deliverFixes(LAP.slice(0, HALF_COUNT));
    const services = await relaunchTestServices(firstServices);

    await services.boundaryDrive.startDrive();
    await services.deliverFixes(LAP.slice(HALF_COUNT));

    expectArea((await finishDrive(services)).areaM2, FIELD_M2);
});

test('a discarded drive does not return at launch', async () => {
    const firstServices = await launchDrive();
    await firstServices.deliverFixes(LAP);
    await firstServices.boundaryDrive.discardDrive();

    const services = await relaunchTestServices(firstServices);

    expect(services.boundaryDrive.getState().drive).toBeNull();
});

test('the next drive has no point of a discarded drive', async () => {
    const firstServices = await launchDrive();
    await firstServices.deliverFixes(LAP);
    await firstServices.boundaryDrive.discardDrive();
    const services = await relaunchTestServices(firstServices);

    await services.boundaryDrive.startDrive();

    expect((await finishDrive(services)).boundary).toEqual([]);
});

describe('on a full disk', () => {
    async function pauseOnFullDisk() {
        suppressErrorLog();
        jest.useFakeTimers({advanceTimers: true, doNotFake: ['performance']});
        const services = await launchDrive();
        await services.deliverFixes(LAP.slice(0, HALF_COUNT));
        services.adapters.sqlDriver.setDiskFull(true);
        await services.deliverFixes(LAP.slice(HALF_COUNT));
        await services.boundaryDrive.pauseDrive();
        await services.deliverFixes([]);
        return services;
    }

    test('the failure is published, and the background service outlives Pause', async () => {
        const {boundaryDrive, adapters} = await pauseOnFullDisk();

        expect(boundaryDrive.getState().storageError).toBe('storageFull');
        expect(adapters.backgroundService.notification).not.toBeNull();
    });

    test('every point is written once there is space', async () => {
        const services = await pauseOnFullDisk();

        services.adapters.sqlDriver.setDiskFull(false);
        jest.advanceTimersByTime(RETRY_DELAY_MS);
        await services.deliverFixes([]);

        expect(services.adapters.backgroundService.notification).toBeNull();
        expectArea(
            (await finishDrive(await relaunchTestServices(services))).areaM2,
            FIELD_M2
        );
    });
});

test.each([
    ['job', 'jobRecording'],
    ['drive', 'boundaryRecording']
])(
    'when the %s starts first, the other is refused even at the same moment',
    async (first, code) => {
        const services = await launchTestServices();
        const jobId = await createJobId(services);
        const starts = [
            () => services.recorder.startRecording(jobId),
            services.boundaryDrive.startDrive
        ];

        const results = await Promise.allSettled(
            (first === 'job' ? starts : starts.reverse()).map(start => start())
        );

        expect(results).toMatchObject([
            {status: 'fulfilled'},
            {reason: {code}}
        ]);
    }
);

test('a lap around a pond cuts it out of the field', async () => {
    const services = await launchFieldDrive('hole');

    await services.deliverFixes(
        generatePath('100,50 100,130 200,130 200,50 100,50')
    );

    const {boundary, areaM2} = await finishDrive(services);
    expect(boundary.map(polygon => polygon.length)).toEqual([2]);
    expectArea(FIELD_M2 - areaM2, 80 * 60);
});

test('a lap beside the field adds a part', async () => {
    const services = await launchFieldDrive('part');

    await services.deliverFixes(
        generatePath('510,10 590,10 590,90 510,90 510,10')
    );

    const {boundary, areaM2} = await finishDrive(services);
    expect(boundary).toHaveLength(2);
    expectArea(areaM2 - FIELD_M2, 100 * 100);
});

test('the lap of a deleted field is kept, for a new field', async () => {
    const services = await launchFieldDrive('whole');
    await services.deliverFixes(LAP);

    await services.fields.deleteField(
        services.boundaryDrive.getState().drive.fieldId
    );

    const {field, areaM2} = await finishDrive(services);
    expect(field).toBeNull();
    expectArea(areaM2, FIELD_M2);
});
