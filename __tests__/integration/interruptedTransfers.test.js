import {startProxy} from '../../dev/server/startProxy';
import {startRestartableServer} from '../../dev/server/startRestartableServer';
import {
    getBackupState,
    readPortableSnapshot,
    recordSprayJob,
    relaunchApplication,
    waitForCloud
} from '../support/cloud';
import {createTestApplication} from '../support/createTestApplication';
import {createEmail} from '../support/sharedServer';
import {suspendRetryTimers} from '../support/suspendRetryTimers';

// Past the headers, and well short of the body of a 1,000-point job.
const PARTIAL_BODY_BYTES = 1500;

let server, proxy, email, device, job;

async function createDevice() {
    const application = await createTestApplication({
        httpAdapter: 'http',
        configuration: {serverUrl: proxy.url}
    });
    await server.signIn(application.services.account, email);
    await waitForCloud(application);
    return application;
}

async function restoreOnNewDevice() {
    const application = await createDevice();
    await application.services.backup.restoreJobs();
    return application;
}

beforeAll(async () => {
    server = await startRestartableServer();
    proxy = await startProxy(server.url);
});

beforeEach(async () => {
    suspendRetryTimers();
    email = createEmail();
    device = await createDevice();
    job = await recordSprayJob(device, {lengthM: 4000});
    // A background request would take the fault that a test sets for its transfer.
    await waitForCloud(device);
});

afterEach(() => jest.restoreAllMocks());

afterAll(async () => {
    await proxy.stop();
    await server.stop();
});

test('an upload cut in its body stores nothing and completes at the next launch', async () => {
    proxy.disconnectAfter('request', PARTIAL_BODY_BYTES);
    await expect(
        device.services.backup.uploadJob(job.id)
    ).rejects.toMatchObject({code: 'unreachable'});
    expect(await (await restoreOnNewDevice()).services.jobs.listJobs()).toEqual(
        []
    );

    expect(
        await getBackupState(await relaunchApplication(device), job.id)
    ).toBe('synced');
});

test('an upload cut before its response does not conflict with the next edit', async () => {
    proxy.disconnectAfter('response', 0);
    await expect(
        device.services.backup.uploadJob(job.id)
    ).rejects.toMatchObject({code: 'unreachable'});
    await device.services.jobs.updateJob(job.id, {notes: 'Edited'});

    await device.services.backup.uploadJob(job.id);

    expect(
        await readPortableSnapshot(await restoreOnNewDevice(), job.id)
    ).toEqual(await readPortableSnapshot(device, job.id));
});

test('a download cut in its body leaves no job, and the next restore gets it', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    await device.services.backup.uploadJob(job.id);
    await waitForCloud(device);
    const {backup, jobs} = (await createDevice()).services;
    proxy.disconnectAfter('response', PARTIAL_BODY_BYTES);

    await backup.restoreJobs();
    expect(backup.getState().restore.failedJobNames).toEqual([job.name]);
    expect(await jobs.listJobs()).toEqual([]);
    await backup.restoreJobs();

    expect(await jobs.listJobs()).toMatchObject([
        {id: job.id, areaM2: job.areaM2}
    ]);
});

test('an upload to a server that is killed in the middle completes after its restart', async () => {
    const stall = proxy.stallAfter('request', PARTIAL_BODY_BYTES);
    const outcome = device.services.backup
        .uploadJob(job.id)
        .catch(error => error);
    await stall;

    await server.killServer();
    await server.restartServer();
    expect(await outcome).toMatchObject({code: 'unreachable'});
    const relaunchedDevice = await relaunchApplication(device);

    expect(
        await readPortableSnapshot(await restoreOnNewDevice(), job.id)
    ).toEqual(await readPortableSnapshot(relaunchedDevice, job.id));
});
