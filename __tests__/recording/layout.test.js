import {act, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {generateStraightDrive} from '../../dev/drives';
import {createGuidanceLine} from '../../geometry/guidanceLine';
import {renderRecordingScreen} from '../support/recordingScreen';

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
    await app.tap('Set point A');
    const portraitLabels = ['button', 'status'].map(listLabels);

    await setWindowSize(844, 390);

    expect(['button', 'status'].map(listLabels)).toEqual(portraitLabels);
    expect(portraitLabels[0]).toContain('Set point B');
});

test('on a small phone, the map buttons give way to a question until it is answered', async () => {
    const app = await renderRecordingScreen({
        job: {
            status: 'recording',
            drives: [generateStraightDrive({lengthM: 500, speedMps: 14})]
        }
    });
    expect(listLabels('button')).not.toContain('Zoom in');

    await app.tap('Keep it');

    expect(listLabels('button')).toContain('Zoom in');
});

test('on a small phone, the map sheet switches to heading-up', async () => {
    const app = await renderRecordingScreen();
    await app.drive(generateStraightDrive({lengthM: 20, headingDeg: 90}));
    await app.tap('Map style');

    await app.user.press(
        await screen.findByRole('switch', {name: 'Heading up'})
    );

    expect(app.MapView.getCamera().headingDeg).toBeCloseTo(90);
});

test('on a small phone, the map sheet clears the A-B line', async () => {
    const fixes = generateStraightDrive({lengthM: 40});
    const app = await renderRecordingScreen({
        prepare: ({services}, {id}) =>
            services.jobs.setGuidanceLine(
                id,
                createGuidanceLine(fixes[0], fixes.at(-1))
            )
    });
    await app.tap('Map style');

    await app.tap('Clear the A-B line');
    await app.tap('Clear line');

    expect(
        (await app.services.jobs.getJob(app.job.id)).guidanceLine
    ).toBeNull();
});
