import {screen} from '@testing-library/react-native';

import {createFakeAdapters} from '../../dev/fakes/createFakeAdapters';
import {selectPreferences} from '../../reducers/preferences_reducer';
import {createTestApplication} from '../support/createTestApplication';
import {renderApp} from '../support/renderApp';

async function renderSettings() {
    const {user, application} = await renderApp();
    await user.press(screen.getByRole('button', {name: 'Menu'}));
    await user.press(await screen.findByRole('button', {name: 'Settings'}));

    return {
        user,
        getPreferences: () => selectPreferences(application.store.getState()),
        async typeWidth(text) {
            await user.clear(screen.getByLabelText('Default width'));
            await user.type(screen.getByLabelText('Default width'), text);
        }
    };
}

test('choosing hectares changes the units', async () => {
    const {user, getPreferences} = await renderSettings();

    await user.press(screen.getByRole('radio', {name: 'Hectares'}));

    expect(getPreferences().units).toBe('hectares');
});

test.each(['m', 'Hectares'])(
    'choosing %s converts the default width to meters',
    async name => {
        const {user, getPreferences} = await renderSettings();

        await user.press(screen.getByRole('radio', {name}));

        expect(screen.getByLabelText('Default width')).toHaveDisplayValue(
            '18.288'
        );
        expect(getPreferences()).toMatchObject({
            defaultWidthM: 18.288,
            defaultWidthUnit: 'm'
        });
    }
);

test('a default width with a decimal comma is saved in its unit', async () => {
    const {user, typeWidth, getPreferences} = await renderSettings();

    await user.press(screen.getByRole('radio', {name: 'm'}));
    await typeWidth('27,5');

    expect(getPreferences()).toMatchObject({
        defaultWidthM: 27.5,
        defaultWidthUnit: 'm'
    });
});

test('a default width out of range shows the range', async () => {
    const {typeWidth} = await renderSettings();

    await typeWidth('900');

    expect(
        screen.getByText('Enter a width from 1.65 to 196.85 ft')
    ).toBeOnTheScreen();
});

test('a default width out of range keeps the earlier width, not a prefix of the text', async () => {
    const {typeWidth, getPreferences} = await renderSettings();
    const {defaultWidthM} = getPreferences();

    await typeWidth('900');

    expect(getPreferences().defaultWidthM).toBe(defaultWidthM);
});

test('choosing a map style changes the preference', async () => {
    const {user, getPreferences} = await renderSettings();

    await user.press(screen.getByRole('button', {name: 'Map style'}));
    await user.press(await screen.findByRole('radio', {name: 'Hybrid'}));

    expect(getPreferences().mapStyle).toBe('hybrid');
});

test.each([
    [18.288, 'm'],
    [27.432, 'ft']
])(
    'hectares stored by 1.0.0 with a default width of %d m open in %s',
    async (defaultWidthM, expectedUnit) => {
        const {preferenceStorage} = await createFakeAdapters();
        await preferenceStorage.setItem(
            'persist:preferences',
            JSON.stringify({
                units: '"hectares"',
                defaultWidthM: String(defaultWidthM),
                defaultWidthUnit: '"ft"',
                _persist: '{"version":1}'
            })
        );

        const {store} = await createTestApplication({preferenceStorage});

        expect(selectPreferences(store.getState())).toMatchObject({
            units: 'hectares',
            defaultWidthUnit: expectedUnit
        });
    }
);
