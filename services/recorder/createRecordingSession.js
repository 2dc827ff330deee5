import {createFixFilter, isValidFix} from '../../geometry/fixFilter';
import {createReceiverMonitor} from './createReceiverMonitor';

/**
 * Feeds the fixes of one pass to the pass writer, from its creation until
 * `stop()`, and holds the location watch for that time.
 *
 * @param {number} options.pointCapacity how many more points the job can take
 * @param {Function} options.onFix called after each fix with
 *     `{isReceiverLost, isAtPointLimit}`
 */
export function createRecordingSession({
    location,
    passWriter,
    pointCapacity,
    onFix
}) {
    const fixFilter = createFixFilter();
    const receiverMonitor = createReceiverMonitor();
    let remainingCapacity = pointCapacity;

    const unsubscribe = location.subscribeToFixes(fix => {
        if (!isValidFix(fix)) {
            return;
        }
        const points = fixFilter.addFix(fix).slice(0, remainingCapacity);
        remainingCapacity -= points.length;
        passWriter.addPoints(points, fix.t);
        onFix({
            isReceiverLost: receiverMonitor.addFix(fix),
            isAtPointLimit: remainingCapacity === 0
        });
    });
    const releaseLocation = location.acquire({runsInBackground: true});

    return {
        stop() {
            unsubscribe();
            releaseLocation();
        }
    };
}
