import * as FileSystem from '@dr.pogodin/react-native-fs';
import {fromByteArray, toByteArray} from 'base64-js';
import {Platform} from 'react-native';
import {downloadBytes} from './httpRequests';

// The system may empty the caches directory, so tiles are kept outside it.
const TILE_DIRECTORY = `${FileSystem.DocumentDirectoryPath}/tiles`;
// On Android react-native-share can share only from the caches directory.
const EXPORT_DIRECTORY = `${FileSystem.CachesDirectoryPath}/exports`;

const toDataAndEncoding = content =>
    typeof content === 'string'
        ? [content, 'utf8']
        : [fromByteArray(content), 'base64'];

async function createDirectory(path) {
    if (path.startsWith(TILE_DIRECTORY)) {
        // The flag on the root keeps every tile out of the iCloud backup.
        await FileSystem.mkdir(TILE_DIRECTORY, {
            NSURLIsExcludedFromBackupKey: true
        });
    }
    await FileSystem.mkdir(path);
}

async function listFiles(directory) {
    if (!(await FileSystem.exists(directory))) {
        return [];
    }
    const entries = await FileSystem.readDir(directory);
    return entries
        .filter(entry => entry.isFile())
        .map(({name, size}) => ({name, bytes: size}));
}

async function deletePath(path) {
    if (await FileSystem.exists(path)) {
        await FileSystem.unlink(path);
    }
}

async function moveFile(from, to) {
    // iOS refuses to replace an existing file.
    await deletePath(to);
    await FileSystem.moveFile(from, to);
}

/** Resolves to null when there is no such file. */
async function findFileAsBase64(path) {
    return (await FileSystem.exists(path))
        ? FileSystem.readFile(path, 'base64')
        : null;
}

async function readFontFile(fontName) {
    const fileName = `${fontName}.ttf`;
    const base64 =
        Platform.OS === 'android'
            ? await FileSystem.readFileAssets(`fonts/${fileName}`, 'base64')
            : await FileSystem.readFile(
                  `${FileSystem.MainBundlePath}/${fileName}`,
                  'base64'
              );
    return toByteArray(base64);
}

export const files = {
    tileDirectory: TILE_DIRECTORY,
    exportDirectory: EXPORT_DIRECTORY,
    createDirectory,
    listFiles,
    moveFile,
    deletePath,
    downloadBytes,
    readFontFile,
    writeFile: (path, content) =>
        FileSystem.writeFile(path, ...toDataAndEncoding(content)),
    appendFile: (path, content) =>
        FileSystem.appendFile(path, ...toDataAndEncoding(content)),
    findFileAsBase64,
    getFreeBytes: async () => (await FileSystem.getFSInfo()).freeSpace
};
