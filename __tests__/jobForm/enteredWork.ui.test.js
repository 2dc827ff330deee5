import {screen, waitFor} from '@testing-library/react-native';

import {createStripField} from '../support/fieldJobs';
import {
    chooseOption,
    fillFields,
    getButton,
    renderJobForm
} from '../support/jobForm';
import {ENTERED_WORK, enterJob} from '../support/jobRecord';

test("a job is entered with its field's area and the weather at its start, and its record is sent", async () => {
    const {
        user,
        saveJob,
        prepared: field,
        adapters
    } = await renderJobForm({
        prepare: ({services}) => createStripField(services),
        getParams: ({id}) => ({fieldId: id, isEntered: true})
    });

    await chooseOption(user, 'Start: hour', '6 AM');
    await chooseOption(user, 'End: hour', '8 AM');
    await fillFields({'Wind speed': '6'});
    const job = await saveJob();
    await user.press(await screen.findByRole('button', {name: 'Send record'}));

    expect(job).toMatchObject({
        enteredWork: {
            startedAt: '2026-05-12T11:00:00.000Z',
            areaM2: field.areaM2
        },
        weatherReadings: [{observedAt: '2026-05-12T11:00:00.000Z'}]
    });
    await waitFor(
        () =>
            expect(adapters.share.sharedFiles).toMatchObject([
                {mimeType: 'application/pdf'}
            ]),
        {timeout: 50000}
    );
});

test('the times are required', async () => {
    const {user} = await renderJobForm({getParams: () => ({isEntered: true})});

    await user.press(getButton('Save'));

    expect(
        await screen.findByText('Choose when the work started')
    ).toBeOnTheScreen();
});

test('a corrected area leaves the times as they are', async () => {
    const {saveJob} = await renderJobForm({
        prepare: ({services}) => enterJob(services),
        getParams: ({id}) => ({jobId: id})
    });

    await fillFields({Area: '10'});

    expect((await saveJob()).enteredWork).toEqual({
        ...ENTERED_WORK,
        areaM2: expect.closeTo(40468.56)
    });
});
