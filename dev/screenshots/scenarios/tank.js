import {copyImplement} from '../../../utils/implement';
import {
    callPreview,
    createJob,
    driveFixes,
    loadSampleFields,
    loadSampleImplements,
    navigate,
    pressButton,
    pressControl,
    recordJob
} from '../../browser';
import {generateFieldDrive} from '../../drives';
import {
    PLANT_DETAILS,
    SPRAY_DETAILS,
    SPREAD_DETAILS
} from '../../sampleJobs/sampleDetails';
import {PLANTER, SPRAYER, SPREADER} from '../../sampleJobs/sampleImplements';

const SPRAYER_DETAILS = copyImplement(SPRAYER);
// About 11 acres, which take 165 gal.
const FIXES = generateFieldDrive({
    widthM: SPRAY_DETAILS.widthM,
    passLengthM: 300,
    passCount: 5
});

const logLoad = (page, job, amount) =>
    callPreview(page, 'services.tank.logLoad', job.id, {amount});

const openRefill = page =>
    pressControl(page.getByRole('button', {name: /^Refill:/}));

/** Opens Recording after the drive, with a first load of `amount` unless that is null. */
async function openRecording(
    page,
    {details = SPRAYER_DETAILS, amount = 1000} = {}
) {
    const job = await createJob(page, details);
    if (amount) {
        await logLoad(page, job, amount);
    }
    await callPreview(page, 'services.recorder.startRecording', job.id);
    await driveFixes(page, FIXES);
    await navigate(page, 'Recording', {jobId: job.id});
    await page.getByRole('button', {name: /^Refill:/}).waitFor();
    return job;
}

async function openFieldRefill(page, capacity) {
    const field = (await loadSampleFields(page))['West pond'];
    const job = await recordJob(page, {
        field,
        details: copyImplement({...SPRAYER, capacity}),
        passes: []
    });
    await navigate(page, 'Recording', {jobId: job.id});
    await openRefill(page);
}

/** A finished job with two loads; with `leftAmount`, it has an amount used. */
export async function recordLoadedJob(page, leftAmount) {
    const job = await createJob(page, SPRAYER_DETAILS);
    await logLoad(page, job, 120);
    await callPreview(page, 'services.recorder.startRecording', job.id);
    await driveFixes(page, FIXES);
    await logLoad(page, job, 75);
    await callPreview(page, 'services.recorder.finishJob', job.id);
    if (leftAmount) {
        await callPreview(page, 'services.tank.setUsage', job.id, {
            kind: 'left',
            amount: leftAmount
        });
    }
    return job;
}

async function openJobDetail(page, {leftAmount, hasJustFinished} = {}) {
    const job = await recordLoadedJob(page, leftAmount);
    await navigate(page, 'JobDetail', {jobId: job.id, hasJustFinished});
    return job;
}

/** A paused job of 1,000 gal, whose implement another job has loaded since. */
async function recordOutdatedJob(page) {
    const details = copyImplement((await loadSampleImplements(page)).spray);
    const job = await createJob(page, details);
    await logLoad(page, job, 1000);
    await callPreview(page, 'services.recorder.startRecording', job.id);
    await driveFixes(page, FIXES);
    await callPreview(page, 'services.recorder.pauseRecording');
    const otherJob = await createJob(page, {...details, name: 'Creek'});
    await logLoad(page, otherJob, 200);
    return job;
}

async function openOutdatedJob(page) {
    const job = await recordOutdatedJob(page);
    await navigate(page, 'Recording', {jobId: job.id});
    await page.getByText('Check level').waitFor();
}

const scrollToText = (page, text) =>
    page
        .getByText(text)
        .evaluate(element => element.scrollIntoView({block: 'center'}));

const createRefillScenario = (name, options, arrangeSheet) => ({
    name,
    async arrange(page) {
        await openRecording(page, options);
        await openRefill(page);
        await arrangeSheet?.(page);
    }
});

