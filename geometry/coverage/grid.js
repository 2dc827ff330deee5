import {decodeRing, encodeRing} from '../polygons/rings';
import {toUnits} from './units';

export const LAYERS = ['covered', 'overlap', 'missed'];

const EMPTY_CELL = {covered: [], overlap: [], missed: []};
/** A side proportional to the root of the width gives every width the same pass length in a cell. */
const CELL_SIDE_FACTOR = 10;
const MIN_CELL_SIDE_M = 7;

const getRecordKey = key => `cell:${key}`;
const encodeCell = cell => LAYERS.map(layer => cell[layer].map(encodeRing));

function decodeCell(encodedLayers) {
    const [covered, overlap, missed] = encodedLayers.map(encodedRings =>
        encodedRings.map(decodeRing)
    );
    return {covered, overlap, missed};
}

/**
 * The ground so far, merged in square cells, so that an update touches a bounded number of
 * vertices. A cell is an immutable `{covered, overlap, missed}`, each a list of rings inside it.
 */
export function createGrid({store, widthM}) {
    const cells = new Map();

    function readRestoredCell(key) {
        const encodedCell = store.readRestored(getRecordKey(key));
        return encodedCell ? decodeCell(encodedCell) : EMPTY_CELL;
    }

    function getCell(key) {
        if (!cells.has(key)) {
            cells.set(key, readRestoredCell(key));
        }
        return cells.get(key);
    }

    function setCell(key, cell) {
        cells.set(key, cell);
        store.scheduleWrite(getRecordKey(key), () => encodeCell(cell));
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
