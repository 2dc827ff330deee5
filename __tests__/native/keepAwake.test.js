import {
    activateKeepAwake,
    deactivateKeepAwake
} from '@sayem314/react-native-keep-awake';
import {createFakeAppState} from '../../dev/fakes/appState';
import {createKeepAwake} from '../../native/keepAwake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
    activateKeepAwake: jest.fn(),
    deactivateKeepAwake: jest.fn()
}));

let appState;
let keepAwake;

beforeEach(() => {
    jest.clearAllMocks();
    appState = createFakeAppState();
    keepAwake = createKeepAwake({appState});
    keepAwake.acquireWakeLock();
    appState.setActive(false);
});

test('reapplies the flag on return to the foreground', () => {
    appState.setActive(true);

    expect(activateKeepAwake).toHaveBeenCalledTimes(2);
});

test('does not reapply a flag that was cleared in the background', () => {
    keepAwake.releaseWakeLock();

    appState.setActive(true);

    expect(activateKeepAwake).toHaveBeenCalledTimes(1);
    expect(deactivateKeepAwake).toHaveBeenCalled();
});
