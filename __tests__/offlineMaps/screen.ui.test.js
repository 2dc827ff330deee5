import {act, screen} from '@testing-library/react-native';

import {getDistanceM} from '../../geometry/measure';
import {METERS_PER_MILE} from '../../utils/units';
import {
    CENTER,
    createLimitedSource,
    listSavedPaths,
    OVERLAPPING_AREA,
    SMALL_AREA,
    stallRequest,
    TILE_RESPONSE
} from '../support/offlineMaps';
import {renderOfflineMaps} from '../support/offlineMapsScreen';

const getButton = name => screen.getByRole('button', {name});
const getAreas = ({services}) => services.offlineMaps.getState().areas;

const createAreaSaver =
    selection =>
    async ({services}) => {
        await services.offlineMaps.downloadArea(selection);
        await services.offlineMaps.waitUntilIdle();
    };

async function renderStalledDownload() {
    const app = await renderOfflineMaps();
    app.adapters.files.setDownloadSource(createLimitedSource(1, stallRequest));
    await app.tapButton('Download');
    await screen.findByText('1 of 5,565 tiles');
    return app;
}

test('the first visit shows the estimate for 10 miles and no saved area', async () => {
    await renderOfflineMaps();

    for (const text of ['139 MB', '5,565', 'No saved areas yet']) {
        expect(screen.getByText(text)).toBeOnTheScreen();
    }
});

test.each([
    [['30 mi'], '12,275'],
    [['30 mi', 'Best'], '48,251'],
    [['60 mi'], '12,273'],
    [['60 mi', 'Best'], '191,277']
])('the choice %j has %s tiles', async (options, expectedCount) => {
    const {selectOption} = await renderOfflineMaps();

    for (const option of options) {
        await selectOption(option);
    }

    expect(screen.getByText(expectedCount)).toBeOnTheScreen();
});

test('the map draws the chosen radius around the fix', async () => {
    const {adapters, selectOption} = await renderOfflineMaps();

    await selectOption('30 mi');

    const [lon, lat] = adapters.MapView.getPolygons('outline')[0].rings[0][10];
    expect(getDistanceM(CENTER, {lat, lon}) / METERS_PER_MILE).toBeCloseTo(
        30,
        1
    );
});

test('with hectares the radii are in kilometers', async () => {
    await renderOfflineMaps({preferences: {units: 'hectares'}});

    expect(screen.getByRole('radio', {name: '16 km'})).toBeChecked();
});

test.each([
    ['Waiting for GPS', {position: null}],
    ['No imagery here', {position: {lat: 47.9, lon: 1.9}}],
    [
        'No connection',
        {prepare: ({adapters}) => adapters.network.setOnline(false)}
    ],
    [
        '89 MB more storage needed',
        {prepare: ({adapters}) => adapters.files.setFreeBytes(300e6)}
    ],
    [
        'This area is saved',
        {prepare: createAreaSaver({...SMALL_AREA, zoomMax: 16})}
    ]
])('"%s" disables Download', async (title, options) => {
    await renderOfflineMaps(options);

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(getButton('Download')).toBeDisabled();
});

test('freeing storage in another app enables Download', async () => {
    const {adapters} = await renderOfflineMaps({
        prepare: application => application.adapters.files.setFreeBytes(0)
    });

    adapters.files.setFreeBytes(1e9);
    await act(async () => adapters.appState.setActive(true));

    expect(getButton('Download')).toBeEnabled();
});

test('without permission the screen links to the settings', async () => {
    const {adapters, tapButton} = await renderOfflineMaps({
        position: null,
        prepare: application =>
            application.adapters.permissions.setPermission({access: 'denied'})
    });

    await tapButton('Open settings');

    expect(adapters.permissions.openedSettings).toEqual(['app']);
});

test('leaving the screen releases GPS', async () => {
    const {adapters, tapButton} = await renderOfflineMaps();

    await tapButton('Back');

    expect(adapters.geolocation.getWatchCount()).toBe(0);
});

