import {areaD, ramerDouglasPeuckerD} from 'clipper2-ts';
import {getCurvatureRadii, toRadians, wrapDegrees} from './ellipsoid';
import {getBounds} from './measure';

const VIEW_SIZE = 100;
/** In view box units; finer detail is invisible at the size of a list row. */
const TOLERANCE = 0.3;
const MIN_RING_AREA = 4;
const MAX_RING_COUNT = 60;

const formatVertex = ({x, y}) =>
    `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;

/** Returns a function from `[lon, lat]` to the view box, with `bounds` centered and north up. */
function createViewTransform({west, south, east, north}) {
    const centerLat = (south + north) / 2;
    const centerLon = (west + east) / 2;
    const {primeVerticalM, meridianM} = getCurvatureRadii(toRadians(centerLat));
    const lonScale =
        (Math.cos(toRadians(centerLat)) * primeVerticalM) / meridianM;
    const scale = VIEW_SIZE / Math.max((east - west) * lonScale, north - south);
    return ([lon, lat]) => ({
        x: VIEW_SIZE / 2 + wrapDegrees(lon - centerLon) * lonScale * scale,
        y: VIEW_SIZE / 2 - (lat - centerLat) * scale
    });
}

/** A ring thinner than `TOLERANCE` gets a finer tolerance, so that a single pass stays visible. */
function simplifyRing(ring, area) {
    const thickness = area / VIEW_SIZE;
    return ramerDouglasPeuckerD(ring, Math.min(TOLERANCE, thickness / 2));
}

/** An SVG path of MultiPolygon coordinates in a 0 to 100 view box, or null when there are none. */
export function buildThumbnailPath(polygons) {
    const bounds = getBounds(polygons);
    if (bounds === null) {
        return null;
    }
    const toView = createViewTransform(bounds);
    return polygons
        .flat()
        .map(closedRing => closedRing.slice(0, -1).map(toView))
        .map(ring => ({ring, area: Math.abs(areaD(ring))}))
        .sort((a, b) => b.area - a.area)
        .filter(({area}, index) => index === 0 || area >= MIN_RING_AREA)
        .slice(0, MAX_RING_COUNT)
        .map(({ring, area}) => simplifyRing(ring, area))
        .map(ring => `M${ring.map(formatVertex).join('L')}Z`)
        .join('');
}
