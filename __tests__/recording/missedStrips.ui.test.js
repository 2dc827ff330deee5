import {screen} from '@testing-library/react-native';

import {DEFAULT_START_TIME, generateDrive} from '../../dev/drives';
import {palette} from '../../screens/components';
import {
    readFigure,
    relaunchRecordingScreen,
    renderRecordingScreen
} from '../support/recordingScreen';

const generatePass = (x, passIndex) =>
    generateDrive(
        [
            {x, y: 0},
            {x, y: 400}
        ],
        {startTime: DEFAULT_START_TIME + passIndex * 600000, accuracyM: 1}
    );

const getMissedPolygons = ({MapView}) =>
    MapView.getPolygons('paint').filter(
        ({fillColor}) => fillColor === palette.missed
    );

/** Two 10 m passes 12 m apart, which miss 800 m². */
async function recordWithGap() {
    const app = await renderRecordingScreen();
    await app.tapButton('Start');
    await app.deliverFixes([...generatePass(0, 0), ...generatePass(12, 1)]);
    return app;
}

test('a missed strip shows in its own color, with its area', async () => {
    const app = await recordWithGap();

    expect(getMissedPolygons(app)).not.toHaveLength(0);
    expect(readFigure('ac missed')).toBeCloseTo(0.2, 1);
});

test('a missed strip disappears when it is covered', async () => {
    const app = await recordWithGap();

    await app.deliverFixes(generatePass(6, 2));

    expect(getMissedPolygons(app)).toHaveLength(0);
    expect(readFigure('ac missed')).toBe(0);
});

test('the finish confirmation mentions missed ground', async () => {
    const app = await recordWithGap();

    await app.tapButton('Finish');

    expect(screen.getByText(/ac between passes is still missed/)).toBeVisible();
});

test('a missed strip survives a restart', async () => {
    const app = await relaunchRecordingScreen(await recordWithGap());

    expect(getMissedPolygons(app)).not.toHaveLength(0);
    expect(readFigure('ac missed')).toBeCloseTo(0.2, 1);
});
