import {coverDrives} from '../support/coverDrive';
import {
    countRows,
    generateStrip,
    launchRecording,
    STRIP_FIX_COUNT,
    WIDTH_M
} from '../support/recordingServices';

const SLOW_STEP_MS = 30;

/** Stops the timers, as a locked screen can, and makes each step exceed a time slice. */
function launchWithSlowGeometry() {
    jest.useFakeTimers({doNotFake: ['performance', 'setImmediate']});
    let timeMs = 0;
    jest.spyOn(performance, 'now').mockImplementation(
        () => (timeMs += SLOW_STEP_MS)
    );
    return launchRecording();
}

async function emitEachFix({adapters}, fixes) {
    for (const fix of fixes) {
        adapters.geolocation.emitFix(fix);
        await new Promise(setImmediate);
    }
}

test('points are committed while timers are stopped', async () => {
    const services = await launchWithSlowGeometry();
    services.coverage.subscribeToPaint(() =>
        services.coverage.getPaint(services.jobId)
    );

    await emitEachFix(services, generateStrip());

    expect(await countRows(services, 'points')).toBe(STRIP_FIX_COUNT);
});

describe('paint that takes several time slices', () => {
    async function launchPainting() {
        const services = await launchWithSlowGeometry();
        const {coverage, jobId} = services;
        const fixes = generateStrip();
        await emitEachFix(services, fixes.slice(0, 10));
        const paints = [coverage.getPaint(jobId)];
        coverage.subscribeToPaint(() => paints.push(coverage.getPaint(jobId)));
        await emitEachFix(services, fixes.slice(10));
        return {...services, fixes, paints};
    }

    test('leaves the previous paint in place meanwhile', async () => {
        const {coverage, jobId, paints} = await launchPainting();

        expect(coverage.getPaint(jobId)).toBe(paints[0]);
    });

    test('reaches the last point in the end', async () => {
        const {fixes, paints} = await launchPainting();

        await jest.advanceTimersByTimeAsync(1000);

        expect(paints[paints.length - 1]).toEqual(
            coverDrives(WIDTH_M, fixes).getPaint()
        );
    });
});
