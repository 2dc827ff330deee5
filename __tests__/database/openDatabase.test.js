import {MIGRATIONS} from '../../database/migrations';
import {openDatabase} from '../../database/openDatabase';
import {createSqlDriver} from '../../dev/fakes/sqlDriver';

async function openWithNotesTable() {
    const database = await openDatabase(await createSqlDriver());
    await database.execute('CREATE TABLE notes (text TEXT)');
    return database;
}

const insertNote = (connection, text) =>
    connection.execute('INSERT INTO notes VALUES (?)', [text]);

const readNotes = async database =>
    (await database.execute('SELECT text FROM notes')).rows.map(
        row => row.text
    );

test('a failed transaction writes nothing', async () => {
    const database = await openWithNotesTable();

    const transaction = database.runTransaction(async connection => {
        await insertNote(connection, 'rolled back');
        throw new Error('task failed');
    });

    await expect(transaction).rejects.toThrow('task failed');
    expect(await readNotes(database)).toEqual([]);
});

test('a concurrent statement is not rolled back with a transaction', async () => {
    const database = await openWithNotesTable();

    await Promise.allSettled([
        database.runTransaction(async connection => {
            await insertNote(connection, 'rolled back');
            throw new Error('task failed');
        }),
        insertNote(database, 'kept')
    ]);

    expect(await readNotes(database)).toEqual(['kept']);
});

test("SQLite's own disk-full error rejects as storageFull", async () => {
    const database = await openWithNotesTable();
    await database.execute('PRAGMA max_page_count = 1');

    const transaction = database.runTransaction(connection =>
        insertNote(connection, 'x'.repeat(100000))
    );

    await expect(transaction).rejects.toMatchObject({code: 'storageFull'});
});

test('a database from a newer release is refused untouched', async () => {
    const sqlDriver = await createSqlDriver();
    await sqlDriver.execute(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
    const originalBytes = sqlDriver.exportBytes();

    await expect(openDatabase(sqlDriver)).rejects.toMatchObject({
        code: 'databaseTooNew'
    });
    expect(sqlDriver.exportBytes()).toEqual(originalBytes);
});

test('a migration interrupted by process death runs again', async () => {
    const sqlDriver = await createSqlDriver();
    await Promise.race([sqlDriver.killAfterWrites(3), openDatabase(sqlDriver)]);

    const database = await openDatabase(
        await createSqlDriver({bytes: sqlDriver.exportBytes()})
    );

    expect((await database.execute('PRAGMA user_version')).rows).toEqual([
        {user_version: MIGRATIONS.length}
    ]);
});

test('temporary storage is in memory, as Android 12 has no directory for it', async () => {
    const TEMP_STORE_MEMORY = 2;
    const database = await openDatabase(await createSqlDriver());

    const {rows} = await database.execute('PRAGMA temp_store');

    expect(rows).toEqual([{temp_store: TEMP_STORE_MEMORY}]);
});
