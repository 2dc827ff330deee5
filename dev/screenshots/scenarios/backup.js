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
        .getByRole('button', {name: 'Turn off link'})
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
            crop: 'Corn',
            updatedAt: '2026-05-14T13:20:00.000Z'
        }
    );
    await callPreview(page, 'services.jobs.updateJob', job.id, {
        products: [{...job.products[0], rate: 22}, ...job.products.slice(1)]
    });
    await pressButton(page, 'Upload');
    await page.getByText('Both, as two jobs').waitFor();
}

/** Lets `changeCloud(page, job)` act as another device, and waits for the card's `title`. */
const arrangeCloudChange = (changeCloud, title) => async page => {
    await changeCloud(page, await openUploadedJob(page));
    await callPreview(page, 'services.backup.checkCloud');
    await page.getByText(title, {exact: true}).scrollIntoViewIfNeeded();
};

const simulateUpload = (page, job, options = {}) =>
    callPreview(
        page,
        'adapters.backend.simulateOtherDeviceUpload',
        job.id,
        {crop: 'Corn'},
        options
    );

const openDeletedCopy = arrangeCloudChange(
    (page, job) =>
        callPreview(
            page,
            'adapters.backend.simulateOtherDeviceDeletion',
            job.id
        ),
    'No longer in your backup'
);

async function openJobOffline(page) {
    await openUploadedJob(page);
    await setOnline(page, false);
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
        name: 'busy',
        arrange: arrangeUpload({
            type: 'status',
            status: 503,
            code: 'server_busy',
            retryAfterS: 600
        })
    },
    {
        name: 'quota-exceeded',
        arrange: arrangeUpload({
            type: 'status',
            status: 507,
            code: 'quota_exceeded'
        })
    },
    {
        name: 'waiting-for-signal',
        async arrange(page) {
            await openJob(page);
            await setOnline(page, false);
            await pressButton(page, 'Upload');
        }
    },
    {
        name: 'other-account',
        async arrange(page) {
            await openUploadedJob(page);
            await signIn(page, {email: 'manager@example.com'});
            await page
                .getByText('Another account’s job')
                .scrollIntoViewIfNeeded();
        }
    },
    {
        name: 'newer-version',
        arrange: arrangeCloudChange(async (page, job) => {
            await callPreview(page, 'adapters.backend.addFault', {
                type: 'disconnect',
                request: 'GET /jobs/'
            });
            await simulateUpload(page, job);
        }, 'Newer version in your backup')
    },
    {
        name: 'app-outdated',
        arrange: arrangeCloudChange(
            (page, job) => simulateUpload(page, job, {formatVersion: 3}),
            'Update the app'
        )
    },
    {name: 'cloud-copy-deleted', arrange: openDeletedCopy},
    {
        name: 'delete-only-copy',
        arrange: arrangeWithPresses(openDeletedCopy, 'Delete')
    },
    {
        name: 'delete-offline',
        arrange: arrangeWithPresses(openJobOffline, 'Delete', 'Delete')
    },
    {
        name: 'changed',
        async arrange(page) {
            const {id} = await openUploadedJob(page);
            await callPreview(page, 'services.jobs.updateJob', id, {
                crop: 'Corn'
            });
        }
    },
    {name: 'conflict', hasAllVariants: true, arrange: openConflict},
    {
        name: 'conflict-postponed',
        arrange: arrangeWithPresses(openConflict, 'Decide later')
    },
    {name: 'share-prompt', arrange: arrangeWithPresses(openJob, 'Share link')},
    {name: 'shared', hasAllVariants: true, arrange: openSharedJob},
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
