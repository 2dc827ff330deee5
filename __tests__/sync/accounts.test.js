import {
    createSignedInDevice,
    EMAIL,
    getBackupState,
    listCloudJobs,
    OTHER_EMAIL,
    recordSprayJob,
    recordUploadedJob,
    signIn,
    turnOnAutoBackup,
    waitForCloud
} from '../support/cloud';
import {createTestApplication} from '../support/createTestApplication';

describe('on a device that a second account signs in to', () => {
    let application, backend, fields, field, localJob;

    beforeEach(async () => {
        application = await createSignedInDevice();
        ({backend} = application.adapters);
        fields = application.services.documents.getCollection('field');
        field = {id: application.adapters.createId(), name: 'North 80'};
        await fields.saveDocument(field);
        await recordUploadedJob(application, {lengthM: 20});
        await application.services.backup.backUpAll();
        localJob = await recordSprayJob(application, {lengthM: 20});
        await waitForCloud(application);
        await signIn(application, OTHER_EMAIL);
    });

    const countUploads = () => [
        listCloudJobs(application, OTHER_EMAIL).length,
        backend.listDocuments(OTHER_EMAIL).length
    ];

    test.each([
        ['auto backup', turnOnAutoBackup],
        ['Back up now', ({services}) => services.backup.backUpAll()]
    ])('%s leaves out the first account’s work', async (_, startUploads) => {
        await startUploads(application);

        expect(countUploads()).toEqual([0, 0]);
    });

    test('that work is uploaded when it is chosen', async () => {
        await turnOnAutoBackup(application, {shouldIncludeOtherAccounts: true});

        expect(countUploads()).toEqual([2, 1]);
    });

    test('a job that the first account never uploaded is labeled as its', async () => {
        expect(await getBackupState(application, localJob.id)).toBe(
            'otherAccount'
        );
    });

    test('deleting a field leaves the first account’s backup alone', async () => {
        await fields.deleteDocuments([field.id]);

        await signIn(application);
        await turnOnAutoBackup(application);

        expect(backend.listDocuments(EMAIL)).toHaveLength(1);
    });
});

test('jobs from before any sign-in go to the first account that asks', async () => {
    const application = await createTestApplication();
    await recordSprayJob(application, {lengthM: 20});
    await signIn(application);

    await turnOnAutoBackup(application);

    expect(listCloudJobs(application)).toHaveLength(1);
});

test('jobs from before a sign-in are left out of the next account', async () => {
    const application = await createTestApplication();
    await recordSprayJob(application, {lengthM: 20});
    await signIn(application);
    await signIn(application, OTHER_EMAIL);

    await turnOnAutoBackup(application);

    expect(listCloudJobs(application, OTHER_EMAIL)).toEqual([]);
});

test('jobs of a deleted account belong to the new one of the same address', async () => {
    const application = await createSignedInDevice();
    const job = await recordUploadedJob(application, {lengthM: 20});
    await application.services.account.signOut();
    application.adapters.backend.simulateAccountDeletion(EMAIL);
    await signIn(application);

    await signIn(application, OTHER_EMAIL);

    expect(await getBackupState(application, job.id)).toBe('otherAccount');
});

test('after the server is restored from a dump, no job counts as backed up', async () => {
    let isRestoredFromDump = false;
    const {backend} = (await createSignedInDevice()).adapters;
    // Such a server is behind the device's cursor.
    const application = await createSignedInDevice({
        backend,
        httpAdapter: config =>
            backend.httpAdapter(
                isRestoredFromDump && config.params?.since
                    ? {...config, params: {since: Number.MAX_SAFE_INTEGER}}
                    : config
            )
    });
    const job = await recordUploadedJob(application, {lengthM: 20});
    isRestoredFromDump = true;

    await application.services.backup.checkCloud();
    isRestoredFromDump = false;

    expect(await getBackupState(application, job.id)).toBe('changed');
});
