import {Geodesic} from 'geographiclib-geodesic';

/** A destination on the WGS 84 ellipsoid, independent of the app's geometry. */
export function getGeodesicDestination({lat, lon}, distanceM, bearingDeg) {
    const end = Geodesic.WGS84.Direct(lat, lon, bearingDeg, distanceM);
    return {lat: end.lat2, lon: end.lon2};
}

function getGeodesicRingAreaM2(ring) {
    const polygon = Geodesic.WGS84.Polygon(false);
    ring.forEach(([lon, lat]) => polygon.AddPoint(lat, lon));
    return polygon.Compute(false, true).area;
}

/** The area of MultiPolygon coordinates; clockwise rings count as negative. */
export const getGeodesicAreaM2 = polygons =>
    polygons.flat().reduce((sum, ring) => sum + getGeodesicRingAreaM2(ring), 0);
