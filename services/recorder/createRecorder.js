import {
    readRoadOfferDismissal,
    saveRoadOfferDismissal
} from '../../database/jobs';
import {ApplicationError} from '../../utils/ApplicationError';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {createRecordingSession} from './createRecordingSession';
import {recoverInterruptedJob} from './recoverInterruptedJob';

/**
 * The commands of recording. One job records at a time, and a repeated command
 * does nothing more than the first.
 */
export function createRecorder({
    database,
    location,
    passes,
    jobQueue,
    jobEvents,
    passWriter,
    statusWriter,
    openJobs,
    coverageUpdater,
    outlineCache,
    recorderState,
    backgroundRecording
}) {
    // Keeps commands in the order of the taps. Nothing long runs on it while a
    // job is recording, so Pause takes effect at once.
    const commandQueue = createSerialQueue();
    let recording = null;

    const repairCoverage = jobId =>
        jobQueue.enqueue(jobId, () => coverageUpdater.repairCoverage(jobId));
    const hasCoverageFailed = jobId =>
        openJobs.getAccumulator(jobId)?.hasFailed();

    function handleFix({isReceiverLost, isAtPointLimit}) {
        const {jobId, session, isRoadOfferDismissed} = recording;
        recorderState.setRoadOfferVisible(
            !isRoadOfferDismissed && session.getRoadStartIndex() !== null
        );
        if (isReceiverLost) {
            recorderState.addNotice('receiverLost');
        }
        if (!recording.hasRequestedRepair && hasCoverageFailed(jobId)) {
            recording.hasRequestedRepair = true;
            repairCoverage(jobId);
        }
        if (isAtPointLimit) {
            recorderState.addNotice('pointLimitReached');
            pauseRecording();
        }
    }

    function stopSession() {
        recording.session.stop();
        recording = null;
        recorderState.setState({
            recordingJobId: null,
            isRoadOfferVisible: false
        });
    }

    async function endRecording(status) {
        stopSession();
        await passWriter.endPass(status);
        await backgroundRecording.updateService();
    }

    async function updateCaches(jobId, options) {
        if (hasCoverageFailed(jobId)) {
            await repairCoverage(jobId);
        }
        await outlineCache.refreshOutline(jobId, options);
    }

    async function pauseRecording() {
        const {jobId} = recording;
        await endRecording('paused');
        // Not awaited: the thumbnail of a long job takes seconds.
        updateCaches(jobId);
    }

    async function beginRecording(jobId, onProgress) {
        const accumulator = await coverageUpdater.openCoverage(jobId, {
            onProgress
        });
        const isRoadOfferDismissed = await readRoadOfferDismissal(
            database,
            jobId
        );
        const {passRow, pointCapacity} = await passWriter.beginPass(
            jobId,
            accumulator
        );
        const session = createRecordingSession({
            location,
            passWriter,
            pointCapacity,
            onFix: handleFix
        });
        recording = {jobId, passId: passRow.id, session, isRoadOfferDismissed};
        recorderState.setState({recordingJobId: jobId, recoveredJobId: null});
    }

    const start = (jobId, {onProgress} = {}) =>
        commandQueue.enqueue(async () => {
            if (recording?.jobId === jobId) {
                return;
            }
            if (recording) {
                throw new ApplicationError(
                    'anotherJobRecording',
                    `Job ${recording.jobId} is recording`
                );
            }
            await location.requireAccess();
            await jobQueue.enqueue(jobId, () =>
                beginRecording(jobId, onProgress)
            );
            await backgroundRecording.updateService();
        });

    const pause = () =>
        commandQueue.enqueue(async () => {
            if (recording) {
                await pauseRecording();
            }
        });

    async function finish(jobId, options) {
        await commandQueue.enqueue(async () => {
            if (recording?.jobId === jobId) {
                await endRecording('finished');
            }
            // Rejects if the last pass still cannot be written.
            await passWriter.runAfterFlush(jobId, () =>
                statusWriter.finishPausedJob(jobId)
            );
        });
        await updateCaches(jobId, options);
    }

    async function removeRoadStretch(options) {
        const stretch = await commandQueue.enqueue(async () => {
            if (!recorderState.getState().isRoadOfferVisible) {
                return null;
            }
            const {jobId, passId, session} = recording;
            await endRecording('paused');
            await passWriter.runAfterFlush(jobId, () => {});
            return {jobId, passId, startIndex: session.getRoadStartIndex()};
        });
        if (stretch) {
            const {jobId, passId, startIndex} = stretch;
            await passes.trimPass(jobId, passId, startIndex, options);
        }
    }

    async function dismissRoadOffer() {
        if (recording) {
            recording.isRoadOfferDismissed = true;
            recorderState.setRoadOfferVisible(false);
            await saveRoadOfferDismissal(database, recording.jobId);
        }
    }

    const dismissRecovery = () =>
        recorderState.setState({recoveredJobId: null});

    async function initialize() {
        const recoveredJobId = await commandQueue.enqueue(() =>
            recoverInterruptedJob({database, coverageUpdater, passWriter})
        );
        recorderState.setState({recoveredJobId});
        await outlineCache.queueMissingOutlines();
    }

    function forgetJob(jobId) {
        if (recording?.jobId === jobId) {
            stopSession();
            backgroundRecording.updateService();
        }
        if (recorderState.getState().recoveredJobId === jobId) {
            dismissRecovery();
        }
        passWriter.discardJob(jobId);
        openJobs.closeJob(jobId);
    }

    jobEvents.subscribe(({type, jobId}) => {
        if (type === 'deleted') {
            forgetJob(jobId);
        }
    });

    return {
        getState: recorderState.getState,
        subscribe: recorderState.subscribe,
        getPaint: openJobs.getPaint,
        subscribeToPaint: openJobs.subscribeToPaint,
        dismissNotice: recorderState.dismissNotice,
        initialize,
        start,
        pause,
        finish,
        removeRoadStretch,
        dismissRoadOffer,
        dismissRecovery,

        async openJob(jobId, options) {
            await jobQueue.enqueue(jobId, () =>
                coverageUpdater.openCoverage(jobId, options)
            );
        },

        /** Waits for every command and fix so far, and the work that they caused. */
        async waitUntilIdle() {
            await commandQueue.waitUntilIdle();
            await passWriter.waitUntilIdle();
            await openJobs.waitUntilIdle();
            await backgroundRecording.waitUntilIdle();
            await jobQueue.waitUntilIdle();
            await outlineCache.waitUntilIdle();
        },

        dispose() {
            recording?.session.stop();
            passWriter.dispose();
            backgroundRecording.dispose();
        }
    };
}
