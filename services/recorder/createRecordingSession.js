import {createFixFilter} from '../../geometry/fixFilter';

/**
 * Feeds the fixes of one pass to the pass writer, from its creation until
 * `stopSession()`, and holds the location watch for that time.
 *
 * @param {number} options.pointCapacity how many more points the job can take
 * @param {Function} [options.getSections] returns the `sections` of a point recorded now
 * @param {Function} options.onFix called after each fix with
 *     `{dropReason, isAtPointLimit}`
 */
export function createRecordingSession({
    location,
    passWriter,
    pointCapacity,
    getSections = () => null,
    onFix
}) {
    const fixFilter = createFixFilter();
    let remainingCapacity = pointCapacity;

    function writePoints(points, fixTimeMs) {
        const fittingPoints = points.slice(0, remainingCapacity);
        remainingCapacity -= fittingPoints.length;
        passWriter.addPoints(fittingPoints, fixTimeMs);
    }

    const unsubscribe = location.subscribeToFixes(fix => {
        // The states travel with the fix, since the filter may hold it for seconds.
        writePoints(fixFilter.addFix({...fix, sections: getSections()}), fix.t);
        onFix({
            dropReason: fixFilter.getDropReason(),
            isAtPointLimit: remainingCapacity === 0
        });
    });
    const releaseLocation = location.acquireWatch({runsInBackground: true});

    return {
        /** Writes the points that the filter still holds. Call it before `stopSession()`. */
        flushPoints() {
            const points = fixFilter.flushPoints();
            if (points.length > 0) {
                writePoints(points, points.at(-1).t);
            }
        },

        stopSession() {
            unsubscribe();
            releaseLocation();
        }
    };
}
