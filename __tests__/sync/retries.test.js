import {
    bringToForeground,
    countRequests,
    createSignedInDevice,
    getBackupState,
    listCloudJobs,
    recordSprayJob,
    recordUploadedJob,
    setOnline,
    turnOnAutoBackup,
    waitForCloud,
    waitForRequest
} from '../support/cloud';

let application, backend, backup;

beforeEach(async () => {
    application = await createSignedInDevice();
    ({backend} = application.adapters);
    ({backup} = application.services);
    jest.useFakeTimers({advanceTimers: true});
});

afterEach(() => jest.useRealTimers());

async function advanceSeconds(seconds) {
    await jest.advanceTimersByTimeAsync(seconds * 1000);
    await waitForCloud(application);
}

const recordShortJob = () => recordSprayJob(application, {lengthM: 20});

describe('when one request fails just after reconnecting', () => {
    beforeEach(async () => {
        const job = await recordUploadedJob(application, {lengthM: 20});
        await backup.shareJob(job.id);
        await setOnline(application, false);
        await backup.revokeShareLink(job.id);
        await waitForCloud(application);
        backend.addFault({type: 'disconnect', count: 1});
        await setOnline(application, true);
    });

    test.each([
        ['after a delay', () => advanceSeconds(5)],
        ['in the foreground', () => bringToForeground(application)]
    ])('the revocation is sent %s', async (_, trigger) => {
        expect(listCloudJobs(application)[0].shareToken).not.toBeNull();

        await trigger();

        expect(listCloudJobs(application)[0].shareToken).toBeNull();
    });
});

test('the delay between retries doubles', async () => {
    backend.addFault({type: 'disconnect'});
    await bringToForeground(application);
    const retryCounts = [];

    for (let step = 0; step < 7; step += 1) {
        const requestCount = backend.requests.length;
        await advanceSeconds(5);
        retryCounts.push(backend.requests.length - requestCount);
    }

    expect(retryCounts).toEqual([1, 0, 1, 0, 0, 0, 1]);
});

describe('after a 503 with Retry-After', () => {
    let job;

    beforeEach(async () => {
        job = await recordShortJob();
        backend.addFault({
            type: 'status',
            status: 503,
            code: 'server_busy',
            retryAfterS: 600,
            request: 'PUT',
            count: 1
        });
        await expect(backup.uploadJob(job.id)).rejects.toMatchObject({
            code: 'serverBusy'
        });
    });

    test('nothing is sent before that time, not even in the foreground', async () => {
        const requestCount = backend.requests.length;

        await advanceSeconds(500);
        await bringToForeground(application);

        expect(backend.requests).toHaveLength(requestCount);
    });

    test('the upload follows at that time', async () => {
        await advanceSeconds(600);

        expect(await getBackupState(application, job.id)).toBe('synced');
    });
});

describe('an upload past the quota', () => {
    let uploadedJob, job;

    beforeEach(async () => {
        uploadedJob = await recordUploadedJob(application, {lengthM: 20});
        job = await recordShortJob();
        backend.setQuotaBytes(1);
        await turnOnAutoBackup(application);
    });

    test('is not sent again and again', async () => {
        const uploadCount = countRequests(application, 'PUT');

        await advanceSeconds(3600);
        await bringToForeground(application);

        expect(countRequests(application, 'PUT')).toBe(uploadCount);
    });

    test('is sent again when a deletion has made room', async () => {
        backend.setQuotaBytes(Infinity);

        await backup.deleteJob(uploadedJob.id, {shouldDeleteCloudCopy: true});
        await waitForCloud(application);

        expect(await getBackupState(application, job.id)).toBe('synced');
    });
});

test('a job that keeps failing does not hold up the others', async () => {
    const otherJob = await recordShortJob();
    const {id} = await recordShortJob();
    backend.addFault({type: 'disconnect', request: `PUT /jobs/${id}`});

    await turnOnAutoBackup(application);
    await advanceSeconds(5);

    expect(listCloudJobs(application)).toMatchObject([{id: otherJob.id}]);
});

test('a job finished offline with auto backup waits for a signal', async () => {
    await turnOnAutoBackup(application);
    await setOnline(application, false);

    const job = await recordShortJob();
    await waitForCloud(application);

    expect(await getBackupState(application, job.id)).toBe('waiting');
});

test('an empty 200 from a proxy is a failed upload', async () => {
    const job = await recordShortJob();
    backend.addFault({type: 'emptyResponse', request: 'PUT'});

    await expect(backup.uploadJob(job.id)).rejects.toThrow();

    expect(await getBackupState(application, job.id)).toBe('failed');
});

test('the upload of a job that is deleted meanwhile does not report success', async () => {
    const job = await recordShortJob();
    const release = backend.addFault({type: 'stall', request: 'PUT'});
    const upload = backup.uploadJob(job.id);
    await waitForRequest(application, 'PUT');

    await backup.deleteJob(job.id);
    release();

    await expect(upload).rejects.toMatchObject({code: 'jobNotFound'});
});

test('a synchronization with no change is one request, and reads no job', async () => {
    await recordUploadedJob(application, {lengthM: 20});
    await turnOnAutoBackup(application);
    const requestCount = backend.requests.length;
    const execute = jest.spyOn(application.adapters.sqlDriver, 'execute');

    await bringToForeground(application);

    expect(backend.requests.slice(requestCount)).toEqual(['GET /changes']);
    expect(
        execute.mock.calls.filter(([sql]) =>
            /\b(jobs|backups|documents)\b/.test(sql)
        )
    ).toEqual([]);
});
