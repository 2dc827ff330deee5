import {logError} from '../../utils/logError';

/**
 * Keeps a geometry exception from stopping the recording. After one, the
 * coverage carries on from its last results, and `hasFailed()` tells callers
 * not to cache it.
 */
export function guardCoverage(coverage) {
    let hasFailed = false;
    let totals = {areaM2: 0, overlapM2: 0, missedM2: 0};
    let paint = [];

    function runGuarded(operation, fallback) {
        try {
            return operation();
        } catch (error) {
            if (!hasFailed) {
                logError('A coverage operation failed', error);
            }
            hasFailed = true;
            return fallback;
        }
    }

    return {
        addPoint: point => runGuarded(() => coverage.addPoint(point)),
        getTotals() {
            totals = runGuarded(coverage.getTotals, totals);
            return totals;
        },
        getPaint() {
            paint = runGuarded(coverage.getPaint, paint);
            return paint;
        },
        takeChangedRecords: () => runGuarded(coverage.takeChangedRecords, []),
        buildOutline: coverage.buildOutline,
        hasFailed: () => hasFailed
    };
}
