import {sumNumbers} from '../../../utils/sumNumbers';
import {getSquareBox} from '../../polygons/squares';

const ENTRY_KEY = 'chunks';
/** A chunk is merged again whenever the implement enters one of its cells, within a frame. */
const TARGET_VERTEX_COUNT = 300;
/** A chunk is a polygon a layer, and 30,000 points are drawn with at most 390 polygons. */
const POINTS_PER_POLYGON = 88;
const INITIAL_POLYGON_ALLOWANCE = 40;
const MAX_ACTIVE_CHUNK_COUNT = 4;

const getEntryKey = chunkIndex => `chunk:${chunkIndex}`;
const getRange = values => Math.max(...values) - Math.min(...values);

/** Sorts cell keys along the longer side of their bounding box. */
function sortAlongLongerSide(keys) {
    const cells = keys.map(key => ({key, ...getSquareBox(key, 1)}));
    const side =
        getRange(cells.map(({left}) => left)) >
        getRange(cells.map(({top}) => top))
            ? 'left'
            : 'top';
    return cells.sort((a, b) => a[side] - b[side]).map(({key}) => key);
}

/**
 * Groups cells into chunks that are drawn as one. A new cell joins the chunk that changed last, and
 * a chunk that has grown is split. The few most recently changed chunks are active; `onDeactivate`
 * reports one that no longer is.
 */
export function createChunks({store, getVertexCount, onDeactivate}) {
    const {chunkCount = 0, activeIndexes = []} =
        store.readRestored(ENTRY_KEY) ?? {};
    const cellKeysByChunk = Array.from({length: chunkCount}, (_, index) =>
        store.readRestored(getEntryKey(index))
    );
    const chunkIndexesByCell = new Map();
    const activeChunkIndexes = new Set(activeIndexes);
    cellKeysByChunk.forEach((keys, index) =>
        keys.forEach(key => chunkIndexesByCell.set(key, index))
    );

    function activateChunk(chunkIndex) {
        activeChunkIndexes.delete(chunkIndex);
        activeChunkIndexes.add(chunkIndex);
    }

    function addCells(chunkIndex, keys) {
        cellKeysByChunk[chunkIndex] ??= [];
        cellKeysByChunk[chunkIndex].push(...keys);
        keys.forEach(key => chunkIndexesByCell.set(key, chunkIndex));
        activateChunk(chunkIndex);
        store.scheduleWrite(
            getEntryKey(chunkIndex),
            () => cellKeysByChunk[chunkIndex]
        );
    }

    function splitLargestActiveChunk() {
        const [largest] = [...activeChunkIndexes]
            .filter(index => cellKeysByChunk[index].length > 1)
            .map(index => ({
                index,
                vertexCount: sumNumbers(
                    cellKeysByChunk[index].map(getVertexCount)
                )
            }))
            .sort((a, b) => b.vertexCount - a.vertexCount);
        if (largest?.vertexCount > TARGET_VERTEX_COUNT) {
            const keys = sortAlongLongerSide(
                cellKeysByChunk[largest.index].splice(0)
            );
            const middleIndex = Math.floor(keys.length / 2);
            addCells(largest.index, keys.slice(0, middleIndex));
            addCells(cellKeysByChunk.length, keys.slice(middleIndex));
        }
    }

    function registerChangedCells(keys, {pointCount, layerCount}) {
        if (
            cellKeysByChunk.length * layerCount <
            INITIAL_POLYGON_ALLOWANCE + pointCount / POINTS_PER_POLYGON
        ) {
            splitLargestActiveChunk();
        }
        keys.filter(key => chunkIndexesByCell.has(key)).forEach(key =>
            activateChunk(chunkIndexesByCell.get(key))
        );
        const newKeys = keys.filter(key => !chunkIndexesByCell.has(key));
        if (newKeys.length > 0) {
            addCells([...activeChunkIndexes].pop() ?? 0, newKeys);
        }
        for (const chunkIndex of [...activeChunkIndexes].slice(
            0,
            -MAX_ACTIVE_CHUNK_COUNT
        )) {
            onDeactivate(chunkIndex);
            activeChunkIndexes.delete(chunkIndex);
        }
        store.scheduleWrite(ENTRY_KEY, () => ({
            chunkCount: cellKeysByChunk.length,
            activeIndexes: [...activeChunkIndexes]
        }));
    }

    return {
        registerChangedCells,
        getChunkCount: () => cellKeysByChunk.length,
        getCellKeys: chunkIndex => cellKeysByChunk[chunkIndex],
        listAllCellKeys: () => cellKeysByChunk.flat(),
        findChunkIndex: key => chunkIndexesByCell.get(key),
        isActive: chunkIndex => activeChunkIndexes.has(chunkIndex)
    };
}
