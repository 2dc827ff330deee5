import Geolocation from '@react-native-community/geolocation';
import {Linking} from 'react-native';
import {
    checkMultiple,
    openSettings,
    request,
    requestMultiple,
    requestNotifications
} from 'react-native-permissions';
import {createFakePreferenceStorage} from '../../dev/fakes/preferenceStorage';
import {createAndroidPermissions} from '../../native/androidPermissions';

jest.mock('@react-native-community/geolocation', () => ({
    getCurrentPosition: jest.fn()
}));
jest.mock('react-native-permissions', () => ({
    PERMISSIONS: {
        ANDROID: {
            ACCESS_BACKGROUND_LOCATION: 'background',
            ACCESS_COARSE_LOCATION: 'coarse',
            ACCESS_FINE_LOCATION: 'fine'
        }
    },
    RESULTS: {
        BLOCKED: 'blocked',
        GRANTED: 'granted',
        UNAVAILABLE: 'unavailable'
    },
    checkMultiple: jest.fn(),
    openSettings: jest.fn(),
    request: jest.fn(),
    requestMultiple: jest.fn(),
    requestNotifications: jest.fn()
}));

const POSITION_UNAVAILABLE = 2;
const TIMEOUT = 3;
const NONE = {fine: 'denied', coarse: 'denied', background: 'denied'};
const PRECISE = {...NONE, fine: 'granted', coarse: 'granted'};

const setPositionError = code =>
    Geolocation.getCurrentPosition.mockImplementation((onSuccess, onError) =>
        onError({code})
    );

let storage;
let permissions;

beforeEach(() => {
    jest.clearAllMocks();
    checkMultiple.mockResolvedValue(NONE);
    setPositionError(TIMEOUT);
    storage = createFakePreferenceStorage();
    permissions = createAndroidPermissions({storage});
});

test.each([
    ['nothing requested', NONE, 'undetermined', false],
    ['approximate location', {...NONE, coarse: 'granted'}, 'foreground', false],
    ['precise location', PRECISE, 'foreground', true],
    ['all the time', {...PRECISE, background: 'granted'}, 'background', true],
    ['Android 9', {...PRECISE, background: 'unavailable'}, 'background', true]
])('reads the permission for %s', async (_, statuses, access, isPrecise) => {
    checkMultiple.mockResolvedValue(statuses);

    expect(await permissions.getLocationPermission()).toEqual({
        access,
        isPrecise,
        isLocationEnabled: true,
        hasGpsProvider: true
    });
});

test('reports that location is switched off', async () => {
    checkMultiple.mockResolvedValue(PRECISE);
    setPositionError(POSITION_UNAVAILABLE);

    expect(await permissions.getLocationPermission()).toMatchObject({
        isLocationEnabled: false
    });
});

test('reports a device with location on and no GPS provider', async () => {
    checkMultiple.mockResolvedValue(PRECISE);
    Geolocation.getCurrentPosition.mockImplementation(
        (onSuccess, onError, {enableHighAccuracy}) =>
            onError({code: enableHighAccuracy ? POSITION_UNAVAILABLE : TIMEOUT})
    );

    expect(await permissions.getLocationPermission()).toMatchObject({
        isLocationEnabled: true,
        hasGpsProvider: false
    });
});

test('remembers a denial after a relaunch', async () => {
    requestMultiple.mockResolvedValue(NONE);
    await permissions.requestForegroundLocation();

    const permission = await createAndroidPermissions({
        storage
    }).getLocationPermission();

    expect(permission.access).toBe('denied');
});

test('can prompt again after a one-time grant expires', async () => {
    requestMultiple.mockResolvedValueOnce(NONE).mockResolvedValueOnce(PRECISE);
    await permissions.requestForegroundLocation();
    await permissions.requestForegroundLocation();

    expect((await permissions.getLocationPermission()).access).toBe(
        'undetermined'
    );
});

test('requests fine and coarse location together, then notifications', async () => {
    requestMultiple.mockResolvedValue(PRECISE);

    await permissions.requestForegroundLocation();

    expect(requestMultiple).toHaveBeenCalledWith(['fine', 'coarse']);
    expect(requestNotifications).toHaveBeenCalled();
});

test('opens Settings when the background request is blocked', async () => {
    request.mockResolvedValue('blocked');

    await permissions.requestBackgroundLocation();

    expect(request).toHaveBeenCalledWith('background');
    expect(openSettings).toHaveBeenCalled();
});

test("opens the system's location settings", async () => {
    await permissions.openLocationSettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith(
        'android.settings.LOCATION_SOURCE_SETTINGS'
    );
});
