import {listRecordingJobs} from '../../database/jobs';
import {listPassRows} from '../../database/passes';
import {ApplicationError} from '../../utils/ApplicationError';
import {createBackgroundRecording} from './createBackgroundRecording';
import {createFlagMonitor} from './createFlagMonitor';
import {createRecorderState} from './createRecorderState';
import {createRecordingSession} from './createRecordingSession';
import {createRoadCommands} from './createRoadCommands';
import {createRoadMonitor} from './createRoadMonitor';
import {createSectionControl} from './createSectionControl';

/**
 * The commands of recording. One job records at a time, and a repeated command
 * does nothing more than the first.
 */
export function createRecorder({
    database,
    location,
    jobs,
    flags,
    coverage,
    jobQueue,
    jobEvents,
    passWriter,
    statusWriter,
    boundaryDrive,
    commandQueue,
    appState,
    backgroundService,
    vibration
}) {
    const recorderState = createRecorderState({
        boundaryDrive,
        passWriter,
        location,
        vibration
    });
    const backgroundRecording = createBackgroundRecording({
        database,
        backgroundService,
        appState,
        location,
        jobEvents,
        passWriter,
        boundaryDrive,
        recorderState
    });
    const roadMonitor = createRoadMonitor({
        database,
        coverage,
        jobEvents,
        passWriter,
        recorderState
    });
    const roadCommands = createRoadCommands({
        database,
        jobs,
        passWriter,
        recorderState,
        roadMonitor,
        pauseJob
    });
    const flagMonitor = createFlagMonitor({
        database,
        flags,
        location,
        jobEvents,
        recorderState,
        vibration
    });
    const sectionControl = createSectionControl({
        database,
        coverage,
        jobEvents,
        recorderState
    });
    let recording = null;

    function handleFix({dropReason, isAtPointLimit}) {
        recorderState.setDropReason(dropReason);
        if (isAtPointLimit) {
            recorderState.addNotice('pointLimitReached');
            pauseCurrentJob();
        }
    }

    function stopSession() {
        recording.session.stopSession();
        recording = null;
        recorderState.setState({
            recordingJobId: null,
            dropReason: null,
            boom: null
        });
    }

    async function endRecording(status) {
        recording.session.flushPoints();
        stopSession();
        await passWriter.endPass(status);
        await backgroundRecording.updateService();
    }

    async function pauseCurrentJob() {
        const {jobId} = recording;
        await endRecording('paused');
        // Not awaited: the thumbnail of a long job takes seconds.
        coverage.refreshCaches(jobId);
    }

    async function startSession(jobId, onProgress) {
        await coverage.loadJob(jobId, {onProgress});
        await sectionControl.loadJob(jobId);
        const {pointCapacity} = await passWriter.beginPass(jobId);
        const session = createRecordingSession({
            location,
            passWriter,
            pointCapacity,
            getSections: () => sectionControl.getPointSections(jobId),
            onFix: handleFix
        });
        recording = {jobId, session};
        recorderState.setState({
            recordingJobId: jobId,
            recoveredJobId: null,
            roadRemoval: null
        });
    }

    const startRecording = (jobId, {onProgress} = {}) =>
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
            if (boundaryDrive.getState().isRecording) {
                throw new ApplicationError(
                    'boundaryRecording',
                    'A boundary drive is recording'
                );
            }
            await location.requireAccess();
            await jobQueue.enqueue(jobId, () =>
                startSession(jobId, onProgress)
            );
            await flagMonitor.waitUntilIdle();
            await backgroundRecording.updateService();
        });

    const pauseRecording = () =>
        commandQueue.enqueue(async () => {
            if (recording) {
                await pauseCurrentJob();
            }
        });

    function pauseJob(jobId) {
        return commandQueue.enqueue(async () => {
            if (recording?.jobId === jobId) {
                await pauseCurrentJob();
            }
        });
    }

    /** With `shouldRemoveRoad`, the job is never finished, and so backed up, with its road. */
    async function finishJob(jobId, {shouldRemoveRoad, ...options} = {}) {
        roadCommands.dismissRoadRemoval();
        if (shouldRemoveRoad) {
            await pauseJob(jobId);
            await roadCommands.removeRoad(jobId, options);
        }
        await commandQueue.enqueue(async () => {
            if (recording?.jobId === jobId) {
                await endRecording('finished');
            }
            // Rejects if the last pass still cannot be written.
            await passWriter.runAfterFlush(jobId, () =>
                statusWriter.finishPausedJob(jobId)
            );
        });
        await coverage.refreshCaches(jobId, options);
    }

    const dismissRecovery = () =>
        recorderState.setState({recoveredJobId: null});

    /**
     * Pauses the job that was recording when the process was killed, with totals up to
     * its last committed point. On a full disk the pass writer keeps retrying.
     */
    async function recoverInterruptedJob() {
        const [job] = await listRecordingJobs(database);
        if (job) {
            const passRows = await listPassRows(database, job.id);
            await passWriter.restoreOpenPass(passRows[passRows.length - 1]);
            await passWriter.endPass('paused');
            recorderState.setState({recoveredJobId: job.id});
        }
    }

    function handleJobDeletion(jobId) {
        if (recording?.jobId === jobId) {
            stopSession();
            backgroundRecording.updateService();
        }
        if (recorderState.getState().recoveredJobId === jobId) {
            dismissRecovery();
        }
        if (recorderState.getState().roadRemoval?.jobId === jobId) {
            roadCommands.dismissRoadRemoval();
        }
        passWriter.discardJob(jobId);
    }

    jobEvents.subscribe(({type, jobId}) => {
        if (type === 'deleted') {
            handleJobDeletion(jobId);
        }
    });

    return {
        getState: recorderState.getState,
        subscribe: recorderState.subscribe,
        dismissNotice: recorderState.dismissNotice,
        initializeService: () => commandQueue.enqueue(recoverInterruptedJob),
        startRecording,
        pauseRecording,
        finishJob,
        setSections: sectionControl.setSections,
        ...roadCommands,
        dismissFlagWarning: flagMonitor.dismissFlagWarning,
        dismissRecovery,

        /** Waits for every command and fix so far, and the work that they caused. */
        async waitUntilIdle() {
            await commandQueue.waitUntilIdle();
            await passWriter.waitUntilIdle();
            await boundaryDrive.waitUntilIdle();
            await backgroundRecording.waitUntilIdle();
            await coverage.waitUntilIdle();
            await roadMonitor.waitUntilIdle();
            await sectionControl.waitUntilIdle();
            await flagMonitor.waitUntilIdle();
        },

        dispose() {
            recording?.session.stopSession();
            passWriter.dispose();
            sectionControl.dispose();
            backgroundRecording.dispose();
        }
    };
}
