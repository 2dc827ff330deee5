import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {openDatabase} from '../../database/openDatabase';
import {assembleFakeAdapters} from './assembleFakeAdapters';
import {createFakeFiles} from './files';
import {createFakeNetwork} from './network';
import {createSqlDriver} from './sqlDriver';

const FONT_DIRECTORY = path.join(__dirname, '../../assets/fonts');

async function readFontFile(fontName) {
    return new Uint8Array(
        await readFile(path.join(FONT_DIRECTORY, `${fontName}.ttf`))
    );
}

let migratedBytes;

/** A driver on an empty database. The migrations run once, since they cost more than most tests. */
async function createMigratedDriver() {
    if (!migratedBytes) {
        const sqlDriver = await createSqlDriver();
        await openDatabase(sqlDriver);
        migratedBytes = sqlDriver.exportBytes();
    }
    return createSqlDriver({bytes: migratedBytes});
}

/**
 * Builds every adapter except MapView, for Node. An entry of `overrides`
 * replaces that adapter; `configuration` is merged over the defaults.
 */
export async function createFakeAdapters(overrides = {}) {
    const network = overrides.network ?? createFakeNetwork();

    return assembleFakeAdapters({
        network,
        sqlDriver: overrides.sqlDriver ?? (await createMigratedDriver()),
        files: createFakeFiles({network, readFontFile}),
        ...overrides
    });
}
