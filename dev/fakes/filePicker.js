import {ApplicationError} from '../../utils/ApplicationError';

/**
 * Picks the file given to `setNextFile`, or else the result of `chooseFile`: null, or
 * `{name, bytes}` with an optional reported `byteCount`, and `isUnreadable` or `isStalled` for
 * a cloud file whose download fails or never ends. `pickedFiles` records whether each was opened and closed.
 */
export function createFakeFilePicker(chooseFile = async () => null) {
    const pickedFiles = [];
    let nextFile = null;

    async function pickFile() {
        const file = nextFile ?? (await chooseFile());
        nextFile = null;
        if (!file) {
            return null;
        }
        const {name, bytes, byteCount = bytes.length, isUnreadable} = file;
        const pickedFile = {name, isOpened: false, isClosed: false};
        pickedFiles.push(pickedFile);

        return {
            name,
            byteCount,
            async open() {
                if (isUnreadable) {
                    throw new ApplicationError('unreadableFile');
                }
                if (file.isStalled) {
                    await new Promise(() => {});
                }
                pickedFile.isOpened = true;
                return bytes.length;
            },
            readBytes: async (position, length) =>
                bytes.slice(position, position + length),
            async close() {
                pickedFile.isClosed = true;
            }
        };
    }

    return {
        pickFile,
        pickedFiles,
        setNextFile(file) {
            nextFile = file;
        }
    };
}
