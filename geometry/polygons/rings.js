import {ramerDouglasPeuckerD} from 'clipper2-ts';
import {getDistance} from './vectors';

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

/** The mean width of a long ring: twice its area over its perimeter. */
export function getThickness(ring) {
    let perimeter = getDistance(ring[ring.length - 1], ring[0]);
    for (let index = 1; index < ring.length; index += 1) {
        perimeter += getDistance(ring[index - 1], ring[index]);
    }
    return (2 * Math.abs(getRingArea(ring))) / perimeter;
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
