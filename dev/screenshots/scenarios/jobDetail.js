import {
    createJob,
    loadSampleJobs,
    navigate,
    pressButton,
    recordJob
} from '../../browser';

async function openJob(page, jobPromise) {
    await navigate(page, 'JobDetail', {jobId: (await jobPromise).id});
    await page.getByRole('button', {name: 'Edit'}).waitFor();
}

const openJobWithPasses = page =>
    openJob(
        page,
        loadSampleJobs(page).then(jobs => jobs[1])
    );

async function openPass(page) {
    await openJobWithPasses(page);
    await pressButton(page, 'Pass 2');
    await page.getByText('Trim the end').waitFor();
}

async function moveTrimEnd(page) {
    await openPass(page);
    await page.getByRole('slider').click();
}

export default [
    {name: 'nothing-recorded', arrange: page => openJob(page, createJob(page))},
    {
        name: 'paused',
        arrange: page =>
            openJob(
                page,
                recordJob(page, {
                    status: 'paused',
                    drive: {completedRatio: 0.6}
                })
            )
    },
    {
        name: 'overlap-unreliable',
        arrange: page =>
            openJob(
                page,
                recordJob(page, {
                    details: {widthM: 4},
                    drive: {accuracyM: 4, completedRatio: 0.2}
                })
            )
    },
    {
        name: 'area-not-calculated',
        async arrange(page) {
            const job = await recordJob(page, {drive: {completedRatio: 0.2}});
            await page.evaluate(() =>
                window.swathline.adapters.sqlDriver.execute(
                    'UPDATE jobs SET has_coverage_failed = 1, area_m2 = 0, overlap_m2 = 0'
                )
            );
            await openJob(page, job);
        }
    },
    {name: 'finished', isFullest: true, arrange: openJobWithPasses},
    {
        name: 'passes',
        async arrange(page) {
            await openJobWithPasses(page);
            await page
                .getByRole('button', {name: 'Pass 3'})
                .scrollIntoViewIfNeeded();
        }
    },
    {name: 'pass-trimming', isFullest: true, arrange: moveTrimEnd},
    {
        name: 'pass-trimmed',
        async arrange(page) {
            await moveTrimEnd(page);
            await pressButton(page, 'End the pass here');
            await page.getByText('Undo trim').waitFor();
        }
    },
    {
        name: 'pass-excluded',
        async arrange(page) {
            await openPass(page);
            await pressButton(page, 'Exclude this pass');
            await page.getByText('Include this pass').waitFor();
        }
    }
];
