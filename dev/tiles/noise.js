/* eslint-disable no-bitwise */

/** A deterministic pseudo-random value in [0, 1) for a lattice point. */
export function hashCoordinates(x, y, seed) {
    let hash =
        Math.imul(x, 374761393) +
        Math.imul(y, 668265263) +
        Math.imul(seed, 1442695041);
    hash = Math.imul(hash ^ (hash >>> 13), 1274126177);
    return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

const smoothStep = ratio => ratio * ratio * (3 - 2 * ratio);

export const interpolate = (start, end, ratio) => start + (end - start) * ratio;

export const clampRatio = ratio => Math.min(1, Math.max(0, ratio));

function sampleLatticeRow(x, row, seed) {
    const column = Math.floor(x);
    return interpolate(
        hashCoordinates(column, row, seed),
        hashCoordinates(column + 1, row, seed),
        smoothStep(x - column)
    );
}

/** Smooth value noise in [-0.5, 0.5), with features one unit across. */
export function sampleNoise(x, y, seed) {
    const row = Math.floor(y);
    const upper = sampleLatticeRow(x, row, seed);
    const lower = sampleLatticeRow(x, row + 1, seed);
    return interpolate(upper, lower, smoothStep(y - row)) - 0.5;
}
