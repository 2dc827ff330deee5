import {ramerDouglasPeuckerD} from 'clipper2-ts';
import isEqual from 'fast-deep-equal';
import {clampNumber} from '../../utils/clampNumber';
import {
    getDirection,
    getDistance,
    getDotProduct,
    getLineLength,
    getTurnCosine,
    interpolateVectors,
    moveAlong,
    roundVertex,
    subtractVectors
} from '../polygons/vectors';
import {getMinStepM, COARSE_STEP_M} from '../trackMeter';
import {toUnits} from './units';

/** Shorter edges would turn the least jitter into swings of the implement's ends. */
const MIN_EDGE_WIDTH_RATIO = 0.25;
const MAX_EDGE_LENGTH = toUnits(25);
/** No machine covers this between two points of one segment. */
const MAX_STEP_LENGTH = toUnits(2000);
const MAX_BATCH_EDGE_COUNT = 16;
const MIN_BATCH_TURN_COSINE = Math.cos(Math.PI / 4);
const MAX_REVERSAL_COSINE = Math.cos((2 * Math.PI) / 3);
const MAX_LEAD_IN_LENGTH = toUnits(2);
/** A bend that is this small a part of the reported accuracy is noise, and costs time to clip. */
const TOLERANCE_ACCURACY_RATIO = 0.1;
const MIN_TOLERANCE = toUnits(0.005);
const MAX_TOLERANCE = toUnits(0.3);

const INITIAL_STATE = {
    leadIn: null,
    vertices: [],
    lastPosition: null,
    // How far the positions after the last vertex have reached beyond it.
    overshoot: 0,
    sections: null,
    // The batch's travel along the implement's heading, negative in reverse.
    advance: 0
};

/** A batch stays short and nearly straight, so that it is cheap to clip and never overlaps itself. */
function canExtendBatch(vertices, vertex, maxBatchLength) {
    if (vertices.length < 2) {
        return true;
    }
    const turnCosine = getTurnCosine(vertices, [
        vertices[vertices.length - 1],
        vertex
    ]);
    const isFull =
        vertices.length > MAX_BATCH_EDGE_COUNT ||
        getLineLength(vertices) > maxBatchLength;
    return !isFull && turnCosine >= MIN_BATCH_TURN_COSINE;
}

/** How far `position` is beyond the last of two or more `vertices`, along the last edge. */
function getDistanceAhead(vertices, position) {
    const [start, end] = vertices.slice(-2);
    return getDotProduct(
        getDirection(start, end),
        subtractVectors(position, end)
    );
}

function lengthenLastEdge(vertices, distance, accuracy) {
    const [start, end] = vertices.slice(-2);
    const newEnd = moveAlong(end, getDirection(start, end), distance);
    return [
        ...vertices.slice(0, -1),
        {...end, ...roundVertex(newEnd), accuracy}
    ];
}

/**
 * Extends `vertices` to a position too close for an edge. The direction of so short an edge
 * is mostly noise, so unless the implement is narrower than the edge is long, the last edge is
 * lengthened instead.
 */
function extendToPosition(vertices, position, halfWidth) {
    if (getDistance(vertices.at(-1), position) >= halfWidth) {
        return [...vertices, position];
    }
    if (vertices.length < 2) {
        return vertices;
    }
    const distance = Math.max(0, getDistanceAhead(vertices, position));
    return lengthenLastEdge(vertices, distance, position.accuracy);
}

function createBatch({leadIn, vertices, sections, advance}) {
    const accuracy = Math.round(
        vertices.reduce((sum, vertex) => sum + vertex.accuracy, 0) /
            vertices.length
    );
    const tolerance = clampNumber(
        accuracy * TOLERANCE_ACCURACY_RATIO,
        MIN_TOLERANCE,
        MAX_TOLERANCE
    );
    return {
        leadIn,
        vertices: ramerDouglasPeuckerD(vertices, tolerance),
        accuracy,
        stepLength: getLineLength(vertices) / (vertices.length - 1),
        sections,
        isReversed: advance < 0
    };
}

function getNextLeadIn({vertices}) {
    const [start, end] = vertices.slice(-2);
    const ratio = Math.min(1, MAX_LEAD_IN_LENGTH / getDistance(start, end));
    return roundVertex(interpolateVectors(end, start, ratio));
}

