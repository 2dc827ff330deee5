// A boundary is GeoJSON MultiPolygon coordinates: parts, each an exterior ring
// followed by its holes, of [lon, lat] positions.
import {toSquareMeters} from '../coverage/units';
import {wrapDegrees} from '../ellipsoid';
import {getDistanceM} from '../measure';
import {getRingArea} from '../polygons/rings';
import {createBoundaryPlane} from './boundaryPlane';

/** The area on the WGS 84 ellipsoid, for rings that do not cross. */
export function getBoundaryAreaM2(boundary) {
    if (boundary.length === 0) {
        return 0;
    }
    const {toRing} = createBoundaryPlane(boundary);
    let area = 0;
    for (const polygon of boundary) {
        polygon.forEach((positions, ringIndex) => {
            const ringArea = Math.abs(getRingArea(toRing(positions)));
            area += ringIndex === 0 ? ringArea : -ringArea;
        });
    }
    return toSquareMeters(area);
}

export const countBoundaryPositions = boundary =>
    boundary.flat().reduce((sum, ring) => sum + ring.length, 0);

/** Whether `[lon, lat]` lies inside a ring, which may be open or closed. */
export function isInsideRing(ring, [lon, lat]) {
    let isInside = false;
    let previous = ring[ring.length - 1];
    for (const current of ring) {
        if (current[1] > lat !== previous[1] > lat) {
            const ratio = (lat - previous[1]) / (current[1] - previous[1]);
            const crossingLon =
                previous[0] + ratio * wrapDegrees(current[0] - previous[0]);
            // Relative to the ring, so that the antimeridian needs no case of its own.
            if (
                wrapDegrees(crossingLon - ring[0][0]) >
                wrapDegrees(lon - ring[0][0])
            ) {
                isInside = !isInside;
            }
        }
        previous = current;
    }
    return isInside;
}

/** Whether a `{lat, lon}` position lies in a part of the boundary and in none of its holes. */
export const isInsideBoundary = (boundary, {lat, lon}) =>
    boundary.some(
        ([exterior, ...holes]) =>
            isInsideRing(exterior, [lon, lat]) &&
            !holes.some(hole => isInsideRing(hole, [lon, lat]))
    );

/** The diagonal of `bounds`, or Infinity if they span over half of the longitudes. */
export const getExtentM = ({west, south, east, north}) =>
    east - west > 180
        ? Infinity
        : getDistanceM({lat: south, lon: west}, {lat: north, lon: east});
