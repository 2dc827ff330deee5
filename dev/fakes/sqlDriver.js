import initSqlJs from 'sql.js';

const WRITE_PATTERN = /^\s*(INSERT|UPDATE|DELETE|REPLACE|CREATE|ALTER|DROP)\b/i;
const TRANSACTION_START_PATTERN = /^\s*BEGIN\b/i;
const TRANSACTION_END_PATTERN = /^\s*(COMMIT|ROLLBACK)\b/i;
const COMMIT_PATTERN = /^\s*COMMIT\b/i;

function readRows(sqlite, sql, parameters) {
    const statement = sqlite.prepare(sql);
    try {
        statement.bind(parameters);
        const rows = [];
        let columnNames;
        while (statement.step()) {
            columnNames ??= statement.getColumnNames();
            const row = {};
            statement.get().forEach((value, index) => {
                row[columnNames[index]] = value;
            });
            rows.push(row);
        }
        return rows;
    } finally {
        statement.free();
    }
}

/**
 * The SQL driver on sql.js, for Node, Jest and the browser.
 *
 * @param {Uint8Array} [options.bytes] a database file to open
 * @param {Function} [options.locateFile] returns the URL of sql.js's wasm file
 */
export async function createSqlDriver({bytes, locateFile} = {}) {
    const {Database} = await initSqlJs(locateFile && {locateFile});
    // sql.js writes into the array that it is given.
    const sqlite = new Database(bytes && Uint8Array.from(bytes));
    let isInTransaction = false;
    let hasUncommittedWrites = false;
    let writeCount = 0;
    let writeLimit = Infinity;
    let diskFullWriteCount = Infinity;

    const readValue = sql => sqlite.exec(sql)[0].values[0][0];
    const isProcessKilled = () => writeCount >= writeLimit;
    let resolveProcessDeath = () => {};

    function executeStatement(sql, parameters) {
        const isWrite = WRITE_PATTERN.test(sql);
        const isCommit = COMMIT_PATTERN.test(sql);
        const needsSpace = isWrite || (isCommit && hasUncommittedWrites);
        if (needsSpace && writeCount >= diskFullWriteCount) {
            throw new Error('database or disk is full');
        }
        const rows = readRows(sqlite, sql, parameters);
        if (TRANSACTION_START_PATTERN.test(sql)) {
            isInTransaction = true;
        } else if (TRANSACTION_END_PATTERN.test(sql)) {
            isInTransaction = false;
        }
        hasUncommittedWrites =
            isInTransaction && (hasUncommittedWrites || isWrite);
        if (isWrite || isCommit) {
            writeCount += 1;
        }
        return {
            rows,
            insertId: isWrite ? readValue('SELECT last_insert_rowid()') : null,
            rowsAffected: isWrite ? sqlite.getRowsModified() : 0
        };
    }

    return {
        async execute(sql, parameters = []) {
            const result = isProcessKilled()
                ? null
                : executeStatement(sql, parameters);
            if (isProcessKilled()) {
                resolveProcessDeath();
                // A killed process runs no further code, not even error handlers.
                return new Promise(() => {});
            }
            return result;
        },

        isInTransaction: () => isInTransaction,

        /** Returns the database file. Throws during a live transaction. */
        exportBytes() {
            if (isInTransaction && isProcessKilled()) {
                executeStatement('ROLLBACK', []);
            }
            return sqlite.export();
        },

        /** Counts the modifying statements and the commits that succeeded. */
        getWriteCount: () => writeCount,

        /**
         * Simulates process death: from the `count`th further write on, no
         * statement settles. Resolves then; relaunch from `exportBytes()`.
         */
        killAfterWrites(count) {
            writeLimit = writeCount + count;
            return new Promise(resolve => {
                resolveProcessDeath = resolve;
            });
        },

        setDiskFull(isFull) {
            diskFullWriteCount = isFull ? 0 : Infinity;
        },

        /** The disk is full once `count` further writes have succeeded. */
        fillDiskAfterWrites(count) {
            diskFullWriteCount = writeCount + count;
        }
    };
}
