import {createUniformGenerator} from '../../../dev/drives/random';
import {selectBackup} from '../../../reducers/backup_reducer';
import {
    bringToForeground,
    getBackupState,
    listPendingActions,
    recordUploadedJob,
    setOnline,
    waitForCloud
} from '../cloud';
import {createDirectApi} from '../releasedBackup';
import {suspendRetryTimers} from '../suspendRetryTimers';
import {
    ACTIONS,
    getFields,
    keepBothVersions,
    setAutoBackup,
    uploadJob
} from './actions';
import {createModelDevice} from './createModelDevice';

const DEVICE_COUNT = 3;
// What a screen would show as a message.
const EXPECTED_ERROR_CODES = [
    'cloudCopyDeleted',
    'conflict',
    'notFinished',
    'notFound',
    'offline',
    'unreachable'
];
const WEIGHTED_ACTION_NAMES = Object.entries(ACTIONS).flatMap(
    ([name, {weight}]) => Array(weight).fill(name)
);

const compareNotes = (a, b) => a.notes.localeCompare(b.notes);
const mapNotesById = items =>
    Object.fromEntries(items.map(({id, notes}) => [id, notes]));

function createModel(seed) {
    const getUniform = createUniformGenerator(seed);
    let versionCount = 0;
    const versions = new Set();
    return {
        versions,
        versionsByRevision: new Map(),
        pick: items => items[Math.floor(getUniform() * items.length)],
        createVersion() {
            versionCount += 1;
            versions.add(`v${versionCount}`);
            return `v${versionCount}`;
        }
    };
}

/** Ids are random, so the order that a seed relies on is that of the notes. */
async function readDevice({application}) {
    return {
        jobs: (await application.services.jobs.listJobs()).sort(compareNotes),
        fields: (await getFields(application).listDocuments()).sort(
            compareNotes
        )
    };
}

async function readCloud({api, devices, model}) {
    const session = devices[0].application.services.account.getSession();
    const {jobs, documents} = await api.listChanges(session, 0);
    return {
        jobs: jobs.map(job => ({
            ...job,
            notes: model.versionsByRevision.get(job.revision)
        })),
        fields: (await api.readDocuments(session, documents)).map(
            ({content}) => content
        )
    };
}

async function expectOnlyRequestedUploads(device) {
    const uploads = device.uploads.splice(0);
    const unrequestedUploads = uploads.filter(
        ({jobId, isAutoBackupOn}) =>
            !isAutoBackupOn &&
            !(jobId
                ? device.requestedJobIds.has(jobId)
                : device.areFieldsRequested)
    );
    expect(unrequestedUploads).toEqual([]);
    uploads
        .filter(upload => upload.isConfirmed)
        .forEach(({jobId}) => device.requestedJobIds.delete(jobId));
    const {dueDocuments} =
        await device.application.services.backup.getSummary();
    device.areFieldsRequested &&= dueDocuments.length > 0;
}

async function expectInvariants(world) {
    const copies = [await readCloud(world)];
    for (const device of world.devices) {
        await waitForCloud(device.application);
        await expectOnlyRequestedUploads(device);
        const content = await readDevice(device);
        const jobIds = new Set(content.jobs.map(job => job.id));
        // The cloud never deletes a job from a device.
        expect([...device.jobIds].filter(id => !jobIds.has(id))).toEqual([]);
        device.jobIds = jobIds;
        copies.push(content);
    }
    const storedVersions = copies
        .flatMap(({jobs, fields}) => [...jobs, ...fields])
        .map(item => item.notes);
    expect(
        [...world.model.versions].filter(
            version => !storedVersions.includes(version)
        )
    ).toEqual([]);
}

/** Each job on a device that has just synchronized shows the state that the cloud has. */
async function expectTrueStates(world, device) {
    const {application} = device;
    const cloud = await readCloud(world);
    for (const job of (await readDevice(device)).jobs) {
        const cloudJob = cloud.jobs.find(({id}) => id === job.id);
        const state = await getBackupState(application, job.id);
        const expectedStates = cloudJob
            ? [
                  'changed',
                  'conflict',
                  ...(cloudJob.notes === job.notes ? ['synced'] : [])
              ]
            : ['local', 'cloudDeleted'];
        expect(expectedStates).toContain(state);
        expect(
            selectBackup(application.store.getState(), job.id).shareUrl
        ).toBe(cloudJob?.shareUrl ?? null);
    }
    expect(listPendingActions(application)).toEqual([]);
}

