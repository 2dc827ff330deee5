import {screen} from '@testing-library/react-native';

import {DEFAULT_START_TIME, generateStraightDrive} from '../../dev/drives';
import {MAX_GAP_MS} from '../../geometry/filter/fix';
import {advanceTimers, installFakeTimers} from '../support/fakeTimers';
import {recordJob} from '../support/recordJob';
import {readFigure, renderRecordingScreen} from '../support/recordingScreen';

const ROAD_DRIVE = generateStraightDrive({lengthM: 500, speedMps: 14});
const WEAK_BANNER = /^Weak GPS/;

async function startRecording(options) {
    const app = await renderRecordingScreen(options);
    await app.tapButton('Start');
    return app;
}

test('the screen waits for GPS until the first fix', async () => {
    const app = await renderRecordingScreen();
    expect(screen.getByText('Waiting for GPS…')).toBeVisible();

    await app.deliverFixes(generateStraightDrive({lengthM: 4}));

    expect(screen.queryByText('Waiting for GPS…')).toBeNull();
});

test.each([
    ['acres', ['0.99 acres', '8.9 mph', 'GPS accuracy 10 ft']],
    ['hectares', ['0.40 hectares', '14.4 km/h', 'GPS accuracy 3.0 m']]
])('with %s, the HUD shows %j', async (units, labels) => {
    const app = await startRecording({preferences: {units}});

    await app.deliverFixes(generateStraightDrive({lengthM: 400}));

    labels.forEach(label => expect(screen.getByLabelText(label)).toBeVisible());
});

test('the width shows in the unit that it was typed in', async () => {
    await renderRecordingScreen({job: {widthM: 24, widthUnit: 'm'}});

    expect(screen.getByText('24 m')).toBeVisible();
});

test("another job's recording is named, and one tap opens it", async () => {
    const app = await renderRecordingScreen({
        prepare: application =>
            recordJob(application, {name: 'Creek bottom', status: 'recording'})
    });
    await screen.findByText('Your acres are going to Creek bottom');

    await app.tapButton('Open that job');

    expect(await screen.findByRole('button', {name: 'Pause'})).toBeVisible();
    expect(screen.getByRole('heading', {name: 'Creek bottom'})).toBeVisible();
});

describe('with accuracy worse than half the width', () => {
    const OVERLAP_NOTICE = 'Overlap is unreliable';
    const FIXES = generateStraightDrive({lengthM: 400, accuracyM: 3});

    async function recordNarrowJob(fixes) {
        const app = await startRecording({job: {widthM: 5}});
        await app.deliverFixes(fixes);
        return app;
    }

    test('the notice has the applied area', async () => {
        await recordNarrowJob(FIXES.slice(0, 21));

        expect(screen.getByText(/Go by the 0\.10 ac applied/)).toBeVisible();
    });

    test('the notice is not repeated once dismissed', async () => {
        const app = await recordNarrowJob(FIXES.slice(0, 20));
        expect(screen.getByText(OVERLAP_NOTICE)).toBeVisible();

        await app.tapButton('Dismiss');
        await app.tapButton('Back');
        await app.navigate('Recording', {jobId: app.job.id});
        await screen.findByRole('button', {name: 'Pause'});
        await app.deliverFixes(FIXES.slice(20));

        expect(screen.queryByText(OVERLAP_NOTICE)).toBeNull();
    });

    test('the HUD shows covered plus overlap as applied', async () => {
        const app = await recordNarrowJob(FIXES);
        await app.deliverFixes(
            generateStraightDrive({
                lengthM: 400,
                startTime: DEFAULT_START_TIME + 600000
            })
        );

        expect(readFigure('acres')).toBe(0.49);
        expect(readFigure('ac applied')).toBe(0.99);
    });

    test('for under 10 s, there is no notice', async () => {
        await recordNarrowJob(FIXES.slice(0, 9));

        expect(screen.queryByText(OVERLAP_NOTICE)).toBeNull();
    });
});

test('a banner warns while accuracy is above 10 m', async () => {
    const app = await startRecording();
    const fixes = generateStraightDrive({lengthM: 8});

    await app.deliverFixes([fixes[0], {...fixes[1], accuracyM: 11}]);
    expect(screen.getByText(WEAK_BANNER)).toBeVisible();

    await app.deliverFixes([{...fixes[2], accuracyM: 10}]);
    expect(screen.queryByText(WEAK_BANNER)).toBeNull();
});

test('10 s without a fix shows No GPS and vibrates', async () => {
    installFakeTimers();
    const app = await startRecording();
    await app.deliverFixes(generateStraightDrive({lengthM: 8}));

    await advanceTimers(MAX_GAP_MS);

    expect(screen.getByText('No GPS')).toBeOnTheScreen();
    expect(
        screen.getByText('Painting stopped until GPS returns')
    ).toBeVisible();
    expect(app.adapters.vibration.count).toBe(1);
});

