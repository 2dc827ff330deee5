import {toRadians} from '../ellipsoid';
import {
    getDotProduct,
    getLeftNormal,
    moveAlong,
    toHeadingVector
} from '../polygons/vectors';
import {simplifyVertices} from '../simplify';
import {getFirstOffsetM, getSpacingM} from './firstPass';

// The active line changes only this far past the midpoint between two lines.
const LINE_HYSTERESIS_SPACINGS = 0.15;
// The part being driven is retained until another is nearer by this much. Laps
// give way sooner, since the other part is then the field's edge.
const CURVE_MARGIN_SPACINGS = 1;
const LAP_MARGIN_SPACINGS = 0.25;
// Beyond this angle to the lines, the distance to the nearest one is no guide.
const MINIMUM_ALIGNMENT = Math.cos(toRadians(45));
const MAXIMUM_ACCURACY_M = 5;
const MAXIMUM_ACCURACY_WIDTHS = 0.5;
// The map's initial scale follows the width, and so does the reach of the lines.
const DRAWING_RADIUS_WIDTHS = 25;
const MINIMUM_DRAWING_RADIUS_M = 300;
const DRAWING_TOLERANCE_M = 0.03;

// The offset at which each light comes on. Narrow implements scale them down.
const LIGHT_THRESHOLDS_M = [0.15, 0.5, 1, 2, 4];
const FULL_SCALE_WIDTH_M = 9;
export const LIGHTS_PER_SIDE = LIGHT_THRESHOLDS_M.length;

/**
 * @typedef {object} Steering
 * @property {number} lineIndex 0 on the first pass, positive to its right
 * @property {number} passNumber counts outward from 1
 * @property {number} errorM how far the implement is to the right of the active line, as the line runs
 * @property {number} distanceM
 * @property {'left'|'right'|null} side the way to steer, as the machine travels; null until the heading is known
 * @property {number} lightCount 0 on the line
 * @property {boolean} isAccurate
 * @property {'far'|'crossing'|'headingUnknown'|null} blankReason why the distance is invalid
 * @property {{x: number, y: number}} point the implement on the reference's plane
 * @property {import('./references').Location} location
 */

function countLights(distanceM, widthM) {
    const scale = Math.min(1, widthM / FULL_SCALE_WIDTH_M);
    return LIGHT_THRESHOLDS_M.filter(
        thresholdM => distanceM >= thresholdM * scale
    ).length;
}

const hasSufficientAccuracy = ({accuracyM}, widthM) =>
    accuracyM === null ||
    accuracyM <= Math.min(MAXIMUM_ACCURACY_M, widthM * MAXIMUM_ACCURACY_WIDTHS);

/**
 * Follows the implement of `job` along the parallels of `course`, moved `shiftM` to the right.
 * The rear offset is left out: an implement follows the machine's track, and
 * its swing in a correction would tell the driver to steer the wrong way.
 *
 * @param {import('./buildCourse').Course} options.course
 */
