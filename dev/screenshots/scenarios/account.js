import {
    callPreview,
    loadSampleJobs,
    navigate,
    pressButton,
    pressControl,
    recordJob,
    setOnline,
    showKeyboard,
    signIn
} from '../../browser';

const EMAIL = 'operator@example.com';

async function requestLink(page) {
    await callPreview(page, 'services.account.requestSignIn', EMAIL);
    await navigate(page, 'SignIn');
}

const openNewestLink = page =>
    page.evaluate(() => {
        const {backend, links} = window.swathline.adapters;
        links.emitUrl(backend.outbox[0].link);
    });

async function openAccount(page) {
    await signIn(page);
    await navigate(page, 'SignIn');
}

async function openSettings(page) {
    await navigate(page, 'Settings');
    await page
        .getByRole('heading', {name: 'Backup'})
        .evaluate(heading => heading.scrollIntoView());
}

/** Leaves four jobs in the cloud and none of them on the device. Resolves to them. */
async function moveJobsToCloud(page) {
    await signIn(page);
    const jobs = (await loadSampleJobs(page)).filter(
        job => job.status === 'finished'
    );
    for (const {id} of jobs) {
        await callPreview(page, 'services.backup.uploadJob', id);
        await callPreview(page, 'services.backup.deleteJob', id);
    }
    await navigate(page, 'SignIn');
    return jobs;
}

const arrangeRestore = (createFault, expectedText) => async page => {
    const jobs = await moveJobsToCloud(page);
    if (createFault) {
        await callPreview(
            page,
            'adapters.backend.addFault',
            createFault(`GET /jobs/${jobs[1].id}`)
        );
    }
    await pressButton(page, 'Restore jobs');
    await page.getByText(expectedText).waitFor();
};

export default [
    {
        name: 'signed-out',
        hasAllVariants: true,
        arrange: page => navigate(page, 'SignIn')
    },
    {
        name: 'invalid-email',
        async arrange(page) {
            await navigate(page, 'SignIn');
            await page
                .getByLabel('Email', {exact: true})
                .fill('operator@example');
            await pressButton(page, 'Send sign-in link');
        }
    },
    {
        name: 'keyboard-open',
        async arrange(page) {
            await navigate(page, 'SignIn');
            await page.getByLabel('Email', {exact: true}).fill(EMAIL);
            await showKeyboard(page);
        }
    },
    {name: 'link-sent', arrange: requestLink},
    {
        name: 'wrong-code',
        hasAllVariants: true,
        async arrange(page) {
            await requestLink(page);
            await page.getByLabel('6-digit code').fill('123456');
            await pressButton(page, 'Sign in');
        }
    },
    {
        name: 'expired-link',
        async arrange(page) {
            await requestLink(page);
            await callPreview(page, 'adapters.backend.expireSignInLinks');
            await openNewestLink(page);
        }
    },
    {
        name: 'unrequested-link',
        async arrange(page) {
            await signIn(page, {email: 'manager@example.com'});
            await callPreview(page, 'services.account.requestSignIn', EMAIL);
            await callPreview(page, 'services.account.cancelSignIn');
            await openNewestLink(page);
        }
    },
    {name: 'signed-in', arrange: openAccount},
    {
        name: 'session-expired',
        async arrange(page) {
            await openAccount(page);
            await callPreview(page, 'adapters.backend.expireSessions');
            await callPreview(page, 'services.backup.restoreJobs');
        }
    },
    {
        name: 'account-deleted',
        async arrange(page) {
            await openAccount(page);
            await callPreview(
                page,
                'adapters.backend.simulateAccountDeletion',
                EMAIL
            );
            await callPreview(page, 'services.backup.restoreJobs');
            await page.getByText('Your account was deleted').waitFor();
        }
    },
    {
        name: 'restoring',
        arrange: arrangeRestore(
            request => ({type: 'stall', request}),
            'Restoring job 3 of 4'
        )
    },
    {
        name: 'restored',
        hasAllVariants: true,
        arrange: arrangeRestore(null, '4 jobs restored')
    },
    {
        name: 'restored-in-part',
        arrange: arrangeRestore(
            request => ({type: 'status', status: 500, request}),
            '3 jobs restored'
        )
    },
    {
        name: 'delete-account',
        async arrange(page) {
            await openAccount(page);
            await pressButton(page, 'Delete account');
        }
    },
    {
        name: 'auto-backup-prompt',
        async arrange(page) {
            await loadSampleJobs(page);
            await openAccount(page);
            await pressControl(page.getByRole('switch', {name: 'Auto backup'}));
        }
    },
    {
        name: 'auto-backup-other-account',
        async arrange(page) {
            await signIn(page, {email: 'manager@example.com'});
            await loadSampleJobs(page);
            await openAccount(page);
            await page.getByRole('switch', {name: 'Auto backup'}).click();
        }
    },
    {
        name: 'sign-out',
        hasAllVariants: true,
        async arrange(page) {
            await signIn(page);
            const [, {id}] = await loadSampleJobs(page);
            await callPreview(page, 'services.backup.uploadJob', id);
            await callPreview(page, 'services.backup.shareJob', id);
            await openSettings(page);
            await pressButton(page, 'Sign out');
        }
    },
    {
        name: 'settings-backup-full',
        async arrange(page) {
            await signIn(page);
            await loadSampleJobs(page);
            await callPreview(page, 'adapters.backend.setQuotaBytes', 1);
            await openSettings(page);
            await pressButton(page, 'Back up now');
            await page
                .getByText(/^Your backup is full/)
                .scrollIntoViewIfNeeded();
        }
    },
    {
        name: 'settings-deletion-rejected',
        async arrange(page) {
            await signIn(page);
            const {id} = await recordJob(page);
            await callPreview(page, 'services.backup.uploadJob', id);
            await setOnline(page, false);
            await callPreview(page, 'services.backup.deleteJob', id, {
                shouldDeleteCloudCopy: true
            });
            await callPreview(
                page,
                'adapters.backend.simulateOtherDeviceUpload',
                id,
                {crop: 'Corn'}
            );
            await setOnline(page, true);
            await openSettings(page);
        }
    },
    {
        name: 'settings-pending-deletion',
        async arrange(page) {
            await signIn(page);
            const {id} = await recordJob(page);
            await callPreview(page, 'services.backup.uploadJob', id);
            await setOnline(page, false);
            await callPreview(page, 'services.backup.deleteJob', id, {
                shouldDeleteCloudCopy: true
            });
            await openSettings(page);
        }
    },
    {
        name: 'settings-without-server',
        options: {configuration: {serverUrl: null}},
        arrange: openSettings
    }
];
