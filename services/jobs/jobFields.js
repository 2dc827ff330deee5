import {CHILD_KINDS, listDocumentContents} from '../../database/documents';
import {samplePointsWithoutField} from '../../database/jobBoundaries';
import {listJobsById} from '../../database/jobLists';
import {isInsideBoundary} from '../../geometry/boundary/measureBoundary';
import {getBounds} from '../../geometry/measure';
import {FIELD_COPY_MEMBERS, pickMembers} from '../../utils/entities';
import {containsIndex} from '../../utils/indexRanges';
import {runSteps} from '../../utils/runSteps';

const MINIMUM_INSIDE_SHARE = 0.5;

/** What a job stores of a Field, or of null for none. */
export const copyField = field => ({
    fieldId: field?.id ?? null,
    field: field && pickMembers(field, FIELD_COPY_MEMBERS),
    boundary: field?.boundary ?? null
});

function* countPointsInside(samples, boundary) {
    const pointCountByJobId = new Map();
    for (const sample of samples) {
        const {jobId, pointIndex, pointCount, removedRanges} = sample;
        if (
            !containsIndex(removedRanges, pointIndex) &&
            isInsideBoundary(boundary, sample)
        ) {
            pointCountByJobId.set(
                jobId,
                (pointCountByJobId.get(jobId) ?? 0) + pointCount
            );
        }
        yield;
    }
    return pointCountByJobId;
}

/** Lists the jobs without a field that have at least half of their points in `field`. */
export async function listJobsInside(database, {boundary}) {
    const samples = await samplePointsWithoutField(
        database,
        getBounds(boundary)
    );
    const insideCounts = await runSteps(countPointsInside(samples, boundary));
    const jobs = await listJobsById(database, [...insideCounts.keys()]);
    return jobs.filter(
        job => insideCounts.get(job.id) >= MINIMUM_INSIDE_SHARE * job.pointCount
    );
}

/**
 * Gives `field` the flags and guidance lines of `job`, and the flags that were
 * dropped in `field` while the job named another by mistake.
 */
export async function moveDocumentsToField(writer, job, field) {
    async function listChildren(kind, parentId) {
        const rows = await listDocumentContents(writer.connection, {
            kind,
            parentId
        });
        return rows.map(row => JSON.parse(row.content));
    }
    const items = [];
    const addItem = (kind, content) =>
        items.push({
            kind,
            content: {...content, fieldId: field.id, jobId: null}
        });

    for (const kind of CHILD_KINDS) {
        (await listChildren(kind, job.id)).forEach(content =>
            addItem(kind, content)
        );
    }
    if (job.fieldId && job.fieldId !== field.id) {
        (await listChildren('flag', job.fieldId))
            .filter(
                flag =>
                    flag.createdAt >= job.createdAt &&
                    isInsideBoundary(field.boundary, flag) &&
                    !isInsideBoundary(job.boundary ?? [], flag)
            )
            .forEach(flag => addItem('flag', flag));
    }
    if (items.length > 0) {
        await writer.saveDocuments(items);
    }
}
