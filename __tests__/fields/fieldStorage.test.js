import {
    createSecondDevice,
    createSignedInDevice,
    turnOnAutoBackup,
    bringToForeground,
    waitForCloud
} from '../support/cloud';
import {createTestApplication} from '../support/createTestApplication';
import {
    createRectangleRing,
    createTestField,
    getFarmPosition
} from '../support/fields';
import {verifyAfterEachWrite} from '../support/verifyAfterEachWrite';

const INSIDE = getFarmPosition(50, 50);

async function createFlaggedField({services}) {
    const field = await createTestField(services, {customer: 'Pine Farms'});
    const flag = await services.flags.createFlag({
        fieldId: field.id,
        type: 'rock',
        note: 'Large',
        ...INSIDE
    });
    return {field, flag};
}

async function arrangeFlaggedField() {
    const application = await createTestApplication();
    return {application, ...(await createFlaggedField(application))};
}

describe('process death', () => {
    test('saves all of many fields or none', () =>
        verifyAfterEachWrite({
            arrange: async () => ({application: await createTestApplication()}),
            act: ({application}) =>
                application.services.fields.createFields(
                    Array(101).fill({
                        name: 'A',
                        boundary: [[createRectangleRing()]]
                    })
                ),
            async verify({application}) {
                const fields = await application.services.fields.listFields();
                expect([0, 101]).toContain(fields.length);
            }
        }));

    test('deletes a field with its flags or neither', () =>
        verifyAfterEachWrite({
            arrange: arrangeFlaggedField,
            act: ({application, field}) =>
                application.services.fields.deleteField(field.id),
            async verify({application: {services}, field}) {
                expect(
                    await services.flags.listFlags({fieldId: field.id})
                ).toHaveLength((await services.fields.listFields()).length);
            }
        }));

    test('leaves a boundary and its area in agreement', () =>
        verifyAfterEachWrite({
            arrange: arrangeFlaggedField,
            act: ({application, field}) =>
                application.services.fields.updateField(field.id, {
                    boundary: [[createRectangleRing({x: 200, widthM: 200})]]
                }),
            async verify({application: {services}, field}) {
                const {areaM2} = await services.fields.getField(field.id);
                const isOld =
                    (await services.fields.findFieldAt(INSIDE)) !== null;
                expect(areaM2).toBeCloseTo(isOld ? 80000 : 40000, -1);
            }
        }));
});

test('a full disk refuses a change and keeps the field', async () => {
    const {application, field} = await arrangeFlaggedField();
    const {fields} = application.services;
    application.adapters.sqlDriver.setDiskFull(true);

    await expect(
        fields.updateField(field.id, {name: 'B'})
    ).rejects.toMatchObject({
        code: 'storageFull'
    });
    expect(await fields.findFieldAt(INSIDE)).toEqual(field);
});

test('a flag belongs to its job when its field no longer exists', async () => {
    const {application, field} = await arrangeFlaggedField();
    const {fields, flags} = application.services;
    const jobId = application.adapters.createId();
    await fields.deleteField(field.id);

    await flags.createFlag({
        fieldId: field.id,
        jobId,
        type: 'weeds',
        ...INSIDE
    });

    expect(await flags.listFlags({jobId})).toMatchObject([
        {fieldId: null, jobId}
    ]);
});

describe('a second device', () => {
    let phone, tablet, field, flag;

    beforeEach(async () => {
        phone = await createSignedInDevice();
        tablet = await createSecondDevice(phone);
        // Fills the tablet's cache, which a restore must replace.
        await tablet.services.fields.findFieldAt(INSIDE);
        ({field, flag} = await createFlaggedField(phone));
        await turnOnAutoBackup(phone);
    });

    test('restores a field and its flag', async () => {
        await tablet.services.backup.restoreJobs();

        expect(await tablet.services.fields.findFieldAt(INSIDE)).toEqual(field);
        expect(
            await tablet.services.flags.listFlags({fieldId: field.id})
        ).toEqual([flag]);
    });

    test('follows a deletion with Auto backup', async () => {
        await turnOnAutoBackup(tablet);
        expect(await tablet.services.fields.listFields()).toHaveLength(1);

        await phone.services.fields.deleteField(field.id);
        await waitForCloud(phone);
        await bringToForeground(tablet);

        expect(await tablet.services.fields.findFieldAt(INSIDE)).toBeNull();
        expect(
            await tablet.services.flags.listFlags({fieldId: field.id})
        ).toEqual([]);
    });
});
