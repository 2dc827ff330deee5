import {METERS_PER_MILE} from '../utils/units';
import {toDegrees, toRadians, wrapDegrees} from './ellipsoid';
import {projectToPixels, TILE_SIZE_PX} from './mercator';

// An area is `{centerLat, centerLon, radiusMi, zoomMin, zoomMax}`. Its tiles are
// those that touch its circle. A column is `{zoom, x}`; a tile adds `y`.

const MEAN_EARTH_RADIUS_M = 6371008.8;
// Up to this zoom the whole of the largest area has under 300 tiles.
export const OVERVIEW_MAXIMUM_ZOOM = 11;
const RING_WIDTH_MI = 0.25;

export const formatTileUrl = (urlTemplate, {zoom, x, y}) =>
    urlTemplate.replace('{z}', zoom).replace('{x}', x).replace('{y}', y);

/** The tile at `zoom` that holds `position`. */
export function getTileAt(position, zoom) {
    const {x, y} = projectToPixels(position, zoom);
    return {
        zoom,
        x: Math.floor(x / TILE_SIZE_PX),
        y: Math.floor(y / TILE_SIZE_PX)
    };
}

const getAngularRadius = area =>
    (area.radiusMi * METERS_PER_MILE) / MEAN_EARTH_RADIUS_M;

const getRowIndex = (latitude, zoom) =>
    getTileAt({lat: toDegrees(latitude), lon: 0}, zoom).y;

/** The `{first, last}` rows of a column that belong to `area`, or null. */
export function getRowRange(area, {zoom, x}) {
    if (zoom < area.zoomMin || zoom > area.zoomMax) {
        return null;
    }
    // The circle is tallest on the column's meridian nearest to its center.
    const columnWidthDeg = 360 / 2 ** zoom;
    const middleLon = (x + 0.5) * columnWidthDeg - 180;
    const offsetDeg = Math.max(
        Math.abs(wrapDegrees(middleLon - area.centerLon)) - columnWidthDeg / 2,
        0
    );

    // The spherical law of cosines, solved for the latitude on that meridian.
    const centerLatitude = toRadians(area.centerLat);
    const sine = Math.sin(centerLatitude);
    const cosine = Math.cos(centerLatitude) * Math.cos(toRadians(offsetDeg));
    const ratio = Math.cos(getAngularRadius(area)) / Math.hypot(sine, cosine);
    if (ratio > 1) {
        return null;
    }
    const middleLatitude = Math.atan2(sine, cosine);
    const halfSpan = Math.acos(ratio);
    return {
        first: getRowIndex(middleLatitude + halfSpan, zoom),
        last: getRowIndex(middleLatitude - halfSpan, zoom)
    };
}

/** The columns of `area`, low zooms first. */
export function listColumns(area) {
    const halfWidthSine =
        Math.sin(getAngularRadius(area)) / Math.cos(toRadians(area.centerLat));
    const halfWidthDeg = toDegrees(Math.asin(Math.min(halfWidthSine, 1)));
    const columns = [];
    for (let zoom = area.zoomMin; zoom <= area.zoomMax; zoom++) {
        const columnCount = 2 ** zoom;
        const [firstX, lastX] = [-halfWidthDeg, halfWidthDeg].map(offsetDeg =>
            Math.floor(((area.centerLon + offsetDeg) / 360 + 0.5) * columnCount)
        );
        for (let x = firstX; x <= lastX; x++) {
            columns.push({zoom, x: (x + columnCount) % columnCount});
        }
    }
    return columns;
}

const subtractRange = (range, excluded) =>
    [
        {first: range.first, last: Math.min(range.last, excluded.first - 1)},
        {first: Math.max(range.first, excluded.last + 1), last: range.last}
    ].filter(({first, last}) => first <= last);

/** The row ranges of a column that belong to `area` and to none of `excludedAreas`. */
function listExclusiveRanges(area, column, excludedAreas) {
    let ranges = [getRowRange(area, column)].filter(Boolean);
    for (const excludedArea of excludedAreas) {
        const excluded = getRowRange(excludedArea, column);
        if (excluded) {
            ranges = ranges.flatMap(range => subtractRange(range, excluded));
        }
    }
    return ranges;
}

/** Counts the tiles of `area` that belong to none of `excludedAreas`. */
export const countTiles = (area, excludedAreas = []) =>
    listColumns(area)
        .flatMap(column => listExclusiveRanges(area, column, excludedAreas))
        .reduce((count, {first, last}) => count + last - first + 1, 0);

function* iterateExclusiveTiles(area, excludedAreas) {
    for (const column of listColumns(area)) {
        for (const {first, last} of listExclusiveRanges(
            area,
            column,
            excludedAreas
        )) {
            for (let y = first; y <= last; y++) {
                yield {...column, y};
            }
        }
    }
}

/**
 * Yields each tile of `area` once: the overview zooms, then ring by ring from
 * the center outward with every zoom of a ring. Any prefix is thus a coarse map
 * of the whole area and a complete map of a smaller circle.
 */
export function* iterateTiles(area) {
    yield* iterateExclusiveTiles(
        {...area, zoomMax: Math.min(area.zoomMax, OVERVIEW_MAXIMUM_ZOOM)},
        []
    );

    const zoomMin = Math.max(area.zoomMin, OVERVIEW_MAXIMUM_ZOOM + 1);
    const ringCount = Math.ceil(area.radiusMi / RING_WIDTH_MI);
    let innerCircles = [];
    for (let ringNumber = 1; ringNumber <= ringCount; ringNumber++) {
        const radiusMi = Math.min(ringNumber * RING_WIDTH_MI, area.radiusMi);
        const circle = {...area, zoomMin, radiusMi};
        yield* iterateExclusiveTiles(circle, innerCircles);
        innerCircles = [circle];
    }
}
