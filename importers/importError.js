import {ApplicationError} from '../utils/ApplicationError';
import {LIMITS} from '../utils/limits';

/** A reason why a file imports nothing. `details` fill the user's message. */
export const createImportError = (code, message, details = {}) =>
    Object.assign(new ApplicationError(code, message), {details});

export function checkShapeCount(shapeCount) {
    if (shapeCount > LIMITS.importFieldCount) {
        throw createImportError(
            'tooManyFields',
            `The file has more than ${LIMITS.importFieldCount} shapes`
        );
    }
}
