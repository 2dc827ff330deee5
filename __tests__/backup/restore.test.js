import {
    createSecondDevice,
    createSignedInDevice,
    getBackupState,
    OTHER_EMAIL,
    readPortableSnapshot,
    recordEditedJob,
    recordUploadedJob,
    signIn,
    waitForRequest
} from '../support/cloud';

let firstDevice, device, backend, backup;

beforeEach(async () => {
    firstDevice = await createSignedInDevice();
    device = await createSecondDevice(firstDevice);
    ({backend} = device.adapters);
    ({backup} = device.services);
});

afterEach(() => jest.restoreAllMocks());

const listJobNames = async () =>
    (await device.services.jobs.listJobs()).map(job => job.name).sort();

/** The backend lists the last uploaded job first. */
async function uploadJobs(...names) {
    const jobs = [];
    for (const name of names) {
        jobs.push(await recordUploadedJob(firstDevice, {name, lengthM: 20}));
    }
    return jobs;
}

test('details, pass edits, points, outline and guidance line are the same after a restore', async () => {
    const job = await recordEditedJob(firstDevice);
    await firstDevice.services.backup.uploadJob(job.id);

    await backup.restoreJobs();

    expect(await readPortableSnapshot(device, job.id)).toEqual(
        await readPortableSnapshot(firstDevice, job.id)
    );
});

test('a restored job shows as backed up, with its link', async () => {
    const [job] = await uploadJobs('A');
    const shareUrl = await firstDevice.services.backup.shareJob(job.id);

    await backup.restoreJobs();

    expect(await getBackupState(device, job.id)).toBe('synced');
    expect(backup.getState().backupsByJobId[job.id]).toMatchObject([
        {shareUrl}
    ]);
});

test('a job that is already on the device is left as it is', async () => {
    const [job] = await uploadJobs('A');
    await backup.restoreJobs();
    await device.services.jobs.updateJob(job.id, {name: 'Renamed'});

    await backup.restoreJobs();

    expect(await listJobNames()).toEqual(['Renamed']);
    expect(backup.getState().restore).toMatchObject({
        restoredCount: 0,
        skippedCount: 1
    });
});

test("this device's upload whose response was lost is not taken for another device's", async () => {
    const job = await recordUploadedJob(device);
    await device.services.jobs.updateJob(job.id, {name: 'Renamed'});
    backend.addFault({type: 'dropResponse', request: 'PUT'});
    await expect(backup.uploadJob(job.id)).rejects.toThrow();

    await backup.restoreJobs();

    expect(await getBackupState(device, job.id)).toBe('failed');
});

test.each([
    ['known', {loaded: 500, total: 1000, progress: 0.5}],
    ['unknown', {loaded: 500}]
])(
    'progress moves during a download of %s length',
    async (description, progressEvent) => {
        await uploadJobs('A');
        let progress;
        const observedDevice = await createSignedInDevice({
            backend,
            httpAdapter(config) {
                if (config.onDownloadProgress) {
                    config.onDownloadProgress(progressEvent);
                    ({progress} =
                        observedDevice.services.backup.getState().restore);
                }
                return backend.httpAdapter(config);
            }
        });

        await observedDevice.services.backup.restoreJobs();

        expect(progress).toBeGreaterThan(0);
        expect(progress).toBeLessThan(1);
    }
);

test('two simultaneous restores download each job once', async () => {
    await uploadJobs('A');

    await Promise.all([backup.restoreJobs(), backup.restoreJobs()]);

    expect(
        backend.requests.filter(request => request.startsWith('GET /jobs/'))
    ).toHaveLength(1);
});

describe('failures', () => {
    beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

    test.each([
        {type: 'status', status: 500},
        {type: 'status', status: 200},
        {type: 'disconnect'}
    ])('one job answered with %j does not stop the rest', async fault => {
        const [, failingJob] = await uploadJobs('A', 'B', 'C');
        backend.addFault({...fault, request: `GET /jobs/${failingJob.id}`});

        await backup.restoreJobs();

        expect(await listJobNames()).toEqual(['A', 'C']);
        expect(backup.getState().restore).toMatchObject({
            restoredCount: 2,
            failedJobNames: ['B']
        });
    });

    test('three connection failures in a row end the restore', async () => {
        await uploadJobs('A', 'B', 'C', 'D');
        backend.addFault({type: 'disconnect', request: 'GET /jobs/', count: 3});

        await backup.restoreJobs();

        expect(backup.getState().restore).toMatchObject({
            restoredCount: 0,
            errorCode: 'unreachable'
        });
    });

    test('a full disk ends the restore and leaves no part of a job', async () => {
        await uploadJobs('A', 'B');
        device.adapters.sqlDriver.setDiskFull(true);

        await backup.restoreJobs();

        expect(backup.getState().restore.errorCode).toBe('storageFull');
        expect(await listJobNames()).toEqual([]);
    });
});

describe('an interrupted restore', () => {
    let result;

    beforeEach(async () => {
        const [, stalledJob] = await uploadJobs('A', 'B', 'C');
        backend.addFault({
            type: 'stall',
            request: `GET /jobs/${stalledJob.id}`,
            count: 1
        });
        result = backup.restoreJobs();
        await waitForRequest(device, `GET /jobs/${stalledJob.id}`);
    });

    test('keeps the finished jobs', async () => {
        backup.cancelRestore();
        await result;

        expect(await listJobNames()).toEqual(['C']);
    });

    test('is completed by the next restore', async () => {
        backup.cancelRestore();
        await result;

        await backup.restoreJobs();

        expect(await listJobNames()).toEqual(['A', 'B', 'C']);
    });

    test('ends with its account, and the next account sees nothing of it', async () => {
        await signIn(device, OTHER_EMAIL);
        await result;

        const [job, ...otherJobs] = await device.services.jobs.listJobs();
        expect(otherJobs).toEqual([]);
        expect(await getBackupState(device, job.id)).toBe('otherAccount');
        expect(backup.getState().restore).toBeNull();
    });
});
