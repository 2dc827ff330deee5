import {addScaled, getLength, subtractVectors, ZERO} from '../polygons/vectors';

/** Sampling about once a second gives the same estimate at every fix rate. */
const MIN_INTERVAL_S = 0.9;
const SAMPLE_COUNT = 21;
const INITIAL_SAMPLE_COUNT = 3;
const INITIAL_ACCURACY_RATIO = 0.25;
const INITIAL_JITTER_M = 0.5;
/** The median length of a two-dimensional normal error, in standard deviations. */
const RAYLEIGH_MEDIAN = 1.177;

/**
 * The third divided difference of four positions, scaled so that independent errors keep their
 * standard deviation. It is zero for a drive at constant acceleration.
 */
function getThirdDifferenceM(samples) {
    const weights = samples.map(
        sample =>
            1 /
            samples
                .filter(other => other !== sample)
                .reduce(
                    (product, other) => product * (sample.timeS - other.timeS),
                    1
                )
    );
    const sum = samples.reduce(
        (total, {position}, index) =>
            addScaled(
                total,
                subtractVectors(position, samples[0].position),
                weights[index]
            ),
        ZERO
    );
    return getLength(sum) / Math.hypot(...weights);
}

/**
 * Measures the standard deviation of the error that changes from fix to fix. The reported accuracy
 * is only its initial estimate and upper limit, since it mostly describes slow drift. The median ignores
 * turns and jumps.
 */
export function createJitterEstimator(initialAccuracyM) {
    let jitterM = initialAccuracyM * INITIAL_ACCURACY_RATIO || INITIAL_JITTER_M;
    let estimatesM = Array(INITIAL_SAMPLE_COUNT).fill(jitterM);
    let samples = [];

    function addPosition(position, timeS) {
        if (timeS - samples.at(-1)?.timeS < MIN_INTERVAL_S) {
            return;
        }
        samples = [...samples.slice(-3), {position, timeS}];
        if (samples.length === 4) {
            const estimateM = getThirdDifferenceM(samples) / RAYLEIGH_MEDIAN;
            estimatesM = [...estimatesM, estimateM].slice(-SAMPLE_COUNT);
            const sortedM = [...estimatesM].sort((a, b) => a - b);
            jitterM = sortedM[Math.floor(sortedM.length / 2)];
        }
    }

    return {
        addPosition,
        getJitterM: accuracyM => Math.min(jitterM, accuracyM ?? Infinity)
    };
}
