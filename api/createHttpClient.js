import axios from 'axios';
import {ApplicationError} from '../utils/ApplicationError';
import {convertHttpError} from './errors';

export const REQUEST_TIMEOUT_MS = 20000;
const EMPTY_RESPONSE_STATUSES = [202, 204];

// Upload progress counts the bytes written to the socket. Its buffer then drains with no progress
// event, which on a slow link takes longer than the timeout.
const MAX_SOCKET_BUFFER_BYTES = 1000000;
const MIN_UPLOAD_BYTES_PER_MS = 5;

const getDrainTimeoutMs = byteCount =>
    Math.max(
        REQUEST_TIMEOUT_MS,
        Math.min(byteCount, MAX_SOCKET_BUFFER_BYTES) / MIN_UPLOAD_BYTES_PER_MS
    );

/**
 * @typedef {object} Session
 * @property {string} userId
 * @property {string} accessToken
 * @property {AbortSignal} signal Aborts the session's requests when the session ends.
 * @property {(cause: {isAccountDeleted: boolean}) => Promise<void>} expireSession Called when the server
 *     answers 401 to this token.
 */

/** Aborts a request after the timeout, which `restartTimeout` renews, or when a signal aborts. */
function createRequestGuard(signals) {
    const controller = new AbortController();
    let timeoutId;
    let abortCode = null;
    let isDisposed = false;

    function abortRequest(code) {
        abortCode = code;
        controller.abort();
    }
    const cancelRequest = () => abortRequest('cancelled');

    function restartTimeout(timeoutMs = REQUEST_TIMEOUT_MS) {
        clearTimeout(timeoutId);
        if (!isDisposed) {
            timeoutId = setTimeout(() => abortRequest('timeout'), timeoutMs);
        }
    }

    signals.forEach(signal => signal.addEventListener('abort', cancelRequest));
    restartTimeout();

    return {
        signal: controller.signal,
        getAbortCode: () => abortCode,
        restartTimeout,
        dispose() {
            isDisposed = true;
            clearTimeout(timeoutId);
            signals.forEach(signal =>
                signal.removeEventListener('abort', cancelRequest)
            );
        }
    };
}

// React Native reports download progress only to a request that has a progress listener.
function createProgressListeners(
    guard,
    {onUploadProgress, onDownloadProgress}
) {
    return {
        onUploadProgress({progress, loaded}) {
            guard.restartTimeout(getDrainTimeoutMs(loaded));
            onUploadProgress?.(progress ?? 0);
        },
        onDownloadProgress(event) {
            guard.restartTimeout();
            onDownloadProgress?.(event);
        }
    };
}

const getSignals = ({session, signal}) =>
    [session?.signal, signal].filter(Boolean);

export function createHttpClient({serverUrl, httpAdapter, connectivity}) {
    const client = axios.create({
        baseURL: serverUrl,
        adapter: httpAdapter,
        responseType: 'json',
        transitional: {silentJSONParsing: false},
        withCredentials: false
    });

    /** Throws the error that a request with these options would meet before it is sent. */
    function assertCanSend(options) {
        if (!serverUrl) {
            throw new ApplicationError(
                'notConfigured',
                'configuration.serverUrl is not set'
            );
        }
        if (getSignals(options).some(signal => signal.aborted)) {
            throw new ApplicationError(
                'cancelled',
                'The request was cancelled'
            );
        }
        if (!connectivity.getState().isOnline) {
            throw new ApplicationError('offline', 'The device is offline');
        }
    }

    /**
     * Resolves to the response body and rejects with an ApplicationError. The timeout of a transfer
     * (`isTransfer`) counts from its last progress; that of other requests, from their start.
     *
     * A proxy or a captive portal can answer 200 to anything, so a body must satisfy `isValidBody`,
     * and a request without `isValidBody` must be answered with 202 or 204.
     */
    async function sendRequest(method, url, options = {}) {
        const {session, isTransfer, isValidBody, headers, data, params} =
            options;
        const requestLine = `${method} ${url}`;
        assertCanSend(options);

        const guard = createRequestGuard(getSignals(options));
        let response;
        try {
            response = await client.request({
                method,
                url,
                data,
                params,
                headers: {
                    ...headers,
                    Authorization: session && `Bearer ${session.accessToken}`
                },
                signal: guard.signal,
                ...(isTransfer && createProgressListeners(guard, options))
            });
        } catch (httpError) {
            const abortCode = guard.getAbortCode();
            const error = abortCode
                ? new ApplicationError(
                      abortCode,
                      `${requestLine} was aborted: ${abortCode}`
                  )
                : convertHttpError(httpError, requestLine);
            if (error.code === 'sessionExpired') {
                await session?.expireSession?.({
                    isAccountDeleted: error.body.code === 'account_deleted'
                });
            }
            throw error;
        } finally {
            guard.dispose();
        }

        const isValid = isValidBody
            ? response.data && isValidBody(response.data)
            : EMPTY_RESPONSE_STATUSES.includes(response.status);
        if (!isValid) {
            throw new ApplicationError(
                'serverError',
                `${requestLine} got an invalid response with status ${response.status}`
            );
        }
        return response.data;
    }

    return {assertCanSend, sendRequest};
}
