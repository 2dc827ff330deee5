import jpeg from 'jpeg-js';
import {startTileServer} from '../../dev/tiles/tileServer';

const TILE_PATH = '/aerial/16/24327/15728';
let tileServer;

beforeAll(async () => {
    tileServer = await startTileServer();
});

afterAll(() => tileServer.stop());

test('a tile is a JPEG of 256 px', async () => {
    const response = await fetch(tileServer.url + TILE_PATH);

    expect(
        jpeg.decode(Buffer.from(await response.arrayBuffer()))
    ).toMatchObject({width: 256, height: 256});
});

test.each([
    ['/aerial/17/48654/31456', 404],
    ['/unknown/16/24327/15728', 404],
    [`${TILE_PATH}?fault=notFound`, 404],
    [`${TILE_PATH}?fault=fail`, 503]
])('%s has status %i', async (path, expectedStatus) => {
    expect((await fetch(tileServer.url + path)).status).toBe(expectedStatus);
});

test('a stalled request gets no response', async () => {
    const request = fetch(`${tileServer.url}${TILE_PATH}?fault=stall`, {
        signal: AbortSignal.timeout(200)
    });

    await expect(request).rejects.toMatchObject({name: 'TimeoutError'});
});
