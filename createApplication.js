import './i18n';
import {openDatabase} from './database/openDatabase';
import {accountStateChanged} from './reducers/account_reducer';
import {backupStateChanged} from './reducers/backup_reducer';
import {boundaryDriveStateChanged} from './reducers/boundary_drive_reducer';
import {connectivityStateChanged} from './reducers/connectivity_reducer';
import {coverageStateChanged} from './reducers/coverage_reducer';
import {lineDraftStateChanged} from './reducers/line_draft_reducer';
import {locationStateChanged} from './reducers/location_reducer';
import {offlineMapsStateChanged} from './reducers/offline_maps_reducer';
import {
    preferencesChanged,
    selectPreferences
} from './reducers/preferences_reducer';
import {recordingStateChanged} from './reducers/recording_reducer';
import {tankStateChanged} from './reducers/tank_reducer';
import {createServices} from './services/createServices';
import {createStore} from './store';
import {subscribeWhileActive} from './utils/subscribeWhileActive';

// The action that copies each service's state into its slice.
const STATE_ACTION_BY_SERVICE = {
    account: accountStateChanged,
    backup: backupStateChanged,
    boundaryDrive: boundaryDriveStateChanged,
    connectivity: connectivityStateChanged,
    coverage: coverageStateChanged,
    lineDraft: lineDraftStateChanged,
    location: locationStateChanged,
    offlineMaps: offlineMapsStateChanged,
    recorder: recordingStateChanged,
    tank: tankStateChanged
};

const createAutoBackupSetting = store => ({
    getUserId: () => selectPreferences(store.getState()).autoBackupUserId,
    setUserId: userId =>
        store.dispatch(preferencesChanged({autoBackupUserId: userId}))
});

function mirrorServiceStates({services, store, appState}) {
    for (const [name, createAction] of Object.entries(
        STATE_ACTION_BY_SERVICE
    )) {
        const copyState = () =>
            store.dispatch(createAction(services[name].getState()));
        copyState();
        subscribeWhileActive(appState, services[name].subscribe, copyState);
    }
}

/**
 * Builds everything that runs outside React from the device's adapters.
 * `services` is empty until `launchServices` has resolved.
 */
export function createApplication(adapters) {
    const services = {};
    const {store, persistor, rehydration} = createStore({
        preferenceStorage: adapters.preferenceStorage
    });
    let launchPromise = null;

    function dispose() {
        Object.values(services).forEach(service => service.dispose?.());
    }

    async function startServices() {
        const database = await openDatabase(adapters.sqlDriver);
        await rehydration;
        Object.assign(
            services,
            createServices({
                database,
                adapters,
                autoBackupSetting: createAutoBackupSetting(store),
                getUnits: () => selectPreferences(store.getState()).units,
                isSoundOn: () => selectPreferences(store.getState()).isSoundOn
            })
        );
        mirrorServiceStates({services, store, appState: adapters.appState});
        for (const service of Object.values(services)) {
            await service.initializeService?.();
        }
    }

    /** Runs once, however often the UI mounts; after a failure it can run again. */
    function launchServices() {
        launchPromise ??= startServices().catch(error => {
            dispose();
            launchPromise = null;
            throw error;
        });
        return launchPromise;
    }

    return {adapters, services, store, persistor, launchServices, dispose};
}
