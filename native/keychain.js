import {
    ACCESSIBLE,
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword
} from 'react-native-keychain';

const SERVICE = 'com.swathline.app.account';
const ENTRY_NAME = 'account';

export const keychain = {
    async readSecret() {
        const entry = await getGenericPassword({service: SERVICE});
        return entry ? entry.password : null;
    },

    async writeSecret(text) {
        const result = await setGenericPassword(ENTRY_NAME, text, {
            service: SERVICE,
            // Readable while the screen is locked; never copied to a backup.
            accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
        });
        if (!result) {
            throw new Error(`Keychain write failed: service=${SERVICE}`);
        }
    },

    async deleteSecret() {
        await resetGenericPassword({service: SERVICE});
    }
};
