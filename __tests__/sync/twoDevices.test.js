import {
    selectBackup,
    selectRejectedDeletions
} from '../../reducers/backup_reducer';
import {
    bringToForeground,
    countRequests,
    createSecondDevice,
    createSignedInDevice,
    getBackupState,
    listCloudJobs,
    listPendingActions,
    readPortableSnapshot,
    recordUploadedJob,
    relaunchApplication,
    setOnline,
    signIn,
    turnOnAutoBackup,
    waitForCloud,
    waitForRequest
} from '../support/cloud';

let deviceA, deviceB, backend, job;

beforeEach(async () => {
    deviceA = await createSignedInDevice();
    ({backend} = deviceA.adapters);
    job = await recordUploadedJob(deviceA, {lengthM: 40});
    deviceB = await createSecondDevice(deviceA);
    await deviceB.services.backup.restoreJobs();
    await waitForCloud(deviceB);
});

async function deleteJob(device, shouldDeleteCloudCopy = true) {
    await device.services.backup.deleteJob(job.id, {shouldDeleteCloudCopy});
    await waitForCloud(device);
}

async function editJob(device, changes = {notes: 'Edited'}) {
    await device.services.jobs.updateJob(job.id, changes);
    await waitForCloud(device);
}

async function editAndUpload(device, changes) {
    await editJob(device, changes);
    await device.services.backup.uploadJob(job.id);
    await waitForCloud(device);
}

const getShareUrl = ({store}) =>
    selectBackup(store.getState(), job.id).shareUrl;

describe('after A deletes the cloud copy', () => {
    test.each([
        ['in the foreground', bringToForeground],
        [
            'on reconnecting',
            device =>
                setOnline(device, false).then(() => setOnline(device, true))
        ],
        ['at launch', relaunchApplication]
    ])('B keeps its job and learns it %s', async (_, trigger) => {
        await deleteJob(deviceA);

        const device = (await trigger(deviceB)) ?? deviceB;

        expect(await getBackupState(device, job.id)).toBe('cloudDeleted');
    });

    test('auto backup on B does not bring it back, even after an edit', async () => {
        await turnOnAutoBackup(deviceB);
        await deleteJob(deviceA);

        await editJob(deviceB);
        await relaunchApplication(deviceB);

        expect(listCloudJobs(deviceA)).toEqual([]);
    });

    test('an earlier tap on B that waited for a signal does not bring it back', async () => {
        await setOnline(deviceB, false);
        await expect(editAndUpload(deviceB)).rejects.toMatchObject({
            code: 'offline'
        });
        await deleteJob(deviceA);

        await setOnline(deviceB, true);

        expect(listCloudJobs(deviceA)).toEqual([]);
    });

    test('a tap on Upload on B brings it back', async () => {
        await deleteJob(deviceA);

        await deviceB.services.backup.uploadJob(job.id);

        expect(listCloudJobs(deviceA)).toMatchObject([{id: job.id}]);
    });
});

describe('when A deletes offline and B uploads a newer version', () => {
    beforeEach(async () => {
        await deviceA.services.backup.shareJob(job.id);
        await setOnline(deviceA, false);
        await deleteJob(deviceA);
        await editAndUpload(deviceB);
        await setOnline(deviceA, true);
    });

    test('the copy stays, without its link', () => {
        expect(listCloudJobs(deviceA)).toMatchObject([
            {notes: 'Edited', shareToken: null}
        ]);
    });

    test('A says so and has nothing pending', () => {
        expect(selectRejectedDeletions(deviceA.store.getState())).toMatchObject(
            [{name: job.name}]
        );
        expect(listPendingActions(deviceA)).toEqual([]);
    });
});

