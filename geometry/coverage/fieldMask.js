import {getBoundsCenter} from '../boundary/boundaryPlane';
import {subtractRings} from '../polygons/clipping';
import {
    isThickerThan,
    simplifyInBox,
    toBoxRing,
    toExterior
} from '../polygons/rings';
import {
    cutIntoSquares,
    getSquareBox,
    getSquareKey,
    listSquareKeys
} from '../polygons/squares';
import {toUnits} from './units';

/** A square of each level holds this many squares of the level below along a side. Level 0 is a cell. */
const SQUARES_PER_SIDE = 4;
const BLOCK_LEVEL = 1;
const TOP_LEVEL = 3;
/** No boundary is surveyed more exactly, and a driven one has many vertices on each straight side. */
const TOLERANCE_WIDTH_RATIO = 0.003;
const MIN_TOLERANCE_M = 0.02;
const MAX_TOLERANCE_M = 0.1;
const MIN_THICKNESS = toUnits(0.003);
/** Ground between paint and boundary under this many tolerances thick is a remainder of simplification. */
const REMAINDER_TOLERANCE_RATIO = 1.5;
const NO_RINGS = [];

function projectBoundary(boundary, plane) {
    // This opens the plane's first zone, so that the grid does not depend on where a ring starts.
    plane.toVertex(getBoundsCenter(boundary));
    return boundary.flatMap(polygon =>
        polygon.map((coordinates, index) => {
            const ring = toExterior(
                coordinates.map(([lon, lat]) => plane.toVertex({lat, lon}))
            );
            return index === 0 ? ring : ring.reverse();
        })
    );
}

/**
 * A field's boundary, cut along the grid. It is cut in levels of squares, and only where it is
 * needed, so that a batch is clipped against the few vertices in its cells. Without a `boundary`,
 * no ground is excluded and there is no block.
 */
export function createFieldMask({boundary, plane, cellSize, widthM}) {
    const tolerance = toUnits(
        Math.min(
            MAX_TOLERANCE_M,
            Math.max(MIN_TOLERANCE_M, TOLERANCE_WIDTH_RATIO * widthM)
        )
    );
    const getSize = level => cellSize * SQUARES_PER_SIDE ** level;
    const topSquares = cutIntoSquares(
        boundary?.length > 0 ? projectBoundary(boundary, plane) : [],
        getSize(TOP_LEVEL)
    );
    const childrenByParentRings = new Map();
    const excludedRingsByKey = new Map();

    /** A Map from the keys of the squares of `level` to their part of `parentRings`. */
    function getChildren(parentRings, level) {
        if (!childrenByParentRings.has(parentRings)) {
            childrenByParentRings.set(
                parentRings,
                cutIntoSquares(parentRings, getSize(level))
            );
        }
        return childrenByParentRings.get(parentRings);
    }

    function getFieldRings(key, level) {
        if (level === TOP_LEVEL) {
            return topSquares.get(key) ?? NO_RINGS;
        }
        const {left, top} = getSquareBox(key, 1);
        const parentKey = getSquareKey({x: left, y: top}, SQUARES_PER_SIDE);
        const parentRings = getFieldRings(parentKey, level + 1);
        return getChildren(parentRings, level).get(key) ?? NO_RINGS;
    }

    /** The part of a cell that is outside the field or in one of its holes. */
    function getExcludedRings(key) {
        if (!excludedRingsByKey.has(key)) {
            const box = getSquareBox(key, cellSize);
            const fieldRings = simplifyInBox(getFieldRings(key, 0), box, {
                tolerance,
                minThickness: MIN_THICKNESS
            });
            excludedRingsByKey.set(
                key,
                subtractRings([toBoxRing(box)], fieldRings).filter(ring =>
                    isThickerThan(ring, MIN_THICKNESS)
                )
            );
        }
        return excludedRingsByKey.get(key);
    }

    /** The keys of the squares of `level` that hold a part of the field. */
    function listKeys(level) {
        return level === TOP_LEVEL
            ? [...topSquares.keys()]
            : listKeys(level + 1).flatMap(parentKey => [
                  ...getChildren(
                      getFieldRings(parentKey, level + 1),
                      level
                  ).keys()
              ]);
    }

    /** The field's part of a block, without the covered rings of its cells. */
    function getRemainingRings(blockKey, getCell) {
        const fieldRings = getFieldRings(blockKey, BLOCK_LEVEL);
        const coveredRings = listSquareKeys(fieldRings, cellSize).flatMap(
            key => getCell(key).covered
        );
        return subtractRings(fieldRings, coveredRings).filter(ring =>
            isThickerThan(ring, REMAINDER_TOLERANCE_RATIO * tolerance)
        );
    }

    return {
        getExcludedRings: boundary ? getExcludedRings : () => NO_RINGS,
        blockSize: getSize(BLOCK_LEVEL),
        listBlockKeys: () => listKeys(BLOCK_LEVEL),
        getRemainingRings
    };
}
