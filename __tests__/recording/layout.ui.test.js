import {act, fireEvent, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {disableTimeSlices, NORTH_LINE} from '../support/guidance';
import {renderRecordingScreen, tapTool} from '../support/recordingScreen';

disableTimeSlices();

const setWindowSize = (width, height) =>
    act(() =>
        Dimensions.set({window: {width, height, scale: 2, fontScale: 1}})
    );

const listLabels = role =>
    screen
        .getAllByRole(role)
        .map(({props}) => props['aria-label'] ?? props.accessibilityLabel)
        .sort();

beforeEach(() => setWindowSize(360, 640));

test('turning the phone keeps every control, reading and a pending point A', async () => {
    const app = await renderRecordingScreen({job: {status: 'recording'}});
    await tapTool(app, 'Guidance line');
    await app.tapButton('New A-B line');
    await screen.findByRole('button', {name: 'Set B'});
    const portraitLabels = ['button', 'status'].map(listLabels);

    await setWindowSize(844, 390);

    expect(['button', 'status'].map(listLabels)).toEqual(portraitLabels);
    expect(portraitLabels[0]).toContain('Set B');
});

test('with a line, only Tools, Flag and Shift lie on the map', async () => {
    await renderRecordingScreen({
        prepare: ({services}, {id}) =>
            services.guidanceLines.createLine(id, NORTH_LINE)
    });

    expect(listLabels('button')).toEqual([
        'Back',
        'Drop a flag',
        'Finish',
        'Shift lines here',
        'Start',
        'Tools'
    ]);
});

test('on a small phone, an alert leaves the map buttons', async () => {
    await renderRecordingScreen({
        prepare: ({adapters}) =>
            adapters.permissions.setPermission({access: 'foreground'})
    });

    await screen.findByRole('button', {name: 'Not now'});

    expect(listLabels('button')).toContain('Tools');
});

describe('with the map uncovered from 200 to 500 pt', () => {
    async function renderMeasuredScreen(preferences) {
        const app = await renderRecordingScreen({preferences});
        const emitLayout = (testId, y, height) =>
            fireEvent(screen.getByTestId(testId), 'layout', {
                nativeEvent: {layout: {x: 0, y, width: 360, height}}
            });
        await emitLayout('recording-view', 0, 640);
        await emitLayout('map-window', 200, 300);
        return app;
    }

    test.each([
        [true, 425],
        [false, 350]
    ])('isHeadingUp %s puts the machine at %d pt', async (isHeadingUp, y) => {
        const {MapView} = await renderMeasuredScreen({isHeadingUp});

        const {top, bottom} = MapView.getProps().padding;

        expect((top + 640 - bottom) / 2).toBe(y);
    });

    test('toasts show below the HUD', async () => {
        await renderMeasuredScreen();

        expect(screen.getByTestId('toast-area')).toHaveStyle({top: 200});
    });

    test('toasts return to the top on another screen', async () => {
        const app = await renderMeasuredScreen();

        await app.tapButton('Back');

        expect(screen.getByTestId('toast-area')).toHaveStyle({top: 0});
    });
});
