import {v4 as createId} from 'uuid';

import {
    bringToForeground,
    countRequests,
    createSecondDevice,
    createSignedInDevice,
    EMAIL,
    recordSprayJob,
    relaunchApplication,
    setOnline,
    turnOnAutoBackup,
    waitForCloud
} from '../support/cloud';
import {verifyAfterEachWrite} from '../support/verifyAfterEachWrite';

const FIELD = {id: createId(), name: 'North 80'};

let deviceA, deviceB, backend;

async function createDevices() {
    deviceA = await createSignedInDevice();
    deviceB = await createSecondDevice(deviceA);
    ({backend} = deviceA.adapters);
}

beforeEach(createDevices);

const getCollection = ({services}, kind = 'field') =>
    services.documents.getCollection(kind);
const sortNames = documents => documents.map(({name}) => name).sort();
const listNames = async (device, kind) =>
    sortNames(await getCollection(device, kind).listDocuments());
const listCloudNames = () =>
    sortNames(backend.listDocuments(EMAIL).map(({content}) => content));

async function saveField(device, changes) {
    await getCollection(device).saveDocument({...FIELD, ...changes});
    await waitForCloud(device);
}

async function deleteField(device) {
    await getCollection(device).deleteDocuments([FIELD.id]);
    await waitForCloud(device);
}

async function shareFieldAutomatically() {
    await saveField(deviceA);
    await turnOnAutoBackup(deviceA);
    await turnOnAutoBackup(deviceB);
}

/** Leaves B offline with its own edit, and the cloud with A's. */
async function editOnBothDevices(changesOnB = {name: 'B'}) {
    await shareFieldAutomatically();
    await setOnline(deviceB, false);
    await saveField(deviceA, {name: 'A'});
    await saveField(deviceB, changesOnB);
}

describe('with auto backup off', () => {
    test('nothing uploads', async () => {
        await saveField(deviceA);

        await relaunchApplication(deviceA);

        expect(countRequests(deviceA, 'POST /documents')).toBe(0);
    });

    test('nothing arrives', async () => {
        await saveField(deviceA);
        await deviceA.services.backup.backUpAll();

        await bringToForeground(deviceB);

        expect(await listNames(deviceB)).toEqual([]);
    });

    test('Restore brings every member', async () => {
        await saveField(deviceA, {notes: 'Wet corner'});
        await deviceA.services.backup.backUpAll();

        await deviceB.services.backup.restoreJobs();

        expect(await getCollection(deviceB).listDocuments()).toEqual([
            {...FIELD, notes: 'Wet corner'}
        ]);
    });

    test('Restore brings back a field that was deleted on this device', async () => {
        await saveField(deviceA);
        await deviceA.services.backup.backUpAll();
        await deleteField(deviceA);

        await deviceA.services.backup.restoreJobs();

        expect(await listNames(deviceA)).toEqual([FIELD.name]);
    });

    test('Back up now is rejected without a signal', async () => {
        await saveField(deviceA);
        await setOnline(deviceA, false);

        await expect(deviceA.services.backup.backUpAll()).rejects.toMatchObject(
            {code: 'offline'}
        );
    });

    test('Back up now completes when the signal returns', async () => {
        await saveField(deviceA);
        await setOnline(deviceA, false);
        await deviceA.services.backup.backUpAll().catch(() => {});

        await setOnline(deviceA, true);

        expect(listCloudNames()).toEqual([FIELD.name]);
    });
});

