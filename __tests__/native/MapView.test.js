import {createRef} from 'react';
import {PixelRatio} from 'react-native';
import {render} from '@testing-library/react-native';
import MapView from '../../native/map/MapView';
import {mapCommands} from '../support/MockPlatformMap';
import {
    emitMapEvent,
    getElementProps,
    getMapProps
} from '../support/platformMapQueries';
import {setPlatform} from '../support/setPlatform';

jest.mock('react-native-maps', () => require('../support/MockPlatformMap'));

const CAMERA = {lat: 60, lon: 10, zoom: 16, headingDeg: 0};
const CENTER = {latitude: 60, longitude: 10};
const VIEW_HEIGHT = 800;
// At zoom 16 and latitude 60, a point is 1.19433 m; 400 points span 15 degrees.
const ALTITUDE_M = (400 * 1.19433) / Math.tan(Math.PI / 12);
const NO_LAYERS = [];
const POLYGON = {
    id: 'covered',
    rings: [
        [
            [1, 2],
            [3, 4],
            [5, 6]
        ],
        [
            [7, 8],
            [9, 10],
            [11, 12]
        ]
    ],
    fillColor: 'blue',
    zIndex: 1
};
const POLYLINE = {
    id: 'line',
    coordinates: [
        [1, 2],
        [3, 4]
    ],
    color: 'yellow',
    width: 3,
    zIndex: 4
};

async function renderMap(props, {isReady = true} = {}) {
    const ref = createRef();
    const createElement = changedProps => (
        <MapView
            ref={ref}
            initialCamera={CAMERA}
            platformMapType="satellite"
            tileLayers={NO_LAYERS}
            {...props}
            {...changedProps}
        />
    );
    const {rerender} = await render(createElement());
    await emitMapEvent('onLayout', {
        nativeEvent: {layout: {height: VIEW_HEIGHT}}
    });
    if (isReady) {
        await emitMapEvent('onMapReady');
    }
    return {
        moveCamera: ref.current.moveCamera,
        setProps: changedProps => rerender(createElement(changedProps))
    };
}

const getLastSetCamera = () => mapCommands.setCamera.mock.lastCall[0];

beforeEach(() => {
    Object.values(mapCommands).forEach(command => command.mockReset());
    mapCommands.getCamera.mockResolvedValue({
        center: CENTER,
        heading: 30,
        zoom: 18
    });
});
afterEach(() => jest.restoreAllMocks());

describe('camera', () => {
    test("has Google's zoom and the equivalent altitude for Apple", async () => {
        await renderMap();

        expect(getLastSetCamera()).toEqual({
            center: CENTER,
            heading: 0,
            pitch: 0,
            zoom: 16,
            altitude: expect.closeTo(ALTITUDE_M, 1)
        });
    });

    test('applies an early move once the map is ready', async () => {
        const {moveCamera} = await renderMap({}, {isReady: false});
        moveCamera({lon: 11}, {durationMs: 1000});
        expect(mapCommands.animateCamera).not.toHaveBeenCalled();

        await emitMapEvent('onMapReady');

        expect(getLastSetCamera().center.longitude).toBe(11);
    });

    test('animates a partial move and keeps the other members', async () => {
        const {moveCamera} = await renderMap();

        moveCamera({headingDeg: 90}, {durationMs: 1000});

        expect(mapCommands.animateCamera).toHaveBeenCalledWith(
            expect.objectContaining({center: CENTER, heading: 90, zoom: 16}),
            {duration: 1000}
        );
    });

    test("reports Apple's altitude as a zoom", async () => {
        const onCameraChange = jest.fn();
        await renderMap({onCameraChange});
        mapCommands.getCamera.mockResolvedValue({
            center: CENTER,
            heading: 30,
            altitude: ALTITUDE_M / 2
        });

        await emitMapEvent('onRegionChangeComplete');

        expect(onCameraChange).toHaveBeenCalledWith({
            lat: 60,
            lon: 10,
            zoom: expect.closeTo(17, 3),
            headingDeg: 30
        });
    });

    test("keeps the user's zoom in the next move", async () => {
        const {moveCamera} = await renderMap();
        await emitMapEvent('onPanDrag');
        await emitMapEvent('onRegionChangeComplete');

        moveCamera({lon: 11});

        expect(getLastSetCamera().zoom).toBe(18);
    });

    test('keeps the requested zoom after an interrupted animation', async () => {
        const {moveCamera} = await renderMap();
        await emitMapEvent('onRegionChangeComplete');

        moveCamera({lon: 11});

        expect(getLastSetCamera().zoom).toBe(16);
    });

    test('stays where it is when the tile layers change', async () => {
        const {setProps} = await renderMap();
        const {initialCamera} = getMapProps();
        mapCommands.setCamera.mockClear();

        await setProps({
            initialCamera: {...CAMERA, lon: 11},
            tileLayers: [{id: 'saved', directory: '/tiles'}]
        });

        expect(getMapProps().initialCamera).toBe(initialCamera);
        expect(mapCommands.setCamera).not.toHaveBeenCalled();
    });
});

