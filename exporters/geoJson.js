import {getIsoTime, getPosition, getSegmentName} from './exportSource';

/** Yields a JSON array whose content for each item comes from `streamItem`. */
function* streamArray(items, streamItem) {
    let separator = '';
    yield '[';
    for (const item of items) {
        yield separator;
        yield* streamItem(item);
        separator = ',';
    }
    yield ']';
}

const streamPositions = (source, items, toPosition = item => item) =>
    streamArray(source.splitIntoBatches(items), batch => [
        JSON.stringify(batch.map(toPosition)).slice(1, -1)
    ]);

const streamRings = (source, rings) =>
    streamArray(rings, ring => streamPositions(source, ring));

function* streamFeature({properties, type, coordinateChunks}) {
    yield `\n{"type":"Feature","properties":${JSON.stringify(properties)},`;
    yield `"geometry":{"type":"${type}","coordinates":`;
    yield* coordinateChunks;
    yield '}}';
}

function* generateFeatures(source) {
    for (const rings of source.polygons) {
        yield {
            type: 'Polygon',
            properties: {kind: 'coverage', ...source.properties},
            coordinateChunks: streamRings(source, rings)
        };
    }
    for (const {kind, name, polygons} of source.fieldLayers) {
        yield {
            type: 'MultiPolygon',
            properties: {kind, ...source.properties, name},
            coordinateChunks: streamArray(polygons, rings =>
                streamRings(source, rings)
            )
        };
    }
    for (const line of source.lines) {
        const {points} = line;
        yield {
            type: 'LineString',
            properties: {
                kind: 'track',
                name: getSegmentName(line),
                job_id: source.properties.job_id,
                pass: line.passNumber,
                segment: line.segmentNumber,
                started_at: getIsoTime(points[0]),
                ended_at: getIsoTime(points.at(-1))
            },
            coordinateChunks: streamPositions(source, points, getPosition)
        };
    }
}

/** Yields an RFC 7946 FeatureCollection in chunks. `source` comes from `createExportSource`. */
export function* streamGeoJson(source) {
    const name = JSON.stringify(source.properties.name);
    yield `{"type":"FeatureCollection","name":${name},"features":`;
    yield* streamArray(generateFeatures(source), streamFeature);
    yield '}\n';
}
