import {getDestination} from '../../geometry/measure';
import {toPosition} from '../../geometry/positions';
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

/** Selects a northbound line 2 ft to the east of `fix`. */
export function addGuidanceLine(page, job, fix) {
    const a = getDestination(fix, 0.6, 90);
    return callPreview(page, 'services.guidanceLines.createLine', job.id, {
        kind: 'straight',
        positions: [a, getDestination(a, 200, 0)].map(toPosition)
    });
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
    await addGuidanceLine(page, job, fixes.at(-1));
    return fixes.at(-1);
}

/** Begins the kind of line that the row `rowTitle` of the lines sheet offers. */
export async function setPointA(page, rowTitle) {
    await pressTool(page, 'Guidance line');
    await pressButton(page, rowTitle);
    await page.getByRole('button', {name: 'Set B'}).waitFor();
}
