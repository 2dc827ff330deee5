import {selectIsAutoBackupOn} from '../../reducers/account_reducer';
import {
    countRequests,
    createSecondDevice,
    createSignedInDevice,
    getBackupState,
    listCloudJobs,
    OTHER_EMAIL,
    recordSprayJob,
    recordUploadedJob,
    relaunchApplication,
    signIn,
    waitForCloud,
    waitForRequest
} from '../support/cloud';

let application, backend, backup, jobs;

beforeEach(async () => {
    application = await createSignedInDevice();
    ({backend} = application.adapters);
    ({backup, jobs} = application.services);
});

async function listCloudJobNames(email) {
    await waitForCloud(application);
    return listCloudJobs(application, email).map(job => job.name);
}

test('turning it on uploads the finished jobs only', async () => {
    await recordSprayJob(application, {name: 'Finished'});
    await recordSprayJob(application, {name: 'Paused', status: 'paused'});

    await backup.setAutoBackup(true);

    expect(await listCloudJobNames()).toEqual(['Finished']);
});

test('turning it off stops the running and the waiting uploads for good', async () => {
    const firstJob = await recordSprayJob(application);
    await recordSprayJob(application);
    const release = backend.addFault({type: 'stall', request: 'PUT'});
    await backup.setAutoBackup(true);
    await waitForRequest(application, 'PUT');

    await backup.setAutoBackup(false);
    release();
    await waitForCloud(application);
    const relaunched = await relaunchApplication(application);

    expect(listCloudJobs(relaunched)).toEqual([]);
    expect(await getBackupState(relaunched, firstJob.id)).toBe('local');
});

describe('while it is on', () => {
    beforeEach(() => backup.setAutoBackup(true));

    test('finishing a job uploads it', async () => {
        await recordSprayJob(application, {name: 'Creek bottom'});

        expect(await listCloudJobNames()).toEqual(['Creek bottom']);
    });

    test('an edit made during an upload is uploaded next', async () => {
        const release = backend.addFault({type: 'stall', request: 'PUT'});
        const job = await recordSprayJob(application);
        await waitForRequest(application, 'PUT');

        await jobs.updateJob(job.id, {name: 'Renamed'});
        release();

        expect(await listCloudJobNames()).toEqual(['Renamed']);
    });

    test('a job finished without a connection uploads when one returns', async () => {
        application.adapters.network.setOnline(false);
        await recordSprayJob(application, {name: 'No signal'});
        await waitForCloud(application);

        application.adapters.network.setOnline(true);

        expect(await listCloudJobNames()).toEqual(['No signal']);
    });

    test('an upload that the server rejects is marked as failed', async () => {
        backend.addFault({type: 'status', status: 500, request: 'PUT'});

        const job = await recordSprayJob(application);
        await waitForCloud(application);

        expect(await getBackupState(application, job.id)).toBe('failed');
    });

    test('a failed upload is retried at the next launch', async () => {
        const removeFault = backend.addFault({
            type: 'status',
            status: 500,
            request: 'PUT'
        });
        const job = await recordSprayJob(application);
        await waitForCloud(application);
        removeFault();

        expect(
            await getBackupState(await relaunchApplication(application), job.id)
        ).toBe('synced');
    });

    test('a restored job is not uploaded again', async () => {
        await recordUploadedJob(await createSecondDevice(application));

        await backup.restoreJobs();
        await waitForCloud(application);

        expect(countRequests(application, 'PUT')).toBe(1);
    });

    test('it stays on after signing in to the same account again', async () => {
        await application.services.account.signOut();
        await signIn(application);

        expect(selectIsAutoBackupOn(application.store.getState())).toBe(true);
    });

    test('a different account receives neither old nor new jobs', async () => {
        await recordSprayJob(application);
        await signIn(application, OTHER_EMAIL);
        await recordSprayJob(application);

        expect(await listCloudJobNames(OTHER_EMAIL)).toEqual([]);
    });

    test('the first account does not receive the jobs of an account used in between', async () => {
        await signIn(application, OTHER_EMAIL);
        await recordUploadedJob(application);

        await signIn(application);

        expect(await listCloudJobNames()).toEqual([]);
    });
});
