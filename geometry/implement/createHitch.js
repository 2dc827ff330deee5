import {toUnits} from '../coverage/units';
import {
    getAngle,
    getDistance,
    getDotProduct,
    getLeftNormal,
    moveAlong,
    rotateVector,
    roundVertex,
    scaleVector
} from '../polygons/vectors';

/** A trailer keeps its angle across a pause or a gap in which the antenna moved less than this. */
const MAX_RESUME_DISTANCE = toUnits(5);

const INITIAL_STATE = {antenna: null, heading: null};

/**
 * Places the implement for each position of the antenna. A mounted one faces as the machine does. A
 * towed one is a one-link trailer hitched at the antenna. `getState()` can be passed back as `state`.
 */
export function createHitch(implement, state = INITIAL_STATE) {
    const rearOffset = toUnits(implement.rearOffsetM);
    const sideOffset = toUnits(implement.sideOffsetM);
    let {antenna, heading} = state;

    /**
     * The tractrix of a straight step. In reverse a free trailer would jackknife; the driver steers
     * it straight, so the same decay applies.
     */
    function getTrailerHeading(sample, machineHeading) {
        const distance = antenna ? getDistance(antenna, sample) : Infinity;
        const startsStraight =
            sample.startsSegment &&
            (distance > MAX_RESUME_DISTANCE ||
                getDotProduct(heading, machineHeading) <= 0);
        if (startsStraight) {
            return machineHeading;
        }
        const halfAngle = getAngle(machineHeading, heading) / 2;
        const decay = Math.exp(-distance / rearOffset);
        return rotateVector(
            machineHeading,
            2 * Math.atan(Math.tan(halfAngle) * decay)
        );
    }

    /** The implement's center and `heading` at the last sample. */
    function getPose() {
        const rear = moveAlong(antenna, heading, -rearOffset);
        const center = moveAlong(rear, getLeftNormal(heading), -sideOffset);
        return {x: Math.round(center.x), y: Math.round(center.y), heading};
    }

    /**
     * Returns `sample` at the implement's center, with its `heading` and, if it is mounted with a
     * rear offset, that offset as a vector, `mountOffset`.
     *
     * @param machineHeading at the sample
     * @param stepHeading the machine's along the step that ends at the sample
     */
    function locateSample(sample, {machineHeading, stepHeading}) {
        heading = implement.isTowed
            ? getTrailerHeading(sample, stepHeading)
            : machineHeading;
        antenna = {x: sample.x, y: sample.y};
        const mountOffset =
            implement.isTowed || rearOffset === 0
                ? undefined
                : roundVertex(scaleVector(heading, -rearOffset));
        return {...sample, ...getPose(), mountOffset};
    }

    return {locateSample, getPose, getState: () => ({antenna, heading})};
}
