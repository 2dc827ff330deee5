import {emitFixesFromNow} from '../../dev/sampleJobs/recordJob';
import {
    bringToForeground,
    createSecondDevice,
    createSignedInDevice,
    EMAIL,
    readPortableSnapshot,
    recordSprayJob,
    setOnline,
    turnOnAutoBackup,
    waitForCloud
} from '../support/cloud';
import {createStripField, recordFieldJob} from '../support/fieldJobs';

let deviceA, deviceB, backend, field;

beforeEach(async () => {
    deviceA = await createSignedInDevice();
    deviceB = await createSecondDevice(deviceA);
    ({backend} = deviceA.adapters);
    field = await createStripField(deviceA.services);
});

const listCloudKinds = () =>
    backend
        .listDocuments(EMAIL)
        .map(({kind}) => kind)
        .sort();

async function createFlag(device, note, parent = {fieldId: field.id}) {
    await device.services.flags.createFlag({
        ...parent,
        type: 'rock',
        note,
        lat: 42,
        lon: -93
    });
    await waitForCloud(device);
}

async function deleteField(device) {
    await device.services.fields.deleteField(field.id);
    await waitForCloud(device);
}

/** Resolves to the notes of the field's flags, or to null when the device lacks the field. */
async function listFlagNotes({services}) {
    const flags = await services.flags.listFlags({fieldId: field.id});
    return (
        (await services.fields.getField(field.id)) &&
        flags.map(flag => flag.note)
    );
}

describe('a tap on Upload of a job in a field', () => {
    let jobId;

    beforeEach(async () => {
        await createStripField(deviceA.services, {name: 'Unrelated'});
        await createFlag(deviceA, 'Old');
        jobId = await recordFieldJob(
            {
                ...deviceA.services,
                deliverFixes: fixes => emitFixesFromNow(deviceA, fixes)
            },
            field
        );
        await deviceA.services.backup.uploadJob(jobId);
        await waitForCloud(deviceA);
    });

    test('uploads that field and its flags, and no other field', () => {
        expect(listCloudKinds()).toEqual(['field', 'flag']);
    });

    test('lets another device restore the job with its field', async () => {
        await deviceB.services.backup.restoreJobs();

        expect(await readPortableSnapshot(deviceB, jobId)).toEqual(
            await readPortableSnapshot(deviceA, jobId)
        );
        expect(await deviceB.services.fields.getField(field.id)).toEqual(field);
    });
});

describe('a field that A deletes', () => {
    beforeEach(async () => {
        await createFlag(deviceA, 'Old');
        await turnOnAutoBackup(deviceA);
        await turnOnAutoBackup(deviceB);
    });

    test('goes from B and the cloud with its flags', async () => {
        await deleteField(deviceA);
        await bringToForeground(deviceB);

        expect(await listFlagNotes(deviceB)).toBeNull();
        expect(listCloudKinds()).toEqual([]);
    });

    test('stays deleted when B reads between two batches of the deletion', async () => {
        for (let index = 0; index < 100; index += 1) {
            await deviceA.services.flags.createFlag({
                fieldId: field.id,
                type: 'rock',
                lat: 42,
                lon: -93
            });
        }
        await waitForCloud(deviceA);
        await bringToForeground(deviceB);
        backend.addFault({
            type: 'dropResponse',
            request: 'POST /documents/write',
            count: 1
        });

        await deleteField(deviceA);
        await bringToForeground(deviceB);
        await bringToForeground(deviceA);
        await bringToForeground(deviceB);

        expect(listCloudKinds()).toEqual([]);
    });

    test('stays with a flag that B adds before it learns of the deletion', async () => {
        await setOnline(deviceB, false);
        await createFlag(deviceB, 'New');
        await deleteField(deviceA);

        await setOnline(deviceB, true);
        await bringToForeground(deviceA);

        expect(await listFlagNotes(deviceA)).toEqual(['New']);
        expect(await listFlagNotes(deviceB)).toEqual(['New']);
    });

    test('returns to A with a flag that B has uploaded meanwhile', async () => {
        await setOnline(deviceA, false);
        await deleteField(deviceA);
        await createFlag(deviceB, 'New');

        await setOnline(deviceA, true);

        expect(await listFlagNotes(deviceA)).toEqual(['New']);
        expect(listCloudKinds()).toEqual(['field', 'flag']);
    });

    test('is uploaded again with a flag that B sends with Back up now', async () => {
        await deviceB.services.backup.setAutoBackup(false);
        await createFlag(deviceB, 'New');
        await deleteField(deviceA);

        await deviceB.services.backup.backUpAll();

        expect(listCloudKinds()).toEqual(['field', 'flag']);
    });
});

test('the flags of a job that was never uploaded leave the cloud with it', async () => {
    await turnOnAutoBackup(deviceA);
    const job = await recordSprayJob(deviceA, {lengthM: 20, status: 'paused'});
    await createFlag(deviceA, 'Old', {jobId: job.id});

    await deviceA.services.backup.deleteJob(job.id);
    await waitForCloud(deviceA);

    expect(listCloudKinds()).toEqual(['field']);
});
