import {pointInPolygon, PointInPolygonResult} from 'clipper2-ts';
import {getSquareKey} from '../polygons/squares';

/** Whether an odd number of `rings` surround `vertex`, which leaves out their holes. */
const containsVertex = (rings, vertex) =>
    rings.filter(
        ring => pointInPolygon(vertex, ring) !== PointInPolygonResult.IsOutside
    ).length %
        2 ===
    1;

/**
 * 'outside' the field, 'covered' by a closed batch, or 'open'. It reads one cell,
 * so its cost does not grow with the job.
 */
export function classifyGround({plane, grid, field}, position) {
    const vertex = plane.findVertex(position);
    if (!vertex) {
        return 'open';
    }
    const key = getSquareKey(vertex, grid.cellSize);
    if (containsVertex(field.getExcludedRings(key), vertex)) {
        return 'outside';
    }
    return containsVertex(grid.getCell(key).covered, vertex)
        ? 'covered'
        : 'open';
}
