import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
    DEFAULT_ORIGIN,
    DEFAULT_START_TIME,
    generateDrive
} from '../../dev/drives';
import {createTestField} from '../support/fields';
import {disableTimeSlices, NORTH_LINE, PLANE} from '../support/guidance';
import {renderRecordingScreen, tapTool} from '../support/recordingScreen';

disableTimeSlices();

/** Adds `driveAlong(x, fromY, toY)`, in meters east and north of the origin. */
function addDriver(app) {
    let startTime = DEFAULT_START_TIME;
    return {
        ...app,
        driveAlong(x, fromY, toY, options) {
            startTime += 600000;
            const waypoints = [
                {x, y: fromY},
                {x, y: toY}
            ];
            return app.deliverFixes(
                generateDrive(waypoints, {startTime, ...options})
            );
        }
    };
}

async function setPointA(job) {
    const app = addDriver(
        await renderRecordingScreen({job, preferences: {units: 'hectares'}})
    );
    await app.driveAlong(0, -8, 0);
    await tapTool(app, 'Guidance line');
    await app.tapButton('New A-B line');
    await screen.findByRole('button', {name: 'Set B'});
    return app;
}

/** A line north through the origin, for a 10 m implement. */
async function setLine(job) {
    const app = addDriver(
        await renderRecordingScreen({
            job,
            preferences: {units: 'hectares'},
            prepare: ({services}, {id}) =>
                services.guidanceLines.createLine(id, NORTH_LINE)
        })
    );
    await app.driveAlong(0, 92, 100);
    await waitFor(() =>
        expect(app.MapView.getPolylines('guidance')).toHaveLength(7)
    );
    return app;
}

const readLine = async ({services, job}) =>
    (await services.guidanceLines.readJobGuidance(job.id)).line;

test('A cannot be set before there is a good fix', async () => {
    const app = await renderRecordingScreen();

    await tapTool(app, 'Guidance line');

    expect(screen.getByRole('button', {name: 'New A-B line'})).toBeDisabled();
});

test('A, a drive and B draw parallel lines with the nearest highlighted', async () => {
    const app = await setPointA();
    await app.driveAlong(0, 0, 40);

    await app.tapButton('Set B');

    const getLines = () => app.MapView.getPolylines('guidance');
    await waitFor(() => expect(getLines()).toHaveLength(7));
    expect(getLines().filter(({isDashed}) => !isDashed)).toHaveLength(1);
    expect(screen.getByLabelText('On line')).toBeVisible();
});

test('the highlighted line moves to the next pass', async () => {
    const app = await setLine();

    await app.driveAlong(10, 100, 80);

    await waitFor(() => {
        const [{coordinates}] = app.MapView.getPolylines('guidance-active');
        expect(PLANE.toVertex(coordinates[0]).x).toBeCloseTo(10, 1);
    });
});

test.each([
    [0, 20, 'Steer left 2.0 m'],
    [20, 0, 'Steer right 2.0 m']
])(
    '2 m east of a line, from %d to %d m north, the lightbar says "%s"',
    async (fromY, toY, label) => {
        const app = await setLine();

        await app.driveAlong(12, fromY, toY);

        expect(screen.getByLabelText(label)).toBeVisible();
    }
);

test('the lightbar dims when accuracy is too poor to steer by', async () => {
    const app = await setLine();

    await app.driveAlong(12, 0, 20, {accuracyM: 8});

    expect(screen.getByText('GPS too weak to steer by')).toBeVisible();
});

test('one tap shifts the lines to the vehicle', async () => {
    const app = await setLine();
    await app.driveAlong(12, 0, 20);

    await app.tapButton('Shift lines here');

    expect(await screen.findByLabelText('On line')).toBeVisible();
});

test('B too close to A is refused, and A is kept', async () => {
    const app = await setPointA();
    await app.driveAlong(0, 0, 12);

    await app.tapButton('Set B');

    expect(await screen.findByText(/^B is too close to A/)).toBeOnTheScreen();
    expect(await readLine(app)).toBeNull();
    expect(app.MapView.getPolygons('point-a')).toHaveLength(1);
});

test('a double tap on A does not try B', async () => {
    const app = await setPointA();

    await app.tapAgain('Set B');

    expect(screen.queryByText(/^B is too close to A/)).toBeNull();
});

