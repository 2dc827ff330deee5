import {TILE_BYTES} from '../../dev/fakes/generatedTiles';
import {
    buildArea,
    estimateFreedBytes,
    planDownload
} from '../../geometry/offlineAreas';
import {yieldToEventLoop} from '../../utils/runSteps';
import {
    createLimitedSource,
    launchOfflineMaps,
    OVERLAPPING_AREA,
    SMALL_AREA,
    stallRequest
} from '../support/offlineMaps';

const LARGE_TILE_BYTES = new Uint8Array(10e3);
LARGE_TILE_BYTES.set(TILE_BYTES);
const serveLargeTile = async () => ({statusCode: 200, body: LARGE_TILE_BYTES});

const planOverlappingArea = ({getAreas}) =>
    planDownload(buildArea(OVERLAPPING_AREA), {
        areas: getAreas(),
        freeBytes: null,
        isOnline: true
    });

async function measureOverlappingDownload({files, saveArea}) {
    const source = jest.fn(serveLargeTile);
    files.setDownloadSource(source);
    await saveArea(OVERLAPPING_AREA);
    const tileCount = source.mock.calls.length;
    return {tileCount, bytes: tileCount * LARGE_TILE_BYTES.length};
}

test('the estimate for an overlapping area is what it downloads', async () => {
    const device = await launchOfflineMaps();
    device.files.setDownloadSource(serveLargeTile);
    await device.saveArea(SMALL_AREA);

    const plan = planOverlappingArea(device);

    const {tileCount, bytes} = await measureOverlappingDownload(device);
    expect(plan.downloadTileCount).toBe(tileCount);
    expect(Math.abs(plan.downloadBytes / bytes - 1)).toBeLessThan(0.1);
});

test('the estimate leaves out the tiles of a cancelled area', async () => {
    const device = await launchOfflineMaps();
    device.files.setDownloadSource(createLimitedSource(300, stallRequest));
    await device.offlineMaps.downloadArea(SMALL_AREA);
    while (device.files.downloadedUrls.length <= 300) {
        await yieldToEventLoop();
    }
    await device.offlineMaps.cancelDownload();

    const plan = planOverlappingArea(device);

    const {tileCount} = await measureOverlappingDownload(device);
    expect(Math.abs(plan.downloadTileCount / tileCount - 1)).toBeLessThan(0.1);
});

test('the storage that a deletion frees leaves out shared tiles', async () => {
    const {files, offlineMaps, getAreas, saveArea} = await launchOfflineMaps();
    await saveArea(SMALL_AREA);
    const area = await saveArea(OVERLAPPING_AREA);
    const freeBytes = await files.getFreeBytes();

    const estimatedBytes = estimateFreedBytes(area, getAreas());

    await offlineMaps.deleteArea(area.id);
    await offlineMaps.waitUntilIdle();
    expect(estimatedBytes).toBeCloseTo(
        (await files.getFreeBytes()) - freeBytes
    );
});
