import {act, screen, waitFor} from '@testing-library/react-native';

import {
    bringToForeground,
    createDivergedJob,
    createSecondDevice,
    listCloudJobs,
    recordSprayJob,
    recordUploadedJob,
    waitForCloud
} from '../support/cloud';
import {renderSignedInJobDetail} from '../support/renderCloudScreens';

const DAY_MS = 24 * 60 * 60 * 1000;
const CLOUD_PROMPT_TITLE = 'Delete the cloud copy too?';

async function confirmDeletion({pressButton}) {
    await pressButton('Delete');
    await screen.findByText('Delete “North quarter”?');
    await pressButton('Delete');
}

test('a local job is deleted after one confirmation', async () => {
    const app = await renderSignedInJobDetail();

    await confirmDeletion(app);

    expect(await screen.findByText('No jobs yet')).toBeOnTheScreen();
});

test.each([
    ['Keep the cloud copy', 1],
    ['Delete it too', 0]
])('%s leaves %d jobs in the cloud', async (optionName, expectedCount) => {
    const app = await renderSignedInJobDetail(recordUploadedJob);

    await confirmDeletion(app);
    await app.user.press(screen.getByRole('radio', {name: optionName}));
    await app.pressButton('Delete');

    await screen.findByText('No jobs yet');
    await act(() => waitForCloud(app));
    expect(listCloudJobs(app)).toHaveLength(expectedCount);
});

test('a double tap on Delete does not answer the cloud prompt', async () => {
    const app = await renderSignedInJobDetail(recordUploadedJob);

    await confirmDeletion(app);
    await app.pressButton('Delete');

    expect(screen.getByText(CLOUD_PROMPT_TITLE)).toBeOnTheScreen();
});

test('an answer does not apply to a version that arrives after it', async () => {
    const app = await renderSignedInJobDetail(recordUploadedJob);
    await confirmDeletion(app);
    await app.user.press(screen.getByRole('radio', {name: 'Delete it too'}));

    app.backend.simulateOtherDeviceUpload(app.job.id, {crop: 'Corn'});
    await act(() => bringToForeground(app));

    expect(
        screen.getByRole('radio', {name: 'Delete it too'})
    ).not.toBeChecked();
});

test('deleting the cloud copy warns of another device’s changes', async () => {
    const app = await renderSignedInJobDetail(
        async application => (await createDivergedJob(application)).job
    );

    await confirmDeletion(app);

    expect(
        await screen.findByText(/changes from another device/)
    ).toBeOnTheScreen();
});

test('cancelling the cloud prompt deletes nothing', async () => {
    const app = await renderSignedInJobDetail(recordUploadedJob);

    await confirmDeletion(app);
    await app.pressButton('Cancel');

    await waitFor(() =>
        expect(screen.queryByText(CLOUD_PROMPT_TITLE)).toBeNull()
    );
    expect(await app.services.jobs.listJobs()).toHaveLength(1);
});

test('the cloud prompt appears after an upload whose response was lost', async () => {
    const app = await renderSignedInJobDetail();
    app.backend.addFault({type: 'dropResponse', count: 1});
    await app.pressButton('Upload');
    await screen.findByText('Upload failed');

    await confirmDeletion(app);

    expect(screen.getByText(CLOUD_PROMPT_TITLE)).toBeOnTheScreen();
});

test('a cloud copy that another device has deleted is not promised', async () => {
    const app = await renderSignedInJobDetail(recordUploadedJob);
    await act(async () => {
        const secondDevice = await createSecondDevice(app);
        await secondDevice.services.backup.restoreJobs();
        await secondDevice.services.backup.deleteJob(app.job.id, {
            shouldDeleteCloudCopy: true
        });
        await waitForCloud(secondDevice);
    });

    await app.pressButton('Delete');

    expect(
        await screen.findByText(/so the job cannot be restored/)
    ).toBeOnTheScreen();
});

test.each([
    [true, /^You can restore the job later$/],
    [false, /may be gone\. Last checked May 12, 2026/]
])(
    'with isOnline %s, keeping the cloud copy says %s',
    async (isOnline, expectedText) => {
        const app = await renderSignedInJobDetail(recordUploadedJob);
        await act(async () => app.adapters.network.setOnline(isOnline));

        await confirmDeletion(app);

        expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    }
);

test('a cloud copy in a signed-out account is mentioned', async () => {
    const app = await renderSignedInJobDetail(recordUploadedJob);
    await act(app.services.account.signOut);

    await app.pressButton('Delete');

    expect(
        screen.getByText(/stays in an account that is signed out/)
    ).toBeOnTheScreen();
});

test.each([
    ['spray', 729, true],
    ['spray', 732, false],
    ['tillage', 1, false]
])(
    'for a %s job of %d days ago, record keeping is mentioned: %s',
    async (implementType, ageDays, isNoteExpected) => {
        const app = await renderSignedInJobDetail(application =>
            recordSprayJob(application, {
                implementType,
                ageMs: ageDays * DAY_MS
            })
        );

        await app.pressButton('Delete');

        expect(screen.queryByText(/records may have to be kept/) !== null).toBe(
            isNoteExpected
        );
    }
);
