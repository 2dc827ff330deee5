import {act, screen} from '@testing-library/react-native';

import {
    relaunchRecordingScreen,
    renderRecordingScreen
} from '../support/recordingScreen';

const FOREGROUND_NOTICE = 'Recording may stop when you leave the app';

const renderWithPermission = (permission, options) =>
    renderRecordingScreen({
        ...options,
        prepare: ({adapters}) => adapters.permissions.setPermission(permission)
    });

const getStartButton = () => screen.getByRole('button', {name: 'Start'});

const returnFromSettings = ({adapters}, permission) =>
    act(async () => {
        adapters.appState.setActive(false);
        adapters.permissions.setPermission(permission);
        adapters.appState.setActive(true);
    });

const revokePermission = ({adapters}) =>
    act(async () => {
        adapters.permissions.setPermission({access: 'denied'});
        adapters.geolocation.emitError('permissionDenied');
    });

test('location is explained before it is requested', async () => {
    await renderWithPermission({access: 'undetermined'});

    expect(
        await screen.findByText('Swathline needs your location')
    ).toBeVisible();
    expect(getStartButton()).toBeDisabled();
});

test('allowing location enables Start', async () => {
    const app = await renderWithPermission({access: 'undetermined'});

    await app.tapButton('Allow location');

    expect(getStartButton()).toBeEnabled();
});

test('refusing the request leads to the settings link', async () => {
    const app = await renderWithPermission({access: 'undetermined'});
    app.adapters.permissions.setRequestResult({access: 'denied'});

    await app.tapButton('Allow location');

    expect(screen.getByRole('button', {name: 'Open settings'})).toBeVisible();
});

test('the permission is checked again on return to the app', async () => {
    const app = await renderWithPermission({access: 'denied'});

    await returnFromSettings(app, {access: 'background'});

    expect(getStartButton()).toBeEnabled();
    expect(screen.queryByText('Location is not allowed')).toBeNull();
});

test('approximate location disables Start', async () => {
    await renderWithPermission({isPrecise: false});

    expect(await screen.findByText('Precise location is off')).toBeVisible();
    expect(getStartButton()).toBeDisabled();
});

test('location switched off disables Start and links to its switch', async () => {
    const app = await renderWithPermission({isLocationEnabled: false});

    await app.tapButton('Open location settings');

    expect(getStartButton()).toBeDisabled();
    expect(app.adapters.permissions.openedSettings).toEqual(['location']);
});

test('a device without GPS asks for its receiver and disables Start', async () => {
    await renderWithPermission({hasGpsProvider: false});

    expect(await screen.findByText('No GPS receiver')).toBeVisible();
    expect(getStartButton()).toBeDisabled();
});

test('foreground permission shows a notice and allows Start', async () => {
    await renderWithPermission({access: 'foreground'});

    expect(await screen.findByText(FOREGROUND_NOTICE)).toBeVisible();
    expect(getStartButton()).toBeEnabled();
});

test.each(['Allow all the time', 'Not now'])(
    '"%s" removes the foreground notice',
    async label => {
        const app = await renderWithPermission({access: 'foreground'});

        await app.tapButton(label);

        expect(screen.queryByText(FOREGROUND_NOTICE)).toBeNull();
    }
);

test('"Not now" is remembered after a restart', async () => {
    const app = await renderWithPermission({access: 'foreground'});
    await app.tapButton('Not now');
    await act(() => app.application.persistor.flush());

    await relaunchRecordingScreen(app);

    expect(getStartButton()).toBeEnabled();
    expect(screen.queryByText(FOREGROUND_NOTICE)).toBeNull();
});

test('a refused background request leads to the settings', async () => {
    const app = await renderWithPermission({access: 'foreground'});
    app.adapters.permissions.setRequestResult({access: 'foreground'});

    await app.tapButton('Allow all the time');
    await app.tapButton('Open settings');

    expect(app.adapters.permissions.openedSettings).toEqual(['app']);
});

test('Continue waits for the permission and then starts', async () => {
    const app = await renderRecordingScreen({
        job: {status: 'finished'},
        params: {shouldStart: true},
        async prepare({adapters, services}) {
            adapters.permissions.setPermission({access: 'denied'});
            await services.location.refreshPermission();
        }
    });
    expect(screen.getByRole('button', {name: 'Continue'})).toBeDisabled();

    await returnFromSettings(app, {access: 'background'});

    expect(await screen.findByRole('button', {name: 'Pause'})).toBeVisible();
});

test('a permission lost while recording shows at once and leaves Pause enabled', async () => {
    const app = await renderRecordingScreen({job: {status: 'recording'}});

    await revokePermission(app);

    expect(screen.getByText('Nothing is being painted.')).toBeVisible();
    expect(screen.getByRole('button', {name: 'Pause'})).toBeEnabled();
});

test('a permission lost while another screen is in front shows there', async () => {
    const app = await renderRecordingScreen({job: {status: 'recording'}});
    await app.tapButton('Back');

    await revokePermission(app);

    expect(screen.getByText('Nothing is being painted.')).toBeVisible();
});
