import {screen, waitFor} from '@testing-library/react-native';

import {generateFieldDrive, generateStraightDrive} from '../../dev/drives';
import {createFakeAdapters} from '../../dev/fakes/createFakeAdapters';
import {getBearingDeg, getDistanceM} from '../../geometry/measure';
import {palette} from '../../screens/components';
import {disableTimeSlices} from '../support/guidance';
import {renderRecordingScreen, tapTool} from '../support/recordingScreen';

const EAST_DRIVE = generateStraightDrive({lengthM: 80, headingDeg: 90});
const LAST_FIX = EAST_DRIVE.at(-1);

const toPosition = ([lon, lat]) => ({lat, lon});

async function driveEast(options, fixes = EAST_DRIVE) {
    const app = await renderRecordingScreen(options);
    await app.tapButton('Start');
    await app.deliverFixes(fixes);
    return app;
}

disableTimeSlices();

test('the map follows the vehicle, heading up', async () => {
    const {MapView} = await driveEast();

    expect(MapView.getCamera()).toMatchObject({
        lat: LAST_FIX.lat,
        lon: LAST_FIX.lon,
        headingDeg: expect.closeTo(90)
    });
});

test('Tools switches to north up', async () => {
    const app = await driveEast();

    await app.tapButton('Tools');
    await app.user.press(screen.getByRole('switch', {name: 'Heading up'}));

    expect(app.MapView.getCamera().headingDeg).toBe(0);
});

test('an installation of release 1.0.0 stays north up', async () => {
    const {preferenceStorage} = await createFakeAdapters();
    await preferenceStorage.setItem(
        'persist:preferences',
        JSON.stringify({
            isHeadingUp: 'false',
            _persist: '{"version":1,"rehydrated":true}'
        })
    );

    const {MapView} = await driveEast({adapters: {preferenceStorage}});

    expect(MapView.getCamera().headingDeg).toBe(0);
});

test('the map and the arrow keep their heading while stopped', async () => {
    const {MapView, deliverFixes} = await driveEast();

    await deliverFixes(
        [200, 20, 310, null].map((headingDeg, index) => ({
            ...LAST_FIX,
            t: LAST_FIX.t + 1000 * (index + 1),
            speedMps: 0.1,
            headingDeg
        }))
    );

    const [tip] = MapView.getPolygons('vehicle-arrow')[0].rings[0];
    expect(MapView.getCamera().headingDeg).toBeCloseTo(90);
    expect(getBearingDeg(LAST_FIX, toPosition(tip))).toBeCloseTo(90, 1);
});

describe('a fix one second after the previous one', () => {
    async function receiveLastFix() {
        const app = await driveEast({}, EAST_DRIVE.slice(0, -1));
        app.adapters.clock.advanceMonotonicTime(1000);
        await app.deliverFixes([LAST_FIX]);
        return app;
    }

    test('moves the camera over one second', async () => {
        const {MapView} = await receiveLastFix();

        expect(MapView.getMoveDurationMs()).toBe(1000);
    });

    test('has the boom halfway there after half a second', async () => {
        const {MapView, adapters} = await receiveLastFix();

        adapters.clock.advanceMonotonicTime(500);

        await waitFor(() =>
            expect(
                MapView.getPolylines('vehicle-boom')[0].coordinates[0][0]
            ).toBeCloseTo((EAST_DRIVE.at(-2).lon + LAST_FIX.lon) / 2, 7)
        );
    });
});

test('without a fix, Center returns to the paint', async () => {
    const app = await renderRecordingScreen({
        job: {status: 'paused', drives: [EAST_DRIVE]}
    });
    await app.MapView.panTo({lat: 10, lon: 10});

    await app.tapButton('Center the map');

    expect(app.MapView.getCamera().lon).toBeCloseTo(LAST_FIX.lon, 5);
});

test('far out, Zoom out goes on zooming out', async () => {
    const app = await driveEast();
    await app.MapView.panTo({zoom: 7});

    await tapTool(app, 'Zoom out');

    expect(app.MapView.getCamera().zoom).toBe(6);
});

test('two quick taps on Zoom in zoom twice', async () => {
    const app = await driveEast({job: {widthM: 30}});
    const {zoom} = app.MapView.getCamera();

    await tapTool(app, 'Zoom in');
    await app.tapAgain('Zoom in');

    expect(app.MapView.getCamera().zoom).toBeCloseTo(zoom + 2);
});

async function panAndDrive() {
    const app = await driveEast({}, EAST_DRIVE.slice(0, 5));
    await app.MapView.panTo({lat: 42.1, headingDeg: 30});
    await app.deliverFixes(EAST_DRIVE.slice(5));
    return app;
}

test('a panned map does not follow the vehicle', async () => {
    const app = await panAndDrive();

    expect(app.MapView.getCamera().lat).toBe(42.1);
});

