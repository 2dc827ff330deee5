import {createEmitter} from '../../utils/createEmitter';

const HTTP_OK = 200;

function rejectOnAbort(promise, signal) {
    return new Promise((resolve, reject) => {
        const handleAbort = () => reject(new Error('Request was aborted'));
        if (signal?.aborted) {
            handleAbort();
        }
        signal?.addEventListener('abort', handleAbort);
        promise
            .then(resolve, reject)
            .finally(() => signal?.removeEventListener('abort', handleAbort));
    });
}

/**
 * A network that is online, offline, or stalled: reported as online, while no
 * request gets a response.
 */
export function createFakeNetwork() {
    const emitter = createEmitter();
    let isOnline = true;
    let isStalled = false;

    /** Passes `request` to `source` as far as the network's condition allows. */
    async function sendRequest(request, source) {
        if (!isOnline) {
            throw new Error(`Network is offline: url '${request.url}'`);
        }
        return rejectOnAbort(
            isStalled ? new Promise(() => {}) : source(request),
            request.signal
        );
    }

    return {
        subscribe(listener) {
            listener(isOnline);
            return emitter.subscribe(listener);
        },
        probeUrl: request => sendRequest(request, async () => HTTP_OK),

        sendRequest,
        isOnline: () => isOnline,
        isStalled: () => isStalled,
        setOnline(value) {
            isOnline = value;
            emitter.emit(value);
        },
        setStalled(value) {
            isStalled = value;
            emitter.emit(isOnline);
        }
    };
}
