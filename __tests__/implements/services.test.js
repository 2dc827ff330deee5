import {copyImplement, copyMix} from '../../utils/implement';
import {yieldToEventLoop} from '../../utils/runSteps';
import {
    bringToForeground,
    createSecondDevice,
    createSignedInDevice,
    setOnline,
    turnOnAutoBackup,
    waitForCloud
} from '../support/cloud';
import {createTestApplication} from '../support/createTestApplication';
import {
    createMix,
    createSprayer,
    recordImplementJob
} from '../support/implements';
import {recordJob} from '../support/recordJob';
import {verifyAfterEachWrite} from '../support/verifyAfterEachWrite';

const KINDS = [
    {
        kind: 'implement',
        create: createSprayer,
        update: (services, id, changes) =>
            services.implements.updateImplement(id, changes),
        remove: (services, id) => services.implements.deleteImplement(id),
        list: services => services.implements.listImplements(),
        copy: copyImplement,
        changes: {widthM: 20}
    },
    {
        kind: 'mix',
        create: createMix,
        update: (services, id, changes) =>
            services.mixes.updateMix(id, changes),
        remove: (services, id) => services.mixes.deleteMix(id),
        list: services => services.mixes.listMixes(),
        copy: copyMix,
        changes: {sprayVolume: 20}
    }
];

/** Resolves to the job once the edits that are queued for it have run. */
async function readSettledJob({jobs}, jobId) {
    await yieldToEventLoop();
    return jobs.updateJob(jobId, {});
}

describe.each(KINDS)(
    '$kind',
    ({create, update, remove, list, copy, changes}) => {
        async function createSample() {
            const application = await createTestApplication();
            const {services} = application;
            return {application, services, document: await create(services)};
        }

        test('an edit and a deletion leave a job with points as it was', async () => {
            const {application, services, document} = await createSample();
            const job = await recordJob(application, copy(document));

            await update(services, document.id, changes);
            await remove(services, document.id);

            expect(await readSettledJob(services, job.id)).toEqual(job);
        });

        test('a job without points follows an edit', async () => {
            const {application, services, document} = await createSample();
            const job = await recordJob(application, {
                ...copy(document),
                status: 'draft'
            });

            await update(services, document.id, changes);

            expect(await readSettledJob(services, job.id)).toMatchObject(
                changes
            );
        });

        test('a job without points keeps its copy after a deletion', async () => {
            const {application, services, document} = await createSample();
            const job = await recordJob(application, {
                ...copy(document),
                status: 'draft'
            });

            await remove(services, document.id);

            expect(await readSettledJob(services, job.id)).toEqual(job);
        });

        test('names are listed in the order of their numbers', async () => {
            const {services, document} = await createSample();
            await update(services, document.id, {name: 'No. 10'});
            await create(services, {name: 'No. 2'});

            const documents = await list(services);

            expect(documents.map(({name}) => name)).toEqual([
                'No. 2',
                'No. 10'
            ]);
        });

        test('a blank name is refused', async () => {
            const {services} = await createSample();

            await expect(create(services, {name: ' '})).rejects.toMatchObject({
                code: 'invalidName'
            });
        });

        test('a full disk refuses an edit and keeps the document', async () => {
            const {application, services, document} = await createSample();
            application.adapters.sqlDriver.setDiskFull(true);

            await expect(
                update(services, document.id, changes)
            ).rejects.toMatchObject({code: 'storageFull'});
            expect(await list(services)).toEqual([document]);
        });

        test('process death during an edit and a deletion leaves a whole version or none', async () => {
            const sample = await createSample();
            const {id, createdAt, ...editedMembers} = await update(
                sample.services,
                sample.document.id,
                changes
            );

            await verifyAfterEachWrite({
                arrange: createSample,
                async act({services, document}) {
                    await update(services, document.id, changes);
                    await remove(services, document.id);
                },
                async verify({application, document}) {
                    expect([
                        [document],
                        [{...document, ...editedMembers}],
                        []
                    ]).toContainEqual(await list(application.services));
                }
            });
        });

        describe('on two devices', () => {
            let phone, tablet, document;

            beforeEach(async () => {
                phone = await createSignedInDevice();
                tablet = await createSecondDevice(phone);
                document = await create(phone.services);
                await turnOnAutoBackup(phone);
            });

            async function editOnBoth(phoneChanges, tabletChanges) {
                await turnOnAutoBackup(tablet);
                await setOnline(tablet, false);
                await update(tablet.services, document.id, tabletChanges);
                await update(phone.services, document.id, phoneChanges);
                await waitForCloud(phone);
                await setOnline(tablet, true);
                await bringToForeground(tablet);
            }

            test('Restore brings it', async () => {
                await tablet.services.backup.restoreJobs();

                expect(await list(tablet.services)).toEqual([document]);
            });

            test('different edits keep both versions', async () => {
                await editOnBoth({name: 'A'}, changes);

                expect(await list(tablet.services)).toMatchObject([
                    {name: 'A'},
                    {name: `${document.name} (copy)`, ...changes}
                ]);
            });

            test('the same edit makes no copy', async () => {
                await editOnBoth(changes, changes);

                expect(await list(tablet.services)).toHaveLength(1);
            });
        });
    }
);

test.each([
    {widthM: 61},
    {sectionWidthsM: Array(17).fill(1)},
    {sectionWidthsM: [1, 0]},
    {rearOffsetM: NaN},
    {capacity: 0}
])('an implement with %j is refused', async changes => {
    const {services} = await createTestApplication();

    await expect(createSprayer(services, changes)).rejects.toMatchObject({
        code: 'invalidImplement'
    });
});

test("another width scales a job's sections and limits its planned overlap", async () => {
    const {services} = await createTestApplication();
    const implement = await createSprayer(services, {
        widthM: 20,
        sectionWidthsM: [5, 10, 5],
        plannedOverlapM: 4
    });
    const {id} = await services.jobs.createJob({
        name: 'A',
        ...copyImplement(implement)
    });

    const job = await services.jobs.updateJob(id, {widthM: 4});

    expect(job.implement).toMatchObject({
        sectionWidthsM: [1, 2, 1],
        plannedOverlapM: 2
    });
});

describe('the last implement', () => {
    test('is the one that a job used, despite a newer one and a job without any', async () => {
        const application = await createTestApplication();
        const {implement} = await recordImplementJob(application, {
            status: 'draft'
        });
        await createSprayer(application.services, {name: 'Newer'});
        await recordJob(application, {status: 'draft'});

        expect(
            await application.services.implements.findLastImplement()
        ).toEqual(implement);
    });

    test('is another one after its deletion', async () => {
        const application = await createTestApplication();
        const {services} = application;
        const other = await createSprayer(services, {name: 'Other'});
        const {implement} = await recordImplementJob(application, {
            status: 'draft'
        });

        await services.implements.deleteImplement(implement.id);

        expect(await services.implements.findLastImplement()).toEqual(other);
    });
});

test('a job without points keeps the rates at which its tank was loaded', async () => {
    const application = await createTestApplication();
    const {services} = application;
    const mix = await createMix(services);
    const {job} = await recordImplementJob(application, {
        ...copyMix(mix),
        status: 'draft'
    });
    await services.tank.logLoad(job.id, {amount: 1000});

    await services.mixes.updateMix(mix.id, {sprayVolume: 20});

    expect((await readSettledJob(services, job.id)).sprayVolume).toBe(15);
});
