import {createFakePreferenceStorage} from './preferenceStorage';

const SECRET_KEY = 'keychain';

/** Keeps the one secret in `storage`, which has the preferenceStorage interface. */
export function createFakeKeychain(storage = createFakePreferenceStorage()) {
    return {
        readSecret: () => storage.getItem(SECRET_KEY),
        writeSecret: text => storage.setItem(SECRET_KEY, text),
        deleteSecret: () => storage.removeItem(SECRET_KEY)
    };
}
