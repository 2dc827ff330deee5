import {
    callPreview,
    navigate,
    pressButton,
    recordJob,
    setOnline,
    signIn
} from '../../browser';

const DAY_MS = 24 * 60 * 60 * 1000;

async function openJob(page) {
    await signIn(page);
    const job = await recordJob(page, {ageMs: DAY_MS});
    await navigate(page, 'JobDetail', {jobId: job.id});
    return job;
}

async function openUploadedJob(page) {
    const job = await openJob(page);
    await callPreview(page, 'services.backup.uploadJob', job.id);
    return job;
}

async function openSharedJob(page) {
    await callPreview(
        page,
        'services.backup.shareJob',
        (
            await openUploadedJob(page)
        ).id
    );
    await page
        .getByRole('button', {name: 'Share link'})
        .scrollIntoViewIfNeeded();
}

const arrangeUpload = fault => async page => {
    await openJob(page);
    await callPreview(page, 'adapters.backend.addFault', {
        request: 'PUT',
        ...fault
    });
    await pressButton(page, 'Upload');
};

async function openConflict(page) {
    const job = await openUploadedJob(page);
    await callPreview(
        page,
        'adapters.backend.simulateOtherDeviceUpload',
        job.id,
        {
            areaM2: 1.4 * job.areaM2,
            updatedAt: '2026-05-14T13:20:00.000Z'
        }
    );
    await callPreview(page, 'services.jobs.updateJob', job.id, {
        notes: 'Edited on this device.'
    });
    await pressButton(page, 'Upload');
    await page.getByText('Keep which version?').waitFor();
}

/** Arranges the screen with `arrangeScreen`, then presses the buttons in order. */
const arrangeWithPresses =
    (arrangeScreen, ...buttonNames) =>
    async page => {
        await arrangeScreen(page);
        for (const name of buttonNames) {
            await pressButton(page, name);
        }
    };

export default [
    {name: 'local', arrange: openJob},
    {name: 'uploading', arrange: arrangeUpload({type: 'stall'})},
    {name: 'failed', arrange: arrangeUpload({type: 'disconnect'})},
    {
        name: 'changed',
        async arrange(page) {
            const {id} = await openUploadedJob(page);
            await callPreview(page, 'services.jobs.updateJob', id, {
                crop: 'Corn'
            });
        }
    },
    {name: 'conflict', isFullest: true, arrange: openConflict},
    {
        name: 'conflict-postponed',
        arrange: arrangeWithPresses(openConflict, 'Decide later')
    },
    {name: 'share-prompt', arrange: arrangeWithPresses(openJob, 'Share link')},
    {name: 'shared', isFullest: true, arrange: openSharedJob},
    {
        name: 'revocation-pending',
        async arrange(page) {
            await openSharedJob(page);
            await setOnline(page, false);
            await pressButton(page, 'Turn off link');
        }
    },
    {name: 'delete-prompt', arrange: arrangeWithPresses(openJob, 'Delete')},
    {
        name: 'delete-cloud-prompt',
        arrange: arrangeWithPresses(openSharedJob, 'Delete', 'Delete')
    }
];
