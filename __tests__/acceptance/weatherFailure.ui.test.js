import {screen} from '@testing-library/react-native';

import {
    getButton,
    getField,
    renderJobForm,
    toggleRecordDetails
} from '../support/jobForm';

test('acceptance check 12: offline, Fill weather shows the error and the fields stay editable', async () => {
    const {user} = await renderJobForm({
        prepare: ({adapters}) => adapters.network.setOnline(false)
    });

    await toggleRecordDetails(user);
    await user.press(getButton('Fill weather'));
    expect(
        await screen.findByText('Weather unavailable — enter manually')
    ).toBeOnTheScreen();
    await user.type(getField('Wind speed'), '7');
    await user.type(getField('Temperature'), '71');

    expect(getField('Wind speed')).toHaveDisplayValue('7');
    expect(getField('Temperature')).toHaveDisplayValue('71');
});
