// Google Maps takes a zoom level and Apple Maps an altitude; each ignores the
// other's member.

const EQUATOR_METERS_PER_POINT_AT_ZOOM_0 = 156543.034;
// MapKit does not document its vertical field of view.
const APPLE_FIELD_OF_VIEW_DEG = 30;

const toRadians = degrees => (degrees * Math.PI) / 180;

function getAltitudeAtZoom0(lat, viewHeight) {
    const visibleMeters =
        viewHeight *
        EQUATOR_METERS_PER_POINT_AT_ZOOM_0 *
        Math.cos(toRadians(lat));
    return visibleMeters / 2 / Math.tan(toRadians(APPLE_FIELD_OF_VIEW_DEG / 2));
}

/** `viewHeight` is the height of the map in points. */
export function toNativeCamera({lat, lon, zoom, headingDeg}, viewHeight) {
    return {
        center: {latitude: lat, longitude: lon},
        heading: headingDeg ?? 0,
        pitch: 0,
        zoom,
        altitude: getAltitudeAtZoom0(lat, viewHeight) / 2 ** zoom
    };
}

export function fromNativeCamera(
    {center, heading, zoom, altitude},
    viewHeight
) {
    return {
        lat: center.latitude,
        lon: center.longitude,
        zoom:
            zoom ??
            Math.log2(
                getAltitudeAtZoom0(center.latitude, viewHeight) / altitude
            ),
        headingDeg: heading
    };
}
