import {decodeRing, encodeRing} from '../polygons/rings';
import {toUnits} from './units';

export const LAYERS = ['covered', 'overlap', 'missed', 'outside'];

const EMPTY_CELL = {
    covered: [],
    overlap: [],
    missed: [],
    outside: [],
    accuracy: 0
};
/** A side proportional to the root of the width gives every width the same pass length in a cell. */
const CELL_SIDE_FACTOR = 10;
const MIN_CELL_SIDE_M = 14;

const getEntryKey = key => `cell:${key}`;

function mapLayers(cell, convertRing) {
    const convertedCell = {...cell};
    for (const layer of LAYERS) {
        convertedCell[layer] = cell[layer].map(convertRing);
    }
    return convertedCell;
}

/**
 * The ground so far, merged in square cells, so that an update touches a bounded number of
 * vertices. A cell is immutable: a list of rings for each of LAYERS, and the worst `accuracy` of
 * the batches that painted it.
 */
export function createGrid({store, widthM}) {
    const cells = new Map();

    function readRestoredCell(key) {
        const encodedCell = store.readRestored(getEntryKey(key));
        return encodedCell ? mapLayers(encodedCell, decodeRing) : EMPTY_CELL;
    }

    function getCell(key) {
        if (!cells.has(key)) {
            cells.set(key, readRestoredCell(key));
        }
        return cells.get(key);
    }

    function setCell(key, cell) {
        cells.set(key, cell);
        store.scheduleWrite(getEntryKey(key), () =>
            mapLayers(cell, encodeRing)
        );
    }

    /** Returns a `getCell` for the grid with `changedCells` applied, unaffected by later changes. */
    function takeSnapshot(changedCells) {
        const snapshot = new Map([...cells, ...changedCells]);
        return key => snapshot.get(key) ?? readRestoredCell(key);
    }

    const cellSize = toUnits(
        Math.max(
            MIN_CELL_SIDE_M,
            Math.round(CELL_SIDE_FACTOR * Math.sqrt(widthM))
        )
    );
    return {cellSize, getCell, setCell, takeSnapshot};
}
