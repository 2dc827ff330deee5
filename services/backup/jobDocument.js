import isEqual from 'fast-deep-equal';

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

/** The ranges of consecutive points that have the same sections off. */
function listSectionRuns(points) {
    const runs = [];
    points.forEach(({sections}, index) => {
        if (!sections) {
            return;
        }
        if (isEqual(sections, points[index - 1]?.sections)) {
            runs.at(-1).endIndex += 1;
        } else {
            runs.push({startIndex: index, endIndex: index + 1, ...sections});
        }
    });
    return runs;
}

function encodePoints(points) {
    const sectionRuns = listSectionRuns(points);
    const columns = {
        segmentStarts: [],
        ...(sectionRuns.length > 0 && {sectionRuns})
    };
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
    const points = columns.t.map((t, index) => ({
        t,
        lat: columns.lat[index],
        lon: columns.lon[index],
        accuracyM: columns.accuracyM[index],
        speedMps: columns.speedMps[index],
        headingDeg: columns.headingDeg[index],
        startsSegment: segmentStarts.has(index)
    }));
    for (const {startIndex, endIndex, ...sections} of columns.sectionRuns ??
        []) {
        for (let index = startIndex; index < endIndex; index += 1) {
            points[index].sections = sections;
        }
    }
    return points;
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
