import {
    callPreview,
    createJob,
    loadSampleJobs,
    pressButton,
    recordJob,
    setPreferences,
    signIn,
    waitForLaunch
} from '../../browser';

const LONG_NAME =
    'Northeast quarter of section 14 behind the old machine shed, second application after the rain delay';

/** Makes the read of the jobs list stall or fail. */
async function breakJobList(page, fault) {
    await page.evaluate(faultName => {
        window.swathline.services.jobs.listJobs = () =>
            faultName === 'stall'
                ? new Promise(() => {})
                : Promise.reject(new Error('Simulated read failure'));
    }, fault);
}

async function uploadWithFault(page, job, type) {
    await callPreview(page, 'adapters.backend.addFault', {
        request: `PUT /jobs/${job.id}`,
        type
    });
    await callPreview(page, 'services.backup.uploadJob', job.id).catch(
        () => {}
    );
}

/** Leaves the finished sample jobs backed up, changed, failed and uploading. */
async function arrangeBackupStates(page) {
    await signIn(page);
    const [, syncedJob, changedJob, failedJob, uploadingJob] =
        await loadSampleJobs(page);
    await callPreview(page, 'services.backup.uploadJob', syncedJob.id);
    await callPreview(page, 'services.backup.uploadJob', changedJob.id);
    await callPreview(page, 'services.jobs.updateJob', changedJob.id, {
        notes: 'Edited after the upload.'
    });
    await uploadWithFault(page, failedJob, 'disconnect');
    // This one settles only when the page closes.
    uploadWithFault(page, uploadingJob, 'stall');
    await page.getByRole('img', {name: 'Uploading'}).waitFor();
    await page.getByText(uploadingJob.name).scrollIntoViewIfNeeded();
}

export default [
    {
        name: 'first-launch',
        hasAllVariants: true,
        options: {preferences: {hasSeenWarnings: false}},
        arrange: page =>
            page
                .getByText('See every acre you cover')
                .or(page.getByText('I understand'))
                .first()
                .waitFor()
    },
    {
        name: 'loading',
        options: {preferences: {hasSeenWarnings: false}},
        async arrange(page) {
            await breakJobList(page, 'stall');
            await pressButton(page, 'I understand');
        }
    },
    {
        name: 'load-failed',
        options: {preferences: {hasSeenWarnings: false}},
        async arrange(page) {
            await breakJobList(page, 'fail');
            await pressButton(page, 'I understand');
        }
    },
    {
        name: 'empty',
        hasAllVariants: true,
        arrange: page => page.getByText('No jobs yet').waitFor()
    },
    {name: 'list', hasAllVariants: true, arrange: loadSampleJobs},
    {
        name: 'recording',
        async arrange(page) {
            await loadSampleJobs(page);
            await recordJob(page, {
                details: {name: 'South slope'},
                status: 'recording',
                drive: {completedRatio: 0.3}
            });
        }
    },
    {
        name: 'recovered',
        options: {isPersistent: true},
        async arrange(page) {
            await recordJob(page, {
                status: 'recording',
                drive: {completedRatio: 0.3}
            });
            await page.reload();
            await waitForLaunch(page);
            await page.getByText(/is paused/).waitFor();
        }
    },
    {name: 'backup-states', arrange: arrangeBackupStates},
    {
        name: 'render-error',
        async arrange(page) {
            await recordJob(page, {
                status: 'recording',
                drive: {completedRatio: 0.1}
            });
            // No row can be rendered without a unit system.
            await setPreferences(page, {units: null});
            await page.getByText('This screen could not be shown').waitFor();
        }
    },
    {
        name: 'search-without-match',
        async arrange(page) {
            await createJob(page);
            await page.getByLabel('Search jobs').fill('barley');
            await page.getByText('No jobs match').waitFor();
        }
    },
    {
        name: 'long-names',
        async arrange(page) {
            await recordJob(page, {details: {name: LONG_NAME}});
            await createJob(page, {name: LONG_NAME.replaceAll(' ', '')});
        }
    },
    {
        name: 'thousand-jobs',
        async arrange(page) {
            await page.evaluate(() =>
                Promise.all(
                    Array.from({length: 995}, (_, index) =>
                        window.swathline.services.jobs.createJob({
                            name: `Field ${index + 1}`,
                            implementType: 'tillage',
                            widthM: 9,
                            widthUnit: 'm'
                        })
                    )
                )
            );
            await loadSampleJobs(page);
        }
    },
    {
        name: 'menu',
        hasAllVariants: true,
        async arrange(page) {
            await createJob(page);
            await pressButton(page, 'Menu');
        }
    }
];
