import React from 'react';
import {
    act,
    render,
    screen,
    userEvent,
    waitFor
} from '@testing-library/react-native';

import App from '../../App';
import {preferencesChanged} from '../../reducers/preferences_reducer';
import {navigationRef} from '../../routes/navigationRef';
import {createTestApplication} from './createTestApplication';
import {createFakeMapView} from './FakeMapView';
import {emitFixes} from './recordJob';

const TAP_INTERVAL_MS = 1000;

/**
 * Renders the real app on fake adapters, past the first-launch warnings.
 *
 * @param options.adapters replacements for some adapters; an earlier app's for a relaunch
 * @param options.prepare runs before the first render; its result is returned as `prepared`
 * @param options.route `{name, params}`, or a function of `prepared` that returns it
 */
export async function renderApp({adapters, preferences, prepare, route} = {}) {
    const application = await createTestApplication({
        MapView: createFakeMapView(),
        ...adapters
    });
    application.store.dispatch(
        preferencesChanged({hasSeenWarnings: true, ...preferences})
    );
    const prepared = await prepare?.(application);

    await render(<App application={application} />);
    await waitFor(() =>
        expect(screen.queryByText('Opening your jobs')).toBeNull()
    );

    const navigate = (name, params) =>
        act(async () => navigationRef.navigate(name, params));
    if (route) {
        const {name, params} =
            typeof route === 'function' ? route(prepared) : route;
        await navigate(name, params);
    }

    const user = userEvent.setup();
    const drive = fixes => act(() => emitFixes(application, fixes));

    /** Presses a button late enough not to count as the second tap of a double tap. */
    async function tap(name) {
        const {clock} = application.adapters;
        clock.setTime(clock.getTime() + TAP_INTERVAL_MS);
        await user.press(await screen.findByRole('button', {name}));
        await drive([]);
    }

    return {
        application,
        services: application.services,
        adapters: application.adapters,
        prepared,
        user,
        tap,
        navigate,
        drive
    };
}
