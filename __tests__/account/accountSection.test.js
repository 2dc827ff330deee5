import {act, screen, waitFor} from '@testing-library/react-native';

import {
    countRequests,
    listCloudJobs,
    recordSprayJob,
    recordUploadedJob,
    signIn
} from '../support/cloud';
import {renderRoute} from '../support/renderCloudScreens';

const getAutoBackupSwitch = () =>
    screen.getByRole('switch', {name: 'Auto backup'});

const renderSettings = createJob =>
    renderRoute('Settings', {
        async prepare(application) {
            await signIn(application);
            return createJob(application);
        }
    });

describe('Auto backup', () => {
    test('leads to sign-in while signed out', async () => {
        const {user} = await renderRoute('Settings');

        await user.press(getAutoBackupSwitch());

        expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
    });

    test('asks before it uploads the existing jobs', async () => {
        const {application, tap, user} = await renderSettings(recordSprayJob);

        await user.press(getAutoBackupSwitch());
        await screen.findByText(
            /^1 finished job will be uploaded to operator@example.com/
        );
        expect(countRequests(application, 'PUT')).toBe(0);
        await tap('Turn on');

        await waitFor(() => expect(listCloudJobs(application)).toHaveLength(1));
        expect(getAutoBackupSwitch()).toBeChecked();
    });

    test('is not confirmed by the second tap of a double tap', async () => {
        const {tapAgain, user} = await renderSettings(recordSprayJob);

        await user.press(getAutoBackupSwitch());
        await tapAgain('Turn on');

        expect(screen.getByText('Turn on auto backup?')).toBeOnTheScreen();
        expect(getAutoBackupSwitch()).not.toBeChecked();
    });

    test('turns on at once when there is nothing to upload', async () => {
        const {user} = await renderSettings(recordUploadedJob);

        await user.press(getAutoBackupSwitch());

        await waitFor(() => expect(getAutoBackupSwitch()).toBeChecked());
    });
});

test('Sign out keeps the jobs', async () => {
    const {pressButton, services} = await renderSettings(recordUploadedJob);

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    await screen.findByRole('button', {name: 'Sign in'});
    expect(await services.jobs.listJobs()).toHaveLength(1);
});

describe('Delete account', () => {
    test('removes the cloud copies after confirmation', async () => {
        const {application, pressButton, user} = await renderSettings(
            recordUploadedJob
        );

        await pressButton('Delete account');
        await user.press(screen.getByRole('checkbox', {name: 'I understand'}));
        await pressButton('Delete for good');

        await screen.findByText(
            'Account deleted. Your jobs are still on this device.'
        );
        expect(listCloudJobs(application)).toEqual([]);
    });

    test('shows a failure in its dialog', async () => {
        const {backend, pressButton, user} = await renderSettings(
            recordUploadedJob
        );
        backend.addFault({type: 'status', status: 503});

        await pressButton('Delete account');
        await user.press(screen.getByRole('checkbox', {name: 'I understand'}));
        await pressButton('Delete for good');

        expect(
            await screen.findByText(/The backup service has a problem/)
        ).toBeOnTheScreen();
    });
});

test('a cloud deletion made offline is shown as pending until it completes', async () => {
    const {
        adapters,
        prepared: job,
        services
    } = await renderSettings(recordUploadedJob);
    const pendingText = 'Delete the cloud copy of “North quarter”';

    await act(async () => {
        adapters.network.setOnline(false);
        await services.backup.deleteJob(job.id, {shouldDeleteCloudCopy: true});
    });
    await screen.findByText(pendingText);
    await act(async () => adapters.network.setOnline(true));

    await waitFor(() => expect(screen.queryByText(pendingText)).toBeNull());
});

test('a build without a server address says so and offers no sign-in', async () => {
    await renderRoute('Settings', {
        adapters: {configuration: {serverUrl: null}}
    });

    expect(
        screen.getByText('Backup is not available in this version of the app.')
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Sign in'})).toBeNull();
});