async function runRandomAction(world, history) {
    const {devices, model} = world;
    const device = model.pick(devices);
    const name = model.pick(WEIGHTED_ACTION_NAMES);
    const {jobs, fields} = await readDevice(device);
    const items = {job: model.pick(jobs), field: model.pick(fields)};
    const {requiredItem, run} = ACTIONS[name];
    if (requiredItem && !items[requiredItem]) {
        return;
    }
    const {application} = device;
    const canSynchronize =
        application.adapters.network.isOnline() && !device.fault;
    history.push(
        `${devices.indexOf(device)} ${name} ${items[requiredItem]?.notes ?? ''}`
    );
    try {
        await run({
            application,
            device,
            model,
            jobCount: jobs.length,
            ...items
        });
    } catch (error) {
        if (!EXPECTED_ERROR_CODES.includes(error.code)) {
            throw error;
        }
    }
    await waitForCloud(device.application);
    if (canSynchronize && ['bringToForeground', 'restart'].includes(name)) {
        await expectTrueStates(world, device);
    }
}

/** Does what a user would to have everything everywhere, and discards nothing. */
async function synchronizeAllItems({model}, device) {
    const {application} = device;
    const context = {application, device, model};
    await setAutoBackup(context, true);
    await waitForCloud(application);
    for (const job of (await readDevice(device)).jobs) {
        if (job.status !== 'finished') {
            await application.services.recorder.finishJob(job.id);
            await waitForCloud(application);
        }
        await keepBothVersions({...context, job});
        if ((await getBackupState(application, job.id)) === 'cloudDeleted') {
            await uploadJob({...context, job});
        }
        await waitForCloud(application);
    }
}

async function expectAgreement(world) {
    const {devices} = world;
    for (const device of devices) {
        device.fault = null;
        await setOnline(device.application, true);
        await bringToForeground(device.application);
        await expectTrueStates(world, device);
    }
    for (const device of devices) {
        await synchronizeAllItems(world, device);
    }
    const cloud = await readCloud(world);
    for (const device of devices) {
        await device.application.services.backup.restoreJobs();
        await bringToForeground(device.application);
        const {jobs, fields} = await readDevice(device);
        expect(mapNotesById(jobs)).toEqual(mapNotesById(cloud.jobs));
        expect(mapNotesById(fields)).toEqual(mapNotesById(cloud.fields));
    }
}

/** Every device starts with the same job and field, so that a short run has conflicts. */
async function shareFirstItems({devices, model}) {
    const [{application}] = devices;
    await recordUploadedJob(application, {
        lengthM: 12,
        notes: model.createVersion()
    });
    await ACTIONS.createField.run({application, model});
    await application.services.backup.backUpAll();
    for (const device of devices) {
        await device.application.services.backup.restoreJobs();
        await waitForCloud(device.application);
        device.uploads = [];
    }
}

/**
 * Runs `stepCount` random actions on three devices of one account. After each, no version that the
 * user has not discarded is lost and nothing has uploaded without a request; at the end,
 * the devices agree.
 *
 * @param launchDevice `httpAdapter => application`, signed in
 */
export async function runSyncModel({
    seed,
    stepCount,
    httpAdapter,
    launchDevice
}) {
    const model = createModel(seed);
    const {versionsByRevision} = model;
    const devices = [];
    while (devices.length < DEVICE_COUNT) {
        devices.push(
            await createModelDevice({
                launchDevice,
                httpAdapter,
                versionsByRevision
            })
        );
    }
    const {configuration} = devices[0].application.adapters;
    const world = {
        api: createDirectApi({configuration, httpAdapter}),
        devices,
        model
    };
    const history = [];
    // The app logs the injected faults.
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const timerSpy = suspendRetryTimers();
    try {
        await shareFirstItems(world);
        await expectInvariants(world);
        for (let step = 0; step < stepCount; step += 1) {
            await runRandomAction(world, history);
            await expectInvariants(world);
        }
        await expectAgreement(world);
        await expectInvariants(world);
    } catch (error) {
        throw new Error(
            `Seed ${seed} failed after:\n${history.join('\n')}\n${error.stack}`
        );
    } finally {
        warn.mockRestore();
        timerSpy.mockRestore();
    }
}
