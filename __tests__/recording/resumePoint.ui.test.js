import {screen} from '@testing-library/react-native';

import {DEFAULT_START_TIME, generateDrive} from '../../dev/drives';
import {
    relaunchRecordingScreen,
    renderRecordingScreen
} from '../support/recordingScreen';

// The paint of the default job ends 400 m north of the origin.
const PAINT_END = {x: 0, y: 400};
const REFILL_SITE = {x: 100, y: 400};

const generateLeg = (from, to, legIndex) =>
    generateDrive([from, to], {
        startTime: DEFAULT_START_TIME + legIndex * 600000
    });

async function driveToRefill(options) {
    const app = await renderRecordingScreen({
        job: {status: 'recording'},
        ...options
    });
    await app.tapButton('Pause');
    await app.deliverFixes(generateLeg(PAINT_END, REFILL_SITE, 1));
    return app;
}

test('there is no resume point while recording', async () => {
    const {MapView} = await renderRecordingScreen({job: {status: 'recording'}});

    expect(MapView.getPolygons('resume-point')).toHaveLength(0);
});

test('Pause marks where the paint ends, with its direction and distance', async () => {
    const {MapView} = await driveToRefill();

    expect(screen.getByText('328 ft W')).toBeVisible();
    expect(MapView.getPolygons('resume-point')).toHaveLength(1);
});

test.each([
    [false, '270deg'],
    [true, '180deg']
])(
    'with isHeadingUp %s, the arrow is turned by %s',
    async (isHeadingUp, rotate) => {
        await driveToRefill({preferences: {isHeadingUp}});

        expect(screen.getByTestId('resume-arrow')).toHaveStyle({
            transform: [{rotate}]
        });
    }
);

test('the return to the resume point is announced', async () => {
    const app = await driveToRefill();

    await app.deliverFixes(generateLeg(REFILL_SITE, PAINT_END, 2));

    expect(screen.getByText('You are here')).toBeVisible();
});

test('Resume removes the resume point', async () => {
    const app = await driveToRefill();

    await app.tapButton('Resume');

    expect(screen.queryByText('Resume point')).toBeNull();
});

describe('on Continue, the resume point', () => {
    const fixes = generateLeg(REFILL_SITE, PAINT_END, 1);

    async function continueAtRefillSite() {
        const app = await renderRecordingScreen({
            job: {status: 'finished'},
            params: {shouldStart: true}
        });
        await screen.findByRole('button', {name: 'Pause'});
        await app.deliverFixes(fixes.slice(0, 1));
        return app;
    }

    test('shows its distance and direction', async () => {
        await continueAtRefillSite();

        expect(screen.getByText('328 ft W')).toBeVisible();
    });

    test('disappears when the vehicle gets there', async () => {
        const app = await continueAtRefillSite();
        await screen.findByText('328 ft W');

        await app.deliverFixes(fixes.slice(1));

        expect(screen.queryByText('Resume point')).toBeNull();
    });
});

test('the resume point survives a restart', async () => {
    const app = await relaunchRecordingScreen(await driveToRefill());

    await app.deliverFixes(generateLeg(PAINT_END, REFILL_SITE, 2));

    expect(screen.getByText('328 ft W')).toBeVisible();
});
