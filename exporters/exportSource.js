import {getCountedPoints, splitIntoSegments} from '../utils/passes';
import {buildJobProperties} from './jobProperties';

const BATCH_SIZE = 500;

const countItems = lists => lists.reduce((sum, list) => sum + list.length, 0);

const listSegments = passes =>
    passes.flatMap((pass, passIndex) =>
        splitIntoSegments(getCountedPoints(pass)).map((points, index) => ({
            passNumber: passIndex + 1,
            segmentNumber: index + 1,
            points
        }))
    );

function listFieldLayers({job, outline: {boundary = [], outside = []}}) {
    return [
        {kind: 'boundary', name: job.field?.name, polygons: boundary},
        {kind: 'outside', name: 'Outside the field', polygons: outside}
    ].filter(layer => layer.polygons.length > 0);
}

/**
 * What the track formats write from a job record: `properties`, `polygons`
 * (the coverage), `fieldLayers` (the boundary and the ground outside it, each
 * `{kind, name, polygons}`), `segments` (the counted points between pauses and gaps) and
 * `lines` (the segments with more than one point). Formats pass points and
 * ring vertices through `splitIntoBatches`, which reports the progress.
 */
export function createExportSource(record, onProgress) {
    const segments = listSegments(record.passes);
    const polygons = record.outline.covered;
    const fieldLayers = listFieldLayers(record);
    const totalCount =
        countItems(segments.map(segment => segment.points)) +
        countItems(polygons.flat()) +
        countItems(fieldLayers.flatMap(layer => layer.polygons.flat()));
    let completedCount = 0;

    function* splitIntoBatches(items) {
        for (let start = 0; start < items.length; start += BATCH_SIZE) {
            const batch = items.slice(start, start + BATCH_SIZE);
            yield batch;
            completedCount += batch.length;
            onProgress(completedCount / totalCount);
        }
    }

    return {
        properties: buildJobProperties(record),
        polygons,
        fieldLayers,
        segments,
        lines: segments.filter(segment => segment.points.length > 1),
        splitIntoBatches
    };
}

/** Yields the text of points or vertices, one chunk for each batch. */
export function* streamItems(source, items, formatItem) {
    for (const batch of source.splitIntoBatches(items)) {
        yield batch.map(formatItem).join('');
    }
}

export const getPosition = ({lon, lat}) => [lon, lat];

export const getIsoTime = point => new Date(point.t).toISOString();

export const getSegmentName = ({passNumber, segmentNumber}) =>
    segmentNumber === 1
        ? `Pass ${passNumber}`
        : `Pass ${passNumber}, part ${segmentNumber}`;
