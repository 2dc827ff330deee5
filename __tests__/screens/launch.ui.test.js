import React from 'react';
import {render, screen, userEvent} from '@testing-library/react-native';

import App from '../../App';
import {createSqlDriver} from '../../dev/fakes/sqlDriver';
import {
    preferencesChanged,
    selectPreferences
} from '../../reducers/preferences_reducer';
import {
    buildTestApplication,
    createTestApplication
} from '../support/createTestApplication';
import {renderApp} from '../support/renderApp';

async function renderWithDriver(sqlDriver) {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    await render(<App application={await buildTestApplication({sqlDriver})} />);
}

afterEach(() => jest.restoreAllMocks());

test('the first launch shows the three warnings', async () => {
    await renderApp({preferences: {hasSeenWarnings: false}});

    expect(
        screen.getByText('GPS can be off by several meters')
    ).toBeOnTheScreen();
    expect(
        screen.getByText('Continuous GPS drains the battery')
    ).toBeOnTheScreen();
    expect(
        screen.getByText('A record of the drive, not a survey')
    ).toBeOnTheScreen();
});

test('preferences survive a relaunch', async () => {
    const firstApplication = await createTestApplication();
    firstApplication.store.dispatch(
        preferencesChanged({hasSeenWarnings: true, units: 'hectares'})
    );
    await firstApplication.persistor.flush();

    const {store} = await createTestApplication({
        preferenceStorage: firstApplication.adapters.preferenceStorage
    });

    expect(selectPreferences(store.getState())).toMatchObject({
        hasSeenWarnings: true,
        units: 'hectares'
    });
});

test('a second launch call keeps the running services', async () => {
    const application = await createTestApplication();
    const {recorder} = application.services;

    await application.launchServices();

    expect(application.services.recorder).toBe(recorder);
});

test('a database from a newer release asks for an update', async () => {
    const sqlDriver = await createSqlDriver();
    await sqlDriver.execute('PRAGMA user_version = 9999');

    await renderWithDriver(sqlDriver);

    expect(await screen.findByText(/Update the app/)).toBeOnTheScreen();
});

test('a launch that fails on a full disk succeeds on retry', async () => {
    const sqlDriver = await createSqlDriver();
    sqlDriver.setDiskFull(true);
    await renderWithDriver(sqlDriver);
    await screen.findByText(/out of storage/);

    sqlDriver.setDiskFull(false);
    await userEvent.press(screen.getByRole('button', {name: 'Try again'}));

    expect(
        await screen.findByRole('button', {name: 'I understand'})
    ).toBeOnTheScreen();
});
