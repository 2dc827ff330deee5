import {ApplicationError} from '../../utils/ApplicationError';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {yieldToEventLoop} from '../../utils/runSteps';

const BLOCK_LENGTH = 64 * 1024;
const LOW_STORAGE_BYTES = 10e6;

/** Joins text chunks into blocks, to reduce the number of file system calls. */
export function* joinChunks(chunks) {
    let block = '';
    for (const chunk of chunks) {
        block += chunk;
        if (block.length >= BLOCK_LENGTH) {
            yield block;
            block = '';
        }
    }
    yield block;
}

/** Writes files into the export directory, one at a time. */
export function createExportWriter(files) {
    const queue = createSerialQueue();
    let hasRemovedOldExports = false;

    // Exports of this launch stay, since another app may still be reading them.
    async function prepareDirectory() {
        if (!hasRemovedOldExports) {
            await files.deletePath(files.exportDirectory);
            hasRemovedOldExports = true;
        }
        await files.createDirectory(files.exportDirectory);
    }

    async function appendBlocks(path, blocks, signal) {
        for (const block of blocks) {
            await files.appendFile(path, block);
            await yieldToEventLoop();
            if (signal?.aborted) {
                throw new ApplicationError(
                    'cancelled',
                    `Export to ${path} was cancelled`
                );
            }
        }
    }

    async function writeBlocks(fileName, blocks, signal) {
        const path = `${files.exportDirectory}/${fileName}`;
        try {
            await prepareDirectory();
            await files.writeFile(path, '');
            await appendBlocks(path, blocks, signal);
            return path;
        } catch (error) {
            // A full disk has no error code that both platforms share.
            const isStorageFull =
                (await files.getFreeBytes()) < LOW_STORAGE_BYTES;
            await files.deletePath(path);
            throw isStorageFull && !signal?.aborted
                ? new ApplicationError('storageFull', `No space for ${path}`, {
                      cause: error
                  })
                : error;
        }
    }

    return {
        /** Resolves to the file's path. `blocks` yields text or bytes. A failure leaves no partial file. */
        writeFile: (fileName, blocks, signal) =>
            queue.enqueue(() => writeBlocks(fileName, blocks, signal))
    };
}
