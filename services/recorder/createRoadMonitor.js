import {readJobBoundary} from '../../database/jobBoundaries';
import {findJob, readRoadOfferDismissal} from '../../database/jobs';
import {listPassRows} from '../../database/passes';
import {readPointPages} from '../../database/points';
import {createRoadDetector} from '../../geometry/road/createRoadDetector';
import {getCoverageSettingsKey} from '../../utils/coverageSettings';
import {createKeyedQueue} from '../../utils/createKeyedQueue';
import {logError} from '../../utils/logError';
import {runPointSteps} from '../../utils/runSteps';

/**
 * @typedef {object} RoadOffer
 * @property {number} areaM2 an estimate of what a removal takes from the totals
 * @property {number} outsideM2 and from the area outside the job's field
 * @property {boolean} isOngoing the machine is recording on a road now
 * @property {boolean} isDismissed the operator chose to keep the job's roads
 */

const createCursor = (job, boundary) => ({
    settingsKey: getCoverageSettingsKey(job),
    detector: createRoadDetector({...job, boundary}),
    passIndex: 0,
    nextRowIndex: 0,
    pointCount: 0
});

function* addPoints(detector, passId, points) {
    for (const point of points) {
        detector.addPoint(passId, point);
        yield;
    }
}

/**
 * Follows the stored points of each job whose coverage is open, and publishes
 * an offer for its road travel. Only a dismissal is stored: the rest is derived
 * from the points, so it persists across a pause and a restart.
 */
export function createRoadMonitor({
    database,
    coverage,
    jobEvents,
    passWriter,
    recorderState
}) {
    const queue = createKeyedQueue();
    const trackers = new Map();

    async function readJobRows(jobId, tracker) {
        const job = await findJob(database, jobId);
        tracker.passRows = await listPassRows(database, jobId);
        tracker.isDismissed = await readRoadOfferDismissal(database, jobId);
        if (
            job &&
            getCoverageSettingsKey(job) !== tracker.cursor?.settingsKey
        ) {
            const boundary = await readJobBoundary(database, jobId);
            tracker.cursor = createCursor(job, boundary);
        }
    }

    async function addNewPoints({cursor, passRows}) {
        const unreadRows = passRows.filter(
            row => row.index >= cursor.passIndex
        );
        for (const {id, index, passKey} of unreadRows) {
            if (index > cursor.passIndex) {
                Object.assign(cursor, {
                    passIndex: index,
                    nextRowIndex: 0,
                    pointCount: 0
                });
            }
            await readPointPages(
                database,
                {passKey, firstRowIndex: cursor.nextRowIndex},
                async (points, nextRowIndex) => {
                    await runPointSteps(
                        addPoints(cursor.detector, id, points),
                        points.length
                    );
                    cursor.nextRowIndex = nextRowIndex;
                    cursor.pointCount += points.length;
                }
            );
        }
    }

    function createOffer(roads, {cursor, isDismissed}) {
        return {
            areaM2: roads.reduce((sum, road) => sum + road.areaM2, 0),
            outsideM2: roads.reduce((sum, road) => sum + road.outsideM2, 0),
            isOngoing: roads.some(
                ({passId, range}) =>
                    passWriter.isPassOpen(passId) &&
                    range.endIndex === cursor.pointCount
            ),
            isDismissed
        };
    }

    async function detectRoads(jobId, tracker) {
        tracker.isUpdateQueued = false;
        if (tracker.areRowsStale) {
            tracker.areRowsStale = false;
            await readJobRows(jobId, tracker);
        }
        await addNewPoints(tracker);
        return tracker.cursor?.detector.listRoads(tracker.passRows) ?? [];
    }

    function publishOffer(jobId, tracker, roads) {
        if (trackers.get(jobId) === tracker) {
            recorderState.setRoadOffer(
                jobId,
                roads.length > 0 ? createOffer(roads, tracker) : null
            );
        }
    }

    function queueUpdate(jobId, tracker) {
        if (tracker.isUpdateQueued) {
            return;
        }
        tracker.isUpdateQueued = true;
        queue.enqueue(jobId, async () => {
            try {
                publishOffer(jobId, tracker, await detectRoads(jobId, tracker));
            } catch (error) {
                logError(`Road detection failed for job ${jobId}`, error);
                tracker.areRowsStale = true;
                publishOffer(jobId, tracker, []);
            }
        });
    }

    function refreshOffer(jobId) {
        const tracker = trackers.get(jobId);
        if (tracker) {
            tracker.areRowsStale = true;
            queueUpdate(jobId, tracker);
        }
    }

    jobEvents.subscribe(({jobId}) => refreshOffer(jobId));
    coverage.subscribe(({totalsByJobId}) => {
        for (const jobId of [...trackers.keys()]) {
            if (!totalsByJobId[jobId]) {
                trackers.delete(jobId);
                recorderState.clearRoadOffer(jobId);
            }
        }
        for (const [jobId, totals] of Object.entries(totalsByJobId)) {
            const tracker = trackers.get(jobId) ?? {areRowsStale: true};
            trackers.set(jobId, tracker);
            if (totals !== tracker.totals) {
                tracker.totals = totals;
                queueUpdate(jobId, tracker);
            }
        }
    });

    return {
        refreshOffer,
        waitUntilIdle: queue.waitUntilIdle,

        /** The road travel among all stored points of the job, as `{passId, range}`. */
        listRoads: jobId =>
            queue.enqueue(jobId, () => {
                const tracker = trackers.get(jobId) ?? {};
                tracker.areRowsStale = true;
                return detectRoads(jobId, tracker);
            })
    };
}