test('Center returns a panned map to the vehicle', async () => {
    const app = await panAndDrive();

    await app.tapButton('Center the map');

    expect(app.MapView.getCamera()).toMatchObject({
        lat: LAST_FIX.lat,
        headingDeg: expect.closeTo(90)
    });
});

test.each([
    ['Zoom in', 1],
    ['Zoom out', -1]
])('%s changes the zoom by %d and keeps following', async (label, step) => {
    const app = await driveEast({}, EAST_DRIVE.slice(0, 5));
    const {zoom} = app.MapView.getCamera();

    await tapTool(app, label);
    await app.deliverFixes(EAST_DRIVE.slice(5));

    expect(app.MapView.getCamera()).toMatchObject({
        zoom: zoom + step,
        lon: LAST_FIX.lon
    });
});

test('the boom has its true width and lies across the heading', async () => {
    const {MapView} = await driveEast({job: {widthM: 27.432}});

    const [left, right] =
        MapView.getPolylines('vehicle-boom')[0].coordinates.map(toPosition);

    expect(getDistanceM(left, right)).toBeCloseTo(27.432, 2);
    expect(getBearingDeg(left, right)).toBeCloseTo(180, 1);
});

test('the arrow points along the heading', async () => {
    const {MapView} = await driveEast();

    const [tip] = MapView.getPolygons('vehicle-arrow')[0].rings[0];

    expect(getBearingDeg(LAST_FIX, toPosition(tip))).toBeCloseTo(90, 1);
});

test('the paint reaches the arrow', async () => {
    const {MapView} = await driveEast();

    const lons = MapView.getPolygons('paint').flatMap(({rings}) =>
        rings[0].map(([lon]) => lon)
    );

    expect(Math.max(...lons)).toBeCloseTo(LAST_FIX.lon, 6);
});

test('overlap is drawn in its own color, above the covered ground', async () => {
    const {MapView} = await driveEast(
        {},
        generateFieldDrive({
            widthM: 10,
            passLengthM: 100,
            passCount: 2,
            overlapRatio: 0.3
        })
    );

    const findPaint = color =>
        MapView.getPolygons('paint').find(({fillColor}) => fillColor === color);

    expect(findPaint(palette.overlap).zIndex).toBeGreaterThan(
        findPaint(palette.covered).zIndex
    );
});

test('the style switcher changes the base map', async () => {
    const app = await driveEast();

    await tapTool(app, 'Map style');
    await app.user.press(await screen.findByRole('radio', {name: 'Hybrid'}));

    expect(app.MapView.getProps().platformMapType).toBe('hybrid');
});

test('a fix in a 30,000-fix job renders only the newest of at most 400 polygons', async () => {
    const fixes = generateFieldDrive({
        widthM: 10,
        passLengthM: 800,
        fixCount: 30001,
        overlapRatio: 0.03,
        noiseM: 0.5
    });
    const {MapView, deliverFixes} = await renderRecordingScreen({
        job: {widthM: 10, status: 'recording', drives: [fixes.slice(0, -1)]}
    });
    const previousPolygons = new Set(MapView.getPolygons());

    await deliverFixes(fixes.slice(-1));

    const polygons = MapView.getPolygons();
    const changedCount = polygons.filter(
        polygon => !previousPolygons.has(polygon)
    ).length;
    expect(polygons.length).toBeLessThanOrEqual(400);
    expect(changedCount).toBeGreaterThan(1);
    expect(changedCount).toBeLessThanOrEqual(10);
}, 240000);

test('a fix renders neither the map, the guidance lines nor the buttons', async () => {
    const positions = [EAST_DRIVE[0], LAST_FIX].map(({lat, lon}) => [lon, lat]);
    const {MapView, deliverFixes} = await driveEast(
        {
            prepare: ({services}, {id}) =>
                services.guidanceLines.createLine(id, {
                    kind: 'straight',
                    positions
                })
        },
        EAST_DRIVE.slice(0, 5)
    );
    await waitFor(() =>
        expect(MapView.getPolylines('guidance')).toHaveLength(7)
    );
    // A button builds a new style array whenever it renders.
    const getButtonStyles = () =>
        screen.getAllByRole('button').map(({props}) => props.style);
    const countRenders = () => [
        MapView.getRenderCount(),
        MapView.getGroupRenderCount('guidance')
    ];
    const previousStyles = getButtonStyles();
    const previousCounts = countRenders();

    for (const fix of EAST_DRIVE.slice(5)) {
        await deliverFixes([fix]);
    }

    expect(countRenders()).toEqual(previousCounts);
    getButtonStyles().forEach((style, index) =>
        expect(style).toBe(previousStyles[index])
    );
    expect(screen.getByLabelText('0.20 acres')).toBeVisible();
});
