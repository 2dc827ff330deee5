import {createImportError} from './importError';

/** Decodes `bytes`, without a byte order mark; refuses bytes that are not `encoding`. */
export function decodeText(bytes, encoding = 'utf-8') {
    try {
        return new TextDecoder(encoding, {fatal: true}).decode(bytes);
    } catch (error) {
        throw createImportError(
            'wrongEncoding',
            `The bytes are not ${encoding}: ${error.message}`,
            {encoding: encoding.toUpperCase()}
        );
    }
}

/** Unlike Number, gives NaN for a blank or absent value. */
export const parseCoordinate = text => (text?.trim() ? Number(text) : NaN);
