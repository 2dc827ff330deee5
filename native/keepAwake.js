import {
    activateKeepAwake,
    deactivateKeepAwake
} from '@sayem314/react-native-keep-awake';

export function createKeepAwake({appState}) {
    let isRequested = false;

    const applyRequest = () =>
        isRequested ? activateKeepAwake() : deactivateKeepAwake();

    // The flag belongs to the Android activity, which the system can recreate.
    appState.subscribe(isActive => {
        if (isActive) {
            applyRequest();
        }
    });

    return {
        acquireWakeLock() {
            isRequested = true;
            applyRequest();
        },

        releaseWakeLock() {
            isRequested = false;
            applyRequest();
        }
    };
}
