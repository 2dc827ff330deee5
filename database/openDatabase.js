import {ApplicationError} from '../utils/ApplicationError';
import {createSerialQueue} from '../utils/createSerialQueue';
import {MIGRATIONS} from './migrations';

// Drivers report SQLITE_FULL by its message only.
const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|no space left/i;

const PRAGMAS = [
    'PRAGMA foreign_keys = ON',
    'PRAGMA journal_mode = WAL',
    // With NORMAL, a flat battery can undo the latest commits.
    'PRAGMA synchronous = FULL',
    // Android 12 and earlier give SQLite no temporary directory, so a statement
    // journal that spills to a file fails with a disk I/O error.
    'PRAGMA temp_store = MEMORY'
];

function createConnection(sqlDriver) {
    return {
        async execute(sql, parameters = []) {
            try {
                return await sqlDriver.execute(sql, parameters);
            } catch (error) {
                if (STORAGE_FULL_PATTERN.test(error.message)) {
                    throw new ApplicationError('storageFull', error.message, {
                        cause: error
                    });
                }
                throw error;
            }
        }
    };
}

async function runTransaction(connection, task) {
    await connection.execute('BEGIN');
    try {
        const result = await task(connection);
        await connection.execute('COMMIT');
        return result;
    } catch (error) {
        // After some errors SQLite has already rolled back, and ROLLBACK fails.
        await connection.execute('ROLLBACK').catch(() => {});
        throw error;
    }
}

async function readSchemaVersion(connection) {
    const {rows} = await connection.execute('PRAGMA user_version');
    const version = rows[0].user_version;
    if (version > MIGRATIONS.length) {
        throw new ApplicationError(
            'databaseTooNew',
            `Schema version ${version} is above the supported version ${MIGRATIONS.length}`
        );
    }
    return version;
}

async function executeAll(connection, statements) {
    for (const sql of statements) {
        await connection.execute(sql);
    }
}

/**
 * Migrates the database and serializes access to its one connection.
 * Inside `runTransaction`, use the connection that the task receives: a call
 * on the database itself would wait for that transaction to end.
 *
 * @throws {ApplicationError} 'databaseTooNew', before anything is written
 */
export async function openDatabase(sqlDriver) {
    const connection = createConnection(sqlDriver);
    const version = await readSchemaVersion(connection);
    await executeAll(connection, PRAGMAS);
    if (version < MIGRATIONS.length) {
        await runTransaction(connection, () =>
            executeAll(connection, [
                ...MIGRATIONS.slice(version).flat(),
                `PRAGMA user_version = ${MIGRATIONS.length}`
            ])
        );
    }

    const queue = createSerialQueue();
    return {
        execute: (sql, parameters) =>
            queue.enqueue(() => connection.execute(sql, parameters)),
        runTransaction: task =>
            queue.enqueue(() => runTransaction(connection, task))
    };
}
