import {once} from 'node:events';
import {createServer} from 'node:http';
import {TILE_STYLES} from './landscape';
import {renderTile} from './renderTile';

const HOST = '127.0.0.1';
const TILE_PATH = /^\/(\w+)\/(\d{1,2})\/(\d{1,7})\/(\d{1,7})$/;
// The government service that `aerial` stands in for ends at this zoom.
const MAXIMUM_AERIAL_ZOOM = 16;

function parseTilePath(pathname) {
    const [, style, ...indexes] = TILE_PATH.exec(pathname) ?? [];
    const [zoom, row, column] = indexes.map(Number);
    const isAvailable =
        TILE_STYLES.includes(style) &&
        (style !== 'aerial' || zoom <= MAXIMUM_AERIAL_ZOOM);
    return isAvailable ? {style, zoom, row, column} : null;
}

function sendError(response, statusCode) {
    response.writeHead(statusCode, {'Content-Type': 'text/html'});
    response.end(`<html><body>Error ${statusCode}</body></html>`);
}

function handleRequest(request, response, isUniform) {
    const url = new URL(request.url, `http://${HOST}`);
    const fault = url.searchParams.get('fault');
    const tile = parseTilePath(url.pathname);
    response.setHeader('Access-Control-Allow-Origin', '*');

    if (fault === 'stall') {
        return;
    }
    if (fault === 'fail') {
        sendError(response, 503);
    } else if (fault === 'notFound' || !tile) {
        sendError(response, 404);
    } else {
        const image = renderTile(
            isUniform ? {...tile, column: 0, row: 0} : tile
        );
        response.writeHead(200, {
            'Content-Type': 'image/jpeg',
            'Content-Length': image.length
        });
        response.end(image);
    }
}

/**
 * Serves generated farmland at `/{style}/{z}/{y}/{x}`. The query parameter
 * `fault` ('fail', 'stall' or 'notFound') makes that request fail.
 *
 * @param [options.isUniform] repeats one tile for each style and zoom, which saves drawing the others
 */
export async function startTileServer({isUniform = false} = {}) {
    const server = createServer((request, response) =>
        handleRequest(request, response, isUniform)
    ).listen(0, HOST);
    await once(server, 'listening');
    const url = `http://${HOST}:${server.address().port}`;

    return {
        url,
        aerialTileUrl: `${url}/aerial/{z}/{y}/{x}`,
        async stop() {
            server.close();
            server.closeAllConnections();
            await once(server, 'close');
        }
    };
}
