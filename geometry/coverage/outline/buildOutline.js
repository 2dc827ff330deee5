import {nestRings} from '../../polygons/nesting';
import {isThickerThan} from '../../polygons/rings';
import {getSquareBox} from '../../polygons/squares';
import {createStitcher} from '../../polygons/stitching';
import {toUnits} from '../units';
import {
    cutCellIntoTiles,
    DEGREE_SCALE,
    getTileSize,
    mergeTile,
    MIN_RING_THICKNESS
} from './tiles';

/** A job of this many points is simplified the most, to keep its backup small. */
const LARGE_JOB_POINT_COUNT = 30000;
const MIN_TOLERANCE_M = 0.01;
const MAX_TOLERANCE_M = 0.3;
const MAX_TOLERANCE_WIDTH_RATIO = 0.04;
const MAX_AREA_ERROR_RATIOS = {
    covered: 0.0015,
    overlap: 0.1,
    missed: 0.05,
    outside: 0.0015,
    remaining: 0.0015
};
/** Clipping takes about this share of the time; the rest is stitching. */
const CUTTING_SHARE = 0.2;
const MERGING_SHARE = 0.7;
const STEPS_PER_YIELD = 20;

function getTolerance(widthM, pointCount) {
    const largeJobToleranceM = Math.min(
        MAX_TOLERANCE_M,
        widthM * MAX_TOLERANCE_WIDTH_RATIO
    );
    return toUnits(
        Math.max(
            MIN_TOLERANCE_M,
            largeJobToleranceM * Math.min(1, pointCount / LARGE_JOB_POINT_COUNT)
        )
    );
}

/** Runs a generator of very short steps, yielding `progress` after every few, and returns its result. */
function* groupSteps(steps, progress) {
    for (let count = 1; ; count += 1) {
        const {done, value} = steps.next();
        if (done) {
            return value;
        }
        if (count % STEPS_PER_YIELD === 0) {
            yield progress;
        }
    }
}

function* convertRings(rings) {
    const polygons = [];
    const thickRings = [];
    for (const ring of rings) {
        if (isThickerThan(ring, MIN_RING_THICKNESS)) {
            thickRings.push(ring);
        }
        yield;
    }
    for (const polygon of yield* nestRings(thickRings)) {
        const coordinates = [];
        for (const ring of polygon) {
            coordinates.push(
                [...ring, ring[0]].map(({x, y}) => [
                    x / DEGREE_SCALE,
                    y / DEGREE_SCALE
                ])
            );
            yield;
        }
        polygons.push(coordinates);
    }
    return polygons;
}

function* buildLayer(
    layer,
    {cellKeys, getRings, cellSize, plane, tolerance},
    toProgress
) {
    const tileSize = getTileSize(cellSize);
    const ringsByTile = new Map();
    for (const [index, key] of cellKeys.entries()) {
        const rings = getRings(key, layer);
        for (const [tileKey, tileRings] of cutCellIntoTiles({
            rings,
            cellBox: getSquareBox(key, cellSize),
            plane,
            tileSize
        })) {
            ringsByTile.set(tileKey, [
                ...(ringsByTile.get(tileKey) ?? []),
                ...tileRings
            ]);
        }
        yield toProgress((CUTTING_SHARE * index) / cellKeys.length);
    }
    const stitcher = createStitcher(tileSize);
    for (const [index, [key, rings]] of [...ringsByTile].entries()) {
        stitcher.addRings(
            mergeTile({
                key,
                rings,
                tileSize,
                tolerance,
                maxAreaErrorRatio: MAX_AREA_ERROR_RATIOS[layer]
            })
        );
        yield toProgress(
            CUTTING_SHARE + (MERGING_SHARE * index) / ringsByTile.size
        );
    }
    const progress = toProgress(CUTTING_SHARE + MERGING_SHARE);
    const rings = yield* groupSteps(stitcher.buildRings(), progress);
    return yield* groupSteps(convertRings(rings), progress);
}

/**
 * Merges the cells into an object with, for each of `layers`, the coordinates of a GeoJSON
 * MultiPolygon with one polygon a connected area, cut at the antimeridian.
 * Yields its progress, from 0 to 1.
 */
export function* buildOutline({layers, widthM, pointCount, ...source}) {
    const tolerance = getTolerance(widthM, pointCount);
    const outline = {};
    for (const [index, layer] of layers.entries()) {
        outline[layer] = yield* buildLayer(
            layer,
            {...source, tolerance},
            ratio => (index + ratio) / layers.length
        );
        yield (index + 1) / layers.length;
    }
    return outline;
}
