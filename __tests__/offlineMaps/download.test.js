import {TILE_BYTES} from '../../dev/fakes/generatedTiles';
import {estimateRemainingBytes} from '../../geometry/offlineAreas';
import {yieldToEventLoop} from '../../utils/runSteps';
import {
    createLimitedSource,
    launchOfflineMaps,
    listExpectedPaths,
    listSavedPaths,
    OVERLAPPING_AREA,
    SMALL_AREA,
    stallRequest,
    TILE_RESPONSE
} from '../support/offlineMaps';
import {recordJob} from '../support/recordJob';

const TILE_COUNT = 407;
const WORKER_COUNT = 4;

/** Starts a download that stalls after `tileCount` tiles, and waits until it has. */
async function launchStalledDownload(tileCount) {
    const device = await launchOfflineMaps();
    const {files, offlineMaps} = device;
    files.setDownloadSource(createLimitedSource(tileCount, stallRequest));
    await offlineMaps.downloadArea(SMALL_AREA);
    while (files.downloadedUrls.length < tileCount + WORKER_COUNT) {
        await yieldToEventLoop();
    }
    return device;
}

test('a download saves exactly the tiles of its area', async () => {
    const {files, saveArea} = await launchOfflineMaps();

    await saveArea(SMALL_AREA);

    expect(listSavedPaths(files)).toEqual(listExpectedPaths(SMALL_AREA));
});

test('a saved area is ready, with its size, after a relaunch', async () => {
    const {adapters, saveArea} = await launchOfflineMaps();
    await saveArea(SMALL_AREA);

    const {getAreas} = await launchOfflineMaps(adapters);

    expect(getAreas()).toMatchObject([
        {
            state: 'ready',
            tileCount: TILE_COUNT,
            bytes: TILE_COUNT * TILE_BYTES.length
        }
    ]);
});

test('four requests run at a time', async () => {
    const {files, saveArea} = await launchOfflineMaps();
    const concurrentCounts = [];
    let activeCount = 0;
    files.setDownloadSource(async () => {
        concurrentCounts.push(++activeCount);
        await yieldToEventLoop();
        activeCount -= 1;
        return TILE_RESPONSE;
    });

    await saveArea({...SMALL_AREA, zoomMax: 12});

    expect(Math.max(...concurrentCounts)).toBe(WORKER_COUNT);
});

test('overlapping areas fetch no tile twice', async () => {
    const {files, saveArea} = await launchOfflineMaps();

    await saveArea(SMALL_AREA);
    await saveArea(OVERLAPPING_AREA);

    expect(files.downloadedUrls).toHaveLength(
        listExpectedPaths(SMALL_AREA, OVERLAPPING_AREA).length
    );
});

test('Cancel keeps the tiles saved so far', async () => {
    const {files, offlineMaps, getAreas} = await launchStalledDownload(150);

    await offlineMaps.cancelDownload();

    expect(getAreas()).toMatchObject([
        {state: 'cancelled', completedTileCount: 150}
    ]);
    expect(listSavedPaths(files)).toHaveLength(150);
});

test('Retry fetches only the missing tiles', async () => {
    const {files, offlineMaps, getAreas} = await launchStalledDownload(150);
    await offlineMaps.cancelDownload();
    const source = jest.fn(async () => TILE_RESPONSE);
    files.setDownloadSource(source);

    await offlineMaps.retryDownload(getAreas()[0].id);
    await offlineMaps.waitUntilIdle();

    expect(getAreas()).toMatchObject([{state: 'ready'}]);
    expect(source).toHaveBeenCalledTimes(TILE_COUNT - 150);
});

test('Retry completes an area that a sharper one has saved meanwhile', async () => {
    const {files, offlineMaps, getAreas, saveArea} =
        await launchStalledDownload(10);
    await offlineMaps.cancelDownload();
    files.setDownloadSource(async () => TILE_RESPONSE);
    await saveArea({...SMALL_AREA, zoomMax: 15});

    await offlineMaps.retryDownload(getAreas()[1].id);
    await offlineMaps.waitUntilIdle();

    expect(getAreas()).toMatchObject([{state: 'ready'}, {state: 'ready'}]);
});

test('Retry replaces a tile that a power loss left empty', async () => {
    const {files, offlineMaps, saveArea} = await launchStalledDownload(10);
    await offlineMaps.cancelDownload();
    const [path] = files.listPaths(files.tileDirectory);
    await files.writeFile(path, '');
    files.setDownloadSource(async () => TILE_RESPONSE);

    await saveArea(SMALL_AREA);

    expect(files.readFile(path)).toEqual(TILE_BYTES);
});

test('the estimate follows the size of the tiles so far', async () => {
    const {offlineMaps, getAreas} = await launchStalledDownload(300);
    await offlineMaps.cancelDownload();

    const tileBytes =
        estimateRemainingBytes(getAreas()[0]) / (TILE_COUNT - 300);

    expect(tileBytes).toBeGreaterThan(TILE_BYTES.length);
    expect(tileBytes).toBeLessThan(2000);
});

test('a job is recorded and finished while a download hangs', async () => {
    const {application, getAreas} = await launchStalledDownload(10);

    const job = await recordJob(application);

    expect([job.status, getAreas()[0].state]).toEqual([
        'finished',
        'downloading'
    ]);
});

test('a second area is refused while one downloads', async () => {
    const {offlineMaps} = await launchStalledDownload(10);

    await expect(
        offlineMaps.downloadArea(OVERLAPPING_AREA)
    ).rejects.toMatchObject({code: 'anotherAreaDownloading'});
});

test('a doubled Download makes one area', async () => {
    const {files, saveArea, getAreas} = await launchOfflineMaps();

    await Promise.all([saveArea(SMALL_AREA), saveArea(SMALL_AREA)]);

    expect([getAreas().length, files.downloadedUrls.length]).toEqual([
        1,
        TILE_COUNT
    ]);
});

test('a doubled Cancel and a doubled Retry each act once', async () => {
    const {files, offlineMaps, getAreas} = await launchStalledDownload(150);
    const {id} = getAreas()[0];

    await Promise.all([
        offlineMaps.cancelDownload(),
        offlineMaps.cancelDownload()
    ]);
    files.setDownloadSource(async () => TILE_RESPONSE);
    await Promise.all([
        offlineMaps.retryDownload(id),
        offlineMaps.retryDownload(id)
    ]);
    await offlineMaps.waitUntilIdle();

    expect(files.downloadedUrls).toHaveLength(TILE_COUNT + WORKER_COUNT);
});

test.each([
    ['offline', SMALL_AREA, ({network}) => network.setOnline(false)],
    ['storageLow', SMALL_AREA, ({files}) => files.setFreeBytes(255e6)],
    ['noImagery', {...SMALL_AREA, center: {lat: 47.9, lon: 1.9}}, () => {}]
])('the refusal %s adds no area', async (code, selection, arrange) => {
    const {adapters, offlineMaps, getAreas} = await launchOfflineMaps();
    arrange(adapters);

    await expect(offlineMaps.downloadArea(selection)).rejects.toMatchObject({
        code
    });

    expect(getAreas()).toEqual([]);
});

test('tiles that are already saved need no storage', async () => {
    const {files, saveArea} = await launchOfflineMaps();
    await saveArea(SMALL_AREA);
    // The area alone is estimated at 10 MB, on top of the reserve of 250.
    files.setFreeBytes(256e6);

    expect(await saveArea(OVERLAPPING_AREA)).toMatchObject({state: 'ready'});
});
