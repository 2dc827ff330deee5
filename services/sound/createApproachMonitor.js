import {findJob} from '../../database/jobs';
import {createApproachDetector} from '../../geometry/createApproachDetector';
import {createObservable} from '../../utils/createObservable';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {logError} from '../../utils/logError';
import {
    getSectionWidthsM,
    intersectStates,
    resolveStates
} from '../../utils/sections';
import {sumNumbers} from '../../utils/sumNumbers';

/** How far right of the boom's center the middle of the sections that are on lies. */
function getCenterOffsetM(widthsM, states) {
    const leftOffM = sumNumbers(widthsM.slice(0, states.indexOf('1')));
    const rightOffM = sumNumbers(widthsM.slice(states.lastIndexOf('1') + 1));
    return (leftOffM - rightOffM) / 2;
}

/**
 * Publishes `approach`: the ground, 'covered' or 'outside', that the implement of
 * the recording job is about to reach, or null.
 */
export function createApproachMonitor({
    database,
    recorder,
    location,
    coverage,
    jobEvents
}) {
    const {getState, setState, subscribe} = createObservable({approach: null});
    const queue = createSerialQueue();
    let jobId = null;
    let job = null;
    let detector = null;
    let lastBoom = null;

    async function readJob() {
        const storedJob = jobId && (await findJob(database, jobId));
        if (storedJob && storedJob.id === jobId) {
            if (storedJob.widthM !== job?.widthM) {
                detector = createApproachDetector({
                    widthM: storedJob.widthM,
                    getGround: position =>
                        coverage.classifyGround(jobId, position)
                });
            }
            job = storedJob;
        }
    }

    const refreshJob = () =>
        queue
            .enqueue(readJob)
            .catch(error => logError(`Job ${jobId} was not read`, error));

    function addBoom(boom, storedStates) {
        const states = resolveStates(job, storedStates);
        const approach = detector.addPosition({
            lat: boom.lat,
            lon: boom.lon,
            speedMps: location.getState().fix?.speedMps ?? 0,
            centerOffsetM: getCenterOffsetM(getSectionWidthsM(job), states)
        });
        const isApplying = intersectStates(
            states,
            resolveStates(job, boom.shutoffSections)
        ).includes('1');
        // No warning begins while every section is off. One that has begun lasts, so that it does not sound again.
        if (isApplying || approach === null) {
            setState({approach});
        }
    }

    recorder.subscribe(({recordingJobId, boom, sectionStatesByJobId}) => {
        if (recordingJobId !== jobId) {
            jobId = recordingJobId;
            job = null;
            setState({approach: null});
            refreshJob();
        } else if (job && boom && boom !== lastBoom) {
            lastBoom = boom;
            addBoom(boom, sectionStatesByJobId[jobId]);
        }
    });
    jobEvents.subscribe(event => event.jobId === jobId && refreshJob());

    return {getState, subscribe};
}
