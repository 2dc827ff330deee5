import {METERS_PER_MILE} from '../utils/units';
import {isInImageryCoverage} from './imageryCoverage';
import {getDistanceM} from './measure';
import {countTiles} from './tiles';

/** The top zooms on offer for each radius in miles, the default first. */
export const TOP_ZOOMS_BY_RADIUS = {10: [16], 30: [15, 16], 60: [14, 15, 16]};

/** Downloads leave this much free: several days of recording at 10 Hz. */
export const STORAGE_RESERVE_BYTES = 250e6;

/** Centers this close count as the same, so that GPS drift makes no new area. */
export const CENTER_TOLERANCE_M = 400;

const LARGE_DOWNLOAD_BYTES = 500e6;
const MINIMUM_ZOOM = 8;
const ASSUMED_TILE_BYTES = 25e3;
// The assumption weighs as much as this many measured tiles.
const ASSUMPTION_TILE_COUNT = 20;

export const getAreaCenter = area => ({
    lat: area.centerLat,
    lon: area.centerLon
});

export const getAreaProgress = area => area.completedTileCount / area.tileCount;

/** Whether every tile is saved. A ready area lacks those that the service did not have. */
export const isComplete = area =>
    area.state === 'ready' && area.completedTileCount === area.tileCount;

export const canRetry = area =>
    area.state !== 'downloading' && !isComplete(area);

/** The mean size of a tile, from the tiles that `areas` hold. */
function estimateTileBytes(areas) {
    let bytes = ASSUMPTION_TILE_COUNT * ASSUMED_TILE_BYTES;
    let tileCount = ASSUMPTION_TILE_COUNT;
    for (const area of areas) {
        bytes += area.bytes;
        tileCount += area.completedTileCount;
    }
    return bytes / tileCount;
}

/** The size of an area's tiles still to come, from the size of those so far. */
export const estimateRemainingBytes = area =>
    (area.tileCount - area.completedTileCount) * estimateTileBytes([area]);

/** The circle that an area's saved tiles fill, since they arrive from the center outward. */
const getSavedExtent = area => ({
    ...area,
    radiusMi: area.radiusMi * Math.sqrt(getAreaProgress(area))
});

/** The storage that deleting `area` frees: its tiles that no other of `areas` needs. */
export function estimateFreedBytes(area, areas) {
    if (area.bytes === 0) {
        return 0;
    }
    const extent = getSavedExtent(area);
    const otherAreas = areas.filter(({id}) => id !== area.id);
    return (area.bytes * countTiles(extent, otherAreas)) / countTiles(extent);
}

/** An area around `center` of which nothing is downloaded yet. */
export function buildArea({center, radiusMi, zoomMax}) {
    const extent = {
        centerLat: center.lat,
        centerLon: center.lon,
        radiusMi,
        zoomMin: MINIMUM_ZOOM,
        zoomMax
    };
    return {
        ...extent,
        tileCount: countTiles(extent),
        completedTileCount: 0,
        bytes: 0
    };
}

const isContainedIn = (area, outerArea) =>
    area.zoomMax <= outerArea.zoomMax &&
    getDistanceM(getAreaCenter(area), getAreaCenter(outerArea)) <=
        (outerArea.radiusMi - area.radiusMi) * METERS_PER_MILE +
            CENTER_TOLERANCE_M;

/** The stored area with the center, radius and top zoom of `area`, if there is one. */
export const findEqualArea = (areas, area) =>
    areas.find(
        other => isContainedIn(area, other) && isContainedIn(other, area)
    );

/**
 * What downloading `area` takes, given the stored `areas`.
 *
 * @returns `{downloadTileCount, downloadBytes, isLarge, missingBytes, errorCode}`. The first
 *     two leave out the tiles that are already saved, and `missingBytes` is the storage to
 *     free first. `errorCode` is 'noImagery', 'alreadySaved', 'offline', 'storageLow' or null.
 */
export function planDownload(area, {areas, freeBytes, isOnline}) {
    const isSaved = areas.some(
        other => isComplete(other) && isContainedIn(area, other)
    );
    const {tileCount, completedTileCount} = findEqualArea(areas, area) ?? area;
    const downloadTileCount = Math.min(
        tileCount - completedTileCount,
        countTiles(
            area,
            areas.filter(({bytes}) => bytes > 0).map(getSavedExtent)
        )
    );
    const downloadBytes = downloadTileCount * estimateTileBytes(areas);
    const missingBytes =
        freeBytes === null
            ? 0
            : Math.max(downloadBytes + STORAGE_RESERVE_BYTES - freeBytes, 0);

    const errorConditions = {
        noImagery: !isInImageryCoverage(getAreaCenter(area)),
        alreadySaved: isSaved,
        offline: !isOnline,
        storageLow: missingBytes > 0
    };
    const errorCode =
        Object.keys(errorConditions).find(code => errorConditions[code]) ??
        null;
    const isLarge = downloadBytes > LARGE_DOWNLOAD_BYTES;
    return {downloadTileCount, downloadBytes, isLarge, missingBytes, errorCode};
}
