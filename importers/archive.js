import {Unzip, UnzipInflate, unzipSync} from 'fflate';
import {ApplicationError} from '../utils/ApplicationError';
import {concatenateBytes} from '../utils/concatenateBytes';
import {LIMITS} from '../utils/limits';
import {createImportError} from './importError';

// Inflates to 4 MB at most.
const CHUNK_LENGTH = 4096;
// macOS adds a hidden metadata file for each file.
const METADATA_PATTERN = /(^|\/)(__MACOSX\/|\._)/;

const getPath = ({name}) => name.replace(/\\/g, '/');

function checkLength(byteCount) {
    if (byteCount > LIMITS.importUnzippedBytes) {
        throw createImportError(
            'archiveTooLarge',
            `The archive holds more than ${LIMITS.importUnzippedBytes} bytes`
        );
    }
}

function* inflateEntries(bytes, isSelected, entryCount) {
    const files = [];
    let byteCount = 0;
    const unzip = new Unzip(entry => {
        const chunks = [];
        entry.ondata = (error, chunk, isLast) => {
            if (error) {
                throw error;
            }
            byteCount += chunk.length;
            checkLength(byteCount);
            chunks.push(chunk);
            if (isLast) {
                files.push({
                    path: getPath(entry),
                    bytes: concatenateBytes(chunks)
                });
            }
        };
        if (isSelected(entry)) {
            entry.start();
        }
    });
    unzip.register(UnzipInflate);
    for (let start = 0; start < bytes.length; start += CHUNK_LENGTH) {
        const end = start + CHUNK_LENGTH;
        unzip.push(bytes.subarray(start, end), end >= bytes.length);
        yield start / bytes.length;
    }
    if (files.length !== entryCount) {
        throw new Error(`Extracted ${files.length} of ${entryCount} files`);
    }
    return files;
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
    const selectedEntries = directory.filter(isSelected);
    checkLength(
        selectedEntries.reduce((sum, entry) => sum + entry.originalSize, 0)
    );

    try {
        return yield* inflateEntries(bytes, isSelected, selectedEntries.length);
    } catch (error) {
        if (error instanceof ApplicationError) {
            throw error;
        }
        // Where an entry's size follows its data, as in this app's exports, the streaming reader ends it at the
        // next signature, which compressed data can also contain. This reader takes the
        // sizes from the directory.
        return Object.entries(unzipSync(bytes, {filter: isSelected})).map(
            ([name, content]) => ({path: getPath({name}), bytes: content})
        );
    }
}
