import {AppRegistry} from 'react-native';
import Config from 'react-native-config';
import {render, screen, userEvent} from '@testing-library/react-native';
import {validate as isUuid} from 'uuid';
import {createNativeAdapters} from '../../native/createNativeAdapters';
import MapView from '../../native/map/MapView';
import UnavailableMapView from '../../native/map/UnavailableMapView';
import {setPlatform} from '../support/setPlatform';

jest.mock('@dr.pogodin/react-native-fs', () => ({exists: async () => false}));
jest.mock('@op-engineering/op-sqlite', () => ({
    open() {
        const opening = require('../../dev/fakes/sqlDriver').createSqlDriver();
        return {
            execute: async (sql, parameters) =>
                (await opening).execute(sql, parameters)
        };
    }
}));
jest.mock('@react-native-async-storage/async-storage', () => ({
    createAsyncStorage: require('../../dev/fakes/preferenceStorage')
        .createFakePreferenceStorage
}));
jest.mock('@react-native-community/geolocation', () => ({
    setRNConfiguration() {}
}));
jest.mock('@react-native-community/netinfo', () =>
    require('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
    deactivateKeepAwake() {}
}));
jest.mock('react-native-audio-api', () => ({}));
jest.mock('react-native-background-actions', () => ({}));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-keychain', () => ({
    getGenericPassword: async () => false
}));
jest.mock('react-native-maps', () => require('../support/MockPlatformMap'));
jest.mock('react-native-permissions', () => ({
    PERMISSIONS: {ANDROID: {}, IOS: {}},
    RESULTS: {DENIED: 'denied', GRANTED: 'granted'},
    check: async () => 'denied'
}));
jest.mock('react-native-share', () => ({}));

afterEach(() => jest.restoreAllMocks());

test('index.js registers an app that boots to the warnings, then the jobs', async () => {
    jest.spyOn(AppRegistry, 'registerComponent').mockReturnValue();
    require('../../index');
    const [name, getRoot] = AppRegistry.registerComponent.mock.lastCall;
    const Root = getRoot();

    await render(<Root />);
    await userEvent.press(
        await screen.findByRole(
            'button',
            {name: 'I understand'},
            {timeout: 20000}
        )
    );

    expect(name).toBe('Swathline');
    expect(await screen.findByText('No jobs yet')).toBeOnTheScreen();
});

test('createId returns a UUID', () => {
    expect(isUuid(createNativeAdapters().createId())).toBe(true);
});

test.each([
    ['ios', '', MapView],
    ['android', 'key', MapView],
    ['android', '', UnavailableMapView]
])(
    'selects the map on %s with the Google Maps key %j',
    (platform, key, expected) => {
        setPlatform(platform);
        Config.GOOGLE_MAPS_API_KEY = key;

        expect(createNativeAdapters().MapView).toBe(expected);
    }
);
