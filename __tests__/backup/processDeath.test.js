import {
    createDivergedJob,
    createSecondDevice,
    createSignedInDevice,
    getBackupState,
    listCloudJobs,
    readPortableSnapshot,
    recordSprayJob,
    recordUploadedJob,
    waitForCloud
} from '../support/cloud';
import {verifyAfterEachWrite} from '../support/verifyAfterEachWrite';

test('an upload that has been requested completes at the next launch', () =>
    verifyAfterEachWrite({
        async arrange() {
            const application = await createSignedInDevice();
            return {application, job: await recordSprayJob(application)};
        },
        act: ({application, job}) =>
            application.services.backup.uploadJob(job.id),
        async verify({application, job}) {
            const outcome = [
                await getBackupState(application, job.id),
                listCloudJobs(application).length
            ];
            // Death before the request is committed leaves the job as it was.
            expect([
                ['local', 0],
                ['synced', 1]
            ]).toContainEqual(outcome);
        }
    }));

test('a restore leaves whole jobs only, and the next one gets the rest', async () => {
    const firstDevice = await createSignedInDevice();
    await recordUploadedJob(firstDevice);
    await recordUploadedJob(firstDevice);

    await verifyAfterEachWrite({
        arrange: async () => ({
            application: await createSecondDevice(firstDevice)
        }),
        act: ({application}) => application.services.backup.restoreJobs(),
        async verify({application}) {
            const {backup, jobs} = application.services;
            for (const {id} of await jobs.listJobs()) {
                expect(await readPortableSnapshot(application, id)).toEqual(
                    await readPortableSnapshot(firstDevice, id)
                );
                expect(await getBackupState(application, id)).toBe('synced');
            }
            await backup.restoreJobs();
            expect(await jobs.listJobs()).toHaveLength(2);
        }
    });
});

test('a deletion removes the job from both the device and the cloud, or from neither', () =>
    verifyAfterEachWrite({
        async arrange() {
            const application = await createSignedInDevice();
            return {application, job: await recordUploadedJob(application)};
        },
        act: ({application, job}) =>
            application.services.backup.deleteJob(job.id, {
                shouldDeleteCloudCopy: true
            }),
        async verify({application}) {
            const localJobs = await application.services.jobs.listJobs();
            expect(listCloudJobs(application)).toHaveLength(localJobs.length);
        }
    }));

test('keeping both versions of a conflict, and again after the relaunch, makes one copy', () =>
    verifyAfterEachWrite({
        async arrange() {
            const application = await createSignedInDevice();
            const {job} = await createDivergedJob(application);
            await application.services.backup.uploadJob(job.id).catch(() => {});
            return {application, job};
        },
        act: ({application, job}) =>
            application.services.backup.resolveConflict(job.id, 'both'),
        async verify({application, job}) {
            const {backup, jobs} = application.services;
            await backup.resolveConflict(job.id, 'both');
            await waitForCloud(application);
            for (const jobList of [
                await jobs.listJobs(),
                listCloudJobs(application)
            ]) {
                expect(jobList.map(({notes}) => notes).sort()).toEqual([
                    'Phone',
                    'Tablet'
                ]);
            }
        }
    }));
