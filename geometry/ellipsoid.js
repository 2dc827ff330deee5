export const SEMI_MAJOR_AXIS_M = 6378137;
export const ECCENTRICITY_SQUARED = 0.00669437999014;

export const toRadians = degrees => (degrees * Math.PI) / 180;
export const toDegrees = radians => (radians * 180) / Math.PI;

/** Wraps a longitude or an angle difference into -180 to 180 degrees. */
export const wrapDegrees = degrees => degrees - 360 * Math.round(degrees / 360);

/** The WGS 84 radii of curvature, in meters, at a latitude in radians. */
export function getCurvatureRadii(latitude) {
    const divisor = 1 - ECCENTRICITY_SQUARED * Math.sin(latitude) ** 2;
    const primeVerticalM = SEMI_MAJOR_AXIS_M / Math.sqrt(divisor);
    return {
        primeVerticalM,
        meridianM: (primeVerticalM * (1 - ECCENTRICITY_SQUARED)) / divisor
    };
}
