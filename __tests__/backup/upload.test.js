import {
    countRequests,
    createSignedInDevice,
    getBackupState,
    listCloudJobs,
    listPendingActions,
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

/** Starts an upload that stalls at the backend. `outcome` resolves to its error, if any. */
async function startStalledUpload(jobId, type = 'stall') {
    const release = backend.addFault({type, request: 'PUT', count: 1});
    const outcome = backup.uploadJob(jobId).catch(error => error);
    await waitForRequest(application, 'PUT');
    return {release, outcome};
}

async function failUpload(jobId, fault = {type: 'disconnect'}) {
    backend.addFault({request: 'PUT', count: 1, ...fault});
    await expect(backup.uploadJob(jobId)).rejects.toThrow();
}

describe('with auto backup off', () => {
    test('finishing, editing, reconnecting and relaunching send no job request', async () => {
        const job = await recordSprayJob(application);
        await jobs.updateJob(job.id, {notes: 'Edited'});
        application.adapters.network.setOnline(false);
        application.adapters.network.setOnline(true);
        await relaunchApplication(application);

        expect(
            backend.requests.filter(request => request.includes('/jobs'))
        ).toEqual([]);
    });

    test('an edit marks an uploaded job as changed and is not uploaded', async () => {
        const job = await recordUploadedJob(application);

        await jobs.updateJob(job.id, {notes: 'Edited'});

        expect(
            await getBackupState(await relaunchApplication(application), job.id)
        ).toBe('changed');
    });

    test('Continue marks an uploaded job as changed', async () => {
        const job = await recordUploadedJob(application);

        await application.services.recorder.startRecording(job.id);

        expect(await getBackupState(application, job.id)).toBe('changed');
    });
});

test('the upload of an unfinished job is rejected', async () => {
    const job = await recordSprayJob(application, {status: 'paused'});

    await expect(backup.uploadJob(job.id)).rejects.toMatchObject({
        code: 'notFinished'
    });
});

test('a rejected upload is not sent after the job is finished', async () => {
    const job = await recordSprayJob(application, {status: 'paused'});
    await backup.uploadJob(job.id).catch(() => {});

    await application.services.recorder.finishJob(job.id);
    await relaunchApplication(application);

    expect(listCloudJobs(application)).toEqual([]);
});

test('two simultaneous uploads of a job send one request', async () => {
    const job = await recordSprayJob(application);

    await Promise.all([backup.uploadJob(job.id), backup.uploadJob(job.id)]);

    expect(countRequests(application, 'PUT')).toBe(1);
});

test('a job edited during its upload stays marked changed', async () => {
    const job = await recordSprayJob(application);
    const {release, outcome} = await startStalledUpload(job.id);

    await jobs.updateJob(job.id, {notes: 'Edited'});
    release();
    await outcome;

    expect(await getBackupState(application, job.id)).toBe('changed');
});

describe('on a slow server', () => {
    let job;

    beforeEach(async () => {
        job = await recordSprayJob(application);
        jest.useFakeTimers({advanceTimers: true});
    });
    afterEach(() => jest.useRealTimers());

    test.each([
        [10000, 'synced'],
        [21000, 'failed']
    ])(
        'an upload answered after %d ms ends as %s',
        async (delayMs, expectedState) => {
            backend.addFault({type: 'delay', delayMs});
            const outcome = backup.uploadJob(job.id).catch(error => error);
            await waitForRequest(application, 'PUT');

            await jest.advanceTimersByTimeAsync(delayMs);
            await outcome;

            expect(await getBackupState(application, job.id)).toBe(
                expectedState
            );
        }
    );
});

describe('a failed upload', () => {
    test.each([
        {type: 'disconnect'},
        {type: 'status', status: 500},
        {type: 'dropResponse'}
    ])('is retried at the next launch after %j', async fault => {
        const job = await recordSprayJob(application);
        await failUpload(job.id, fault);
        expect(await getBackupState(application, job.id)).toBe('failed');

        expect(
            await getBackupState(await relaunchApplication(application), job.id)
        ).toBe('synced');
    });

    test('is retried when the connection returns', async () => {
        const job = await recordSprayJob(application);
        application.adapters.network.setOnline(false);
        await expect(backup.uploadJob(job.id)).rejects.toMatchObject({
            code: 'offline'
        });

        application.adapters.network.setOnline(true);
        await waitForCloud(application);

        expect(await getBackupState(application, job.id)).toBe('synced');
    });

    test('is retried after signing in again following a 401', async () => {
        const job = await recordSprayJob(application);
        await failUpload(job.id, {type: 'status', status: 401});

        await signIn(application);

        expect(await getBackupState(application, job.id)).toBe('synced');
    });

    test('whose response was lost does not conflict with a later edit', async () => {
        const job = await recordSprayJob(application);
        await failUpload(job.id, {type: 'dropResponse'});
        await jobs.updateJob(job.id, {notes: 'Edited'});

        await backup.uploadJob(job.id);

        expect(listCloudJobs(application)).toMatchObject([{notes: 'Edited'}]);
    });
});

describe.each([413, 422])('a job rejected with status %d', status => {
    let job;

    beforeEach(async () => {
        job = await recordSprayJob(application);
        await failUpload(job.id, {type: 'status', status});
    });

    test('is not sent again on reconnection or at launch', async () => {
        application.adapters.network.setOnline(false);
        application.adapters.network.setOnline(true);
        await waitForCloud(application);

        expect(
            await getBackupState(await relaunchApplication(application), job.id)
        ).toBe('failed');
        expect(countRequests(application, 'PUT')).toBe(1);
    });

    test('is sent again on a tap on Upload', async () => {
        await backup.uploadJob(job.id);

        expect(await getBackupState(application, job.id)).toBe('synced');
    });

    test('is sent again by auto backup after an edit', async () => {
        await backup.setAutoBackup(true);

        await jobs.updateJob(job.id, {notes: 'Edited'});
        await waitForCloud(application);

        expect(listCloudJobs(application)).toMatchObject([{notes: 'Edited'}]);
    });
});

describe('a different account', () => {
    test('shows no job as backed up', async () => {
        const job = await recordUploadedJob(application);

        await signIn(application, OTHER_EMAIL);

        expect(await getBackupState(application, job.id)).toBe('otherAccount');
    });

    test('does not receive the retry of a failed upload', async () => {
        await failUpload((await recordSprayJob(application)).id);

        await signIn(application, OTHER_EMAIL);
        await relaunchApplication(application);

        expect(listCloudJobs(application, OTHER_EMAIL)).toEqual([]);
    });

    test('does not receive an upload that was running or waiting', async () => {
        const runningJob = await recordSprayJob(application);
        const waitingJob = await recordSprayJob(application);
        const {release, outcome} = await startStalledUpload(runningJob.id);
        const waitingOutcome = backup
            .uploadJob(waitingJob.id)
            .catch(error => error);

        await signIn(application, OTHER_EMAIL);
        release();

        expect(await Promise.all([outcome, waitingOutcome])).toMatchObject([
            {code: 'cancelled'},
            {code: 'cancelled'}
        ]);
        expect(listCloudJobs(application, OTHER_EMAIL)).toEqual([]);
        expect(await getBackupState(application, runningJob.id)).toBe(
            'otherAccount'
        );
    });

    test('receives a job on a tap on Upload', async () => {
        const job = await recordUploadedJob(application);
        await signIn(application, OTHER_EMAIL);

        await backup.uploadJob(job.id);

        expect(listCloudJobs(application, OTHER_EMAIL)).toMatchObject([
            {id: job.id}
        ]);
    });
});

test('an upload cut off by a sign-out completes at the next sign-in', async () => {
    const job = await recordSprayJob(application);
    const {outcome} = await startStalledUpload(job.id, 'stallResponse');
    await application.services.account.signOut();
    await outcome;

    await signIn(application);

    expect(await getBackupState(application, job.id)).toBe('synced');
});

test('a cloud deletion waits for the upload in flight, which cannot bring the copy back', async () => {
    const job = await recordSprayJob(application);
    const {release, outcome} = await startStalledUpload(job.id);

    await backup.deleteJob(job.id, {shouldDeleteCloudCopy: true});
    release();
    await outcome;
    await waitForCloud(application);

    expect(listCloudJobs(application)).toEqual([]);
    expect(listPendingActions(application)).toEqual([]);
});