test('point A can be cancelled', async () => {
    const app = await setPointA();

    await tapTool(app, 'Cancel point A');

    await waitFor(() =>
        expect(screen.queryByRole('button', {name: 'Set B'})).toBeNull()
    );
    expect(app.MapView.getPolygons('point-a')).toHaveLength(0);
});

test('turning guidance off removes the lines from the map', async () => {
    const app = await setLine();

    await tapTool(app, 'Guidance line');
    await app.tapButton('Turn guidance off');

    await waitFor(() =>
        expect(app.MapView.getPolylines('guidance')).toHaveLength(0)
    );
    expect(await readLine(app)).toBeNull();
});

test('a shift across the lines is refused', async () => {
    const app = await setLine();
    const waypoints = [
        {x: 1, y: 0},
        {x: 23, y: 7}
    ];
    await app.deliverFixes(
        generateDrive(waypoints, {startTime: DEFAULT_START_TIME + 3600000})
    );

    await app.tapButton('Shift lines here');

    expect(await screen.findByText(/^Line up beside/)).toBeOnTheScreen();
});

test.each([
    ['No steering while paused', {status: 'paused'}, [19, 0], [19, 20]],
    ['Crossing the lines', {status: 'recording'}, [1, 0], [20, 7]],
    ['Far from the lines', {status: 'recording'}, [19, 5000], [19, 5020]]
])('the lightbar goes blank with "%s"', async (reason, job, from, to) => {
    const app = await setLine(job);

    await app.deliverFixes(
        generateDrive(
            [from, to].map(([x, y]) => ({x, y})),
            {startTime: DEFAULT_START_TIME + 3600000}
        )
    );

    expect(screen.getByLabelText(reason)).toBeVisible();
    expect(screen.queryByText(/^Pass \d/)).toBeNull();
});

test('an edit of the job keeps the active line', async () => {
    const app = await setLine();
    await app.driveAlong(6, 0, 20);

    await act(async () =>
        app.services.jobs.updateJob(app.job.id, {notes: 'Wet'})
    );

    expect(screen.getByLabelText('Steer left 6.0 m')).toBeVisible();
});

describe('in a field', () => {
    async function openFieldJob(prepareField) {
        const app = await renderRecordingScreen({
            async prepare({services}, job) {
                const field = await createTestField(services, {
                    rectangle: {origin: DEFAULT_ORIGIN}
                });
                await services.jobs.setJobField(job.id, field);
                await prepareField?.(services, field);
            }
        });
        return addDriver(app);
    }

    test.each([
        [['Along an edge', 'West edge'], 'Pass 2'],
        [['Laps of the boundary'], 'Lap 2']
    ])(
        '%j steers half a width inside the boundary',
        async (rowTitles, caption) => {
            const app = await openFieldJob();
            await app.driveAlong(15, 80, 100);

            await tapTool(app, 'Guidance line');
            for (const rowTitle of rowTitles) {
                await app.tapButton(rowTitle);
            }

            expect(await screen.findByText(caption)).toBeVisible();
            expect(screen.getByLabelText('On line')).toBeVisible();
        }
    );

    test('the line of the last visit is offered, and one tap steers by it', async () => {
        const app = await openFieldJob(async ({jobs, guidanceLines}, field) => {
            const {id} = await jobs.createJob(
                {name: 'Last visit', widthM: 6},
                {field}
            );
            await guidanceLines.createLine(id, NORTH_LINE);
        });
        await app.driveAlong(20, 80, 100);

        await app.tapButton('Use this line');

        expect(await screen.findByText('Pass 3')).toBeVisible();
    });

    test('a line is renamed from the screen of its field', async () => {
        const app = await openFieldJob();
        const {fieldId} = await act(() =>
            app.services.guidanceLines.createLine(app.job.id, NORTH_LINE)
        );
        await app.navigate('Field', {fieldId});
        await app.tapButton('1 guidance line');
        await app.tapButton('A-B line 0°');

        await fireEvent.changeText(screen.getByLabelText('Name'), ' Fence ');
        await app.tapButton('Save');

        expect(
            await screen.findByRole('button', {name: 'Fence'})
        ).toBeVisible();
    });
});
