import {v4 as createId} from 'uuid';
import {createFakeAppState} from './appState';
import {createFakeAudio} from './audio';
import {createFakeBackend} from './backend/createFakeBackend';
import {createFakeBackgroundService} from './backgroundService';
import {createFakeClock} from './clock';
import {createFakeFilePicker} from './filePicker';
import {createFakeGeolocation} from './geolocation';
import {createFakeKeepAwake} from './keepAwake';
import {createFakeKeychain} from './keychain';
import {createFakeLinks} from './links';
import {createFakePermissions} from './permissions';
import {createFakePreferenceStorage} from './preferenceStorage';
import {createFakeShare} from './share';
import {createFakeVibration} from './vibration';

const DEFAULT_CONFIGURATION = {
    serverUrl: 'https://backup.example.com',
    mapboxToken: null,
    storeUrl: 'https://store.example.com/antenna',
    aerialTileUrl: 'https://tiles.example.com/aerial/{z}/{y}/{x}',
    appVersion: '2.0.0'
};

/**
 * Adds the fakes that Node and the browser share to `overrides`, which must
 * hold `sqlDriver`, `files` and `network`.
 */
export function assembleFakeAdapters(overrides) {
    const {clock = createFakeClock()} = overrides;
    const backend = overrides.backend ?? createFakeBackend({clock});

    return {
        preferenceStorage: createFakePreferenceStorage(),
        keychain: createFakeKeychain(),
        geolocation: createFakeGeolocation(),
        permissions: createFakePermissions(),
        backgroundService: createFakeBackgroundService(),
        appState: createFakeAppState(),
        keepAwake: createFakeKeepAwake(),
        vibration: createFakeVibration(),
        audio: createFakeAudio(),
        filePicker: createFakeFilePicker(),
        share: createFakeShare(),
        links: createFakeLinks(),
        backend,
        httpAdapter: backend.httpAdapter,
        clock,
        createId,
        ...overrides,
        configuration: {...DEFAULT_CONFIGURATION, ...overrides.configuration}
    };
}
