import {screen} from '@testing-library/react-native';

import {generateDrive, generateStraightDrive} from '../../dev/drives';
import {createProduct} from '../support/jobRecord';
import {recordJob} from '../support/recordJob';
import {renderApp} from '../support/renderApp';
import {renderJobDetail} from '../support/renderJobDetail';

const getMetric = label => screen.getByText(label).parent;

test('the totals show area, distance and duration', async () => {
    await renderJobDetail();

    expect(screen.getByText('0.99 acres')).toBeOnTheScreen();
    expect(getMetric('Distance')).toHaveTextContent('1,312 ftDistance');
    expect(getMetric('Duration')).toHaveTextContent('2 minDuration');
});

test('the totals follow the hectares preference', async () => {
    await renderJobDetail({}, {preferences: {units: 'hectares'}});

    expect(screen.getByText('0.40 hectares')).toBeOnTheScreen();
    expect(getMetric('Distance')).toHaveTextContent('400 mDistance');
});

test('a skipped pass shows as missed area', async () => {
    const drives = [0, 20].map(x =>
        generateDrive([
            {x, y: 0},
            {x, y: 400}
        ])
    );

    await renderJobDetail({drives}, {preferences: {units: 'hectares'}});

    expect(getMetric('Missed')).toHaveTextContent('0.40 haMissed');
});

test('a job with points shows its coverage map', async () => {
    await renderJobDetail();

    expect(
        await screen.findByRole('img', {name: 'Coverage map'})
    ).toBeOnTheScreen();
});

test('a job without points says that nothing was recorded', async () => {
    await renderJobDetail({status: 'draft'});

    expect(await screen.findByText('Nothing recorded')).toBeOnTheScreen();
});

test('Open map leaves a paused job paused', async () => {
    const {user} = await renderJobDetail({status: 'paused'});

    await user.press(screen.getByRole('button', {name: 'Open map'}));

    expect(
        await screen.findByRole('button', {name: 'Resume'})
    ).toBeOnTheScreen();
});

test('a job that does not exist gets a message', async () => {
    await renderApp({route: {name: 'JobDetail', params: {jobId: 'absent'}}});

    expect(await screen.findByText('This job did not open')).toBeOnTheScreen();
});

test.each(['paused', 'finished'])('a %s job can be repeated', async status => {
    const {tapButton} = await renderJobDetail({status});

    await tapButton('Repeat job');

    expect(await screen.findByText('Repeat Job')).toBeOnTheScreen();
});

describe('the restricted-entry warning', () => {
    // The drive is a week before the clock's time.
    async function renderWithInterval(reentryHours) {
        await renderJobDetail({products: [createProduct({reentryHours})]});
        await screen.findByText(/^Re-entry allowed from/);
    }

    test('precedes the totals while the interval runs', async () => {
        await renderWithInterval(240);

        expect(
            screen.getAllByText(/^No entry until|^0\.99 acres$/)[0]
        ).toHaveTextContent(/^No entry until May 15/);
    });

    test('is absent once the interval has ended', async () => {
        await renderWithInterval(12);

        expect(screen.queryByText(/^No entry until/)).toBeNull();
    });
});

describe('the note on unreliable overlap', () => {
    const drives = [generateStraightDrive({lengthM: 400, accuracyM: 4})];

    test('gives the applied area when accuracy is worse than half the width', async () => {
        await renderJobDetail({widthM: 6, drives});

        expect(await screen.findByText('0.59 ac applied')).toBeOnTheScreen();
    });

    test('is absent for a wider implement', async () => {
        await renderJobDetail({widthM: 10, drives});

        expect(screen.queryByText(/^Overlap is unreliable/)).toBeNull();
    });
});

describe('a job whose area could not be calculated', () => {
    const renderFailedJob = () =>
        renderApp({
            async prepare(application) {
                const job = await recordJob(application);
                await application.adapters.sqlDriver.execute(
                    'UPDATE jobs SET has_coverage_failed = 1, area_m2 = 0'
                );
                return job;
            },
            route: job => ({name: 'JobDetail', params: {jobId: job.id}})
        });

    test('shows no figure for it', async () => {
        await renderFailedJob();

        expect(screen.getByText('– acres')).toBeOnTheScreen();
    });

    test('can be calculated again', async () => {
        const {tapButton} = await renderFailedJob();

        await tapButton('Calculate again');

        expect(await screen.findByText('0.99 acres')).toBeOnTheScreen();
    });
});
