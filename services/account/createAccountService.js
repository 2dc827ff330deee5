import {ApplicationError} from '../../utils/ApplicationError';
import {createObservable} from '../../utils/createObservable';
import {logError} from '../../utils/logError';
import {createCredentialStore} from './createCredentialStore';
import {createLinkHandler} from './createLinkHandler';
import {createTokenRevoker} from './createTokenRevoker';

const normalizeEmail = email => email.trim().toLowerCase();

/** The credentials patch that ends the current session and lists its token for revocation. */
const createSignOutPatch = ({account, tokensToRevoke}) => ({
    account: null,
    expiredEmail: null,
    isAccountDeleted: false,
    requestedEmail: null,
    usedLinkToken: null,
    tokensToRevoke: account
        ? [...tokensToRevoke, account.accessToken]
        : tokensToRevoke
});

export function createAccountService({
    api,
    connectivity,
    adapters,
    onAccountDeleted
}) {
    const {appState, configuration, keychain, links} = adapters;
    const {getState, setState, subscribe} = createObservable({
        isAvailable: Boolean(configuration.serverUrl),
        userId: null,
        email: null,
        expiredEmail: null,
        isAccountDeleted: false,
        requestedEmail: null,
        isKeychainUnreadable: false,
        link: null
    });
    const credentialStore = createCredentialStore({
        keychain,
        onChange: applyCredentials
    });
    const {getCredentials, updateCredentials} = credentialStore;
    const {revokePendingTokens, waitUntilIdle} = createTokenRevoker({
        api,
        credentialStore
    });
    const {handleUrl, ...linkCommands} = createLinkHandler({
        api,
        getCredentials,
        signIn,
        onChange: link => setState({link})
    });
    let session = null;
    let sessionController = null;
    let unsubscribers = [];

    function replaceSession(account) {
        sessionController?.abort();
        sessionController = new AbortController();
        session = account && {
            ...account,
            signal: sessionController.signal,
            expireSession: cause => expireSession(account, cause)
        };
    }

    function applyCredentials({
        account,
        expiredEmail,
        isAccountDeleted,
        requestedEmail
    }) {
        if (account?.accessToken !== session?.accessToken) {
            replaceSession(account);
        }
        setState({
            userId: account?.userId ?? null,
            email: account?.email ?? null,
            expiredEmail,
            isAccountDeleted,
            requestedEmail,
            isKeychainUnreadable: false
        });
    }

    // A 401 can arrive after another sign-in, and then does not apply to the current token.
    async function expireSession(
        {userId, accessToken},
        {isAccountDeleted = false} = {}
    ) {
        await updateCredentials(
            ({account}) =>
                account?.accessToken === accessToken
                    ? {
                          account: null,
                          expiredEmail: account.email,
                          isAccountDeleted
                      }
                    : {},
            {shouldApplyOnFailure: true}
        );
        if (isAccountDeleted) {
            await onAccountDeleted(userId);
        }
    }

    async function loadCredentials() {
        try {
            await credentialStore.loadCredentials();
            revokePendingTokens();
        } catch (error) {
            logError('Keychain read failed', error);
            setState({isKeychainUnreadable: true});
        }
    }

    const handleForeground = () =>
        getState().isKeychainUnreadable
            ? loadCredentials()
            : revokePendingTokens();

    async function signIn(signInCredentials) {
        const {userId, email, accessToken} = await api.verifySignIn(
            signInCredentials
        );
        await updateCredentials(credentials => ({
            ...createSignOutPatch(credentials),
            account: {userId, email, accessToken},
            usedLinkToken: signInCredentials.token ?? null
        }));
        revokePendingTokens();
        return {email};
    }

    const setRequestedEmail = requestedEmail =>
        updateCredentials(() => ({requestedEmail}), {
            shouldApplyOnFailure: true
        });

    function requireSession() {
        if (!session) {
            throw new ApplicationError('signedOut', 'No account is signed in');
        }
        return session;
    }

    return {
        getState,
        subscribe,
        waitUntilIdle,
        ...linkCommands,

        /** @returns {import('../../api/createHttpClient').Session|null} */
        getSession: () => session,
        requireSession,

        async initializeService() {
            await loadCredentials();
            unsubscribers = [
                links.subscribe(handleUrl),
                connectivity.subscribe(
                    ({isOnline}) => isOnline && revokePendingTokens()
                ),
                appState.subscribe(isActive => isActive && handleForeground())
            ];
            Promise.resolve(links.getInitialUrl())
                .then(handleUrl)
                .catch(error =>
                    logError('Reading the launch URL failed', error)
                );
        },

        async requestSignIn(email) {
            await api.requestSignIn(normalizeEmail(email));
            await setRequestedEmail(normalizeEmail(email));
        },

        cancelSignIn: () => setRequestedEmail(null),

        signInWithCode: code =>
            signIn({
                email: getCredentials().requestedEmail,
                code
            }),

        /** Needs no connection: the token is revoked when there is one. */
        async signOut() {
            await updateCredentials(createSignOutPatch);
            revokePendingTokens();
        },

        async deleteAccount() {
            const deletedSession = requireSession();
            await api.deleteAccount(deletedSession);
            await updateCredentials(
                credentials =>
                    createSignOutPatch({...credentials, account: null}),
                {shouldApplyOnFailure: true}
            );
            await onAccountDeleted(deletedSession.userId);
        },

        dispose() {
            unsubscribers.forEach(unsubscribe => unsubscribe());
            replaceSession(null);
        }
    };
}
