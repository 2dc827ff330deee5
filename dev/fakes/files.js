import {fromByteArray} from 'base64-js';
import {strFromU8, strToU8} from 'fflate';
import {createFileSystem} from './fileSystem';
import {fetchGeneratedTile} from './generatedTiles';
import {createFakeNetwork} from './network';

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

/**
 * In-memory files adapter.
 *
 * `downloadSource({url, signal})` resolves to `{statusCode, body, expectedBytes?}`.
 * `downloadBytes` reaches it through `network`.
 */
export function createFakeFiles({
    network = createFakeNetwork(),
    downloadSource = fetchGeneratedTile,
    readFontFile,
    onChange
} = {}) {
    const fileSystem = createFileSystem({onChange});
    const downloadedUrls = [];
    let fetchDownload = downloadSource;

    async function downloadBytes(request) {
        const {
            statusCode,
            body,
            expectedBytes = body.length
        } = await network.sendRequest(request, () => {
            downloadedUrls.push(request.url);
            return fetchDownload(request);
        });
        return {statusCode, body: convertToBytes(body), expectedBytes};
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
        async findFileAsBase64(path) {
            const bytes = fileSystem.findFile(path);
            return bytes && fromByteArray(bytes);
        },
        getFreeBytes: async () => fileSystem.getFreeBytes(),
        downloadBytes,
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
