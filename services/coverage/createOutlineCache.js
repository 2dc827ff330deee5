import {
    deleteOutline,
    listJobIdsWithoutOutline,
    readOutline,
    writeOutline
} from '../../database/coverage';
import {requireJob, updateJobRow} from '../../database/jobs';
import {buildThumbnailPath} from '../../geometry/thumbnail';
import {ApplicationError} from '../../utils/ApplicationError';
import {createKeyedQueue} from '../../utils/createKeyedQueue';
import {logError} from '../../utils/logError';
import {runSteps, scaleProgress} from '../../utils/runSteps';

const LOAD_PROGRESS_SHARE = 0.3;

const isPosition = ([lon, lat]) => Number.isFinite(lon) && Number.isFinite(lat);

// A long job's outline is megabytes of JSON, so each layer is a separate step.
function* parseLayers(layerTexts) {
    const outline = {};
    for (const [name, text] of Object.entries(layerTexts)) {
        if (text === null) {
            continue;
        }
        yield;
        outline[name] = JSON.parse(text);
        if (!outline[name].flat().every(ring => ring.every(isPosition))) {
            throw new Error(`Layer ${name} has a position that is not finite`);
        }
    }
    return outline;
}

function* serializeLayers({boundary, ...layers}) {
    const thumbnailPath = buildThumbnailPath(layers.covered);
    const layerTexts = {};
    for (const [name, polygons] of Object.entries(layers)) {
        yield;
        layerTexts[name] = JSON.stringify(polygons);
    }
    yield;
    return {thumbnailPath, layerTexts};
}

/** @throws {ApplicationError} 'coverageFailed' after a geometry exception */
export function assertComplete(accumulator, jobId) {
    if (accumulator.hasFailed()) {
        throw new ApplicationError(
            'coverageFailed',
            `The coverage of job ${jobId} is incomplete`
        );
    }
}

/** Returns the cached outline, or null if it is absent or corrupt. */
async function findStoredOutline(database, jobId) {
    try {
        const layerTexts = await readOutline(database, jobId);
        return layerTexts && (await runSteps(parseLayers(layerTexts)));
    } catch (error) {
        logError(`The cached outline of job ${jobId} is corrupt`, error);
        return null;
    }
}

/**
 * Does the slow part of storing an outline, before the transaction begins.
 *
 * @returns {Promise<Function>} `(connection)` writes the outline and its thumbnail
 */
async function prepareOutlineWrite(jobId, outline) {
    const {thumbnailPath, layerTexts} = await runSteps(
        serializeLayers(outline)
    );
    return async connection => {
        await writeOutline(connection, jobId, layerTexts);
        await updateJobRow(connection, jobId, {thumbnailPath});
    };
}

/**
 * Builds outlines and thumbnails and keeps them in the database. A build uses
 * its own accumulator, so recording and edits need not wait for it.
 */
export function createOutlineCache({database, accumulatorStorage, jobEvents}) {
    const buildQueue = createKeyedQueue();
    // Incremented when the coverage changes or the job is deleted, which marks a running build as stale.
    const versionByJobId = new Map();
    const getVersion = jobId => versionByJobId.get(jobId) ?? 0;
    const incrementVersion = jobId =>
        versionByJobId.set(jobId, getVersion(jobId) + 1);

    jobEvents.subscribe(({type, jobId}) => {
        if (type === 'deleted') {
            incrementVersion(jobId);
        }
    });

    async function buildOutline(jobId, onProgress) {
        const accumulator = await accumulatorStorage.loadAccumulator(jobId, {
            onProgress: scaleProgress(onProgress, 0, LOAD_PROGRESS_SHARE)
        });
        assertComplete(accumulator, jobId);
        return runSteps(accumulator.buildOutline(), {
            onProgress: scaleProgress(onProgress, LOAD_PROGRESS_SHARE, 1)
        });
    }

    async function cacheOutline(jobId, outline, version) {
        try {
            const storeOutline = await prepareOutlineWrite(jobId, outline);
            await database.runTransaction(async connection => {
                if (getVersion(jobId) === version) {
                    await storeOutline(connection);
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

    /** Call in each transaction that changes which ground is covered. */
    function invalidateOutline(connection, jobId) {
        incrementVersion(jobId);
        return deleteOutline(connection, jobId);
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

        invalidateOutline,
        prepareOutlineWrite,

        waitUntilIdle: buildQueue.waitUntilIdle
    };
}
