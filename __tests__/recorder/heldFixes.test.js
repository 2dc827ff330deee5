import {
    generateStrip,
    launchRecording,
    STRIP_FIX_COUNT
} from '../support/recordingServices';

test.each(['pauseRecording', 'finishJob'])(
    '%s stores the fixes that the filter still holds',
    async command => {
        const {jobs, recorder, deliverFixes, jobId} = await launchRecording();
        await deliverFixes(
            generateStrip().map((fix, index) => ({
                ...fix,
                accuracyM: index < STRIP_FIX_COUNT - 3 ? 0.5 : 5
            }))
        );

        await recorder[command](jobId);

        expect((await jobs.getJob(jobId)).pointCount).toBe(STRIP_FIX_COUNT);
    }
);

describe('dropped fixes', () => {
    async function launchDropping() {
        const services = await launchRecording();
        await services.deliverFixes(
            generateStrip(0, {lengthM: 1000, speedMps: 40}).map(fix => ({
                ...fix,
                speedMps: null
            }))
        );
        return services;
    }

    test('vibrate once', async () => {
        const {adapters} = await launchDropping();

        expect(adapters.vibration.count).toBe(1);
    });

    test('are reported until Pause', async () => {
        const {recorder} = await launchDropping();
        expect(recorder.getState().dropReason).toBe('jump');

        await recorder.pauseRecording();

        expect(recorder.getState().dropReason).toBeNull();
    });
});
