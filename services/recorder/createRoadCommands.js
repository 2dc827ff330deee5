import {requireJob, saveRoadOfferDismissal} from '../../database/jobs';
import {createSerialQueue} from '../../utils/createSerialQueue';

/**
 * The answers to a road offer. The latest removal is published as
 * `roadRemoval`, `{jobId, roads, areaM2}`, for as long as it offers Undo.
 */
export function createRoadCommands({
    database,
    jobs,
    passWriter,
    recorderState,
    roadMonitor,
    pauseJob
}) {
    const queue = createSerialQueue();

    const dismissRoadRemoval = () =>
        recorderState.setState({roadRemoval: null});

    /** Pauses a machine that is still on the road. One that is back at work goes on recording. */
    const removeRoad = (jobId, options) =>
        queue.enqueue(async () => {
            if (recorderState.getState().roadOfferByJobId[jobId]?.isOngoing) {
                await pauseJob(jobId);
            }
            await passWriter.flushJob(jobId);
            const roads = await roadMonitor.listRoads(jobId);
            if (roads.length === 0) {
                return;
            }
            const jobBefore = await requireJob(database, jobId);
            await jobs.removeRanges(jobId, roads, options);
            const jobAfter = await requireJob(database, jobId);
            // The totals of a job that is recording also grow meanwhile.
            const areaM2 =
                jobAfter.status === 'recording'
                    ? roads.reduce((sum, road) => sum + road.areaM2, 0)
                    : jobBefore.areaM2 - jobAfter.areaM2;
            recorderState.setState({roadRemoval: {jobId, roads, areaM2}});
        });

    const undoRoadRemoval = options =>
        queue.enqueue(async () => {
            const {roadRemoval} = recorderState.getState();
            if (roadRemoval) {
                await jobs.restoreRanges(
                    roadRemoval.jobId,
                    roadRemoval.roads,
                    options
                );
                dismissRoadRemoval();
            }
        });

    /** Silences the offer for the job until Finish. */
    async function dismissRoadOffer(jobId) {
        await saveRoadOfferDismissal(database, jobId);
        roadMonitor.refreshOffer(jobId);
        await roadMonitor.waitUntilIdle();
    }

    return {removeRoad, undoRoadRemoval, dismissRoadRemoval, dismissRoadOffer};
}
