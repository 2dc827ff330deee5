import {readFileSync} from 'node:fs';
import path from 'node:path';

import {listJobBackups} from '../../database/backups';
import {openDatabase} from '../../database/openDatabase';
import {createSqlDriver} from '../../dev/fakes/sqlDriver';
import {
    selectBackup,
    selectPendingActions,
    selectRejectedDeletions
} from '../../reducers/backup_reducer';
import {
    createSignedInDevice,
    getBackupState,
    listCloudJobs,
    recordUploadedJob,
    relaunchApplication,
    setOnline
} from '../support/cloud';
import {expectReleasedBackupToRestore} from '../support/releasedBackup';

const DATABASE_PATH = path.join(
    __dirname,
    '../fixtures/databases/1.0.0.sqlite'
);

/** The database of release 1.0.0, which has one uploaded job, after `sql`. */
async function openReleasedDriver(sql, parameters) {
    const sqlDriver = await createSqlDriver({
        bytes: readFileSync(DATABASE_PATH)
    });
    await sqlDriver.execute(sql, parameters);
    return sqlDriver;
}

test('a backup of release 1.0.0 restores whole', async () =>
    expectReleasedBackupToRestore(await createSignedInDevice()));

test.each([
    [
        "share_url = 'https://example.com/s/a'",
        {shareUrl: 'https://example.com/s/a'}
    ],
    ["upload_request = 'manual'", {isUploadRequested: true}],
    ["upload_request = 'automatic'", {isUploadRequested: false}],
    [`conflict = '{"revision": 7}'`, {baseRevision: 1, cloudRevision: 7}]
])('a released row with %s becomes %j', async (assignment, expectedBackup) => {
    const database = await openDatabase(
        await openReleasedDriver(`UPDATE job_backups SET ${assignment}`)
    );

    expect(await listJobBackups(database)).toMatchObject([expectedBackup]);
});

describe('a deletion that was pending in release 1.0.0', () => {
    let otherDevice, job;

    const launchUpdatedDevice = async () =>
        createSignedInDevice({
            backend: otherDevice.adapters.backend,
            sqlDriver: await openReleasedDriver(
                "INSERT INTO pending_cloud_actions VALUES (?, ?, ?, 'deletion')",
                [
                    otherDevice.services.account.getState().userId,
                    job.id,
                    job.name
                ]
            )
        });

    beforeEach(async () => {
        otherDevice = await createSignedInDevice();
        job = await recordUploadedJob(otherDevice, {lengthM: 20});
        await otherDevice.services.backup.shareJob(job.id);
    });

    test('keeps the cloud copy, which may be newer', async () => {
        await launchUpdatedDevice();

        expect(listCloudJobs(otherDevice)).toHaveLength(1);
    });

    test('revokes the link of the cloud copy', async () => {
        await launchUpdatedDevice();

        await otherDevice.services.backup.checkCloud();

        expect(
            selectBackup(otherDevice.store.getState(), job.id).shareUrl
        ).toBeNull();
    });

    test('is reported as rejected', async () => {
        const {store} = await launchUpdatedDevice();

        expect(selectRejectedDeletions(store.getState())).toMatchObject([
            {id: job.id, baseRevision: null}
        ]);
    });

    test('ends without a notice when the cloud copy is gone', async () => {
        otherDevice.adapters.backend.simulateOtherDeviceDeletion(job.id);

        const {store} = await launchUpdatedDevice();

        expect(selectPendingActions(store.getState())).toEqual([]);
        expect(selectRejectedDeletions(store.getState())).toEqual([]);
    });
});

describe('a job of format 2 that release 1.0.0 restored without a member', () => {
    let device, job;

    beforeEach(async () => {
        device = await createSignedInDevice();
        job = await recordUploadedJob(device, {lengthM: 20, crop: 'Corn'});
        await setOnline(device, false);
        // As migrated: in step with the cloud, and with no format or feed cursor.
        const {sqlDriver} = device.adapters;
        await sqlDriver.execute('UPDATE jobs SET crop = NULL');
        await sqlDriver.execute('UPDATE backups SET format_version = NULL');
        await sqlDriver.execute('DELETE FROM cloud_accounts');
        device = await relaunchApplication(device);
    });

    test('gets the member from the cloud', async () => {
        await setOnline(device, true);

        expect((await device.services.jobs.getJob(job.id)).crop).toBe('Corn');
    });

    test('does not erase it in the cloud, even before the feed is read', async () => {
        await device.services.jobs.updateJob(job.id, {notes: 'Edited'});
        device.adapters.backend.addFault({
            type: 'disconnect',
            request: 'GET /changes',
            count: 1
        });
        await setOnline(device, true);

        await expect(
            device.services.backup.uploadJob(job.id)
        ).rejects.toMatchObject({code: 'conflict'});
    });
});

test('a cloud copy that was deleted before there were tombstones is found to be gone', async () => {
    const {adapters, services} = await createSignedInDevice();

    const device = await createSignedInDevice({
        backend: adapters.backend,
        sqlDriver: await openReleasedDriver(
            'UPDATE job_backups SET user_id = ?',
            [services.account.getState().userId]
        )
    });

    const [job] = await device.services.jobs.listJobs({search: 'pena'});
    expect(await getBackupState(device, job.id)).toBe('cloudDeleted');
});
