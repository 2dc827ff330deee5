import {decodeRing, encodeRing} from '../../polygons/rings';
import {toCoordinates, toDegreeRing} from '../degreeRings';
import {LAYERS} from '../grid';
import {joinIntoPolygons} from './bridges';
import {createChunks} from './chunks';

/** About a millimeter, which keeps the sides of a bridge apart. */
const DEGREE_SCALE = 1e8;
const OPEN_BATCH_NAME = 'open';

const getRecordKey = chunkIndex => `paint:${chunkIndex}`;
const hasSameItems = (a, b) =>
    a.length === b.length && a.every((item, index) => item === b[index]);

function toPaintPolygons(name, layer, degreePolygons) {
    return degreePolygons.map((rings, index) => ({
        id: `${layer}-${name}-${index}`,
        layer,
        rings: rings.map(ring => toCoordinates(ring, DEGREE_SCALE))
    }));
}

/**
 * The polygons that a map draws. An inactive chunk is merged once and saved, so that a restored job
 * is drawn without clipping. The cells that the open batch changes are drawn apart from their
 * chunks, so that most points change only those few cells' polygons.
 */
export function createPaint({store, grid, plane}) {
    const mergedLayers = new Map();
    const inactivePolygons = new Map();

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
            const degreePolygons = joinIntoPolygons(
                sources.flat(),
                grid.cellSize
            ).map(rings =>
                rings.map(ring => toDegreeRing(ring, plane, DEGREE_SCALE))
            );
            mergedLayers.set(cacheKey, {
                sources,
                encodedPolygons: degreePolygons.map(rings =>
                    rings.map(encodeRing)
                ),
                polygons: toPaintPolygons(name, layer, degreePolygons)
            });
        }
        return mergedLayers.get(cacheKey);
    }

    function saveChunk(chunkIndex) {
        const cells = chunks.getCellKeys(chunkIndex).map(grid.getCell);
        const layers = LAYERS.map(layer =>
            mergeLayer(chunkIndex, layer, cells)
        );
        inactivePolygons.set(
            chunkIndex,
            layers.flatMap(({polygons}) => polygons)
        );
        store.scheduleWrite(getRecordKey(chunkIndex), () =>
            layers.map(({encodedPolygons}) => encodedPolygons)
        );
    }

    const chunks = createChunks({store, onDeactivate: saveChunk});

    function getInactivePolygons(chunkIndex) {
        if (!inactivePolygons.has(chunkIndex)) {
            const polygons = store
                .readRestored(getRecordKey(chunkIndex))
                .flatMap((encodedPolygons, layerIndex) =>
                    toPaintPolygons(
                        chunkIndex,
                        LAYERS[layerIndex],
                        encodedPolygons.map(rings => rings.map(decodeRing))
                    )
                );
            inactivePolygons.set(chunkIndex, polygons);
        }
        return inactivePolygons.get(chunkIndex);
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
     * Returns all polygons, covered first, and yields before each merge. `openCells` are the cells
     * as the open batch changes them.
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
                polygons.push(...getInactivePolygons(index));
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
