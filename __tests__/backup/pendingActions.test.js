import {
    createSecondDevice,
    createSignedInDevice,
    getBackupState,
    listCloudJobs,
    listPendingActions,
    OTHER_EMAIL,
    recordUploadedJob,
    relaunchApplication,
    signIn,
    waitForCloud
} from '../support/cloud';

let application, backend, network, backup, job;

beforeEach(async () => {
    application = await createSignedInDevice();
    ({backend, network} = application.adapters);
    ({backup} = application.services);
    job = await recordUploadedJob(application);
});

async function deleteJob(options) {
    await backup.deleteJob(job.id, options);
    await waitForCloud(application);
}

async function revokeLink() {
    await backup.revokeShareLink(job.id);
    await waitForCloud(application);
}

async function reconnectNetwork() {
    network.setOnline(true);
    await waitForCloud(application);
}

describe('deleting a job', () => {
    test('keeps its cloud copy unless asked', async () => {
        await deleteJob();

        expect(listCloudJobs(application)).toHaveLength(1);
    });

    test('revokes its link although the cloud copy is kept', async () => {
        await backup.shareJob(job.id);

        await deleteJob();

        expect(listCloudJobs(application)).toMatchObject([{shareToken: null}]);
    });

    test('while signed out revokes its link at the next sign-in', async () => {
        await backup.shareJob(job.id);
        await application.services.account.signOut();
        await deleteJob();

        await signIn(application);

        expect(listCloudJobs(application)).toMatchObject([{shareToken: null}]);
    });
});

describe('a cloud deletion', () => {
    test('made offline is pending', async () => {
        network.setOnline(false);

        await deleteJob({shouldDeleteCloudCopy: true});

        expect(listPendingActions(application)).toMatchObject([
            {pendingAction: 'deletion', name: job.name}
        ]);
    });

    test('made offline completes when the connection returns', async () => {
        network.setOnline(false);
        await deleteJob({shouldDeleteCloudCopy: true});

        await reconnectNetwork();

        expect(listCloudJobs(application)).toEqual([]);
        expect(listPendingActions(application)).toEqual([]);
    });

    test.each([{type: 'status', status: 503}, {type: 'dropResponse'}])(
        'completes at the next launch after %j',
        async fault => {
            backend.addFault({...fault, count: 1});
            await deleteJob({shouldDeleteCloudCopy: true});

            const relaunched = await relaunchApplication(application);

            expect(listCloudJobs(relaunched)).toEqual([]);
            expect(listPendingActions(relaunched)).toEqual([]);
        }
    );

    test('that is pending keeps the job out of a restore', async () => {
        backend.addFault({type: 'disconnect', request: 'DELETE'});
        await deleteJob({shouldDeleteCloudCopy: true});

        await backup.restoreJobs();

        expect(await application.services.jobs.listJobs()).toEqual([]);
    });

    test('applies to its own account, not to another that holds the same job', async () => {
        await signIn(application, OTHER_EMAIL);
        await backup.uploadJob(job.id);
        backend.addFault({type: 'disconnect', request: 'DELETE', count: 1});
        await deleteJob({shouldDeleteCloudCopy: true});

        await signIn(application);
        expect(listCloudJobs(application)).toHaveLength(1);
        await signIn(application, OTHER_EMAIL);

        expect(listCloudJobs(application, OTHER_EMAIL)).toEqual([]);
    });
});

describe('a link', () => {
    beforeEach(() => backup.shareJob(job.id));

    test('turned off offline is revoked when the connection returns', async () => {
        network.setOnline(false);
        await revokeLink();

        await reconnectNetwork();

        expect(listCloudJobs(application)).toMatchObject([{shareToken: null}]);
    });

    test('that is waiting to be turned off is not handed out again', async () => {
        const firstUrl = await backup.shareJob(job.id);
        backend.addFault({type: 'disconnect', count: 1});
        await revokeLink();

        expect(await backup.shareJob(job.id)).not.toBe(firstUrl);
    });

    test('that is waiting to be turned off ends before new content is uploaded', async () => {
        backend.addFault({type: 'disconnect', count: 1});
        await revokeLink();

        await backup.uploadJob(job.id);

        expect(
            backend.requests
                .filter(request => request.includes('/jobs/'))
                .slice(-2)
        ).toEqual([`DELETE /jobs/${job.id}/share`, `PUT /jobs/${job.id}`]);
    });

    test('that exists can be shared again without a connection', async () => {
        const url = await backup.shareJob(job.id);
        network.setOnline(false);

        expect(await backup.shareJob(job.id)).toBe(url);
    });

    test('to a cloud copy that another device deleted is refused, and the job shows that', async () => {
        const secondDevice = await createSecondDevice(application);
        await secondDevice.services.backup.restoreJobs();
        await secondDevice.services.backup.deleteJob(job.id, {
            shouldDeleteCloudCopy: true
        });
        await waitForCloud(secondDevice);

        await expect(backup.shareJob(job.id)).rejects.toMatchObject({
            code: 'notFound'
        });

        expect(await getBackupState(application, job.id)).toBe('cloudDeleted');
    });
});