describe('after B changes the acres and uploads', () => {
    beforeEach(() => editAndUpload(deviceB, {widthM: job.widthM / 2}));

    test.each([
        ['in the foreground', bringToForeground],
        [
            'before it shares a link',
            ({services}) => services.backup.shareJob(job.id)
        ],
        [
            'on a tap on Upload',
            ({services}) => services.backup.uploadJob(job.id)
        ]
    ])('an unedited A takes that version %s', async (_, trigger) => {
        await trigger(deviceA);

        expect(await readPortableSnapshot(deviceA, job.id)).toEqual(
            await readPortableSnapshot(deviceB, job.id)
        );
        expect(await getBackupState(deviceA, job.id)).toBe('synced');
    });

    test('A does not show its version as backed up while the download fails', async () => {
        backend.addFault({type: 'disconnect', request: 'GET /jobs/'});

        await bringToForeground(deviceA);

        expect(await getBackupState(deviceA, job.id)).toBe('outdated');
    });

    test('an edit on A during the download is kept', async () => {
        const downloadCount = countRequests(deviceA, 'GET /jobs/');
        const release = backend.addFault({
            type: 'stall',
            request: 'GET /jobs/'
        });
        const synchronization = bringToForeground(deviceA);
        await waitForRequest(deviceA, 'GET /jobs/', downloadCount + 1);

        await deviceA.services.jobs.updateJob(job.id, {notes: 'Edited'});
        release();
        await synchronization;

        expect(await getBackupState(deviceA, job.id)).toBe('conflict');
    });

    test('an edited A shares no link to the other version', async () => {
        await editJob(deviceA);

        await expect(
            deviceA.services.backup.shareJob(job.id)
        ).rejects.toMatchObject({code: 'conflict'});
    });
});

describe('after a newer app has uploaded the job', () => {
    beforeEach(() =>
        backend.simulateOtherDeviceUpload(
            job.id,
            {seedLot: 'A7'},
            {formatVersion: 3}
        )
    );

    test('this app asks to be updated and keeps its version', async () => {
        await bringToForeground(deviceA);

        expect(await getBackupState(deviceA, job.id)).toBe('appOutdated');
        expect(await deviceA.services.jobs.getJob(job.id)).toEqual(job);
    });

    test('its upload erases no member', async () => {
        await expect(editAndUpload(deviceA)).rejects.toMatchObject({
            code: 'appOutdated'
        });

        expect(listCloudJobs(deviceA)).toMatchObject([{seedLot: 'A7'}]);
    });

    test('Restore leaves the job out and counts it', async () => {
        const {backup, jobs} = (await createSecondDevice(deviceA)).services;

        await backup.restoreJobs();

        expect(await jobs.listJobs()).toEqual([]);
        expect(backup.getState().restore.newerFormatCount).toBe(1);
    });
});

describe('a link made on A', () => {
    let url;

    beforeEach(async () => {
        url = await deviceA.services.backup.shareJob(job.id);
    });

    test('shows on B', async () => {
        await bringToForeground(deviceB);

        expect(getShareUrl(deviceB)).toBe(url);
    });

    test('no longer shows on A after B turns it off', async () => {
        await deviceB.services.backup.revokeShareLink(job.id);
        await waitForCloud(deviceB);

        await bringToForeground(deviceA);

        expect(getShareUrl(deviceA)).toBeNull();
    });

    test('ends when B deletes the job without knowing of it', async () => {
        await deleteJob(deviceB, false);

        expect(listCloudJobs(deviceA)).toMatchObject([{shareToken: null}]);
    });
});

describe.each([
    ['signed in', async () => {}],
    ['signed out', device => device.services.account.signOut()]
])('when A deletes the account while B is %s', (_, prepareDevice) => {
    async function deleteAccountAndSignInAgain() {
        await prepareDevice(deviceB);
        await deviceA.services.account.deleteAccount();
        await setOnline(deviceB, true);
        await signIn(deviceB);
    }

    test('B claims no cloud copy after signing in again', async () => {
        await deleteAccountAndSignInAgain();

        expect(await getBackupState(deviceB, job.id)).toBe('local');
    });

    test('B no longer waits to delete from that account', async () => {
        await setOnline(deviceB, false);
        await deleteJob(deviceB);

        await deleteAccountAndSignInAgain();

        expect(listPendingActions(deviceB)).toEqual([]);
    });
});
