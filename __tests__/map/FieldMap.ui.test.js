import {act, fireEvent, screen} from '@testing-library/react-native';

import {DEFAULT_ORIGIN, generateStraightDrive} from '../../dev/drives';
import {getDestination} from '../../geometry/measure';
import {createFakeMapView} from '../support/FakeMapView';
import {advanceTimers, installFakeTimers} from '../support/fakeTimers';
import {saveNearestTiles, SMALL_AREA} from '../support/offlineMaps';
import {renderRecordingScreen} from '../support/recordingScreen';

const FIXES = generateStraightDrive({lengthM: 80});
const HIDDEN = {includeHiddenElements: true};
const READY_TIMEOUT_MS = 3000;
const FALLBACK_CAPTION = 'Map imagery did not load';
// Inside a 10 mi area around it, but beyond the first tiles of its download.
const DISTANT_CENTER = getDestination(DEFAULT_ORIGIN, 13000, 90);

async function renderMap({
    mapStyle = 'satellite',
    savedCenter,
    adapters,
    prepare
} = {}) {
    const app = await renderRecordingScreen({
        adapters,
        preferences: {mapStyle}
    });
    await act(async () => {
        await prepare?.(app.application);
        if (savedCenter) {
            await saveNearestTiles(app.application, savedCenter);
        }
    });
    await app.tapButton('Start');
    await app.deliverFixes(FIXES.slice(0, 10));
    return app;
}

const setOnline = ({adapters}, isOnline) =>
    act(async () => adapters.network.setOnline(isOnline));
const getLayerIds = ({MapView}) =>
    MapView.getProps().tileLayers.map(({id}) => id);

test.each(['satellite', 'hybrid', 'standard'])(
    'without a token, %s is the platform map',
    async mapStyle => {
        const {MapView} = await renderMap({mapStyle});

        expect(MapView.getProps()).toMatchObject({
            platformMapType: mapStyle,
            tileLayers: []
        });
        expect(screen.queryByLabelText('Map credits')).toBeNull();
    }
);

describe('with a Mapbox token', () => {
    const adapters = {configuration: {mapboxToken: 'pk.test'}};

    test.each([
        ['satellite', 'satellite-v9'],
        ['hybrid', 'satellite-streets-v12'],
        ['standard', 'streets-v12']
    ])('%s uses the tiles of %s', async (mapStyle, styleId) => {
        const {MapView} = await renderMap({mapStyle, adapters});

        expect(MapView.getProps().tileLayers[0].urlTemplate).toBe(
            `https://api.mapbox.com/styles/v1/mapbox/${styleId}/tiles/256/{z}/{x}/{y}?access_token=pk.test`
        );
    });

    test('the credits lead to their links', async () => {
        const app = await renderMap({adapters});

        await app.tapButton('Map credits');
        await app.user.press(
            await screen.findByRole('link', {name: '© OpenStreetMap'})
        );

        expect(app.adapters.links.openedUrls).toEqual([
            'https://www.openstreetmap.org/copyright'
        ]);
    });
});

test('government aerial is credited, and enlarged past zoom 16', async () => {
    const {MapView, adapters} = await renderMap({mapStyle: 'aerial'});

    expect(MapView.getProps()).toMatchObject({
        platformMapType: null,
        tileLayers: [
            {
                urlTemplate: adapters.configuration.aerialTileUrl,
                maximumNativeZoom: 16
            }
        ]
    });
    expect(screen.getByText('Imagery: USGS, USDA')).toBeVisible();
});

test('saved tiles cover network tiles, unless they are less sharp', async () => {
    const app = await renderMap({
        mapStyle: 'aerial',
        savedCenter: DEFAULT_ORIGIN,
        async prepare({services: {offlineMaps}}) {
            await offlineMaps.downloadArea(SMALL_AREA);
            await offlineMaps.waitUntilIdle();
        }
    });

    expect(getLayerIds(app)).toEqual(['saved-14', 'aerial', 'saved-16']);
});

test.each([
    ['satellite', DEFAULT_ORIGIN, ['saved-16']],
    ['satellite', DISTANT_CENTER, []],
    ['hybrid', DEFAULT_ORIGIN, []]
])(
    'with data, %s with tiles saved at %j has the layers %j',
    async (mapStyle, savedCenter, expectedIds) => {
        const app = await renderMap({mapStyle, savedCenter});

        expect(getLayerIds(app)).toEqual(expectedIds);
    }
);

