import {act, screen} from '@testing-library/react-native';

import {
    countRequests,
    EMAIL,
    OTHER_EMAIL,
    relaunchApplication,
    signIn
} from '../support/cloud';
import {createTestApplication} from '../support/createTestApplication';
import {renderRoute} from '../support/renderCloudScreens';

const SIGNED_IN_TEXT = `Signed in as ${EMAIL}`;

const requestLink = ({services}) => services.account.requestSignIn(EMAIL);

const openNewestLink = ({adapters}) =>
    act(async () => adapters.links.emitUrl(adapters.backend.outbox[0].link));

async function requestLinkOnOtherDevice({adapters}) {
    await requestLink(await createTestApplication({backend: adapters.backend}));
}

describe('a link that this device requested', () => {
    test('signs in and opens Settings while the app is running', async () => {
        const app = await renderRoute('SignIn', {prepare: requestLink});

        await openNewestLink(app);

        expect(await screen.findByText(SIGNED_IN_TEXT)).toBeOnTheScreen();
    });

    test('signs in and opens Settings when it launches the app', async () => {
        const {adapters, dispose, services} = await createTestApplication();
        await requestLink({services});
        dispose();
        adapters.links.setInitialUrl(adapters.backend.outbox[0].link);

        await renderRoute(null, {adapters, route: null});

        expect(await screen.findByText(SIGNED_IN_TEXT)).toBeOnTheScreen();
    });

    test('is ignored when the system delivers it again at a later launch', async () => {
        const app = await renderRoute('Jobs', {prepare: requestLink});
        await openNewestLink(app);
        await screen.findByText(SIGNED_IN_TEXT);
        await screen.unmount();
        app.adapters.links.setInitialUrl(app.backend.outbox[0].link);

        const relaunched = await relaunchApplication(app.application);

        expect(countRequests(relaunched, 'POST /auth/inspect')).toBe(1);
    });

    test('offers a new one when it has expired', async () => {
        const app = await renderRoute('Jobs', {prepare: requestLink});
        app.backend.expireSignInLinks();

        await openNewestLink(app);
        await screen.findByText('This link has expired');
        await app.pressButton('Get a new link');

        expect(
            await screen.findByRole('button', {name: 'Send a new link'})
        ).toBeOnTheScreen();
    });

    test('can be tried again after a connection failure', async () => {
        const app = await renderRoute('Jobs', {prepare: requestLink});
        app.backend.addFault({type: 'disconnect', count: 1});

        await openNewestLink(app);
        await app.pressButton('Try again');

        expect(await screen.findByText(SIGNED_IN_TEXT)).toBeOnTheScreen();
    });
});

describe('a link that this device did not request', () => {
    test('names its address and signs in only after confirmation', async () => {
        const app = await renderRoute('Jobs', {
            prepare: requestLinkOnOtherDevice
        });

        await openNewestLink(app);
        await screen.findByText(new RegExp(`only if ${EMAIL} is your address`));
        expect(countRequests(app, 'POST /auth/verify')).toBe(0);
        await app.pressButton('Yes, sign in');

        expect(await screen.findByText(SIGNED_IN_TEXT)).toBeOnTheScreen();
    });

    test('needs confirmation while this device waits for another address', async () => {
        const app = await renderRoute('Jobs', {
            prepare: ({services}) => services.account.requestSignIn(OTHER_EMAIL)
        });
        await requestLinkOnOtherDevice(app);

        await openNewestLink(app);

        expect(
            await screen.findByText('Sign in with this link?')
        ).toBeOnTheScreen();
    });

    test('leaves the current account signed in when it is declined', async () => {
        const app = await renderRoute('Jobs', {
            prepare: application => signIn(application, OTHER_EMAIL)
        });
        await requestLinkOnOtherDevice(app);

        await openNewestLink(app);
        await screen.findByText(`This signs you out of ${OTHER_EMAIL}.`);
        await app.pressButton('Cancel');

        expect(app.services.account.getState()).toMatchObject({
            email: OTHER_EMAIL,
            link: null
        });
    });
});

test.each([
    'swathline://sign-in',
    'swathline://jobs?token=link-1',
    'https://example.com/?token=link-1'
])('the URL %s is ignored', async url => {
    const {adapters, services} = await createTestApplication();

    adapters.links.emitUrl(url);

    expect(services.account.getState().link).toBeNull();
});
