import {startRestartableServer} from '../../dev/server/startRestartableServer';
import {decodeJobDocument} from '../../services/backup/jobDocument';
import {getAreaQuantity} from '../../utils/format';
import {
    getBackupState,
    listPendingActions,
    readPortableSnapshot,
    waitForCloud
} from '../support/cloud';
import {createApplication} from '../../createApplication';
import {createFakeAdapters} from '../../dev/fakes/createFakeAdapters';
import {createDirectApi} from '../support/releasedBackup';
import {readJobsWithPasses, RELEASES} from '../support/releases';
import {createEmail} from '../support/sharedServer';

describe.each(RELEASES)('a device and a server of release %s', (_, release) => {
    const devices = [];
    let server, device;

    async function createDevice(email, adapters) {
        const application = createApplication(
            await createFakeAdapters({
                ...adapters,
                httpAdapter: 'http',
                configuration: {serverUrl: server.url}
            })
        );
        devices.push(application);
        await application.launchServices();
        await server.signIn(application.services.account, email);
        await waitForCloud(application);
        return application;
    }

    /** Requests a page with the cookie of a browser that is signed in. */
    async function readOwnerPage(path) {
        const {accessToken} = device.services.account.getSession();
        const response = await fetch(server.url + path, {
            headers: {cookie: `swathline_access=${accessToken}`},
            redirect: 'error'
        });
        expect(response.status).toBe(200);
        return response.text();
    }

    beforeAll(async () => {
        server = await startRestartableServer({dumpPath: release.dumpPath});
        device = await createDevice(
            release.email,
            await release.createAdapters()
        );
    });

    afterAll(() => {
        devices.forEach(application => application.dispose());
        return server.stop();
    });

    test('synchronize without a change to a finished job', async () => {
        expect(
            await readJobsWithPasses(device, release.finishedJobs)
        ).toMatchObject(release.finishedJobs);
    });

    test('have every finished job backed up, and nothing pending', async () => {
        const states = await Promise.all(
            release.finishedJobs.map(({job}) => getBackupState(device, job.id))
        );

        expect(new Set(states)).toEqual(new Set(['synced']));
        expect(listPendingActions(device)).toEqual([]);
    });

    test('back up the job that was being continued, once it is finished', async () => {
        const {id} = release.getJob('Continued');

        await device.services.recorder.finishJob(id);
        await waitForCloud(device);

        expect(await getBackupState(device, id)).toBe('synced');
    });

    test.each([
        ['Shared', 200],
        ['Unshared offline', 404],
        ['Deleted offline', 404]
    ])('answer the link of "%s" with status %d', async (jobName, status) => {
        const response = await fetch(server.url + release.sharePaths[jobName]);

        expect(response.status).toBe(status);
    });

    test('restore every finished job and document to a second device', async () => {
        const secondDevice = await createDevice(release.email);

        await secondDevice.services.backup.restoreJobs();

        for (const {job} of release.finishedJobs) {
            expect(await readPortableSnapshot(secondDevice, job.id)).toEqual(
                await readPortableSnapshot(device, job.id)
            );
        }
        for (const [kind, documents] of Object.entries(release.documents)) {
            expect(
                await secondDevice.services.documents
                    .getCollection(kind)
                    .listDocuments()
            ).toEqual(expect.arrayContaining(documents));
        }
    });

    test("accept and restore that release's uploads", async () => {
        const {adapters, services} = await createDevice(createEmail());
        for (const backup of release.backups) {
            await createDirectApi(adapters).putJob(
                services.account.getSession(),
                {baseRevision: null, uploadId: adapters.createId(), ...backup}
            );
        }

        await services.backup.restoreJobs();

        for (const backup of release.backups) {
            expect(
                await services.jobs.readJobSnapshot(backup.job.id)
            ).toMatchObject(decodeJobDocument(backup));
        }
    });

    test("show each job's area on its page", async () => {
        for (const {job} of release.finishedJobs) {
            expect(await readOwnerPage(`/backups/${job.id}`)).toContain(
                getAreaQuantity(job.areaM2, 'acres').value
            );
        }
    });

    test.each(['/backups', '/backups/jobs.csv', '/backups/jobs.geojson'])(
        'have every finished job in %s',
        async path => {
            const text = await readOwnerPage(path);

            for (const {job} of release.finishedJobs) {
                expect(text).toContain(job.name);
            }
        }
    );

    test('list the fields on the web', async () => {
        const text = await readOwnerPage('/fields');

        for (const {id, name} of release.documents.field ?? []) {
            expect(text).toContain(name);
            await readOwnerPage(`/fields/${id}`);
        }
    });
});