test('full storage shows at once, until a write succeeds', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const app = await startRecording();
    const fixes = generateStraightDrive({lengthM: 40});

    app.adapters.sqlDriver.setDiskFull(true);
    await app.deliverFixes(fixes.slice(0, 5));
    expect(screen.getByText('Storage is full')).toBeVisible();

    app.adapters.sqlDriver.setDiskFull(false);
    await app.deliverFixes(fixes.slice(5));
    expect(screen.queryByText('Storage is full')).toBeNull();
});

test('the screen says why fixes are dropped, until they count again', async () => {
    const app = await startRecording();
    const fixes = generateStraightDrive({lengthM: 200}).map((fix, index) => ({
        ...fix,
        accuracyM: index >= 5 && index < 20 ? 45 : 3
    }));
    await app.deliverFixes(fixes.slice(0, 20));
    expect(screen.getByText(/^GPS is too inaccurate/)).toBeVisible();

    await app.deliverFixes(fixes.slice(20));

    expect(screen.queryByText('Not painting')).toBeNull();
});

describe('a lost receiver', () => {
    const fixes = generateStraightDrive({lengthM: 200}).map((fix, index) => ({
        ...fix,
        accuracyM: index < 5 ? 0.3 : 4
    }));

    test('raises a notice', async () => {
        const app = await startRecording();

        await app.deliverFixes(fixes.slice(0, 20));

        expect(screen.getByText('GPS accuracy dropped')).toBeVisible();
    });

    test('raises no second notice after Dismiss', async () => {
        const app = await startRecording();
        await app.deliverFixes(fixes.slice(0, 20));

        await app.tapButton('Dismiss');
        await app.deliverFixes(fixes.slice(20));

        expect(screen.queryByText('GPS accuracy dropped')).toBeNull();
    });
});

test('one tap on the road offer pauses and removes the stretch', async () => {
    const app = await startRecording();
    await app.deliverFixes(ROAD_DRIVE);

    await app.tapButton('Pause and remove');

    expect(await screen.findByLabelText('0.00 acres')).toBeVisible();
    expect(screen.getByRole('button', {name: 'Resume'})).toBeVisible();
    expect(app.MapView.getPolygons('paint')).toHaveLength(0);
});

test('declining the road offer silences it for the job', async () => {
    const app = await startRecording();
    await app.deliverFixes(ROAD_DRIVE);

    await app.tapButton('Keep it');
    await app.deliverFixes(
        generateStraightDrive({
            lengthM: 600,
            speedMps: 14,
            startTime: DEFAULT_START_TIME + 600000
        })
    );

    expect(screen.queryByText('Driving on the road?')).toBeNull();
});

test('Undo brings the removed road back', async () => {
    const app = await startRecording();
    await app.deliverFixes(ROAD_DRIVE);
    await app.tapButton('Pause and remove');
    await screen.findByText('Removed 1.24 ac of road');

    await app.tapButton('Undo');

    expect(await screen.findByLabelText('1.24 acres')).toBeVisible();
});

test('the road offer stays after Pause and names the acres', async () => {
    const app = await startRecording();
    await app.deliverFixes(ROAD_DRIVE);

    await app.tapButton('Pause');

    expect(
        await screen.findByRole('button', {name: 'Remove road'})
    ).toBeVisible();
    expect(screen.getByText(/^About 1\.2\d ac painted/)).toBeVisible();
});

test('a declined road offer returns at Finish, with Undo on Job Detail', async () => {
    const app = await startRecording();
    await app.deliverFixes(ROAD_DRIVE);
    await app.tapButton('Keep it');

    await app.tapButton('Finish');
    await app.tapButton('Remove road and finish');

    expect(await screen.findByText('Nothing recorded')).toBeVisible();
    expect(screen.getByRole('button', {name: 'Undo'})).toBeVisible();
});

test('the road offer shows over another screen', async () => {
    const app = await startRecording();
    await app.tapButton('Back');

    await app.deliverFixes(ROAD_DRIVE);

    expect(screen.getByText('Driving on the road?')).toBeVisible();
});

test('dismissing an alert over another screen reveals the next one', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const app = await startRecording();
    await app.tapButton('Back');
    await app.deliverFixes(ROAD_DRIVE.slice(0, -2));
    app.adapters.sqlDriver.setDiskFull(true);
    await app.deliverFixes(ROAD_DRIVE.slice(-2));

    await app.tapButton('Dismiss');

    expect(screen.getByText('Driving on the road?')).toBeVisible();
});

test('the loss of GPS shows over another screen', async () => {
    installFakeTimers();
    const app = await startRecording();
    await app.tapButton('Back');

    await advanceTimers(MAX_GAP_MS);

    expect(
        screen.getByText('Painting stopped until GPS returns')
    ).toBeVisible();
});
