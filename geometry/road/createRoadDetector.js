import {addRanges, subtractRanges} from '../../utils/indexRanges';
import {createProjection} from '../projection';
import {createBoomMeter} from './createBoomMeter';
import {createSampleGrid} from './createSampleGrid';
import {createSampler, isFast, ROAD_SPEED_MPS} from './createSampler';
import {
    findRoadRanges,
    getFastSpeedMps,
    isSteadySpeed,
    sumSamples
} from './findRoadRanges';

/** Tracks closer than this, or than 0.6 widths, are the two lanes of one road. */
const MIN_PASS_SPACING_M = 8;
const MIN_PASS_SPACING_WIDTHS = 0.6;
/** A pattern that skips every other pass has this spacing at most. */
const MAX_PASS_SPACING_WIDTHS = 2.3;
/** Fewer consecutive samples beside paint are a junction or GPS drift. */
const MIN_BESIDE_SAMPLE_COUNT = 6;
/** Closes the holes between the samples that are marked as beside paint. */
const MARK_RADIUS_SAMPLE_COUNT = 1;
/** A run this much faster than the paint beside it may be a road along the field's edge. */
const EDGE_SPEED_RATIO = 1.3;
/** Below this share of a run's speed, the machine may be working. */
const WORK_SPEED_SHARE = 0.65;
const WORK_SPEED_WINDOW_SAMPLE_COUNT = 3;
/** A run ends after this distance held at working speed, or that distance below road speed. */
const MAX_WORK_SPEED_DISTANCE_M = 250;
const MAX_SLOW_DISTANCE_M = 1500;
/** An edit by hand may leave this much of a road, which is too short for an offer. */
const MIN_OFFERED_DISTANCE_M = 100;

/** The index of the first of `samples` that ends at or after `pointIndex`. */
function findSampleIndex(samples, pointIndex) {
    let [low, high] = [0, samples.length - 1];
    while (low < high) {
        const middle = Math.floor((low + high) / 2);
        if (samples[middle].pointIndex < pointIndex) {
            low = middle + 1;
        } else {
            high = middle;
        }
    }
    return low;
}

/** The points to remove for a range of samples. The points that join it to work stay. */
function convertToPointRange({samples, sampler}, {startIndex, endIndex}) {
    return {
        startIndex: startIndex > 1 ? samples[startIndex - 1].pointIndex + 1 : 0,
        endIndex:
            endIndex < samples.length
                ? samples[endIndex - 1].pointIndex
                : sampler.getPointCount()
    };
}

const convertToSampleRange = (samples, {startIndex, endIndex}) => ({
    startIndex: findSampleIndex(samples, startIndex),
    endIndex: findSampleIndex(samples, endIndex) + 1
});

/**
 * Finds the road travel among the points of a job, which it takes in stored
 * order. The cost of a point does not depend on how many came before.
 *
 * A run lasts from one sample at road speed to another, through corners and
 * other slow spots. It is road travel except where it lies beside other paint
 * of the job, whether that was driven before it or after.
 */
