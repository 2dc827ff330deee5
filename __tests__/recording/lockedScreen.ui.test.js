import {act} from '@testing-library/react-native';

import {generateStraightDrive} from '../../dev/drives';
import {readFigure, renderRecordingScreen} from '../support/recordingScreen';

const FIXES = generateStraightDrive({lengthM: 400});
const VISIBLE_FIX_COUNT = 20;

const setActive = ({adapters}, isActive) =>
    act(async () => adapters.appState.setActive(isActive));

const readScreen = ({MapView}) => ({
    acres: readFigure('acres'),
    camera: MapView.getCamera(),
    paint: MapView.getPolygons('paint-')
});

async function recordWithLockedScreen() {
    const app = await renderRecordingScreen();
    await app.tapButton('Start');
    await app.deliverFixes(FIXES.slice(0, VISIBLE_FIX_COUNT));
    await setActive(app, false);
    const screenAtLock = readScreen(app);
    await app.deliverFixes(FIXES.slice(VISIBLE_FIX_COUNT));
    return {app, screenAtLock};
}

test('fixes update no view while the screen is locked', async () => {
    const {app, screenAtLock} = await recordWithLockedScreen();

    expect(readScreen(app)).toEqual(screenAtLock);
});

test('unlocking shows what was recorded meanwhile', async () => {
    const {app, screenAtLock} = await recordWithLockedScreen();

    await setActive(app, true);

    const {acres, camera, paint} = readScreen(app);
    expect(acres).toBeGreaterThan(4 * screenAtLock.acres);
    expect(camera.lat).toBe(FIXES.at(-1).lat);
    expect(paint).not.toEqual(screenAtLock.paint);
});
