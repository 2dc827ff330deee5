import {launchOfflineMaps} from '../support/offlineMaps';

const PROBE_INTERVAL_MS = 10000;
const PROBE_TIMEOUT_MS = 4000;

let device;
let network;

beforeEach(async () => {
    device = await launchOfflineMaps();
    network = device.adapters.network;
    jest.spyOn(network, 'probeUrl');
    jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

async function readReachabilityAfter(delayMs) {
    await jest.advanceTimersByTimeAsync(delayMs);
    return device.offlineMaps.getState().isServiceReachable;
}

test('a connection without data is noticed within the timeout', async () => {
    network.setStalled(true);

    device.offlineMaps.watchReachability();

    expect(await readReachabilityAfter(PROBE_TIMEOUT_MS)).toBe(false);
});

test('the connection counts as back after two answers', async () => {
    network.setStalled(true);
    device.offlineMaps.watchReachability();
    await readReachabilityAfter(PROBE_TIMEOUT_MS);

    network.setStalled(false);

    expect(await readReachabilityAfter(PROBE_INTERVAL_MS)).toBe(false);
    expect(await readReachabilityAfter(PROBE_INTERVAL_MS)).toBe(true);
});

test.each([
    [404, true],
    [503, false]
])('status %d gives isServiceReachable %s', async (statusCode, expected) => {
    network.probeUrl.mockResolvedValue(statusCode);

    device.offlineMaps.watchReachability();

    expect(await readReachabilityAfter(0)).toBe(expected);
});

test('a probe that the release aborts reports nothing', async () => {
    network.setStalled(true);

    device.offlineMaps.watchReachability()();

    expect(await readReachabilityAfter(PROBE_TIMEOUT_MS)).toBe(true);
});

test.each([
    ['after the release', release => release()],
    ['in the background', () => device.adapters.appState.setActive(false)],
    ['while offline', () => network.setOnline(false)]
])('no probe is sent %s', async (_, interrupt) => {
    interrupt(device.offlineMaps.watchReachability());
    network.probeUrl.mockClear();

    await jest.advanceTimersByTimeAsync(3 * PROBE_INTERVAL_MS);

    expect(network.probeUrl).not.toHaveBeenCalled();
});
