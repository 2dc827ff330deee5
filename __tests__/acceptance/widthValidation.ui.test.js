import {screen} from '@testing-library/react-native';

import {fillFields, getButton, renderJobForm} from '../support/jobForm';

test('acceptance check 2: width 0 blocks Save with the range', async () => {
    const {user, services} = await renderJobForm();

    await fillFields({'Job name': 'North quarter', Width: '0'});
    await user.press(getButton('Save'));

    expect(
        await screen.findByText('Enter a width from 1.65 to 196.85 ft')
    ).toBeOnTheScreen();
    expect(await services.jobs.listJobs({limit: 1})).toEqual([]);
});

test('acceptance check 2: 90 ft is saved as 27.43 m', async () => {
    const {saveJob} = await renderJobForm();

    await fillFields({'Job name': 'North quarter', Width: '90'});

    expect((await saveJob()).widthM).toBeCloseTo(27.43, 2);
});
