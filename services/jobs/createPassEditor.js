import isEqual from 'fast-deep-equal';

import {requireJob, reviseJob} from '../../database/jobs';
import {
    convertRowToPass,
    findPassRow,
    listPassRows,
    updatePassRow
} from '../../database/passes';
import {readAllPoints} from '../../database/points';
import {ApplicationError} from '../../utils/ApplicationError';
import {addRanges, clipRanges, subtractRanges} from '../../utils/indexRanges';
import {formatIsoTime} from '../../utils/time';

function validateRange({startIndex, endIndex}) {
    if (
        ![startIndex, endIndex].every(Number.isInteger) ||
        startIndex < 0 ||
        endIndex <= startIndex
    ) {
        throw new ApplicationError(
            'invalidRange',
            `Expected integers with 0 <= startIndex < endIndex, not ${startIndex} and ${endIndex}`
        );
    }
}

const isChange = (passRow, changes) =>
    !isEqual({...passRow, ...changes}, passRow);

/** Lists and edits passes. An edit keeps every point and can be undone. */
export function createPassEditor({
    database,
    clock,
    jobQueue,
    passWriter,
    coverage
}) {
    async function requirePassRow(jobId, passId) {
        const passRow = await findPassRow(database, passId);
        if (passRow?.jobId !== jobId) {
            throw new ApplicationError(
                'passNotFound',
                `Job ${jobId} has no pass ${passId}`
            );
        }
        return passRow;
    }

    /** Applies `getChanges(passRow)` to each of `passIds`, as one revision. */
    const editPasses = (jobId, passIds, getChanges, {onProgress} = {}) =>
        jobQueue.enqueue(jobId, async () => {
            const changesByPassKey = new Map();
            for (const passId of new Set(passIds)) {
                const passRow = await requirePassRow(jobId, passId);
                const changes = getChanges(passRow);
                if (isChange(passRow, changes)) {
                    changesByPassKey.set(passRow.passKey, changes);
                }
            }
            if (changesByPassKey.size === 0) {
                return;
            }
            const job = await requireJob(database, jobId);
            await coverage.rebuildJob(job, {
                editPass: row => ({
                    ...row,
                    ...changesByPassKey.get(row.passKey)
                }),
                async inTransaction(connection) {
                    for (const [passKey, changes] of changesByPassKey) {
                        await updatePassRow(connection, passKey, changes);
                    }
                    await reviseJob(connection, jobId, {
                        updatedAt: formatIsoTime(clock.getTime())
                    });
                },
                onProgress
            });
        });

    function getExclusionChanges({id}, isExcluded) {
        if (passWriter.isPassOpen(id)) {
            throw new ApplicationError(
                'passIsRecording',
                `Pass ${id} is still being recorded`
            );
        }
        return {isExcluded};
    }

    /** A command that takes `passRanges`, a list of `{passId, range}`. */
    const createRangeCommand =
        combineRanges => async (jobId, passRanges, options) => {
            passRanges.forEach(({range}) => validateRange(range));
            const getChanges = ({id, removedRanges, pointCount}) => ({
                removedRanges: clipRanges(
                    combineRanges(
                        removedRanges,
                        passRanges
                            .filter(({passId}) => passId === id)
                            .map(({range}) => range)
                    ),
                    // The stored count of the open pass lags behind its points.
                    {
                        startIndex: 0,
                        endIndex: passWriter.isPassOpen(id)
                            ? Infinity
                            : pointCount
                    }
                )
            });
            await editPasses(
                jobId,
                passRanges.map(({passId}) => passId),
                getChanges,
                options
            );
        };

    return {
        listPasses: async jobId =>
            (await listPassRows(database, jobId)).map(convertRowToPass),

        async readPassPoints(passId) {
            const passRow = await findPassRow(database, passId);
            return passRow ? readAllPoints(database, passRow.passKey) : [];
        },

        excludePass: (jobId, passId, isExcluded, options) =>
            editPasses(
                jobId,
                [passId],
                passRow => getExclusionChanges(passRow, isExcluded),
                options
            ),

        removeRanges: createRangeCommand(addRanges),
        restoreRanges: createRangeCommand(subtractRanges)
    };
}
