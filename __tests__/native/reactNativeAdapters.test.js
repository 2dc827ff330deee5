import {AppState, Linking, Vibration} from 'react-native';
import {appState} from '../../native/appState';
import {clock} from '../../native/clock';
import {links} from '../../native/links';
import {vibration} from '../../native/vibration';
import {setPlatform} from '../support/setPlatform';

const LINK = 'swathline://sign-in?token=abc';

/** Replaces `emitter.addEventListener` and returns its one subscription. */
function captureSubscription(emitter) {
    const spy = jest.spyOn(emitter, 'addEventListener');
    const subscription = {
        remove: jest.fn(),
        emit: event => spy.mock.lastCall[1](event)
    };
    spy.mockReturnValue(subscription);
    return subscription;
}

afterEach(() => jest.restoreAllMocks());

describe('appState', () => {
    test.each([
        ['active', true],
        ['inactive', true],
        ['background', false]
    ])('in state %s, isActive is %s', (state, expected) => {
        AppState.currentState = state;

        expect(appState.isActive()).toBe(expected);
    });

    test('notifies of the background and the foreground only', () => {
        const subscription = captureSubscription(AppState);
        const listener = jest.fn();
        appState.subscribe(listener);

        ['inactive', 'background', 'inactive', 'active'].forEach(
            subscription.emit
        );

        expect(listener.mock.calls).toEqual([[false], [true]]);
    });
});

describe('links', () => {
    test('returns the link of a cold start', async () => {
        Linking.getInitialURL.mockResolvedValue(LINK);

        expect(await links.getInitialUrl()).toBe(LINK);
    });

    test('delivers the link of a warm start', () => {
        const subscription = captureSubscription(Linking);
        const listener = jest.fn();
        links.subscribe(listener);

        subscription.emit({url: LINK});

        expect(listener).toHaveBeenCalledWith(LINK);
    });

    test('opens a URL', async () => {
        await links.openUrl('https://store.example.com');

        expect(Linking.openURL).toHaveBeenCalledWith(
            'https://store.example.com'
        );
    });
});

test.each([
    ['appState', appState, AppState],
    ['links', links, Linking]
])('%s removes its listener on unsubscribe', (_, adapter, emitter) => {
    const subscription = captureSubscription(emitter);

    adapter.subscribe(() => {})();

    expect(subscription.remove).toHaveBeenCalled();
});

test.each([
    ['android', [0, 500, 250, 500]],
    ['ios', [0, 750]]
])('vibrates twice on %s', (platform, pattern) => {
    setPlatform(platform);
    jest.spyOn(Vibration, 'vibrate').mockReturnValue();

    vibration.vibrate();

    expect(Vibration.vibrate).toHaveBeenCalledWith(pattern);
});

test.each([
    [300, -300],
    [0, 0]
])(
    'the clock turns a timezone offset of %i into a UTC offset of %i',
    (timezoneOffset, expected) => {
        jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(
            timezoneOffset
        );

        expect(clock.getUtcOffsetMinutes()).toBe(expected);
    }
);
