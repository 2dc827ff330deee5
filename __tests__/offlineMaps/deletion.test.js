import {yieldToEventLoop} from '../../utils/runSteps';
import {
    createLimitedSource,
    launchOfflineMaps,
    listExpectedPaths,
    listSavedPaths,
    OVERLAPPING_AREA,
    SMALL_AREA,
    stallRequest
} from '../support/offlineMaps';

async function deleteArea({offlineMaps}, {id}) {
    await offlineMaps.deleteArea(id);
    await offlineMaps.waitUntilIdle();
}

test('deleting the only area leaves no file and no row', async () => {
    const device = await launchOfflineMaps();

    await deleteArea(device, await device.saveArea(SMALL_AREA));

    const {rows} = await device.adapters.sqlDriver.execute(
        'SELECT id FROM offline_areas'
    );
    expect([listSavedPaths(device.files), rows]).toEqual([[], []]);
});

test.each([
    ['beside it', OVERLAPPING_AREA],
    ['wider and coarser', {...SMALL_AREA, radiusMi: 30, zoomMax: 12}]
])(
    'deleting an area keeps exactly the tiles of another one %s',
    async (_, otherSelection) => {
        const device = await launchOfflineMaps();
        const area = await device.saveArea(SMALL_AREA);
        await device.saveArea(otherSelection);

        await deleteArea(device, area);

        expect(listSavedPaths(device.files)).toEqual(
            listExpectedPaths(otherSelection)
        );
    }
);

test('deleting an area keeps the tiles that a running download has yet to reach', async () => {
    const device = await launchOfflineMaps();
    const area = await device.saveArea(SMALL_AREA);

    await device.offlineMaps.downloadArea(OVERLAPPING_AREA);
    await deleteArea(device, area);

    expect(listSavedPaths(device.files)).toEqual(
        listExpectedPaths(OVERLAPPING_AREA)
    );
    expect(new Set(device.files.downloadedUrls).size).toBe(
        device.files.downloadedUrls.length
    );
});

test('an area downloaded during its own slow deletion ends up whole', async () => {
    const {files, offlineMaps, saveArea} = await launchOfflineMaps();
    const {id} = await saveArea(SMALL_AREA);
    const {deletePath} = files;
    files.deletePath = path => yieldToEventLoop().then(() => deletePath(path));

    await offlineMaps.deleteArea(id);
    await saveArea(SMALL_AREA);

    expect(listSavedPaths(files)).toEqual(listExpectedPaths(SMALL_AREA));
});

test('deleting a downloading area stops it', async () => {
    const device = await launchOfflineMaps();
    device.files.setDownloadSource(createLimitedSource(20, stallRequest));
    await device.offlineMaps.downloadArea(SMALL_AREA);
    await yieldToEventLoop();

    await deleteArea(device, device.getAreas()[0]);

    expect([device.getAreas(), listSavedPaths(device.files)]).toEqual([[], []]);
});

test('a doubled Delete removes one area', async () => {
    const device = await launchOfflineMaps();
    const otherArea = await device.saveArea(OVERLAPPING_AREA);
    const area = await device.saveArea(SMALL_AREA);

    await Promise.all([deleteArea(device, area), deleteArea(device, area)]);

    expect(device.getAreas()).toEqual([otherArea]);
});
