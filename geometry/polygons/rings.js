import {ramerDouglasPeuckerD} from 'clipper2-ts';
import {getLineLength} from './vectors';

const MAX_TOLERANCE_THICKNESS_RATIO = 0.3;

/** Positive for an exterior, negative for a hole. Relative to the first vertex, to stay exact. */
export function getRingArea(ring) {
    const {x, y} = ring[0];
    let doubleArea = 0;
    for (let index = 2; index < ring.length; index += 1) {
        const a = ring[index - 1];
        const b = ring[index];
        doubleArea += (a.x - x) * (b.y - y) - (b.x - x) * (a.y - y);
    }
    return doubleArea / 2;
}

export const getArea = rings =>
    rings.reduce((sum, ring) => sum + getRingArea(ring), 0);

/** The signed area, the bounding box and the `thickness`: twice the area over the perimeter, which is a long ring's mean width. */
export function measureRing(ring) {
    const {x: originX, y: originY} = ring[ring.length - 1];
    let left = originX;
    let top = originY;
    let right = originX;
    let bottom = originY;
    let previousX = originX;
    let previousY = originY;
    let doubleArea = 0;
    let perimeter = 0;
    const doubleOriginX = 2 * originX;
    for (let index = 0; index < ring.length; index += 1) {
        const {x, y} = ring[index];
        const dx = x - previousX;
        const dy = y - previousY;
        doubleArea += (x + previousX - doubleOriginX) * dy;
        perimeter += Math.sqrt(dx * dx + dy * dy);
        left = x < left ? x : left;
        right = x > right ? x : right;
        top = y < top ? y : top;
        bottom = y > bottom ? y : bottom;
        previousX = x;
        previousY = y;
    }
    return {
        area: doubleArea / 2,
        thickness: Math.abs(doubleArea) / perimeter,
        left,
        top,
        right,
        bottom
    };
}

const getThickness = ring => measureRing(ring).thickness;

/** The mean width of an area with several rings: twice its area over their perimeters. */
export function getMeanWidth(rings) {
    const perimeter = rings.reduce(
        (sum, ring) => sum + getLineLength([...ring, ring[0]]),
        0
    );
    return perimeter > 0 ? (2 * getArea(rings)) / perimeter : 0;
}

export const isThickerThan = (ring, thickness) =>
    ring.length >= 3 && getThickness(ring) > thickness;

/** Returns `ring` counterclockwise. */
export const toExterior = ring =>
    getRingArea(ring) < 0 ? [...ring].reverse() : ring;

function isOnBorder({x, y}, box) {
    return (
        x === box.left || x === box.right || y === box.top || y === box.bottom
    );
}

function simplifyRing(ring, tolerance, box) {
    const startIndex = ring.findIndex(vertex => isOnBorder(vertex, box));
    const vertices =
        startIndex > 0
            ? [...ring.slice(startIndex), ...ring.slice(0, startIndex)]
            : ring;
    const simplifiedRing = [];
    let chain = [vertices[0]];
    for (let index = 1; index <= vertices.length; index += 1) {
        const vertex = vertices[index % vertices.length];
        // Ending a chain at the last vertex keeps the two ends of every chain distinct.
        const isChainEnd =
            index >= vertices.length - 1 || isOnBorder(vertex, box);
        chain.push(vertex);
        if (isChainEnd) {
            simplifiedRing.push(
                ...ramerDouglasPeuckerD(chain, tolerance).slice(0, -1)
            );
            chain = [vertex];
        }
    }
    return simplifiedRing;
}

/**
 * Simplifies rings that lie inside `box` by at most `tolerance`, less where a ring is thin, and drops
 * those thinner than `minThickness`. Vertices on the border stay, so that the rings still meet those
 * of the adjacent boxes.
 */
export function simplifyInBox(rings, box, {tolerance, minThickness}) {
    return rings
        .map(ring => ({ring, thickness: getThickness(ring)}))
        .filter(({thickness}) => thickness > minThickness)
        .map(({ring, thickness}) =>
            simplifyRing(
                ring,
                Math.min(tolerance, thickness * MAX_TOLERANCE_THICKNESS_RATIO),
                box
            )
        )
        .filter(ring => ring.length >= 3);
}

/** A ring as a flat list of coordinate differences, which is short in JSON. */
export function encodeRing(ring) {
    const differences = [ring[0].x, ring[0].y];
    for (let index = 1; index < ring.length; index += 1) {
        differences.push(
            ring[index].x - ring[index - 1].x,
            ring[index].y - ring[index - 1].y
        );
    }
    return differences;
}

export function decodeRing(differences) {
    const ring = [];
    let x = 0;
    let y = 0;
    for (let index = 0; index < differences.length; index += 2) {
        x += differences[index];
        y += differences[index + 1];
        ring.push({x, y});
    }
    return ring;
}

export const toBoxRing = ({left, top, right, bottom}) => [
    {x: left, y: top},
    {x: right, y: top},
    {x: right, y: bottom},
    {x: left, y: bottom}
];
