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
    await page.getByRole('slider').first().waitFor();
}

async function touchSlider(page, name, fraction) {
    const slider = page.getByRole('slider', {name});
    const {width, height} = await slider.boundingBox();
    await slider.click({position: {x: width * fraction, y: height / 2}});
}

async function selectPart(page) {
    await openPass(page);
    await touchSlider(page, 'Start of the part', 0.3);
    await touchSlider(page, 'End of the part', 0.6);
}

async function removePart(page) {
    await selectPart(page);
    await pressButton(page, 'Remove this part');
    await page.getByText('Restore this part').waitFor();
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
    {
        name: 'restricted-entry',
        hasAllVariants: true,
        async arrange(page) {
            await openJob(page, recordJob(page));
            await page.getByText(/^No entry until/).waitFor();
        }
    },
    {name: 'finished', hasAllVariants: true, arrange: openJobWithPasses},
    {
        name: 'passes',
        async arrange(page) {
            await openJobWithPasses(page);
            await page
                .getByRole('button', {name: 'Pass 3'})
                .scrollIntoViewIfNeeded();
        }
    },
    {name: 'pass', arrange: openPass},
    {name: 'pass-part-selected', arrange: selectPart},
    {
        name: 'pass-part-removed',
        async arrange(page) {
            await removePart(page);
            await page
                .getByRole('button', {name: /^Restore \d/})
                .scrollIntoViewIfNeeded();
        }
    },
    {
        name: 'pass-part-mixed',
        hasAllVariants: true,
        async arrange(page) {
            await removePart(page);
            await touchSlider(page, 'End of the part', 0.85);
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
