import {UNITS_PER_METER} from '../coverage/units';
import {getRingArea} from '../polygons/rings';
import {simplifyVertices} from '../simplify';
import {createBoundaryPlane} from './boundaryPlane';
import {getBoundaryAreaM2} from './measureBoundary';

// The result is exact to the eye when a square of the field's area is drawn this large.
const FIELD_SIZE_PX = 80;
const MINIMUM_RING_AREA_PX = 1;
const MINIMUM_RING_LENGTH = 4;

/** A boundary with few positions, for thumbnails and for a map of many fields. */
export function simplifyBoundary(boundary) {
    const {toRing} = createBoundaryPlane(boundary);
    const unitsPerPixel =
        (Math.sqrt(getBoundaryAreaM2(boundary)) * UNITS_PER_METER) /
        FIELD_SIZE_PX;

    const toPixels = positions =>
        toRing(positions).map(({x, y}, index) => ({
            x: x / unitsPerPixel,
            y: y / unitsPerPixel,
            position: positions[index]
        }));
    const isVisible = ring =>
        Math.abs(getRingArea(ring)) >= MINIMUM_RING_AREA_PX;

    function simplifyRing(ring) {
        const vertices = simplifyVertices(ring);
        return (vertices.length >= MINIMUM_RING_LENGTH ? vertices : ring).map(
            vertex => vertex.position
        );
    }

    return boundary
        .map(polygon => polygon.map(toPixels))
        .filter(([exterior], index) => index === 0 || isVisible(exterior))
        .map(([exterior, ...holes]) =>
            [exterior, ...holes.filter(isVisible)].map(simplifyRing)
        );
}
