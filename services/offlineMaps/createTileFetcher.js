import {formatTileUrl} from '../../geometry/tiles';
import {isCompleteImage} from './isCompleteImage';

const REQUEST_TIMEOUT_MS = 20000;
const HTTP_OK = 200;
const HTTP_NOT_FOUND = 404;

/**
 * Returns `fetchTile(tile, signal)`, one attempt to save a tile. It resolves to
 * the tile's size, 0 when the service has none, and rejects on anything else.
 */
export function createTileFetcher({files, configuration, tileStore}) {
    async function downloadWithTimeout(url, path, signal) {
        const controller = new AbortController();
        const abort = () => {
            clearTimeout(timer);
            controller.abort();
        };
        const timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
        signal.addEventListener('abort', abort);
        try {
            return await files.downloadFile({
                url,
                path,
                signal: controller.signal
            });
        } finally {
            clearTimeout(timer);
            signal.removeEventListener('abort', abort);
        }
    }

    return async function fetchTile(tile, signal) {
        const url = formatTileUrl(configuration.aerialTileUrl, tile);
        const path = tileStore.createTemporaryPath();
        const response = await downloadWithTimeout(url, path, signal);
        const {statusCode, bytes, expectedBytes} = response;
        if (
            statusCode === HTTP_OK &&
            (await isCompleteImage(files, path, response))
        ) {
            await tileStore.saveTile(tile, path);
            return bytes;
        }

        await files.deletePath(path);
        if (statusCode !== HTTP_NOT_FOUND) {
            throw new Error(
                `Response is not a tile: url=${url} statusCode=${statusCode} bytes=${bytes} expectedBytes=${expectedBytes}`
            );
        }
        await tileStore.markAbsent(tile);
        return 0;
    };
}
