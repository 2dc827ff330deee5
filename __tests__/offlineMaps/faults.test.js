import {TILE_BYTES} from '../../dev/fakes/generatedTiles';
import {STORAGE_RESERVE_BYTES} from '../../geometry/offlineAreas';
import {
    createLimitedSource,
    launchOfflineMaps,
    listExpectedPaths,
    listSavedPaths,
    SMALL_AREA,
    TILE_RESPONSE
} from '../support/offlineMaps';

const ALL_RETRIES_MS = 700000;
const ERROR_PAGE = '<html><body>Sign in to this network</body></html>';
const NOT_FOUND = {statusCode: 404, body: ERROR_PAGE};
const UNAVAILABLE = {statusCode: 503, body: ERROR_PAGE};
const TRUNCATED_TILE = TILE_BYTES.slice(0, 100);
const PNG_BYTES = Uint8Array.of(
    0x89,
    0x50,
    0x4e,
    0x47,
    13,
    10,
    26,
    10,
    0xae,
    0x42,
    0x60,
    0x82
);
// The zoom, row and column of the tile at the center of SMALL_AREA.
const CENTER_TILE = '/14/6082/3936';

let device;

beforeEach(async () => {
    device = await launchOfflineMaps();
    jest.useFakeTimers();
    jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
});

/** Downloads from `source` until every retry is over, and resolves to the area. */
async function downloadFrom(source, selection = SMALL_AREA) {
    device.files.setDownloadSource(source);
    await device.offlineMaps.downloadArea(selection);
    await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS);
    return device.getAreas()[0];
}

const createCenterTileFault =
    respond =>
    async ({url}) =>
        url.endsWith(CENTER_TILE) ? respond() : TILE_RESPONSE;

test.each([
    ['an error status', async () => UNAVAILABLE],
    [
        'an image with an error status',
        async () => ({statusCode: 500, body: TILE_BYTES})
    ],
    ['HTML with status 200', async () => ({statusCode: 200, body: ERROR_PAGE})],
    ['an empty body', async () => ({statusCode: 200, body: ''})],
    [
        'a body under its stated length',
        async () => ({
            statusCode: 200,
            body: TRUNCATED_TILE,
            expectedBytes: TILE_BYTES.length
        })
    ],
    [
        'a cut body of unknown length',
        async () => ({
            statusCode: 200,
            body: TRUNCATED_TILE,
            expectedBytes: null
        })
    ]
])('%s fails the download and leaves no file', async (_, source) => {
    const area = await downloadFrom(source);

    expect(area).toMatchObject({state: 'failed', errorCode: 'requestFailed'});
    expect(listSavedPaths(device.files)).toEqual([]);
});

test.each([
    ['JPEG', TILE_BYTES],
    ['PNG', PNG_BYTES]
])('a whole %s of unknown length is a tile', async (_, body) => {
    const area = await downloadFrom(async () => ({
        statusCode: 200,
        body,
        expectedBytes: null
    }));

    expect(area.state).toBe('ready');
});

test('a failing tile is tried again after 1, 2 and 4 seconds', async () => {
    const startMs = Date.now();
    const requestTimesMs = [];

    await downloadFrom(
        createCenterTileFault(() => {
            requestTimesMs.push(Date.now() - startMs);
            return UNAVAILABLE;
        })
    );

    expect(requestTimesMs.slice(0, 4)).toEqual([0, 1000, 3000, 7000]);
});

test.each([5000, 8000])(
    'an outage of %d ms does not fail the download',
    async durationMs => {
        const recoveryMs = Date.now() + durationMs;

        const area = await downloadFrom(async () =>
            Date.now() < recoveryMs ? UNAVAILABLE : TILE_RESPONSE
        );

        expect(area.state).toBe('ready');
    }
);

test('a lasting outage ends the download after a few requests', async () => {
    await downloadFrom(async () => UNAVAILABLE);

    expect(device.files.downloadedUrls.length).toBeLessThan(40);
});

test('one bad tile fails the area, but only after all others are saved', async () => {
    const area = await downloadFrom(createCenterTileFault(() => UNAVAILABLE));

    expect(area).toMatchObject({
        state: 'failed',
        completedTileCount: area.tileCount - 1
    });
});

test('a 404 does not fail the area or become a tile', async () => {
    const area = await downloadFrom(createCenterTileFault(() => NOT_FOUND));

    expect(area.state).toBe('ready');
    expect(listSavedPaths(device.files)).not.toContain('14/3936/6082');
});

