import {
    deleteBoundaryDrive,
    insertDrivePoints,
    listDrivePoints
} from '../../database/boundaryDrive';
import {POINT_PAGE_SIZE} from '../../database/points';
import {createLap} from '../../geometry/boundary/lap/createLap';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {logError} from '../../utils/logError';
import {runSteps} from '../../utils/runSteps';

const RETRY_DELAY_MS = 2000;

function* addStoredPoints(lap, points) {
    for (const point of points) {
        lap.addPoint(point);
        yield;
    }
}

/**
 * The lap of the unfinished drive, in memory and in the database. Points that the database refuses
 * are kept and retried.
 *
 * @param {Function} options.onStorageError receives 'storageFull', 'writeFailed' or null
 */
export function createLapStore({database, onStorageError}) {
    const queue = createSerialQueue();
    const unsavedPoints = [];
    let lap = null;
    let hasFailed = false;
    let retryTimer = null;

    async function savePoints() {
        clearTimeout(retryTimer);
        try {
            while (unsavedPoints.length > 0) {
                const page = unsavedPoints.slice(0, POINT_PAGE_SIZE);
                await insertDrivePoints(database, page);
                unsavedPoints.splice(0, page.length);
            }
            hasFailed = false;
            onStorageError(null);
        } catch (error) {
            if (!hasFailed) {
                logError('Writing the boundary drive failed', error);
            }
            hasFailed = true;
            onStorageError(
                error.code === 'storageFull' ? error.code : 'writeFailed'
            );
            retryTimer = setTimeout(queueSave, RETRY_DELAY_MS);
        }
    }

    const queueSave = () => queue.enqueue(savePoints);

    async function readLap() {
        const storedLap = createLap();
        let page = await listDrivePoints(database, 0);
        while (page.length > 0) {
            await runSteps(addStoredPoints(storedLap, page));
            page = await listDrivePoints(database, page.at(-1).index);
        }
        return storedLap;
    }

    return {
        /** Reads the stored points on the first call. */
        async loadLap() {
            lap ??= await readLap();
            return lap;
        },

        /** Call `loadLap` first. */
        addPoints(points) {
            const keptPoints = points.filter(lap.addPoint);
            if (keptPoints.length > 0) {
                unsavedPoints.push(...keptPoints);
                queueSave();
            }
        },

        /** Never rejects: rows that a full disk keeps are replaced by the next drive. */
        deleteLap: () =>
            queue.enqueue(async () => {
                clearTimeout(retryTimer);
                unsavedPoints.length = 0;
                lap = null;
                onStorageError(null);
                await database
                    .runTransaction(deleteBoundaryDrive)
                    .catch(error =>
                        logError('Deleting the boundary drive failed', error)
                    );
            }),

        waitUntilIdle: queue.waitUntilIdle,
        dispose: () => clearTimeout(retryTimer)
    };
}
