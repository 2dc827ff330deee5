import {clear, del, entries, set} from 'idb-keyval';

const DATABASE_KEY = 'database';
const DATABASE_SAVE_INTERVAL_MS = 500;

const NO_PERSISTENCE = {
    databaseBytes: null,
    files: new Map(),
    saveFile() {},
    watchDatabase() {},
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

    function watchDatabase(sqlDriver) {
        let savedWriteCount = sqlDriver.getWriteCount();
        const saveDatabase = () => {
            if (
                sqlDriver.getWriteCount() > savedWriteCount &&
                !sqlDriver.isInTransaction()
            ) {
                savedWriteCount = sqlDriver.getWriteCount();
                saveFile(DATABASE_KEY, sqlDriver.exportBytes());
            }
        };
        setInterval(saveDatabase, DATABASE_SAVE_INTERVAL_MS);
        window.addEventListener('beforeunload', saveDatabase);
    }

    async function clearStorage() {
        isErased = true;
        await clear();
        localStorage.clear();
    }

    return {databaseBytes, files, saveFile, watchDatabase, clearStorage};
}
