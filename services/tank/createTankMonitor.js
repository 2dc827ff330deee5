import {findJob} from '../../database/jobs';
import {listPassRows} from '../../database/passes';
import {readPointPages} from '../../database/points';
import {createRunMeter} from '../../geometry/createRunMeter';
import {MAX_ACCURACY_M} from '../../geometry/filter/fix';
import {createObservable} from '../../utils/createObservable';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {logError} from '../../utils/logError';
import {hasCountedPoints} from '../../utils/passes';
import {calculateLevel, getTank, planRefill} from '../../utils/record/tank';
import {findIntervention} from './findIntervention';

// The stored points from which a job's runs are measured when it resumes.
const HISTORY_POINT_COUNT = 2000;
// Half a mile: the longest run assumed before the first turn, as in a pivot circle.
const MAXIMUM_ASSUMED_RUN_M = 805;
// The usual length varies from run to run, and must not switch a warning off and on.
const RELEASE_FACTOR = 2;

/**
 * Publishes `warning`, `{jobId, kind, unit, isDismissed}` or null, and vibrates as one begins. `kind` is
 * 'low' when the tank will not finish another run of the usual length, and then 'empty'.
 */
export function createTankMonitor({
    database,
    clock,
    coverage,
    jobEvents,
    location,
    recorder,
    vibration
}) {
    const {getState, setState, subscribe} = createObservable({warning: null});
    const queue = createSerialQueue();
    // The job that is recording or was last, so that a warning persists across the Pause to refill.
    let jobId = null;
    let job = null;
    let isLevelOutdated = false;
    let runMeter = null;

    const isRecording = () => recorder.getState().recordingJobId === jobId;

    function getRunAreaM2() {
        const assumedLengthM = Math.min(
            MAXIMUM_ASSUMED_RUN_M,
            Math.max(
                runMeter.getCurrentLengthM(),
                Math.sqrt(job.field?.areaM2 ?? 0)
            )
        );
        return (runMeter.getMedianLengthM() ?? assumedLengthM) * job.widthM;
    }

    function findWarningKind() {
        const tank = job && job.status !== 'finished' && getTank(job);
        const totals = coverage.getState().totalsByJobId[jobId];
        if (!tank || tank.problem || !totals || isLevelOutdated) {
            return null;
        }
        const level = calculateLevel(tank, job.tankLevel, totals);
        if (level === null) {
            return null;
        }
        const {neededAmount} = planRefill(tank, {
            level,
            field: job.field,
            totals
        });
        if (neededAmount === 0) {
            return null;
        }
        if (level === 0) {
            return 'empty';
        }
        const factor = getState().warning ? RELEASE_FACTOR : 1;
        return level / tank.amountPerM2 < factor * getRunAreaM2()
            ? 'low'
            : null;
    }

    const getWarningKind = () => getState().warning?.kind ?? null;

    async function measureStoredRuns(storedJobId) {
        const meter = createRunMeter();
        const passRows = await listPassRows(database, storedJobId);
        const ranges = [];
        let remainingCount = HISTORY_POINT_COUNT;
        for (const passRow of passRows.filter(hasCountedPoints).reverse()) {
            if (remainingCount > 0) {
                ranges.unshift({
                    passKey: passRow.passKey,
                    firstRowIndex: Math.max(
                        0,
                        passRow.pointCount - remainingCount
                    )
                });
                remainingCount -= passRow.pointCount;
            }
        }
        for (const range of ranges) {
            await readPointPages(database, range, points =>
                points.forEach(meter.addPosition)
            );
        }
        return meter;
    }

    async function updateWarning() {
        const storedJob = await findJob(database, jobId);
        if (storedJob?.id !== job?.id && storedJob && getTank(storedJob)) {
            runMeter = await measureStoredRuns(storedJob.id);
        }
        isLevelOutdated = Boolean(
            storedJob && (await findIntervention(database, storedJob, clock))
        );
        const hasNewReading =
            storedJob?.tankLevel?.amount !== job?.tankLevel?.amount ||
            storedJob?.tankLevel?.readAt !== job?.tankLevel?.readAt;
        job = storedJob?.id === jobId && getTank(storedJob) ? storedJob : null;
        if (hasNewReading || findWarningKind() === null) {
            setState({warning: null});
        }
        const kind = findWarningKind();
        if (kind !== getWarningKind() && isRecording()) {
            vibration.vibrate();
            setState({
                warning: {
                    jobId,
                    kind,
                    unit: getTank(job).unit,
                    isDismissed: false
                }
            });
        }
    }

    const queueUpdate = () =>
        queue
            .enqueue(updateWarning)
            .catch(error =>
                logError(`The tank of job ${jobId} was not read`, error)
            );

    recorder.subscribe(({recordingJobId}) => {
        if (recordingJobId !== null && recordingJobId !== jobId) {
            jobId = recordingJobId;
            job = null;
            setState({warning: null});
            queueUpdate();
        }
    });
    // Another job's load can outdate the level of a warning, and its deletion can restore the level.
    jobEvents.subscribe(event => {
        if (event.jobId === jobId || getState().warning || isLevelOutdated) {
            queueUpdate();
        }
    });
    // A recalculation publishes its totals before its job, so a change is confirmed from storage.
    coverage.subscribe(() => {
        if (findWarningKind() !== getWarningKind()) {
            queueUpdate();
        }
    });
    location.subscribeToFixes(fix => {
        if (job && isRecording() && (fix.accuracyM ?? 0) <= MAX_ACCURACY_M) {
            runMeter.addPosition(fix);
        }
    });

    return {
        getState,
        subscribe,
        waitUntilIdle: queue.waitUntilIdle,
        dismissWarning() {
            const {warning} = getState();
            setState({warning: warning && {...warning, isDismissed: true}});
        }
    };
}
