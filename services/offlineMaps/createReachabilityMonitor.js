import {formatTileUrl} from '../../geometry/tiles';
import {runWithTimeout} from './runWithTimeout';

const PROBE_INTERVAL_MS = 10000;
const PROBE_TIMEOUT_MS = 4000;
// At the edge of the signal, one answer must not switch the map back and forth.
const RECOVERY_PROBE_COUNT = 2;
// The tile of the whole world, which does not reveal the user's position.
const PROBE_TILE = {zoom: 0, x: 0, y: 0};
const HTTP_SERVER_ERROR = 500;

/**
 * The system reports a connection with one bar of signal that carries no data.
 * While a caller has acquired the watch and the app is visible and online, it finds
 * out with HEAD requests, and calls `onChange(isReachable)`.
 */
export function createReachabilityMonitor({adapters, connectivity, onChange}) {
    const {appState, configuration, network} = adapters;
    const url = formatTileUrl(configuration.aerialTileUrl, PROBE_TILE);
    let referenceCount = 0;
    let pendingSuccessCount = 0;
    let stopProbing = null;

    async function probeService(signal) {
        if (!appState.isActive() || !connectivity.getState().isOnline) {
            return;
        }
        const hasResponse = await runWithTimeout(
            requestSignal => network.probeUrl({url, signal: requestSignal}),
            {timeoutMs: PROBE_TIMEOUT_MS, signal}
        ).then(
            statusCode => statusCode < HTTP_SERVER_ERROR,
            () => false
        );
        if (!signal.aborted) {
            pendingSuccessCount = hasResponse
                ? Math.max(pendingSuccessCount - 1, 0)
                : RECOVERY_PROBE_COUNT;
            onChange(pendingSuccessCount === 0);
        }
    }

    function startProbing() {
        const controller = new AbortController();
        const sendProbe = () => probeService(controller.signal);
        const timer = setInterval(sendProbe, PROBE_INTERVAL_MS);
        // A returning connection is often one bar, so it is checked at once.
        const unsubscribe = connectivity.subscribe(sendProbe);
        sendProbe();
        stopProbing = () => {
            clearInterval(timer);
            unsubscribe();
            controller.abort();
        };
    }

    return {
        /** @returns {Function} releases the monitor; call it once */
        acquireWatch() {
            if (referenceCount++ === 0) {
                startProbing();
            }
            return () => {
                if (--referenceCount === 0) {
                    stopProbing();
                }
            };
        },
        dispose: () => stopProbing?.()
    };
}
