import {navigate, pressButton, recordJob} from '../../browser';
import {generateFieldDrive, generateStraightDrive} from '../../drives';

/** A paused job of four passes in a field and a road that leaves it. */
async function openJobWithRoad(page) {
    const field = generateFieldDrive({widthM: 27.4, passCount: 4});
    const {t, lat, lon} = field[field.length - 1];
    const road = generateStraightDrive({
        lengthM: 700,
        origin: {lat, lon},
        headingDeg: 90,
        speedMps: 14,
        startTime: t
    });
    const job = await recordJob(page, {
        status: 'paused',
        passes: [[...field, ...road.slice(1)]]
    });
    await navigate(page, 'Recording', {jobId: job.id});
    await page.getByText('Was part of this a road?').waitFor();
}

async function openFinishDialog(page) {
    await openJobWithRoad(page);
    await pressButton(page, 'Finish');
    await page.getByText('Remove road and finish').waitFor();
}

const waitForUndo = page => page.getByRole('button', {name: 'Undo'}).waitFor();

export default [
    {name: 'offer-while-paused', arrange: openJobWithRoad},
    {
        name: 'removed',
        async arrange(page) {
            await openJobWithRoad(page);
            await pressButton(page, 'Remove road');
            await waitForUndo(page);
        }
    },
    {name: 'offer-at-finish', hasAllVariants: true, arrange: openFinishDialog},
    {
        name: 'removed-at-finish',
        async arrange(page) {
            await openFinishDialog(page);
            await pressButton(page, 'Remove road and finish');
            await page.getByRole('button', {name: 'Edit'}).waitFor();
            await waitForUndo(page);
        }
    }
];