test.each([
    ['satellite', null],
    ['standard', null],
    ['hybrid', 'pk.test'],
    ['aerial', null]
])(
    'connected without data, saved tiles cover %s (token %s), with the banner',
    async (mapStyle, mapboxToken) => {
        const app = await renderMap({
            mapStyle,
            savedCenter: DEFAULT_ORIGIN,
            adapters: {configuration: {mapboxToken}},
            prepare: ({adapters}) =>
                jest
                    .spyOn(adapters.network, 'probeUrl')
                    .mockRejectedValue(new Error('Timeout'))
        });

        expect(getLayerIds(app).at(-1)).toBe('saved-16');
        expect(screen.getByText('Offline map')).toBeVisible();
    }
);

test('losing the connection switches to saved tiles with the banner', async () => {
    const app = await renderMap({savedCenter: DEFAULT_ORIGIN});

    await setOnline(app, false);

    expect(app.MapView.getProps()).toMatchObject({
        platformMapType: null,
        tileLayers: [{directory: app.adapters.files.tileDirectory}]
    });
    expect(screen.getByText('Offline map')).toBeVisible();
});

test('the switch keeps the paint and the camera', async () => {
    const app = await renderMap({savedCenter: DEFAULT_ORIGIN});
    await app.MapView.panTo({lat: 42.031, zoom: 15});
    const camera = app.MapView.getCamera();
    const paint = app.MapView.getPolygons('paint');

    await setOnline(app, false);

    expect(app.MapView.getCamera()).toBe(camera);
    expect(app.MapView.getPolygons('paint')).toEqual(paint);
});

test('the chosen style returns with the connection', async () => {
    const app = await renderMap({savedCenter: DEFAULT_ORIGIN});
    await setOnline(app, false);

    await setOnline(app, true);

    expect(app.MapView.getProps().platformMapType).toBe('satellite');
    expect(screen.queryByText('Offline map')).toBeNull();
});

test.each([
    ['outside the saved area', {lat: 43, lon: -93.5}],
    ['beyond the tiles of a cancelled download', DISTANT_CENTER]
])('offline %s, the map says so and still paints', async (_, savedCenter) => {
    const app = await renderMap({savedCenter});
    await setOnline(app, false);

    await app.deliverFixes(FIXES.slice(10));

    expect(screen.getByText('No saved map here')).toBeVisible();
    expect(screen.getByLabelText('0.20 acres')).toBeVisible();
    expect(app.MapView.getPolygons('paint')).not.toHaveLength(0);
});

describe('when the native map does not become ready', () => {
    async function renderFallback() {
        installFakeTimers();
        const app = await renderMap({
            adapters: {MapView: createFakeMapView({isReady: false})}
        });
        await advanceTimers(READY_TIMEOUT_MS);
        await screen.findByText(FALLBACK_CAPTION);
        return app;
    }
    const getSvgPaint = () =>
        screen.queryAllByTestId(/^paint-/, HIDDEN).map(({props}) => props.d);

    test('the SVG map can be dragged', async () => {
        const {MapView} = await renderFallback();
        const {lat} = MapView.getCamera();
        const map = screen.getByTestId('svg-map');

        await fireEvent(map, 'responderGrant', {
            nativeEvent: {pageX: 0, pageY: 0}
        });
        await fireEvent(map, 'responderMove', {
            nativeEvent: {pageX: 0, pageY: 100}
        });

        expect(MapView.getCamera().lat).toBeGreaterThan(lat);
    });

    test('an SVG map goes on painting', async () => {
        const app = await renderFallback();
        const previousPaint = getSvgPaint();

        await app.deliverFixes(FIXES.slice(10));

        expect(previousPaint).not.toHaveLength(0);
        expect(getSvgPaint()).not.toEqual(previousPaint);
        expect(app.MapView.getPolygons()).toHaveLength(0);
    });

    test('the SVG map follows the vehicle', async () => {
        const app = await renderFallback();
        const getOffsetY = () =>
            screen.getByTestId('svg-map-camera', HIDDEN).props.matrix[5];
        const previousY = getOffsetY();

        await app.deliverFixes(FIXES.slice(10));

        expect(getOffsetY()).toBeGreaterThan(previousY);
    });

    test('a native map that becomes ready late takes over', async () => {
        const {MapView} = await renderFallback();

        await MapView.emitReady();

        expect(screen.queryByText(FALLBACK_CAPTION)).toBeNull();
        expect(MapView.getPolygons('paint')).not.toHaveLength(0);
    });
});
