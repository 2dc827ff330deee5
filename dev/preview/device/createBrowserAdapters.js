import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import fallbackFontUrl from '../../../assets/fonts/NotoSans-Regular.ttf?url';
import regularFontUrl from '../../../assets/fonts/Poppins-Regular.ttf?url';
import semiBoldFontUrl from '../../../assets/fonts/Poppins-SemiBold.ttf?url';
import {createNotePlayer} from '../../../utils/createNotePlayer';
import {assembleFakeAdapters} from '../../fakes/assembleFakeAdapters';
import {createFakeFilePicker} from '../../fakes/filePicker';
import {createFakeFiles} from '../../fakes/files';
import {createFakeKeychain} from '../../fakes/keychain';
import {createFakeNetwork} from '../../fakes/network';
import {createSqlDriver} from '../../fakes/sqlDriver';
import {createMapView} from '../map/createMapView';
import {createRunningClock} from './clock';

const FONT_URLS = {
    'NotoSans-Regular': fallbackFontUrl,
    'Poppins-Regular': regularFontUrl,
    'Poppins-SemiBold': semiBoldFontUrl
};

const browserStorage = {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key)
};

/** The download source of the files adapter. `fault` is a fault of the tile server. */
export const createDownloadSource =
    fault =>
    async ({url, signal}) => {
        const response = await fetch(fault ? `${url}?fault=${fault}` : url, {
            signal
        });
        return {
            statusCode: response.status,
            body: new Uint8Array(await response.arrayBuffer())
        };
    };

async function readFontFile(fontName) {
    const response = await fetch(FONT_URLS[fontName]);
    return new Uint8Array(await response.arrayBuffer());
}

/** Opens the browser's file dialog. Resolves to null when the user cancels. */
async function chooseBrowserFile() {
    const input = document.createElement('input');
    input.type = 'file';
    await new Promise(resolve => {
        input.onchange = resolve;
        input.oncancel = resolve;
        input.click();
    });
    const [file] = input.files;
    return file
        ? {name: file.name, bytes: new Uint8Array(await file.arrayBuffer())}
        : null;
}

function createFiles(network, persistence) {
    const files = createFakeFiles({
        network,
        downloadSource: createDownloadSource(null),
        readFontFile,
        onChange(path, bytes) {
            if (path.startsWith(files.tileDirectory)) {
                return persistence.saveFile(path, bytes);
            }
        }
    });
    persistence.files.forEach((bytes, path) => files.restoreFile(path, bytes));
    return files;
}

export async function createBrowserAdapters(settings, persistence) {
    const {serverUrl, tileServerUrl} = settings;
    const network = createFakeNetwork();
    const files = createFiles(network, persistence);
    const sqlDriver = await createSqlDriver({
        bytes: persistence.databaseBytes,
        locateFile: () => wasmUrl
    });

    return assembleFakeAdapters({
        network,
        files,
        filePicker: createFakeFilePicker(chooseBrowserFile),
        sqlDriver: persistence.persistDatabase(sqlDriver),
        audio: createNotePlayer(() => new AudioContext()),
        clock: createRunningClock(settings.startTime),
        preferenceStorage: browserStorage,
        keychain: createFakeKeychain(browserStorage),
        MapView: createMapView({files, network, tileServerUrl}),
        ...(serverUrl && {httpAdapter: 'xhr'}),
        configuration: {
            aerialTileUrl: `${tileServerUrl}/aerial/{z}/{y}/{x}`,
            ...(serverUrl && {serverUrl}),
            ...settings.configuration
        }
    });
}
