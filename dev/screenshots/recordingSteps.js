import {getDestination} from '../../geometry/measure';
import {
    callPreview,
    createJob,
    navigate,
    pressButton,
    recordJob
} from '../browser';
import {generateFarmDrive} from '../sampleJobs/farmDrive';

export const FIXES = generateFarmDrive({completedRatio: 0.7});
export const LAST_FIX = FIXES.at(-1);

async function openJob(page, job) {
    await navigate(page, 'Recording', {jobId: job.id});
    await page.getByRole('button', {name: 'Finish', exact: true}).waitFor();
}

export const waitForFix = page => page.getByLabel(/^GPS accuracy \d/).waitFor();

export async function pressTool(page, name) {
    await pressButton(page, 'Tools');
    await pressButton(page, name);
}

export async function openDraft(page) {
    await openJob(page, await createJob(page));
}

export async function openRecordedJob(
    page,
    {status = 'recording', fixes = FIXES} = {}
) {
    const job = await recordJob(page, {status, passes: [fixes]});
    await openJob(page, job);
    await waitForFix(page);
    return job;
}

/** A job with more drift than its reported accuracy, and so missed strips, and a guidance line 2 ft from the vehicle. */
export async function openGuidedJob(page, status) {
    const fixes = generateFarmDrive({
        completedRatio: 0.7,
        overlapRatio: 0,
        noiseM: 1.5,
        accuracyM: 1
    });
    const job = await openRecordedJob(page, {status, fixes});
    const a = getDestination(fixes.at(-1), 0.6, 90);
    await callPreview(page, 'services.jobs.setGuidanceLine', job.id, {
        a,
        b: getDestination(a, 200, 0),
        shiftM: 0
    });
    return fixes.at(-1);
}
