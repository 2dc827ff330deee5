import Geolocation from '@react-native-community/geolocation';
import {createGeolocation} from '../../native/geolocation';
import {setPlatform} from '../support/setPlatform';

jest.mock('@react-native-community/geolocation', () => ({
    setRNConfiguration: jest.fn(),
    watchPosition: jest.fn(),
    clearWatch: jest.fn()
}));

const WATCH_ID = 1000;
const COORDS = {
    latitude: 42,
    longitude: -93,
    accuracy: 3,
    speed: 4,
    heading: 90
};

function startWatch(platform = 'android') {
    setPlatform(platform);
    Geolocation.watchPosition.mockReturnValue(WATCH_ID);
    const onFix = jest.fn();
    const onError = jest.fn();
    const stopWatch = createGeolocation().watchPosition(onFix, onError);
    const getCallbacks = () => Geolocation.watchPosition.mock.lastCall;

    return {
        onFix,
        onError,
        stopWatch,
        emitPosition: (coords, members) =>
            getCallbacks()[0]({
                timestamp: 1000.4,
                coords: {...COORDS, ...coords},
                ...members
            }),
        emitError: code => getCallbacks()[1]({code})
    };
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

test('selects the system provider with background updates and no prompts', () => {
    createGeolocation();

    expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith({
        skipPermissionRequests: true,
        locationProvider: 'android',
        enableBackgroundLocationUpdates: true
    });
});

test('watches at high accuracy without a distance filter', () => {
    startWatch();

    expect(Geolocation.watchPosition.mock.lastCall[2]).toEqual({
        enableHighAccuracy: true,
        distanceFilter: 0,
        interval: 100
    });
});

test('converts a position to a fix', () => {
    const watch = startWatch();

    watch.emitPosition();

    expect(watch.onFix).toHaveBeenCalledWith({
        t: 1000,
        lat: 42,
        lon: -93,
        accuracyM: 3,
        speedMps: 4,
        headingDeg: 90
    });
});

test('accepts the mocked positions of an external receiver', () => {
    const watch = startWatch();

    watch.emitPosition({}, {mocked: true});

    expect(watch.onFix).toHaveBeenCalledTimes(1);
});

test.each([
    ['ios', {speed: -1, heading: -1}, {speedMps: null, headingDeg: null}],
    [
        'android',
        {accuracy: 0, speed: 0, heading: 0},
        {accuracyM: null, speedMps: 0, headingDeg: null}
    ]
])('normalizes unknown values on %s', (platform, coords, expected) => {
    const watch = startWatch(platform);

    watch.emitPosition(coords);

    expect(watch.onFix).toHaveBeenCalledWith(expect.objectContaining(expected));
});

test('drops a position that iOS marks as invalid', () => {
    const watch = startWatch('ios');

    watch.emitPosition({accuracy: -1});

    expect(watch.onFix).not.toHaveBeenCalled();
});

test.each([
    ['android', 1, 'permissionDenied'],
    ['android', 2, 'locationDisabled'],
    ['android', 3, 'unavailable'],
    ['ios', 1, 'permissionDenied'],
    ['ios', 2, 'unavailable']
])('on %s reports error %i as %s', (platform, libraryCode, code) => {
    const watch = startWatch(platform);

    watch.emitError(libraryCode);

    expect(watch.onError).toHaveBeenCalledWith({code});
});

test('stopping clears the watch', () => {
    startWatch().stopWatch();

    expect(Geolocation.clearWatch).toHaveBeenCalledWith(WATCH_ID);
});
