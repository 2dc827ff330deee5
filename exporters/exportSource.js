import {getCountedPoints, splitIntoSegments} from '../utils/passes';
import {summarizeJob} from '../utils/record/summarizeJob';
import {countItems, createBatchSplitter} from './batches';
import {resolveStates} from '../utils/sections';
import {buildJobProperties} from './jobProperties';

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
 * What the track formats write from a job's snapshot: `properties`, `summary`, `polygons`
 * (the coverage), `field` (the job's copy with its boundary, or null), `fieldLayers` (the boundary
 * and the ground outside it, each `{kind, name, polygons}`), `segments` (the counted points between
 * pauses and gaps), `lines` (the segments with more than one point) and the members of `context`.
 * Formats pass points and ring vertices through `splitIntoBatches`, which reports the progress.
 *
 * @param {object} context `flags`, `guidanceLines`, `appVersion` and `onProgress`
 */
export function createExportSource(snapshot, context) {
    const {job, passes, outline} = snapshot;
    const segments = listSegments(passes);
    const polygons = outline.covered;
    const fieldLayers = listFieldLayers(snapshot);
    const totalCount =
        countItems(segments.map(segment => segment.points)) +
        countItems(polygons.flat()) +
        countItems(fieldLayers.flatMap(layer => layer.polygons.flat()));

    return {
        ...context,
        job,
        properties: buildJobProperties(snapshot),
        summary: summarizeJob(job, passes),
        polygons,
        field: job.field && {
            ...job.field,
            customer: job.customer,
            boundary: outline.boundary ?? []
        },
        fieldLayers,
        // The section states of a point that has no `sections`.
        fullStates: resolveStates(job, null),
        segments,
        lines: segments.filter(segment => segment.points.length > 1),
        splitIntoBatches: createBatchSplitter(totalCount, context.onProgress)
    };
}

/**
 * What the formats write from `fields`, each a Field with its `flags` and `guidanceLines`.
 *
 * @param {object} context `title`, `appVersion` and `onProgress`
 */
export const createFieldSource = (fields, context) => ({
    ...context,
    fields,
    splitIntoBatches: createBatchSplitter(
        countItems(fields.flatMap(field => field.boundary.flat())),
        context.onProgress
    )
});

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
