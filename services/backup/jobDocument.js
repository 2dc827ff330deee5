import {FORMAT_VERSION} from '../../utils/backupRules';
import {upgradePass} from '../../utils/passes';
import {resolveUtcOffsetMinutes} from '../../utils/record/days';
import {summarizeJob} from '../../utils/record/summarizeJob';

const COLUMN_NAMES = ['t', 'lat', 'lon', 'accuracyM', 'speedMps', 'headingDeg'];
const ESTIMATED_DETAILS_BYTES = 2000;
// Uncompressed JSON: a point's columns and its share of the outline.
const ESTIMATED_BYTES_PER_POINT = 100;

export const estimateDocumentBytes = pointCount =>
    ESTIMATED_DETAILS_BYTES + pointCount * ESTIMATED_BYTES_PER_POINT;

function encodePoints(points) {
    const columns = {segmentStarts: []};
    for (const name of COLUMN_NAMES) {
        columns[name] = points.map(point => point[name]);
    }
    points.forEach((point, index) => {
        if (point.startsSegment) {
            columns.segmentStarts.push(index);
        }
    });
    return columns;
}

function decodePoints(columns) {
    const segmentStarts = new Set(columns.segmentStarts);
    return columns.t.map((t, index) => ({
        t,
        lat: columns.lat[index],
        lon: columns.lon[index],
        accuracyM: columns.accuracyM[index],
        speedMps: columns.speedMps[index],
        headingDeg: columns.headingDeg[index],
        startsSegment: segmentStarts.has(index)
    }));
}

const encodeSummary = (summary, clock) => ({
    ...summary,
    reentryUtcOffsetMinutes:
        summary.reentryAt &&
        resolveUtcOffsetMinutes(summary.reentryAt, summary.days.at(-1), clock)
});

/**
 * Converts a JobSnapshot to what the server stores: points as columns, which compress well, and no
 * member that describes only this device's copy.
 */
export function encodeJobDocument({job, passes, outline}, clock) {
    const {revision, status, thumbnailPath, ...portableJob} = job;
    return {
        formatVersion: FORMAT_VERSION,
        job: portableJob,
        passes: passes.map(pass => ({
            ...pass,
            points: encodePoints(pass.points)
        })),
        outline,
        summary: encodeSummary(summarizeJob(job, passes), clock)
    };
}

/** @param {import('../../api/createApiClient').Schemas['JobDownload']} document */
export const decodeJobDocument = ({job, passes, outline}) => ({
    job,
    passes: passes.map(pass => ({
        ...upgradePass(pass),
        points: decodePoints(pass.points)
    })),
    outline
});
