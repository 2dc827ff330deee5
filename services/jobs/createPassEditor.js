import {requireJob, reviseJob} from '../../database/jobs';
import {
    convertRowToPass,
    findPassRow,
    listPassRows,
    updatePassRow
} from '../../database/passes';
import {readAllPoints} from '../../database/points';
import {ApplicationError} from '../../utils/ApplicationError';
import {formatIsoTime} from '../../utils/time';

function validateTrimIndex(trimIndex) {
    if (
        trimIndex !== null &&
        !(Number.isInteger(trimIndex) && trimIndex >= 0)
    ) {
        throw new ApplicationError(
            'invalidTrimIndex',
            `trimIndex must be null or an integer from 0, not ${trimIndex}`
        );
    }
}

/** Lists and edits passes. An edit keeps every point and can be undone. */
export function createPassEditor({
    database,
    clock,
    jobQueue,
    passWriter,
    coverage
}) {
    async function requireClosedPass(jobId, passId) {
        const passRow = await findPassRow(database, passId);
        if (passRow?.jobId !== jobId) {
            throw new ApplicationError(
                'passNotFound',
                `Job ${jobId} has no pass ${passId}`
            );
        }
        if (passWriter.isPassOpen(passId)) {
            throw new ApplicationError(
                'passIsRecording',
                `Pass ${passId} is still being recorded`
            );
        }
        return passRow;
    }

    const editPass = (jobId, passId, getChanges, {onProgress} = {}) =>
        jobQueue.enqueue(jobId, async () => {
            const passRow = await requireClosedPass(jobId, passId);
            const changes = getChanges(passRow);
            if (
                Object.keys(changes).every(key => changes[key] === passRow[key])
            ) {
                return;
            }
            const job = await requireJob(database, jobId);
            await coverage.rebuildJob(job, {
                editPass: row =>
                    row.id === passId ? {...row, ...changes} : row,
                async inTransaction(connection) {
                    await updatePassRow(connection, passRow.passKey, changes);
                    await reviseJob(connection, jobId, {
                        updatedAt: formatIsoTime(clock.getTime())
                    });
                },
                onProgress
            });
        });

    return {
        listPasses: async jobId =>
            (await listPassRows(database, jobId)).map(convertRowToPass),

        async readPassPoints(passId) {
            const passRow = await findPassRow(database, passId);
            return passRow ? readAllPoints(database, passRow.passKey) : [];
        },

        excludePass: (jobId, passId, isExcluded, options) =>
            editPass(jobId, passId, () => ({isExcluded}), options),

        /** Stops counting at point `trimIndex`; null undoes the trim. */
        async trimPass(jobId, passId, trimIndex, options) {
            validateTrimIndex(trimIndex);
            await editPass(
                jobId,
                passId,
                ({pointCount}) => ({
                    trimIndex: trimIndex < pointCount ? trimIndex : null
                }),
                options
            );
        }
    };
}
