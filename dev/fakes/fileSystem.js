const DEFAULT_CAPACITY_BYTES = 32e9;

function splitPath(path) {
    const separatorIndex = path.lastIndexOf('/');
    return [path.slice(0, separatorIndex), path.slice(separatorIndex + 1)];
}

function createFileError(code, path) {
    return Object.assign(new Error(`${code}: path '${path}'`), {code});
}

/**
 * A synchronous in-memory file system of limited capacity. As on a device, a
 * write needs its parent directory. `onChange(path, bytes | null)` reports
 * every write and removal of a file; `writeFile` and `moveFile` return its result.
 */
export function createFileSystem({onChange}) {
    const directories = new Map();
    let capacityBytes = DEFAULT_CAPACITY_BYTES;
    let usedBytes = 0;

    function findFile(path) {
        const [directory, name] = splitPath(path);
        return directories.get(directory)?.get(name) ?? null;
    }

    function createDirectory(path) {
        if (path !== '' && !directories.has(path)) {
            directories.set(path, new Map());
            createDirectory(splitPath(path)[0]);
        }
    }

    function readFile(path) {
        const bytes = findFile(path);
        if (!bytes) {
            throw createFileError('ENOENT', path);
        }
        return bytes;
    }

    function assertParentExists(path) {
        if (!directories.has(splitPath(path)[0])) {
            throw createFileError('ENOENT', path);
        }
    }

    function writeFile(path, bytes) {
        assertParentExists(path);
        const addedBytes = bytes.length - (findFile(path)?.length ?? 0);
        if (usedBytes + addedBytes > capacityBytes) {
            throw createFileError('ENOSPC', path);
        }
        const [directory, name] = splitPath(path);
        directories.get(directory).set(name, bytes);
        usedBytes += addedBytes;
        return onChange?.(path, bytes);
    }

    function deleteFile(path) {
        const [directory, name] = splitPath(path);
        usedBytes -= readFile(path).length;
        directories.get(directory).delete(name);
        onChange?.(path, null);
    }

    function moveFile(sourcePath, targetPath) {
        const bytes = readFile(sourcePath);
        assertParentExists(targetPath);
        deleteFile(sourcePath);
        return writeFile(targetPath, bytes);
    }

    function listDirectories(path) {
        return [...directories.keys()].filter(directory =>
            `${directory}/`.startsWith(`${path}/`)
        );
    }

    function listPaths(path) {
        return listDirectories(path).flatMap(directory =>
            [...directories.get(directory).keys()].map(
                name => `${directory}/${name}`
            )
        );
    }

    function deletePath(path) {
        if (findFile(path)) {
            deleteFile(path);
        } else if (directories.has(path)) {
            listPaths(path).forEach(deleteFile);
            listDirectories(path).forEach(name => directories.delete(name));
        }
    }

    return {
        createDirectory,
        findFile,
        readFile,
        writeFile,
        moveFile,
        deletePath,
        listPaths,
        listFiles: directory =>
            [...(directories.get(directory) ?? [])].map(([name, bytes]) => ({
                name,
                bytes: bytes.length
            })),
        restoreFile(path, bytes) {
            const [directory, name] = splitPath(path);
            createDirectory(directory);
            directories.get(directory).set(name, bytes);
            usedBytes += bytes.length;
        },
        getFreeBytes: () => capacityBytes - usedBytes,
        setFreeBytes(freeBytes) {
            capacityBytes = usedBytes + freeBytes;
        }
    };
}
