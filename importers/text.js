import {createImportError} from './importError';

const CHUNK_LENGTH = 16384;

/**
 * Decodes `bytes` in chunks, without a byte order mark, and yields `{text, progress}` for each.
 * Refuses bytes that are not `encoding`.
 */
export function* decodeChunks(bytes, encoding = 'utf-8') {
    try {
        const decoder = new TextDecoder(encoding, {fatal: true});
        for (let start = 0; start < bytes.length; start += CHUNK_LENGTH) {
            const end = start + CHUNK_LENGTH;
            const text = decoder.decode(bytes.subarray(start, end), {
                stream: end < bytes.length
            });
            yield {text, progress: start / bytes.length};
        }
    } catch (error) {
        throw createImportError(
            'wrongEncoding',
            `The bytes are not ${encoding}: ${error.message}`,
            {encoding: encoding.toUpperCase()}
        );
    }
}

export const decodeText = (bytes, encoding) =>
    Array.from(decodeChunks(bytes, encoding), ({text}) => text).join('');

/** The start of `bytes`, one character a byte. */
export const readHead = bytes => String.fromCharCode(...bytes.subarray(0, 100));

/** Unlike Number, gives NaN for a blank or absent value. */
export const parseCoordinate = text => (text?.trim() ? Number(text) : NaN);
