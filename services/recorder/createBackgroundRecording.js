import {t} from 'i18next';
import {findJob} from '../../database/jobs';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {logError} from '../../utils/logError';
import {hasLocationAccess} from '../location/permissionRules';

/**
 * Runs the background service while a job is recording. Android lets it start
 * only while the app is visible and has location permission; until then, the
 * start is deferred.
 */
export function createBackgroundRecording({
    database,
    backgroundService,
    appState,
    location,
    jobEvents,
    passWriter,
    recorderState
}) {
    const queue = createSerialQueue();
    let notifiedJobName = null;
    let lastPermission = null;

    async function findExpectedJobName() {
        const {recordingJobId, storageError} = recorderState.getState();
        if (storageError && notifiedJobName !== null) {
            // Also after Pause: the process must outlive its unwritten points.
            return notifiedJobName;
        }
        if (
            !recordingJobId ||
            !hasLocationAccess(location.getState().permission)
        ) {
            return null;
        }
        return (await findJob(database, recordingJobId))?.name ?? null;
    }

    async function applyExpectedState() {
        const jobName = await findExpectedJobName();
        if (jobName === notifiedJobName) {
            return;
        }
        if (jobName === null) {
            notifiedJobName = null;
            await backgroundService.stop();
        } else if (appState.isActive()) {
            // If the service is running, this updates its notification.
            await backgroundService.start({
                title: t('Recording {{name}}', {name: jobName}),
                description: t('Swathline is mapping your coverage.')
            });
            notifiedJobName = jobName;
        }
    }

    /** Never rejects: recording goes on in the foreground without the service. */
    const updateService = () =>
        queue.enqueue(applyExpectedState).catch(error => {
            logError('The background service failed', error);
            if (recorderState.getState().recordingJobId) {
                recorderState.addNotice('backgroundUnavailable');
            }
        });

    location.subscribe(({permission}) => {
        if (permission !== lastPermission) {
            lastPermission = permission;
            updateService();
        }
    });
    passWriter.subscribe(updateService);
    jobEvents.subscribe(({jobId}) => {
        if (jobId === recorderState.getState().recordingJobId) {
            updateService();
        }
    });

    return {
        updateService,
        waitUntilIdle: queue.waitUntilIdle,
        dispose: appState.subscribe(updateService)
    };
}
