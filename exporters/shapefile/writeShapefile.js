import {countItems, createBatchSplitter} from '../batches';
import {streamZip} from '../zip';
import {encodeShape, streamShapeIndex, streamShapes} from './shapes';
import {encodeRow, streamTable} from './table';

const WGS_84_WKT =
    'GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]]';
const BATCH_BYTE_COUNT = 64 * 1024;

/**
 * A feature for `streamShapefileZip`. It keeps no reference to `geometry`.
 *
 * @param {object} geometry a GeoJSON Point, LineString or MultiPolygon
 * @param {object} properties text, numbers and nulls, under keys of at most 10 characters
 */
export const encodeFeature = (geometry, properties) => ({
    shape: encodeShape(geometry),
    row: encodeRow(properties)
});

function listLayerFiles({name, type, features}, splitBytes) {
    const shapes = features.map(feature => feature.shape);
    return Object.entries({
        shp: streamShapes(type, shapes, splitBytes),
        shx: streamShapeIndex(type, shapes),
        dbf: streamTable(features.map(feature => feature.row)),
        prj: [WGS_84_WKT],
        cpg: ['UTF-8']
    }).map(([extension, chunks]) => ({path: `${name}.${extension}`, chunks}));
}

/**
 * Yields, in byte blocks, a ZIP with a WGS 84 shapefile for each of `layers` that has a feature.
 * A layer is `{name, type, features}`, where `type` is that of its features' geometries.
 */
export function streamShapefileZip(layers, onProgress) {
    const byteCount = countItems(
        layers.flatMap(({features}) => features.map(({shape}) => shape.bytes))
    );
    const splitBytes = createBatchSplitter(
        byteCount,
        onProgress,
        BATCH_BYTE_COUNT
    );
    return streamZip(
        layers
            .filter(layer => layer.features.length > 0)
            .flatMap(layer => listLayerFiles(layer, splitBytes))
    );
}
