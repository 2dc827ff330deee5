import {screen} from '@testing-library/react-native';

import {generateStraightDrive} from '../../dev/drives';
import {recordJob} from '../support/recordJob';
import {renderApp} from '../support/renderApp';

const FIXES = generateStraightDrive({lengthM: 400});

function FailingMapView() {
    throw new Error('MapView failed to render');
}

async function renderFailingRecordingScreen() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const app = await renderApp({
        adapters: {MapView: FailingMapView},
        prepare: application =>
            recordJob(application, {
                status: 'recording',
                drives: [FIXES.slice(0, 50)]
            }),
        route: job => ({name: 'Recording', params: {jobId: job.id}})
    });
    await screen.findByText(
        'Your job is still recording and nothing was lost.'
    );
    return app;
}

afterEach(() => jest.restoreAllMocks());

test('recording continues behind the recovery screen', async () => {
    const {
        services,
        prepared: job,
        deliverFixes
    } = await renderFailingRecordingScreen();

    await deliverFixes(FIXES.slice(50));

    const record = await services.jobs.readJobSnapshot(job.id);
    expect(record.passes[0].points).toHaveLength(FIXES.length);
});

test('the screen stays awake behind the recovery screen', async () => {
    const {adapters} = await renderFailingRecordingScreen();

    expect(adapters.keepAwake.isActive).toBe(true);
});

test('the recovery screen can pause the job', async () => {
    const {user, services} = await renderFailingRecordingScreen();

    await user.press(screen.getByRole('button', {name: 'Pause'}));

    await screen.findByText('Your jobs are saved and nothing was lost.');
    expect(services.recorder.getState().recordingJobId).toBeNull();
});

test('the recovery screen leads back to the jobs list', async () => {
    const {user} = await renderFailingRecordingScreen();

    await user.press(screen.getByRole('button', {name: 'Back to my jobs'}));

    expect(
        await screen.findByText('Recording North quarter')
    ).toBeOnTheScreen();
});
