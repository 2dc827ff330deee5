import {LIMITS} from '../../utils/limits';
import {createTextFile} from '../support/boundaryFiles';
import {createSecondDevice, createSignedInDevice} from '../support/cloud';
import {createTestApplication} from '../support/createTestApplication';
import {listNames, previewFile} from '../support/fieldImport';
import {
    createFarmFile,
    createRectangleRing,
    createTestField
} from '../support/fields';

const HOME = {name: 'Home 80', client: 'Pine Farms'};
const CREEK = {name: 'Creek', rectangle: {x: 400}};
const FARM_FILE = createFarmFile([HOME, CREEK]);
const WIDER_HOME = {...HOME, rectangle: {x: -100, widthM: 500}};

async function importFile(application, file, options) {
    const items = await previewFile(application, file);
    return application.services.fieldImport.saveItems(
        items.filter(item => item.isProposed),
        options
    );
}

async function createImportedFarm(createDevice = createTestApplication) {
    const application = await createDevice();
    await importFile(application, FARM_FILE);
    return application;
}

const findField = async ({services}, name) =>
    (await services.fields.listFields()).find(field => field.name === name);

test('the given customer goes only to the fields without one', async () => {
    const application = await createTestApplication();

    await importFile(application, FARM_FILE, {customer: ' Olson '});

    expect(await findField(application, 'Home 80')).toMatchObject({
        customer: 'Pine Farms',
        areaM2: expect.closeTo(80000, -1)
    });
    expect((await findField(application, 'Creek')).customer).toBe('Olson');
});

describe('the picked file', () => {
    test('is refused by its size before it is opened, and closed', async () => {
        const application = await createTestApplication();

        await expect(
            previewFile(application, {
                ...FARM_FILE,
                byteCount: LIMITS.importFileBytes + 1
            })
        ).rejects.toMatchObject({code: 'fileTooLarge'});

        expect(application.adapters.filePicker.pickedFiles).toMatchObject([
            {isOpened: false, isClosed: true}
        ]);
    });

    test('of unknown size is refused by its true size, before it is read', async () => {
        const {services} = await createTestApplication();
        const file = {
            name: 'farm.kml',
            byteCount: null,
            open: async () => LIMITS.importFileBytes + 1,
            readBytes: jest.fn(),
            close: async () => {}
        };

        await expect(
            services.fieldImport.previewFile(file)
        ).rejects.toMatchObject({code: 'fileTooLarge'});

        expect(file.readBytes).not.toHaveBeenCalled();
    });

    test('is read whole when it has several chunks', async () => {
        const file = createFarmFile([
            {...HOME, padding: 'é'.repeat(200000)},
            CREEK
        ]);

        const items = await previewFile(await createTestApplication(), {
            ...file,
            byteCount: null
        });

        expect(items.map(item => item.name)).toEqual(['Home 80', 'Creek']);
    });

    test('is closed after a refusal of its content', async () => {
        const application = await createTestApplication();

        await expect(
            previewFile(application, createTextFile('farm.json', '{'))
        ).rejects.toMatchObject({code: 'invalidJson'});

        expect(application.adapters.filePicker.pickedFiles[0].isClosed).toBe(
            true
        );
    });
});

