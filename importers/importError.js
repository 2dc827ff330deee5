import {ApplicationError} from '../utils/ApplicationError';

/** A reason why a file imports nothing. `details` fill the user's message. */
export const createImportError = (code, message, details = {}) =>
    Object.assign(new ApplicationError(code, message), {details});
