import * as FileSystem from '@dr.pogodin/react-native-fs';

const INACTIVITY_TIMEOUT_MS = 20000;

function getExpectedBytes(headers) {
    const valueByName = new Map(
        Object.entries(headers ?? {}).map(([name, value]) => [
            name.toLowerCase(),
            value
        ])
    );
    // The length of an encoded body differs from that of the written file.
    return valueByName.has('content-length') &&
        !valueByName.has('content-encoding')
        ? Number(valueByName.get('content-length'))
        : null;
}

/** Resolves for every HTTP status; only a 2xx body is written to `path`. */
export async function downloadFile({url, path, signal}) {
    const createAbortError = () => new Error(`Download aborted: url=${url}`);
    if (signal.aborted) {
        throw createAbortError();
    }

    let handleAbort;
    try {
        const result = await new Promise((resolve, reject) => {
            const {jobId, promise} = FileSystem.downloadFile({
                fromUrl: url,
                toFile: path,
                cacheable: false,
                connectionTimeout: INACTIVITY_TIMEOUT_MS,
                readTimeout: INACTIVITY_TIMEOUT_MS,
                // iOS leaves `promise` pending after a resumable failure.
                resumable: () =>
                    reject(new Error(`Download interrupted: url=${url}`))
            });
            promise.then(resolve, reject);

            // Android notices a stop only when the next bytes arrive.
            handleAbort = () => {
                FileSystem.stopDownload(jobId);
                reject(createAbortError());
            };
            signal.addEventListener('abort', handleAbort);
        });

        return {
            statusCode: result.statusCode,
            bytes: result.bytesWritten ?? 0,
            expectedBytes: getExpectedBytes(result.headers)
        };
    } finally {
        signal.removeEventListener('abort', handleAbort);
    }
}
