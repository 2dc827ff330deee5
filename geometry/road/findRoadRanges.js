import {clipRanges, subtractRanges} from '../../utils/indexRanges';
import {isFast} from './createSampler';

const MIN_FAST_DURATION_S = 30;
/** Noise lifts a few samples of work just below road speed above it. */
const MIN_FAST_SHARE = 0.4;
/** Speeds within this ratio belong to one steady drive. */
const STEADY_SPEED_RATIO = 1.15;
/** A larger change from one sample to the next is braking or accelerating. */
const MIN_RAMP_STEP_MPS = 0.5;
/** What is left between a road and an end of its pass, up to this length, is not work. */
const MAX_REMAINDER_M = 40;
/** Nor is a longer remainder whose speed keeps changing, as in a yard. */
const MAX_MANEUVER_M = 250;
const MIN_MANEUVER_STEP_MPS = 0.8;

/** The sum of the cumulative `member` over `ranges` of `samples`. */
export const sumSamples = (samples, ranges, member) =>
    ranges.reduce(
        (sum, {startIndex, endIndex}) =>
            sum +
            samples[endIndex - 1][member] -
            (samples[startIndex - 1]?.[member] ?? 0),
        0
    );

/** The mean speed of the samples at road speed; NaN if there are none. */
export const getFastSpeedMps = (samples, ranges) =>
    sumSamples(samples, ranges, 'fastDistanceM') /
    sumSamples(samples, ranges, 'fastDurationS');

export const isSteadySpeed = (speedMps, otherSpeedMps) =>
    Math.max(speedMps, otherSpeedMps) <=
    STEADY_SPEED_RATIO * Math.min(speedMps, otherSpeedMps);

/** Where a run passes slower work, it is a road only if it keeps the speed that it has elsewhere. */
function removeEdgeWork(samples, range, edgeRanges) {
    const roadSpeedMps = getFastSpeedMps(
        samples,
        subtractRanges([range], edgeRanges)
    );
    return subtractRanges(
        [range],
        clipRanges(edgeRanges, range).filter(
            edgeRange =>
                !isSteadySpeed(
                    getFastSpeedMps(samples, [edgeRange]),
                    roadSpeedMps
                )
        )
    );
}

function trimSlowEnds(samples, {startIndex, endIndex}) {
    while (startIndex < endIndex && !isFast(samples[startIndex])) {
        startIndex += 1;
    }
    while (startIndex < endIndex && !isFast(samples[endIndex - 1])) {
        endIndex -= 1;
    }
    return {startIndex, endIndex};
}

function isRoad(samples, range, edgeRanges) {
    const openRanges = subtractRanges([range], edgeRanges);
    return (
        sumSamples(samples, openRanges, 'fastDurationS') >=
            MIN_FAST_DURATION_S &&
        sumSamples(samples, [range], 'fastDistanceM') >=
            MIN_FAST_SHARE * sumSamples(samples, [range], 'distanceM')
    );
}

function isRemainder(samples, roadIndex, passEndIndex) {
    const firstIndex = Math.min(roadIndex, passEndIndex);
    const lastIndex = Math.max(roadIndex, passEndIndex);
    const lengthM =
        samples[lastIndex].distanceM - samples[firstIndex].distanceM;
    if (lengthM > MAX_MANEUVER_M || samples[passEndIndex].isBesidePaint) {
        return false;
    }
    const changeCount = samples
        .slice(firstIndex + 1, lastIndex + 1)
        .filter(
            ({index, speedMps}) =>
                Math.abs(speedMps - samples[index - 1].speedMps) >=
                MIN_MANEUVER_STEP_MPS
        ).length;
    return (
        lengthM <= MAX_REMAINDER_M || 2 * changeCount > lastIndex - firstIndex
    );
}

/** The last sample from `index` on, in `direction` 1 or -1, of the slowing down that leaves a road. */
function findRampEnd(samples, index, direction) {
    const isOnRamp = (sample, nextSample) =>
        nextSample &&
        !sample.isBesidePaint &&
        sample.speedMps - nextSample.speedMps >= MIN_RAMP_STEP_MPS;
    while (
        isOnRamp(samples[index + direction], samples[index + 2 * direction])
    ) {
        index += direction;
    }
    const passEndIndex = direction > 0 ? samples.length - 1 : 0;
    return isRemainder(samples, index, passEndIndex) ? passEndIndex : index;
}

/**
 * The ranges of samples in which a run is road travel.
 *
 * @param run.range from the run's first to its last sample at road speed
 * @param run.workRanges the samples beside paint that was driven as fast
 * @param run.edgeRanges the samples beside paint that was driven much slower
 */
export const findRoadRanges = ({samples, range, workRanges, edgeRanges}) =>
    subtractRanges([range], workRanges)
        .flatMap(part => removeEdgeWork(samples, part, edgeRanges))
        .map(part => trimSlowEnds(samples, part))
        .filter(part => isRoad(samples, part, edgeRanges))
        .map(({startIndex, endIndex}) => ({
            startIndex: findRampEnd(samples, startIndex, -1),
            endIndex: findRampEnd(samples, endIndex - 1, 1) + 1
        }));
