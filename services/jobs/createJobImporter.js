import {deleteCheckpoint} from '../../database/coverage';
import {findJob, insertJob, requireJob, reviseJob} from '../../database/jobs';
import {
    deletePassesOfJob,
    deleteStagedPasses,
    findPassRow,
    insertPassRow,
    updatePassRow
} from '../../database/passes';
import {insertPoints, POINT_PAGE_SIZE} from '../../database/points';
import {ApplicationError} from '../../utils/ApplicationError';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {logError} from '../../utils/logError';
import {yieldToEventLoop} from '../../utils/runSteps';
import {serializeOutline, storeOutline} from '../coverage/outlineStorage';
import {createPointProgress} from '../passes/createPointProgress';
import {addSearchText, normalizeDetails, validateDetails} from './jobDetails';

/**
 * Imports whole jobs. The points are staged in short writes, which leave the
 * database free for a recording; one last transaction makes the job appear.
 */
export function createJobImporter({
    database,
    createId,
    jobQueue,
    jobEvents,
    outlineCache,
    openJobs
}) {
    // With one import at a time, every staged pass belongs to the current one.
    const importQueue = createSerialQueue();

    const discardStagedPasses = () =>
        deleteStagedPasses(database).catch(error =>
            logError('Staged passes were not deleted', error)
        );

    async function checkExistingJob(jobId, shouldReplace) {
        const job = await findJob(database, jobId);
        if (job && !shouldReplace) {
            throw new ApplicationError('jobExists', `Job ${jobId} exists`);
        }
        if (job?.status === 'recording') {
            throw new ApplicationError(
                'jobIsRecording',
                `Job ${jobId} is recording`
            );
        }
        return job;
    }

    async function stagePass({points, ...pass}, reportPoints) {
        const passKey = await insertPassRow(database, {
            ...pass,
            pointCount: points.length
        });
        for (let start = 0; start < points.length; start += POINT_PAGE_SIZE) {
            const page = points.slice(start, start + POINT_PAGE_SIZE);
            await insertPoints(database, passKey, start, page);
            reportPoints(page.length);
            if (page.length === POINT_PAGE_SIZE) {
                await yieldToEventLoop();
            }
        }
        return {passKey, id: pass.id};
    }

    async function writeJob(connection, job, isReplacement) {
        const {revision, ...values} = {
            ...job,
            ...addSearchText(normalizeDetails(job)),
            guidanceLine: job.guidanceLine ?? null,
            status: 'finished'
        };
        if (isReplacement) {
            await deletePassesOfJob(connection, job.id);
            await deleteCheckpoint(connection, job.id);
            await reviseJob(connection, job.id, values);
        } else {
            await insertJob(connection, {...values, revision: 1});
        }
    }

    async function attachPass(connection, jobId, {passKey, id}) {
        // A copy of a job arrives with the pass ids of its original.
        const isIdTaken = (await findPassRow(connection, id)) !== null;
        await updatePassRow(connection, passKey, {
            jobId,
            id: isIdTaken ? createId() : id
        });
    }

    async function writeRecord({job, passes, outline}, options) {
        const existingJob = await checkExistingJob(
            job.id,
            options.shouldReplace
        );
        const reportPoints = createPointProgress(passes, options.onProgress);
        const serializedOutline = await serializeOutline(outline);
        const stagedPasses = [];
        for (const pass of passes) {
            stagedPasses.push(await stagePass(pass, reportPoints));
        }
        return database.runTransaction(async connection => {
            await writeJob(connection, job, existingJob !== null);
            for (const stagedPass of stagedPasses) {
                await attachPass(connection, job.id, stagedPass);
            }
            await outlineCache.invalidateOutline(connection, job.id);
            await storeOutline(connection, job.id, serializedOutline);
            const importedJob = await requireJob(connection, job.id);
            await options.inTransaction?.(connection, importedJob);
            return importedJob;
        });
    }

    async function importRecord(record, options) {
        try {
            const job = await writeRecord(record, options);
            openJobs.closeJob(job.id);
            jobEvents.emit({type: 'saved', jobId: job.id});
            return job;
        } catch (error) {
            await discardStagedPasses();
            throw error;
        }
    }

    return {
        /** @returns {Promise<object>} the imported Job */
        async importJobRecord(record, options = {}) {
            validateDetails(record.job);
            return jobQueue.enqueue(record.job.id, () =>
                importQueue.enqueue(() => importRecord(record, options))
            );
        },

        /** Frees the space of an import that process death interrupted. */
        initialize: () => importQueue.enqueue(discardStagedPasses)
    };
}
