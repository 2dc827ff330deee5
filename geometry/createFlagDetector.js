import {toRadians} from './ellipsoid';
import {MIN_SPEED_MPS} from './filter/fix';
import {createProjection} from './projection';

const WARNING_TIME_S = 12;
const MIN_WARNING_DISTANCE_M = 30;
const MAX_WARNING_DISTANCE_M = 120;
/** Beyond each end of the boom, for the GPS error of the flag and of the machine. */
const SIDE_MARGIN_M = 3;
/** A warning lasts through a swerve of this much more. */
const SIDE_HYSTERESIS_M = 5;
/** A flag first seen this near was dropped here. */
const DROP_RADIUS_M = 10;
/** An approach ends once the flag is behind and this far away, or far in any direction. */
const PASSED_DISTANCE_M = 30;
const FAR_DISTANCE_M = 2 * MAX_WARNING_DISTANCE_M;
/** Within this, a flag is in the path of the machine and not only of its boom. */
const CENTER_HALF_WIDTH_M = 3;

const getWarningDistanceM = speedMps =>
    Math.min(
        Math.max(WARNING_TIME_S * speedMps, MIN_WARNING_DISTANCE_M),
        MAX_WARNING_DISTANCE_M
    );

function getSide(rightM) {
    if (Math.abs(rightM) <= CENTER_HALF_WIDTH_M) {
        return 'center';
    }
    return rightM > 0 ? 'right' : 'left';
}

/** The boom's center, and the box that holds the boom and the antenna, along the direction of travel. */
function measureMachine({widthM, implement, isReversing}) {
    const sign = isReversing ? -1 : 1;
    const boomAheadM = -sign * (implement?.rearOffsetM ?? 0);
    const boomRightM = sign * (implement?.sideOffsetM ?? 0);
    return {
        boomAheadM,
        frontM: Math.max(0, boomAheadM),
        rearM: Math.min(0, boomAheadM),
        leftM: Math.min(0, boomRightM - widthM / 2),
        rightM: Math.max(0, boomRightM + widthM / 2)
    };
}

/**
 * The phase of a flag is 'armed' (it may warn), 'warning', or 'disarmed' until
 * its approach ends.
 */
function getNextPhase(phase, {aheadM, rightM}, {speedMps, ...machine}) {
    const distanceM = Math.hypot(aheadM, rightM);
    const pastBoomM = Math.max(machine.leftM - rightM, rightM - machine.rightM);
    const isAheadWithin = marginM =>
        aheadM > machine.rearM && pastBoomM <= marginM;

    if (distanceM > FAR_DISTANCE_M) {
        return 'armed';
    }
    if (phase === 'warning') {
        return isAheadWithin(SIDE_MARGIN_M + SIDE_HYSTERESIS_M)
            ? 'warning'
            : 'disarmed';
    }
    if (phase === 'disarmed') {
        return aheadM < 0 && distanceM > PASSED_DISTANCE_M
            ? 'armed'
            : 'disarmed';
    }
    if (phase === undefined && distanceM <= DROP_RADIUS_M) {
        return 'disarmed';
    }
    return isAheadWithin(SIDE_MARGIN_M) &&
        speedMps >= MIN_SPEED_MPS &&
        aheadM - machine.frontM <= getWarningDistanceM(speedMps)
        ? 'warning'
        : 'armed';
}

/**
 * Finds the flags that the boom is heading for, once an approach. It keeps one
 * phase for each flag and nothing of the drive.
 */
export function createFlagDetector() {
    const phaseByFlagId = new Map();

    return {
        /**
         * @param fix with a known `headingDeg`
         * @param scene `flags`, the job's `widthM` and `implement`, and `isReversing`
         * @returns {{flag, distanceM, side, isNew}[]} the warnings, nearest first
         */
        addFix(fix, {flags, ...scene}) {
            const {projectPosition} = createProjection(fix);
            const sine = Math.sin(toRadians(fix.headingDeg));
            const cosine = Math.cos(toRadians(fix.headingDeg));
            const machine = {
                speedMps: fix.speedMps ?? 0,
                ...measureMachine(scene)
            };
            const warnings = [];

            for (const flag of flags) {
                const {x, y} = projectPosition(flag);
                const offset = {
                    aheadM: x * sine + y * cosine,
                    rightM: x * cosine - y * sine
                };
                const previousPhase = phaseByFlagId.get(flag.id);
                const phase = getNextPhase(previousPhase, offset, machine);
                phaseByFlagId.set(flag.id, phase);
                if (phase === 'warning') {
                    const side = getSide(offset.rightM);
                    const contactM =
                        side === 'center' ? machine.frontM : machine.boomAheadM;
                    warnings.push({
                        flag,
                        distanceM: Math.max(0, offset.aheadM - contactM),
                        side,
                        isNew: previousPhase !== 'warning'
                    });
                }
            }
            return warnings.sort((a, b) => a.distanceM - b.distanceM);
        },

        /** Ends the flag's warning for this approach. */
        disarmFlag: flagId => phaseByFlagId.set(flagId, 'disarmed')
    };
}
