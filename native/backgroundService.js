import {Platform} from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import {createSerialQueue} from '../utils/createSerialQueue';

const START_TIMEOUT_MS = 5000;
const SERVICE_OPTIONS = {
    taskName: 'Recording',
    taskIcon: {name: 'ic_notification', type: 'drawable'},
    color: '#1b7a43',
    // Must equal android:foregroundServiceType in AndroidManifest.xml.
    foregroundServiceType: ['location']
};

/**
 * Resolves once the service runs its task. Android ends the process of an app
 * that stops a service before the service has entered the foreground.
 */
async function startForegroundTask(notification) {
    let timer;
    try {
        await new Promise((resolve, reject) => {
            timer = setTimeout(() => {
                reject(
                    new Error(
                        `Foreground service did not start in ${START_TIMEOUT_MS} ms`
                    )
                );
            }, START_TIMEOUT_MS);

            // The pending task keeps JavaScript timers running until stop().
            const runTask = () => {
                resolve();
                return new Promise(() => {});
            };
            BackgroundActions.start(runTask, {
                ...SERVICE_OPTIONS,
                ...notification
            }).catch(reject);
        });
    } finally {
        clearTimeout(timer);
    }
}

function createAndroidService() {
    const queue = createSerialQueue();
    let isRunning = false;

    return {
        startService: ({title, description}) =>
            queue.enqueue(async () => {
                const notification = {taskTitle: title, taskDesc: description};
                if (isRunning) {
                    await BackgroundActions.updateNotification(notification);
                } else {
                    await startForegroundTask(notification);
                    isRunning = true;
                }
            }),

        stopService: () =>
            queue.enqueue(async () => {
                isRunning = false;
                await BackgroundActions.stop();
            })
    };
}

/** On iOS the `location` background mode keeps the app running instead. */
export function createBackgroundService() {
    return Platform.OS === 'android'
        ? createAndroidService()
        : {startService: async () => {}, stopService: async () => {}};
}
