import {clampNumber} from '../utils/clampNumber';
import {wrapDegrees} from './ellipsoid';
import {getDistanceM} from './measure';
import {
    subtractVectors,
    toHeadingDeg,
    toHeadingVector
} from './polygons/vectors';
import {createProjection} from './projection';

const WARNING_TIME_S = 6;
const MIN_WARNING_DISTANCE_M = 12;
const MAX_WARNING_DISTANCE_M = 60;
/** The ground is probed once in this much travel. */
const STEP_M = 2;
/** A longer step is a gap in the fixes. */
const MAX_STEP_M = 50;
/** The direction of travel is that of a chord of this length; two such chords measure a turn. */
const CHORD_M = 10;
/** Between these two angles of the chords, GPS noise cannot be distinguished from a bend, and nothing is decided. */
const MAX_STRAIGHT_ANGLE_DEG = 12;
const MIN_TURN_ANGLE_DEG = 30;
/**
 * The sideways offsets of the probes ahead, as shares of their distance. Beside
 * a pass or an edge, also one that bends, the outermost on the open side stays clear.
 */
const SIDE_PROBE_SPREADS = [-0.4, 0.4, -0.2, 0.2];
/** Travel toward open ground before a warning can follow. */
const ARMING_DISTANCE_M = 6;
/** Travel beside the edge, in widths, from which a pass is a lap and no slanted approach. */
const LAP_LENGTH_WIDTHS = 3;
/**
 * How many widths from the edge a lap can be for each kind of warning to be
 * silent: the first lap meets the edge at each corner, and the second meets the first.
 */
const LAP_WIDTHS_BY_APPROACH = {outside: 1, covered: 2};

const getDirectionDeg = (from, to) => toHeadingDeg(subtractVectors(to, from));

/**
 * Finds covered ground or the field's edge across the implement's path, once an
 * approach, with at most nine probes a step. It is silent beside a pass or the
 * edge, on a headland lap and in a turn.
 *
 * @param {Function} options.getGround `(position)` gives 'open', 'covered' or 'outside'
 */
export function createApproachDetector({widthM, getGround}) {
    // The last two chords, newest first: `{lat, lon, travelM}`.
    let trail = [];
    let openTravelM = 0;
    let approach = null;
    // A job that starts beside the edge starts on a lap.
    const lapTravelM = {outside: Infinity, covered: Infinity};

    function extendTrail({lat, lon}, stepM) {
        const travelM = (trail[0]?.travelM ?? 0) + stepM;
        trail.unshift({lat, lon, travelM});
        const endIndex = trail.findIndex(
            entry => travelM - entry.travelM >= 2 * CHORD_M
        );
        if (endIndex !== -1) {
            trail.length = endIndex + 1;
        }
    }

    /** `{turnDeg, getPosition(aheadM, rightM)}` along the direction of travel, or null until that is known. */
    function findTravelFrame() {
        const [current] = trail;
        const middle = trail.find(
            entry => current.travelM - entry.travelM >= CHORD_M
        );
        if (!middle || middle === trail.at(-1)) {
            return null;
        }
        const {projectPosition, unprojectPoint} = createProjection(current);
        const middleVertex = projectPosition(middle);
        const directionDeg = getDirectionDeg(middleVertex, {x: 0, y: 0});
        const earlierDeg = getDirectionDeg(
            projectPosition(trail.at(-1)),
            middleVertex
        );
        const {x: sine, y: cosine} = toHeadingVector(directionDeg);
        return {
            turnDeg: Math.abs(wrapDegrees(directionDeg - earlierDeg)),
            getPosition: (aheadM, rightM) =>
                unprojectPoint({
                    x: aheadM * sine + rightM * cosine,
                    y: aheadM * cosine - rightM * sine
                })
        };
    }

    function updateLapTravel({turnDeg, getPosition}, stepM) {
        if (turnDeg > MAX_STRAIGHT_ANGLE_DEG) {
            return;
        }
        for (const [name, widthCount] of Object.entries(
            LAP_WIDTHS_BY_APPROACH
        )) {
            const isBesideEdge = [-1, 1].some(
                side =>
                    getGround(getPosition(0, side * widthCount * widthM)) ===
                    'outside'
            );
            lapTravelM[name] = isBesideEdge ? lapTravelM[name] + stepM : 0;
        }
    }

    function probeAhead({turnDeg, getPosition}, implement, stepM) {
        const {speedMps, centerOffsetM = 0} = implement;
        const aheadM = clampNumber(
            WARNING_TIME_S * speedMps,
            MIN_WARNING_DISTANCE_M,
            MAX_WARNING_DISTANCE_M
        );
        const probeGround = spread =>
            getGround(getPosition(aheadM, centerOffsetM + spread * aheadM));
        const ground = probeGround(0);
        if (ground === 'open') {
            openTravelM += stepM;
            approach = null;
        } else if (turnDeg >= MIN_TURN_ANGLE_DEG) {
            openTravelM = 0;
            approach = null;
        } else if (
            openTravelM < ARMING_DISTANCE_M ||
            lapTravelM[ground] >= LAP_LENGTH_WIDTHS * widthM
        ) {
            openTravelM = 0;
        } else if (
            turnDeg <= MAX_STRAIGHT_ANGLE_DEG &&
            SIDE_PROBE_SPREADS.every(spread => probeGround(spread) !== 'open')
        ) {
            openTravelM = 0;
            approach = ground;
        }
    }

    /**
     * @param implement its `lat`, `lon` and `speedMps`, and `centerOffsetM`, by
     *     which the middle of its working part lies to the right
     * @returns {'covered'|'outside'|null} what is coming up, until the machine turns or has crossed it
     */
    function addPosition(implement) {
        const stepM = trail[0] ? getDistanceM(trail[0], implement) : Infinity;
        if (stepM < STEP_M) {
            return approach;
        }
        if (stepM > MAX_STEP_M) {
            trail = [];
        }
        extendTrail(implement, trail[0] ? stepM : 0);
        const frame = findTravelFrame();
        if (frame) {
            updateLapTravel(frame, stepM);
            probeAhead(frame, implement, stepM);
        } else {
            openTravelM = 0;
            approach = null;
        }
        return approach;
    }

    return {addPosition};
}
