import {yieldToEventLoop} from '../../utils/runSteps';

const FIX_BATCH_SIZE = 250;
const REFILL_DURATION_MS = 12 * 60 * 1000;

const getDurationMs = fixes => fixes.at(-1).t - fixes[0].t;

/**
 * Delivers `fixes` as fast as the recorder accepts them. Their times are shifted
 * to start a second from now, and the clock follows them.
 */
export async function emitFixesFromNow({adapters, services}, fixes) {
    const {clock, geolocation} = adapters;
    const shiftMs = clock.getTime() + 1000 - fixes[0].t;

    for (let index = 0; index < fixes.length; index += FIX_BATCH_SIZE) {
        for (const fix of fixes.slice(index, index + FIX_BATCH_SIZE)) {
            clock.setTime(fix.t + shiftMs);
            geolocation.emitFix({...fix, t: fix.t + shiftMs});
        }
        await services.recorder.waitUntilIdle();
        await yieldToEventLoop();
    }
}

async function recordPasses(application, jobId, passes) {
    const {recorder} = application.services;
    const {clock} = application.adapters;

    for (const [index, fixes] of passes.entries()) {
        if (index > 0) {
            await recorder.pauseRecording();
            clock.setTime(clock.getTime() + REFILL_DURATION_MS);
        }
        await recorder.startRecording(jobId);
        await emitFixesFromNow(application, fixes);
    }
}

/**
 * Creates a job and records it through the app's services, on a clock that is
 * turned back so that the job ends `ageMs` ago. Resolves to the job.
 *
 * @param {object[][]} options.passes the fixes of each pass; none leaves a draft
 * @param {object} [options.field] the job's field
 * @param {'finished'|'paused'|'recording'} options.status the job's final status
 */
export async function recordJob(
    application,
    {details, field, passes, status = 'finished', ageMs = 0}
) {
    const {jobs, recorder} = application.services;
    const {clock} = application.adapters;
    const presentTime = clock.getTime();
    const durationMs = passes.reduce(
        (total, fixes, index) =>
            total + getDurationMs(fixes) + (index > 0 ? REFILL_DURATION_MS : 0),
        0
    );
    clock.setTime(presentTime - ageMs - durationMs);

    try {
        const {id} = await jobs.createJob(
            {
                ...details,
                weatherReadings: (details.weatherReadings ?? []).map(
                    reading => ({
                        observedAt: new Date(
                            clock.getTime() +
                                (reading.phase === 'end' ? durationMs : 0)
                        ).toISOString(),
                        utcOffsetMinutes: clock.getUtcOffsetMinutes(),
                        ...reading
                    })
                )
            },
            {field}
        );
        await recordPasses(application, id, passes);
        if (passes.length > 0 && status !== 'recording') {
            await (status === 'paused'
                ? recorder.pauseRecording()
                : recorder.finishJob(id));
        }
        return await jobs.getJob(id);
    } finally {
        clock.setTime(Math.max(presentTime, clock.getTime()));
    }
}
