import * as FileSystem from '@dr.pogodin/react-native-fs';
import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';
import {toByteArray} from 'base64-js';
import {Platform} from 'react-native';
import {ApplicationError} from '../utils/ApplicationError';
import {files} from './files';

// The picked name may be absent or hold a slash.
const COPY_NAME = 'picked';
// Android reports the copy of an empty file as this failure.
const EMPTY_COPY_PATTERN = /No data was copied/;
const STORAGE_FULL_PATTERN = /ENOSPC|no space left/i;

const toPath = fileUri => decodeURIComponent(fileUri.replace(/^file:\/\//, ''));

/** Copies a file to a new directory in the caches, which makes a cloud provider download it. */
async function copyToCaches(uri) {
    const [{status, localUri, copyError}] = await keepLocalCopy({
        files: [{uri, fileName: COPY_NAME}],
        destination: 'cachesDirectory'
    });
    if (status === 'success') {
        return toPath(localUri);
    }
    if (EMPTY_COPY_PATTERN.test(copyError)) {
        throw new ApplicationError('emptyFile', copyError);
    }
    throw new ApplicationError(
        STORAGE_FULL_PATTERN.test(copyError) ? 'storageFull' : 'unreadableFile',
        copyError
    );
}

function createPickedFile({uri, name, size}) {
    let copyPath = null;
    // In import mode, iOS returns a temporary copy that needs no security scope, and
    // `keepLocalCopy` moves it. Android returns the user's own file, which must stay.
    let temporaryPath = Platform.OS === 'ios' ? toPath(uri) : null;

    return {
        name: name ?? '',
        // Some providers report 0 for a file that they have not downloaded.
        byteCount: size || null,
        async open() {
            copyPath = await copyToCaches(uri);
            temporaryPath = copyPath.slice(0, copyPath.lastIndexOf('/'));
            return (await FileSystem.stat(copyPath)).size;
        },
        readBytes: async (position, length) =>
            toByteArray(
                await FileSystem.read(copyPath, length, position, 'base64')
            ),
        async close() {
            if (temporaryPath) {
                await files.deletePath(temporaryPath);
            }
        }
    };
}

export const filePicker = {
    /**
     * Resolves to null when the user cancels, or to `{name, byteCount, open, readBytes, close}`.
     * `byteCount` is null when unknown; `open` resolves to the true one.
     */
    async pickFile() {
        try {
            // No type filter: neither system recognizes GeoJSON, GPX or KML reliably.
            const [result] = await pick({mode: 'import'});
            return result ? createPickedFile(result) : null;
        } catch (error) {
            if (error.code === errorCodes.OPERATION_CANCELED) {
                return null;
            }
            throw error;
        }
    }
};
