import {clear, del, entries, set} from 'idb-keyval';

const DATABASE_KEY = 'database';

const NO_PERSISTENCE = {
    databaseBytes: null,
    files: new Map(),
    saveFile() {},
    persistDatabase: sqlDriver => sqlDriver,
    async clearStorage() {}
};

/** Keeps the SQLite file, and other files under their paths, in IndexedDB. */
export async function openPersistence({isPersistent}) {
    if (!isPersistent) {
        return NO_PERSISTENCE;
    }
    const files = new Map(await entries());
    const databaseBytes = files.get(DATABASE_KEY);
    files.delete(DATABASE_KEY);
    let isErased = false;

    function saveFile(path, bytes) {
        if (!isErased) {
            return bytes ? set(path, bytes) : del(path);
        }
    }

    /** As on a phone, a commit resolves once it is stored: a write begun while the page unloads can be lost. */
    function persistDatabase(sqlDriver) {
        let savedWriteCount = sqlDriver.getWriteCount();
        return {
            ...sqlDriver,
            async execute(sql, parameters) {
                const result = await sqlDriver.execute(sql, parameters);
                if (
                    sqlDriver.getWriteCount() > savedWriteCount &&
                    !sqlDriver.isInTransaction()
                ) {
                    savedWriteCount = sqlDriver.getWriteCount();
                    await saveFile(DATABASE_KEY, sqlDriver.exportBytes());
                }
                return result;
            }
        };
    }

    async function clearStorage() {
        isErased = true;
        await clear();
        localStorage.clear();
    }

    return {databaseBytes, files, saveFile, persistDatabase, clearStorage};
}
