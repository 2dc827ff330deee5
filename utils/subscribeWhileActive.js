/**
 * Calls `listener` for the events of `subscribe` while the app is visible, and
 * once when it returns. The UI subscribes this way because Android queues every
 * view update of a hidden app, and replays them all on the main thread later.
 *
 * @returns {Function} unsubscribes
 */
export function subscribeWhileActive(appState, subscribe, listener) {
    const notifyListener = () => {
        if (appState.isActive()) {
            listener();
        }
    };
    const unsubscribers = [
        subscribe(notifyListener),
        appState.subscribe(notifyListener)
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}
