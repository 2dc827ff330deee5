import {
    check,
    checkLocationAccuracy,
    openSettings,
    request
} from 'react-native-permissions';
import {iosPermissions} from '../../native/iosPermissions';

jest.mock('react-native-permissions', () => ({
    PERMISSIONS: {
        IOS: {LOCATION_ALWAYS: 'always', LOCATION_WHEN_IN_USE: 'whenInUse'}
    },
    RESULTS: {BLOCKED: 'blocked', DENIED: 'denied', GRANTED: 'granted'},
    check: jest.fn(),
    checkLocationAccuracy: jest.fn(),
    openSettings: jest.fn(),
    request: jest.fn()
}));

const setStatuses = statuses =>
    check.mockImplementation(async name => statuses[name]);

beforeEach(() => {
    jest.resetAllMocks();
    checkLocationAccuracy.mockResolvedValue('full');
});

test.each([
    ['denied', 'denied', 'undetermined'],
    ['blocked', 'blocked', 'denied'],
    ['unavailable', 'unavailable', 'denied'],
    ['granted', 'denied', 'foreground'],
    ['granted', 'granted', 'background']
])(
    'when-in-use %s and always %s give access %s',
    async (whenInUse, always, access) => {
        setStatuses({whenInUse, always});

        expect(await iosPermissions.getLocationPermission()).toMatchObject({
            access
        });
    }
);

test('reports reduced accuracy as not precise', async () => {
    setStatuses({whenInUse: 'granted'});
    checkLocationAccuracy.mockResolvedValue('reduced');

    expect(await iosPermissions.getLocationPermission()).toMatchObject({
        isPrecise: false
    });
});

test('does not check the accuracy without permission, which would reject', async () => {
    setStatuses({whenInUse: 'blocked'});

    await iosPermissions.getLocationPermission();

    expect(checkLocationAccuracy).not.toHaveBeenCalled();
});

test('a foreground request resolves to the resulting permission', async () => {
    setStatuses({whenInUse: 'denied'});
    request.mockImplementation(async name => setStatuses({[name]: 'granted'}));

    expect(await iosPermissions.requestForegroundLocation()).toEqual({
        access: 'foreground',
        isPrecise: true,
        isLocationEnabled: true,
        hasGpsProvider: true
    });
});

test('the first background request shows the system prompt', async () => {
    setStatuses({whenInUse: 'granted', always: 'denied'});

    await iosPermissions.requestBackgroundLocation();

    expect(request).toHaveBeenCalledWith('always');
});

test('a background request opens Settings once the prompt is used up', async () => {
    setStatuses({whenInUse: 'granted', always: 'blocked'});

    await iosPermissions.requestBackgroundLocation();

    expect(openSettings).toHaveBeenCalled();
});
