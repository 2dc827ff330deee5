/** Bounds the cost of a search on ground that is driven again and again. */
const MAX_SAMPLES_PER_CELL = 24;
/** The cosine of 25 degrees. */
const MIN_PARALLEL_COSINE = 0.9;
/** Jitter turns a short step by up to this many radians. */
const DIRECTION_TOLERANCE = 0.15;
const CELL_OFFSETS = [-1, 0, 1];

/** How far `sample` is to the side of the step of `other`; null if not alongside or not parallel. */
function getLateralDistanceM(sample, other) {
    const {x, y} = other.direction;
    const cosine = x * sample.direction.x + y * sample.direction.y;
    if (Math.abs(cosine) < MIN_PARALLEL_COSINE) {
        return null;
    }
    const [dx, dy] = [sample.x - other.x, sample.y - other.y];
    const alongM = dx * x + dy * y;
    const lateralM = Math.abs(dx * y - dy * x);
    const toleranceM = DIRECTION_TOLERANCE * lateralM;
    return alongM <= toleranceM && alongM >= -other.lengthM - toleranceM
        ? lateralM
        : null;
}

/** A spatial index of samples, which finds the steps that run parallel to a new one. */
export function createSampleGrid(maxLateralDistanceM) {
    const cellSizeM = maxLateralDistanceM;
    const cells = new Map();

    const getCellKey = ({x, y}, columnOffset = 0, rowOffset = 0) =>
        `${Math.floor(x / cellSizeM) + columnOffset},${
            Math.floor(y / cellSizeM) + rowOffset
        }`;

    /** A step between sparse fixes enters each cell along it. */
    function addSample(sample) {
        const {x, y, direction, lengthM} = sample;
        for (let backM = 0; backM < lengthM; backM += cellSizeM) {
            const key = getCellKey({
                x: x - backM * direction.x,
                y: y - backM * direction.y
            });
            const samples = cells.get(key) ?? [];
            cells.set(key, [
                ...samples.slice(1 - MAX_SAMPLES_PER_CELL),
                sample
            ]);
        }
    }

    /** @returns {{neighbor: object, lateralDistanceM: number}[]} */
    function findParallelSamples(sample) {
        const matches = [];
        for (const columnOffset of CELL_OFFSETS) {
            for (const rowOffset of CELL_OFFSETS) {
                const key = getCellKey(sample, columnOffset, rowOffset);
                for (const neighbor of cells.get(key) ?? []) {
                    const distanceM = getLateralDistanceM(sample, neighbor);
                    if (
                        distanceM !== null &&
                        distanceM <= maxLateralDistanceM
                    ) {
                        matches.push({neighbor, lateralDistanceM: distanceM});
                    }
                }
            }
        }
        return matches;
    }

    return {addSample, findParallelSamples};
}
