import {translatePaths} from 'clipper2-ts';
import {uniteRings} from '../../polygons/clipping';
import {getArea, simplifyInBox} from '../../polygons/rings';
import {uniteWithoutCrossings} from '../../polygons/snapping';
import {
    cutIntoSquares,
    getSquareBox,
    getSquareKey
} from '../../polygons/squares';
import {toUnits} from '../units';

/** Outlines have 7 decimals: one degree unit is about 1.1 cm of latitude. */
export const DEGREE_SCALE = 1e7;
/** In degree units: thinner rings are remainders of rounding. */
export const MIN_RING_THICKNESS = 1;
const UNITS_PER_DEGREE_UNIT = toUnits(0.0111);
const HALF_TURN = 180 * DEGREE_SCALE;
/** Each size divides 180 degrees, so that the antimeridian is a border between tiles. */
const TILE_SIZES = [40000, 20000, 10000, 5000];
const MAX_CELLS_PER_TILE_SIDE = 4;
/** Adjacent cells overlap by this much, so that rounding to degree units opens no gap. */
const CELL_MARGIN = toUnits(0.01);

/** The side, in degree units, of the longitude-latitude squares in which an outline is merged. */
export function getTileSize(cellSize) {
    const maxSize =
        (MAX_CELLS_PER_TILE_SIDE * cellSize) / UNITS_PER_DEGREE_UNIT;
    return (
        TILE_SIZES.find(size => size <= maxSize) ??
        TILE_SIZES[TILE_SIZES.length - 1]
    );
}

function pushBorderOutward(ring, box) {
    const getShift = (value, min, max) =>
        (value === max ? CELL_MARGIN : 0) - (value === min ? CELL_MARGIN : 0);
    return ring.map(({x, y}) => ({
        x: x + getShift(x, box.left, box.right),
        y: y + getShift(y, box.top, box.bottom)
    }));
}

/** Lets the longitudes of rings that straddle the antimeridian continue past 180 degrees. */
function unwrapLongitudes(rings) {
    const hasVertexWhere = predicate =>
        rings.some(ring => ring.some(predicate));
    if (
        !hasVertexWhere(({x}) => x > HALF_TURN / 2) ||
        !hasVertexWhere(({x}) => x < -HALF_TURN / 2)
    ) {
        return rings;
    }
    return rings.map(ring =>
        ring.map(({x, y}) => ({x: x < 0 ? x + 2 * HALF_TURN : x, y}))
    );
}

/** Converts the rings of one cell to degree units and cuts them into `[tileKey, rings]` entries. */
export function cutCellIntoTiles({rings, cellBox, plane, tileSize}) {
    const degreeRings = rings.map(ring =>
        plane
            .unprojectRing(pushBorderOutward(ring, cellBox))
            .map(([lon, lat]) => ({
                x: Math.round(lon * DEGREE_SCALE),
                y: Math.round(lat * DEGREE_SCALE)
            }))
    );
    return [...cutIntoSquares(unwrapLongitudes(degreeRings), tileSize)].map(
        ([key, tileRings]) => {
            const {left, top} = getSquareBox(key, tileSize);
            return left < HALF_TURN
                ? [key, tileRings]
                : [
                      getSquareKey({x: left - 2 * HALF_TURN, y: top}, tileSize),
                      translatePaths(tileRings, -2 * HALF_TURN, 0)
                  ];
        }
    );
}

/**
 * Unites and simplifies the rings of a tile. The tolerance is lowered until the area changes by at
 * most `maxAreaErrorRatio`.
 */
export function mergeTile({
    key,
    rings,
    tileSize,
    tolerance,
    maxAreaErrorRatio
}) {
    const box = getSquareBox(key, tileSize);
    const unitedRings = uniteRings(rings);
    const area = getArea(unitedRings);

    function simplifyRings(degreeTolerance) {
        const simplifiedRings = simplifyInBox(unitedRings, box, {
            tolerance: degreeTolerance,
            minThickness: MIN_RING_THICKNESS
        });
        const isAccurate =
            Math.abs(getArea(simplifiedRings) - area) <=
            area * maxAreaErrorRatio;
        return isAccurate || degreeTolerance < 1
            ? simplifiedRings
            : simplifyRings(degreeTolerance / 2);
    }

    return uniteWithoutCrossings(
        simplifyRings(tolerance / UNITS_PER_DEGREE_UNIT)
    );
}
