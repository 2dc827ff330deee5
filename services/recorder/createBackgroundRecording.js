import {t} from 'i18next';
import {findJob} from '../../database/jobs';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {describeDrive} from '../../utils/describeDrive';
import {logError} from '../../utils/logError';
import {hasLocationAccess} from '../location/permissionRules';

/**
 * Runs the background service while a job or a boundary drive is recording.
 * Android lets it start only while the app is visible and has location
 * permission; until then, the start is deferred.
 */
export function createBackgroundRecording({
    database,
    backgroundService,
    appState,
    location,
    jobEvents,
    passWriter,
    boundaryDrive,
    recorderState
}) {
    const queue = createSerialQueue();
    let notifiedName = null;
    let lastPermission = null;

    /** The name of what is recording and the notification's description, or null. */
    async function findSubject() {
        const {recordingJobId} = recorderState.getState();
        const {drive, isRecording} = boundaryDrive.getState();
        if (!hasLocationAccess(location.getState().permission)) {
            return null;
        }
        if (isRecording) {
            return {
                name: describeDrive(drive),
                description: t('Swathline is mapping the edge.')
            };
        }
        const job = recordingJobId && (await findJob(database, recordingJobId));
        return (
            job && {
                name: job.name,
                description: t('Swathline is mapping your coverage.')
            }
        );
    }

    const hasUnwrittenPoints = () =>
        [recorderState, boundaryDrive].some(
            source => source.getState().storageError
        );

    async function applyExpectedState() {
        const subject = await findSubject();
        if (!subject) {
            // Also after Pause: the process must run until its points are written.
            if (notifiedName !== null && !hasUnwrittenPoints()) {
                notifiedName = null;
                await backgroundService.stopService();
            }
        } else if (subject.name !== notifiedName && appState.isActive()) {
            // If the service is running, this updates its notification.
            await backgroundService.startService({
                title: t('Recording {{name}}', {name: subject.name}),
                description: subject.description
            });
            notifiedName = subject.name;
        }
    }

    /** Never rejects: recording goes on in the foreground without the service. */
    const updateService = () =>
        queue.enqueue(applyExpectedState).catch(error => {
            logError('The background service failed', error);
            if (recorderState.isRecording()) {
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
    boundaryDrive.subscribe(updateService);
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
