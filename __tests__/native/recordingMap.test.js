import {act, screen, waitFor} from '@testing-library/react-native';
import MapView from '../../native/map/MapView';
import UnavailableMapView from '../../native/map/UnavailableMapView';
import {offlineMapsStateChanged} from '../../reducers/offline_maps_reducer';
import {palette} from '../../screens/components';
import {installFakeTimers} from '../support/fakeTimers';
import {
    emitMapEvent,
    getElementProps,
    getMapProps
} from '../support/platformMapQueries';
import {recordJob} from '../support/recordJob';
import {renderApp} from '../support/renderApp';

jest.mock('react-native-maps', () => require('../support/MockPlatformMap'));

const SAVED_AREA = {
    id: 'area',
    state: 'ready',
    centerLat: 42.03,
    centerLon: -93.62,
    radiusMi: 10,
    zoomMax: 16,
    bytes: 1000
};

const getCoveredPolygons = () =>
    getElementProps('Polygon').filter(
        ({fillColor}) => fillColor === palette.covered
    );

const renderRecording = options =>
    renderApp({
        prepare: application => recordJob(application, {status: 'recording'}),
        route: job => ({name: 'Recording', params: {jobId: job.id}}),
        ...options
    });

async function renderNativeMap({mapStyle, configuration, areas = []}) {
    const app = await renderRecording({
        adapters: {MapView, configuration},
        preferences: {mapStyle}
    });
    await act(async () =>
        app.application.store.dispatch(
            offlineMapsStateChanged({
                ...app.application.store.getState().offlineMaps,
                areas
            })
        )
    );
    await waitFor(() => expect(getCoveredPolygons()).not.toEqual([]));
    await emitMapEvent('onMapReady');
    return app;
}

const disconnectNetwork = app =>
    act(async () => app.adapters.network.setOnline(false));

test("without a Mapbox token, hybrid is the platform's map type", async () => {
    await renderNativeMap({mapStyle: 'hybrid'});

    expect(getMapProps().mapType).toBe('hybrid');
    expect(getElementProps('UrlTile')).toEqual([]);
});

test('with a Mapbox token, its tiles replace the base map', async () => {
    await renderNativeMap({
        mapStyle: 'satellite',
        configuration: {mapboxToken: 'pk.example'}
    });

    expect(getMapProps().mapType).toBe('none');
    expect(getElementProps('UrlTile')).toMatchObject([
        {
            urlTemplate: expect.stringMatching(/satellite-v9.*pk\.example$/),
            shouldReplaceMapContent: true
        }
    ]);
});

test('online, saved tiles lie over network tiles and under the paint', async () => {
    const {adapters} = await renderNativeMap({
        mapStyle: 'aerial',
        areas: [SAVED_AREA]
    });

    expect(getElementProps('UrlTile')).toMatchObject([
        {
            urlTemplate: adapters.configuration.aerialTileUrl,
            maximumNativeZ: 16,
            shouldReplaceMapContent: true,
            zIndex: -2
        },
        {
            tileCachePath: adapters.files.tileDirectory,
            offlineMode: true,
            shouldReplaceMapContent: false,
            zIndex: -1
        }
    ]);
});

test('a network layer never writes into the saved tiles', async () => {
    await renderNativeMap({mapStyle: 'aerial', areas: [SAVED_AREA]});

    expect(getElementProps('UrlTile')[0].tileCachePath).toBeUndefined();
});

test("offline, the map reads only saved tiles and enlarges the area's top zoom", async () => {
    const app = await renderNativeMap({
        mapStyle: 'satellite',
        areas: [{...SAVED_AREA, zoomMax: 14}]
    });

    await disconnectNetwork(app);

    expect(getMapProps().mapType).toBe('none');
    expect(getElementProps('UrlTile')).toMatchObject([
        {
            tileCachePath: app.adapters.files.tileDirectory,
            offlineMode: true,
            tileSize: 256,
            maximumNativeZ: 14,
            shouldReplaceMapContent: true
        }
    ]);
});

test('losing the connection leaves the paint mounted', async () => {
    const app = await renderNativeMap({
        mapStyle: 'satellite',
        areas: [SAVED_AREA]
    });
    const [{coordinates}] = getCoveredPolygons();

    await disconnectNetwork(app);

    expect(getCoveredPolygons()[0].coordinates).toBe(coordinates);
});

test('without Google Maps, the SVG map takes over', async () => {
    installFakeTimers();
    await renderRecording({adapters: {MapView: UnavailableMapView}});

    expect(
        await screen.findByTestId(
            'svg-map-camera',
            {includeHiddenElements: true},
            {timeout: 20000}
        )
    ).toBeTruthy();
});
