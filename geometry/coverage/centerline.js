import {
    getDirection,
    getDistance,
    getDotProduct,
    getLineLength,
    getTurnCosine,
    interpolate,
    moveAlong,
    roundVertex
} from '../polygons/vectors';
import {toUnits} from './units';

const RECORD_KEY = 'centerline';
/** Closer vertices would turn receiver jitter into swings of the implement. */
const MIN_EDGE_LENGTH = toUnits(2);
const MAX_EDGE_LENGTH = toUnits(25);
/** No machine covers this between two points of one segment. */
const MAX_STEP_LENGTH = toUnits(2000);
const MAX_BATCH_EDGE_COUNT = 8;
const MAX_BATCH_LENGTH = toUnits(30);
const MIN_BATCH_TURN_COSINE = Math.cos(Math.PI / 4);

const INITIAL_STATE = {leadIn: null, vertices: [], lastPosition: null};

/** A batch stays short and nearly straight, so that it is cheap to clip and never overlaps itself. */
function canExtendBatch(vertices, vertex) {
    if (vertices.length < 2) {
        return true;
    }
    const turnCosine = getTurnCosine(vertices, [
        vertices[vertices.length - 1],
        vertex
    ]);
    const isFull =
        vertices.length > MAX_BATCH_EDGE_COUNT ||
        getLineLength(vertices) > MAX_BATCH_LENGTH;
    return !isFull && turnCosine >= MIN_BATCH_TURN_COSINE;
}

/**
 * Extends `vertices` to a position closer than MIN_EDGE_LENGTH. The direction of so short an edge
 * is mostly noise, so unless the implement is narrower than the edge is long, the last edge is
 * lengthened instead.
 */
function extendToPosition(vertices, position, halfWidth) {
    const lastVertex = vertices[vertices.length - 1];
    if (getDistance(lastVertex, position) >= halfWidth) {
        return [...vertices, position];
    }
    if (vertices.length < 2) {
        return vertices;
    }
    const direction = getDirection(vertices[vertices.length - 2], lastVertex);
    const advance = getDotProduct(direction, {
        x: position.x - lastVertex.x,
        y: position.y - lastVertex.y
    });
    return [
        ...vertices.slice(0, -1),
        roundVertex(moveAlong(lastVertex, direction, Math.max(0, advance)))
    ];
}

/**
 * Thins positions to vertices and cuts them into batches, `{leadIn, vertices, endsSegment}`.
 * A batch starts at the last vertex of the one before; `leadIn` is the vertex before that, or null
 * at a segment's start.
 */
export function createCenterline({store, halfWidth}) {
    let {leadIn, vertices, lastPosition} =
        store.readRestored(RECORD_KEY) ?? INITIAL_STATE;
    const closedBatches = [];

    /** The batch that is still growing, up to the last position, or null when it has no edge. */
    function getOpenBatch() {
        const openVertices = lastPosition
            ? extendToPosition(vertices, lastPosition, halfWidth)
            : [];
        return openVertices.length >= 2
            ? {leadIn, vertices: openVertices}
            : null;
    }

    function addVertex(vertex) {
        if (!canExtendBatch(vertices, vertex)) {
            closedBatches.push({leadIn, vertices});
            leadIn = vertices[vertices.length - 2];
            vertices = vertices.slice(-1);
        }
        vertices = [...vertices, vertex];
    }

    function startSegment(position) {
        const openBatch = getOpenBatch();
        if (openBatch) {
            closedBatches.push({...openBatch, endsSegment: true});
        }
        leadIn = null;
        vertices = [position];
    }

    function extendSegment(position) {
        const lastVertex = vertices[vertices.length - 1];
        const distance = getDistance(lastVertex, position);
        const edgeCount =
            distance < MIN_EDGE_LENGTH
                ? 0
                : Math.ceil(distance / MAX_EDGE_LENGTH);
        for (let index = 1; index <= edgeCount; index += 1) {
            addVertex(
                roundVertex(
                    interpolate(lastVertex, position, index / edgeCount)
                )
            );
        }
    }

    /** Returns the batches that `position` closes. */
    function addPosition(position, startsSegment) {
        if (
            startsSegment ||
            !lastPosition ||
            getDistance(lastPosition, position) > MAX_STEP_LENGTH
        ) {
            startSegment(position);
        } else {
            extendSegment(position);
        }
        lastPosition = position;
        store.scheduleWrite(RECORD_KEY, () => ({
            leadIn,
            vertices,
            lastPosition
        }));
        return closedBatches.splice(0);
    }

    return {addPosition, getOpenBatch};
}
