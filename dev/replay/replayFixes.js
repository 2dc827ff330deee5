import {LIMITS} from '../../utils/limits';

const BATCH_SIZE = 500;

/** Splits `fixes` into batches, each with the same `sectionStates` throughout. */
function splitIntoBatches(fixes) {
    const batches = [];
    for (const {sectionStates, ...fix} of fixes) {
        const batch = batches.at(-1);
        if (
            batch &&
            batch.sectionStates === sectionStates &&
            batch.fixes.length < BATCH_SIZE
        ) {
            batch.fixes.push(fix);
        } else {
            batches.push({sectionStates, fixes: [fix]});
        }
    }
    return batches;
}

/** Records `fixes` as a new job, as fast as they are accepted, and finishes it. */
export async function replayFixes(
    services,
    fixes,
    details,
    {field, shouldRemoveRoad, onJobCreated} = {}
) {
    const {jobs, recorder, adapters} = services;
    adapters.clock.setTime(fixes[0].t);
    const job = await jobs.createJob(details, {field});
    const {id} = job;
    await onJobCreated?.(job);
    await recorder.startRecording(id);
    for (const batch of splitIntoBatches(fixes)) {
        if (recorder.getState().recordingJobId === null) {
            throw new Error(
                `The track has more than ${LIMITS.pointCount} points, the limit of a job`
            );
        }
        if (batch.sectionStates) {
            await recorder.setSections(id, batch.sectionStates);
        }
        await services.deliverFixes(batch.fixes);
    }
    adapters.clock.setTime(fixes[fixes.length - 1].t);
    await recorder.finishJob(id, {shouldRemoveRoad});
    return jobs.getJob(id);
}
