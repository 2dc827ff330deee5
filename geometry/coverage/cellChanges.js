import {subtractRings, uniteRings} from '../polygons/clipping';
import {getArea, simplifyInBox} from '../polygons/rings';
import {getSquareBox} from '../polygons/squares';
import {toUnits} from './units';

/** Simplification keeps the vertices of a cell from growing with every lap over it. */
const SIMPLIFICATIONS = {
    covered: {tolerance: toUnits(0.005), minThickness: toUnits(0.003)},
    overlap: {tolerance: toUnits(0.03), minThickness: toUnits(0.015)},
    missed: {tolerance: toUnits(0.01), minThickness: toUnits(0.01)}
};
/** A smaller change of a cell's area is rounding. */
const MIN_AREA_CHANGE = toUnits(0.05) ** 2;

/** Collects changed cells, and the area that each layer gains, without touching the grid. */
export function createCellChanges(grid) {
    const changedCells = new Map();
    const addedAreas = {covered: 0, overlap: 0, missed: 0};
    const getCell = key => changedCells.get(key) ?? grid.getCell(key);

    function setLayer(key, layer, rings) {
        const cell = getCell(key);
        const simplifiedRings = simplifyInBox(
            rings,
            getSquareBox(key, grid.cellSize),
            SIMPLIFICATIONS[layer]
        );
        const addedArea = getArea(simplifiedRings) - getArea(cell[layer]);
        if (Math.abs(addedArea) >= MIN_AREA_CHANGE) {
            changedCells.set(key, {...cell, [layer]: simplifiedRings});
            addedAreas[layer] += addedArea;
        }
    }

    function addRings(key, layer, rings) {
        if (rings.length > 0) {
            setLayer(
                key,
                layer,
                uniteRings([...getCell(key)[layer], ...rings])
            );
        }
    }

    /** Adds the unpainted part of `rings` to the missed layer. */
    function addMissed(key, rings) {
        const {covered, missed} = getCell(key);
        setLayer(key, 'missed', subtractRings([...missed, ...rings], covered));
    }

    function eraseMissed(key, rings) {
        setLayer(key, 'missed', subtractRings(getCell(key).missed, rings));
    }

    return {
        changedCells,
        addedAreas,
        getCell,
        addRings,
        addMissed,
        eraseMissed
    };
}
