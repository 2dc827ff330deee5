import {getBoundaryAreaM2} from '../geometry/boundary/measureBoundary';
import {getIsoTime, getPosition, getSegmentName} from './exportSource';
import {buildFieldProperties} from './fieldProperties';
import {roundNumber} from './roundNumber';
import {unwrapBoundary} from './unwrapBoundary';

// Every other number is a total of the whole job, which would multiply in a sum if it were repeated.
const REPEATED_NUMBER_PATTERN =
    /^(width_m|rate|spray_volume|reentry_hours|wind_mph|temp_f)(_\d+)?$/;
// The totals of which each coverage polygon has its own share.
const SHARED_NUMBER_PATTERN =
    /^(area_(m2|ac|ha)|(calculated|used)_total(_\d+)?)$/;
const SHARE_DECIMAL_COUNT = 4;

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

const streamPolygons = (source, polygons) =>
    streamArray(polygons, rings => streamRings(source, rings));

const filterProperties = (properties, isKept) =>
    Object.fromEntries(
        Object.entries(properties).filter(([key, value]) => isKept(key, value))
    );

/** For each polygon, its part of `totals` by area. Rounding the running sum keeps the parts' sum exact. */
function splitTotals(totals, polygons) {
    const runningAreasM2 = [0];
    for (const rings of polygons) {
        runningAreasM2.push(runningAreasM2.at(-1) + getBoundaryAreaM2([rings]));
    }
    const roundShare = value => roundNumber(value, SHARE_DECIMAL_COUNT);
    const getRunningTotal = (total, index) =>
        roundShare((total * runningAreasM2[index]) / runningAreasM2.at(-1));
    return polygons.map((_, index) =>
        Object.fromEntries(
            Object.entries(totals).map(([key, total]) => [
                key,
                roundShare(
                    getRunningTotal(total, index + 1) -
                        getRunningTotal(total, index)
                )
            ])
        )
    );
}

function listAreaFeatures(source) {
    const {properties, polygons, fieldLayers} = source;
    const shares = splitTotals(
        filterProperties(properties, key => SHARED_NUMBER_PATTERN.test(key)),
        polygons
    );
    const repeatedProperties = filterProperties(
        properties,
        (key, value) =>
            typeof value !== 'number' || REPEATED_NUMBER_PATTERN.test(key)
    );
    return [
        ...polygons.map((rings, index) => ({
            kind: 'coverage',
            type: 'Polygon',
            ownProperties: shares[index],
            coordinateChunks: streamRings(source, rings)
        })),
        ...fieldLayers.map(layer => ({
            kind: layer.kind,
            type: 'MultiPolygon',
            ownProperties: {name: layer.name},
            coordinateChunks: streamPolygons(
                source,
                layer.kind === 'boundary'
                    ? unwrapBoundary(layer.polygons)
                    : layer.polygons
            )
        }))
    ].map(({kind, ownProperties, ...geometry}, index) => ({
        ...geometry,
        properties: {
            kind,
            ...(index === 0 ? properties : repeatedProperties),
            ...ownProperties
        }
    }));
}

function* generateJobFeatures(source) {
    yield* listAreaFeatures(source);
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

function* streamCollection(name, features) {
    yield `{"type":"FeatureCollection","name":${JSON.stringify(
        name
    )},"features":`;
    yield* streamArray(features, streamFeature);
    yield '}\n';
}

/** Yields an RFC 7946 FeatureCollection in chunks. `source` comes from `createExportSource`. */
export const streamGeoJson = source =>
    streamCollection(source.properties.name, generateJobFeatures(source));

/** The same for a `source` from `createFieldSource`. */
export const streamFieldsGeoJson = source =>
    streamCollection(
        source.title,
        source.fields.map(field => ({
            type: 'MultiPolygon',
            properties: buildFieldProperties(field),
            coordinateChunks: streamPolygons(
                source,
                unwrapBoundary(field.boundary)
            )
        }))
    );
