import {bufferLine} from '../polygons/clipping';
import {toExterior} from '../polygons/rings';
import {
    getCrossProduct,
    getDirection,
    getDistance,
    getDotProduct,
    getLeftNormal,
    getTurnCosine,
    moveAlong,
    roundVertex
} from '../polygons/vectors';
import {toUnits} from './units';

const MIN_SMOOTH_JOINT_COSINE = Math.cos(Math.PI / 3);
/** Under 6 degrees, one miter vertex is as good as the two corners of a joint's triangle. */
const MIN_OUTER_MITER_COSINE = Math.cos(Math.PI / 30);
/** A swath reaches this far into the one before, so that rounding leaves no gap between them. */
const JOINT_MARGIN = toUnits(0.05);
/** A larger `widthRatio` counts as 1, which keeps the sides of a pass straight. */
const MAX_NARROWED_WIDTH_RATIO = 0.99;
/** Keeps a swath from degenerating into a line. */
const MIN_WIDTH_RATIO = 0.1;

/** Whether the batch goes on from the previous one without a sharp turn or a reversal. */
export const hasSmoothJoint = ({leadIn, vertices}) =>
    leadIn !== null &&
    getTurnCosine([leadIn, vertices[0]], vertices) >= MIN_SMOOTH_JOINT_COSINE;

/**
 * The share of the boom's width that is square to an edge. In a turn a mounted implement also moves
 * along its own boom, by the change of its `mountOffset`, which sweeps no ground.
 */
function getWidthRatio(start, end) {
    if (!start.mountOffset) {
        return 1;
    }
    const slipSine =
        getDistance(start.mountOffset, end.mountOffset) /
        getDistance(start, end);
    const ratio = Math.sqrt(Math.max(0, 1 - slipSine ** 2));
    return ratio > MAX_NARROWED_WIDTH_RATIO
        ? 1
        : Math.max(MIN_WIDTH_RATIO, ratio);
}

export const isNarrowed = ({widthRatio}) => widthRatio < 1;

export const narrowSpan = ({right, left}, {widthRatio}) => ({
    right: right * widthRatio,
    left: left * widthRatio
});

export const listEdges = vertices =>
    vertices.slice(1).map((end, index) => ({
        start: vertices[index],
        end,
        direction: getDirection(vertices[index], end),
        length: getDistance(vertices[index], end),
        widthRatio: getWidthRatio(vertices[index], end)
    }));

const getCorner = (vertex, direction, offset) =>
    moveAlong(vertex, getLeftNormal(direction), offset);

/** The line `offset` to the left of `edges`, or null if a turn is too tight for it not to fold. */
function buildSide(edges, offset) {
    const side = [getCorner(edges[0].start, edges[0].direction, offset)];
    let previousSetback = 0;
    for (let index = 1; index < edges.length; index += 1) {
        const [before, after] = [edges[index - 1], edges[index]];
        const cosine = getDotProduct(before.direction, after.direction);
        // Inside a turn, each rectangle's corner reaches this far along the other rectangle.
        const reach =
            offset * getCrossProduct(before.direction, after.direction);
        const setback = reach / (1 + cosine);
        if (
            reach > Math.min(before.length, after.length) ||
            previousSetback + setback > before.length
        ) {
            return null;
        }
        const corner = getCorner(after.start, before.direction, offset);
        if (reach > 0 || cosine >= MIN_OUTER_MITER_COSINE) {
            side.push(moveAlong(corner, before.direction, -setback));
        } else {
            side.push(corner, getCorner(after.start, after.direction, offset));
        }
        previousSetback = Math.max(0, setback);
    }
    const {end, direction} = edges[edges.length - 1];
    return [...side, getCorner(end, direction, offset)];
}

/** The vertices from the left side's start to the right side's that add the triangle of the joint. */
function buildJoint(leadIn, {start, direction}, halfWidth) {
    const leadInDirection = getDirection(leadIn, start);
    const isLeftTurn = getCrossProduct(leadInDirection, direction) > 0;
    const outerOffset = isLeftTurn ? -halfWidth : halfWidth;
    const rear = moveAlong(start, leadInDirection, -JOINT_MARGIN);
    const joint = [
        getCorner(rear, direction, -outerOffset),
        rear,
        getCorner(rear, leadInDirection, outerOffset),
        getCorner(start, leadInDirection, outerOffset)
    ];
    return isLeftTurn ? joint : joint.reverse();
}

/**
 * The rings that a batch paints: a rectangle along each edge and the triangle outside each joint,
 * including the joint with the batch before. Only a tight turn needs Clipper, which is slower.
 */
export function buildSwath(batch, halfWidth) {
    const {leadIn, vertices} = batch;
    const edges = listEdges(vertices);
    const right = buildSide(edges, -halfWidth);
    const left = buildSide(edges, halfWidth);
    if (!left || !right || (leadIn && !hasSmoothJoint(batch))) {
        return bufferLine(leadIn ? [leadIn, ...vertices] : vertices, halfWidth);
    }
    const joint = leadIn ? buildJoint(leadIn, edges[0], halfWidth) : [];
    return [[...right, ...left.reverse(), ...joint].map(roundVertex)];
}

/** The part of a span's joint that opens outside the turn from `previousDirection` into an edge. */
function buildSpanJoint(previousDirection, {start, direction}, span) {
    const isLeftTurn = getCrossProduct(previousDirection, direction) > 0;
    const clampToOuterSide = isLeftTurn ? Math.min : Math.max;
    const [right, left] = [span.right, span.left].map(offset =>
        clampToOuterSide(offset, 0)
    );
    const [inner, outer] = isLeftTurn ? [left, right] : [right, left];
    const rear = moveAlong(start, previousDirection, -JOINT_MARGIN);
    const ring = [
        getCorner(rear, previousDirection, inner),
        getCorner(rear, previousDirection, outer),
        getCorner(start, previousDirection, outer),
        getCorner(start, direction, outer),
        getCorner(start, direction, inner)
    ];
    return inner === outer ? [] : [toExterior(ring.map(roundVertex))];
}

/**
 * Like `buildSwath`, for the `span` of the boom between the offsets `right` and `left`, both measured
 * to the left of `edges`. The rings overlap until they are united.
 *
 * @param previousDirection that of the edge before the first, or null
 */
export function buildSpanRings(edges, boomSpan, previousDirection) {
    const [first, ...rest] = edges;
    const span = narrowSpan(boomSpan, first);
    const margin = previousDirection ? JOINT_MARGIN : 0;
    const start = moveAlong(first.start, first.direction, -margin);
    const [right, left] = [span.right, span.left].map(offset =>
        buildSide([{...first, start}, ...rest], offset)
    );
    if (!left || !right || (rest.length > 0 && edges.some(isNarrowed))) {
        return edges.flatMap((edge, index) =>
            buildSpanRings(
                [edge],
                boomSpan,
                edges[index - 1]?.direction ?? previousDirection
            )
        );
    }
    return [
        [...right, ...left.reverse()].map(roundVertex),
        ...(previousDirection
            ? buildSpanJoint(previousDirection, first, span)
            : [])
    ];
}
