import {AxiosError, CanceledError} from 'axios';
import {createErrorResponse, createResponse} from './responses';

/**
 * @typedef {object} Fault
 * @property {'delay'|'stall'|'stallResponse'|'status'|'emptyResponse'|'disconnect'|'dropResponse'} type
 *     A stall lasts until the fault is removed. 'stallResponse' and 'dropResponse' take effect
 *     after the request has been handled; the others prevent or postpone handling.
 * @property {string} [request] Prefix of the affected requests, such as 'PUT /jobs'. Default: all.
 * @property {number} [count] Number of requests to affect. Default: unlimited.
 * @property {number} [delayMs] For 'delay'.
 * @property {number} [status] For 'status'.
 * @property {string} [code] For 'status': the `code` of the error body.
 * @property {number} [retryAfterS] For 'status': the Retry-After header.
 */

const waitUnlessAborted = (promise, signal) =>
    new Promise((resolve, reject) => {
        signal?.addEventListener('abort', () => reject(new CanceledError()));
        promise.then(resolve);
    });

const createNetworkError = () =>
    new AxiosError('Network Error', AxiosError.ERR_NETWORK);

const FAULT_HANDLERS = {
    async delay({delayMs}, respond, signal) {
        await waitUnlessAborted(
            new Promise(resolve => setTimeout(resolve, delayMs)),
            signal
        );
        return respond();
    },
    async stall({removal}, respond, signal) {
        await waitUnlessAborted(removal, signal);
        return respond();
    },
    async stallResponse({removal}, respond, signal) {
        const response = respond();
        await waitUnlessAborted(removal, signal);
        return response;
    },
    async status({status, code = 'injected_fault', retryAfterS}) {
        return {
            ...createErrorResponse(status, code),
            headers: retryAfterS && {'retry-after': String(retryAfterS)}
        };
    },
    async emptyResponse() {
        return createResponse(200);
    },
    async disconnect() {
        throw createNetworkError();
    },
    async dropResponse(fault, respond) {
        respond();
        throw createNetworkError();
    }
};

export const createFaultInjector = () => {
    const faults = new Set();

    /**
     * @param {Fault} description
     * @returns {() => void} Removes the fault and releases the requests that it stalls.
     */
    const addFault = description => {
        const fault = {request: '', count: Infinity, ...description};
        let releaseRequests;
        fault.removal = new Promise(resolve => {
            releaseRequests = resolve;
        });
        faults.add(fault);
        return () => {
            faults.delete(fault);
            releaseRequests();
        };
    };

    const applyFault = async (requestLine, respond, signal) => {
        const fault = [...faults].find(
            ({request, count}) => count > 0 && requestLine.startsWith(request)
        );
        if (!fault) {
            return respond();
        }
        fault.count -= 1;
        return FAULT_HANDLERS[fault.type](fault, respond, signal);
    };

    return {addFault, applyFault};
};
