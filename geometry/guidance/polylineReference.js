import {
    buildSegmentIndex,
    descendSegments,
    getSegmentDistance
} from '../polygons/segmentIndex';
import {
    addScaled,
    getCrossProduct,
    getDirection,
    getDotProduct,
    getLeftNormal,
    moveAlong,
    scaleVector,
    subtractVectors
} from '../polygons/vectors';
import {clipPath} from './clipPath';

// Parts that meet at a turn of more than 120 degrees are the legs of a hairpin.
const MINIMUM_BEND_COSINE = -0.5;
// How far a drawn parallel may be from the true one.
const TOLERANCE_M = 0.05;
const SEGMENTS_PER_STEP = 100;

const moveRight = (point, direction, distanceM) =>
    moveAlong(point, getLeftNormal(direction), -distanceM);

function locateOnSegment(segment, point) {
    const {start, end, direction, length, previous, next} = segment;
    const offset = subtractVectors(point, start);
    const alongM = getDotProduct(offset, direction);
    const isPastEnd = alongM > length;
    const isBesideSegment = alongM >= 0 && !isPastEnd;
    const neighbor = isPastEnd ? next : previous;
    const distanceM = getSegmentDistance(segment, point);
    if (isBesideSegment || !neighbor || distanceM < TOLERANCE_M) {
        return {
            segment,
            acrossM: getCrossProduct(offset, direction),
            tangent: direction,
            isBeyondEnd: !isBesideSegment && !neighbor
        };
    }
    // Outside a corner, the parallels are arcs around its vertex.
    const outward = getDirection(isPastEnd ? end : start, point);
    const bisector = addScaled(direction, neighbor.direction);
    const sign = getCrossProduct(outward, bisector) < 0 ? -1 : 1;
    return {
        segment,
        acrossM: sign * distanceM,
        tangent: scaleVector(getLeftNormal(outward), sign),
        isBeyondEnd: false
    };
}

const isSameBend = (a, b) =>
    a.acrossM * b.acrossM >= 0 &&
    getDotProduct(a.tangent, b.tangent) > MINIMUM_BEND_COSINE;

/** The vertices of the untrimmed parallel at the end of `segment`. */
function buildJoint({end, direction, length, next}, offsetM) {
    const nextDirection = next?.direction ?? direction;
    const turnRad = Math.atan2(
        getCrossProduct(direction, nextDirection),
        getDotProduct(direction, nextDirection)
    );
    const startRad = Math.atan2(direction.y, direction.x);
    const buildVertex = (ratio, distanceM = offsetM) => {
        const angleRad = startRad + ratio * turnRad;
        const tangent = {x: Math.cos(angleRad), y: Math.sin(angleRad)};
        return moveRight(end, tangent, distanceM);
    };
    const maximumStepRad = Math.sqrt((4 * TOLERANCE_M) / Math.abs(offsetM));
    const stepCount = Math.ceil(Math.abs(turnRad) / maximumStepRad);
    const isOutside = turnRad * offsetM > 0;
    const setbackM = Math.abs(offsetM * Math.tan(turnRad / 2));
    if (
        stepCount <= 1 ||
        (!isOutside && setbackM < Math.min(length, next.length))
    ) {
        return [buildVertex(0.5, offsetM / Math.cos(turnRad / 2))];
    }
    return isOutside
        ? Array.from({length: stepCount + 1}, (_, index) =>
              buildVertex(index / stepCount)
          )
        : [buildVertex(0), buildVertex(1)];
}

function* buildUntrimmedParallel(segments, offsetM) {
    const {start, direction, previous} = segments[0];
    const vertices = previous
        ? buildJoint(previous, offsetM).slice(-1)
        : [moveRight(start, direction, offsetM)];
    for (let index = 0; index < segments.length; index += 1) {
        vertices.push(...buildJoint(segments[index], offsetM));
        if (index % SEGMENTS_PER_STEP === 0) {
            yield;
        }
    }
    return vertices;
}

/** The runs of consecutive segments that come within `reachM` of `center`. */
function* listNearRuns(paths, center, reachM) {
    const runs = [];
    for (const segments of paths) {
        let wasNear = false;
        for (let index = 0; index < segments.length; index += 1) {
            const isNear =
                getSegmentDistance(segments[index], center) <= reachM;
            if (isNear && !wasNear) {
                runs.push([]);
            }
            if (isNear) {
                runs.at(-1).push(segments[index]);
            }
            wasNear = isNear;
            if (index % SEGMENTS_PER_STEP === 0) {
                yield;
            }
        }
    }
    return runs;
}

/** The segments around `segment` that do not turn back on it. */
function listLegSegments(segment) {
    const listLinked = link => {
        const segments = [];
        let current = segment[link];
        while (
            current &&
            getDotProduct(current.direction, segment.direction) > 0
        ) {
            segments.push(current);
            current = current[link];
        }
        return segments;
    };
    return [
        ...listLinked('previous').reverse(),
        segment,
        ...listLinked('next')
    ];
}

/**
 * Steps that return the Reference of `paths`, each a list of linked Segments. A
 * parallel is the set of points at one distance from them, so a bend has no loop.
 */
export function* buildPolylineReference(paths) {
    const findNearestSegment = yield* buildSegmentIndex(paths.flat());

    function locatePoint(point, {previous = null, marginM = 0} = {}) {
        const nearest = locateOnSegment(findNearestSegment(point), point);
        if (!previous) {
            return nearest;
        }
        const segment = descendSegments(previous.segment, point);
        const tracked = locateOnSegment(segment, point);
        const excessM =
            getSegmentDistance(segment, point) -
            getSegmentDistance(nearest.segment, point);
        const isRetained =
            !isSameBend(tracked, nearest) &&
            !tracked.isBeyondEnd &&
            excessM < marginM;
        return isRetained ? {...tracked, isRetained} : nearest;
    }

    function* buildParallel(offsetM, {circle, isVisible, location}) {
        const sourcePaths = location?.isRetained
            ? [listLegSegments(location.segment)]
            : paths;
        const findNearerSegment = location?.isRetained
            ? yield* buildSegmentIndex(sourcePaths[0])
            : findNearestSegment;
        const isKept = point =>
            isVisible(point) &&
            !findNearerSegment(point, Math.abs(offsetM) - TOLERANCE_M);
        const pieces = [];
        const reachM = circle.radiusM + Math.abs(offsetM);
        const runs = yield* listNearRuns(sourcePaths, circle.center, reachM);
        for (const segments of runs) {
            const vertices = yield* buildUntrimmedParallel(segments, offsetM);
            pieces.push(...(yield* clipPath(vertices, circle, isKept)));
        }
        return pieces;
    }

    return {locatePoint, buildParallel, maximumOffsetM: Infinity};
}
