// A square of a regular grid has the key "column,row". Boxes are Clipper's: `top` is the least y.
import {getBoundsPaths} from 'clipper2-ts';
import {clipToBox} from './clipping';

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

/** Cuts `rings` along the grid: a Map from the key of each square to the rings inside it. */
export function cutIntoSquares(rings, size) {
    if (rings.length === 0) {
        return new Map();
    }
    const parts = listSquareKeys(rings, size).map(key => [
        key,
        clipToBox(rings, getSquareBox(key, size))
    ]);
    return new Map(parts.filter(([, partRings]) => partRings.length > 0));
}
