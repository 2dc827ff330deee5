import {screen} from '@testing-library/react-native';

import {createStripField} from '../support/fieldJobs';
import {renderFieldRecording} from '../support/fieldRecordingScreen';
import {generateStrip} from '../support/recordingServices';

/** Drives 0.2 ha in "East", with a job in "Home 80", and taps Finish. */
async function finishInWrongField() {
    const app = await renderFieldRecording({
        prepare: ({services}) =>
            createStripField(services, {
                name: 'East',
                rectangle: {x: 150, y: -10, heightM: 250}
            })
    });
    await app.drive(generateStrip(0, {x: 200}));
    await app.tap('Finish');
    await screen.findByText('Is Home 80 the right field?');
    return app;
}

test.each([
    ['East', {name: 'East'}],
    ['No field', null]
])('choosing %s counts the job', async (optionName, expectedField) => {
    const app = await finishInWrongField();
    await app.tap('Change the field');

    await app.user.press(
        await screen.findByRole('radio', {name: new RegExp(`^${optionName}`)})
    );
    await app.tap('Finish job');

    expect(await app.services.jobs.getJob(app.job.id)).toMatchObject({
        status: 'finished',
        field: expectedField,
        areaM2: expect.closeTo(2000, -2)
    });
});

test('confirming the field leads to the Finish dialog', async () => {
    const app = await finishInWrongField();

    await app.tap('Yes, it is right');

    expect(await screen.findByText('Finish this job?')).toBeOnTheScreen();
});
