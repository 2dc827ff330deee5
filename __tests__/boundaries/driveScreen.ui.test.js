import {act, screen} from '@testing-library/react-native';

import {emitFixes} from '../../dev/fakes/emitFixes';
import {generatePath, LAP_PATH} from '../support/boundaryDrive';
import {createTestApplication} from '../support/createTestApplication';
import {createTestField} from '../support/fields';
import {renderApp} from '../support/renderApp';

const LAP = generatePath(LAP_PATH, {speedMps: 10});
const preferences = {defaultWidthM: 20};

const renderDrive = options =>
    renderApp({preferences, route: {name: 'DriveBoundary'}, ...options});

async function startFieldDrive({services}) {
    const field = await createTestField(services);
    await services.boundaryDrive.startDrive({fieldId: field.id});
}

const createJob = ({services}) =>
    services.jobs.createJob({name: 'Burndown', widthM: 20});

async function driveLap() {
    const app = await renderDrive();
    await app.tapButton('Start');
    await app.deliverFixes(LAP);
    return app;
}

test('a driven lap shows its area on a display that stays awake', async () => {
    const app = await driveLap();

    expect(screen.getByLabelText(/^19\.7\d acres$/)).toBeVisible();
    expect(app.adapters.keepAwake.isActive).toBe(true);
});

test('a driven lap becomes a field', async () => {
    const app = await driveLap();

    await app.tapButton('Finish');
    await app.tapButton('Name the field');
    await app.user.paste(await screen.findByLabelText('Field name'), 'Creek');
    await app.tapButton('Save');

    expect(await screen.findByRole('button', {name: 'Boundary'})).toBeVisible();
    expect(app.services.boundaryDrive.getState().drive).toBeNull();
});

test('a driven pond is cut out of its field', async () => {
    const app = await renderDrive({
        prepare: ({services}) => createTestField(services),
        route: field => ({
            name: 'DriveBoundary',
            params: {fieldId: field.id, purpose: 'hole'}
        })
    });
    await app.tapButton('Start');
    await app.deliverFixes(
        generatePath('100,40 100,160 220,160 220,40 100,40', {speedMps: 10})
    );

    await app.tapButton('Finish');
    await app.tapButton('Save the boundary');

    expect(await screen.findByRole('button', {name: 'Boundary'})).toBeVisible();
    expect(
        (await app.services.fields.getField(app.prepared.id)).areaM2
    ).toBeCloseTo(70000, -2);
});

test('a lap without an area cannot be saved', async () => {
    const app = await renderDrive();
    await app.tapButton('Start');
    await app.deliverFixes(LAP.slice(0, 10));

    await app.tapButton('Finish');

    expect(await screen.findByText('There is no area to save')).toBeVisible();
});

async function submitTextAsDistance() {
    const app = await renderDrive();
    await app.tapButton(/^Edge/);
    const input = await screen.findByLabelText(/^Distance/);
    await app.user.paste(input, 'far');
    await app.tapButton('Done');
    return {app, input};
}

test('the distance to the edge refuses text', async () => {
    await submitTextAsDistance();

    expect(screen.getByText('Enter a number, such as 12.5')).toBeOnTheScreen();
});

test('a refused distance can be corrected with a decimal comma', async () => {
    const {app, input} = await submitTextAsDistance();

    await app.user.paste(input, '22,5');
    await app.user.press(screen.getByRole('radio', {name: 'On my left'}));
    await app.tapButton('Done');

    expect(
        screen.getByRole('button', {name: 'Edge 22.5 ft to my left'})
    ).toBeVisible();
});

test('after process death, both tabs offer the drive with its area', async () => {
    const application = await createTestApplication();
    await startFieldDrive(application);
    await emitFixes(application, LAP);
    application.dispose();
    const app = await renderApp({
        preferences,
        adapters: {sqlDriver: application.adapters.sqlDriver}
    });
    const name = 'Continue the boundary of Home 80';
    expect(screen.getByRole('button', {name})).toBeVisible();

    await app.user.press(screen.getByRole('tab', {name: 'Fields'}));
    await app.tapButton(name);

    expect(await screen.findByLabelText(/^19\.\d\d acres$/)).toBeVisible();
    expect(screen.getByRole('button', {name: 'Resume'})).toBeEnabled();
});

test('leaving asks first, and can erase the drive', async () => {
    const app = await renderDrive();
    await app.tapButton('Start');

    await app.tapButton('Back');
    await app.tapButton('Erase this drive');

    expect(await screen.findByText('No jobs yet')).toBeVisible();
    expect(app.services.boundaryDrive.getState()).toMatchObject({
        drive: null,
        isRecording: false
    });
});

test('a new drive does not silently replace an unfinished one', async () => {
    await renderDrive({prepare: startFieldDrive});

    expect(
        await screen.findByText(/^You began the boundary of Home 80/)
    ).toBeVisible();
});

test('Start names the job that is recording, and can pause it', async () => {
    const app = await renderDrive({
        prepare: async application =>
            application.services.recorder.startRecording(
                (
                    await createJob(application)
                ).id
            )
    });

    await app.tapButton('Start');
    expect(
        await screen.findByText(
            'Pause Burndown and record this boundary instead?'
        )
    ).toBeVisible();
    await app.tapButton('Pause it and start');

    expect(await screen.findByRole('button', {name: 'Pause'})).toBeVisible();
    expect(app.services.recorder.getState().recordingJobId).toBeNull();
});

test('a job’s Start names the boundary that is recording, and can pause it', async () => {
    const app = await renderApp({
        prepare: application =>
            startFieldDrive(application).then(() => createJob(application)),
        route: job => ({name: 'Recording', params: {jobId: job.id}})
    });

    await app.tapButton('Start');
    expect(
        await screen.findByText(
            'Pause the boundary of Home 80 and record Burndown instead?'
        )
    ).toBeVisible();
    await app.tapButton('Pause it and start');

    expect(await screen.findByRole('button', {name: 'Pause'})).toBeVisible();
    expect(app.adapters.backgroundService.notification.title).toBe(
        'Recording Burndown'
    );
});

test('location that is switched off during a drive is reported on any screen', async () => {
    const {adapters} = await renderApp({prepare: startFieldDrive});

    await act(async () => {
        adapters.permissions.setPermission({isLocationEnabled: false});
        adapters.geolocation.emitError('locationDisabled');
    });

    expect(
        await screen.findByText(/the boundary cuts straight across/)
    ).toBeVisible();
});
