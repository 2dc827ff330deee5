import {act, fireEvent, screen} from '@testing-library/react-native';

import {generateStraightDrive} from '../../dev/drives';
import {CENTER} from './offlineMaps';
import {renderApp} from './renderApp';

const MAP_LAYOUT = {nativeEvent: {layout: {width: 390, height: 280}}};

/** Renders Offline Maps with a fix at `position`, or none. Other options are those of `renderApp`. */
export async function renderOfflineMaps({position = CENTER, ...options} = {}) {
    const app = await renderApp({...options, route: {name: 'OfflineMaps'}});
    await fireEvent(screen.getByTestId('area-map'), 'layout', MAP_LAYOUT);
    if (position) {
        await app.deliverFixes(
            generateStraightDrive({lengthM: 10, origin: position}).slice(0, 1)
        );
    }

    return {
        ...app,
        selectOption: name => app.user.press(screen.getByRole('radio', {name})),
        waitForDownload: () =>
            act(() => app.services.offlineMaps.waitUntilIdle())
    };
}
