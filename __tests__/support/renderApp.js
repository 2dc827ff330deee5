import React from 'react';
import {
    act,
    render,
    screen,
    userEvent,
    waitFor
} from '@testing-library/react-native';

import App from '../../App';
import {emitFixes} from '../../dev/fakes/emitFixes';
import {preferencesChanged} from '../../reducers/preferences_reducer';
import {navigationRef} from '../../screens/navigationRef';
import {DOUBLE_TAP_INTERVAL_MS} from '../../utils/doubleTap';
import {createTestApplication} from './createTestApplication';
import {createFakeMapView} from './FakeMapView';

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

    const {clock} = application.adapters;
    const immediateUser = userEvent.setup();
    const user = {
        ...immediateUser,
        /** Presses late enough that the tap guard accepts it. */
        press(element) {
            clock.advanceMonotonicTime(DOUBLE_TAP_INTERVAL_MS);
            return immediateUser.press(element);
        }
    };
    const deliverFixes = fixes => act(() => emitFixes(application, fixes));

    /** Waits for a button, presses it a second later, and waits for the recorder. */
    async function tapButton(name) {
        clock.setTime(clock.getTime() + TAP_INTERVAL_MS);
        await user.press(await screen.findByRole('button', {name}));
        await deliverFixes([]);
    }

    /** Presses the topmost button of this name as the second tap of a double tap. */
    async function tapAgain(name) {
        const buttons = await screen.findAllByRole('button', {name});
        await immediateUser.press(buttons.at(-1));
        await deliverFixes([]);
    }

    return {
        application,
        services: application.services,
        adapters: application.adapters,
        prepared,
        user,
        tapButton,
        tapAgain,
        navigate,
        deliverFixes
    };
}