describe('gestures', () => {
    test.each([
        ['a drag', 'onPanDrag', [], 1],
        ['a double tap', 'onDoublePress', [], 1],
        ['a pinch', 'onRegionChangeStart', [{}, {isGesture: true}], 1],
        [
            "the app's own move",
            'onRegionChangeStart',
            [{}, {isGesture: false}],
            0
        ]
    ])(
        '%s, through %s with %j, is reported %i times',
        async (_, name, eventArguments, count) => {
            const onUserGesture = jest.fn();
            await renderMap({onUserGesture});

            await emitMapEvent(name, ...eventArguments);

            expect(onUserGesture).toHaveBeenCalledTimes(count);
        }
    );

    test('a map that is not interactive cannot be moved', async () => {
        await renderMap({isInteractive: false});

        expect(getMapProps()).toMatchObject({
            scrollEnabled: false,
            zoomEnabled: false,
            rotateEnabled: false
        });
    });
});

describe('shapes', () => {
    test('a polygon has its outer ring, holes and zIndex, and no default stroke', async () => {
        await renderMap({polygons: [POLYGON]});

        const [props] = getElementProps('Polygon');
        expect(props.coordinates[0]).toEqual({latitude: 2, longitude: 1});
        expect(props.holes[0][0]).toEqual({latitude: 8, longitude: 7});
        expect(props).toMatchObject({
            fillColor: 'blue',
            strokeColor: 'transparent',
            strokeWidth: 0,
            zIndex: 1
        });
    });

    test('a polygon that loses its holes clears them', async () => {
        const {setProps} = await renderMap({polygons: [POLYGON]});

        await setProps({polygons: [{...POLYGON, rings: [POLYGON.rings[0]]}]});

        expect(getElementProps('Polygon')[0].holes).toEqual([]);
    });

    test('an unchanged polygon is not converted again', async () => {
        const {setProps} = await renderMap({polygons: [POLYGON]});
        const [{coordinates}] = getElementProps('Polygon');

        await setProps({polygons: [POLYGON, {...POLYGON, id: 'newest'}]});

        expect(getElementProps('Polygon')[0].coordinates).toBe(coordinates);
    });

    test('a child group draws its lines', async () => {
        await renderMap({children: <MapView.Shapes polylines={[POLYLINE]} />});

        expect(getElementProps('Polyline')).toMatchObject([
            {strokeColor: 'yellow', strokeWidth: 3, zIndex: 4}
        ]);
    });

    test.each([
        ['ios', [10, 8]],
        ['android', [30, 24]]
    ])(
        'on %s at 3 pixels a point, dashes are %j',
        async (platform, pattern) => {
            setPlatform(platform);
            jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

            await renderMap({polylines: [{...POLYLINE, isDashed: true}]});

            expect(getElementProps('Polyline')[0].lineDashPattern).toEqual(
                pattern
            );
        }
    );
});

test('the camera can be read, and its center is reported, while the map moves', async () => {
    const ref = createRef();
    const onCameraMove = jest.fn();
    await render(
        <MapView
            ref={ref}
            initialCamera={CAMERA}
            tileLayers={NO_LAYERS}
            onCameraMove={onCameraMove}
        />
    );
    mapCommands.getCamera.mockResolvedValue({
        center: CENTER,
        heading: 0,
        zoom: 16
    });

    await emitMapEvent('onRegionChange', {
        ...CENTER,
        latitudeDelta: 1,
        longitudeDelta: 1
    });

    expect(onCameraMove).toHaveBeenCalledWith({lat: 60, lon: 10});
    expect(await ref.current.readCamera()).toEqual(CAMERA);
});
