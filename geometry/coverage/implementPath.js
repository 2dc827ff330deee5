import {
    createImplementTracker,
    hasOffset
} from '../implement/createImplementTracker';
import {
    getDotProduct,
    toHeadingDeg,
    toHeadingVector
} from '../polygons/vectors';
import {createCenterline} from './centerline';

const ENTRY_KEY = 'path';

/** The path of the implement's center along a job's points, in batches. */
export function createImplementPath({
    store,
    plane,
    implement,
    ...centerlineOptions
}) {
    const state = store.readRestored(ENTRY_KEY) ?? {};
    const tracker = createImplementTracker(implement, state.tracker);
    const centerline = createCenterline(centerlineOptions, state.centerline);
    let lastPoint = state.lastPoint ?? null;
    let preview = null;

    /** A copy of the tracker whose segment ends at the last point, and the samples that it still held. */
    function getPreview() {
        if (!preview) {
            const copy = createImplementTracker(implement, tracker.getState());
            preview = {tracker: copy, samples: copy.flushSamples()};
        }
        return preview;
    }

    /** Returns the batches that `point` closes. */
    function addPoint(point) {
        const {lat, lon, accuracyM, headingDeg, sections} = point;
        const sample = {
            ...plane.toVertex(point),
            accuracyM: accuracyM ?? null,
            startsSegment: Boolean(point.startsSegment) || !lastPoint,
            sections: sections?.states.includes('0') ? sections : null
        };
        preview = null;
        lastPoint = {lat, lon, headingDeg: headingDeg ?? null};
        store.scheduleWrite(ENTRY_KEY, () => ({
            tracker: tracker.getState(),
            centerline: centerline.getState(),
            lastPoint
        }));
        return tracker
            .addSample(sample, headingDeg)
            .flatMap(centerline.addSample);
    }

    /** The batches from the last closed one up to the last point, which later points may change. */
    function listOpenBatches() {
        const copy = createCenterline(centerlineOptions, centerline.getState());
        const batches = getPreview().samples.flatMap(copy.addSample);
        return [...batches, copy.getOpenBatch()].filter(Boolean);
    }

    /** `{lat, lon, headingDeg, machineHeadingDeg, isReversing}` at the last point, or null. */
    function getPose() {
        if (!lastPoint) {
            return null;
        }
        // The tracker has the gear, but its heading lags the point's in a turn.
        const trackedHeading = tracker.getMachineHeading();
        const travelDeg = lastPoint.headingDeg ?? toHeadingDeg(trackedHeading);
        const isReversing =
            getDotProduct(toHeadingVector(travelDeg), trackedHeading) < 0;
        const machineHeadingDeg = (travelDeg + (isReversing ? 180 : 0)) % 360;
        const pose =
            hasOffset(implement) && getPreview().tracker.getImplementPose();
        const {lat, lon} = pose ? plane.toPosition(pose) : lastPoint;
        return {
            lat,
            lon,
            headingDeg: pose ? toHeadingDeg(pose.heading) : machineHeadingDeg,
            machineHeadingDeg,
            isReversing
        };
    }

    return {addPoint, listOpenBatches, getPose};
}
