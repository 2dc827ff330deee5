import {findJob} from '../../database/jobs';
import {createFlagDetector} from '../../geometry/createFlagDetector';
import {MAX_ACCURACY_M} from '../../geometry/filter/fix';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {logError} from '../../utils/logError';

/**
 * @typedef {object} FlagWarning
 * @property {object} flag the nearest flag that the boom is heading for
 * @property {number} distanceM
 * @property {'left'|'center'|'right'} side where it will meet the boom
 */

const isUsable = ({fix, signal}) =>
    ['good', 'weak'].includes(signal) &&
    fix.headingDeg !== null &&
    (fix.accuracyM ?? 0) <= MAX_ACCURACY_M;

/** Publishes `flagWarning` for the job that is recording, and vibrates as one begins. */
export function createFlagMonitor({
    database,
    flags,
    location,
    jobEvents,
    recorderState,
    vibration
}) {
    const queue = createSerialQueue();
    // It spans passes, so that a Pause in front of a flag does not warn again.
    const detector = createFlagDetector();
    let jobId = null;
    let scene = null;

    const setWarning = flagWarning => recorderState.setState({flagWarning});

    function updateWarning() {
        const locationState = location.getState();
        const warnings =
            scene?.flags.length > 0 && isUsable(locationState)
                ? detector.addFix(locationState.fix, {
                      ...scene,
                      isReversing: recorderState.getState().boom?.isReversing
                  })
                : [];
        if (warnings.some(({isNew}) => isNew)) {
            vibration.vibrate();
        }
        setWarning(warnings[0] ?? null);
    }

    async function readScene() {
        const job = jobId && (await findJob(database, jobId));
        if (!job) {
            return;
        }
        const jobFlags = await flags.listFlags({
            fieldId: job.fieldId,
            jobId: job.id
        });
        if (job.id === jobId) {
            scene = {
                flags: jobFlags,
                widthM: job.widthM,
                implement: job.implement
            };
            updateWarning();
        }
    }

    const refreshScene = () =>
        queue
            .enqueue(readScene)
            .catch(error =>
                logError(`The flags of job ${jobId} were not read`, error)
            );

    recorderState.subscribe(() => {
        const {recordingJobId} = recorderState.getState();
        if (recordingJobId !== jobId) {
            jobId = recordingJobId;
            scene = null;
            setWarning(null);
            refreshScene();
        }
    });
    jobEvents.subscribe(event => event.jobId === jobId && refreshScene());
    flags.subscribe(refreshScene);
    location.subscribe(updateWarning);

    return {
        waitUntilIdle: queue.waitUntilIdle,
        dismissFlagWarning(flagId) {
            detector.disarmFlag(flagId);
            updateWarning();
        }
    };
}
