import {deleteUser} from './accountItems';
import {createErrorResponse, createResponse} from './responses';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const FIRST_CODE = 482913;

const normalizeEmail = email => email.trim().toLowerCase();

export const createAccountRoutes = store => {
    const requestSignIn = ({body}) => {
        const email = normalizeEmail(body.email);
        if (!EMAIL_PATTERN.test(email)) {
            return createErrorResponse(422, 'invalid_request');
        }
        const token = store.createToken('link');
        const code = String(FIRST_CODE + store.outbox.length);
        store.signInRequests.add({email, token, code});
        store.outbox.unshift({
            to: email,
            subject: 'Sign in to Swathline',
            link: `swathline://sign-in?token=${token}`,
            code
        });
        return createResponse(202);
    };

    const findSignInRequest = ({token, email, code}) =>
        [...store.signInRequests].find(request =>
            token
                ? request.token === token
                : request.email === normalizeEmail(email) &&
                  request.code === code
        );

    const inspectLink = ({body}) => {
        const request = findSignInRequest(body);
        return request
            ? createResponse(200, {email: request.email})
            : createErrorResponse(400, 'invalid_link');
    };

    const verifySignIn = ({body}) => {
        const request = findSignInRequest(body);
        if (!request) {
            return createErrorResponse(
                400,
                body.token ? 'invalid_link' : 'invalid_code'
            );
        }
        store.signInRequests.delete(request);
        const {email} = request;
        if (!store.usersByEmail.has(email)) {
            store.usersByEmail.set(email, {
                id: store.createToken('user'),
                email,
                changes: [],
                items: new Map(),
                usedBytes: 0
            });
        }
        const user = store.usersByEmail.get(email);
        const accessToken = store.createToken('access');
        store.usersByAccessToken.set(accessToken, user);
        return createResponse(200, {userId: user.id, email, accessToken});
    };

    const signOut = ({accessToken}) => {
        store.usersByAccessToken.delete(accessToken);
        return createResponse(204);
    };

    const deleteAccount = ({user}) => {
        deleteUser(store, user);
        return createResponse(204);
    };

    return [
        {
            pattern: /^POST \/auth\/request$/,
            isPublic: true,
            handle: requestSignIn
        },
        {
            pattern: /^POST \/auth\/inspect$/,
            isPublic: true,
            handle: inspectLink
        },
        {
            pattern: /^POST \/auth\/verify$/,
            isPublic: true,
            handle: verifySignIn
        },
        {pattern: /^POST \/auth\/logout$/, handle: signOut},
        {pattern: /^DELETE \/account$/, handle: deleteAccount}
    ];
};
