/** Runs `request(requestSignal)`, which is aborted after `timeoutMs` or with `signal`. */
export async function runWithTimeout(request, {timeoutMs, signal}) {
    const controller = new AbortController();
    const abortRequest = () => {
        clearTimeout(timer);
        controller.abort();
    };
    const timer = setTimeout(abortRequest, timeoutMs);
    signal.addEventListener('abort', abortRequest);
    try {
        return await request(controller.signal);
    } finally {
        clearTimeout(timer);
        signal.removeEventListener('abort', abortRequest);
    }
}
