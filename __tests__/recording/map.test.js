import {screen} from '@testing-library/react-native';

import {generateFieldDrive, generateStraightDrive} from '../../dev/drives';
import {getBearingDeg, getDistanceM} from '../../geometry/measure';
import {createGuidanceLine} from '../../geometry/guidanceLine';
import {palette} from '../../screens/components';
import {renderRecordingScreen} from '../support/recordingScreen';

const EAST_DRIVE = generateStraightDrive({lengthM: 80, headingDeg: 90});
const LAST_FIX = EAST_DRIVE.at(-1);

const toPosition = ([lon, lat]) => ({lat, lon});

async function driveEast(options, fixes = EAST_DRIVE) {
    const app = await renderRecordingScreen(options);
    await app.tap('Start');
    await app.drive(fixes);
    return app;
}

test('the map follows the vehicle, north up', async () => {
    const {MapView} = await driveEast();

    expect(MapView.getCamera()).toMatchObject({
        lat: LAST_FIX.lat,
        lon: LAST_FIX.lon,
        headingDeg: 0
    });
});

test('heading-up turns the map with the vehicle', async () => {
    const app = await driveEast();

    await app.user.press(screen.getByRole('switch', {name: 'Heading up'}));

    expect(app.MapView.getCamera().headingDeg).toBeCloseTo(90);
});

test('a panned map stays put until Recenter', async () => {
    const app = await driveEast({}, EAST_DRIVE.slice(0, 5));

    await app.MapView.panTo({lat: 42.1, headingDeg: 30});
    await app.drive(EAST_DRIVE.slice(5));
    expect(app.MapView.getCamera().lat).toBe(42.1);

    await app.tap('Recenter');
    expect(app.MapView.getCamera()).toMatchObject({
        lat: LAST_FIX.lat,
        headingDeg: 0
    });
});

test.each([
    ['Zoom in', 1],
    ['Zoom out', -1]
])('%s changes the zoom by %d and keeps following', async (label, step) => {
    const app = await driveEast({}, EAST_DRIVE.slice(0, 5));
    const {zoom} = app.MapView.getCamera();

    await app.tap(label);
    await app.drive(EAST_DRIVE.slice(5));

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

    await app.tap('Map style');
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
    const {MapView, drive} = await renderRecordingScreen({
        job: {widthM: 10, status: 'recording', drives: [fixes.slice(0, -1)]}
    });
    const previousPolygons = new Set(MapView.getPolygons());

    await drive(fixes.slice(-1));

    const polygons = MapView.getPolygons();
    const changedCount = polygons.filter(
        polygon => !previousPolygons.has(polygon)
    ).length;
    expect(polygons.length).toBeLessThanOrEqual(400);
    expect(changedCount).toBeGreaterThan(1);
    expect(changedCount).toBeLessThanOrEqual(10);
}, 240000);

test('a fix renders neither the map, the guidance lines nor the buttons', async () => {
    const guidanceLine = createGuidanceLine(EAST_DRIVE[0], LAST_FIX);
    const {MapView, drive} = await driveEast(
        {
            prepare: ({services}, {id}) =>
                services.jobs.setGuidanceLine(id, guidanceLine)
        },
        EAST_DRIVE.slice(0, 5)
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
        await drive([fix]);
    }

    expect(countRenders()).toEqual(previousCounts);
    getButtonStyles().forEach((style, index) =>
        expect(style).toBe(previousStyles[index])
    );
    expect(screen.getByLabelText('0.20 acres')).toBeVisible();
});
