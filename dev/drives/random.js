const MODULUS = 2147483647;
const MULTIPLIER = 48271;
const WARM_UP_COUNT = 4;

/** A seeded generator of values between 0 and 1 (Park-Miller). */
export function createUniformGenerator(seed) {
    let state = (Math.abs(seed) % (MODULUS - 1)) + 1;
    function getUniform() {
        state = (state * MULTIPLIER) % MODULUS;
        return state / MODULUS;
    }
    for (let index = 0; index < WARM_UP_COUNT; index += 1) {
        getUniform();
    }
    return getUniform;
}

/** A seeded generator of standard normal values (the Box-Muller transform). */
export function createNormalGenerator(seed) {
    const getUniform = createUniformGenerator(seed);
    return () =>
        Math.sqrt(-2 * Math.log(getUniform())) *
        Math.cos(2 * Math.PI * getUniform());
}
