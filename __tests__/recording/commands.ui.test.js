import {screen, waitFor} from '@testing-library/react-native';

import {generateStraightDrive} from '../../dev/drives';
import {navigationRef} from '../../screens/navigationRef';
import {recordJob} from '../support/recordJob';
import {
    readFigure,
    relaunchRecordingScreen,
    renderRecordingScreen
} from '../support/recordingScreen';
import {renderApp} from '../support/renderApp';

const getButton = name => screen.getByRole('button', {name});
const readStatus = async ({services, job}) =>
    (await services.jobs.getJob(job.id)).status;
const getRouteNames = () =>
    navigationRef.getRootState().routes.map(({name}) => name);

const renderBesideRecordingJob = options =>
    renderRecordingScreen({
        ...options,
        prepare: application =>
            recordJob(application, {status: 'recording', name: 'Creek bottom'})
    });

test('a job that has not started cannot be finished', async () => {
    await renderRecordingScreen();

    expect(getButton('Finish')).toBeDisabled();
});

test('the display stays awake only while recording', async () => {
    const app = await renderRecordingScreen();
    const {keepAwake} = app.adapters;
    expect(keepAwake.isActive).toBe(false);

    await app.tapButton('Start');
    expect(keepAwake.isActive).toBe(true);

    await app.tapButton('Pause');
    expect(keepAwake.isActive).toBe(false);
});

test('leaving the screen keeps recording', async () => {
    const app = await renderRecordingScreen();
    await app.tapButton('Start');

    await app.tapButton('Back');
    await app.deliverFixes(generateStraightDrive({lengthM: 400}));
    await app.navigate('Recording', {jobId: app.job.id});

    expect(await screen.findByLabelText('0.99 acres')).toBeVisible();
});

test('leaving the screen of a paused job stops the GPS', async () => {
    const app = await renderRecordingScreen({job: {status: 'paused'}});
    expect(app.adapters.geolocation.getWatchCount()).toBe(1);

    await app.tapButton('Back');

    expect(app.adapters.geolocation.getWatchCount()).toBe(0);
});

test.each([
    ['draft', 'Start', 'Pause', 'recording'],
    ['recording', 'Pause', 'Resume', 'paused']
])(
    'a double tap on a %s job does not undo %s with %s',
    async (status, firstLabel, secondLabel, expectedStatus) => {
        const app = await renderRecordingScreen({job: {status}});

        await app.tapButton(firstLabel);
        await app.tapAgain(secondLabel);

        expect(await readStatus(app)).toBe(expectedStatus);
    }
);

test('declining to finish keeps recording', async () => {
    const app = await renderRecordingScreen({job: {status: 'recording'}});

    await app.tapButton('Finish');
    await app.tapButton('Keep recording');

    expect(await readStatus(app)).toBe('recording');
});

test('finishing opens one Job Detail, with Jobs beneath it', async () => {
    const app = await renderRecordingScreen({job: {status: 'paused'}});
    await app.tapButton('Back');
    await app.navigate('JobDetail', {jobId: app.job.id});
    await app.tapButton('Open map');

    await app.tapButton('Finish');
    await app.tapButton('Finish job');

    await waitFor(() => expect(getRouteNames()).toEqual(['Home', 'JobDetail']));
    expect(await readStatus(app)).toBe('finished');
});

test('a slow finish shows its progress and ignores a second tap', async () => {
    const app = await renderRecordingScreen({job: {status: 'paused'}});
    const finish = jest
        .spyOn(app.services.recorder, 'finishJob')
        .mockImplementation((jobId, {onProgress}) => {
            onProgress(0.4);
            return new Promise(() => {});
        });
    await app.tapButton('Finish');

    await app.tapButton('Finish job');
    await app.tapButton('Finish job');

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({now: 40});
    expect(finish).toHaveBeenCalledTimes(1);
});

test('starting while another job records asks first', async () => {
    const app = await renderBesideRecordingJob();

    await app.tapButton('Start');

    expect(
        await screen.findByText(
            'Pause Creek bottom and record North quarter instead?'
        )
    ).toBeVisible();
    expect(await readStatus(app)).toBe('draft');
});

test('confirming pauses the other job and starts this one', async () => {
    const app = await renderBesideRecordingJob();
    await app.tapButton('Start');

    await app.tapButton('Pause it and start');

    await screen.findByRole('button', {name: 'Pause'});
    const jobs = await app.services.jobs.listJobs({});
    expect(Object.fromEntries(jobs.map(job => [job.name, job.status]))).toEqual(
        {
            'Creek bottom': 'paused',
            'North quarter': 'recording'
        }
    );
});

test('Continue also asks first, and Cancel starts nothing', async () => {
    const app = await renderBesideRecordingJob({
        job: {status: 'finished'},
        params: {shouldStart: true}
    });

    await app.tapButton('Cancel');

    expect(await readStatus(app)).toBe('finished');
});

test('Continue shows the old paint before the first fix', async () => {
    const app = await renderRecordingScreen({
        job: {status: 'finished'},
        params: {shouldStart: true}
    });

    await screen.findByRole('button', {name: 'Pause'});

    expect(app.MapView.getPolygons('paint')).not.toHaveLength(0);
    expect(app.MapView.getCamera().lat).toBeCloseTo(42.0336, 4);
});

test('a job that was recording at process death reopens paused, with its acres', async () => {
    const app = await renderRecordingScreen({job: {status: 'recording'}});

    await relaunchRecordingScreen(app);

    expect(getButton('Resume')).toBeEnabled();
    expect(readFigure('acres')).toBe(0.99);
});

test('a job that does not open offers a way on', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    await renderApp({route: {name: 'Recording', params: {jobId: 'absent'}}});

    expect(await screen.findByText('This job did not open')).toBeVisible();
    expect(getButton('Back')).toBeVisible();
});
