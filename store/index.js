import {configureStore} from '@reduxjs/toolkit';
import {FLUSH, PERSIST, persistStore, REHYDRATE} from 'redux-persist';

import {createRootReducer} from '../reducers';

/** `rehydration` resolves once the stored preferences are in the store. */
export function createStore({preferenceStorage}) {
    const store = configureStore({
        reducer: createRootReducer(preferenceStorage),
        middleware: getDefaultMiddleware =>
            getDefaultMiddleware({
                // Both checks would traverse the whole state on every GPS fix.
                immutableCheck: false,
                serializableCheck: {
                    ignoredActions: [FLUSH, PERSIST, REHYDRATE],
                    ignoreState: true
                }
            })
    });
    let persistor;
    const rehydration = new Promise(resolve => {
        persistor = persistStore(store, null, resolve);
    });

    return {store, persistor, rehydration};
}