export function createGuidance({course, job, shiftM = 0}) {
    const {line, reference} = course;
    const {widthM} = job;
    const sideOffsetM = job.implement?.sideOffsetM ?? 0;
    const spacingM = getSpacingM(job);
    const firstOffsetM = getFirstOffsetM(line, widthM) + shiftM;
    const hasLaps = line.kind === 'boundary';
    const minimumIndex = hasLaps ? 0 : -Infinity;
    const maximumIndex =
        Math.ceil((reference.maximumOffsetM - firstOffsetM) / spacingM) - 1;
    const marginM =
        spacingM * (hasLaps ? LAP_MARGIN_SPACINGS : CURVE_MARGIN_SPACINGS);
    const drawingRadiusM = Math.max(
        MINIMUM_DRAWING_RADIUS_M,
        DRAWING_RADIUS_WIDTHS * widthM
    );
    let travelDirection = null;
    let latest = null;

    const getOffsetM = lineIndex => firstOffsetM + lineIndex * spacingM;
    const isAligned = ({tangent}) =>
        travelDirection === null ||
        Math.abs(getDotProduct(travelDirection, tangent)) >= MINIMUM_ALIGNMENT;

    function selectLineIndex(acrossM, previousIndex) {
        const exactIndex = (acrossM - firstOffsetM) / spacingM;
        if (
            previousIndex !== undefined &&
            Math.abs(exactIndex - previousIndex) <
                0.5 + LINE_HYSTERESIS_SPACINGS
        ) {
            return previousIndex;
        }
        const nearestIndex = Math.max(minimumIndex, Math.round(exactIndex));
        // Adding 0 turns -0 into 0.
        return Math.min(maximumIndex, nearestIndex) + 0;
    }

    function getBlankReason(fix, location, distanceM) {
        if (location.isBeyondEnd || course.isFar(fix)) {
            return 'far';
        }
        if (travelDirection === null && sideOffsetM !== 0) {
            return 'headingUnknown';
        }
        if (distanceM > Math.max(widthM, spacingM * 2)) {
            return 'far';
        }
        return isAligned(location) ? null : 'crossing';
    }

    function computeSteering(fix, isReversing, previous) {
        if (fix.headingDeg !== null) {
            travelDirection = toHeadingVector(fix.headingDeg);
        }
        const antenna = reference.plane.projectPosition(fix);
        const point = travelDirection
            ? moveAlong(
                  antenna,
                  getLeftNormal(travelDirection),
                  isReversing ? sideOffsetM : -sideOffsetM
              )
            : antenna;
        const isFollowing = previous && isAligned(previous.location);
        const location = reference.locatePoint(point, {
            previous: isFollowing ? previous.location : null,
            marginM
        });
        const lineIndex = selectLineIndex(
            location.acrossM,
            previous?.lineIndex
        );
        const errorM = location.acrossM - getOffsetM(lineIndex);
        const distanceM = Math.abs(errorM);
        const isRightOfLine =
            travelDirection &&
            errorM * getDotProduct(travelDirection, location.tangent) >= 0;

        return {
            lineIndex,
            passNumber: Math.abs(lineIndex) + 1,
            errorM,
            distanceM,
            side: travelDirection && (isRightOfLine ? 'left' : 'right'),
            lightCount: countLights(distanceM, widthM),
            isAccurate: hasSufficientAccuracy(fix, widthM),
            blankReason: getBlankReason(fix, location, distanceM),
            point,
            location
        };
    }

    /** @returns {Steering} the same object for the same `fix` */
    function getSteering(fix, {isReversing = false} = {}) {
        if (latest?.fix !== fix || latest.isReversing !== isReversing) {
            const steering = computeSteering(
                fix,
                isReversing,
                latest?.steering
            );
            latest = {fix, isReversing, steering};
        }
        return latest.steering;
    }

    /**
     * Steps that return the `[lon, lat]` pieces of the line `indexOffset` from the
     * active one of a Steering, within `drawingRadiusM` of the implement and in the field.
     */
    function* buildLine({lineIndex, point, location}, indexOffset) {
        const index = lineIndex + indexOffset;
        if (index < minimumIndex || index > maximumIndex) {
            return [];
        }
        const pieces = yield* reference.buildParallel(getOffsetM(index), {
            circle: {center: point, radiusM: drawingRadiusM},
            isVisible: course.isInField,
            location: indexOffset === 0 ? location : null
        });
        return pieces.map(piece =>
            simplifyVertices(piece, DRAWING_TOLERANCE_M).map(
                reference.plane.toPosition
            )
        );
    }

    /** The `shiftM` that puts the nearest line under the implement of a Steering. */
    function getShiftM({location}) {
        const exactIndex = (location.acrossM - firstOffsetM) / spacingM;
        return shiftM + (exactIndex - Math.round(exactIndex)) * spacingM;
    }

    return {line, drawingRadiusM, getSteering, buildLine, getShiftM};
}