export function createRoadDetector({boundary = null, ...job}) {
    const {widthM} = job;
    const measureBoom = createBoomMeter(job, boundary);
    const minSpacingM = Math.max(
        MIN_PASS_SPACING_M,
        MIN_PASS_SPACING_WIDTHS * widthM
    );
    const grid = createSampleGrid(
        Math.max(2 * MIN_PASS_SPACING_M, MAX_PASS_SPACING_WIDTHS * widthM)
    );
    let projection = null;
    let pass = null;
    let openRun = null;
    let closedRuns = [];
    // The latest consecutive samples beside paint, each with its neighbors.
    let besideMatches = [];

    function closeRun() {
        if (openRun) {
            // Later points only ever turn road into work.
            closedRuns = [...closedRuns, openRun].filter(
                run => findRoadRanges(run).length > 0
            );
            openRun = null;
        }
    }

    function measureSlowRange(sample) {
        const {samples, range} = openRun;
        const workSpeedMps = Math.min(
            ROAD_SPEED_MPS,
            WORK_SPEED_SHARE * getFastSpeedMps(samples, [range])
        );
        const isAtWorkSpeed = samples
            .slice(-WORK_SPEED_WINDOW_SAMPLE_COUNT)
            .some(({speedMps}) => speedMps < workSpeedMps);
        openRun.workSpeedDistanceM = isAtWorkSpeed
            ? openRun.workSpeedDistanceM + sample.lengthM
            : 0;
        if (
            openRun.workSpeedDistanceM > MAX_WORK_SPEED_DISTANCE_M ||
            sample.distanceM - samples[range.endIndex - 1].distanceM >
                MAX_SLOW_DISTANCE_M
        ) {
            closeRun();
        }
    }

    function extendRun(sample) {
        const endIndex = sample.index + 1;
        if (isFast(sample)) {
            openRun ??= {
                pass,
                samples: pass.samples,
                range: {startIndex: sample.index},
                workRanges: [],
                edgeRanges: []
            };
            openRun.range.endIndex = endIndex;
            openRun.workSpeedDistanceM = 0;
        } else if (openRun) {
            measureSlowRange(sample);
        }
        sample.run = openRun;
    }

    function markBesidePaint(sample, neighbor) {
        const {run, index} = sample;
        const isEdge =
            isFast(sample) &&
            sample.speedMps > EDGE_SPEED_RATIO * neighbor.speedMps;
        sample.isBesidePaint = true;
        if (run && !sample.isWork) {
            const member = isEdge ? 'edgeRanges' : 'workRanges';
            run[member] = addRanges(run[member], [
                {
                    startIndex: index - MARK_RADIUS_SAMPLE_COUNT,
                    endIndex: index + MARK_RADIUS_SAMPLE_COUNT + 1
                }
            ]);
        }
        sample.isWork ||= !isEdge;
    }

    function matchNeighbors(sample, neighbors) {
        besideMatches =
            neighbors.length === 0
                ? []
                : [
                      ...besideMatches.slice(1 - MIN_BESIDE_SAMPLE_COUNT),
                      {sample, neighbors}
                  ];
        if (besideMatches.length < MIN_BESIDE_SAMPLE_COUNT) {
            return;
        }
        for (const match of besideMatches.filter(({isMarked}) => !isMarked)) {
            match.isMarked = true;
            for (const neighbor of match.neighbors) {
                markBesidePaint(match.sample, neighbor);
                markBesidePaint(neighbor, match.sample);
            }
        }
    }

    function addSample(sample, sections) {
        const parallelSamples = grid.findParallelSamples(sample);
        // On the way back along a road, only the strip beside the way out is new.
        const newWidthM = Math.min(
            widthM,
            ...parallelSamples.map(match => match.lateralDistanceM)
        );
        const {areaM2 = 0, outsideM2 = 0} = pass.samples.at(-1) ?? {};
        const newAreaM2 = newWidthM * sample.lengthM;
        const {insideShare, outsideShare} = measureBoom(
            sample,
            sections,
            projection
        );
        sample.areaM2 = areaM2 + insideShare * newAreaM2;
        sample.outsideM2 = outsideM2 + outsideShare * newAreaM2;
        pass.samples.push(sample);
        grid.addSample(sample);
        extendRun(sample);
        if (sample.lengthM > 0) {
            matchNeighbors(
                sample,
                parallelSamples
                    .filter(match => match.lateralDistanceM >= minSpacingM)
                    .map(match => match.neighbor)
            );
        }
        if (sample.isWork) {
            closeRun();
        }
    }

    /** Whether the machine is on a field's second pass, and `range` is the rest of the first. */
    function isAheadOfMachine(run, range) {
        const match = besideMatches[besideMatches.length - 1];
        const speedMps = getFastSpeedMps(run.samples, [range]);
        return match?.neighbors.some(
            neighbor =>
                neighbor.run === run &&
                neighbor.index >= range.startIndex - MIN_BESIDE_SAMPLE_COUNT &&
                neighbor.index < range.endIndex + MIN_BESIDE_SAMPLE_COUNT &&
                isSteadySpeed(speedMps, match.sample.speedMps)
        );
    }

    const listRoadsOfRun = (run, removedRanges) =>
        subtractRanges(
            findRoadRanges(run)
                .filter(range => !isAheadOfMachine(run, range))
                .map(range => convertToPointRange(run.pass, range)),
            removedRanges
        ).map(range => {
            const ranges = [convertToSampleRange(run.samples, range)];
            return {
                passId: run.pass.id,
                range,
                distanceM: sumSamples(run.samples, ranges, 'distanceM'),
                areaM2: sumSamples(run.samples, ranges, 'areaM2'),
                outsideM2: sumSamples(run.samples, ranges, 'outsideM2')
            };
        });

    return {
        addPoint(passId, point) {
            projection ??= createProjection(point);
            if (passId !== pass?.id) {
                closeRun();
                besideMatches = [];
                const sampler = createSampler(projection.projectPosition);
                pass = {id: passId, sampler, samples: []};
            }
            const sample = pass.sampler.addPoint(point);
            if (sample) {
                addSample(sample, point.sections);
            }
        },

        /**
         * The road travel that still counts in `passes`. The areas are estimates:
         * `areaM2` within the boundary, if there is one, and `outsideM2` beyond it.
         *
         * @returns {{passId: string, range: object, distanceM: number, areaM2: number, outsideM2: number}[]}
         */
        listRoads: passes =>
            [...closedRuns, ...(openRun ? [openRun] : [])]
                .flatMap(run => {
                    const {isExcluded, removedRanges} = passes.find(
                        ({id}) => id === run.pass.id
                    );
                    return isExcluded ? [] : listRoadsOfRun(run, removedRanges);
                })
                .filter(road => road.distanceM >= MIN_OFFERED_DISTANCE_M)
    };
}
