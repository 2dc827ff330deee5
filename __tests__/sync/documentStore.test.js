import {openDatabase} from '../../database/openDatabase';
import {createSqlDriver} from '../../dev/fakes/sqlDriver';
import {createDocumentStore} from '../../services/sync/createDocumentStore';
import {LIMITS} from '../../utils/limits';

const FIELD = {id: 'field-1', name: 'North 80'};
const FLAG = {id: 'flag-1', fieldId: FIELD.id, type: 'rock'};

async function openCollections(bytes) {
    const sqlDriver = await createSqlDriver({bytes});
    const database = await openDatabase(sqlDriver);
    const {getCollection} = createDocumentStore({database});
    return {
        sqlDriver,
        fields: getCollection('field'),
        flags: getCollection('flag')
    };
}

const createFields = count =>
    Array.from({length: count}, (_, index) => ({id: `field-${index}`}));

test('a collection holds only the documents of its kind', async () => {
    const {fields, flags} = await openCollections();

    await fields.saveDocument(FIELD);
    await flags.saveDocument(FLAG);

    expect(await fields.listDocuments()).toEqual([FIELD]);
    expect(await fields.getDocument(FLAG.id)).toBeNull();
});

test.each([
    ['field', FIELD.id, 'flag-1'],
    ['job', 'job-1', 'flag-2']
])('lists the children of a %s', async (_, parentId, expectedId) => {
    const {flags} = await openCollections();

    await flags.saveDocuments([FLAG, {id: 'flag-2', jobId: 'job-1'}]);

    expect(await flags.listDocuments({parentId})).toMatchObject([
        {id: expectedId}
    ]);
});

test('concurrent updates both take effect', async () => {
    const {fields} = await openCollections();
    await fields.saveDocument(FIELD);

    await Promise.all(
        [{name: 'South'}, {notes: 'Wet'}].map(patch =>
            fields.updateDocument(FIELD.id, field => ({...field, ...patch}))
        )
    );

    expect(await fields.listDocuments()).toEqual([
        {id: FIELD.id, name: 'South', notes: 'Wet'}
    ]);
});

test('updating a missing document rejects', async () => {
    const {fields} = await openCollections();

    await expect(
        fields.updateDocument(FIELD.id, field => field)
    ).rejects.toMatchObject({code: 'documentNotFound'});
});

test('deleting a field deletes its flags and tells their subscribers', async () => {
    const {fields, flags} = await openCollections();
    await fields.saveDocument(FIELD);
    await flags.saveDocument(FLAG);
    const listener = jest.fn();
    flags.subscribe(listener);

    await fields.deleteDocuments([FIELD.id]);

    expect(await flags.listDocuments()).toEqual([]);
    expect(listener.mock.calls).toEqual([
        [{savedIds: [], deletedIds: [FLAG.id]}]
    ]);
});

test('saving 2,000 documents emits one event', async () => {
    const {fields} = await openCollections();
    const listener = jest.fn();
    fields.subscribe(listener);

    await fields.saveDocuments(createFields(2000));

    expect(listener).toHaveBeenCalledTimes(1);
    expect(listener.mock.calls[0][0].savedIds).toHaveLength(2000);
});

test('saving equal content emits no event', async () => {
    const {fields} = await openCollections();
    await fields.saveDocument(FIELD);
    const listener = jest.fn();
    fields.subscribe(listener);

    await fields.saveDocument({...FIELD});

    expect(listener).not.toHaveBeenCalled();
});

test('one oversized document refuses the whole list', async () => {
    const {fields} = await openCollections();
    const notes = 'é'.repeat(LIMITS.documentBytes / 2);

    await expect(
        fields.saveDocuments([FIELD, {id: 'large', notes}])
    ).rejects.toMatchObject({code: 'documentTooLarge'});
    expect(await fields.listDocuments()).toEqual([]);
});

test('process death during a long save leaves no document', async () => {
    const {fields, sqlDriver} = await openCollections();
    const processDeath = sqlDriver.killAfterWrites(2);

    fields.saveDocuments(createFields(500));
    await processDeath;

    const relaunched = await openCollections(sqlDriver.exportBytes());
    expect(await relaunched.fields.listDocuments()).toEqual([]);
});
