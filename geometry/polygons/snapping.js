import {uniteRings} from './clipping';

const MAX_SNAP_COUNT = 4;

function findFirstIndex(verticesByX, minX) {
    let low = 0;
    let high = verticesByX.length;
    while (low < high) {
        const middle = Math.floor((low + high) / 2);
        if (verticesByX[middle].x < minX) {
            low = middle + 1;
        } else {
            high = middle;
        }
    }
    return low;
}

/** The vertices between `a` and `b` whose unit square the edge passes through, in order from `a`. */
function findVerticesOnEdge(a, b, verticesByX) {
    const [dx, dy] = [b.x - a.x, b.y - a.y];
    const [minY, maxY, maxX] = [
        Math.min(a.y, b.y),
        Math.max(a.y, b.y),
        Math.max(a.x, b.x)
    ];
    const maxCrossProduct = (Math.abs(dx) + Math.abs(dy)) / 2;
    const verticesByOffset = new Map();
    for (
        let index = findFirstIndex(verticesByX, Math.min(a.x, b.x));
        verticesByX[index]?.x <= maxX;
        index += 1
    ) {
        const {x, y} = verticesByX[index];
        if (
            y >= minY &&
            y <= maxY &&
            Math.abs((x - a.x) * dy - (y - a.y) * dx) <= maxCrossProduct
        ) {
            verticesByOffset.set(
                (x - a.x) * dx + (y - a.y) * dy,
                verticesByX[index]
            );
        }
    }
    verticesByOffset.delete(0);
    verticesByOffset.delete(dx * dx + dy * dy);
    return [...verticesByOffset]
        .sort(([offsetA], [offsetB]) => offsetA - offsetB)
        .map(([, vertex]) => vertex);
}

function snapEdges(rings) {
    const verticesByX = rings.flat().sort((a, b) => a.x - b.x);
    return rings.map(ring =>
        ring.flatMap((vertex, index) => [
            vertex,
            ...findVerticesOnEdge(
                vertex,
                ring[(index + 1) % ring.length],
                verticesByX
            )
        ])
    );
}

/**
 * The union of `rings` without crossing edges. Clipper leaves a vertex up to half a unit across an
 * edge, which GIS programs reject, so edges are snap-rounded: bent through the vertices they nearly touch.
 */
export function uniteWithoutCrossings(rings) {
    let snappedRings = rings;
    for (let count = 0; count < MAX_SNAP_COUNT; count += 1) {
        const unitedRings = uniteRings(snappedRings);
        snappedRings = snapEdges(unitedRings);
        if (
            snappedRings.every(
                (ring, index) => ring.length === unitedRings[index].length
            )
        ) {
            break;
        }
    }
    return snappedRings;
}
