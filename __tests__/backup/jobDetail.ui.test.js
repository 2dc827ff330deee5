import {act, screen, waitFor} from '@testing-library/react-native';

import {formatArea} from '../../utils/format';
import {
    countRequests,
    createDivergedJob,
    listCloudJobs,
    recordSprayJob,
    recordUploadedJob
} from '../support/cloud';
import {renderSignedInJobDetail} from '../support/renderCloudScreens';

async function recordSharedJob(application) {
    const job = await recordUploadedJob(application);
    await application.services.backup.shareJob(job.id);
    return job;
}

describe('Upload', () => {
    test('shows progress, and a second tap sends nothing more', async () => {
        const {application, backend, pressButton} =
            await renderSignedInJobDetail();
        const release = backend.addFault({type: 'stall', request: 'PUT'});

        await pressButton('Upload');
        await screen.findByRole('progressbar', {name: 'Uploading'});
        await pressButton('Upload');
        await act(async () => release());

        await screen.findByText('Backed up');
        expect(countRequests(application, 'PUT')).toBe(1);
    });

    test('shows a failure with its cause', async () => {
        const {backend, pressButton} = await renderSignedInJobDetail();
        backend.addFault({type: 'disconnect'});

        await pressButton('Upload');

        await screen.findByText('Upload failed');
        expect(screen.getByText(/could not be reached/)).toBeOnTheScreen();
    });

    test('says what to do with a job that is too large', async () => {
        const {backend, pressButton} = await renderSignedInJobDetail();
        backend.addFault({type: 'status', status: 413});

        await pressButton('Upload');

        await screen.findByText('Upload failed');
        expect(screen.getAllByText(/Tap Export to keep a copy/)).not.toEqual(
            []
        );
        expect(screen.queryByText(/tries again/)).toBeNull();
    });

    test('says that the backup is full', async () => {
        const {backend, pressButton} = await renderSignedInJobDetail();
        backend.setQuotaBytes(1);

        await pressButton('Upload');

        await screen.findByText('Upload failed');
        expect(screen.getAllByText(/^Your backup is full/)).not.toEqual([]);
    });

    test('says that a busy service is tried again', async () => {
        const {backend, pressButton} = await renderSignedInJobDetail();
        backend.addFault({
            type: 'status',
            status: 503,
            code: 'server_busy',
            retryAfterS: 30
        });

        await pressButton('Upload');

        expect(
            await screen.findByText(/is busy\. .* tries again by itself/)
        ).toBeOnTheScreen();
    });

    test('asks for sign-in while signed out', async () => {
        const {pressButton, services} = await renderSignedInJobDetail();
        await act(services.account.signOut);

        await pressButton('Upload');
        await pressButton('Sign in');

        expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
    });

    test('explains that a paused job has to be finished', async () => {
        const {pressButton} = await renderSignedInJobDetail(application =>
            recordSprayJob(application, {status: 'paused'})
        );

        await pressButton('Upload');

        expect(screen.getByText('Finish this job first')).toBeOnTheScreen();
    });
});

test('an edit shows as changed since backup', async () => {
    const {job, services} = await renderSignedInJobDetail(recordUploadedJob);

    await act(() => services.jobs.updateJob(job.id, {notes: 'Edited'}));

    expect(await screen.findByText('Changed since backup')).toBeOnTheScreen();
});

describe('a conflict', () => {
    const renderDivergedJob = () =>
        renderSignedInJobDetail(
            async application => (await createDivergedJob(application)).job
        );

    test('lists what differs, and nothing else', async () => {
        const {application, job, pressButton} = await renderDivergedJob();

        await pressButton('Upload');

        const [cloudJob] = listCloudJobs(application);
        await screen.findByLabelText(
            'Notes. This device: Phone. Backup: Tablet.'
        );
        expect(
            screen.getByLabelText(
                `Covered. This device: ${formatArea(
                    job.areaM2,
                    'acres'
                )}. Backup: ${formatArea(cloudJob.areaM2, 'acres')}.`
            )
        ).toBeOnTheScreen();
        expect(screen.queryByLabelText(/^Crop\. /)).toBeNull();
    });

    test.each([
        [/^Both/, 'Keep both', ['Phone', 'Tablet']],
        [/^This device’s/, 'Replace the backup', ['Phone']],
        [/^The backup’s/, 'Replace this device’s', ['Tablet']]
    ])('is resolved by %s', async (optionName, buttonName, expectedNotes) => {
        const {application, pressButton, user} = await renderDivergedJob();

        await pressButton('Upload');
        await user.press(await screen.findByRole('radio', {name: optionName}));
        await pressButton(buttonName);

        await screen.findByText('Backed up');
        await waitFor(() =>
            expect(
                listCloudJobs(application)
                    .map(job => job.notes)
                    .sort()
            ).toEqual(expectedNotes)
        );
    });

    test('has no default answer that a double tap could give', async () => {
        const {pressButton} = await renderDivergedJob();

        await pressButton('Upload');

        expect(
            await screen.findByRole('button', {name: 'Choose a version'})
        ).toBeDisabled();
    });

    test('can be decided later', async () => {
        const {pressButton} = await renderDivergedJob();
        await pressButton('Upload');
        await pressButton('Decide later');

        await pressButton('Compare versions');

        expect(screen.getByText('Keep which version?')).toBeOnTheScreen();
    });
});

describe('Share link', () => {
    test('on a local job asks first, then uploads and opens the share sheet', async () => {
        const {adapters, application, tapButton} =
            await renderSignedInJobDetail();

        await tapButton('Share link');
        await screen.findByText('Upload this job to share it?');
        expect(countRequests(application, 'PUT')).toBe(0);
        await tapButton('Upload and share');

        await screen.findByText('Shared by link');
        const [{shareToken}] = listCloudJobs(application);
        expect(adapters.share.sharedUrls).toEqual([
            {url: expect.stringContaining(shareToken), title: 'North quarter'}
        ]);
    });

    test('is not confirmed by the second tap of a double tap', async () => {
        const {pressButton, tapAgain} = await renderSignedInJobDetail();

        await pressButton('Share link');
        await tapAgain('Upload and share');

        expect(
            screen.getByText('Upload this job to share it?')
        ).toBeOnTheScreen();
    });

    test('on a changed job can share the older version without an upload', async () => {
        const {application, job, services, tapButton} =
            await renderSignedInJobDetail(recordUploadedJob);
        await act(() => services.jobs.updateJob(job.id, {notes: 'Edited'}));
        await screen.findByText('Changed since backup');

        await tapButton('Share link');
        await tapButton('Share older version');

        await screen.findByText('Shared by link');
        expect(countRequests(application, 'PUT')).toBe(1);
    });

    test('turned off offline is shown as pending until it is revoked', async () => {
        const {adapters, application, pressButton} =
            await renderSignedInJobDetail(recordSharedJob);
        await act(async () => adapters.network.setOnline(false));

        await pressButton('Turn off link');
        await screen.findByText('Waiting to turn off the link');
        await act(async () => adapters.network.setOnline(true));

        await waitFor(() =>
            expect(
                screen.queryByText('Waiting to turn off the link')
            ).toBeNull()
        );
        expect(listCloudJobs(application)).toMatchObject([{shareToken: null}]);
    });
});
