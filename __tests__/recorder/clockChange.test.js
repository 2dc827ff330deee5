import {
    expectArea,
    generateStrip,
    launchRecording,
    STRIP_AREA_M2,
    STRIP_DURATION_S
} from '../support/recordingServices';

const HOUR_MS = 3600000;

async function recordAcrossClockChange(shiftMs) {
    const {jobs, recorder, adapters, deliverFixes, jobId} =
        await launchRecording();
    for (const [index, fix] of generateStrip().entries()) {
        const t = fix.t + (index > 25 ? shiftMs : 0);
        adapters.clock.setTime(t);
        await deliverFixes([{...fix, t}]);
    }
    await recorder.finishJob(jobId);
    return jobs.readJobSnapshot(jobId);
}

describe.each([HOUR_MS, -HOUR_MS])(
    'a clock change of %i ms in a pass',
    shiftMs => {
        test('adds nothing to the duration', async () => {
            const {job} = await recordAcrossClockChange(shiftMs);

            expect(job.durationS).toBe(STRIP_DURATION_S - 1);
        });

        test('costs the paint of one step', async () => {
            const {job} = await recordAcrossClockChange(shiftMs);

            expectArea(job.areaM2, STRIP_AREA_M2 * 0.98);
        });

        test('leaves the pass ending after it starts', async () => {
            const [pass] = (await recordAcrossClockChange(shiftMs)).passes;

            expect(
                Date.parse(pass.endedAt) - Date.parse(pass.startedAt)
            ).toBeGreaterThanOrEqual(pass.durationS * 1000);
        });
    }
);

test.each([
    ['1,024 weeks old', -1024 * 7 * 24 * HOUR_MS],
    ['a year ahead', 365 * 24 * HOUR_MS]
])(
    'a receiver whose date is %s records on the date of the device',
    async (_, shiftMs) => {
        const {jobs, recorder, adapters, deliverFixes, jobId} =
            await launchRecording();
        const fixes = generateStrip();
        adapters.clock.setTime(fixes[0].t);

        await deliverFixes(fixes.map(fix => ({...fix, t: fix.t + shiftMs})));
        await recorder.finishJob(jobId);

        const {passes} = await jobs.readJobSnapshot(jobId);
        expect(passes[0].points.map(({t}) => t)).toEqual(fixes.map(({t}) => t));
    }
);
