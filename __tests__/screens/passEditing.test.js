import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {generateDrive} from '../../dev/drives';
import {renderApp} from '../support/renderApp';
import {renderJobDetail} from '../support/renderJobDetail';

// Two passes of 400 m at 4 m/s and 10 m width: 4,000 m² each.
const DRIVES = [0, 100].map(x =>
    generateDrive([
        {x, y: 0},
        {x, y: 400}
    ])
);

async function openSecondPass() {
    const app = await renderJobDetail({drives: DRIVES});
    await app.user.press(await screen.findByRole('button', {name: 'Pass 2'}));
    await screen.findByText('Trim the end');

    return {
        ...app,
        waitForArea: expectedM2 =>
            waitFor(async () =>
                expect(
                    (await app.services.jobs.getJob(app.job.id)).areaM2
                ).toBeCloseTo(expectedM2, -1)
            )
    };
}

test('Job Detail lists each pass with its time and distance', async () => {
    await renderJobDetail({drives: DRIVES});

    expect(
        await screen.findAllByText('May 5, 10:00 AM – 10:01 AM · 1,312 ft')
    ).toHaveLength(2);
});

test('the opened pass is highlighted on the map', async () => {
    await openSecondPass();

    const map = await screen.findByRole('img', {name: 'Coverage map'});
    await fireEvent(map, 'layout', {
        nativeEvent: {layout: {width: 390, height: 280}}
    });

    expect(screen.getByTestId('highlighted-lines')).toBeOnTheScreen();
});

test('excluding a pass removes its area', async () => {
    const {tap, waitForArea} = await openSecondPass();

    await tap('Exclude this pass');

    await waitForArea(4000);
});

test('including an excluded pass restores its area', async () => {
    const {tap, waitForArea} = await openSecondPass();
    await tap('Exclude this pass');

    await tap('Include this pass');

    await waitForArea(8000);
});

test('trimming one minute removes 240 m of the pass', async () => {
    const {tap, waitForArea} = await openSecondPass();

    await tap('−1 min');
    await tap('End the pass here');

    await waitForArea(5600);
});

test('a touch in the middle of the slider trims half of the pass', async () => {
    const {tap, waitForArea} = await openSecondPass();
    const slider = screen.getByRole('slider', {name: 'End of the pass'});
    await fireEvent(slider, 'layout', {
        nativeEvent: {layout: {width: 300, height: 64}}
    });

    await fireEvent(slider, 'responderGrant', {
        nativeEvent: {pageX: 180, locationX: 150}
    });
    await tap('End the pass here');

    await waitForArea(6000);
});

test('a double tap on "End the pass here" does not exclude the pass', async () => {
    const {tap, tapAgain} = await openSecondPass();
    await tap('−1 min');
    await tap('End the pass here');

    await tapAgain('Exclude this pass');

    expect(
        await screen.findByRole('button', {name: 'Undo trim'})
    ).toBeOnTheScreen();
});

test('undoing a trim restores the area', async () => {
    const {tap, waitForArea} = await openSecondPass();
    await tap('−1 min');
    await tap('End the pass here');

    await tap('Undo trim');

    await waitForArea(8000);
});

test('an exclusion survives a restart', async () => {
    const {tap, application, adapters, job} = await openSecondPass();
    await tap('Exclude this pass');
    await screen.findByRole('button', {name: 'Include this pass'});
    await screen.unmount();
    application.dispose();

    await renderApp({
        adapters: {sqlDriver: adapters.sqlDriver},
        route: {name: 'JobDetail', params: {jobId: job.id}}
    });

    expect(
        await screen.findByRole('button', {name: 'Pass 2 · Excluded'})
    ).toBeOnTheScreen();
    expect(screen.getByText('0.99 acres')).toBeOnTheScreen();
});

test('the pass that is recording cannot be edited', async () => {
    const {user} = await renderJobDetail({status: 'recording'});

    await user.press(
        await screen.findByRole('button', {name: 'Pass 1 · Recording'})
    );

    expect(
        await screen.findByText(/Pause the job to edit it/)
    ).toBeOnTheScreen();
    expect(
        screen.queryByRole('button', {name: 'Exclude this pass'})
    ).toBeNull();
});
