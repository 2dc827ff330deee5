import {screen} from '@testing-library/react-native';

import {generateStraightDrive} from '../../dev/drives';
import {renderApp} from '../support/renderApp';

const STORE_URL = 'https://store.example.com/antenna';
const SHOP_BUTTON = {name: 'Shop for the antenna'};

const renderMore = configuration =>
    renderApp({adapters: {configuration}, route: {name: 'More'}});

test('the purchase button opens the configured page', async () => {
    const {user, adapters} = await renderMore({storeUrl: STORE_URL});

    await user.press(screen.getByRole('button', SHOP_BUTTON));

    expect(adapters.links.openedUrls).toEqual([STORE_URL]);
});

test('there is no purchase button without a configured page', async () => {
    await renderMore({storeUrl: null});

    expect(screen.getByText('A truer map with an antenna')).toBeOnTheScreen();
    expect(screen.queryByRole('button', SHOP_BUTTON)).toBeNull();
});

test('a page that does not open gives a message', async () => {
    const {user, adapters} = await renderMore({storeUrl: STORE_URL});
    adapters.links.openUrl = () => Promise.reject(new Error('No activity'));

    await user.press(screen.getByRole('button', SHOP_BUTTON));

    expect(await screen.findByText(/The page did not open/)).toBeOnTheScreen();
});

test("the receiver help starts on the device's platform", async () => {
    await renderMore();

    expect(screen.getByRole('radio', {name: 'iPhone / iPad'})).toBeChecked();
    expect(screen.queryByText(/mock location app/)).toBeNull();
});

test('the Android help explains the mock location app', async () => {
    const {user} = await renderMore();

    await user.press(screen.getByRole('radio', {name: 'Android'}));

    expect(screen.getByText(/mock location app/)).toBeOnTheScreen();
});

test.each([
    [4, '±13 ft', 'Typical of a phone'],
    [0.6, '±2 ft', 'Typical of a receiver']
])(
    'an accuracy of %d m reads %s, "%s"',
    async (accuracyM, figure, expectedText) => {
        const {deliverFixes} = await renderMore();

        await deliverFixes(generateStraightDrive({lengthM: 8, accuracyM}));

        expect(screen.getByText(figure)).toBeOnTheScreen();
        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    }
);

test('the accuracy reading asks for location when it has none', async () => {
    const {tapButton} = await renderApp({
        prepare: ({adapters}) =>
            adapters.permissions.setPermission({access: 'undetermined'}),
        route: {name: 'More'}
    });

    await tapButton('Allow location');

    expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();
});

test('shows the version and the disclaimer', async () => {
    await renderMore({appVersion: '2.3.4'});

    expect(screen.getByText('Version 2.3.4')).toBeOnTheScreen();
    expect(screen.getByText(/not a survey/)).toBeOnTheScreen();
});

test('a credit opens its source', async () => {
    const {user, adapters} = await renderMore();

    await user.press(screen.getByRole('link', {name: 'Weather'}));

    expect(adapters.links.openedUrls).toEqual([
        expect.stringContaining('met.no')
    ]);
});

test.each([
    ['pk.example', 1],
    [null, 0]
])(
    'with the Mapbox token %j there are %i Mapbox credits',
    async (mapboxToken, count) => {
        await renderMore({mapboxToken});

        expect(screen.queryAllByText(/Mapbox/)).toHaveLength(count);
    }
);
