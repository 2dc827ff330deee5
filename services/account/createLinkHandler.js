import {isInvalidInputError} from '../../utils/isInvalidInputError';

// React Native's URL class does not parse custom schemes.
const SIGN_IN_LINK_PATTERN =
    /^swathline:\/\/sign-in\/?\?(?:[^#]*&)?token=([\w-]+)/;

/**
 * Signs in from a mailed link. A link that this device did not request needs confirmation: it could
 * belong to someone else's account, which would then receive this device's backups.
 *
 * `onChange` receives null or `{status, email?, errorCode?}`, where `status` is 'checking',
 * 'unconfirmed', 'signedIn', 'expired' or 'failed'.
 */
export function createLinkHandler({api, getCredentials, signIn, onChange}) {
    let currentToken = null;

    async function runLinkStep(step) {
        const token = currentToken;
        onChange({status: 'checking'});
        const link = await step(token).catch(error => ({
            status: isInvalidInputError(error) ? 'expired' : 'failed',
            errorCode: error.code
        }));
        if (token === currentToken) {
            onChange(link);
        }
    }

    async function consumeLink(token) {
        const {email} = await signIn({token});
        return {status: 'signedIn', email};
    }

    async function checkLink(token) {
        const {email} = await api.inspectLink(token);
        const isRequested = email === getCredentials().requestedEmail;
        return isRequested && token === currentToken
            ? consumeLink(token)
            : {status: 'unconfirmed', email};
    }

    return {
        async handleUrl(url) {
            const token = url?.match(SIGN_IN_LINK_PATTERN)?.[1];
            if (
                token &&
                token !== currentToken &&
                token !== getCredentials().usedLinkToken
            ) {
                currentToken = token;
                await runLinkStep(checkLink);
            }
        },
        confirmLink: () => runLinkStep(consumeLink),
        retryLink: () => runLinkStep(checkLink),
        dismissLink() {
            currentToken = null;
            onChange(null);
        }
    };
}
