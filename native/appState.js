import {AppState} from 'react-native';

// iOS is 'inactive' under a system prompt or Control Center, but still visible.
const isVisible = state => state !== 'background';

export const appState = {
    isActive: () => isVisible(AppState.currentState),

    subscribe(listener) {
        const subscription = AppState.addEventListener('change', state => {
            if (state !== 'inactive') {
                listener(isVisible(state));
            }
        });
        return () => subscription.remove();
    }
};
