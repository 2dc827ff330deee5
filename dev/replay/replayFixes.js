import {LIMITS} from '../../utils/limits';

const BATCH_SIZE = 500;

/** Records `fixes` as a new job, as fast as they are accepted, and finishes it. */
export async function replayFixes(
    services,
    fixes,
    details,
    {field, shouldRemoveRoad} = {}
) {
    const {jobs, recorder, adapters} = services;
    adapters.clock.setTime(fixes[0].t);
    const {id} = await jobs.createJob(details, {field});
    await recorder.start(id);
    for (let start = 0; start < fixes.length; start += BATCH_SIZE) {
        if (recorder.getState().recordingJobId === null) {
            throw new Error(
                `The track has more than ${LIMITS.pointCount} points, the limit of a job`
            );
        }
        await services.drive(fixes.slice(start, start + BATCH_SIZE));
    }
    adapters.clock.setTime(fixes[fixes.length - 1].t);
    await recorder.finish(id, {shouldRemoveRoad});
    return jobs.getJob(id);
}
