import {getCurvatureRadii, toRadians, wrapDegrees} from './ellipsoid';
import {toHeadingDeg} from './polygons/vectors';
import {createProjection} from './projection';

/** The offset from `a` to `b` in meters, on the ellipsoid at their middle latitude. */
function getOffset(a, b) {
    const latitude = toRadians((a.lat + b.lat) / 2);
    const {primeVerticalM, meridianM} = getCurvatureRadii(latitude);
    return {
        eastM:
            toRadians(wrapDegrees(b.lon - a.lon)) *
            primeVerticalM *
            Math.cos(latitude),
        northM: toRadians(b.lat - a.lat) * meridianM
    };
}

/** The WGS 84 distance between two `{lat, lon}` positions, within 0.01% up to 100 km. */
export function getDistanceM(a, b) {
    const {eastM, northM} = getOffset(a, b);
    return Math.sqrt(eastM * eastM + northM * northM);
}

/** The initial bearing from `a` to `b`, clockwise from north, from 0 to under 360 degrees. */
export function getBearingDeg(a, b) {
    return toHeadingDeg(createProjection(a).projectPosition(b));
}

/** The position `distanceM` from `origin` along `bearingDeg`, within 0.01% up to 100 km. */
export function getDestination(origin, distanceM, bearingDeg) {
    const bearing = toRadians(bearingDeg);
    return createProjection(origin).unprojectPoint({
        x: distanceM * Math.sin(bearing),
        y: distanceM * Math.cos(bearing)
    });
}

/**
 * The `{west, south, east, north}` of GeoJSON coordinates of any nesting depth, or null when there
 * are none. Across the antimeridian `east` exceeds 180, so that `east - west` is always the extent.
 */
export function getBounds(coordinates) {
    let firstLon = null;
    const bounds = {
        west: Infinity,
        south: Infinity,
        east: -Infinity,
        north: -Infinity
    };

    function extendBounds(item) {
        if (typeof item[0] !== 'number') {
            item.forEach(extendBounds);
            return;
        }
        const [lon, lat] = item;
        firstLon ??= lon;
        const continuousLon = lon - 360 * Math.round((lon - firstLon) / 360);
        bounds.west = Math.min(bounds.west, continuousLon);
        bounds.east = Math.max(bounds.east, continuousLon);
        bounds.south = Math.min(bounds.south, lat);
        bounds.north = Math.max(bounds.north, lat);
    }

    extendBounds(coordinates);
    if (firstLon === null) {
        return null;
    }
    return bounds.west < -180
        ? {...bounds, west: bounds.west + 360, east: bounds.east + 360}
        : bounds;
}

/** The angle `ratio` of the way from `startDeg` to `endDeg`, along the shorter arc. */
const interpolateAngleDeg = (startDeg, endDeg, ratio) =>
    startDeg + ratio * (((endDeg - startDeg + 540) % 360) - 180);

/** The `{lat, lon, headingDeg}` that is `ratio` of the way between two nearby poses. */
export const interpolatePose = (start, end, ratio) => ({
    lat: start.lat + ratio * (end.lat - start.lat),
    lon: interpolateAngleDeg(start.lon, end.lon, ratio),
    headingDeg:
        start.headingDeg === null
            ? end.headingDeg
            : interpolateAngleDeg(start.headingDeg, end.headingDeg, ratio)
});