async function renderLargeSelection() {
    const app = await renderOfflineMaps();
    app.adapters.files.setDownloadSource(stallRequest);
    await app.selectOption('30 mi');
    await app.selectOption('Best');
    return app;
}

test('a selection over 500 MB shows a warning', async () => {
    await renderLargeSelection();

    expect(screen.getByText('Over 500 MB')).toBeOnTheScreen();
});

test('a download over 500 MB starts only after a confirmation', async () => {
    const app = await renderLargeSelection();

    await app.tapButton('Download');
    expect(getAreas(app)).toEqual([]);
    await app.tapButton('Start download');

    expect(await screen.findByText('0 of 48,251 tiles')).toBeOnTheScreen();
});

test('a double tap on Download does not press Cancel', async () => {
    const app = await renderStalledDownload();

    await app.tapAgain('Cancel');

    expect(getAreas(app)).toMatchObject([{state: 'downloading'}]);
});

test('a double tap on Cancel does not press Retry', async () => {
    const app = await renderStalledDownload();

    await app.tapButton('Cancel');
    await app.tapAgain('Retry');

    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
});

test('a download goes on behind another screen, and says when it is done', async () => {
    const app = await renderOfflineMaps();
    let releaseRequests;
    const response = new Promise(resolve => (releaseRequests = resolve));
    app.adapters.files.setDownloadSource(() => response);
    await app.tapButton('Download');

    await app.tapButton('Back');
    releaseRequests(TILE_RESPONSE);
    await app.waitForDownload();

    expect(
        await screen.findByText('Your offline map is ready.')
    ).toBeOnTheScreen();
});

async function relaunchDuringDownload() {
    const {application, adapters} = await renderStalledDownload();
    await screen.unmount();
    application.dispose();
    adapters.files.setDownloadSource(async () => TILE_RESPONSE);
    return renderOfflineMaps({adapters});
}

test('after process death, the area says why its download stopped', async () => {
    await relaunchDuringDownload();

    expect(
        screen.getByText(/The app closed during the download/)
    ).toBeOnTheScreen();
});

test('after process death, Retry completes the download', async () => {
    const app = await relaunchDuringDownload();

    await app.tapButton('Retry');
    await app.waitForDownload();

    expect(screen.getByText('This area is saved')).toBeOnTheScreen();
});

test('Retry without a connection says so', async () => {
    const app = await renderStalledDownload();
    await app.tapButton('Cancel');
    await act(async () => app.adapters.network.setOnline(false));

    await app.tapButton('Retry');

    expect(
        await screen.findByText(/^No connection\. Connect/)
    ).toBeOnTheScreen();
});

describe('a saved area', () => {
    const renderSavedArea = () =>
        renderOfflineMaps({prepare: createAreaSaver(OVERLAPPING_AREA)});

    test('is listed with its size and location, and drawn', async () => {
        const {adapters} = await renderSavedArea();

        expect(screen.getByText('0.1 MB · 24 ft detail')).toBeOnTheScreen();
        expect(screen.getByText('Centered 7.5 mi away')).toBeOnTheScreen();
        expect(adapters.MapView.getPolygons('saved')).toHaveLength(1);
    });

    test('stays when its delete prompt is declined', async () => {
        const app = await renderSavedArea();

        await app.tapButton('Delete 10 mi area');
        await app.tapButton('Keep it');

        expect(getAreas(app)).toHaveLength(1);
    });

    test('is deleted after the prompt', async () => {
        const app = await renderSavedArea();

        await app.tapButton('Delete 10 mi area');
        await app.tapButton('Delete area');
        await app.waitForDownload();

        expect(screen.getByText('No saved areas yet')).toBeOnTheScreen();
        expect(listSavedPaths(app.adapters.files)).toEqual([]);
    });
});
