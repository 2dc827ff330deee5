/**
 * How a job's `totals` compare with its copy of the `field`; null without one.
 * `coveredShare` is from 0 to 1.
 */
export function getFieldTotals(field, {areaM2, outsideM2 = 0}) {
    if (!field) {
        return null;
    }
    return {
        fieldM2: field.areaM2,
        remainingM2: Math.max(0, field.areaM2 - areaM2),
        outsideM2,
        coveredShare: Math.min(1, areaM2 / field.areaM2)
    };
}

// A tolerance for the rounding of a field that is covered whole.
const SHARE_TOLERANCE = 0.0005;

/** Rounded down, so that 100 means that nothing is left. */
export const getSharePercent = share =>
    Math.floor(100 * (share + SHARE_TOLERANCE));

/** "99%" */
export const formatShare = share => `${getSharePercent(share)}%`;