describe('with auto backup on', () => {
    test('500 fields take five requests each way', async () => {
        await getCollection(deviceA).saveDocuments(
            Array.from({length: 500}, (_, index) => ({
                id: createId(),
                name: `Field ${index}`
            }))
        );

        await turnOnAutoBackup(deviceA);
        await turnOnAutoBackup(deviceB);

        expect(await listNames(deviceB)).toHaveLength(500);
        expect(countRequests(deviceA, 'POST /documents/write')).toBe(5);
        expect(countRequests(deviceA, 'POST /documents/read')).toBe(5);
    });

    test('a deletion reaches the other device', async () => {
        await shareFieldAutomatically();

        await deleteField(deviceA);
        await bringToForeground(deviceB);

        expect(await listNames(deviceB)).toEqual([]);
    });

    test.each([
        ['first', ['A', 'B']],
        ['last', ['B', 'A']]
    ])('an edit survives a deletion that arrives %s', async (_, order) => {
        await shareFieldAutomatically();
        await setOnline(deviceA, false);
        await setOnline(deviceB, false);
        await deleteField(deviceA);
        await saveField(deviceB, {name: 'B'});

        for (const name of [...order, 'A']) {
            await setOnline(name === 'A' ? deviceA : deviceB, true);
            await bringToForeground(deviceA);
        }

        expect([await listNames(deviceA), await listNames(deviceB)]).toEqual([
            ['B'],
            ['B']
        ]);
    });

    test.each([
        null,
        {type: 'dropResponse', request: 'POST /documents/write'},
        {type: 'disconnect', request: 'POST /documents/read'}
    ])(
        'edits on two devices leave exactly one copy, with the fault %j',
        async fault => {
            await editOnBothDevices();
            if (fault) {
                backend.addFault({...fault, count: 1});
            }

            await setOnline(deviceB, true);
            await bringToForeground(deviceB);
            await bringToForeground(deviceA);

            const expectedNames = ['A', 'B (copy)'];
            expect(await listNames(deviceA)).toEqual(expectedNames);
            expect(await listNames(deviceB)).toEqual(expectedNames);
        }
    );

    test('process death after any write of a conflict leaves exactly one copy', () =>
        verifyAfterEachWrite({
            async arrange() {
                await createDevices();
                await editOnBothDevices();
                return {application: deviceB};
            },
            act: ({application}) => setOnline(application, true),
            async verify({application}) {
                expect(await listNames(application)).toEqual(['A', 'B (copy)']);
                expect(listCloudNames()).toEqual(['A', 'B (copy)']);
            }
        }));

    test('a full disk during a conflict loses neither version', async () => {
        await editOnBothDevices();
        deviceB.adapters.sqlDriver.setDiskFull(true);
        await setOnline(deviceB, true);
        deviceB.adapters.sqlDriver.setDiskFull(false);

        await bringToForeground(deviceB);

        expect(await listNames(deviceB)).toEqual(['A', 'B (copy)']);
    });

    test('the same edit on two devices makes no copy', async () => {
        await editOnBothDevices({name: 'A'});

        await setOnline(deviceB, true);

        expect(await listNames(deviceB)).toEqual(['A']);
    });

    test('an edit after a lost response makes no copy', async () => {
        await turnOnAutoBackup(deviceA);
        backend.addFault({type: 'dropResponse', request: 'POST', count: 1});
        await saveField(deviceA);

        await saveField(deviceA, {name: 'Renamed'});

        expect(listCloudNames()).toEqual(['Renamed']);
    });

    test('a document past the quota is reported', async () => {
        backend.setQuotaBytes(1);
        await turnOnAutoBackup(deviceA);

        await saveField(deviceA);

        expect(await deviceA.services.backup.getSummary()).toMatchObject({
            errorCode: 'quotaExceeded'
        });
    });
});

describe('a flag of a job', () => {
    let job;

    beforeEach(async () => {
        job = await recordSprayJob(deviceA, {lengthM: 20});
        await saveField(deviceA);
        await getCollection(deviceA, 'flag').saveDocument({
            id: createId(),
            jobId: job.id,
            name: 'Rock'
        });
        await deviceA.services.backup.uploadJob(job.id);
        await waitForCloud(deviceA);
    });

    test('goes with a tap on Upload, and an unrelated field does not', () => {
        expect(listCloudNames()).toEqual(['Rock']);
    });

    test.each([
        [false, ['Rock']],
        [true, []]
    ])(
        'with shouldDeleteCloudCopy %s leaves %j in the cloud',
        async (shouldDeleteCloudCopy, expectedNames) => {
            await deviceA.services.backup.deleteJob(job.id, {
                shouldDeleteCloudCopy
            });
            await waitForCloud(deviceA);

            expect(await listNames(deviceA, 'flag')).toEqual([]);
            expect(listCloudNames()).toEqual(expectedNames);
        }
    );

    test('stays with the job on a device that keeps the job', async () => {
        await deviceB.services.backup.restoreJobs();
        await turnOnAutoBackup(deviceB);

        await deviceA.services.backup.deleteJob(job.id, {
            shouldDeleteCloudCopy: true
        });
        await waitForCloud(deviceA);
        await bringToForeground(deviceB);

        expect(await listNames(deviceB, 'flag')).toEqual(['Rock']);
    });
});
