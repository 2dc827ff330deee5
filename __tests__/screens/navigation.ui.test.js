import {act, screen} from '@testing-library/react-native';

import {generateStraightDrive} from '../../dev/drives';
import {createTestApplication} from '../support/createTestApplication';
import {recordJob} from '../support/recordJob';
import {renderApp} from '../support/renderApp';
import {renderJobDetail} from '../support/renderJobDetail';

const DRIVE = generateStraightDrive({lengthM: 100});

const findButton = name => screen.findByRole('button', {name});
const getRecordingJobId = ({services}) =>
    services.recorder.getState().recordingJobId;

async function continueJob(jobOptions) {
    const app = await renderJobDetail(jobOptions);
    await app.tapButton('Continue');
    await findButton('Pause');
    return app;
}

describe('the second tap of a double tap', () => {
    test('on Continue does not press Pause', async () => {
        const app = await continueJob();

        await app.tapAgain('Pause');

        expect(getRecordingJobId(app)).toBe(app.job.id);
    });

    test('on Continue does not press Finish', async () => {
        const app = await continueJob();

        await app.tapAgain('Finish');

        expect(screen.queryByText('Finish this job?')).toBeNull();
    });

    test('on Open map does not press Start', async () => {
        const app = await renderJobDetail({status: 'draft'});
        await app.tapButton('Open map');

        await app.tapAgain('Start');

        expect(getRecordingJobId(app)).toBeNull();
    });

    test('on Save in Edit Job does not continue a finished job', async () => {
        const app = await renderJobDetail();
        await app.tapButton('Edit');
        await app.tapButton('Save');

        await app.tapAgain('Continue');

        expect(getRecordingJobId(app)).toBeNull();
    });

    test('on "I understand" does not press New Job', async () => {
        const app = await renderApp({preferences: {hasSeenWarnings: false}});
        await app.tapButton('I understand');

        await app.tapAgain('New Job');

        expect(screen.queryByRole('button', {name: 'Save'})).toBeNull();
    });
});

describe('Job Detail beneath the Recording screen', () => {
    test('shows the new coverage after Back', async () => {
        const app = await continueJob({drives: [[]]});
        await app.deliverFixes(DRIVE);

        await app.tapButton('Back');

        expect(
            await screen.findByRole('img', {name: 'Coverage map'})
        ).toBeOnTheScreen();
    });

    test('builds no outline when the job changes', async () => {
        const app = await continueJob();
        const getOutline = jest.spyOn(app.services.coverage, 'getOutline');

        await act(() =>
            app.services.jobs.updateJob(app.job.id, {notes: 'Wet'})
        );

        expect(getOutline).not.toHaveBeenCalled();
    });

    test('keeps its totals until it is in front again', async () => {
        const app = await continueJob({drives: [[]]});

        await app.deliverFixes(DRIVE);
        expect(
            screen.getByText('0.00 acres', {includeHiddenElements: true})
        ).toBeOnTheScreen();

        await app.tapButton('Back');
        expect(await screen.findByText('0.25 acres')).toBeOnTheScreen();
    });
});

test('"Job finished" is not offered after Continue and Back', async () => {
    const app = await continueJob();
    await app.tapButton('Finish');
    await app.tapButton('Finish job');
    await screen.findByText('Job finished');

    await app.tapButton('Continue');
    await findButton('Pause');
    await app.tapButton('Back');

    await findButton('Open map');
    expect(screen.queryByText('Job finished')).toBeNull();
});

test('Job Detail names another job that is recording', async () => {
    const app = await renderJobDetail({status: 'draft'});

    await act(() =>
        recordJob(app.application, {name: 'Creek bottom', status: 'recording'})
    );

    expect(await findButton('Recording Creek bottom')).toBeOnTheScreen();
});

test('a recording pass opens before its first point', async () => {
    const app = await renderJobDetail({status: 'recording', drives: [[]]});

    await app.tapButton(/^Pass 1/);

    expect(
        await screen.findByText(/^This pass is still recording/)
    ).toBeOnTheScreen();
});

test('the recovery banner goes away when its job is finished', async () => {
    const firstApplication = await createTestApplication();
    const job = await recordJob(firstApplication, {status: 'recording'});
    firstApplication.dispose();
    const {services} = await renderApp({
        adapters: {sqlDriver: firstApplication.adapters.sqlDriver}
    });
    await screen.findByText('North quarter is paused');

    await act(() => services.recorder.finishJob(job.id));

    await findButton(/Finished$/);
    expect(screen.queryByText('North quarter is paused')).toBeNull();
});
