import {toDegrees} from '../ellipsoid';
import {
    createImplementTracker,
    hasOffset,
    toHeadingVector
} from '../implement/createImplementTracker';
import {getDotProduct} from '../polygons/vectors';
import {createCenterline} from './centerline';

const ENTRY_KEY = 'path';

const toHeadingDeg = ({x, y}) => (toDegrees(Math.atan2(x, y)) + 360) % 360;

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
    // The last that the tracker released. A trailer's are mostly released at once.
    let lastSample = state.lastSample ?? null;

    /** The samples that the tracker holds, as they would be if the segment ended here. */
    const listHeldSamples = () =>
        tracker.hasHeldSamples()
            ? createImplementTracker(
                  implement,
                  tracker.getState()
              ).flushSamples()
            : [];

    /** Returns the batches that `point` closes. */
    function addPoint(point) {
        const {lat, lon, accuracyM, headingDeg, sections} = point;
        const sample = {
            ...plane.toVertex(point),
            accuracyM: accuracyM ?? null,
            startsSegment: Boolean(point.startsSegment) || !lastPoint,
            sections: sections?.states.includes('0') ? sections : null
        };
        lastPoint = {lat, lon, headingDeg: headingDeg ?? null};
        store.scheduleWrite(ENTRY_KEY, () => ({
            tracker: tracker.getState(),
            centerline: centerline.getState(),
            lastPoint,
            lastSample
        }));
        const samples = tracker.addSample(sample, headingDeg);
        lastSample = samples.at(-1) ?? lastSample;
        return samples.flatMap(centerline.addSample);
    }

    /** The batches from the last closed one up to the last point, which later points may change. */
    function listOpenBatches() {
        const copy = createCenterline(centerlineOptions, centerline.getState());
        const batches = listHeldSamples().flatMap(copy.addSample);
        return [...batches, copy.getOpenBatch()].filter(Boolean);
    }

    /** `{lat, lon, headingDeg, machineHeadingDeg, isReversing}` at the last point, or null. */
    function getPose() {
        if (!lastPoint) {
            return null;
        }
        // The tracker knows the gear, but its heading trails the point's in a turn.
        const trackedHeading = tracker.getMachineHeading();
        const travelDeg = lastPoint.headingDeg ?? toHeadingDeg(trackedHeading);
        const isReversing =
            getDotProduct(toHeadingVector(travelDeg), trackedHeading) < 0;
        const machineHeadingDeg = (travelDeg + (isReversing ? 180 : 0)) % 360;
        const sample =
            hasOffset(implement) && (listHeldSamples().at(-1) ?? lastSample);
        const {lat, lon} = sample ? plane.toPosition(sample) : lastPoint;
        return {
            lat,
            lon,
            headingDeg: sample
                ? toHeadingDeg(sample.heading)
                : machineHeadingDeg,
            machineHeadingDeg,
            isReversing
        };
    }

    return {addPoint, listOpenBatches, getPose};
}
