import {strFromU8, strToU8} from 'fflate';
import {createFileSystem} from './fileSystem';
import {fetchGeneratedTile} from './generatedTiles';

function convertToBytes(content) {
    return typeof content === 'string' ? strToU8(content) : content.slice();
}

// The buffers that `appendBytes` allocated, whose spare capacity it may fill.
const growableBuffers = new WeakSet();

/** Doubles the capacity when it runs out, so that repeated appends take linear time. */
function appendBytes(bytes, addedBytes) {
    const length = bytes.length + addedBytes.length;
    let {buffer} = bytes;
    if (!growableBuffers.has(buffer) || buffer.byteLength < length) {
        buffer = new ArrayBuffer(2 * length);
        growableBuffers.add(buffer);
        new Uint8Array(buffer).set(bytes);
    }
    const result = new Uint8Array(buffer, 0, length);
    result.set(addedBytes, bytes.length);
    return result;
}

function rejectOnAbort(promise, signal) {
    return new Promise((resolve, reject) => {
        const handleAbort = () => reject(new Error('Download was aborted'));
        if (signal?.aborted) {
            handleAbort();
        }
        signal?.addEventListener('abort', handleAbort);
        promise
            .then(resolve, reject)
            .finally(() => signal?.removeEventListener('abort', handleAbort));
    });
}

/**
 * In-memory files adapter.
 *
 * `downloadSource({url, signal})` resolves to `{statusCode, body, expectedBytes?}`.
 * Like the device library, `downloadFile` writes the body of any status
 * straight to `path`. It rejects while `network` is offline.
 */
export function createFakeFiles({
    network,
    downloadSource = fetchGeneratedTile,
    readFontFile,
    onChange
} = {}) {
    const fileSystem = createFileSystem({onChange});
    const downloadedUrls = [];
    let fetchDownload = downloadSource;

    async function downloadFile({url, path, signal}) {
        if (network?.isOnline() === false) {
            throw new Error(`Network is offline: url '${url}'`);
        }
        downloadedUrls.push(url);
        const {
            statusCode,
            body,
            expectedBytes = body.length
        } = await rejectOnAbort(fetchDownload({url, signal}), signal);
        const bytes = convertToBytes(body);
        fileSystem.writeFile(path, bytes);
        return {statusCode, bytes: bytes.length, expectedBytes};
    }

    return {
        tileDirectory: '/documents/tiles',
        exportDirectory: '/cache/exports',
        createDirectory: async path => fileSystem.createDirectory(path),
        listFiles: async directory => fileSystem.listFiles(directory),
        writeFile: async (path, content) =>
            fileSystem.writeFile(path, convertToBytes(content)),
        appendFile: async (path, content) =>
            fileSystem.writeFile(
                path,
                appendBytes(
                    fileSystem.findFile(path) ?? [],
                    convertToBytes(content)
                )
            ),
        moveFile: async (from, to) => fileSystem.moveFile(from, to),
        deletePath: async path => fileSystem.deletePath(path),
        readFileHead: async (path, byteCount) =>
            fileSystem.readFile(path).slice(0, byteCount),
        getFreeBytes: async () => fileSystem.getFreeBytes(),
        downloadFile,
        readFontFile,

        readFile: fileSystem.readFile,
        readText: path => strFromU8(fileSystem.readFile(path)),
        findFile: fileSystem.findFile,
        listPaths: fileSystem.listPaths,
        restoreFile: fileSystem.restoreFile,
        setFreeBytes: fileSystem.setFreeBytes,
        setDownloadSource(source) {
            fetchDownload = source;
        },
        downloadedUrls
    };
}
