// Rings whose integer x and y are longitude and latitude times `scale`.
import {wrapDegrees} from '../ellipsoid';
import {toUnits} from './units';

/** Within this distance, longitude and latitude are linear in x and y to about a millimeter. */
const LINEAR_RANGE = toUnits(50);

/** The position at `origin`, and the degrees that a unit of x and of y add to it. */
function linearize(plane, origin) {
    const {lat, lon} = plane.toPosition(origin);
    const east = plane.toPosition({x: origin.x + LINEAR_RANGE, y: origin.y});
    const north = plane.toPosition({x: origin.x, y: origin.y + LINEAR_RANGE});
    return {
        origin,
        lat,
        lon,
        latPerX: (east.lat - lat) / LINEAR_RANGE,
        latPerY: (north.lat - lat) / LINEAR_RANGE,
        lonPerX: wrapDegrees(east.lon - lon) / LINEAR_RANGE,
        lonPerY: wrapDegrees(north.lon - lon) / LINEAR_RANGE
    };
}

/** Projects exactly only once in LINEAR_RANGE, since doing so for each vertex takes longer than clipping. */
export function toDegreeRings(rings, plane, scale) {
    let linear = null;
    function convertVertex(vertex) {
        let dx = linear ? vertex.x - linear.origin.x : Infinity;
        let dy = linear ? vertex.y - linear.origin.y : Infinity;
        if (dx * dx + dy * dy > LINEAR_RANGE * LINEAR_RANGE) {
            linear = linearize(plane, vertex);
            dx = 0;
            dy = 0;
        }
        const lon = linear.lon + dx * linear.lonPerX + dy * linear.lonPerY;
        const lat = linear.lat + dx * linear.latPerX + dy * linear.latPerY;
        return {
            x: Math.round(
                (lon > 180 || lon < -180 ? wrapDegrees(lon) : lon) * scale
            ),
            y: Math.round(lat * scale)
        };
    }
    return rings.map(ring => ring.map(convertVertex));
}

/** A closed GeoJSON ring of `[lon, lat]`. */
export function toCoordinates(degreeRing, scale) {
    const coordinates = degreeRing.map(({x, y}) => [x / scale, y / scale]);
    coordinates.push(coordinates[0].slice());
    return coordinates;
}
