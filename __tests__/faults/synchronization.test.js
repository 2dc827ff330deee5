import {copyImplement, copyMix} from '../../utils/implement';
import {generateStraightDrive} from '../../dev/drives';
import {
    bringToForeground,
    createSecondDevice,
    createSignedInDevice,
    EMAIL,
    getBackupState,
    listCloudJobs,
    readPortableSnapshot,
    setOnline,
    turnOnAutoBackup,
    waitForCloud
} from '../support/cloud';
import {createTestField, getFarmPosition} from '../support/fields';
import {NORTH_LINE} from '../support/guidance';
import {createMix, createSprayer} from '../support/implements';
import {recordJob} from '../support/recordJob';
import {verifyAfterEachWrite} from '../support/verifyAfterEachWrite';

const DOCUMENT_KINDS = ['field', 'flag', 'guidanceLine', 'implement', 'mix'];

/** A signed-in device with a job and a document of each kind, none of them uploaded. */
async function createFarmDevice() {
    const device = await createSignedInDevice();
    const {services} = device;
    const field = await createTestField(services);
    const flag = await services.flags.createFlag({
        fieldId: field.id,
        type: 'rock',
        ...getFarmPosition(50, 50)
    });
    const implement = await createSprayer(services);
    const job = await recordJob(device, {
        ...copyImplement(implement),
        ...copyMix(await createMix(services)),
        field,
        drives: [generateStraightDrive({lengthM: 20})]
    });
    await services.guidanceLines.createLine(job.id, NORTH_LINE);
    await waitForCloud(device);
    return {device, flag, implement, job};
}

async function editFarm({device, flag, implement, job}) {
    const {services} = device;
    await services.flags.deleteFlag(flag.id);
    await services.implements.updateImplement(implement.id, {name: 'Renamed'});
    await services.jobs.updateJob(job.id, {notes: 'Edited'});
    await waitForCloud(device);
}

async function readFarm(device) {
    const {documents, jobs} = device.services;
    const farm = {jobs: []};
    for (const kind of DOCUMENT_KINDS) {
        farm[kind] = await documents.getCollection(kind).listDocuments();
    }
    for (const {id} of await jobs.listJobs()) {
        farm.jobs.push({
            snapshot: await readPortableSnapshot(device, id),
            backupState: await getBackupState(device, id)
        });
    }
    return farm;
}

/** Each `arrange` resolves to the `application` that transfers, and the `expectedFarm` that it must end with. */
const TRANSFERS = {
    'a first backup': {
        async arrange() {
            const {device} = await createFarmDevice();
            return {application: device, expectedFarm: await readFarm(device)};
        },
        transfer: application => application.services.backup.backUpAll()
    },
    'a restore': {
        async arrange() {
            const {device} = await createFarmDevice();
            await turnOnAutoBackup(device);
            return {
                application: await createSecondDevice(device),
                expectedFarm: await readFarm(device)
            };
        },
        transfer: application => application.services.backup.restoreJobs()
    },
    'sending edits and a deletion': {
        async arrange() {
            const farm = await createFarmDevice();
            const {device} = farm;
            await turnOnAutoBackup(device);
            await setOnline(device, false);
            await editFarm(farm);
            return {application: device, expectedFarm: await readFarm(device)};
        },
        async transfer(application) {
            await setOnline(application, true);
            await bringToForeground(application);
        }
    },
    'receiving edits and a deletion': {
        async arrange() {
            const farm = await createFarmDevice();
            await turnOnAutoBackup(farm.device);
            const application = await createSecondDevice(farm.device);
            await application.services.backup.restoreJobs();
            await turnOnAutoBackup(application);
            await editFarm(farm);
            return {application, expectedFarm: await readFarm(farm.device)};
        },
        transfer: bringToForeground
    }
};

/** The device and the cloud each hold `expectedFarm` once, with no copy from a false conflict. */
async function expectConvergence({application, expectedFarm}) {
    await waitForCloud(application);
    const jobs = expectedFarm.jobs.map(job => ({
        ...job,
        backupState: 'synced'
    }));
    const cloudContents = application.adapters.backend
        .listDocuments(EMAIL)
        .map(({content}) => content);

    expect(await readFarm(application)).toEqual({...expectedFarm, jobs});
    expect(listCloudJobs(application)).toHaveLength(jobs.length);
    expect(new Set(cloudContents)).toEqual(
        new Set(DOCUMENT_KINDS.flatMap(kind => expectedFarm[kind]))
    );
}

afterEach(() => jest.restoreAllMocks());

describe.each(Object.entries(TRANSFERS))('%s', (_, {arrange, transfer}) => {
    test('completes on a retry after process death at any write', () =>
        verifyAfterEachWrite({
            arrange,
            act: ({application}) => transfer(application),
            async verify(context) {
                await transfer(context.application);
                await expectConvergence(context);
            }
        }));

    test('completes on a retry after the disk filled at any write', async () => {
        jest.spyOn(console, 'warn').mockImplementation();
        let isInterrupted = true;
        for (let count = 0; isInterrupted; count += 1) {
            const context = await arrange();
            const {application} = context;
            const {sqlDriver} = application.adapters;
            const fullWriteCount = sqlDriver.getWriteCount() + count;
            sqlDriver.fillDiskAfterWrites(count);
            const error = await transfer(application).then(
                () => null,
                reason => reason
            );
            await waitForCloud(application);
            isInterrupted = sqlDriver.getWriteCount() >= fullWriteCount;
            sqlDriver.setDiskFull(false);

            await transfer(application);

            expect([undefined, 'storageFull']).toContain(error?.code);
            await expectConvergence(context);
            application.dispose();
        }
    });

    test('that is started twice at once has the effect of one', async () => {
        const context = await arrange();

        await Promise.all([
            transfer(context.application),
            transfer(context.application)
        ]);

        await expectConvergence(context);
    });
});
