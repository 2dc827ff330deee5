import {
    deleteDraftSamples,
    insertDraftSample,
    listDraftSamples
} from '../../database/guidance';
import {requireJob} from '../../database/jobs';
import {MIN_SPEED_MPS} from '../../geometry/filter/fix';
import {fitLine, MINIMUM_BASELINE_M} from '../../geometry/guidance/fitLine';
import {getDistanceM} from '../../geometry/measure';
import {ApplicationError} from '../../utils/ApplicationError';
import {createObservable} from '../../utils/createObservable';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {LIMITS} from '../../utils/limits';
import {hasDraftFailed} from '../../utils/lineKinds';
import {logError} from '../../utils/logError';
import {runSteps} from '../../utils/runSteps';

const SAMPLE_SPACING_M = 2;
// A straight bridge over a longer gap would not be the curve that was driven.
const MAXIMUM_CURVE_GAP_M = 40;

const toSample = ({lat, lon, accuracyM}) => ({lat, lon, accuracyM});

/**
 * The line that is being driven from A to B; at most one. Its samples are stored
 * as they arrive, so it persists after process death.
 *
 * The state's `draft` is null or `{jobId, kind, pointA, status}`, where `status`
 * is 'short', 'ready' or, for a curve that cannot be completed, 'curveHasGap' or 'curveTooLong'.
 */
export function createLineDraftService({
    database,
    location,
    guidanceLines,
    jobEvents
}) {
    const observable = createObservable({draft: null});
    const queue = createSerialQueue();
    let samples = [];
    let lengthM = 0;

    const getDraft = () => observable.getState().draft;

    function setStatus(status) {
        if (status !== getDraft().status) {
            observable.setState({draft: {...getDraft(), status}});
        }
    }

    function openDraft({jobId, kind}, pointA) {
        samples = [pointA];
        lengthM = 0;
        observable.setState({draft: {jobId, kind, pointA, status: 'short'}});
    }

    function closeDraft() {
        samples = [];
        observable.setState({draft: null});
    }

    function addSample(sample) {
        const stepM = getDistanceM(samples.at(-1), sample);
        const isCurve = getDraft().kind === 'curve';
        samples.push(sample);
        lengthM += stepM;
        if (isCurve && stepM > MAXIMUM_CURVE_GAP_M) {
            setStatus('curveHasGap');
        } else if (isCurve && lengthM > LIMITS.curveLengthM) {
            setStatus('curveTooLong');
        } else {
            setStatus(lengthM >= MINIMUM_BASELINE_M ? 'ready' : 'short');
        }
    }

    /** A parked receiver drifts, so it gives a sample only after a gap. */
    function isSampleDue(fix) {
        const minimumStepM =
            fix.speedMps >= MIN_SPEED_MPS
                ? SAMPLE_SPACING_M
                : MAXIMUM_CURVE_GAP_M;
        return (
            lengthM <= LIMITS.curveLengthM &&
            getDistanceM(samples.at(-1), fix) >= minimumStepM
        );
    }

    function handleLocationChange({fix, signal}) {
        const draft = getDraft();
        if (!draft || hasDraftFailed(draft) || signal !== 'good') {
            return;
        }
        if (draft.kind === 'straight') {
            const baselineM = getDistanceM(draft.pointA, fix);
            setStatus(baselineM >= MINIMUM_BASELINE_M ? 'ready' : 'short');
        } else if (isSampleDue(fix)) {
            addSample(toSample(fix));
            storeSample(draft.pointA, toSample(fix));
        }
    }

    /** A sample that is not stored stays in memory, so a full disk does not corrupt the line. */
    const storeSample = (pointA, sample) =>
        queue
            .enqueue(
                async () =>
                    getDraft()?.pointA === pointA &&
                    insertDraftSample(database, getDraft(), sample)
            )
            .catch(error => logError('A line sample was not stored', error));

    function requireSample() {
        const {fix, signal} = location.getState();
        if (signal !== 'good') {
            throw new ApplicationError('weakSignal', `signal is ${signal}`);
        }
        return toSample(fix);
    }

    /** Sets A at the current position, replacing any other draft. */
    async function startDraft(jobId, kind) {
        const pointA = requireSample();
        await queue.enqueue(async () => {
            await database.runTransaction(async connection => {
                await deleteDraftSamples(connection);
                await insertDraftSample(connection, {jobId, kind}, pointA);
            });
            openDraft({jobId, kind}, pointA);
        });
    }

    async function saveLine(pointB) {
        const draft = getDraft();
        if (!draft) {
            return null;
        }
        if (hasDraftFailed(draft)) {
            throw new ApplicationError(draft.status, 'The curve is incomplete');
        }
        const {jobId, kind} = draft;
        const drivenSamples = [...samples, pointB];
        const {implement} = await requireJob(database, jobId);
        const positions = await runSteps(
            fitLine(kind, drivenSamples, implement?.sideOffsetM)
        );
        const line = await guidanceLines.createLine(
            jobId,
            {kind, positions},
            {inTransaction: deleteDraftSamples}
        );
        closeDraft();
        return line;
    }

    async function initializeService() {
        const [first, ...others] = await listDraftSamples(database);
        if (first) {
            openDraft(first, toSample(first));
            others.map(toSample).forEach(addSample);
        }
    }

    // The database deletes the samples with their job.
    jobEvents.subscribe(({type, jobId}) => {
        if (type === 'deleted' && jobId === getDraft()?.jobId) {
            closeDraft();
        }
    });
    const unsubscribe = location.subscribe(handleLocationChange);

    return {
        getState: observable.getState,
        subscribe: observable.subscribe,
        initializeService,
        startDraft,
        /** Sets B, then saves and selects the line. After a refusal by `fitLine`, the draft goes on. */
        async finishDraft() {
            const pointB = requireSample();
            return queue.enqueue(() => saveLine(pointB));
        },
        cancelDraft: () =>
            queue.enqueue(async () => {
                await deleteDraftSamples(database);
                closeDraft();
            }),
        waitUntilIdle: queue.waitUntilIdle,
        dispose: unsubscribe
    };
}
