import {strToU8, Zip, ZipDeflate} from 'fflate';

import {concatenateBytes} from '../utils/concatenateBytes';

// The input that is compressed between two writes, during which the thread is blocked.
const BLOCK_LENGTH = 64 * 1024;

/** Regroups text and byte chunks into byte blocks of about BLOCK_LENGTH. */
function* regroupChunks(chunks) {
    let parts = [];
    let length = 0;
    for (const chunk of chunks) {
        const bytes = typeof chunk === 'string' ? strToU8(chunk) : chunk;
        for (let start = 0; start < bytes.length; start += BLOCK_LENGTH) {
            parts.push(bytes.subarray(start, start + BLOCK_LENGTH));
            length += parts.at(-1).length;
            if (length >= BLOCK_LENGTH) {
                yield concatenateBytes(parts);
                parts = [];
                length = 0;
            }
        }
    }
    yield concatenateBytes(parts);
}

/** Yields a ZIP archive in byte blocks. Each of `entries` is `{path, chunks}`, with text or byte chunks. */
export function* streamZip(entries) {
    const output = [];
    const zip = new Zip((error, bytes) => {
        if (error) {
            throw error;
        }
        output.push(bytes);
    });
    for (const {path, chunks} of entries) {
        const entry = new ZipDeflate(path, {level: 3});
        zip.add(entry);
        for (const block of regroupChunks(chunks)) {
            entry.push(block);
            if (output.length > 0) {
                yield concatenateBytes(output.splice(0));
            }
        }
        entry.push(new Uint8Array(0), true);
    }
    zip.end();
    yield concatenateBytes(output);
}
