import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {getBoundaryAreaM2} from '../../geometry/boundary/measureBoundary';
import {palette} from '../../screens/components';
import {
    createStripBoundary,
    FIELD_AREA_M2,
    INSIDE_AREA_M2
} from '../support/fieldJobs';
import {renderFieldRecording} from '../support/fieldRecordingScreen';
import {recordJob} from '../support/recordJob';
import {renderRecordingScreen} from '../support/recordingScreen';
import {expectArea, generateStrip} from '../support/recordingServices';
import {generateRoute} from '../support/roadDrives';

// 4 m a fix; the field ends after 150 m.
const FIXES = generateStrip();

async function toggleTool(app, name) {
    await app.tapButton('Tools');
    await app.user.press(await screen.findByRole('switch', {name}));
}

async function readLayerAreaM2({MapView}, idPrefix) {
    await waitFor(() => expect(MapView.getPolygons(idPrefix)).not.toEqual([]));
    return getBoundaryAreaM2(
        MapView.getPolygons(idPrefix).map(({rings}) => rings)
    );
}

test('a job without a field shows nothing of one', async () => {
    const app = await renderRecordingScreen();

    await app.tapButton('Tools');

    expect(screen.queryByRole('progressbar')).toBeNull();
    expect(screen.queryByText(/left/)).toBeNull();
});

test('the boundary and its hole are drawn once, through fixes and saves', async () => {
    const [[exterior]] = createStripBoundary();
    const [[hole]] = createStripBoundary({x: 30, y: 30, widthM: 9, heightM: 9});
    const app = await renderFieldRecording({
        fieldValues: {boundary: [[exterior, hole]]}
    });
    const renderCount = app.MapView.getGroupRenderCount('boundary-');

    await app.deliverFixes(FIXES);
    await app.tapButton('Pause');

    expect(
        app.MapView.getPolylines('boundary-').map(line => line.coordinates)
    ).toEqual(app.field.boundary[0]);
    expect(app.MapView.getGroupRenderCount('boundary-')).toBe(renderCount);
});

test('the progress and the area left count only paint inside', async () => {
    const app = await renderFieldRecording({
        fieldValues: {rectangle: {widthM: 95}}
    });

    await app.deliverFixes(FIXES);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({now: 10});
    expect(screen.getByLabelText(/^1\.2[78] ha left$/)).toBeOnTheScreen();
});

test('the time left appears after a minute of work', async () => {
    const app = await renderFieldRecording({
        fieldValues: {rectangle: {heightM: 1000}}
    });
    const fixes = generateStrip(0, {lengthM: 400});
    await app.deliverFixes(fixes.slice(0, 40));
    expect(screen.getByLabelText(/ha left$/)).toBeOnTheScreen();

    await app.deliverFixes(fixes.slice(40));

    // 9.6 ha at 40 m² a second.
    expect(screen.getByLabelText(/ha left · 4[01] min$/)).toBeOnTheScreen();
});

test('past the boundary, the paint is faint and a chip says so', async () => {
    const app = await renderFieldRecording();
    await app.deliverFixes(FIXES.slice(0, 39));
    expect(screen.queryByText('Outside the field')).toBeNull();

    await app.deliverFixes(FIXES.slice(39));

    expect(screen.getByText('Outside the field')).toBeOnTheScreen();
    expect(
        app.MapView.getPolygons('paint-').map(({fillColor}) => fillColor)
    ).toContain(palette.outside);
});

test("Tools shows the field's previous job beneath", async () => {
    const app = await renderFieldRecording({
        async prepare(application, field) {
            const {id} = await recordJob(application);
            await application.services.jobs.setJobField(id, field);
        }
    });
    expect(app.MapView.getPolygons('previousJob-')).toEqual([]);

    await toggleTool(app, /Previous job/);

    expectArea(await readLayerAreaM2(app, 'previousJob-'), INSIDE_AREA_M2);
});

test("a field's first job has no row for a previous one", async () => {
    const app = await renderFieldRecording();

    await app.tapButton('Tools');

    await screen.findByText('What is left');
    expect(screen.queryByText('Previous job')).toBeNull();
});

async function openFinishDialog() {
    const app = await renderFieldRecording();
    await app.deliverFixes(FIXES.slice(0, 44));
    await app.tapButton('Finish');
    return app;
}

test('Finish says what is left', async () => {
    await openFinishDialog();

    expect(screen.getByText('1.35 ha of the field is left')).toBeOnTheScreen();
});

test('Show what is left marks the remaining area on the map', async () => {
    const app = await openFinishDialog();

    await app.tapButton('Show what is left');

    expectArea(
        await readLayerAreaM2(app, 'remaining-'),
        FIELD_AREA_M2 - INSIDE_AREA_M2
    );
});

test('after Show what is left has fitted the field, Center restores the zoom', async () => {
    const app = await renderFieldRecording({
        fieldValues: {rectangle: {heightM: 1000}}
    });
    const layout = {x: 0, y: 0, width: 360, height: 400};
    for (const testId of ['recording-view', 'map-window']) {
        await fireEvent(screen.getByTestId(testId), 'layout', {
            nativeEvent: {layout}
        });
    }
    await app.deliverFixes(FIXES.slice(0, 10));
    const {zoom} = app.MapView.getCamera();
    await app.tapButton('Finish');
    await app.tapButton('Show what is left');
    expect(app.MapView.getCamera().zoom).toBeLessThan(zoom - 2);

    await app.tapButton('Center the map');

    expect(app.MapView.getCamera().zoom).toBe(zoom);
});

describe('with a road outside the field', () => {
    async function renderWithRoad() {
        const app = await renderFieldRecording({
            fieldValues: {rectangle: {heightM: 380}}
        });
        await app.deliverFixes(
            generateRoute([
                [0, 400, 5],
                [0, 1300, 15]
            ])
        );
        return app;
    }

    test('the offer claims no area', async () => {
        await renderWithRoad();

        expect(
            screen.getByText('It is outside the field, so it is not counted.')
        ).toBeOnTheScreen();
    });

    test('Finish asks about the road, not the field', async () => {
        const app = await renderWithRoad();

        await app.tapButton('Finish');

        expect(screen.getByText(/adds nothing to the area/)).toBeOnTheScreen();
    });
});

test("another field's boundary replaces the first while recording", async () => {
    const app = await renderFieldRecording();

    await act(async () => {
        const field = await app.services.fields.createField({
            name: 'East',
            boundary: createStripBoundary({x: 500, widthM: 50})
        });
        await app.services.jobs.setJobField(app.job.id, field);
    });
    await app.deliverFixes(FIXES.slice(0, 5));

    expect(await screen.findByText('Outside the field')).toBeOnTheScreen();
});
