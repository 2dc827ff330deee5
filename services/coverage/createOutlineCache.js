import {deleteOutline, listJobIdsWithoutOutline} from '../../database/coverage';
import {requireJob} from '../../database/jobs';
import {createKeyedQueue} from '../../utils/createKeyedQueue';
import {logError} from '../../utils/logError';
import {runSteps, scaleProgress} from '../../utils/runSteps';
import {
    findStoredOutline,
    serializeOutline,
    storeOutline
} from './outlineStorage';

const LOAD_PROGRESS_SHARE = 0.3;

/**
 * Builds outlines and thumbnails and keeps them in the database. A build uses
 * its own accumulator, so recording and edits need not wait for it.
 */
export function createOutlineCache({database, accumulatorStorage, jobEvents}) {
    const buildQueue = createKeyedQueue();
    // Rises when the coverage changes, which tells a build that it is stale.
    const versionByJobId = new Map();
    const getVersion = jobId => versionByJobId.get(jobId) ?? 0;

    async function buildOutline(jobId, onProgress) {
        const accumulator = await accumulatorStorage.loadAccumulator(jobId, {
            onProgress: scaleProgress(onProgress, 0, LOAD_PROGRESS_SHARE)
        });
        return runSteps(accumulator.buildOutline(), {
            onProgress: scaleProgress(onProgress, LOAD_PROGRESS_SHARE, 1)
        });
    }

    async function cacheOutline(jobId, outline, version) {
        try {
            const serializedOutline = await serializeOutline(outline);
            await database.runTransaction(async connection => {
                if (getVersion(jobId) === version) {
                    await storeOutline(connection, jobId, serializedOutline);
                }
            });
            jobEvents.emit({type: 'saved', jobId});
        } catch (error) {
            logError(`The outline of job ${jobId} was not cached`, error);
        }
    }

    async function resolveOutline(jobId, {shouldSkipRecording, onProgress}) {
        for (;;) {
            const version = getVersion(jobId);
            const cachedOutline = await findStoredOutline(database, jobId);
            if (cachedOutline) {
                return cachedOutline;
            }
            const job = await requireJob(database, jobId);
            if (job.status === 'recording') {
                return shouldSkipRecording
                    ? null
                    : buildOutline(jobId, onProgress);
            }
            const outline = await buildOutline(jobId, onProgress);
            if (getVersion(jobId) === version) {
                await cacheOutline(jobId, outline, version);
                return outline;
            }
        }
    }

    /** Fills the cache after a change. Never rejects: a reader retries. */
    async function refreshOutline(jobId, {onProgress} = {}) {
        try {
            await buildQueue.enqueue(jobId, () =>
                resolveOutline(jobId, {shouldSkipRecording: true, onProgress})
            );
        } catch (error) {
            if (error.code !== 'jobNotFound') {
                logError(`Outlining job ${jobId} failed`, error);
            }
        }
    }

    return {
        getOutline: (jobId, {onProgress} = {}) =>
            buildQueue.enqueue(jobId, () =>
                resolveOutline(jobId, {onProgress})
            ),

        refreshOutline,

        /** Starts the builds that process death interrupted, for their thumbnails. */
        async queueMissingOutlines() {
            for (const jobId of await listJobIdsWithoutOutline(database)) {
                refreshOutline(jobId);
            }
        },

        /** Call in each transaction that changes which ground is covered. */
        invalidateOutline(connection, jobId) {
            versionByJobId.set(jobId, getVersion(jobId) + 1);
            return deleteOutline(connection, jobId);
        },

        waitUntilIdle: buildQueue.waitUntilIdle
    };
}