describe('a second import adds nothing', () => {
    test('after a field was renamed and moved', async () => {
        const application = await createImportedFarm();
        const {id} = await findField(application, 'Home 80');
        const {boundary} = await application.services.fields.updateField(id, {
            name: 'Dad’s',
            boundary: [[createRectangleRing({y: 900})]]
        });

        expect(await importFile(application, FARM_FILE)).toEqual({
            addedCount: 0,
            updatedCount: 0
        });
        expect(
            (await application.services.fields.getField(id)).boundary
        ).toEqual(boundary);
    });

    test('when another program has rounded the positions and changed the names', async () => {
        const application = await createImportedFarm();

        const items = await previewFile(
            application,
            createFarmFile([{name: '1', rectangle: {x: 0.05, y: 0.05}}])
        );

        expect(items).toMatchObject([
            {status: 'known', match: {name: 'Home 80'}}
        ]);
    });

    test('when both are saved at once', async () => {
        const application = await createTestApplication();
        const items = await previewFile(application, FARM_FILE);
        const {saveItems} = application.services.fieldImport;

        await Promise.all([saveItems(items), saveItems(items)]);

        expect(await listNames(application)).toEqual(['Creek', 'Home 80']);
    });

    test('after a restore on a second device', async () => {
        const first = await createImportedFarm(createSignedInDevice);
        await first.services.backup.backUpAll();
        const second = await createSecondDevice(first);
        await second.services.backup.restoreJobs();

        expect((await importFile(second, FARM_FILE)).addedCount).toBe(0);
    });

    test('on a second device that restores afterward', async () => {
        const first = await createImportedFarm(createSignedInDevice);
        await first.services.backup.backUpAll();
        const second = await createImportedFarm(() =>
            createSecondDevice(first)
        );

        await second.services.backup.restoreJobs();

        expect(await listNames(second)).toEqual(['Creek', 'Home 80']);
    });
});

test.each([
    ['before', false],
    ['after', true]
])(
    'a deleted field that is imported again %s the next backup stays in the backup',
    async (_, isDeletionSent) => {
        const first = await createImportedFarm(createSignedInDevice);
        await first.services.backup.backUpAll();
        await first.services.fields.deleteField(
            (
                await findField(first, 'Creek')
            ).id
        );
        if (isDeletionSent) {
            await first.services.backup.backUpAll();
        }

        await importFile(first, FARM_FILE);
        await first.services.backup.backUpAll();
        const second = await createSecondDevice(first);
        await second.services.backup.restoreJobs();

        expect(await listNames(first)).toEqual(['Creek', 'Home 80']);
        expect(await listNames(second)).toEqual(['Creek', 'Home 80']);
    }
);

test('a boundary that comes twice in a file is imported once', async () => {
    const items = await previewFile(
        await createTestApplication(),
        createFarmFile([HOME, {name: 'Corn'}, {...HOME, rectangle: {x: 0.05}}])
    );

    expect(items.map(item => item.status)).toEqual([
        'new',
        'repeated',
        'repeated'
    ]);
});

describe('a changed boundary', () => {
    test('replaces the imported one, and the field keeps its id and name', async () => {
        const application = await createImportedFarm();
        const {id} = await findField(application, 'Home 80');
        await application.services.fields.updateField(id, {name: 'Dad’s'});

        expect(
            await importFile(application, createFarmFile([WIDER_HOME, CREEK]))
        ).toEqual({
            addedCount: 0,
            updatedCount: 1
        });
        expect(await findField(application, 'Dad’s')).toMatchObject({
            id,
            areaM2: expect.closeTo(100000, -1)
        });
    });

    test('is not undone by the earlier file', async () => {
        const application = await createImportedFarm();
        await importFile(application, createFarmFile([WIDER_HOME]));

        expect(await importFile(application, FARM_FILE)).toEqual({
            addedCount: 0,
            updatedCount: 0
        });
    });

    test('is only offered for a field that the user drew', async () => {
        const application = await createTestApplication();
        await createTestField(application.services);

        expect(
            await previewFile(application, createFarmFile([WIDER_HOME]))
        ).toMatchObject([
            {status: 'changed', isProposed: false, match: {isEdited: true}}
        ]);
    });

    test.each([
        ['a part with another name', {name: 'Beans', rectangle: {widthM: 300}}],
        ['a namesake elsewhere', {name: 'Home 80', rectangle: {y: 900}}]
    ])('is not %s', async (_, feature) => {
        const items = await previewFile(
            await createImportedFarm(),
            createFarmFile([feature])
        );

        expect(items[0].status).toBe('new');
    });
});
