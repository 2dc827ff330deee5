import {screen} from '@testing-library/react-native';

import {renderRecordingScreen} from '../support/recordingScreen';

test('with location denied, Start is disabled and a link opens the settings', async () => {
    const app = await renderRecordingScreen({
        prepare: ({adapters}) =>
            adapters.permissions.setPermission({access: 'denied'})
    });

    await app.tapButton('Open settings');

    expect(screen.getByRole('button', {name: 'Start'})).toBeDisabled();
    expect(app.adapters.permissions.openedSettings).toEqual(['app']);
});
