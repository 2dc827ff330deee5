/** Runs `request(requestSignal)`, which is aborted after `timeoutMs` or with `signal`. */
export async function runWithTimeout(request, {timeoutMs, signal}) {
    const controller = new AbortController();
    const abort = () => {
        clearTimeout(timer);
        controller.abort();
    };
    const timer = setTimeout(abort, timeoutMs);
    signal.addEventListener('abort', abort);
    try {
        return await request(controller.signal);
    } finally {
        clearTimeout(timer);
        signal.removeEventListener('abort', abort);
    }
}
