import {readFile, stat} from 'node:fs/promises';
import path from 'node:path';
import '../../i18n';
import {
    checkBoundaryFile,
    readBoundaryFile
} from '../../importers/readBoundaryFile';
import {getImportErrorMessage} from '../../screens/fieldImport/importErrorMessages';

/** Reads a file's fields with the app's importer. A refusal has the app's message. */
export async function readFieldsFromPath(filePath) {
    const name = path.basename(filePath);
    try {
        checkBoundaryFile({name, byteCount: (await stat(filePath)).size});
        return await readBoundaryFile({
            name,
            bytes: new Uint8Array(await readFile(filePath))
        });
    } catch (error) {
        throw new Error(
            `${filePath}: ${getImportErrorMessage(error) ?? error.message}`,
            {cause: error}
        );
    }
}
