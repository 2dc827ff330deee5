import {Geodesic} from 'geographiclib-geodesic';

/** A destination on the WGS 84 ellipsoid, independent of the app's geometry. */
export function getGeodesicDestination({lat, lon}, distanceM, bearingDeg) {
    const end = Geodesic.WGS84.Direct(lat, lon, bearingDeg, distanceM);
    return {lat: end.lat2, lon: end.lon2};
}
