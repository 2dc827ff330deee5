import {
    ECCENTRICITY_SQUARED,
    getCurvatureRadii,
    toDegrees,
    toRadians,
    wrapDegrees
} from './ellipsoid';

const AXIS_RATIO_SQUARED = 1 - ECCENTRICITY_SQUARED;

/** Earth-centered meters: `u` toward the reference meridian, `v` 90 degrees east of it, `w` north. */
function toEarthCentered(latitude, longitudeOffset) {
    const {primeVerticalM} = getCurvatureRadii(latitude);
    const parallelRadiusM = primeVerticalM * Math.cos(latitude);
    return {
        u: parallelRadiusM * Math.cos(longitudeOffset),
        v: parallelRadiusM * Math.sin(longitudeOffset),
        w: primeVerticalM * AXIS_RATIO_SQUARED * Math.sin(latitude)
    };
}

/**
 * Converts between WGS 84 and the plane tangent to the ellipsoid at `origin`, in meters with
 * x east and y north. The scale error is about 0.01% at 100 km from the origin.
 */
export function createProjection(origin) {
    const originLatitude = toRadians(origin.lat);
    const sine = Math.sin(originLatitude);
    const cosine = Math.cos(originLatitude);
    const center = toEarthCentered(originLatitude, 0);
    const {primeVerticalM} = getCurvatureRadii(originLatitude);

    function projectPosition({lat, lon}) {
        const {u, v, w} = toEarthCentered(
            toRadians(lat),
            toRadians(lon - origin.lon)
        );
        return {x: v, y: (w - center.w) * cosine - (u - center.u) * sine};
    }

    /** Solves the ellipsoid's equation for its distance below the plane at (x, y). */
    function getDepthM(x, y) {
        const eccentricTerm = ECCENTRICITY_SQUARED / AXIS_RATIO_SQUARED;
        const a = 1 + eccentricTerm * sine * sine;
        const halfB = primeVerticalM + eccentricTerm * y * sine * cosine;
        const c = x * x + y * y * (1 + eccentricTerm * cosine * cosine);
        return c / (halfB + Math.sqrt(halfB * halfB - a * c));
    }

    function unprojectPoint({x, y}) {
        const depthM = getDepthM(x, y);
        const u = center.u - y * sine - depthM * cosine;
        const w = center.w + y * cosine - depthM * sine;
        return {
            lat: toDegrees(
                Math.atan2(w, AXIS_RATIO_SQUARED * Math.sqrt(u * u + x * x))
            ),
            lon: wrapDegrees(origin.lon + toDegrees(Math.atan2(x, u)))
        };
    }

    return {projectPosition, unprojectPoint};
}
