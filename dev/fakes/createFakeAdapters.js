import {readFile} from 'node:fs/promises';
import path from 'node:path';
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

/**
 * Builds every adapter except MapView, for Node. An entry of `overrides`
 * replaces that adapter; `configuration` is merged over the defaults.
 */
export async function createFakeAdapters(overrides = {}) {
    const network = overrides.network ?? createFakeNetwork();

    return assembleFakeAdapters({
        network,
        sqlDriver: overrides.sqlDriver ?? (await createSqlDriver()),
        files: createFakeFiles({network, readFontFile}),
        ...overrides
    });
}
