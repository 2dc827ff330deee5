import {screen} from '@testing-library/react-native';

import {generateDrive} from '../../dev/drives';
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
    const {tap} = await renderJobDetail({status});

    await tap('Repeat job');

    expect(await screen.findByText('Repeat Job')).toBeOnTheScreen();
});
