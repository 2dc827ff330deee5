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

// The thumbs are 48 wide, so they travel 200.
const SLIDER_WIDTH = 248;

/** Touches the row of a handle at `fraction` of the pass. */
function touchSlider(name, fraction) {
    const x = 24 + 200 * fraction;
    return fireEvent(screen.getByRole('slider', {name}), 'responderGrant', {
        nativeEvent: {pageX: 30 + x, locationX: x}
    });
}

async function selectMiddleHalf() {
    await touchSlider('Start of the part', 0.25);
    await touchSlider('End of the part', 0.75);
}

async function layOutMap() {
    await fireEvent(
        await screen.findByRole('img', {name: 'Coverage map'}),
        'layout',
        {
            nativeEvent: {layout: {width: 390, height: 280}}
        }
    );
}

async function openSecondPass() {
    const app = await renderJobDetail({drives: DRIVES});
    await app.user.press(await screen.findByRole('button', {name: 'Pass 2'}));
    await fireEvent(await screen.findByTestId('range-slider'), 'layout', {
        nativeEvent: {layout: {width: SLIDER_WIDTH, height: 144}}
    });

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

test('the map shows the selection and the removed part', async () => {
    const {tapButton} = await openSecondPass();
    await selectMiddleHalf();

    await tapButton('Remove this part');
    await layOutMap();

    expect(screen.getByTestId('selected-lines')).toBeOnTheScreen();
    expect(await screen.findByTestId('removed-lines')).toBeOnTheScreen();
});

test('excluding a pass removes its area', async () => {
    const {tapButton, waitForArea} = await openSecondPass();

    await tapButton('Exclude this pass');

    await waitForArea(4000);
});

test('including an excluded pass restores its area', async () => {
    const {tapButton, waitForArea} = await openSecondPass();
    await tapButton('Exclude this pass');

    await tapButton('Include this pass');

    await waitForArea(8000);
});

test('the part between the handles is removed', async () => {
    const {tapButton, waitForArea} = await openSecondPass();

    await selectMiddleHalf();
    await tapButton('Remove this part');

    await waitForArea(6000);
});

test('a step moves the handle that was last touched', async () => {
    const {tapButton, waitForArea} = await openSecondPass();

    await touchSlider('Start of the part', 0);
    await tapButton('+1 min');
    await tapButton('Remove this part');

    await waitForArea(6400);
});

test('a touch on a thumb does not move it', async () => {
    await openSecondPass();

    await touchSlider('Start of the part', 0.1);

    expect(
        screen.getByRole('slider', {name: 'Start of the part'})
    ).toHaveAccessibilityValue({text: '10:00:00 AM'});
});

test('a handle stops short of the other', async () => {
    await openSecondPass();
    await selectMiddleHalf();

    await touchSlider('Start of the part', 1);

    expect(
        screen.getByRole('slider', {name: 'Start of the part'})
    ).toHaveAccessibilityValue({text: '10:01:13 AM'});
});

test('a double tap on "Remove this part" does not restore it', async () => {
    const {tapButton, tapAgain} = await openSecondPass();
    await selectMiddleHalf();
    await tapButton('Remove this part');

    await tapAgain('Restore this part');

    expect(
        screen.getByRole('button', {name: 'Restore this part'})
    ).toBeOnTheScreen();
});

test('the handles restore a part of a removed part', async () => {
    const {tapButton, waitForArea} = await openSecondPass();
    await selectMiddleHalf();
    await tapButton('Remove this part');

    await touchSlider('End of the part', 0.5);
    await tapButton('Restore this part');

    await waitForArea(6960);
});

test('the list of removed parts restores one', async () => {
    const {tapButton, waitForArea} = await openSecondPass();
    await selectMiddleHalf();
    await tapButton('Remove this part');

    await tapButton('Restore 656 ft');

    await waitForArea(8000);
});

test('an edit does not read the points again', async () => {
    const {tapButton, services} = await openSecondPass();
    const readPassPoints = jest.spyOn(services.jobs, 'readPassPoints');
    await selectMiddleHalf();

    await tapButton('Remove this part');
    await screen.findByText('Removed parts');

    expect(readPassPoints).not.toHaveBeenCalled();
});

test('an exclusion survives a restart', async () => {
    const {tapButton, application, adapters, job} = await openSecondPass();
    await tapButton('Exclude this pass');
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
