import {screen} from '@testing-library/react-native';

import {createStripField} from '../support/fieldJobs';
import {renderFieldRecording} from '../support/fieldRecordingScreen';
import {generateStrip} from '../support/recordingServices';

/** Drives 0.2 ha in "East", with a job in "Home 80", and taps Finish. */
async function finishInWrongField(details = {}) {
    const app = await renderFieldRecording({
        async prepare({services}) {
            const [{id}] = await services.jobs.listJobs();
            await services.jobs.updateJob(id, details);
            await createStripField(services, {
                name: 'East',
                customer: 'Oak Farms',
                rectangle: {x: 150, y: -10, heightM: 250}
            });
        }
    });
    await app.deliverFixes(generateStrip(0, {x: 200}));
    await app.tapButton('Finish');
    await screen.findByText('Is Home 80 the right field?');
    return app;
}

async function changeFieldAndFinish(app, optionName) {
    await app.tapButton('Change the field');
    await app.user.press(
        await screen.findByRole('radio', {name: new RegExp(`^${optionName}`)})
    );
    await app.tapButton('Finish job');
}

test.each([
    ['East', {name: 'East'}],
    ['No field', null]
])('choosing %s counts the job', async (optionName, expectedField) => {
    const app = await finishInWrongField();

    await changeFieldAndFinish(app, optionName);

    expect(await app.services.jobs.getJob(app.job.id)).toMatchObject({
        status: 'finished',
        field: expectedField,
        areaM2: expect.closeTo(2000, -2)
    });
});

test.each([
    [
        "the wrong field's name and customer are replaced",
        {name: 'Home 80', customer: 'Pine Farms'},
        {name: 'East', customer: 'Oak Farms'}
    ],
    [
        'a typed name and customer stay',
        {name: 'Burndown', customer: 'Co-op'},
        {name: 'Burndown', customer: 'Co-op'}
    ]
])('%s', async (_, details, expectedDetails) => {
    const app = await finishInWrongField(details);

    await changeFieldAndFinish(app, 'East');

    expect(await app.services.jobs.getJob(app.job.id)).toMatchObject(
        expectedDetails
    );
});

async function confirmFieldAndKeepRecording() {
    const app = await finishInWrongField();
    await app.tapButton('Yes, it is right');
    await screen.findByText('Finish this job?');
    await app.tapButton('Keep recording');
    return app;
}

test('a confirmed field is not questioned again', async () => {
    const app = await confirmFieldAndKeepRecording();

    await app.tapButton('Finish');

    expect(await screen.findByText('Finish this job?')).toBeOnTheScreen();
});

test('much more work outside raises the question again', async () => {
    const app = await confirmFieldAndKeepRecording();

    await app.deliverFixes(generateStrip(1, {x: 230}));
    await app.tapButton('Finish');

    expect(
        await screen.findByText('Is Home 80 the right field?')
    ).toBeOnTheScreen();
});
