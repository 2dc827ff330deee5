import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createSecondDevice, signIn} from '../support/cloud';
import {createTestField, getFarmPosition} from '../support/fields';
import {recordFieldJob, renderFieldsTab} from '../support/fieldScreens';
import {renderApp} from '../support/renderApp';

const HOUR_MS = 3600000;

async function createTwoFields({services}) {
    await createTestField(services, {name: 'Creek', rectangle: {x: 500}});
    return createTestField(services, {customer: 'Pine Farms'});
}

async function createGroupAndFarField(application) {
    await createTwoFields(application);
    await createTestField(application.services, {
        name: 'Far',
        rectangle: {x: 30000}
    });
}

const reportPosition = ({adapters, deliverFixes}, accuracyM) =>
    deliverFixes([
        {...getFarmPosition(600, 50), t: adapters.clock.getTime(), accuracyM}
    ]);

const listRowNames = () =>
    screen
        .getAllByRole('button', {name: / ac/})
        .map(row => row.props['aria-label'] ?? row.props.accessibilityLabel)
        .map(label => label.split(',')[0]);

const layOutMap = () =>
    fireEvent(screen.getByTestId('fields-map'), 'layout', {
        nativeEvent: {layout: {width: 390, height: 250}}
    });

test('without fields, the tab says so', async () => {
    await renderFieldsTab();

    expect(screen.getByText('No fields yet')).toBeOnTheScreen();
});

test('the field that you are in leaves its group for the top', async () => {
    const app = await renderFieldsTab({prepare: createTwoFields});
    expect(screen.getByText('No customer')).toBeOnTheScreen();

    await reportPosition(app, 3);

    await screen.findByText('You are in');
    expect(screen.queryByText('No customer')).toBeNull();
});

test('a position that can be a field off names no field', async () => {
    const app = await renderFieldsTab({prepare: createTwoFields});
    await reportPosition(app, 3);
    await screen.findByText('You are in');

    app.adapters.clock.setTime(app.adapters.clock.getTime() + 1000);
    await reportPosition(app, 400);

    await waitFor(() => expect(screen.queryByText('You are in')).toBeNull());
});

test('without location access, a row leads to the settings', async () => {
    const {adapters, tapButton} = await renderFieldsTab({
        prepare(application) {
            application.adapters.permissions.setPermission({access: 'denied'});
            return createTwoFields(application);
        }
    });

    await tapButton('Location is not allowed');

    expect(adapters.permissions.openedSettings).toEqual(['app']);
});

test('a search without a match leads back to all fields', async () => {
    const {tapButton} = await renderFieldsTab({prepare: createTwoFields});
    await tapButton('Search');
    await fireEvent.changeText(
        screen.getByLabelText('Search fields'),
        'barley'
    );

    await tapButton('Show all fields');

    expect(listRowNames()).toEqual(['Home 80', 'Creek']);
});

test('restricted entry is marked in the list and on the map until its time', async () => {
    const {adapters, services, prepared} = await renderFieldsTab({
        async prepare(application) {
            const field = await createTwoFields(application);
            await recordFieldJob(application, field, {
                products: [{name: 'Glyphosate', reentryHours: 4}]
            });
            return field;
        }
    });
    await layOutMap();
    const activity = await services.fields.getActivityByField();
    const reentryMs = activity.get(prepared.id).reentry.timeMs;
    const reactivateAppAt = timeMs =>
        act(async () => {
            adapters.appState.setActive(false);
            adapters.clock.setTime(timeMs);
            adapters.appState.setActive(true);
        });
    expect((reentryMs - adapters.clock.getTime()) / HOUR_MS).toBeCloseTo(4, 1);

    await reactivateAppAt(reentryMs - 1);
    expect(screen.getByText(/^No entry until/)).toBeOnTheScreen();
    expect(
        screen.getByLabelText('On the map: Home 80, no entry')
    ).toBeOnTheScreen();

    await reactivateAppAt(reentryMs);
    expect(screen.queryByText(/^No entry until/)).toBeNull();
    expect(screen.getByLabelText('On the map: Home 80')).toBeOnTheScreen();
});

test('on the map, a group of fields zooms in and a name opens its field', async () => {
    const {tapButton} = await renderFieldsTab({
        prepare: createGroupAndFarField
    });
    await layOutMap();

    await tapButton('On the map: 2 fields');
    await tapButton('On the map: Creek');

    expect(await screen.findByLabelText('Map of Creek')).toBeOnTheScreen();
});

test('Zoom out returns to the map before the tap', async () => {
    const {tapButton} = await renderFieldsTab({
        prepare: createGroupAndFarField
    });
    await layOutMap();
    await tapButton('On the map: 2 fields');

    await tapButton('Zoom out');

    expect(screen.getByLabelText('On the map: Far')).toBeOnTheScreen();
});

test('a restore of fields alone counts them and leads to the tab', async () => {
    const {tapButton} = await renderApp({
        route: {name: 'SignIn'},
        async prepare(application) {
            const otherDevice = await createSecondDevice(application);
            await createTwoFields(otherDevice);
            await otherDevice.services.backup.backUpAll();
            await signIn(application);
        }
    });

    await tapButton('Restore jobs');
    await screen.findByText('2 fields restored');
    await tapButton('View fields');

    expect(await screen.findByText('Creek')).toBeOnTheScreen();
});
