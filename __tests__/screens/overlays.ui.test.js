import {act, screen, waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter, Dimensions} from 'react-native';

import {renderApp} from '../support/renderApp';

const PORTRAIT = {width: 390, height: 844, scale: 3, fontScale: 1};
const LANDSCAPE = {...PORTRAIT, width: 844, height: 390};
const UNKNOWN_LINK = 'swathline://sign-in?token=unknown';
const LINK_DIALOG_TITLE = 'This link has expired';
const KEYBOARD_EVENT = {endCoordinates: {screenY: 180, height: 210}};

const setWindow = window => act(async () => Dimensions.set({window}));

const emitKeyboardEvent = name =>
    act(async () => DeviceEventEmitter.emit(name, KEYBOARD_EVENT));

const queryButton = name => screen.queryByRole('button', {name});

async function renderOpenMenu() {
    const app = await renderApp();
    await app.user.press(queryButton('Menu'));
    await screen.findByText('Season report');
    return app;
}

async function openUnknownLink({services, adapters}) {
    await act(async () => adapters.links.emitUrl(UNKNOWN_LINK));
    await waitFor(() =>
        expect(services.account.getState().link.status).toBe('expired')
    );
}

beforeEach(() => setWindow(PORTRAIT));

describe('one Modal at a time', () => {
    test('a dialog waits until the open sheet has closed', async () => {
        const app = await renderOpenMenu();

        await openUnknownLink(app);
        expect(screen.queryByText(LINK_DIALOG_TITLE)).toBeNull();

        await app.user.press(queryButton('Close'));
        expect(await screen.findByText(LINK_DIALOG_TITLE)).toBeOnTheScreen();
    });

    test('the sheet of a covered screen does not hold up a dialog', async () => {
        const app = await renderOpenMenu();
        await app.navigate('Settings');

        await openUnknownLink(app);

        expect(await screen.findByText(LINK_DIALOG_TITLE)).toBeOnTheScreen();
    });
});

describe('with the keyboard open', () => {
    test('a phone on its side hides the footer until it closes', async () => {
        await setWindow(LANDSCAPE);
        await renderApp();

        await emitKeyboardEvent('keyboardDidShow');
        expect(queryButton('New Job')).toBeNull();

        await emitKeyboardEvent('keyboardDidHide');
        expect(queryButton('New Job')).toBeOnTheScreen();
    });

    test('an upright phone keeps the footer', async () => {
        await renderApp();

        await emitKeyboardEvent('keyboardDidShow');

        expect(queryButton('New Job')).toBeOnTheScreen();
    });

    test("a phone on its side hides a sheet's header", async () => {
        await setWindow(LANDSCAPE);
        await renderOpenMenu();

        await emitKeyboardEvent('keyboardDidShow');

        expect(screen.queryByRole('heading', {name: 'Menu'})).toBeNull();
    });
});

test('a rotation leaves the season report open above the list of jobs', async () => {
    await setWindow(PORTRAIT);
    const {tapButton} = await renderApp({
        prepare: ({services}) =>
            services.jobs.createJob({name: 'North', widthM: 10})
    });
    await tapButton('Menu');
    await tapButton('Season report');

    await setWindow(LANDSCAPE);

    expect(await screen.findByText('Export report')).toBeOnTheScreen();
});
