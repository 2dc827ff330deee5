import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {ApplicationError} from '../../utils/ApplicationError';
import {
    countRequests,
    EMAIL,
    listCloudJobs,
    OTHER_EMAIL,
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
        const {application, tapButton, user} = await renderSettings(
            recordSprayJob
        );

        await user.press(getAutoBackupSwitch());
        await screen.findByText(
            /^1 job will be uploaded to operator@example.com/
        );
        expect(countRequests(application, 'PUT')).toBe(0);
        await tapButton('Turn on');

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

    test('includes another account’s jobs only when that is chosen', async () => {
        const {application, tapButton, user} = await renderSettings(
            async device => {
                await recordUploadedJob(device);
                await signIn(device, OTHER_EMAIL);
            }
        );

        await user.press(getAutoBackupSwitch());
        await screen.findByText(/^New jobs will be uploaded/);
        await user.press(
            screen.getByRole('checkbox', {
                name: 'Include another account’s work'
            })
        );
        await tapButton('Turn on');

        await waitFor(() =>
            expect(listCloudJobs(application, OTHER_EMAIL)).toHaveLength(1)
        );
    });

    test('turns on at once when there is nothing to upload', async () => {
        const {user} = await renderSettings(recordUploadedJob);

        await user.press(getAutoBackupSwitch());

        await waitFor(() => expect(getAutoBackupSwitch()).toBeChecked());
    });
});

test('Back up now uploads what it lists', async () => {
    const {application, backend, pressButton} = await renderSettings(
        async device => {
            await recordSprayJob(device);
            await device.services.documents
                .getCollection('field')
                .saveDocument({
                    id: device.adapters.createId(),
                    name: 'North 80'
                });
        }
    );
    await screen.findByText('To upload: 1 job and 1 field');

    await pressButton('Back up now');

    await screen.findByText('Nothing is waiting to upload');
    expect(listCloudJobs(application)).toHaveLength(1);
    expect(backend.listDocuments(EMAIL)).toHaveLength(1);
});

test('Sign out counts the jobs that are not backed up and the public links', async () => {
    const {pressButton} = await renderSettings(async device => {
        const {id} = await recordUploadedJob(device);
        await device.services.backup.shareJob(id);
        await recordSprayJob(device);
        await recordSprayJob(device, {status: 'paused'});
    });

    await pressButton('Sign out');

    expect(await screen.findByText('Not backed up: 2 jobs.')).toBeOnTheScreen();
    expect(screen.getByText('1 shared link stays public.')).toBeOnTheScreen();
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
            'Account deleted. Your jobs and fields are still on this device.'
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

    test('shows a failure that follows the closing of its dialog', async () => {
        const {pressButton, services, user} = await renderSettings(() => {});
        let rejectDeletion;
        jest.spyOn(services.account, 'deleteAccount').mockReturnValue(
            new Promise((resolve, reject) => (rejectDeletion = reject))
        );
        await pressButton('Delete account');
        await user.press(screen.getByRole('checkbox', {name: 'I understand'}));
        await pressButton('Delete for good');

        const [dialog] = screen.container.queryAll(
            ({type}) => type === 'Modal'
        );
        await fireEvent(dialog, 'requestClose');
        await act(async () => rejectDeletion(new ApplicationError('timeout')));

        expect(screen.queryByText('Delete your account?')).toBeNull();
        expect(screen.getByText(/connection is too slow/)).toBeOnTheScreen();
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