describe('when the service answers 404 for most tiles', () => {
    const serveOneInFive = async ({url}) =>
        /[05]$/.test(url) ? TILE_RESPONSE : NOT_FOUND;

    test('only the saved tiles are counted', async () => {
        const area = await downloadFrom(serveOneInFive);

        expect(area.completedTileCount).toBe(
            listSavedPaths(device.files).length
        );
        expect(area.completedTileCount).toBeLessThan(area.tileCount / 4);
    });

    test.each([
        ['most', serveOneInFive],
        ['all', async () => NOT_FOUND]
    ])('Retry completes the area after %s were absent', async (_, source) => {
        await downloadFrom(source);

        await downloadFrom(async () => TILE_RESPONSE);

        expect(listSavedPaths(device.files)).toEqual(
            listExpectedPaths(SMALL_AREA)
        );
    });
});

test('a place with overview tiles only fails early as without imagery', async () => {
    const area = await downloadFrom(async ({url}) =>
        url.includes('/aerial/8/') ? TILE_RESPONSE : NOT_FOUND
    );

    expect(area).toMatchObject({state: 'failed', errorCode: 'noImagery'});
    expect(device.files.downloadedUrls.length).toBeLessThan(70);
});

describe('when the network is lost during a download', () => {
    const LOSSES = {
        offline: (network, isLost) => network.setOnline(!isLost),
        stalled: (network, isLost) => network.setStalled(isLost)
    };

    async function disconnectNetwork(loss, durationMs) {
        device.files.setDownloadSource(
            createLimitedSource(50, () => {
                LOSSES[loss](device.adapters.network, true);
                throw new Error('Connection reset');
            })
        );
        await device.offlineMaps.downloadArea(SMALL_AREA);
        await jest.advanceTimersByTimeAsync(durationMs);
    }

    test.each([
        ['offline', 8000],
        ['offline', 3600000],
        ['stalled', 8000],
        ['stalled', 300000]
    ])('%s for %d ms, it goes on by itself', async (loss, durationMs) => {
        await disconnectNetwork(loss, durationMs);

        device.files.setDownloadSource(async () => TILE_RESPONSE);
        LOSSES[loss](device.adapters.network, false);
        await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS);

        expect(device.getAreas()).toMatchObject([
            {state: 'ready', completedTileCount: 407}
        ]);
    });

    test('Cancel ends the wait and keeps the tiles', async () => {
        await disconnectNetwork('offline', 8000);

        await Promise.all([
            device.offlineMaps.cancelDownload(),
            jest.advanceTimersByTimeAsync(1)
        ]);

        expect(device.getAreas()).toMatchObject([
            {state: 'cancelled', completedTileCount: 50}
        ]);
    });

    test('ten minutes without data fail it for the connection', async () => {
        await disconnectNetwork('stalled', ALL_RETRIES_MS);

        expect(device.getAreas()).toMatchObject([
            {state: 'failed', errorCode: 'offline'}
        ]);
    });
});

test('tiles larger than estimated stop the download at the reserve', async () => {
    const body = new Uint8Array(50e3);
    body.set(TILE_BYTES);
    device.files.setFreeBytes(STORAGE_RESERVE_BYTES + 11e6);

    const area = await downloadFrom(async () => ({statusCode: 200, body}));

    expect(area).toMatchObject({state: 'failed', errorCode: 'storageLow'});
    expect(await device.files.getFreeBytes()).toBeGreaterThan(
        0.97 * STORAGE_RESERVE_BYTES
    );
});

describe('when another app fills the disk', () => {
    const downloadUntilDiskIsFull = () =>
        downloadFrom(
            createLimitedSource(50, () => {
                device.files.setFreeBytes(0);
                device.adapters.sqlDriver.setDiskFull(true);
                return TILE_RESPONSE;
            })
        );

    test('the download stops for storage', async () => {
        expect(await downloadUntilDiskIsFull()).toMatchObject({
            state: 'failed',
            errorCode: 'storageLow'
        });
    });

    test('it completes once there is room', async () => {
        await downloadUntilDiskIsFull();
        device.files.setFreeBytes(1e9);
        device.adapters.sqlDriver.setDiskFull(false);

        await downloadFrom(async () => TILE_RESPONSE);

        expect(listSavedPaths(device.files)).toEqual(
            listExpectedPaths(SMALL_AREA)
        );
    });

    test('deleting the area still frees its files', async () => {
        const {id} = await downloadUntilDiskIsFull();

        await device.offlineMaps.deleteArea(id);
        await device.offlineMaps.waitUntilIdle();

        expect(listSavedPaths(device.files)).toEqual([]);
    });
});
