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

    function reportFailure(error) {
        if (!hasFailed) {
            logError('A coverage operation failed', error);
        }
        hasFailed = true;
    }

    function runGuarded(operation, fallback) {
        try {
            return operation();
        } catch (error) {
            reportFailure(error);
            return fallback;
        }
    }

    return {
        addPoint: point => runGuarded(() => coverage.addPoint(point)),
        getTotals() {
            totals = runGuarded(coverage.getTotals, totals);
            return totals;
        },
        *buildPaint() {
            try {
                paint = yield* coverage.buildPaint();
            } catch (error) {
                reportFailure(error);
            }
            return paint;
        },
        takeChangedRecords: () => runGuarded(coverage.takeChangedRecords, []),
        buildOutline: coverage.buildOutline,
        hasFailed: () => hasFailed
    };
}