const withSprayVolume = sprayVolume => ({
    details: {...SPRAYER_DETAILS, sprayVolume}
});
const omitSprayVolume = (details, implement) => ({
    ...details,
    ...copyImplement(implement),
    sprayVolume: null,
    sprayVolumeUnit: null
});

export default [
    {name: 'level', arrange: page => openRecording(page)},
    {
        name: 'low',
        hasAllVariants: true,
        async arrange(page) {
            await openRecording(page, {amount: 185});
            await page.getByText('Tank low').waitFor();
        }
    },
    {
        name: 'seed-hopper',
        arrange: page =>
            openRecording(page, {
                details: omitSprayVolume(PLANT_DETAILS, PLANTER),
                amount: 8e6
            })
    },
    {
        name: 'refill-field',
        hasAllVariants: true,
        arrange: page => openFieldRefill(page, 1600)
    },
    {
        name: 'refill-several-loads',
        async arrange(page) {
            await openFieldRefill(page, 300);
            await pressControl(
                page.getByRole('radio', {name: 'Finish the field'})
            );
        }
    },
    createRefillScenario(
        'refill-dry-part-load',
        {details: omitSprayVolume(SPREAD_DETAILS, SPREADER), amount: 2},
        page => pressControl(page.getByRole('radio', {name: 'Part load'}))
    ),
    {
        name: 'refill-carryover',
        hasAllVariants: true,
        async arrange(page) {
            const details = copyImplement(
                (await loadSampleImplements(page)).spray
            );
            await logLoad(page, await createJob(page, details), 200);
            const job = await createJob(page, {...details, name: 'Creek'});
            await navigate(page, 'Recording', {jobId: job.id});
            await openRefill(page);
            await page.getByText('It is still in the tank').waitFor();
        }
    },
    {name: 'level-outdated', arrange: openOutdatedJob},
    {
        name: 'refill-level-outdated',
        hasAllVariants: true,
        async arrange(page) {
            await openOutdatedJob(page);
            await openRefill(page);
            await page.getByText(/should be left/).waitFor();
        }
    },
    createRefillScenario('refill-no-load-logged', {amount: null}),
    createRefillScenario('refill-products-exceed', withSprayVolume(0.2)),
    createRefillScenario('units-do-not-convert', {
        details: omitSprayVolume(PLANT_DETAILS, {
            ...PLANTER,
            capacity: 100,
            capacityUnit: 'bu'
        }),
        amount: null
    }),
    {
        ...createRefillScenario('correct-level', {}, page =>
            pressButton(page, 'Correct level')
        ),
        hasAllVariants: true
    },
    {
        name: 'finish-offer',
        async arrange(page) {
            await openJobDetail(page, {hasJustFinished: true});
            await pressButton(page, 'Close');
        }
    },
    {
        name: 'amount-used-sheet',
        hasAllVariants: true,
        async arrange(page) {
            await openJobDetail(page, {hasJustFinished: true});
            await page.getByLabel('Left in the tank').fill('20');
        }
    },
    {
        name: 'amount-used-after-other-job',
        async arrange(page) {
            const {id: jobId} = await recordOutdatedJob(page);
            await callPreview(page, 'services.recorder.finishJob', jobId);
            await navigate(page, 'JobDetail', {jobId, hasJustFinished: true});
            await page.getByText(/^Creek has used this tank/).waitFor();
        }
    },
    {
        name: 'record',
        hasAllVariants: true,
        async arrange(page) {
            await openJobDetail(page, {leftAmount: 20});
            await scrollToText(page, 'Spray mix, with its water');
        }
    },
    {
        name: 'amount-used-outdated',
        async arrange(page) {
            const job = await openJobDetail(page, {leftAmount: 20});
            await callPreview(page, 'services.jobs.updateJob', job.id, {
                sprayVolume: null
            });
            await scrollToText(page, 'The amount used no longer counts');
        }
    },
    {
        name: 'edit-load',
        async arrange(page) {
            await openJobDetail(page);
            await pressControl(page.getByRole('button', {name: /^Load 2/}));
            await page.getByLabel('Amount added').waitFor();
        }
    }
];
