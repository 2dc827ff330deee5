import {act, screen} from '@testing-library/react-native';

import {
    DEFAULT_ORIGIN,
    generateDrive,
    generateFieldDrive,
    generateStraightDrive
} from '../../dev/drives';
import {createProjection} from '../../geometry/projection';
import {selectManualSections} from '../../reducers/recording_reducer';
import {renderRecordingScreen} from '../support/recordingScreen';
import {rotateWindow} from '../support/rotateWindow';

const {projectPosition} = createProjection(DEFAULT_ORIGIN);
const NORTH_DRIVE = generateStraightDrive({lengthM: 60});
const BACK_DRIVE = generateDrive(
    [
        {x: 0, y: 58},
        {x: 0, y: 52}
    ],
    {speedMps: 2, startTime: NORTH_DRIVE.at(-1).t + 1000}
);

const renderSprayer = ({status = 'recording', drives = [NORTH_DRIVE]} = {}) =>
    renderRecordingScreen({
        preferences: {units: 'hectares'},
        job: {
            status,
            drives,
            widthM: 10,
            widthUnit: 'm',
            implement: {
                name: 'Sprayer',
                sectionWidthsM: [2, 2, 2, 2, 2],
                rearOffsetM: 12,
                sideOffsetM: 1,
                isTowed: false
            }
        }
    });

const getStates = ({application, job}) =>
    selectManualSections(application.store.getState(), job);

/** The ends of each line, as rounded meters east and north. */
const listSpans = ({MapView}, idPrefix) =>
    MapView.getPolylines(idPrefix).map(({coordinates}) =>
        coordinates.map(([lon, lat]) => {
            const {x, y} = projectPosition({lat, lon});
            return [Math.round(x) + 0, Math.round(y)];
        })
    );

test('one tap switches off a half, on the map too', async () => {
    const app = await renderSprayer();

    await app.tapButton('Stop left half');

    expect(await screen.findByText('6 m')).toBeOnTheScreen();
    expect(listSpans(app, 'vehicle-boom')).toEqual([
        [
            [0, 48],
            [6, 48]
        ]
    ]);
});

test('one tap restores the full boom', async () => {
    const app = await renderSprayer();
    await app.tapButton('Stop left half');
    await screen.findByText('6 m');

    await app.tapButton('Full boom');

    expect(await screen.findByText('10 m')).toBeOnTheScreen();
});

test('a double tap on a half does not switch it on again', async () => {
    const app = await renderSprayer();

    await app.tapButton('Stop right half');
    await screen.findByText('6 m');
    await app.tapAgain('Full boom');

    expect(getStates(app)).toBe('11100');
});

test('a rotation leaves the sections open', async () => {
    const app = await renderSprayer();
    await app.tapButton('Boom sections');

    await rotateWindow();

    expect(screen.getByText('10 m · 5 of 5 sections on')).toBeOnTheScreen();
});

test('quick taps narrow the boom by a section each', async () => {
    const app = await renderSprayer();
    await app.tapButton('Boom sections');

    await app.tapButton('Narrower on the right');
    await app.tapAgain('Narrower on the right');
    await app.tapButton('Narrower on the left');

    expect(
        await screen.findByText('4 m · 2 of 5 sections on')
    ).toBeOnTheScreen();
    expect(getStates(app)).toBe('01100');
});

test.each(['recording', 'paused'])(
    'backing up while %s turns neither the boom nor the map',
    async status => {
        const app = await renderSprayer();
        if (status === 'paused') {
            await act(() => app.services.recorder.pauseRecording());
        }

        await app.deliverFixes(BACK_DRIVE);

        expect(listSpans(app, 'vehicle-boom')).toEqual([
            [
                [-4, 40],
                [6, 40]
            ]
        ]);
        expect(app.MapView.getCamera().headingDeg).toBeCloseTo(0);
    }
);

test('a turn whose fixes arrive in one batch is no reversal', async () => {
    const app = await renderSprayer();
    const fixes = generateFieldDrive({
        widthM: 20,
        passLengthM: 60,
        passCount: 2
    });

    await app.deliverFixes(
        fixes.slice(NORTH_DRIVE.length, NORTH_DRIVE.length + 12)
    );

    expect(app.MapView.getCamera().headingDeg).toBeCloseTo(180);
});

test('the resume point is measured from the implement', async () => {
    const app = await renderSprayer();

    await app.tapButton('Pause');

    expect(await screen.findByText('You are here')).toBeOnTheScreen();
});

test('the switch in Tools turns the sound off', async () => {
    const app = await renderSprayer();
    await app.tapButton('Tools');

    await app.user.press(await screen.findByRole('switch', {name: 'Sound'}));

    expect(app.application.store.getState().preferences.isSoundOn).toBe(false);
});
