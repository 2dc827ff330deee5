const SOURCE_ACCURACY_RATIO = 3;
/** The better source has stopped once only worse fixes have arrived for this long. */
const SOURCE_TIMEOUT_MS = 2500;

/** Whether `fix` is so much less accurate than `otherFix` that it comes from another source. */
export const isFromWorseSource = (fix, otherFix) =>
    otherFix?.accuracyM > 0 &&
    fix.accuracyM >= SOURCE_ACCURACY_RATIO * otherFix.accuracyM;

/**
 * Selects the better of two sources that deliver alternately. The fixes of the worse one are held,
 * and released if the better one stops. Only their own times are compared, since the clocks of two
 * sources can differ.
 */
export function createSourceSelector() {
    let lastSelectedFix = null;
    let heldFixes = [];

    function selectFixes(fixes) {
        lastSelectedFix = fixes.at(-1);
        heldFixes = [];
        return fixes;
    }

    function addFix(fix) {
        if (!isFromWorseSource(fix, lastSelectedFix)) {
            return selectFixes([fix]);
        }
        heldFixes.push(fix);
        return Math.abs(fix.t - heldFixes[0].t) >= SOURCE_TIMEOUT_MS
            ? selectFixes(heldFixes)
            : [];
    }

    /** A single held fix is the normal state of two alternating sources. */
    const flush = () => (heldFixes.length > 1 ? selectFixes(heldFixes) : []);

    return {addFix, flush};
}
