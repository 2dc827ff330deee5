import {requireJob} from '../../database/jobs';
import {convertRowToPass, listPassRows} from '../../database/passes';
import {getCountedPoints} from '../../utils/passes';
import {scaleProgress} from '../../utils/runSteps';
import {createPointProgress} from '../passes/createPointProgress';
import {readAllPoints} from '../passes/readAllPoints';

const OUTLINE_PROGRESS_SHARE = 0.3;

// The counts follow the points that were read: a corrupt row is missing from
// them, and a pass that is recording has points newer than its stored count.
const attachPoints = (passRow, points) => ({
    ...convertRowToPass(passRow),
    ...(passRow.trimIndex >= points.length && {
        trimIndex: null,
        trimmedAt: null
    }),
    pointCount: points.length,
    points
});

const countPoints = passes =>
    passes.reduce((sum, pass) => sum + getCountedPoints(pass).length, 0);

/** Reads a whole job, for export and backup, without delaying other commands. */
export function createJobRecordReader({database, outlineCache}) {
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

    /** Reads again if the job changes meanwhile, so the record is one revision. */
    async function readJobRecord(jobId, {onProgress} = {}) {
        for (;;) {
            const {revision} = await requireJob(database, jobId);
            const outline = await outlineCache.getOutline(jobId, {
                onProgress: scaleProgress(onProgress, 0, OUTLINE_PROGRESS_SHARE)
            });
            const passes = await readPasses(
                jobId,
                scaleProgress(onProgress, OUTLINE_PROGRESS_SHARE, 1)
            );
            const job = await requireJob(database, jobId);
            if (job.revision === revision) {
                const pointCount = countPoints(passes);
                return {job: {...job, pointCount}, passes, outline};
            }
        }
    }

    return {readJobRecord};
}
