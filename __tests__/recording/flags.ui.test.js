import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {renderFieldRecording} from '../support/fieldRecordingScreen';
import {renderRecordingScreen} from '../support/recordingScreen';
import {generateStrip} from '../support/recordingServices';

const FIXES = generateStrip();
const pickPosition = ({lat, lon}) => ({lat, lon});

const listFlags = ({services, field}) =>
    services.flags.listFlags({fieldId: field.id});

async function dropFlag() {
    const app = await renderFieldRecording();
    await app.deliverFixes(FIXES.slice(0, 10));
    await app.tapButton('Drop a flag');
    await screen.findByText('Flag dropped. What is it?');
    return app;
}

const renderWithRockAhead = () =>
    renderFieldRecording({
        prepare: ({services}, field) =>
            services.flags.createFlag({
                fieldId: field.id,
                type: 'rock',
                note: 'Under the surface',
                ...pickPosition(FIXES[20])
            })
    });

test('one tap saves a flag to the field, at the machine, and draws it', async () => {
    const app = await dropFlag();

    expect(await listFlags(app)).toMatchObject([pickPosition(FIXES[9])]);
    await waitFor(() =>
        expect(app.MapView.getPolygons('flag-')).toHaveLength(1)
    );
});

test('a double tap drops one flag', async () => {
    const app = await dropFlag();

    await app.tapAgain('Drop a flag');

    expect(await listFlags(app)).toHaveLength(1);
});

test('a second tap, after driving on, sets its type', async () => {
    const app = await dropFlag();
    await app.deliverFixes(FIXES.slice(10, 15));

    await app.user.press(screen.getByRole('radio', {name: 'Wet spot'}));

    await screen.findByRole('radio', {name: 'Wet spot', checked: true});
    expect(await listFlags(app)).toMatchObject([
        {type: 'wetSpot', ...pickPosition(FIXES[9])}
    ]);
});

test('Undo deletes it', async () => {
    const app = await dropFlag();

    await app.tapButton('Undo the flag');

    await waitFor(() => expect(app.MapView.getPolygons('flag-')).toEqual([]));
    expect(await listFlags(app)).toEqual([]);
});

test('a flag of a job without a field gets its note from Job Detail', async () => {
    const app = await renderRecordingScreen();
    await app.deliverFixes(FIXES.slice(0, 2));
    await app.tapButton('Drop a flag');
    await app.navigate('JobDetail', {jobId: app.job.id});

    await app.tapButton(/^1 flag/);
    await app.tapButton(/^1\. Other/);
    await fireEvent.changeText(screen.getByLabelText('Note'), 'Tile inlet');
    await app.tapButton('Save');

    expect(await screen.findByText(/Tile inlet$/)).toBeOnTheScreen();
    expect(
        await app.services.flags.listFlags({jobId: app.job.id})
    ).toMatchObject([{note: 'Tile inlet'}]);
});

test('without a position, no flag can be dropped', async () => {
    await renderRecordingScreen();

    expect(screen.getByRole('button', {name: 'Drop a flag'})).toBeDisabled();
});

test('a flag ahead is named with its note and distance', async () => {
    const app = await renderWithRockAhead();

    await app.deliverFixes(FIXES.slice(0, 11));

    expect(screen.getByText('Rock ahead: 40 m')).toBeOnTheScreen();
    expect(
        screen.getByText('Straight ahead · Under the surface')
    ).toBeOnTheScreen();
});

test('a straight pass does not draw the flags again', async () => {
    const app = await renderWithRockAhead();
    await app.deliverFixes(FIXES.slice(0, 2));
    const [marker] = app.MapView.getPolygons('flag-');

    await app.deliverFixes(FIXES.slice(2));

    expect(app.MapView.getPolygons('flag-')[0]).toBe(marker);
});
