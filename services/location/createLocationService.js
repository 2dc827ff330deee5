import isEqual from 'fast-deep-equal';

import {isValidFix, normalizeFix} from '../../geometry/filter/fix';
import {ApplicationError} from '../../utils/ApplicationError';
import {createEmitter} from '../../utils/createEmitter';
import {createObservable} from '../../utils/createObservable';
import {logError} from '../../utils/logError';
import {createDateCorrector} from './createDateCorrector';
import {createSignalMonitor} from './createSignalMonitor';
import {canReceiveFixes, hasLocationAccess} from './permissionRules';
import {waitForFix} from './waitForFix';

// Switching location off in Android's quick settings raises no event, so the
// permission is polled while the watch is needed.
const PERMISSION_POLL_INTERVAL_MS = 2000;
const DEFAULT_FIX_TIMEOUT_MS = 15000;

/** Owns the one location watch, which runs only while a caller has acquired it. */
export function createLocationService({
    geolocation,
    permissions,
    appState,
    clock
}) {
    const observable = createObservable({
        permission: null,
        fix: null,
        signal: 'waiting'
    });
    const fixEmitter = createEmitter();
    const dateCorrector = createDateCorrector(clock);
    const watchRequests = new Set();
    let stopWatch = null;
    let pollTimer = null;

    function startWatch() {
        const signalMonitor = createSignalMonitor(observable.setState);
        const stopWatching = geolocation.watchPosition(reportedFix => {
            if (isValidFix(reportedFix)) {
                const fix = dateCorrector.correctFix(normalizeFix(reportedFix));
                fixEmitter.emit(fix);
                // A listener can have stopped the watch.
                if (stopWatch) {
                    signalMonitor.addFix(fix);
                }
            }
        }, handleWatchError);
        stopWatch = () => {
            stopWatch = null;
            stopWatching();
            signalMonitor.dispose();
        };
    }

    /** The next poll restarts the watch if the permission allows it. */
    function handleWatchError({code}) {
        if (code !== 'unavailable') {
            stopWatch?.();
            observable.setState({fix: null, signal: 'disabled'});
            permissions.getLocationPermission().then(setPermission, logFailure);
        }
    }

    const isRequested = () =>
        [...watchRequests].some(
            watchRequest => watchRequest.runsInBackground || appState.isActive()
        );

    function updatePolling() {
        if (isRequested()) {
            pollTimer ??= setInterval(
                pollPermission,
                PERMISSION_POLL_INTERVAL_MS
            );
        } else {
            clearInterval(pollTimer);
            pollTimer = null;
        }
    }

    function updateWatch() {
        updatePolling();
        const {permission} = observable.getState();
        const isAvailable = canReceiveFixes(permission);
        const isNeeded = isAvailable && isRequested();
        if (isNeeded && stopWatch) {
            return;
        }
        stopWatch?.();
        if (isNeeded) {
            startWatch();
        }
        observable.setState({
            fix: null,
            signal: isAvailable || !permission ? 'waiting' : 'disabled'
        });
    }

    function setPermission(permission) {
        if (!isEqual(permission, observable.getState().permission)) {
            observable.setState({permission});
        }
    }

    async function applyPermission(permissionPromise) {
        const permission = await permissionPromise;
        setPermission(permission);
        updateWatch();
        return permission;
    }

    const refreshPermission = () =>
        applyPermission(permissions.getLocationPermission());
    const logFailure = error =>
        logError('Reading the permission failed', error);
    const pollPermission = () => refreshPermission().catch(logFailure);

    /**
     * Holds the watch: while the app is visible, or always with `runsInBackground`.
     *
     * @returns {Function} releases it; further calls do nothing
     */
    function acquireWatch({runsInBackground = false} = {}) {
        const watchRequest = {runsInBackground};
        watchRequests.add(watchRequest);
        updateWatch();
        pollPermission();
        return () => {
            watchRequests.delete(watchRequest);
            updateWatch();
        };
    }

    /** @throws {ApplicationError} 'locationPermissionDenied' */
    async function requireAccess() {
        const permission = await refreshPermission();
        if (!hasLocationAccess(permission)) {
            throw new ApplicationError(
                'locationPermissionDenied',
                `Location access is ${permission.access}`
            );
        }
        return permission;
    }

    async function getCurrentFix({timeoutMs = DEFAULT_FIX_TIMEOUT_MS} = {}) {
        const releaseWatch = acquireWatch();
        try {
            const {isLocationEnabled, hasGpsProvider} = await requireAccess();
            if (!isLocationEnabled) {
                throw new ApplicationError(
                    'locationDisabled',
                    'Location is off'
                );
            }
            if (!hasGpsProvider) {
                throw new ApplicationError(
                    'gpsProviderMissing',
                    'The device has no GPS provider'
                );
            }
            return await waitForFix(observable, timeoutMs);
        } finally {
            releaseWatch();
        }
    }

    const unsubscribeFromAppState = appState.subscribe(isActive => {
        updateWatch();
        if (isActive) {
            pollPermission();
        }
    });

    return {
        getState: observable.getState,
        subscribe: observable.subscribe,
        /** Every valid fix, on the device's date and with impossible measurements as null. */
        subscribeToFixes: fixEmitter.subscribe,
        initializeService: pollPermission,
        acquireWatch,
        refreshPermission,
        requireAccess,
        getCurrentFix,
        requestForegroundPermission: () =>
            applyPermission(permissions.requestForegroundLocation()),
        requestBackgroundPermission: () =>
            applyPermission(permissions.requestBackgroundLocation()),
        dispose() {
            unsubscribeFromAppState();
            watchRequests.clear();
            updateWatch();
        }
    };
}
