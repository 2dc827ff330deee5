import {generateStraightDrive} from '../../dev/drives';
import {createSqlDriver} from '../../dev/fakes/sqlDriver';
import {recordJob} from '../../dev/sampleJobs/recordJob';
import {SPRAY_DETAILS} from '../../dev/sampleJobs/sampleDetails';
import {
    selectBackupState,
    selectPendingActions
} from '../../reducers/backup_reducer';
import {yieldToEventLoop} from '../../utils/runSteps';
import {createTestApplication} from './createTestApplication';
import {removeRange} from './removeRange';

export const EMAIL = 'operator@example.com';
export const OTHER_EMAIL = 'neighbor@example.com';

/** Resolves when the account and backup services have finished their background work. */
export async function waitForCloud({services}) {
    await services.account.waitUntilIdle();
    await services.backup.waitUntilIdle();
}

export async function signIn(application, email = EMAIL) {
    const {account} = application.services;
    await account.requestSignIn(email);
    await account.signInWithCode(application.adapters.backend.outbox[0].code);
    await waitForCloud(application);
}

export async function createSignedInDevice(adapterOverrides) {
    const application = await createTestApplication(adapterOverrides);
    await signIn(application);
    return application;
}

/** Another device in the account of `application`, without any of its jobs. */
export const createSecondDevice = application =>
    createSignedInDevice({backend: application.adapters.backend});

/** Ends the process of `application` and launches on its committed data. */
export async function relaunchApplication(application) {
    const {adapters} = application;
    await application.persistor.flush();
    const sqlDriver = await createSqlDriver({
        bytes: adapters.sqlDriver.exportBytes()
    });
    application.dispose();
    const relaunchedApplication = await createTestApplication({
        ...adapters,
        sqlDriver
    });
    await waitForCloud(relaunchedApplication);
    return relaunchedApplication;
}

/** Records one straight pass with a complete spray record. */
export const recordSprayJob = (
    application,
    {lengthM = 100, status, ageMs, ...details} = {}
) =>
    recordJob(application, {
        details: {...SPRAY_DETAILS, ...details},
        passes: [generateStraightDrive({lengthM})],
        status,
        ageMs
    });

/** A job with every kind of content: a gap, an excluded pass and a trimmed pass. */
export async function recordEditedJob(application) {
    const {jobs} = application.services;
    const drive = generateStraightDrive({lengthM: 200, noiseM: 1});
    const driveWithGap = drive.filter((fix, index) => index < 15 || index > 30);
    const {id} = await recordJob(application, {
        details: {...SPRAY_DETAILS, name: 'Prés de l’étang 🌾'},
        passes: [driveWithGap, drive, drive]
    });
    const [, secondPass, thirdPass] = await jobs.listPasses(id);
    await jobs.excludePass(id, secondPass.id, true);
    await removeRange(jobs, id, thirdPass.id, 20);
    return jobs.getJob(id);
}

export async function recordUploadedJob(application, options) {
    const job = await recordSprayJob(application, options);
    await application.services.backup.uploadJob(job.id);
    await waitForCloud(application);
    return job;
}

/** Uploads a job, then edits it on `application` and, with an upload, on a second device. */
export async function createDivergedJob(application) {
    const job = await recordUploadedJob(application);
    const secondDevice = await createSecondDevice(application);
    await secondDevice.services.backup.restoreJobs();
    await secondDevice.services.jobs.updateJob(job.id, {
        notes: 'Tablet',
        widthM: job.widthM / 2
    });
    await secondDevice.services.backup.uploadJob(job.id);
    await application.services.jobs.updateJob(job.id, {notes: 'Phone'});
    return {job, secondDevice};
}

export const getBackupState = async ({services, store}, jobId) => {
    const job = await services.jobs.getJob(jobId);
    return selectBackupState(store.getState(), job);
};

export const listPendingActions = ({store}) =>
    selectPendingActions(store.getState());

/** Hides the app and shows it again, which starts a synchronization. */
export async function bringToForeground(application) {
    application.adapters.appState.setActive(false);
    application.adapters.appState.setActive(true);
    await waitForCloud(application);
}

export async function setOnline(application, isOnline) {
    application.adapters.network.setOnline(isOnline);
    await waitForCloud(application);
}

export async function turnOnAutoBackup(application, options) {
    await application.services.backup.setAutoBackup(true, options);
    await waitForCloud(application);
}

export const listCloudJobs = ({adapters}, email = EMAIL) =>
    adapters.backend.listJobs(email);

export const countRequests = ({adapters}, prefix) =>
    adapters.backend.requests.filter(request => request.startsWith(prefix))
        .length;

/** Resolves when the backend has received `count` requests that start with `prefix`. */
export async function waitForRequest(application, prefix, count = 1) {
    while (countRequests(application, prefix) < count) {
        await yieldToEventLoop();
    }
}

/** A job's snapshot without the members that describe one device's copy. */
export async function readPortableSnapshot({services}, jobId) {
    const {job, ...snapshot} = await services.jobs.readJobSnapshot(jobId);
    const {revision, ...portableJob} = job;
    return {job: portableJob, ...snapshot};
}