/**
 * @typedef {object} Batch it starts at the last vertex of the one before
 * @property {object|null} leadIn a position on that batch's last edge; null at a segment's start
 * @property {object[]} vertices with the `mountOffset` of their samples
 * @property {number} accuracy the mean of the reported ones, 0 when unknown
 * @property {number} stepLength the mean length of an edge before simplification
 * @property {object|null} sections those of its points
 * @property {boolean} isReversed the implement moves backward, so its left is the batch's right
 * @property {boolean} [endsSegment]
 */

/**
 * Thins the implement's positions to vertices and cuts them into batches. `getState()` can be passed
 * back as `state`.
 */
export function createCenterline(
    {halfWidth, maxBatchLength},
    state = INITIAL_STATE
) {
    let {leadIn, vertices, lastPosition, overshoot, sections, advance} = state;
    const closedBatches = [];
    const minEdgeLength = Math.min(
        toUnits(COARSE_STEP_M),
        2 * halfWidth * MIN_EDGE_WIDTH_RATIO
    );

    /** The batch that is still growing, up to the last position, or null when it has no edge. */
    function getOpenBatch() {
        const openVertices = lastPosition
            ? extendToPosition(vertices, lastPosition, halfWidth)
            : [];
        return openVertices.length >= 2
            ? createBatch({leadIn, vertices: openVertices, sections, advance})
            : null;
    }

    function closeBatch(batch) {
        closedBatches.push(batch);
        leadIn = getNextLeadIn(batch);
        vertices = [{...vertices.at(-1), ...batch.vertices.at(-1)}];
        advance = 0;
        overshoot = 0;
    }

    /** At a reversal, the last edge reaches the farthest position, which thinning would drop. */
    function keepReversalTip(vertex) {
        const lastVertex = vertices.at(-1);
        if (
            overshoot > 0 &&
            getTurnCosine(vertices.slice(-2), [lastVertex, vertex]) <
                MAX_REVERSAL_COSINE
        ) {
            vertices = lengthenLastEdge(
                vertices,
                overshoot,
                lastVertex.accuracy
            );
        }
        overshoot = 0;
    }

    function addVertex(vertex, heading) {
        keepReversalTip(vertex);
        if (!canExtendBatch(vertices, vertex, maxBatchLength)) {
            closeBatch(createBatch({leadIn, vertices, sections, advance}));
        }
        advance += getDotProduct(
            subtractVectors(vertex, vertices.at(-1)),
            heading
        );
        vertices = [...vertices, vertex];
    }

    function startSegment(position) {
        const openBatch = getOpenBatch();
        if (openBatch) {
            closedBatches.push({...openBatch, endsSegment: true});
        }
        leadIn = null;
        vertices = [position];
        advance = 0;
        overshoot = 0;
    }

    function extendSegment(position, sample) {
        // States that lasted less than one edge give way to the next ones.
        const openBatch = !isEqual(sample.sections, sections) && getOpenBatch();
        if (openBatch) {
            closeBatch(openBatch);
        }
        const lastVertex = vertices[vertices.length - 1];
        const distance = getDistance(lastVertex, position);
        const minStepLength = toUnits(getMinStepM(sample.accuracyM ?? 0));
        const edgeCount =
            distance < Math.max(minEdgeLength, minStepLength)
                ? 0
                : Math.ceil(distance / MAX_EDGE_LENGTH);
        sections = sample.sections;
        if (edgeCount === 0 && vertices.length >= 2) {
            overshoot = Math.max(
                overshoot,
                getDistanceAhead(vertices, position)
            );
        }
        for (let index = 1; index <= edgeCount; index += 1) {
            const {x, y} = roundVertex(
                interpolateVectors(lastVertex, position, index / edgeCount)
            );
            addVertex({...position, x, y}, sample.heading);
        }
    }

    /** Returns the batches that a sample of the implement tracker closes. */
    function addSample(sample) {
        const {x, y, mountOffset, startsSegment, accuracyM} = sample;
        const position = {x, y, mountOffset, accuracy: toUnits(accuracyM ?? 0)};
        if (
            startsSegment ||
            !lastPosition ||
            getDistance(lastPosition, position) > MAX_STEP_LENGTH
        ) {
            startSegment(position);
        } else {
            extendSegment(position, sample);
        }
        lastPosition = position;
        return closedBatches.splice(0);
    }

    return {
        addSample,
        getOpenBatch,
        getState: () => ({
            leadIn,
            vertices,
            lastPosition,
            overshoot,
            sections,
            advance
        })
    };
}
