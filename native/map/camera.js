// Google Maps takes a zoom level and Apple Maps an altitude; each ignores the
// other's member. `viewHeight` is the height of the map in points.
import {toRadians} from '../../geometry/ellipsoid';
import {getMetersPerPixel, getZoomForScale} from '../../geometry/mercator';

// MapKit does not document its vertical field of view.
const APPLE_FIELD_OF_VIEW_DEG = 30;
const VISIBLE_METERS_PER_ALTITUDE_METER =
    2 * Math.tan(toRadians(APPLE_FIELD_OF_VIEW_DEG / 2));

export function toNativeCamera({lat, lon, zoom, headingDeg}, viewHeight) {
    const visibleMeters = viewHeight * getMetersPerPixel(lat, zoom);

    return {
        center: {latitude: lat, longitude: lon},
        heading: headingDeg ?? 0,
        pitch: 0,
        zoom,
        altitude: visibleMeters / VISIBLE_METERS_PER_ALTITUDE_METER
    };
}

export function fromNativeCamera(
    {center, heading, zoom, altitude},
    viewHeight
) {
    const getAppleZoom = () =>
        getZoomForScale(
            center.latitude,
            (altitude * VISIBLE_METERS_PER_ALTITUDE_METER) / viewHeight
        );

    return {
        lat: center.latitude,
        lon: center.longitude,
        zoom: zoom ?? getAppleZoom(),
        headingDeg: heading
    };
}
