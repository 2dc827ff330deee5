import jpeg from 'jpeg-js';
import {
    assertNoPageError,
    callPreview,
    createJob,
    navigate,
    pressButton,
    setOnline,
    setTileFault
} from '../../dev/browser';
import {waitUntilRendered} from '../../dev/browser/waitUntilRendered';
import {getFieldOrigin} from '../../dev/sampleJobs/farmDrive';
import {setUpBrowser} from '../support/setUpBrowser';

const DOWNLOAD_TIMEOUT_MS = 120000;
// The middle of the Recording screen, which shows only the map.
const MAP_REGION = {x: 10, y: 260, width: 150, height: 150};
const SMALL_AREA = {center: getFieldOrigin(), radiusMi: 10, zoomMax: 12};

const environment = setUpBrowser();
let page;

beforeEach(async () => {
    page = await environment.openPreview({deviceScaleFactor: 1});
    await navigate(page, 'OfflineMaps');
    await page.getByText('Estimated').waitFor();
});

afterEach(() => assertNoPageError(page).finally(() => page.close()));

const waitForText = text =>
    page.getByText(text, {exact: true}).waitFor({timeout: DOWNLOAD_TIMEOUT_MS});

const listTileNames = async () =>
    (
        await callPreview(page, 'adapters.files.listPaths', '/documents/tiles')
    ).map(path => path.split('/').at(-1));

/** Counts the colors of the map: one for bare ground, hundreds for imagery. */
async function countMapColors() {
    await waitUntilRendered(page);
    await page.locator('.maplibregl-map[aria-busy=false]:visible').waitFor();
    const {data} = jpeg.decode(
        await page.screenshot({clip: MAP_REGION, type: 'jpeg'}),
        {useTArray: true}
    );
    return new Set(new Uint32Array(data.buffer)).size;
}

/** Runs in the page. The tiles of one zoom are identical, and a request for each of thousands is slow. */
function fetchOneTilePerZoom() {
    const responsesByZoom = {};
    async function fetchTile(url) {
        const response = await fetch(url);
        return {
            statusCode: response.status,
            body: new Uint8Array(await response.arrayBuffer())
        };
    }
    window.swathline.adapters.files.setDownloadSource(({url}) => {
        const zoom = url.split('/').at(-3);
        responsesByZoom[zoom] ??= fetchTile(url);
        return responsesByZoom[zoom];
    });
}

async function openRecording() {
    const {id} = await createJob(page);
    await navigate(page, 'Recording', {jobId: id});
    await page.getByRole('button', {name: 'Start', exact: true}).waitFor();
}

test('acceptance check 8: offline in a downloaded 10 mi area, the map shows its tiles and the banner', async () => {
    await page.evaluate(fetchOneTilePerZoom);
    await pressButton(page, 'Download');
    await waitForText('This area is saved');
    await page.route(`${environment.preview.tileServerUrl}/**`, route =>
        route.abort()
    );

    await openRecording();
    await setOnline(page, false);

    await waitForText('Offline map');
    expect(await countMapColors()).toBeGreaterThan(100);
});

test('with one bar of signal, the map shows saved tiles and the banner', async () => {
    await callPreview(page, 'services.offlineMaps.downloadArea', SMALL_AREA);
    await callPreview(page, 'services.offlineMaps.waitUntilIdle');
    await callPreview(page, 'adapters.network.setStalled', true);

    await openRecording();

    await waitForText('Offline map');
    expect(await countMapColors()).toBeGreaterThan(20);
});

test('offline without a saved area, the map is bare', async () => {
    await openRecording();
    await setOnline(page, false);

    await waitForText('No saved map here');
    expect(await countMapColors()).toBeLessThan(10);
});

test('a failing server saves no tile, and Retry completes the area once it is back', async () => {
    await setTileFault(page, 'fail');
    await callPreview(page, 'services.offlineMaps.downloadArea', SMALL_AREA);
    await waitForText('Download failed');
    expect(await listTileNames()).toEqual([]);

    await setTileFault(page, null);
    await pressButton(page, 'Retry');
    await page.waitForFunction(
        () =>
            window.swathline.services.offlineMaps.getState().areas[0].state ===
            'ready'
    );

    const {
        areas: [area]
    } = await callPreview(page, 'services.offlineMaps.getState');
    expect(await listTileNames()).toHaveLength(area.tileCount);
});

test('a stalled server is reported, and Cancel does not wait for it', async () => {
    await setTileFault(page, 'stall');
    await pressButton(page, 'Download');
    await waitForText('Waiting for the connection');

    await pressButton(page, 'Cancel');

    await waitForText('Cancelled');
    expect(await listTileNames()).toEqual([]);
});

test('a server that has only 404s is reported as no imagery', async () => {
    await setTileFault(page, 'notFound');

    await pressButton(page, 'Download');

    await page.getByText(/had nothing for the middle/).waitFor();
    expect(await listTileNames()).toEqual([]);
});
