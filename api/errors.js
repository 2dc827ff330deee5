import {ApplicationError} from '../utils/ApplicationError';

const ERROR_CODES_BY_API_CODE = {
    format_outdated: 'appOutdated',
    format_unsupported: 'serverOutdated',
    quota_exceeded: 'quotaExceeded',
    revision_deleted: 'cloudCopyDeleted',
    revision_unknown: 'feedReset',
    server_busy: 'serverBusy'
};

const ERROR_CODES_BY_STATUS = {
    400: 'invalidCredentials',
    401: 'sessionExpired',
    404: 'notFound',
    409: 'conflict',
    413: 'tooLarge',
    422: 'rejected',
    429: 'rateLimited'
};

/**
 * An error response. `body` is the server's `{code, detail, ...}`, and `retryAfterMs` is its
 * Retry-After header, or null.
 */
class ResponseError extends ApplicationError {
    constructor(code, message, {data, headers}) {
        super(code, message);
        this.body = data;
        this.retryAfterMs = Number(headers?.['retry-after']) * 1000 || null;
    }
}

function getErrorCode({status, data}) {
    // A status without the API's error body comes from a proxy and does not describe the resource.
    if (typeof data?.code !== 'string') {
        return 'serverError';
    }
    return (
        ERROR_CODES_BY_API_CODE[data.code] ??
        ERROR_CODES_BY_STATUS[status] ??
        'serverError'
    );
}

/**
 * Converts an axios error. The result has no `cause`, because an axios error holds the request's
 * access token and would carry it into the device log.
 */
export function convertHttpError({response, message}, requestLine) {
    if (!response) {
        return new ApplicationError(
            'unreachable',
            `${requestLine} failed: ${message}`
        );
    }
    return new ResponseError(
        getErrorCode(response),
        `${requestLine} failed with status ${response.status}: ${JSON.stringify(
            response.data?.detail
        )}`,
        response
    );
}
