import {sumNumbers} from '../../utils/sumNumbers';
import {toRadians, wrapDegrees} from '../ellipsoid';
import {getRingArea} from '../polygons/rings';
import {simplifyVertices} from '../simplify';

// The result is exact to the eye when a square of the field's area is drawn this large.
const FIELD_SIZE_PX = 80;
const MINIMUM_RING_AREA_PX = 1;
const MINIMUM_RING_LENGTH = 4;
// Dropping closer vertices first bounds the input of the simplification, which costs much more.
const MINIMUM_SPACING_PX = 0.2;

const getUnsignedArea = ring => Math.abs(getRingArea(ring));

const getPolygonArea = ([exterior, ...holes]) =>
    holes.reduce(
        (area, hole) => area - getUnsignedArea(hole),
        getUnsignedArea(exterior)
    );

/** Equirectangular, in degrees of latitude: exact enough for a thumbnail, and without trigonometry for each position. */
function projectBoundary(boundary) {
    const [originLon, originLat] = boundary[0][0][0];
    const lonScale = Math.cos(toRadians(originLat));
    const toVertex = position => ({
        x: wrapDegrees(position[0] - originLon) * lonScale,
        y: position[1] - originLat,
        position
    });
    return boundary.map(polygon => polygon.map(ring => ring.map(toVertex)));
}

/** The vertices of a closed ring in pixels, without those within MINIMUM_SPACING_PX of the one before. */
function thinRing(ring, degreesPerPixel) {
    const minimumSquare = (MINIMUM_SPACING_PX * degreesPerPixel) ** 2;
    const vertices = [];
    let previous = null;
    for (let index = 0; index < ring.length; index += 1) {
        const {x, y, position} = ring[index];
        if (
            index === 0 ||
            index === ring.length - 1 ||
            (x - previous.x) ** 2 + (y - previous.y) ** 2 >= minimumSquare
        ) {
            previous = ring[index];
            vertices.push({
                x: x / degreesPerPixel,
                y: y / degreesPerPixel,
                position
            });
        }
    }
    return vertices;
}

/** A boundary with few positions, for thumbnails and for a map of many fields. */
export function simplifyBoundary(boundary) {
    const polygons = projectBoundary(boundary);
    const degreesPerPixel =
        Math.sqrt(sumNumbers(polygons.map(getPolygonArea))) / FIELD_SIZE_PX;

    const isVisible = ring =>
        getUnsignedArea(ring) >= MINIMUM_RING_AREA_PX * degreesPerPixel ** 2;

    function simplifyRing(ring) {
        const vertices = simplifyVertices(thinRing(ring, degreesPerPixel));
        return (vertices.length >= MINIMUM_RING_LENGTH ? vertices : ring).map(
            vertex => vertex.position
        );
    }

    return polygons
        .filter(([exterior], index) => index === 0 || isVisible(exterior))
        .map(([exterior, ...holes]) =>
            [exterior, ...holes.filter(isVisible)].map(simplifyRing)
        );
}
