import {TILE_BYTES} from '../../dev/fakes/generatedTiles';
import {getDestination} from '../../geometry/measure';
import {buildArea} from '../../geometry/offlineAreas';
import {formatTileUrl, iterateTiles} from '../../geometry/tiles';
import {yieldToEventLoop} from '../../utils/runSteps';
import {createTestApplication} from './createTestApplication';

export const CENTER = {lat: 42, lon: -93.5};
// 407 tiles, where the screen's smallest choice has 5,565.
export const SMALL_AREA = {center: CENTER, radiusMi: 10, zoomMax: 14};
export const OVERLAPPING_AREA = {
    ...SMALL_AREA,
    center: getDestination(CENTER, 12000, 60)
};
export const TILE_RESPONSE = {statusCode: 200, body: TILE_BYTES};

export const stallRequest = () => new Promise(() => {});

/** A download source that serves `tileCount` tiles and leaves the rest to `respond`. */
export function createLimitedSource(tileCount, respond) {
    let requestCount = 0;
    return async request =>
        ++requestCount <= tileCount ? TILE_RESPONSE : respond(request);
}

/** The sorted paths of the tiles of these selections, relative to the tile directory. */
export const listExpectedPaths = (...selections) =>
    [
        ...new Set(
            selections
                .flatMap(selection => [...iterateTiles(buildArea(selection))])
                .map(tile => formatTileUrl('{z}/{x}/{y}', tile))
        )
    ].sort();

/** The sorted paths of all files in the tile directory, relative to it. */
export const listSavedPaths = files =>
    files
        .listPaths(files.tileDirectory)
        .map(path => path.slice(files.tileDirectory.length + 1))
        .sort();

/** The offline maps service of a launched application, with shortcuts. */
export async function launchOfflineMaps(adapterOverrides) {
    const application = await createTestApplication(adapterOverrides);
    const {offlineMaps} = application.services;
    const getAreas = () => offlineMaps.getState().areas;

    return {
        application,
        offlineMaps,
        adapters: application.adapters,
        files: application.adapters.files,
        getAreas,
        /** Downloads `selection` to its end and resolves to the newest area. */
        async saveArea(selection) {
            await offlineMaps.downloadArea(selection);
            await offlineMaps.waitUntilIdle();
            return getAreas()[0];
        }
    };
}

/** Downloads the first `tileCount` tiles of the sharpest 10 mi area, and cancels. */
export async function saveNearestTiles(
    {adapters: {files}, services: {offlineMaps}},
    center,
    tileCount = 60
) {
    const requestCount = files.downloadedUrls.length + tileCount;
    files.setDownloadSource(createLimitedSource(tileCount, stallRequest));
    await offlineMaps.downloadArea({center, radiusMi: 10, zoomMax: 16});
    while (files.downloadedUrls.length <= requestCount) {
        await yieldToEventLoop();
    }
    await offlineMaps.cancelDownload();
}
