const MINIMUM_COARSE_STEP_COUNT = 8;
const FINE_STEPS_PER_COARSE_STEP = 10;

const getMagnitude = value => 10 ** Math.floor(Math.log10(value));

/** The round amounts by which the steppers change the level of a tank of `capacity`. */
export function getLevelSteps(capacity) {
    const limit = capacity / MINIMUM_COARSE_STEP_COUNT;
    const coarseStep = [5, 2, 1]
        .map(factor => factor * getMagnitude(limit))
        .find(step => step <= limit);
    return {coarseStep, fineStep: coarseStep / FINE_STEPS_PER_COARSE_STEP};
}

/** `amount` changed by `change`, on a multiple of the fine step from 0 to `maximum`. */
export function stepAmount(amount, change, {capacity, maximum}) {
    const {fineStep} = getLevelSteps(capacity);
    const stepCount = Math.round((amount + change) / fineStep);
    return Math.min(maximum, Math.max(0, stepCount * fineStep));
}

/** `amount` to about a thousandth of `capacity`; a calculated level is no more exact. */
export function roundLevel(amount, capacity) {
    const resolution = getMagnitude(capacity) / 1000;
    return Math.round(amount / resolution) * resolution;
}
