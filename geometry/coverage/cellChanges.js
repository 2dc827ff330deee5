import {intersectRings, subtractRings, uniteRings} from '../polygons/clipping';
import {splitByProximity} from '../polygons/proximity';
import {getArea, simplifyInBox} from '../polygons/rings';
import {cropRings, getSquareBox} from '../polygons/squares';
import {toUnits} from './units';

/** Simplification keeps the vertices of a cell from growing with every lap over it. */
const SIMPLIFICATIONS = {
    covered: {tolerance: toUnits(0.005), minThickness: toUnits(0.003)},
    overlap: {tolerance: toUnits(0.03), minThickness: toUnits(0.015)},
    missed: {tolerance: toUnits(0.01), minThickness: toUnits(0.01)},
    outside: {tolerance: toUnits(0.005), minThickness: toUnits(0.003)}
};
/** A smaller change of a cell's area is rounding. */
const MIN_AREA_CHANGE = toUnits(0.05) ** 2;
const CROP_MARGIN = toUnits(0.1);

/**
 * Collects changed cells, and the area that each layer gains, without touching the grid. Only the
 * rings near a change are clipped; `direction` is that of the batch.
 */
export function createCellChanges({grid, field, direction}) {
    const changedCells = new Map();
    const addedAreas = {covered: 0, overlap: 0, missed: 0, outside: 0};
    const getCell = key => changedCells.get(key) ?? grid.getCell(key);
    const splitRings = (rings, targetRings, margin = 0) =>
        splitByProximity(rings, targetRings, {direction, margin});

    /** Replaces the rings of a layer that are near `targetRings` with `clipRings(nearRings)`. */
    function updateLayer(key, layer, targetRings, clipRings) {
        const cell = getCell(key);
        const {near, far} = splitRings(cell[layer], targetRings);
        const rings = simplifyInBox(
            clipRings(near),
            getSquareBox(key, grid.cellSize),
            SIMPLIFICATIONS[layer]
        );
        const addedArea = getArea(rings) - getArea(near);
        if (Math.abs(addedArea) >= MIN_AREA_CHANGE) {
            changedCells.set(key, {...cell, [layer]: [...far, ...rings]});
            addedAreas[layer] += addedArea;
        }
    }

    /** Adds `rings` that a clipping operation returned, which need no union among themselves. */
    function addClippedRings(key, layer, rings) {
        if (rings.length > 0) {
            updateLayer(key, layer, rings, near =>
                near.length > 0 ? uniteRings([...near, ...rings]) : rings
            );
        }
    }

    /** Paints a cell's part of a swath, and returns the area of it that is outside the field. */
    function addSwath(key, rings, accuracy) {
        const excludedRings = cropRings(
            splitRings(field.getExcludedRings(key), rings).near,
            rings,
            CROP_MARGIN
        );
        const outsideRings = intersectRings(rings, excludedRings);
        addClippedRings(key, 'outside', outsideRings);
        if (getArea(rings) - getArea(outsideRings) >= MIN_AREA_CHANGE) {
            updateLayer(key, 'covered', rings, near =>
                subtractRings(
                    [...near, ...rings],
                    outsideRings.length > 0 ? excludedRings : []
                )
            );
        }
        const cell = changedCells.get(key);
        if (cell && accuracy > cell.accuracy) {
            changedCells.set(key, {...cell, accuracy});
        }
        return getArea(outsideRings);
    }

    /** Adds the part of `rings` inside `earlierCovered` to the overlap layer. */
    function addOverlap(key, rings, earlierCovered) {
        addClippedRings(
            key,
            'overlap',
            intersectRings(rings, splitRings(earlierCovered, rings).near)
        );
    }

    /** Adds the unpainted part of `rings` that is in the field to the missed layer. */
    function addMissed(key, rings) {
        updateLayer(key, 'missed', rings, near => {
            const candidates = [...near, ...rings];
            return subtractRings(
                candidates,
                splitRings(
                    [...getCell(key).covered, ...field.getExcludedRings(key)],
                    candidates
                ).near
            );
        });
    }

    return {
        changedCells,
        addedAreas,
        getCell,
        addSwath,
        addOverlap,
        addMissed,
        eraseMissed: (key, rings) =>
            updateLayer(key, 'missed', rings, near =>
                subtractRings(near, rings)
            ),
        hasMissedNear: (key, rings, margin) =>
            splitRings(getCell(key).missed, rings, margin).near.length > 0
    };
}
