import {createNormalGenerator} from './random';

const DRIFT_TIME_CONSTANT_S = 60;

/**
 * Returns a function that gives the next position error in meters. `noiseM` is the standard
 * deviation of the slow drift of a phone's receiver, and `jitterM` that of independent errors.
 */
export function createPositionNoise({noiseM, jitterM, rateHz, seed}) {
    const getNormal = createNormalGenerator(seed);
    const correlation = Math.exp(-1 / (rateHz * DRIFT_TIME_CONSTANT_S));
    const driftStepM = noiseM * Math.sqrt(1 - correlation ** 2);
    const drift = {x: 0, y: 0};
    return () => {
        drift.x = drift.x * correlation + driftStepM * getNormal();
        drift.y = drift.y * correlation + driftStepM * getNormal();
        return {
            x: drift.x + jitterM * getNormal(),
            y: drift.y + jitterM * getNormal()
        };
    };
}
