import {screen} from '@testing-library/react-native';

import {renderApp} from '../support/renderApp';

test('acceptance check 1: a fresh install shows "No jobs yet" and New Job', async () => {
    const {user} = await renderApp({preferences: {hasSeenWarnings: false}});

    await user.press(screen.getByRole('button', {name: 'I understand'}));

    expect(await screen.findByText('No jobs yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'New Job'})).toBeOnTheScreen();
});
