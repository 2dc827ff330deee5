import {getDestination} from '../../../geometry/measure';
import {
    callPreview,
    driveFixes,
    loadSampleFields,
    navigate,
    pressButton,
    pressControl,
    recordJob
} from '../../browser';
import {generateBoundaryDrive, generateStraightDrive} from '../../drives';
import {DEFAULT_WIDTH_M} from '../../sampleJobs/farmDrive';
import {addGuidanceLine, openRecordedJob, waitForFix} from '../recordingSteps';

const COMPLETED_RATIO = 0.5;
const STRAIGHT_FIX_COUNT = 50;
// Driven with the screen open, which gives the work rate.
const LIVE_FIX_COUNT = 120;
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

/** Opens a job that is recording in the sample field with a pond, on a northbound pass beside a flag. */
export async function openFieldJob(
    page,
    {hasPreviousJob = false, hasFlagAhead = false, ...jobDetails} = {}
) {
    const field = (await loadSampleFields(page))['West pond'];
    const allFixes = generateBoundaryDrive({
        boundary: field.boundary,
        widthM: DEFAULT_WIDTH_M,
        noiseM: 0.1
    });
    const endIndex = allFixes.findIndex(
        (_, index) =>
            index > COMPLETED_RATIO * allFixes.length &&
            allFixes
                .slice(index - STRAIGHT_FIX_COUNT, index)
                .every(({headingDeg}) => headingDeg === 0)
    );
    const fixes = allFixes.slice(0, endIndex);
    const details = {name: field.name, widthM: DEFAULT_WIDTH_M, ...jobDetails};
    if (hasPreviousJob) {
        await recordJob(page, {
            field,
            details: {...details, name: 'Burndown'},
            passes: [allFixes],
            ageMs: WEEK_MS
        });
    }
    const job = await recordJob(page, {
        field,
        details,
        status: 'recording',
        passes: [fixes.slice(0, -LIVE_FIX_COUNT)]
    });
    await navigate(page, 'Recording', {jobId: job.id});
    await waitForFix(page);
    const fix = fixes.at(-1);
    await addFlag(page, job, getDestination(fix, 90, fix.headingDeg - 35));
    if (hasFlagAhead) {
        // Only a moving vehicle is warned, so the flag precedes the drive.
        await addFlag(page, job, getDestination(fix, 40, fix.headingDeg + 12));
    }
    await driveFixes(page, fixes.slice(-LIVE_FIX_COUNT));
    // On a small phone, the flag's alert replaces the totals.
    await (hasFlagAhead
        ? page.getByText(/^Rock ahead/)
        : page.getByLabel(/ left · /)
    ).waitFor();
    return {job, fix};
}

const addFlag = (page, {id, fieldId}, position) =>
    callPreview(page, 'services.flags.createFlag', {
        jobId: id,
        fieldId,
        type: 'rock',
        note: 'Just under the surface',
        ...position
    });

async function openFinishDialog(page) {
    await openFieldJob(page);
    await pressButton(page, 'Finish');
}

export default [
    {
        name: 'flag-ahead',
        hasAllVariants: true,
        async arrange(page) {
            const {job, fix} = await openFieldJob(page, {hasFlagAhead: true});
            await addGuidanceLine(page, job, fix);
        }
    },
    {
        name: 'flag-dropped',
        hasAllVariants: true,
        async arrange(page) {
            const {job, fix} = await openFieldJob(page);
            await addGuidanceLine(page, job, fix);
            await pressButton(page, 'Drop a flag');
            await page.getByRole('radio', {name: 'Wet spot'}).waitFor();
        }
    },
    {
        name: 'outside',
        async arrange(page) {
            const {fix} = await openFieldJob(page);
            await driveFixes(
                page,
                generateStraightDrive({
                    lengthM: 330,
                    origin: fix,
                    headingDeg: 90
                })
            );
            await page.getByText('Outside the field').waitFor();
        }
    },
    {
        name: 'previous-job',
        async arrange(page) {
            await openFieldJob(page, {hasPreviousJob: true});
            await pressButton(page, 'Tools');
            await pressControl(
                page.getByRole('switch', {name: /Previous job/})
            );
            await pressButton(page, 'Close');
        }
    },
    {
        name: 'tools',
        async arrange(page) {
            await openFieldJob(page, {hasPreviousJob: true});
            await pressButton(page, 'Tools');
        }
    },
    {name: 'finish', hasAllVariants: true, arrange: openFinishDialog},
    {
        name: 'what-is-left',
        async arrange(page) {
            await openFinishDialog(page);
            await pressButton(page, 'Show what is left');
        }
    },
    {
        name: 'wrong-field',
        async arrange(page) {
            const field = (await loadSampleFields(page))['West pond'];
            const job = await openRecordedJob(page);
            await callPreview(page, 'services.jobs.setJobField', job.id, field);
            await pressButton(page, 'Finish');
            await page.getByText('Is West pond the right field?').waitFor();
        }
    },
    {
        name: 'flags-of-a-job',
        async arrange(page) {
            const job = await openRecordedJob(page);
            await pressButton(page, 'Drop a flag');
            await navigate(page, 'JobDetail', {jobId: job.id});
            await pressControl(page.getByRole('button', {name: /^1 flag/}));
        }
    }
];
