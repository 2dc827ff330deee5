import {Gzip, strToU8} from 'fflate';

const CHUNK_BYTES = 32768;
// On columns of numbers, higher levels are slower and save little.
const COMPRESSION_LEVEL = 3;

function concatenateChunks(chunks) {
    const bytes = new Uint8Array(
        chunks.reduce((sum, chunk) => sum + chunk.length, 0)
    );
    let offset = 0;
    for (const chunk of chunks) {
        bytes.set(chunk, offset);
        offset += chunk.length;
    }
    return bytes;
}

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
    return concatenateChunks(chunks);
}
