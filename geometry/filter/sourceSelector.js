const SOURCE_ACCURACY_RATIO = 3;
/** A smaller ratio suffices after a receiver's fix, for one that comes sooner than the next second. */
const INTERLEAVED_ACCURACY_RATIO = 1.5;
const MAX_INTERLEAVED_STEP_MS = 950;
/** A phone rarely reports a better accuracy, and its own varies by more than that ratio. */
const MAX_RECEIVER_ACCURACY_M = 2.5;
/** The better source has stopped once only worse fixes have arrived for this long. */
const SOURCE_TIMEOUT_MS = 2500;

/** Whether `fix` is so much less accurate than `otherFix` that it comes from another source. */
export const isFromLessAccurateSource = (fix, otherFix) =>
    otherFix?.accuracyM > 0 &&
    fix.accuracyM >= SOURCE_ACCURACY_RATIO * otherFix.accuracyM;

/** A phone always reports an accuracy, so a fix without one comes from a receiver. */
function isLessAccurateInterleavedFix(fix, otherFix) {
    const otherAccuracyM = otherFix?.accuracyM ?? 0;
    return (
        fix.t - otherFix?.t < MAX_INTERLEAVED_STEP_MS &&
        otherAccuracyM <= MAX_RECEIVER_ACCURACY_M &&
        fix.accuracyM >
            Math.max(
                MAX_RECEIVER_ACCURACY_M,
                INTERLEAVED_ACCURACY_RATIO * otherAccuracyM
            )
    );
}

/**
 * Selects the better of two sources that deliver alternately. The fixes of the worse one are held,
 * and released if the better one stops. Only their own times are compared, since the clocks of two
 * sources can differ.
 */
export function createSourceSelector() {
    let lastSelectedFix = null;
    let bufferedFixes = [];

    function selectFixes(fixes) {
        lastSelectedFix = fixes.at(-1);
        bufferedFixes = [];
        return fixes;
    }

    function addFix(fix) {
        if (
            !isFromLessAccurateSource(fix, lastSelectedFix) &&
            !isLessAccurateInterleavedFix(fix, lastSelectedFix)
        ) {
            return selectFixes([fix]);
        }
        bufferedFixes.push(fix);
        return Math.abs(fix.t - bufferedFixes[0].t) >= SOURCE_TIMEOUT_MS
            ? selectFixes(bufferedFixes)
            : [];
    }

    /** A single held fix is the normal state of two alternating sources. */
    const flushFixes = () =>
        bufferedFixes.length > 1 ? selectFixes(bufferedFixes) : [];

    return {addFix, flushFixes};
}
