import {formatTileUrl} from '../../geometry/tiles';
import {ApplicationError} from '../../utils/ApplicationError';
import {isCompleteImage} from './isCompleteImage';
import {runWithTimeout} from './runWithTimeout';

const REQUEST_TIMEOUT_MS = 20000;
const HTTP_OK = 200;
const HTTP_NOT_FOUND = 404;

/**
 * Returns `fetchTile(tile, signal)`, one attempt to save a tile. It resolves to
 * the tile's size, 0 when the service has none, and rejects on anything else:
 * with the code 'offline' when no response arrived.
 */
export function createTileFetcher({files, configuration, tileStore}) {
    const requestTile = (url, signal) =>
        runWithTimeout(
            requestSignal => files.downloadBytes({url, signal: requestSignal}),
            {timeoutMs: REQUEST_TIMEOUT_MS, signal}
        ).catch(cause => {
            throw new ApplicationError('offline', `No response: url=${url}`, {
                cause
            });
        });

    return async function fetchTile(tile, signal) {
        const url = formatTileUrl(configuration.aerialTileUrl, tile);
        const response = await requestTile(url, signal);
        const {statusCode, body, expectedBytes} = response;
        if (statusCode === HTTP_NOT_FOUND) {
            return 0;
        }
        if (statusCode !== HTTP_OK || !isCompleteImage(response)) {
            throw new Error(
                `Response is not a tile: url=${url} statusCode=${statusCode} bytes=${body.length} expectedBytes=${expectedBytes}`
            );
        }
        await tileStore.saveTile(tile, body);
        return body.length;
    };
}
