import {createSerialQueue} from '../../utils/createSerialQueue';

/** Revokes the tokens of ended sessions. A token stays listed until the server has answered. */
export function createTokenRevoker({api, credentialStore}) {
    const queue = createSerialQueue();

    async function revokeToken(accessToken) {
        const isRevoked = await api.revokeAccessToken(accessToken).then(
            () => true,
            error => error.code === 'sessionExpired'
        );
        if (isRevoked) {
            await credentialStore.updateCredentials(
                ({tokensToRevoke}) => ({
                    tokensToRevoke: tokensToRevoke.filter(
                        token => token !== accessToken
                    )
                }),
                {shouldApplyOnFailure: true}
            );
        }
    }

    return {
        revokePendingTokens: () =>
            queue.enqueue(async () => {
                for (const token of credentialStore.getCredentials()
                    .tokensToRevoke) {
                    await revokeToken(token);
                }
            }),
        waitUntilIdle: queue.waitUntilIdle
    };
}
