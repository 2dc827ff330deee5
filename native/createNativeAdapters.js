import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import {v4 as createUuid} from 'uuid';
import {createAndroidPermissions} from './androidPermissions';
import {appState} from './appState';
import {createAudio} from './audio';
import {createBackgroundService} from './backgroundService';
import {clock} from './clock';
import {hasGoogleMapsKey, readConfiguration} from './configuration';
import {filePicker} from './filePicker';
import {files} from './files';
import {createGeolocation} from './geolocation';
import {iosPermissions} from './iosPermissions';
import {createKeepAwake} from './keepAwake';
import {keychain} from './keychain';
import {links} from './links';
import MapView from './map/MapView';
import UnavailableMapView from './map/UnavailableMapView';
import {createNetwork} from './network';
import {share} from './share';
import {createSqlDriver} from './sqlDriver';
import {vibration} from './vibration';

/** Builds everything that `createApplication` needs from the phone. */
export function createNativeAdapters() {
    const isAndroid = Platform.OS === 'android';
    const preferenceStorage = createAsyncStorage('preferences');

    return {
        configuration: readConfiguration(),
        sqlDriver: createSqlDriver(),
        preferenceStorage,
        keychain,
        geolocation: createGeolocation(),
        permissions: isAndroid
            ? createAndroidPermissions({storage: preferenceStorage})
            : iosPermissions,
        backgroundService: createBackgroundService(),
        appState,
        network: createNetwork(),
        keepAwake: createKeepAwake({appState}),
        vibration,
        audio: createAudio(),
        files,
        filePicker,
        share,
        links,
        httpAdapter: 'xhr',
        clock,
        createId: () => createUuid(),
        MapView: isAndroid && !hasGoogleMapsKey() ? UnavailableMapView : MapView
    };
}
