import {createSerialQueue} from '../../utils/createSerialQueue';
import {logError} from '../../utils/logError';
import {TONES} from './tones';

// Playback can stall, as when timers stop. The tones that wait must not follow in a burst.
const QUEUE_TIMEOUT_MS = 5000;

// Moving slowly is no fault of the GPS.
const isGpsDropReason = dropReason => dropReason && dropReason !== 'slow';

/**
 * For each tone, a value that is falsy while the tone's condition is not met. The
 * tone plays when it changes to another truthy value.
 */
function getConditions({
    recorder,
    boundaryDrive,
    location,
    tank,
    approachMonitor
}) {
    const recording = recorder.getState();
    const drive = boundaryDrive.getState();
    const isRecording = recording.recordingJobId !== null || drive.isRecording;
    const {approach} = approachMonitor.getState();

    return {
        flagAhead: recording.flagWarning?.flag.id,
        gpsLost:
            isRecording &&
            (['lost', 'disabled'].includes(location.getState().signal) ||
                [recording.dropReason, drive.dropReason].some(isGpsDropReason)),
        receiverLost: recording.notices.some(
            ({code}) => code === 'receiverLost'
        ),
        storageFull: Boolean(recording.storageError || drive.storageError),
        tankLow: tank.getState().warning?.kind,
        coveredAhead: approach === 'covered',
        edgeAhead: approach === 'outside'
    };
}

/**
 * Plays a tone as each condition begins. It follows the services of `sources`
 * and no screen, so it also works while the phone is locked.
 *
 * @param {Function} options.isEnabled returns the user's setting
 */
export function createSoundService({sources, audio, clock, isEnabled}) {
    const queue = createSerialQueue();
    const playTimeByName = new Map();
    let conditions = getConditions(sources);

    /** Tones play one after the other, unless one has waited too long. Never rejects. */
    function playTone(name) {
        const deadlineMs = clock.getMonotonicTime() + QUEUE_TIMEOUT_MS;
        return queue
            .enqueue(async () => {
                if (isEnabled() && clock.getMonotonicTime() <= deadlineMs) {
                    await audio.playNotes(TONES[name].notes);
                }
            })
            .catch(error => logError(`Tone ${name} did not play`, error));
    }

    function playThrottledTone(name) {
        const timeMs = clock.getMonotonicTime();
        const elapsedMs = timeMs - (playTimeByName.get(name) ?? -Infinity);
        if (isEnabled() && elapsedMs >= TONES[name].repeatIntervalMs) {
            playTimeByName.set(name, timeMs);
            playTone(name);
        }
    }

    function checkConditions() {
        const previousConditions = conditions;
        conditions = getConditions(sources);
        for (const [name, value] of Object.entries(conditions)) {
            if (value && value !== previousConditions[name]) {
                playThrottledTone(name);
            }
        }
    }

    const unsubscribers = Object.values(sources).map(source =>
        source.subscribe(checkConditions)
    );

    return {
        playTone,
        waitUntilIdle: queue.waitUntilIdle,
        dispose: () => unsubscribers.forEach(unsubscribe => unsubscribe())
    };
}
