import {combineReducers} from '@reduxjs/toolkit';
import {createMigrate, persistReducer} from 'redux-persist';

import account from './account_reducer';
import backup from './backup_reducer';
import boundaryDrive from './boundary_drive_reducer';
import connectivity from './connectivity_reducer';
import coverage from './coverage_reducer';
import lineDraft from './line_draft_reducer';
import location from './location_reducer';
import offlineMaps from './offline_maps_reducer';
import preferences, {PREFERENCE_MIGRATIONS} from './preferences_reducer';
import recording from './recording_reducer';
import recordingView from './recording_view_reducer';
import tank from './tank_reducer';

export function createRootReducer(preferenceStorage) {
    const persistence = {
        key: 'preferences',
        version: 2,
        migrate: createMigrate(PREFERENCE_MIGRATIONS),
        storage: preferenceStorage,
        // With a timeout, slow storage would be overwritten with the defaults.
        timeout: 0
    };

    return combineReducers({
        account,
        backup,
        boundaryDrive,
        connectivity,
        coverage,
        lineDraft,
        location,
        offlineMaps,
        preferences: persistReducer(persistence, preferences),
        recording,
        recordingView,
        tank
    });
}
