import Toast from 'react-native-toast-message';

const VISIBILITY_MS = 4000;
const ERROR_VISIBILITY_MS = 8000;

/** Shows a Banner over the screen for a few seconds. */
export function showToast({tone = 'success', title, message}) {
    Toast.show({
        props: {tone, title, message},
        visibilityTime: tone === 'success' ? VISIBILITY_MS : ERROR_VISIBILITY_MS
    });
}

export const showErrorToast = message => showToast({tone: 'error', message});
