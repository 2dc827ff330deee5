import {getDestination} from '../../../geometry/measure';

/*
 * A fix source has `getNextStep(vehicle, speedMps)`, which returns the next
 * `{fix, delayMs}`, or null when the source has ended. `vehicle` is the last fix.
 * A finite source also has `getProgress()`, and `advanceStep()` to consume the step.
 */

const STATIONARY_INTERVAL_MS = 1000;
const STEERING_INTERVAL_MS = 200;
// Longer than the recorder's 10 s, so that a shortened gap remains a gap.
const MAXIMUM_TRACK_GAP_MS = 15000;

export const stationarySource = {
    getNextStep: vehicle => ({fix: vehicle, delayMs: STATIONARY_INTERVAL_MS})
};

/** Plays `fixes` with their own timing and speeds. */
export function createTrackSource(fixes) {
    let index = 0;

    return {
        getProgress: () => index / fixes.length,
        advanceStep() {
            index += 1;
        },
        getNextStep() {
            if (index === fixes.length) {
                return null;
            }
            const fix = fixes[index];
            const gapMs =
                index > 0 ? fix.t - fixes[index - 1].t : STATIONARY_INTERVAL_MS;
            return {fix, delayMs: Math.min(gapMs, MAXIMUM_TRACK_GAP_MS)};
        }
    };
}

/** Follows the positions of `fixes` at the simulator's speed. */
export function createPatternSource(fixes) {
    const track = createTrackSource(fixes);

    return {
        ...track,
        getNextStep(vehicle, speedMps) {
            const step = track.getNextStep();
            return (
                step && {
                    fix: {...step.fix, speedMps},
                    delayMs: (step.delayMs * step.fix.speedMps) / speedMps
                }
            );
        }
    };
}

/** Drives straight ahead until `changeHeading(degrees)` changes the heading. */
export function createSteeringSource(initialHeadingDeg) {
    let headingDeg = initialHeadingDeg;

    return {
        changeHeading(degrees) {
            headingDeg = (headingDeg + degrees + 360) % 360;
        },
        getNextStep(vehicle, speedMps) {
            const distanceM = (speedMps * STEERING_INTERVAL_MS) / 1000;
            return {
                fix: {
                    ...vehicle,
                    ...getDestination(vehicle, distanceM, headingDeg),
                    speedMps,
                    headingDeg
                },
                delayMs: STEERING_INTERVAL_MS
            };
        }
    };
}
