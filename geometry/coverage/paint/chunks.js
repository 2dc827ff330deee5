const RECORD_KEY = 'chunks';
const MIN_CHUNK_CELL_COUNT = 6;
/** With a polygon a layer in each chunk, 30,000 points are drawn with at most 375 polygons. */
const POINTS_PER_CHUNK = 250;
const INITIAL_CHUNK_ALLOWANCE = 4;
const MAX_ACTIVE_CHUNK_COUNT = 4;

const getRecordKey = chunkIndex => `chunk:${chunkIndex}`;

/**
 * Groups cells, in the order in which they are first painted, into chunks that are drawn as one.
 * The few most recently changed chunks are active; `onDeactivate` reports one that no longer is.
 */
export function createChunks({store, onDeactivate}) {
    const {chunkCount = 0, activeIndexes = []} =
        store.readRestored(RECORD_KEY) ?? {};
    const cellKeysByChunk = Array.from({length: chunkCount}, (_, index) =>
        store.readRestored(getRecordKey(index))
    );
    const chunkIndexesByCell = new Map();
    const activeChunkIndexes = new Set(activeIndexes);
    cellKeysByChunk.forEach((keys, index) =>
        keys.forEach(key => chunkIndexesByCell.set(key, index))
    );

    function addCell(key, pointCount) {
        const isLastChunkFull =
            (cellKeysByChunk[cellKeysByChunk.length - 1]?.length ?? Infinity) >=
            MIN_CHUNK_CELL_COUNT;
        if (
            isLastChunkFull &&
            cellKeysByChunk.length <
                INITIAL_CHUNK_ALLOWANCE + pointCount / POINTS_PER_CHUNK
        ) {
            cellKeysByChunk.push([]);
        }
        const chunkIndex = cellKeysByChunk.length - 1;
        cellKeysByChunk[chunkIndex].push(key);
        chunkIndexesByCell.set(key, chunkIndex);
        store.scheduleWrite(
            getRecordKey(chunkIndex),
            () => cellKeysByChunk[chunkIndex]
        );
        return chunkIndex;
    }

    function registerChangedCells(keys, pointCount) {
        for (const key of keys) {
            const chunkIndex =
                chunkIndexesByCell.get(key) ?? addCell(key, pointCount);
            activeChunkIndexes.delete(chunkIndex);
            activeChunkIndexes.add(chunkIndex);
        }
        for (const chunkIndex of [...activeChunkIndexes].slice(
            0,
            -MAX_ACTIVE_CHUNK_COUNT
        )) {
            onDeactivate(chunkIndex);
            activeChunkIndexes.delete(chunkIndex);
        }
        store.scheduleWrite(RECORD_KEY, () => ({
            chunkCount: cellKeysByChunk.length,
            activeIndexes: [...activeChunkIndexes]
        }));
    }

    return {
        registerChangedCells,
        getChunkCount: () => cellKeysByChunk.length,
        getCellKeys: chunkIndex => cellKeysByChunk[chunkIndex],
        listAllCellKeys: () => [...chunkIndexesByCell.keys()],
        findChunkIndex: key => chunkIndexesByCell.get(key),
        isActive: chunkIndex => activeChunkIndexes.has(chunkIndex)
    };
}
