import {requireJob, reviseJob, saveSectionStates} from '../../database/jobs';
import {
    deletePassIfEmpty,
    insertPassRow,
    listPassRows
} from '../../database/passes';
import {ApplicationError} from '../../utils/ApplicationError';
import {LIMITS} from '../../utils/limits';
import {formatIsoTime} from '../../utils/time';

/** @returns {number} how many more points the job can take */
function checkCapacity(passRows) {
    const pointCount = passRows.reduce((sum, row) => sum + row.pointCount, 0);
    if (pointCount >= LIMITS.pointCount) {
        throw new ApplicationError(
            'pointLimitReached',
            `The job has ${pointCount} points`
        );
    }
    if (passRows.length >= LIMITS.passCount) {
        throw new ApplicationError(
            'passLimitReached',
            `The job has ${passRows.length} passes`
        );
    }
    return LIMITS.pointCount - pointCount;
}

/** The totals of a pass would replace the area that the user entered. */
function assertNotEntered({id, enteredWork}) {
    if (enteredWork) {
        throw new ApplicationError('jobIsEntered', `Job ${id} has enteredWork`);
    }
}

/** Writes the status changes of a job, each as one transaction. */
export function createStatusWriter({
    database,
    clock,
    createId,
    coverage,
    jobEvents
}) {
    async function writeStatus(connection, jobId, status) {
        const updatedAt = formatIsoTime(clock.getTime());
        const finishedAt = status === 'finished' ? updatedAt : null;
        await reviseJob(connection, jobId, {status, updatedAt, finishedAt});
        if (status === 'finished') {
            await saveSectionStates(connection, jobId, null);
        }
    }

    const emitStatusEvent = (jobId, status) =>
        jobEvents.emit({
            type: status === 'finished' ? 'finished' : 'saved',
            jobId
        });

    async function insertNextPass(connection, jobId, previousPassRow) {
        // The first and last points replace these times.
        const startedAt = formatIsoTime(clock.getTime());
        const passRow = {
            id: createId(),
            jobId,
            index: previousPassRow ? previousPassRow.index + 1 : 0,
            startedAt,
            endedAt: startedAt,
            utcOffsetMinutes: clock.getUtcOffsetMinutes(),
            isExcluded: false,
            removedRanges: []
        };
        return {...passRow, passKey: await insertPassRow(connection, passRow)};
    }

    /** Moves the job to recording and adds its next pass. */
    async function openPass(jobId) {
        const result = await database.runTransaction(async connection => {
            assertNotEntered(await requireJob(connection, jobId));
            const passRows = await listPassRows(connection, jobId);
            const pointCapacity = checkCapacity(passRows);
            await writeStatus(connection, jobId, 'recording');
            await coverage.invalidateOutline(connection, jobId);
            const lastRow = passRows[passRows.length - 1];
            const passRow = await insertNextPass(connection, jobId, lastRow);
            return {passRow, pointCapacity};
        });
        emitStatusEvent(jobId, 'recording');
        return result;
    }

    /** Saves the final totals and moves the job to 'paused' or 'finished'. */
    async function closePass({jobId, passKey}, liveCoverage, status) {
        await liveCoverage.saveCheckpoint(async connection => {
            await deletePassIfEmpty(connection, passKey);
            await writeStatus(connection, jobId, status);
        });
        emitStatusEvent(jobId, status);
    }

    /** Finishes a paused job; a finished one stays as it is. */
    async function finishPausedJob(jobId) {
        const {status} = await requireJob(database, jobId);
        if (status === 'draft') {
            throw new ApplicationError(
                'jobNotStarted',
                `Job ${jobId} is a draft`
            );
        }
        if (status !== 'finished') {
            await database.runTransaction(connection =>
                writeStatus(connection, jobId, 'finished')
            );
            emitStatusEvent(jobId, 'finished');
        }
    }

    return {openPass, closePass, finishPausedJob};
}
