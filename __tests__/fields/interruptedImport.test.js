import {relaunchApplication} from '../support/cloud';
import {createTestApplication} from '../support/createTestApplication';
import {listNames, previewFile} from '../support/fieldImport';
import {createFarmFile} from '../support/fields';

// More fields than one statement writes.
const FILE = createFarmFile(
    Array.from({length: 120}, (_, index) => ({
        name: `F${index}`,
        rectangle: {y: 200 * index}
    }))
);

let application;
let sqlDriver;
let saveItems;

beforeEach(async () => {
    application = await createTestApplication();
    sqlDriver = application.adapters.sqlDriver;
    const items = await previewFile(application, FILE);
    saveItems = options =>
        application.services.fieldImport.saveItems(items, options);
});

function interruptAfterFirstWrite(interrupt) {
    const {execute} = sqlDriver;
    const spy = jest.spyOn(sqlDriver, 'execute');
    spy.mockImplementation(async (sql, parameters) => {
        const result = await execute(sql, parameters);
        if (sql.includes('INTO documents')) {
            spy.mockRestore();
            interrupt();
        }
        return result;
    });
}

test('a disk that fills during an import leaves no field', async () => {
    interruptAfterFirstWrite(() => sqlDriver.setDiskFull(true));

    await expect(saveItems()).rejects.toMatchObject({code: 'storageFull'});

    expect(await listNames(application)).toEqual([]);
});

test('a cancel during an import leaves no field', async () => {
    const controller = new AbortController();
    interruptAfterFirstWrite(() => controller.abort());

    await expect(saveItems({signal: controller.signal})).rejects.toMatchObject({
        code: 'cancelled'
    });

    expect(await listNames(application)).toEqual([]);
});

test.each([
    [1, 0],
    [2, 0],
    [3, 120]
])(
    'process death after %d writes leaves %d fields',
    async (writeCount, fieldCount) => {
        const processDeath = sqlDriver.killAfterWrites(writeCount);
        saveItems();
        await processDeath;

        expect(
            await listNames(await relaunchApplication(application))
        ).toHaveLength(fieldCount);
    }
);
