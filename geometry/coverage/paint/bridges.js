import {measureRing} from '../../polygons/rings';
import {stitchRings} from '../../polygons/stitching';
import {toUnits} from '../units';

const BRIDGE_WIDTH = toUnits(0.003);
const MIN_PIECE_THICKNESS = toUnits(0.02);

/** `bridges` are those that end on this ring. */
const createPiece = ring => ({ring, measure: measureRing(ring), bridges: []});

/** A thin ring west of all `pieces`, on which the bridges end that meet no piece. */
function createRootPiece(pieces) {
    const measures = pieces.map(({measure}) => measure);
    const margin = 3 * BRIDGE_WIDTH;
    const right = Math.min(...measures.map(measure => measure.left)) - margin;
    const top = Math.min(...measures.map(measure => measure.top)) - margin;
    const bottom =
        Math.max(...measures.map(measure => measure.bottom)) + margin;
    return createPiece([
        {x: right - BRIDGE_WIDTH, y: top},
        {x: right, y: top},
        {x: right, y: bottom},
        {x: right - BRIDGE_WIDTH, y: bottom}
    ]);
}

const getEdgeX = (a, b, y) => a.x + ((b.x - a.x) * (y - a.y)) / (b.y - a.y);

/** The nearest edge that a ray west from (x, y) meets: `{piece, edgeIndex}`. */
function findEdgeToWest(pieces, x, y) {
    let nearestEdge = null;
    let nearestX = -Infinity;
    for (let pieceIndex = 0; pieceIndex < pieces.length; pieceIndex += 1) {
        const {ring, measure} = pieces[pieceIndex];
        if (
            measure.top > y ||
            measure.bottom <= y ||
            measure.left >= x ||
            measure.right <= nearestX
        ) {
            continue;
        }
        let previousY = ring[ring.length - 1].y;
        for (let index = 0; index < ring.length; index += 1) {
            const vertexY = ring[index].y;
            if (previousY <= y && y < vertexY) {
                const edgeIndex = (index || ring.length) - 1;
                const edgeX = getEdgeX(ring[edgeIndex], ring[index], y);
                if (edgeX <= x && edgeX > nearestX) {
                    nearestX = edgeX;
                    nearestEdge = {piece: pieces[pieceIndex], edgeIndex};
                }
            }
            previousY = vertexY;
        }
    }
    return nearestEdge;
}

/** Bridges the westernmost vertex of `exterior` to the first ring west of it, crossing no other. */
function addBridge(exterior, pieces) {
    const {ring, measure} = exterior;
    const vertexIndex = ring.findIndex(vertex => vertex.x === measure.left);
    const vertexY = ring[vertexIndex].y;
    // Many vertices share the y of a cell's border, so the bridge runs beside it.
    const isInUpperHalf = 2 * vertexY > measure.top + measure.bottom;
    const y = vertexY + (isInUpperHalf ? -2 : 1) * BRIDGE_WIDTH;
    const {piece, edgeIndex} = findEdgeToWest(pieces, measure.left, y);
    piece.bridges.push({exterior, vertexIndex, edgeIndex, y});
}

/** Appends the ring of `piece` from `startIndex` to `path`, with a detour over each of its bridges. */
function tracePiece({ring, bridges}, startIndex, path) {
    if (bridges.length > 1) {
        bridges.sort((a, b) => a.y - b.y);
    }
    for (let count = 0; count < ring.length; count += 1) {
        const index = (startIndex + count) % ring.length;
        path.push(ring[index]);
        for (
            let bridgeIndex = 0;
            bridgeIndex < bridges.length;
            bridgeIndex += 1
        ) {
            if (bridges[bridgeIndex].edgeIndex === index) {
                traceBridge(bridges[bridgeIndex], ring, path);
            }
        }
    }
    return path;
}

function traceBridge({exterior, vertexIndex, edgeIndex, y}, ring, path) {
    const a = ring[edgeIndex];
    const b = ring[(edgeIndex + 1) % ring.length];
    const x = exterior.measure.left;
    const returnY = Math.min(b.y, y + BRIDGE_WIDTH);
    path.push({x: Math.round(getEdgeX(a, b, y)), y});
    const firstIndex = path.length;
    tracePiece(exterior, vertexIndex, path);
    path[firstIndex] = {x, y};
    path.push(
        {x, y: y + BRIDGE_WIDTH},
        {x: Math.round(getEdgeX(a, b, returnY)), y: returnY}
    );
}

/**
 * Merges the rings of some cells into one polygon, an exterior followed by its holes, by joining the
 * separate pieces with bridges too thin to see. A map mounts a native view for each polygon, and a
 * day's overlap and missed strips are thousands of pieces. Returns no ring when there is no piece.
 */
export function joinIntoPolygon(cellRings, cellSize) {
    const exteriors = [];
    const holes = [];
    for (const ring of stitchRings(cellRings, cellSize)) {
        const piece = createPiece(ring);
        if (piece.measure.thickness > MIN_PIECE_THICKNESS) {
            (piece.measure.area > 0 ? exteriors : holes).push(piece);
        }
    }
    if (exteriors.length === 0) {
        return [];
    }
    if (exteriors.length === 1) {
        return [...exteriors, ...holes].map(({ring}) => ring);
    }
    const root = createRootPiece(exteriors);
    const pieces = [...exteriors, ...holes, root];
    exteriors.forEach(exterior => addBridge(exterior, pieces));
    return [root, ...holes].map(piece => tracePiece(piece, 0, []));
}
