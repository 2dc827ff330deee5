import {act, screen} from '@testing-library/react-native';

import {
    chooseOption,
    fillFields,
    getButton,
    getField,
    renderJobForm,
    toggleRecordDetails
} from '../support/jobForm';
import {createReading, generatePass} from '../support/jobRecord';
import {recordJob} from '../support/recordJob';

const NOW = {observedAt: '2026-05-12T14:00:00.000Z', utcOffsetMinutes: -300};

async function renderWeatherForm(options) {
    const form = await renderJobForm(options);
    await fillFields({'Job name': 'Creek bottom'});
    await toggleRecordDetails(form.user);
    const emitFix = () =>
        act(async () => form.adapters.geolocation.emitFix(generatePass()[0]));

    return {
        ...form,
        emitFix,
        async fillWeather() {
            await form.user.press(getButton('Fill weather'));
            await emitFix();
        }
    };
}

const waitForForecast = () => screen.findByText(/MET Norway/);

test('typed weather is kept with its time and source', async () => {
    const {user, saveJob} = await renderWeatherForm();

    await fillFields({'Wind speed': '0', Temperature: '-4'});
    await chooseOption(user, 'Wind from', 'SSW');

    expect((await saveJob()).weatherReadings).toEqual([
        {
            ...NOW,
            phase: 'start',
            source: 'typed',
            windMph: 0,
            windDir: 'SSW',
            tempF: -4
        }
    ]);
});

test('start weather typed into a recorded job gets the time at which the work started', async () => {
    const {saveJob} = await renderJobForm({
        prepare: recordJob,
        getParams: job => ({jobId: job.id})
    });

    await fillFields({'Wind speed': '7'});

    expect((await saveJob()).weatherReadings).toMatchObject([
        {observedAt: '2026-05-05T15:00:00.000Z'}
    ]);
});

describe('a job that was worked last week', () => {
    const renderOldJob = weatherReadings =>
        renderJobForm({
            prepare: application => recordJob(application, {weatherReadings}),
            getParams: job => ({jobId: job.id})
        });

    test.each([
        ['with', [createReading()]],
        ['without', []]
    ])('is offered no forecast %s a start reading', async (_, readings) => {
        await renderOldJob(readings);

        expect(screen.queryByText('Fill weather')).toBeNull();
    });

    test("its start reading's time can be changed", async () => {
        const {user, saveJob} = await renderOldJob([createReading()]);

        await chooseOption(user, 'Time of the reading', 'Another time');
        await chooseOption(user, 'Hour', '8 AM');

        expect((await saveJob()).weatherReadings).toEqual([
            createReading({observedAt: '2026-05-05T13:55:00.000Z'})
        ]);
    });
});

test('with hectares, wind is typed in km/h and temperature in Celsius', async () => {
    const {saveJob} = await renderWeatherForm({
        preferences: {units: 'hectares'}
    });

    await fillFields({'Wind speed': '16,09', Temperature: '20'});

    expect((await saveJob()).weatherReadings).toMatchObject([
        {windMph: expect.closeTo(10, 2), tempF: 68}
    ]);
});

test('Fill weather is kept as a forecast', async () => {
    const {fillWeather, saveJob} = await renderWeatherForm();

    await fillWeather();
    await waitForForecast();

    expect((await saveJob()).weatherReadings).toEqual([
        {
            ...NOW,
            phase: 'start',
            source: 'forecast',
            windMph: 6,
            windDir: 'NW',
            tempF: 68
        }
    ]);
});

test('a value typed over the forecast has its own source', async () => {
    const {fillWeather, saveJob} = await renderWeatherForm();

    await fillWeather();
    await waitForForecast();
    await fillFields({'Wind speed': '9'});

    expect((await saveJob()).weatherReadings).toMatchObject([
        {source: 'typed', windMph: 9, windDir: null, tempF: null},
        {source: 'forecast', windMph: null, windDir: 'NW', tempF: 68}
    ]);
});

test('a value typed while the forecast loads is not overwritten', async () => {
    const {user, emitFix} = await renderWeatherForm();

    await user.press(getButton('Fill weather'));
    await fillFields({'Wind speed': '9'});
    await emitFix();
    await waitForForecast();

    expect(getField('Wind speed')).toHaveDisplayValue('9');
    expect(getField('Temperature')).toHaveDisplayValue('68');
});

test('Save does not wait for a forecast that is loading', async () => {
    const {user, saveJob, emitFix} = await renderWeatherForm();

    await user.press(getButton('Fill weather'));

    expect((await saveJob()).weatherReadings).toEqual([]);
    await emitFix();
});

test('a server failure asks for manual entry', async () => {
    const {fillWeather, adapters} = await renderWeatherForm();
    adapters.backend.addFault({type: 'status', status: 502});

    await fillWeather();

    expect(
        await screen.findByText('Weather unavailable — enter manually')
    ).toBeOnTheScreen();
});

test('location permission is requested when it has not been yet', async () => {
    const {fillWeather} = await renderWeatherForm({
        prepare: ({adapters, services}) => {
            adapters.permissions.setPermission({access: 'undetermined'});
            return services.location.refreshPermission();
        }
    });

    await fillWeather();

    expect(await waitForForecast()).toBeOnTheScreen();
});

test('denied location is named as the cause', async () => {
    const {user, adapters} = await renderWeatherForm();
    adapters.permissions.setPermission({access: 'denied'});

    await user.press(getButton('Fill weather'));

    expect(
        await screen.findByText('Location is not allowed for Swathline.')
    ).toBeOnTheScreen();
});

test('denied location leads to the settings', async () => {
    const {tapButton, adapters} = await renderWeatherForm();
    adapters.permissions.setPermission({access: 'denied'});
    await tapButton('Fill weather');

    await tapButton('Open settings');

    expect(adapters.permissions.openedSettings).toEqual(['app']);
});
