// A square of a regular grid has the key "column,row". Boxes are Clipper's: `top` is the least y.
import {getBoundsPaths} from 'clipper2-ts';
import {getRingArea} from './rings';
import {interpolateVectors, roundVertex} from './vectors';

export const getSquareKey = ({x, y}, size) =>
    `${Math.floor(x / size)},${Math.floor(y / size)}`;

export function getSquareBox(key, size) {
    const [column, row] = key.split(',').map(Number);
    return {
        left: column * size,
        top: row * size,
        right: (column + 1) * size,
        bottom: (row + 1) * size
    };
}

/** The keys of the squares that the bounding box of `rings`, grown by `margin`, touches. */
export function listSquareKeys(rings, size, margin = 0) {
    const {left, top, right, bottom} = getBoundsPaths(rings);
    const keys = [];
    for (
        let column = Math.floor((left - margin) / size);
        column * size <= right + margin;
        column += 1
    ) {
        for (
            let row = Math.floor((top - margin) / size);
            row * size <= bottom + margin;
            row += 1
        ) {
            keys.push(`${column},${row}`);
        }
    }
    return keys;
}

/** The parts of `ring` below and above `limit` on `axis`, 'x' or 'y' (Sutherland-Hodgman). */
function splitRing(ring, axis, limit) {
    const below = [];
    const above = [];
    if (ring.length === 0) {
        return {below, above};
    }
    let a = ring[ring.length - 1];
    let offsetA = a[axis] - limit;
    for (let index = 0; index < ring.length; index += 1) {
        const b = ring[index];
        const offsetB = b[axis] - limit;
        if (offsetA * offsetB < 0) {
            const crossing = roundVertex(
                interpolateVectors(a, b, offsetA / (offsetA - offsetB))
            );
            below.push(crossing);
            above.push(crossing);
        }
        if (offsetB <= 0) {
            below.push(b);
        }
        if (offsetB >= 0) {
            above.push(b);
        }
        a = b;
        offsetA = offsetB;
    }
    return {below, above};
}

/** The parts of `rings` within `margin` of the bounding box of `targetRings`. */
export function cropRings(rings, targetRings, margin) {
    if (rings.length === 0) {
        return rings;
    }
    const {left, top, right, bottom} = getBoundsPaths(targetRings);
    const cropAxis = (ring, axis, min, max) =>
        splitRing(splitRing(ring, axis, min - margin).above, axis, max + margin)
            .below;
    return rings
        .map(ring =>
            cropAxis(cropAxis(ring, 'x', left, right), 'y', top, bottom)
        )
        .filter(ring => ring.length >= 3);
}

/** Cuts `ring` at the multiples of `size` on `axis`, and calls `onPart(ring, index)` for each band. */
function cutIntoBands(ring, axis, size, onPart) {
    let min = Infinity;
    let max = -Infinity;
    for (let index = 0; index < ring.length; index += 1) {
        const value = ring[index][axis];
        min = value < min ? value : min;
        max = value > max ? value : max;
    }
    let remainder = ring;
    let bandIndex = Math.floor(min / size);
    for (; (bandIndex + 1) * size < max; bandIndex += 1) {
        const {below, above} = splitRing(
            remainder,
            axis,
            (bandIndex + 1) * size
        );
        onPart(below, bandIndex);
        remainder = above;
    }
    onPart(remainder, bandIndex);
}

/**
 * Cuts `rings` along the grid: a Map from the key of each square to the rings inside it. They keep
 * their winding, and may run along the square's border twice until they are united.
 */
export function cutIntoSquares(rings, size) {
    const ringsByKey = new Map();
    function addPart(part, key) {
        if (getRingArea(part) !== 0) {
            ringsByKey.set(key, [...(ringsByKey.get(key) ?? []), part]);
        }
    }
    for (const ring of rings) {
        cutIntoBands(ring, 'x', size, (band, column) =>
            cutIntoBands(band, 'y', size, (part, row) =>
                addPart(part, `${column},${row}`)
            )
        );
    }
    return ringsByKey;
}
