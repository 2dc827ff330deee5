import {SEMI_MAJOR_AXIS_M, toDegrees, toRadians} from './ellipsoid';

export const TILE_SIZE_PX = 256;
const EQUATOR_LENGTH_M = 2 * Math.PI * SEMI_MAJOR_AXIS_M;

const getWorldSizePx = zoom => TILE_SIZE_PX * 2 ** zoom;

/** Web Mercator pixels at `zoom`, from the north-west corner of the world. */
export function projectToPixels({lat, lon}, zoom) {
    const worldSizePx = getWorldSizePx(zoom);
    const northing = Math.asinh(Math.tan(toRadians(lat)));
    return {
        x: (lon / 360 + 0.5) * worldSizePx,
        y: (0.5 - northing / (2 * Math.PI)) * worldSizePx
    };
}

export function unprojectFromPixels({x, y}, zoom) {
    const worldSizePx = getWorldSizePx(zoom);
    const northing = (0.5 - y / worldSizePx) * 2 * Math.PI;
    return {
        lat: toDegrees(Math.atan(Math.sinh(northing))),
        lon: (x / worldSizePx - 0.5) * 360
    };
}

export const getMetersPerPixel = (lat, zoom) =>
    (EQUATOR_LENGTH_M * Math.cos(toRadians(lat))) / getWorldSizePx(zoom);

export const getZoomForScale = (lat, metersPerPixel) =>
    Math.log2(getMetersPerPixel(lat, 0) / metersPerPixel);

/** The `{lat, lon, zoom}` at which `bounds` just fits a view of this size in pixels. */
export function fitCamera(bounds, {width, height, maximumZoom}) {
    const topLeft = projectToPixels({lat: bounds.north, lon: bounds.west}, 0);
    const bottomRight = projectToPixels(
        {lat: bounds.south, lon: bounds.east},
        0
    );
    const scale = Math.min(
        width / (bottomRight.x - topLeft.x),
        height / (bottomRight.y - topLeft.y)
    );
    const center = {
        x: (topLeft.x + bottomRight.x) / 2,
        y: (topLeft.y + bottomRight.y) / 2
    };
    return {
        ...unprojectFromPixels(center, 0),
        zoom: Math.min(Math.log2(scale), maximumZoom)
    };
}
