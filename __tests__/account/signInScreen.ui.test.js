import {act, screen} from '@testing-library/react-native';

import {
    countRequests,
    createSecondDevice,
    EMAIL,
    recordUploadedJob,
    signIn
} from '../support/cloud';
import {renderRoute} from '../support/renderCloudScreens';

afterEach(() => jest.restoreAllMocks());

describe('the email step', () => {
    test.each(['operator', 'operator@example', 'two words@example.com'])(
        'refuses %j without a request',
        async email => {
            const {backend, pressButton, user} = await renderRoute('SignIn');

            await user.paste(screen.getByLabelText('Email'), email);
            await pressButton('Send sign-in link');

            await screen.findByText(
                'Enter an email address like name@example.com.'
            );
            expect(backend.requests).toEqual([]);
        }
    );

    test('keeps the address and says what to do when the request is refused', async () => {
        const {backend, pressButton, user} = await renderRoute('SignIn');
        backend.addFault({type: 'status', status: 429});

        await user.paste(screen.getByLabelText('Email'), EMAIL);
        await pressButton('Send sign-in link');

        await screen.findByText(
            'Too many tries. Wait a few minutes, then try again.'
        );
        expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
    });

    test('sends one mail for a double tap', async () => {
        const {backend, pressButton, user} = await renderRoute('SignIn');
        const release = backend.addFault({type: 'stall'});

        await user.paste(screen.getByLabelText('Email'), EMAIL);
        await pressButton('Send sign-in link');
        await pressButton('Send sign-in link');
        await act(async () => release());

        await screen.findByText('Check your email');
        expect(backend.outbox).toHaveLength(1);
    });
});

describe('the code step', () => {
    const renderCodeStep = () =>
        renderRoute('SignIn', {
            prepare: ({services}) => services.account.requestSignIn(EMAIL)
        });

    test('accepts the code with spaces', async () => {
        const {backend, pressButton, user} = await renderCodeStep();

        await user.paste(
            screen.getByLabelText('6-digit code'),
            backend.outbox[0].code.replace(/\d{3}/g, ' $&')
        );
        await pressButton('Sign in');

        expect(await screen.findByText('Signed in')).toBeOnTheScreen();
    });

    test.each([
        ['000000', /That code is wrong or has expired/],
        ['123', 'Enter the 6 digits from the email.']
    ])('explains the code %s', async (code, expectedMessage) => {
        const {pressButton, user} = await renderCodeStep();

        await user.paste(screen.getByLabelText('6-digit code'), code);
        await pressButton('Sign in');

        expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    });

    test('sends a new link', async () => {
        const {backend, pressButton} = await renderCodeStep();

        await pressButton('Send a new link');

        await screen.findByText('A new link is on its way.');
        expect(backend.outbox).toHaveLength(2);
    });

    test('returns to the address for correction', async () => {
        const {pressButton} = await renderCodeStep();

        await pressButton('Use a different email');

        expect(await screen.findByLabelText('Email')).toHaveDisplayValue(EMAIL);
    });
});

test('an expired session is explained, with its address ready for a new link', async () => {
    const {backend, pressButton} = await renderRoute('SignIn', {
        prepare: signIn
    });
    backend.expireSessions();

    await pressButton('Restore jobs');

    await screen.findByText('Your sign-in has expired');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

describe('Restore jobs', () => {
    const renderWithCloudJobs = () =>
        renderRoute('SignIn', {
            async prepare(application) {
                await signIn(application);
                const secondDevice = await createSecondDevice(application);
                await recordUploadedJob(secondDevice, {name: 'Home 80'});
                return recordUploadedJob(secondDevice, {name: 'Creek bottom'});
            }
        });

    test('shows its progress and can be stopped', async () => {
        const {backend, pressButton} = await renderWithCloudJobs();
        backend.addFault({type: 'stall', request: 'GET /jobs/'});

        await pressButton('Restore jobs');
        await screen.findByRole('progressbar', {name: 'Restoring job 1 of 2'});
        await pressButton('Stop');

        expect(await screen.findByText('Restore stopped')).toBeOnTheScreen();
    });

    test('names a job that could not be restored', async () => {
        jest.spyOn(console, 'warn').mockImplementation(() => {});
        const {
            backend,
            prepared: job,
            pressButton
        } = await renderWithCloudJobs();
        backend.addFault({
            type: 'status',
            status: 500,
            request: `GET /jobs/${job.id}`
        });

        await pressButton('Restore jobs');

        expect(
            await screen.findByText(/^Creek bottom could not be restored/)
        ).toBeOnTheScreen();
    });

    test('says so when the account has no jobs', async () => {
        const {pressButton} = await renderRoute('SignIn', {prepare: signIn});

        await pressButton('Restore jobs');

        expect(
            await screen.findByText(
                'This account has no backed-up jobs or fields yet.'
            )
        ).toBeOnTheScreen();
    });

    test('without a connection says what to do', async () => {
        const {adapters, application, pressButton} = await renderRoute(
            'SignIn',
            {prepare: signIn}
        );
        await act(async () => adapters.network.setOnline(false));

        await pressButton('Restore jobs');

        await screen.findByText(
            'No connection. Try again when you have signal.'
        );
        expect(countRequests(application, 'GET /jobs')).toBe(0);
    });
});
