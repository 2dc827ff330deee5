import {Gzip, strToU8} from 'fflate';

import {concatenateBytes} from '../utils/concatenateBytes';

const CHUNK_BYTES = 32768;
// On columns of numbers, higher levels are slower and save little.
const COMPRESSION_LEVEL = 3;

/** Yields progress, 0 to 1, and returns the gzipped JSON of `value` as a Uint8Array. */
export function* compressJson(value) {
    const input = strToU8(JSON.stringify(value));
    const chunks = [];
    const gzip = new Gzip({level: COMPRESSION_LEVEL}, chunk =>
        chunks.push(chunk)
    );
    for (let start = 0; start < input.length; start += CHUNK_BYTES) {
        yield start / input.length;
        const end = start + CHUNK_BYTES;
        gzip.push(input.subarray(start, end), end >= input.length);
    }
    return concatenateBytes(chunks);
}
