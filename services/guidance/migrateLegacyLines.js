import {v5 as createNameUuid} from 'uuid';

import {findBackups} from '../../database/backups';
import {findDocumentRows} from '../../database/documents';
import {
    listJobsWithLegacyLine,
    saveLineSelection
} from '../../database/guidance';
import {toPosition} from '../../geometry/positions';
import {getBaseName} from './lineNames';

const LEGACY_LINE_NAMESPACE = '6f0c1b52-93a4-4d1e-8f57-2b7e5c0d9a31';

/** Its id follows from A and B, so every device and every copy of the job derives the same line. */
function convertLine({id, fieldId, createdAt, guidanceLine}, hasField) {
    const positions = [guidanceLine.a, guidanceLine.b].map(toPosition);
    const shape = {kind: 'straight', positions, isEdge: false};
    return {
        id: createNameUuid(JSON.stringify(positions), LEGACY_LINE_NAMESPACE),
        fieldId: hasField ? fieldId : null,
        jobId: hasField ? null : id,
        name: getBaseName(shape),
        ...shape,
        createdAt,
        isMigrated: true
    };
}

async function migrateJob({connection, saveDocuments}, job) {
    // A corrupt column reads as null.
    if (job.guidanceLine === null) {
        await saveLineSelection(connection, job.id, {line: null});
        return;
    }
    const fieldRows = await findDocumentRows(connection, [job.fieldId]);
    const line = convertLine(job, fieldRows.length > 0);
    // A backup row means that another device has migrated the line, and perhaps deleted it.
    const knownRows = [
        ...(await findDocumentRows(connection, [line.id])),
        ...(await findBackups(connection, [line.id]))
    ];
    if (knownRows.length === 0) {
        await saveDocuments([{kind: 'guidanceLine', content: line}]);
    }
    const {shiftM} = job.guidanceLine;
    await saveLineSelection(connection, job.id, {line, shiftM});
}

/**
 * Turns the A-B line that an earlier release stored in a job into a saved line
 * that the job has selected. The job is not written, so it stays backed up.
 */
export async function migrateLegacyLines(database, documents) {
    if ((await listJobsWithLegacyLine(database)).length === 0) {
        return;
    }
    await documents.runTransaction(async writer => {
        for (const job of await listJobsWithLegacyLine(writer.connection)) {
            await migrateJob(writer, job);
        }
    });
}
