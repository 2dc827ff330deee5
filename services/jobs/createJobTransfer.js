import {attachGuidance, importGuidance} from '../../database/guidance';
import {readJobBoundary, writeJobBoundary} from '../../database/jobBoundaries';
import {updateWorkDates} from '../../database/jobLists';
import {findJob, insertJob, requireJob, reviseJob} from '../../database/jobs';
import {
    convertRowToPass,
    deletePassesOfJob,
    deleteStagedPasses,
    findPassRow,
    insertPassRow,
    listPassRows,
    updatePassRow
} from '../../database/passes';
import {
    insertPoints,
    POINT_PAGE_SIZE,
    readAllPoints
} from '../../database/points';
import {ApplicationError} from '../../utils/ApplicationError';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {JOB_STATE_MEMBERS, pickMembers} from '../../utils/entities';
import {clipRanges} from '../../utils/indexRanges';
import {logError} from '../../utils/logError';
import {createPointProgress, getCountedPoints} from '../../utils/passes';
import {scaleProgress, yieldToEventLoop} from '../../utils/runSteps';
import {addSearchText, normalizeDetails, validateDetails} from './jobDetails';

const OUTLINE_PROGRESS_SHARE = 0.3;
const EMPTY_OUTLINE = {covered: [], overlap: [], missed: []};

// The counts follow the points that were read: a corrupt row is missing from
// them, and a pass that is recording has points newer than its stored count.
const attachPoints = (passRow, points) => ({
    ...convertRowToPass(passRow),
    removedRanges: clipRanges(passRow.removedRanges, {
        startIndex: 0,
        endIndex: points.length
    }),
    pointCount: points.length,
    points
});

const countPoints = passes =>
    passes.reduce((sum, pass) => sum + getCountedPoints(pass).length, 0);

/**
 * Reads and imports whole jobs as snapshots, for export and backup, without
 * delaying a recording. An import stages the points in short writes, and one
 * last transaction makes the job appear.
 */
export function createJobTransfer({
    database,
    createId,
    jobQueue,
    jobEvents,
    coverage
}) {
    // With one import at a time, every staged pass belongs to the current one.
    const importQueue = createSerialQueue();

    async function readPasses(jobId, onProgress) {
        const passRows = await listPassRows(database, jobId);
        const reportPoints = createPointProgress(passRows, onProgress);
        const passes = [];
        for (const passRow of passRows) {
            const points = await readAllPoints(
                database,
                passRow.passKey,
                reportPoints
            );
            passes.push(attachPoints(passRow, points));
        }
        return passes;
    }

    async function readEmptyOutline(jobId) {
        const boundary = await readJobBoundary(database, jobId);
        return boundary ? {...EMPTY_OUTLINE, boundary} : EMPTY_OUTLINE;
    }

    const readJobWithGuidance = async jobId =>
        attachGuidance(database, await requireJob(database, jobId));

    /** Reads again if the job changes meanwhile, so the snapshot is one revision. */
    async function readJobSnapshot(jobId, {onProgress} = {}) {
        for (;;) {
            const {revision, hasCoverageFailed} = await requireJob(
                database,
                jobId
            );
            // The points of a job without areas must still reach a backup.
            const outline = hasCoverageFailed
                ? await readEmptyOutline(jobId)
                : await coverage.getOutline(jobId, {
                      onProgress: scaleProgress(
                          onProgress,
                          0,
                          OUTLINE_PROGRESS_SHARE
                      )
                  });
            const passes = await readPasses(
                jobId,
                scaleProgress(onProgress, OUTLINE_PROGRESS_SHARE, 1)
            );
            const job = await readJobWithGuidance(jobId);
            if (job.revision === revision) {
                const pointCount = countPoints(passes);
                return {job: {...job, pointCount}, passes, outline};
            }
        }
    }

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
            ...pickMembers(job, JOB_STATE_MEMBERS),
            ...addSearchText({
                ...normalizeDetails(job),
                field: job.field ?? null
            }),
            status: 'finished'
        };
        if (isReplacement) {
            await deletePassesOfJob(connection, job.id);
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

    async function writeSnapshot({job, passes, outline}, options) {
        const existingJob = await checkExistingJob(
            job.id,
            options.shouldReplace
        );
        const reportPoints = createPointProgress(passes, options.onProgress);
        const replaceCaches = await coverage.prepareImport(job, outline);
        const stagedPasses = [];
        for (const pass of passes) {
            stagedPasses.push(await stagePass(pass, reportPoints));
        }
        return database.runTransaction(async connection => {
            await writeJob(connection, job, existingJob !== null);
            await writeJobBoundary(connection, job.id, outline.boundary);
            await importGuidance(connection, job);
            for (const stagedPass of stagedPasses) {
                await attachPass(connection, job.id, stagedPass);
            }
            await updateWorkDates(connection, job.id);
            await replaceCaches(connection);
            const importedJob = await requireJob(connection, job.id);
            await options.inTransaction?.(connection, importedJob);
            return importedJob;
        });
    }

    async function importSnapshot(snapshot, options) {
        try {
            const job = await writeSnapshot(snapshot, options);
            coverage.closeJob(job.id);
            jobEvents.emit({type: 'saved', jobId: job.id});
            return job;
        } catch (error) {
            await discardStagedPasses();
            throw error;
        }
    }

    return {
        readJobWithGuidance,
        readJobSnapshot,

        /** @returns {Promise<object>} the imported Job */
        async importJobSnapshot(snapshot, options = {}) {
            validateDetails(snapshot.job);
            return jobQueue.enqueue(snapshot.job.id, () =>
                importQueue.enqueue(() => importSnapshot(snapshot, options))
            );
        },

        /** Frees the space of an import that process death interrupted. */
        initializeService: () => importQueue.enqueue(discardStagedPasses)
    };
}
