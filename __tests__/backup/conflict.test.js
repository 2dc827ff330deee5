import {LIMITS} from '../../utils/limits';
import {
    countRequests,
    createDivergedJob,
    createSecondDevice,
    createSignedInDevice,
    getBackupState,
    listCloudJobs,
    readPortableSnapshot,
    relaunchApplication,
    waitForCloud,
    waitForRequest
} from '../support/cloud';

let application, secondDevice, backup, jobs, job;

beforeEach(async () => {
    application = await createSignedInDevice();
    ({backup, jobs} = application.services);
    ({job, secondDevice} = await createDivergedJob(application));
    await expect(backup.uploadJob(job.id)).rejects.toMatchObject({
        code: 'conflict'
    });
});

const listNotes = jobList => jobList.map(({notes}) => notes).sort();

async function listAllNotes() {
    await waitForCloud(application);
    return {
        device: listNotes(await jobs.listJobs()),
        cloud: listNotes(listCloudJobs(application))
    };
}

async function uploadFromSecondDevice(details) {
    await secondDevice.services.jobs.updateJob(job.id, details);
    await secondDevice.services.backup.uploadJob(job.id);
}

test('neither a relaunch nor auto backup overwrites either version', async () => {
    await backup.setAutoBackup(true);
    await waitForCloud(application);

    const relaunched = await relaunchApplication(application);

    expect(await getBackupState(relaunched, job.id)).toBe('conflict');
    expect(await listAllNotes()).toEqual({
        device: ['Phone'],
        cloud: ['Tablet']
    });
});

test.each([
    ['device', ['Phone']],
    ['cloud', ['Tablet']],
    ['both', ['Phone', 'Tablet']]
])(
    'choosing %s leaves %j on the device and in the cloud',
    async (choice, expectedNotes) => {
        await backup.resolveConflict(job.id, choice);

        expect(await listAllNotes()).toEqual({
            device: expectedNotes,
            cloud: expectedNotes
        });
        expect(await getBackupState(application, job.id)).toBe('synced');
    }
);

test('choosing the cloud version gives the snapshot of the other device', async () => {
    await backup.resolveConflict(job.id, 'cloud');

    expect(await readPortableSnapshot(application, job.id)).toEqual(
        await readPortableSnapshot(secondDevice, job.id)
    );
});

test('choosing both twice at once makes one copy', async () => {
    await Promise.all([
        backup.resolveConflict(job.id, 'both'),
        backup.resolveConflict(job.id, 'both')
    ]);

    expect((await listAllNotes()).device).toEqual(['Phone', 'Tablet']);
});

test('the name of a copy stays within the limit', async () => {
    await jobs.updateJob(job.id, {name: 'x'.repeat(LIMITS.shortTextLength)});

    await backup.resolveConflict(job.id, 'both');

    const copy = (await jobs.listJobs()).find(({id}) => id !== job.id);
    expect(copy.name).toBe(`${'x'.repeat(LIMITS.shortTextLength - 7)} (copy)`);
});

describe('choosing both for a job without a field', () => {
    const FLAG = {type: 'rock', note: 'By the gate', lat: 41.5, lon: -93.5};
    const LINE = {
        kind: 'straight',
        positions: [
            [-93.5, 41.5],
            [-93.5, 41.51]
        ]
    };

    const findCopy = async () =>
        (await jobs.listJobs()).find(({id}) => id !== job.id);

    async function keepBothVersions() {
        await backup.resolveConflict(job.id, 'both');
        await waitForCloud(application);
        return findCopy();
    }

    const listFlags = ({services}, jobId) => services.flags.listFlags({jobId});

    beforeEach(async () => {
        const {flags, guidanceLines} = application.services;
        await flags.createFlag({...FLAG, jobId: job.id});
        await guidanceLines.createLine(job.id, LINE);
    });

    test('gives both jobs its flags', async () => {
        const copy = await keepBothVersions();

        expect(await listFlags(application, job.id)).toMatchObject([FLAG]);
        expect(await listFlags(application, copy.id)).toMatchObject([FLAG]);
    });

    test('gives the copy its lines, with the same one selected', async () => {
        const copy = await keepBothVersions();

        const {lines, line} =
            await application.services.guidanceLines.readJobGuidance(copy.id);
        expect(lines).toMatchObject([LINE]);
        expect(line).toEqual(lines[0]);
    });

    test('backs up the flags of the copy', async () => {
        const copy = await keepBothVersions();

        const newDevice = await createSecondDevice(application);
        await newDevice.services.backup.restoreJobs();
        expect(await listFlags(newDevice, copy.id)).toMatchObject([FLAG]);
    });

    test('copies each flag once when it is repeated after an interruption', async () => {
        const unsubscribe = jobs.subscribe(() => {
            unsubscribe();
            jobs.updateJob(job.id, {notes: 'Phone again'});
        });
        await expect(keepBothVersions()).rejects.toMatchObject({
            code: 'jobChanged'
        });

        const copy = await keepBothVersions();

        expect(await listFlags(application, copy.id)).toMatchObject([FLAG]);
    });
});

describe('when the cloud version has changed again since it was shown', () => {
    beforeEach(() => uploadFromSecondDevice({notes: 'Tablet again'}));

    test.each(['device', 'cloud', 'both'])(
        'choosing %s overwrites nothing and asks again',
        async choice => {
            await backup.resolveConflict(job.id, choice).catch(() => {});

            expect(await listAllNotes()).toEqual({
                device: ['Phone'],
                cloud: ['Tablet again']
            });
            expect(await getBackupState(application, job.id)).toBe('conflict');
        }
    );
});

test('a failed download of the cloud version changes nothing', async () => {
    application.adapters.backend.addFault({type: 'disconnect'});

    await expect(backup.resolveConflict(job.id, 'both')).rejects.toMatchObject({
        code: 'unreachable'
    });

    expect(await listAllNotes()).toEqual({
        device: ['Phone'],
        cloud: ['Tablet']
    });
});

test('an edit made while the cloud version downloads is not replaced', async () => {
    const downloadCount = countRequests(application, 'GET /jobs/');
    const release = application.adapters.backend.addFault({type: 'stall'});
    const result = backup.resolveConflict(job.id, 'cloud');
    await waitForRequest(application, 'GET /jobs/', downloadCount + 1);

    await jobs.updateJob(job.id, {notes: 'Phone again'});
    release();

    await expect(result).rejects.toMatchObject({code: 'jobChanged'});
    expect((await listAllNotes()).device).toEqual(['Phone again']);
});

test('choosing both again after an edit interrupted it makes one copy', async () => {
    const unsubscribe = jobs.subscribe(() => {
        unsubscribe();
        jobs.updateJob(job.id, {notes: 'Phone again'});
    });
    await expect(backup.resolveConflict(job.id, 'both')).rejects.toMatchObject({
        code: 'jobChanged'
    });

    await backup.resolveConflict(job.id, 'both');

    expect((await listAllNotes()).device).toEqual(['Phone again', 'Tablet']);
});

test('the conflict ends when the other device has deleted the cloud version', async () => {
    await secondDevice.services.backup.deleteJob(job.id, {
        shouldDeleteCloudCopy: true
    });
    await waitForCloud(secondDevice);

    await expect(backup.resolveConflict(job.id, 'cloud')).rejects.toMatchObject(
        {code: 'notFound'}
    );

    expect(await getBackupState(application, job.id)).toBe('cloudDeleted');
});
