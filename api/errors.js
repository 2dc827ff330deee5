import {ApplicationError} from '../utils/ApplicationError';

const ERROR_CODES_BY_STATUS = {
    400: 'invalidCredentials',
    401: 'sessionExpired',
    404: 'notFound',
    409: 'conflict',
    413: 'tooLarge',
    422: 'rejected',
    429: 'rateLimited'
};

/** An error response. `body` is the server's `{code, detail, ...}`. */
class ResponseError extends ApplicationError {
    constructor(code, message, body) {
        super(code, message);
        this.body = body;
    }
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
    // A status without the API's error body comes from a proxy and says nothing about the resource.
    const isApiError = typeof response.data?.code === 'string';
    return new ResponseError(
        (isApiError && ERROR_CODES_BY_STATUS[response.status]) || 'serverError',
        `${requestLine} failed with status ${response.status}: ${JSON.stringify(
            response.data?.detail
        )}`,
        response.data
    );
}
