import isEqual from 'fast-deep-equal';

import {ApplicationError} from '../../utils/ApplicationError';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {logError} from '../../utils/logError';

const EMPTY_CREDENTIALS = {
    /** `{userId, email, accessToken}` while signed in. */
    account: null,
    /** The address of an account whose token the server rejected. */
    expiredEmail: null,
    /** Whether that account has been deleted. */
    isAccountDeleted: false,
    /** The address to which this device last asked for a sign-in link. */
    requestedEmail: null,
    /** Android delivers the launching link again when the app is reopened from its task list. */
    usedLinkToken: null,
    /** Tokens of ended sessions that the server has yet to revoke. */
    tokensToRevoke: []
};

const isEmpty = credentials => isEqual(credentials, EMPTY_CREDENTIALS);

const createKeychainError = cause =>
    new ApplicationError('keychainFailed', 'Keychain access failed', {cause});

/** The one keychain entry. `onChange` receives the credentials after each read and update. */
export function createCredentialStore({keychain, onChange}) {
    const queue = createSerialQueue();
    let credentials = EMPTY_CREDENTIALS;

    function setCredentials(nextCredentials) {
        credentials = nextCredentials;
        onChange(credentials);
    }

    async function readEntry() {
        try {
            return {
                ...EMPTY_CREDENTIALS,
                ...JSON.parse(await keychain.readSecret())
            };
        } catch (error) {
            throw createKeychainError(error);
        }
    }

    async function writeEntry(entry) {
        try {
            await (isEmpty(entry)
                ? keychain.deleteSecret()
                : keychain.writeSecret(JSON.stringify(entry)));
        } catch (error) {
            throw createKeychainError(error);
        }
    }

    return {
        getCredentials: () => credentials,

        loadCredentials: () =>
            queue.enqueue(async () => setCredentials(await readEntry())),

        /**
         * Applies the patch that `createPatch(credentials)` returns. When the write fails, the call
         * rejects and nothing changes, unless `shouldApplyOnFailure` applies the patch in memory.
         */
        updateCredentials: (createPatch, {shouldApplyOnFailure = false} = {}) =>
            queue.enqueue(async () => {
                const entry = {...credentials, ...createPatch(credentials)};
                try {
                    await writeEntry(entry);
                } catch (error) {
                    if (!shouldApplyOnFailure) {
                        throw error;
                    }
                    logError('Keychain write failed', error);
                }
                setCredentials(entry);
            })
    };
}
