import {screen} from '@testing-library/react-native';

import {
    DEFAULT_START_TIME,
    generateDrive,
    generateStraightDrive
} from '../../dev/drives';
import {METERS_PER_FOOT} from '../../utils/units';
import {readFigure, renderRecordingScreen} from '../support/recordingScreen';

const JOB = {widthM: 30 * METERS_PER_FOOT, widthUnit: 'ft'};
const ACRE_LENGTH_M = 1452 * METERS_PER_FOOT;
const HOUR_MS = 3600000;

/** A drive along the meridian of the origin, `hourCount` hours into the day. */
const generatePass = (fromM, toM, hourCount) =>
    generateDrive(
        [
            {x: 0, y: fromM},
            {x: 0, y: toM}
        ],
        {startTime: DEFAULT_START_TIME + hourCount * HOUR_MS}
    );

async function recordOneAcre() {
    const app = await renderRecordingScreen({job: JOB});
    await app.tapButton('Start');
    await app.deliverFixes(generateStraightDrive({lengthM: ACRE_LENGTH_M}));
    return app;
}

function expectAcres(caption, expected) {
    expect(Math.abs(readFigure(caption) - expected)).toBeLessThanOrEqual(0.02);
}

test('a straight 1,452 ft pass at 30 ft covers one acre with no overlap', async () => {
    await recordOneAcre();

    expectAcres('acres', 1);
    expect(readFigure('ac overlap')).toBe(0);
});

test('a second pass over the same line adds overlap and no acres', async () => {
    const app = await recordOneAcre();

    await app.deliverFixes(generatePass(ACRE_LENGTH_M, 0, 1));

    expectAcres('acres', 1);
    expectAcres('ac overlap', 1);
});

test('moving 200 m while paused paints nothing', async () => {
    const app = await recordOneAcre();
    await app.tapButton('Pause');
    const paint = app.MapView.getPolygons('paint');

    await app.deliverFixes(generatePass(ACRE_LENGTH_M, ACRE_LENGTH_M + 200, 1));

    expect(paint).not.toHaveLength(0);
    expect(app.MapView.getPolygons('paint')).toEqual(paint);
    expectAcres('acres', 1);
});

test('Resume begins a new pass and paints nothing across the pause', async () => {
    const app = await recordOneAcre();
    await app.tapButton('Pause');

    await app.tapButton('Resume');
    await app.deliverFixes(
        generatePass(ACRE_LENGTH_M + 200, 2 * ACRE_LENGTH_M + 200, 1)
    );

    expect(await app.services.jobs.listPasses(app.job.id)).toHaveLength(2);
    expectAcres('acres', 2);
});

test('Continue adds acres to a finished job, and Finish finishes it again', async () => {
    const app = await renderRecordingScreen({
        job: {
            ...JOB,
            status: 'finished',
            drives: [generatePass(0, ACRE_LENGTH_M, 0)]
        }
    });
    await app.tapButton('Back');
    await app.tapButton(/^North quarter/);

    await app.tapButton('Continue');
    await screen.findByRole('button', {name: 'Pause'});
    await app.deliverFixes(generatePass(ACRE_LENGTH_M, 2 * ACRE_LENGTH_M, 1));
    expectAcres('acres', 2);
    await app.tapButton('Finish');
    await app.tapButton('Finish job');

    expect(await screen.findByText('Finished')).toBeVisible();
    expect((await app.services.jobs.getJob(app.job.id)).status).toBe(
        'finished'
    );
});
