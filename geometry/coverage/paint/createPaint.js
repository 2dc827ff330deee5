import {decodeRing, encodeRing} from '../../polygons/rings';
import {LAYERS} from '../grid';
import {joinIntoPolygon} from './bridges';
import {createChunks} from './chunks';

const OPEN_BATCH_NAME = 'open';

const getEntryKey = chunkIndex => `paint:${chunkIndex}`;
const hasSameItems = (a, b) =>
    a.length === b.length && a.every((item, index) => item === b[index]);

function countVertices(cell) {
    let count = 0;
    for (const layer of LAYERS) {
        for (const ring of cell[layer]) {
            count += ring.length;
        }
    }
    return count;
}

/**
 * The polygons that a map draws. An inactive chunk is merged once and saved, so that a restored job
 * is drawn without clipping. The cells that the open batch changes are drawn apart from their
 * chunks, so that most points change only those few cells' polygons.
 */
export function createPaint({store, grid, plane}) {
    const mergedLayers = new Map();
    const inactivePolygons = new Map();
    const changedChunkIndexes = new Set();

    /** The polygon of one layer of a chunk, in a list that is empty when the layer is. */
    function toPaintPolygons(name, layer, planeRings) {
        const rings = planeRings.map(plane.unprojectRing);
        rings.forEach(ring => ring.push(ring[0].slice()));
        return rings.length > 0 ? [{id: `${layer}-${name}`, layer, rings}] : [];
    }

    /** Merges one layer of `cells`, unless the last call with this `name` had the same rings. */
    function mergeLayer(name, layer, cells) {
        const cacheKey = `${layer}-${name}`;
        const sources = cells
            .map(cell => cell[layer])
            .filter(rings => rings.length > 0);
        if (
            !mergedLayers.has(cacheKey) ||
            !hasSameItems(mergedLayers.get(cacheKey).sources, sources)
        ) {
            const planeRings = joinIntoPolygon(sources.flat(), grid.cellSize);
            mergedLayers.set(cacheKey, {
                sources,
                planeRings,
                polygons: toPaintPolygons(name, layer, planeRings)
            });
        }
        return mergedLayers.get(cacheKey);
    }

    function mergeChunk(chunkIndex) {
        const cells = chunks.getCellKeys(chunkIndex).map(grid.getCell);
        return LAYERS.map(layer => mergeLayer(chunkIndex, layer, cells));
    }

    /** The merge is deferred: a rebuild returns to a chunk many times before anything reads it. */
    function invalidateChunk(chunkIndex) {
        changedChunkIndexes.add(chunkIndex);
        inactivePolygons.delete(chunkIndex);
        store.scheduleWrite(getEntryKey(chunkIndex), () =>
            mergeChunk(chunkIndex).map(({planeRings}) =>
                planeRings.map(encodeRing)
            )
        );
    }

    const chunks = createChunks({
        store,
        getVertexCount: key => countVertices(grid.getCell(key)),
        onDeactivate: invalidateChunk
    });

    function readRestoredPolygons(chunkIndex) {
        return store
            .readRestored(getEntryKey(chunkIndex))
            .flatMap((encodedRings, layerIndex) =>
                toPaintPolygons(
                    chunkIndex,
                    LAYERS[layerIndex],
                    encodedRings.map(decodeRing)
                )
            );
    }

    function* buildInactivePolygons(chunkIndex) {
        const polygons = changedChunkIndexes.has(chunkIndex)
            ? mergeChunk(chunkIndex).flatMap(layer => layer.polygons)
            : readRestoredPolygons(chunkIndex);
        inactivePolygons.set(chunkIndex, polygons);
        yield;
        return polygons;
    }

    function* mergeCells(name, cells) {
        const polygons = [];
        for (const layer of LAYERS) {
            yield;
            polygons.push(...mergeLayer(name, layer, cells).polygons);
        }
        return polygons;
    }

    /**
     * Returns all polygons, covered first, and yields before each merge. `openCells` are drawn
     * apart from their chunks, as the open batch changes them.
     */
    function* buildPolygons(openCells) {
        const openChunkIndexes = new Set(
            [...openCells.keys()].map(chunks.findChunkIndex)
        );
        const polygons = [];
        for (let index = 0; index < chunks.getChunkCount(); index += 1) {
            if (chunks.isActive(index) || openChunkIndexes.has(index)) {
                const cells = chunks
                    .getCellKeys(index)
                    .filter(key => !openCells.has(key))
                    .map(grid.getCell);
                polygons.push(...(yield* mergeCells(index, cells)));
            } else {
                polygons.push(
                    ...(inactivePolygons.get(index) ??
                        (yield* buildInactivePolygons(index)))
                );
            }
        }
        polygons.push(
            ...(yield* mergeCells(OPEN_BATCH_NAME, [...openCells.values()]))
        );
        return LAYERS.flatMap(layer =>
            polygons.filter(polygon => polygon.layer === layer)
        );
    }

    return {
        buildPolygons,
        registerChangedCells: chunks.registerChangedCells,
        listCellKeys: chunks.listAllCellKeys
    };
}
