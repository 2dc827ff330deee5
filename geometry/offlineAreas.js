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

/** The size of an area's tiles still to come, from the size of those so far. */
export function estimateRemainingBytes({tileCount, completedTileCount, bytes}) {
    const tileBytes =
        (bytes + ASSUMPTION_TILE_COUNT * ASSUMED_TILE_BYTES) /
        (completedTileCount + ASSUMPTION_TILE_COUNT);
    return (tileCount - completedTileCount) * tileBytes;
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
 * @returns `{downloadBytes, isLarge, missingBytes, refusal}`. `downloadBytes` leaves
 *     out the tiles that are already saved, and `missingBytes` is the storage to free
 *     first. `refusal` is 'noImagery', 'alreadySaved', 'offline', 'storageLow' or null.
 */
export function planDownload(area, {areas, freeBytes, isOnline}) {
    const readyAreas = areas.filter(({state}) => state === 'ready');
    const isSaved = readyAreas.some(other => isContainedIn(area, other));
    const equalArea = findEqualArea(areas, area);
    const downloadBytes = Math.min(
        estimateRemainingBytes(equalArea ?? area),
        countTiles(area, readyAreas) * ASSUMED_TILE_BYTES
    );
    const missingBytes =
        freeBytes === null
            ? 0
            : Math.max(downloadBytes + STORAGE_RESERVE_BYTES - freeBytes, 0);

    const refusals = {
        noImagery:
            !isInImageryCoverage(getAreaCenter(area)) ||
            equalArea?.errorCode === 'noImagery',
        alreadySaved: isSaved,
        offline: !isOnline,
        storageLow: missingBytes > 0
    };
    const refusal = Object.keys(refusals).find(code => refusals[code]) ?? null;
    const isLarge = downloadBytes > LARGE_DOWNLOAD_BYTES;
    return {downloadBytes, isLarge, missingBytes, refusal};
}
