import {strFromU8, UnzipInflate, UnzipPassThrough, unzipSync} from 'fflate';
import {concatenateBytes} from '../utils/concatenateBytes';
import {LIMITS} from '../utils/limits';
import {createImportError} from './importError';

// Inflates to 4 MB at most.
const CHUNK_LENGTH = 4096;
// macOS adds a hidden metadata file for each file.
const METADATA_PATTERN = /(^|\/)(__MACOSX\/|\._)/;
const DECODER_BY_COMPRESSION = {0: UnzipPassThrough, 8: UnzipInflate};
const HEADER_SIGNATURE = 0x04034b50;
const HEADER_LENGTH = 30;
const UTF_8_FLAG = 0x0800;

const getPath = ({name}) => name.replace(/\\/g, '/');

function checkLength(byteCount) {
    if (byteCount > LIMITS.importUnzippedBytes) {
        throw createImportError(
            'archiveTooLarge',
            `The archive holds more than ${LIMITS.importUnzippedBytes} bytes`
        );
    }
}

/** The `name` and `dataOffset` of the first entry header at or after `startOffset`. */
function readHeader(bytes, startOffset) {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    let offset = startOffset;
    // Skips the data descriptor of the previous entry.
    while (view.getUint32(offset, true) !== HEADER_SIGNATURE) {
        offset += 1;
    }
    const flags = view.getUint16(offset + 6, true);
    const nameOffset = offset + HEADER_LENGTH;
    const extraOffset = nameOffset + view.getUint16(offset + 26, true);
    return {
        name: strFromU8(
            bytes.subarray(nameOffset, extraOffset),
            // eslint-disable-next-line no-bitwise
            !(flags & UTF_8_FLAG)
        ),
        dataOffset: extraOffset + view.getUint16(offset + 28, true)
    };
}

/**
 * Yields the entries of `directory` with their `dataOffset`, which fflate does not expose. Its
 * streaming Unzip is no substitute: it ends an entry whose header has no size at the next
 * signature, which compressed data holds by chance about once in 1.4 GB.
 */
function* locateEntries(bytes, directory) {
    const remainingEntries = [...directory];
    let offset = 0;
    while (remainingEntries.length > 0) {
        const {name, dataOffset} = readHeader(bytes, offset);
        const index = remainingEntries.findIndex(entry => entry.name === name);
        if (index < 0) {
            throw new Error(`Entry ${name} is not in the directory`);
        }
        const [entry] = remainingEntries.splice(index, 1);
        yield {...entry, dataOffset};
        offset = dataOffset + entry.size;
    }
}

/** Steps that return the content of `entry`. `previousByteCount` counts toward the size limit. */
function* inflateEntry(bytes, entry, previousByteCount) {
    const chunks = [];
    let byteCount = previousByteCount;
    const decoder = new DECODER_BY_COMPRESSION[entry.compression]();
    decoder.ondata = (error, chunk) => {
        if (error) {
            throw error;
        }
        byteCount += chunk.length;
        checkLength(byteCount);
        chunks.push(chunk);
    };
    const dataEnd = entry.dataOffset + entry.size;
    for (let start = entry.dataOffset; start < dataEnd; start += CHUNK_LENGTH) {
        const end = Math.min(start + CHUNK_LENGTH, dataEnd);
        decoder.push(bytes.subarray(start, end), end === dataEnd);
        yield start / bytes.length;
    }
    return concatenateBytes(chunks);
}

/**
 * Steps for runSteps that yield their progress and return the `{path, bytes}`
 * of the files that `selectPaths(paths)` returns.
 */
export function* extractArchive(bytes, selectPaths) {
    // The directory refuses most oversized archives at once; the count of inflated bytes, those whose directory is wrong.
    const directory = [];
    unzipSync(bytes, {
        filter(entry) {
            directory.push(entry);
            return false;
        }
    });
    const selectedPaths = new Set(
        selectPaths(
            directory.map(getPath).filter(path => !METADATA_PATTERN.test(path))
        )
    );
    const isSelected = entry => selectedPaths.has(getPath(entry));
    checkLength(
        directory
            .filter(isSelected)
            .reduce((sum, entry) => sum + entry.originalSize, 0)
    );

    const files = [];
    let byteCount = 0;
    for (const entry of locateEntries(bytes, directory)) {
        if (isSelected(entry)) {
            const content = yield* inflateEntry(bytes, entry, byteCount);
            byteCount += content.length;
            files.push({path: getPath(entry), bytes: content});
        }
        yield entry.dataOffset / bytes.length;
    }
    return files;
}
