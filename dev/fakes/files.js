import {strFromU8, strToU8} from 'fflate';
import {createFileSystem} from './fileSystem';
import {fetchGeneratedTile} from './generatedTiles';

function convertToBytes(content) {
    return typeof content === 'string' ? strToU8(content) : content.slice();
}

function concatenateBytes(first, second) {
    const bytes = new Uint8Array(first.length + second.length);
    bytes.set(first);
    bytes.set(second, first.length);
    return bytes;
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
                concatenateBytes(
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
