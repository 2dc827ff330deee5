import NetInfo from '@react-native-community/netinfo';
import {createNetwork} from '../../native/network';
import {setPlatform} from '../support/setPlatform';

jest.mock('@react-native-community/netinfo', () => ({
    addEventListener: jest.fn(),
    configure: jest.fn()
}));

afterEach(() => jest.restoreAllMocks());

test('disables the reachability probe', () => {
    createNetwork();

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
        false
    );
});

test.each([
    ['android', true, true, true],
    ['android', true, false, false],
    ['android', true, undefined, null],
    ['android', false, null, false],
    ['ios', true, false, true],
    ['ios', false, false, false],
    ['ios', null, false, null]
])(
    'on %s, isConnected %s and isInternetReachable %s give %s',
    (platform, isConnected, isInternetReachable, expected) => {
        setPlatform(platform);
        const listener = jest.fn();
        createNetwork().subscribe(listener);

        NetInfo.addEventListener.mock.lastCall[0]({
            isConnected,
            isInternetReachable
        });

        expect(listener).toHaveBeenCalledWith(expected);
    }
);
